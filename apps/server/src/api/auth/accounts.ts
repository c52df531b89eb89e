import { randomUUID } from 'node:crypto';
import type { LoginInput, RegisterInput, Role, SignIn } from '@treile/domain';
import bcrypt from 'bcrypt';
import { Op } from 'sequelize';
import { Credentials, Organizations, SignIns, Users, type UserRow } from '../../database/models';
import { signIn } from '../../http/authenticate';
import type { Origin, Services, Work } from '../../services/context';
import { Problem } from '../../services/problem';
import { forgetAttempts, spendAttempt, type Allowance } from '../../services/rateLimit';
import { onDuplicate } from '../../services/records';
import { runWork } from '../../services/timeline/work';
import { stockCatalogue } from '../ppe/catalogue';

const BCRYPT_COST = 11;
export const perAccount: Allowance = { name: 'login', attempts: 10, minutes: 15 };

export function hashPassword(password: string): Promise<string> {
  return bcrypt.hash(password, BCRYPT_COST);
}

export async function passwordMatches(user: UserRow | null, password: string): Promise<boolean> {
  const credential = user && (await Credentials.findByPk(user.authUid));
  // An unknown address takes as long as a wrong password.
  return credential ? bcrypt.compare(password, credential.passwordHash) : hashPassword(password).then(() => false);
}

/** Ends the user's sign-ins, except those to keep. Their devices' queues wait for the new password. */
export async function replacePassword(
  work: Work,
  user: UserRow,
  passwordHash: string,
  keptSignIns: string[] = [],
): Promise<void> {
  const { transaction } = work;
  await Credentials.update({ passwordHash }, { where: { id: user.authUid }, transaction });
  await SignIns.destroy({ where: { userId: user.id, id: { [Op.notIn]: keptSignIns } }, transaction });
  work.log('user', user.id, 'password_changed');
}

export async function createUser(
  work: Work,
  person: { id: string; name: string; email: string; role: Role },
  passwordHash: string,
): Promise<UserRow> {
  const { orgId, transaction } = work;
  const credential = await Credentials.create({ passwordHash }, { transaction });
  const user = await Users.create({ ...person, orgId, authUid: credential.id }, { transaction }).catch(
    onDuplicate('email', 'Ya existe una cuenta con este correo. Ingrese o recupere su contraseña.'),
  );
  work.log('user', user.id, 'created', { after: person });
  return user;
}

export async function register(
  services: Services,
  { organizationName, name, email, password }: RegisterInput,
): Promise<SignIn> {
  const passwordHash = await hashPassword(password);
  const founder = { id: randomUUID(), name, email, role: 'admin' as const };
  return runWork({ services, orgId: randomUUID() }, founder, async (work) => {
    await Organizations.create({ id: work.orgId, name: organizationName }, { transaction: work.transaction });
    work.log('organization', work.orgId, 'created', { after: { name: organizationName } });
    await stockCatalogue(work);
    return signIn(work, await createUser(work, founder, passwordHash));
  });
}

export async function logIn(services: Services, { email, password }: LoginInput, { ip }: Origin): Promise<SignIn> {
  const subject = `${email} ${ip}`;
  await spendAttempt(services, perAccount, subject);
  const user = await Users.findOne({ where: { email } });
  if (!(await passwordMatches(user, password)) || !user) {
    throw new Problem(401, 'wrong_credentials', 'El correo o la contraseña no coinciden.');
  }
  if (!user.active) throw new Problem(401, 'deactivated', 'Su cuenta está desactivada. Consulte a su administrador.');
  await forgetAttempts(services, perAccount, subject);
  return signIn({ services, orgId: user.orgId }, user);
}
