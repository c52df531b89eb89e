import { listQuerySchema, type Person } from '@treile/domain';
import { Users, type UserRow } from '../../database/models';
import { read } from '../../http/endpoint';
import { listPage } from '../../services/listPage';
import { findAllOwned, pick } from '../../services/records';
import type { ApiModule } from '../module';

function presentPeople(rows: UserRow[]): Person[] {
  return rows.map((row) => pick(row, ['id', 'name', 'role', 'active']));
}

export const users: ApiModule = {
  routes: [
    read({
      path: '/users',
      permission: 'account.use',
      schema: listQuerySchema,
      run: (call, { input }) =>
        listPage(call, Users, input, {
          search: 'name',
          sorts: { name: 'fold(name)' },
          defaultSort: 'name',
          present: presentPeople,
        }),
    }),
  ],
  readers: { user: async (call, id) => id === call.user.id },
  fieldPack: {
    users: { permission: 'account.use', load: async (call) => presentPeople(await findAllOwned(call, Users)) },
  },
};
