import { useConnection } from '@/stores/connection';
import { useQueue, type QueuedWrite } from '@/stores/queue';
import { currentUserId } from '@/stores/session';
import { Failure, Unreachable } from '../errors';
import { refreshReads } from '../queryClient';
import { noteSync } from '../session';
import { tabs } from '../tabs';
import { kindOf } from '../writes';
import { attempt } from './attempt';
import { markWrite, reloadQueue, withQueue } from './storage';

const FIRST_RETRY_MS = 2000;
const LONGEST_RETRY_MS = 60_000;

let timer: ReturnType<typeof setTimeout> | undefined;
let waitingTurn: Promise<void> | undefined;
let inFlight: AbortController | undefined;

/** The writes that may go, in order. One that is refused or set aside holds back only those that build on it. */
export function sendable(writes: QueuedWrite[]): QueuedWrite[] {
  const held = new Set<string>();
  return writes.filter((write) => {
    const waits = write.refusal || write.setAside || [write.recordId, ...write.dependsOn].some((id) => held.has(id));
    // One person's refused signature says nothing against the next person's.
    if (waits && !write.kind.endsWith('.signature')) held.add(write.recordId);
    return !waits;
  });
}

function freezeNext(): Promise<QueuedWrite | undefined> {
  return withQueue(async (writes) => {
    const ready = sendable(writes);
    const next = ready.find((write) => kindOf(write).urgent) ?? ready[0];
    if (!next || next.userId !== currentUserId()) return undefined;
    return next.frozen ? next : markWrite(next, { frozen: true });
  });
}

function schedule(delayMs: number): void {
  clearTimeout(timer);
  timer = setTimeout(() => void sendNow(), delayMs);
}

async function drain(): Promise<void> {
  let settled = 0;
  try {
    await reloadQueue();
    for (let write = await freezeNext(); write; write = await freezeNext()) {
      inFlight = new AbortController();
      await attempt(write, inFlight.signal);
      settled += 1;
    }
    useQueue.setState({ failures: 0 });
  } catch {
    const failures = settled > 0 ? 1 : useQueue.getState().failures + 1;
    useQueue.setState({ failures });
    if (!inFlight?.signal.aborted) schedule(Math.min(LONGEST_RETRY_MS, FIRST_RETRY_MS * 2 ** (failures - 1)));
  }
  if (settled === 0 || !currentUserId()) return;
  noteSync();
  void refreshReads();
}

/** Sends what can be sent, one tab at a time. Resolves when the queue is through or has to wait. */
export function sendNow(): Promise<void> {
  clearTimeout(timer);
  return (waitingTurn ??= tabs.exclusively('send', () => {
    waitingTurn = undefined;
    return drain();
  }));
}

/** For a step on the server that must see all of a record's waiting work. */
export async function sendFirst(recordId: string): Promise<void> {
  await sendNow();
  if (!useQueue.getState().writes.some((write) => write.recordId === recordId)) return;
  throw useConnection.getState().online
    ? new Failure('Este registro tiene cambios sin enviar. Revíselos en Sincronización.')
    : new Unreachable();
}

/** An edit that can wait to merge does not cut a backoff short. */
export function sendSoon(delayMs: number): void {
  if (useQueue.getState().failures === 0 || delayMs === 0) schedule(delayMs);
}

/** For an urgent write: a slow upload under way gives way to it, and is taken up again afterwards. */
export function sendAhead(): void {
  const { writes, sending } = useQueue.getState();
  if (writes.some((write) => write.id === sending?.writeId && !kindOf(write).urgent)) inFlight?.abort();
  void sendNow();
}

/** Drops the request under way and the next retry. The write stays queued. */
export function stopSending(): void {
  clearTimeout(timer);
  inFlight?.abort();
}
