import { createHash, randomBytes } from 'node:crypto';
import { uniqueEmail, type Account } from '../../../../test/support/client';
import { queryOnce } from '../../../../test/support/database';

/** The inbox is in the server's process, so the invite gets a second link whose code is known here. */
export async function createInviteCode(admin: Account) {
  const { id } = await admin.post('/invites', { email: uniqueEmail(), role: 'specialist' });
  const code = randomBytes(24).toString('base64url');
  await queryOnce(
    process.env.TEST_DATABASE_URL!,
    `INSERT INTO secret_links (token_hash, org_id, purpose, target_id, expires_at)
     SELECT $1, org_id, 'invite', id, expires_at FROM invites WHERE id = $2`,
    [createHash('sha256').update(code).digest('hex'), id],
  );
  return code;
}
