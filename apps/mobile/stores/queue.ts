import type { Instant, ProblemBody } from '@treile/domain';
import { create } from 'zustand';

/** One write as the device stores it. Every later release must be able to send it. */
export interface QueuedWrite<Body = unknown> {
  format: 1;
  /** Also its idempotency key. */
  id: string;
  userId: string;
  /** Its place in the queue. A merged write keeps the place and takes the next `revision`. */
  order: number;
  revision: number;
  kind: string;
  recordId: string;
  /** Other records whose earlier writes must get through first. */
  dependsOn: string[];
  /** What the user calls the record. */
  label: string;
  body: Body;
  /** Files that wait on the device for it, including any that a later edit removed. */
  heldFileKeys: string[];
  uploadedFileKeys: string[];
  madeAt: Instant;
  /** Set before the first attempt. From then on the server may have it, so the body never changes. */
  frozen: boolean;
  refusal?: ProblemBody;
  setAside?: boolean;
}

export interface Sending {
  writeId: string;
  /** From 0 to 1 over the write's files. */
  progress: number;
}

interface QueueState {
  /** The signed-in user's writes, in order. */
  writes: QueuedWrite[];
  sending: Sending | null;
  /** Attempts in a row that got no usable answer. */
  failures: number;
}

export const emptyQueue: QueueState = { writes: [], sending: null, failures: 0 };

export const useQueue = create<QueueState>(() => emptyQueue);

export function involves(write: QueuedWrite, recordId: string): boolean {
  return write.recordId === recordId || write.dependsOn.includes(recordId);
}
