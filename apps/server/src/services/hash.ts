import { createHash } from 'node:crypto';
import { stringify } from 'safe-stable-stringify';

export function sha256(data: string | Uint8Array): string {
  return createHash('sha256').update(data).digest('hex');
}

/** SHA-256 over canonical JSON (RFC 8785), which does not depend on key order. */
export function hashJson(value: unknown, replacer?: (key: string, value: unknown) => unknown): string {
  return sha256(stringify(value, replacer) ?? '');
}
