import { can, type ChangePasswordInput, type Person, type UserEdit } from '@treile/domain';
import { Organizations, SignIns, Users, type UserRow } from '../../database/models';
import type { Arguments } from '../../http/endpoint';
import type { Call, WriteCall } from '../../services/context';
import { problems } from '../../services/problem';
import { findAllOwned, findOwned, lockOwned, pick, updateRecord } from '../../services/records';
import { runWork } from '../../services/timeline/work';
import { hashPassword, passwordMatches, replacePassword } from '../auth/accounts';

export function presentPerson({ user }: Call, row: UserRow): Person {
  return { ...pick(row, ['id', 'name', 'role', 'active']), ...(can(user.role, 'users.edit') && { email: row.email }) };
}

export async function editUser(call: WriteCall, { id, input }: Arguments<UserEdit>): Promise<void> {
  // Two administrators who demote each other at once take turns here.
  await Organizations.findByPk(call.orgId, {
    transaction: call.transaction,
    lock: call.transaction.LOCK.NO_KEY_UPDATE,
  });
  await updateRecord(call, 'user', await lockOwned(call, Users, id), input);
  if ((await findAllOwned(call, Users, { where: { role: 'admin', active: true }, limit: 1 })).length === 0) {
    throw problems.conflict(
      'last_admin',
      'La organización necesita al menos un administrador activo. Nombre a otro primero.',
    );
  }
  if (input.active === false) await SignIns.destroy({ where: { userId: id }, transaction: call.transaction });
}

export async function changePassword(call: Call, { input }: Arguments<ChangePasswordInput>): Promise<void> {
  const user = await findOwned(call, Users, call.user.id);
  if (!(await passwordMatches(user, input.currentPassword)))
    throw problems.invalid('La contraseña actual no coincide.', 'currentPassword');
  const passwordHash = await hashPassword(input.password);
  await runWork(call, user, (work) => replacePassword(work, user, passwordHash, [call.signInId]));
}
