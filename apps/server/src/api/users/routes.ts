import {
  can,
  changePasswordSchema,
  listQuerySchema,
  profileEditSchema,
  userEditSchema,
  type Organization,
} from '@treile/domain';
import { Organizations, Users } from '../../database/models';
import { presentUser } from '../../http/authenticate';
import { read, write } from '../../http/endpoint';
import type { Scope } from '../../services/context';
import { listPage } from '../../services/listPage';
import { findAllOwned, findOwned, lockOwned, updateRecord } from '../../services/records';
import { perAccount } from '../auth/accounts';
import type { ApiModule } from '../module';
import { changePassword, editUser, presentPerson } from './team';

export async function readOrganization({ orgId, services }: Scope): Promise<Organization> {
  const { id, name } = await Organizations.findByPk(orgId, { rejectOnEmpty: true });
  return { id, name, smsAvailable: services.sms !== undefined };
}

export const users: ApiModule = {
  routes: [
    read({ path: '/organization', permission: 'account.use', run: readOrganization }),
    read({
      path: '/users',
      permission: 'account.use',
      schema: listQuerySchema,
      run: (call, { input }) =>
        listPage(call, Users, input, {
          search: 'name',
          sorts: { name: 'fold(name)' },
          defaultSort: 'name',
          present: (rows) => rows.map((row) => presentPerson(call, row)),
        }),
    }),
    write({
      method: 'patch',
      path: '/users/:id',
      permission: 'users.edit',
      schema: userEditSchema,
      run: editUser,
      reply: async (call, { id }) => presentPerson(call, await findOwned(call, Users, id)),
    }),
    write({
      method: 'patch',
      path: '/auth/me',
      permission: 'account.use',
      schema: profileEditSchema,
      async run(call, { input }) {
        await updateRecord(call, 'user', await lockOwned(call, Users, call.user.id), input);
        return call.user.id;
      },
      reply: async (call, { id }) => presentUser(await findOwned(call, Users, id)),
    }),
    // Not a `write`, whose idempotency record would hold a quick hash of the password.
    read({
      method: 'post',
      path: '/auth/password',
      permission: 'account.use',
      schema: changePasswordSchema,
      allowance: perAccount,
      run: changePassword,
    }),
  ],
  readers: { user: async ({ user }, id) => id === user.id || can(user.role, 'users.edit') },
  fieldPack: {
    users: {
      permission: 'account.use',
      load: async (call) => (await findAllOwned(call, Users)).map((row) => presentPerson(call, row)),
    },
  },
};
