import { randomUUID } from 'expo-crypto';
import { involves, type QueuedWrite } from '@/stores/queue';
import { currentUserId } from '@/stores/session';
import { now } from '../clock';
import { failAsStorageFull, Failure } from '../errors';
import { fileKeysOf, kindOf, type BodyOf, type WriteName } from '../writes';
import { sendAhead, sendSoon } from './sender';
import { storeWrite, withQueue } from './storage';

export interface WriteTarget {
  recordId: string;
  label: string;
  dependsOn?: string[];
}

/** A pause in which further edits can merge before the first attempt freezes them. */
const MERGE_WINDOW_MS = 2500;
/** Far below the 2 MB that Android can read from one AsyncStorage entry. */
const MAX_MERGED_LENGTH = 200_000;

function mergedInto(earlier: QueuedWrite | undefined, write: QueuedWrite): QueuedWrite | undefined {
  if (earlier?.kind !== write.kind || earlier.recordId !== write.recordId) return undefined;
  // The server has certainly not taken a refused write, so editing its record again is how it gets fixed.
  if (earlier.frozen && !earlier.refusal) return undefined;
  const body = kindOf(write).merge?.(earlier.body, write.body);
  if (!body || JSON.stringify(body).length > MAX_MERGED_LENGTH) return undefined;
  const heldFileKeys = [...new Set([...earlier.heldFileKeys, ...write.heldFileKeys])];
  return { ...write, body, heldFileKeys, order: earlier.order, revision: earlier.revision + 1 };
}

/**
 * Saves field work on the device and has it sent. Rejects, with nothing shown, if it is invalid or cannot be stored.
 * Pass a function for a body that is worked out from the record: it runs after all earlier writes have been applied.
 */
export async function enqueue<Name extends WriteName>(
  kind: Name,
  target: WriteTarget,
  given: BodyOf<Name> | (() => BodyOf<Name>),
): Promise<void> {
  const userId = currentUserId();
  if (!userId) throw new Failure('Su sesión terminó. Ingrese nuevamente.');
  const { schema, merge, urgent } = kindOf({ kind });
  await withQueue(async (writes) => {
    const input: unknown = given instanceof Function ? given() : given;
    // Through JSON, so that what is shown now is what a restart will read.
    const body: unknown = JSON.parse(JSON.stringify(schema?.validateSync(input, { stripUnknown: true }) ?? input));
    const write: QueuedWrite = {
      format: 1,
      id: randomUUID(),
      userId,
      order: Math.max(Date.now(), (writes.at(-1)?.order ?? 0) + 1),
      revision: 0,
      kind,
      dependsOn: [],
      ...target,
      body,
      heldFileKeys: fileKeysOf({ kind, body }),
      uploadedFileKeys: [],
      madeAt: now(),
      frozen: false,
    };
    // Only the record's last write can absorb this one, so nothing merges across a signature.
    const last = writes.findLast((other) => involves(other, write.recordId));
    const merged = mergedInto(last, write);
    await storeWrite(merged ?? write, merged && last).catch(failAsStorageFull);
  });
  if (urgent) sendAhead();
  else sendSoon(merge ? MERGE_WINDOW_MS : 0);
}
