import { storableText } from '@treile/domain';
import type { WriteCall } from '../services/context';
import { hashJson } from '../services/hash';
import { problems } from '../services/problem';
import { sql } from '../services/sql';

const MAX_KEY_LENGTH = 200;

interface IdempotentRequest {
  key: string | undefined;
  /** The values that a retry must repeat. */
  fingerprint: unknown;
  /** The record id that the request names, if any. Storing it with the key saves an UPDATE. */
  expectedRecordId: string | null;
}

/** Stored request hashes are over text without NUL or lone surrogates. */
function normalizeString(_key: string, value: unknown): unknown {
  return typeof value === 'string' ? storableText(value) : value;
}

async function readStoredRecordId(call: WriteCall, key: string, requestHash: string): Promise<string> {
  const [stored] = await sql<{ recordId: string }>(
    call,
    `SELECT record_id AS "recordId" FROM idempotency_keys
     WHERE user_id = $userId AND key = $key AND request_hash = $requestHash`,
    { userId: call.user.id, key, requestHash },
  );
  if (!stored) throw problems.conflict('key_reused', 'Esa clave de idempotencia ya se usó con otros datos.');
  return stored.recordId;
}

/**
 * Runs `operation` once per user and key, and returns the same record id to every retry. Concurrent retries block on
 * the key's row: they continue when the first commits, and one of them runs `operation` if it rolls back.
 */
export async function runIdempotently(
  call: WriteCall,
  { key, fingerprint, expectedRecordId }: IdempotentRequest,
  operation: () => Promise<string>,
): Promise<string> {
  if (!key) return operation();
  if (key.length > MAX_KEY_LENGTH) throw problems.invalid('La clave de idempotencia es demasiado larga.');
  const bind = { userId: call.user.id, key };
  const requestHash = hashJson(fingerprint, normalizeString);
  const insertedKeys = await sql(
    call,
    'INSERT INTO idempotency_keys VALUES ($userId, $key, $requestHash, $expectedRecordId) ON CONFLICT DO NOTHING RETURNING key',
    { ...bind, requestHash, expectedRecordId },
  );
  if (insertedKeys.length === 0) return readStoredRecordId(call, key, requestHash);
  const recordId = await operation();
  if (recordId !== expectedRecordId) {
    await sql(call, 'UPDATE idempotency_keys SET record_id = $recordId WHERE user_id = $userId AND key = $key', {
      ...bind,
      recordId,
    });
  }
  return recordId;
}
