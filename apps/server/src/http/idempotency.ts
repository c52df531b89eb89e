import { storableText } from '@treile/domain';
import type { WriteCall } from '../services/context';
import { hashJson } from '../services/hash';
import { problems } from '../services/problem';
import { sql } from '../services/sql';

const MAX_KEY_LENGTH = 200;

/** Canonical JSON has no form for half an emoji, which pasted text can hold. */
function hashRequest(request: unknown): string {
  return hashJson(
    JSON.parse(JSON.stringify(request), (_key, value) => (typeof value === 'string' ? storableText(value) : value)),
  );
}

/**
 * Runs `act` once per user and key, and gives every repeat the same record id. Copies that arrive together queue on the
 * key's row: they go on when the first commits, and one takes over if it rolls back.
 */
export async function once(
  call: WriteCall,
  key: string | undefined,
  request: unknown,
  act: () => Promise<string>,
): Promise<string> {
  if (!key) return act();
  if (key.length > MAX_KEY_LENGTH) throw problems.invalid('La clave de idempotencia es demasiado larga.');
  const bind = { userId: call.user.id, key };
  const requestHash = hashRequest(request);
  const [claim] = await sql<{ requestHash: string; recordId: string | null }>(
    call,
    `INSERT INTO idempotency_keys VALUES ($userId, $key, $requestHash)
     ON CONFLICT (user_id, key) DO UPDATE SET request_hash = idempotency_keys.request_hash
     RETURNING request_hash AS "requestHash", record_id AS "recordId"`,
    { ...bind, requestHash },
  );
  if (claim?.requestHash !== requestHash) {
    throw problems.conflict('key_reused', 'Esa clave de idempotencia ya se usó con otros datos.');
  }
  if (claim.recordId) return claim.recordId;
  const recordId = await act();
  await sql(call, 'UPDATE idempotency_keys SET record_id = $recordId WHERE user_id = $userId AND key = $key', {
    ...bind,
    recordId,
  });
  return recordId;
}
