import { createSecretKey } from 'node:crypto';
import { isId, type SignIn, type User } from '@treile/domain';
import jwt from 'jsonwebtoken';
import { SignIns, type UserRow } from '../database/models';
import type { Scope, Services } from '../services/context';
import { problems } from '../services/problem';
import { pick } from '../services/records';
import { sql } from '../services/sql';

const DAY_MS = 86_400_000;
/** Counted from the last use, so it outlasts a two-week shift with no signal and the rest that follows. */
const SIGN_IN_MS = 45 * DAY_MS;

const freshExpiry = (): string => new Date(Date.now() + SIGN_IN_MS).toISOString();

export function presentUser(user: UserRow | User): User {
  return pick(user, ['id', 'orgId', 'name', 'email', 'rut', 'role', 'active', 'muted']);
}

/** The token only names a row, which holds the expiry and can be revoked. */
export async function signIn({ services, orgId, transaction }: Scope, user: UserRow): Promise<SignIn> {
  const { id } = await SignIns.create({ orgId, userId: user.id, expiresAt: freshExpiry() }, { transaction });
  return { token: jwt.sign({}, services.jwtSecret, { jwtid: id }), user: presentUser(user) };
}

function signInIdOf(token: string, secret: string): string | undefined {
  try {
    // Given a string, jsonwebtoken first tries to parse it as a public key, on every request.
    return (jwt.verify(token, createSecretKey(secret, 'utf8'), { algorithms: ['HS256'] }) as jwt.JwtPayload).jti;
  } catch {
    return undefined;
  }
}

export async function authenticate(services: Services, token: string): Promise<{ user: User; signInId: string }> {
  const signInId = signInIdOf(token, services.jwtSecret);
  if (!isId(signInId)) throw problems.signedOut();
  const [found] = await sql<User & { expiresAt: Date }>(
    { services },
    `SELECT users.id, users.org_id AS "orgId", name, email, rut, role, active, muted, expires_at AS "expiresAt"
     FROM sign_ins JOIN users ON users.id = user_id WHERE sign_ins.id = $signInId AND active`,
    { signInId },
  );
  const remaining = (found?.expiresAt.getTime() ?? 0) - Date.now();
  if (!found || remaining <= 0) throw problems.signedOut();
  if (remaining < SIGN_IN_MS - DAY_MS) await SignIns.update({ expiresAt: freshExpiry() }, { where: { id: signInId } });
  return { user: presentUser(found), signInId };
}
