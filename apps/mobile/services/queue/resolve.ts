import { involves, useQueue, type QueuedWrite } from '@/stores/queue';
import { kindOf } from '../writes';
import { remark, retire } from './attempt';
import { sendNow, stopSending } from './sender';

/* What the user can do with a write that does not get through. */

function laterWrites({ id, recordId }: QueuedWrite): QueuedWrite[] {
  const { writes } = useQueue.getState();
  return writes.slice(writes.findIndex((write) => write.id === id) + 1).filter((write) => involves(write, recordId));
}

/** The writes that mean nothing without this one, because it creates their record. */
export function dependentsOf(write: QueuedWrite): QueuedWrite[] {
  const direct = kindOf(write).creates ? laterWrites(write) : [];
  return [...new Set([...direct, ...direct.flatMap(dependentsOf)])];
}

/** Signatures that wait behind a write, and would no longer match the record if it were corrected. */
export function signaturesAfter(write: QueuedWrite): QueuedWrite[] {
  return laterWrites(write).filter((later) => kindOf(later).signs);
}

export async function resend({ id }: QueuedWrite): Promise<void> {
  await remark(id, () => ({ refusal: undefined, setAside: undefined }));
  await sendNow();
}

export async function setAside({ id }: QueuedWrite): Promise<void> {
  await remark(id, () => ({ setAside: true }));
  if (useQueue.getState().sending?.writeId === id) stopSending();
  void sendNow();
}

/** Last first, so that a kill half-way never leaves a write without the one that it builds on. */
export async function discard(writes: QueuedWrite[]): Promise<void> {
  for (const write of [...writes].reverse()) await retire(write);
  void sendNow();
}
