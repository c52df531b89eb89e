import type { SignedContent, User } from '@treile/domain';
import { toByteArray } from 'base64-js';
import { holdFile } from '@/services/files';
import { retire } from '@/services/queue/attempt';
import { enqueue, type WriteTarget } from '@/services/queue/enqueue';
import { rememberUser } from '@/services/session';
import type { WriteName } from '@/services/writes';
import { useQueue } from '@/stores/queue';

export interface DrawnSignature {
  /** A PNG data URL. */
  drawing: string;
  rut: string;
}

type SigningWrite = Extract<WriteName, `${string}.sign`>;

export function holdSignature(drawing: string): Promise<string> {
  return holdFile(new Uint8Array(toByteArray(drawing.slice(drawing.indexOf(',') + 1))));
}

/** Queues the user's own signature on a record. It takes the place of an earlier one that the server refused. */
export async function signAsUser(
  kind: SigningWrite,
  target: WriteTarget,
  user: User,
  { drawing, rut }: DrawnSignature,
  content: SignedContent,
): Promise<void> {
  const refused = useQueue
    .getState()
    .writes.find((write) => write.kind === kind && write.recordId === target.recordId && write.refusal);
  await enqueue(kind, target, { signatureKey: await holdSignature(drawing), rut, content });
  if (refused) await retire(refused);
  await rememberUser({ ...user, rut }).catch(() => undefined);
}
