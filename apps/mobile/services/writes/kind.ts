import type { QueuedWrite } from '@/stores/queue';
import type { Collection, RecordTypes } from '@/stores/records';
import type { Method } from '../saveOnline';

/** The records as they stand after the earlier writes. */
export interface RecordView {
  get: <C extends Collection>(collection: C, id: string) => RecordTypes[C] | undefined;
  put: <C extends Collection>(collection: C, record: RecordTypes[C]) => void;
  /** Does nothing if the device does not have the record. */
  change: <C extends Collection>(
    collection: C,
    id: string,
    change: (record: RecordTypes[C]) => Partial<RecordTypes[C]>,
  ) => void;
  remove: (collection: Collection, id: string) => void;
}

/** One kind of field work that goes through the queue. */
export interface WriteKind<Body = unknown> {
  /** The collection of the record that the route answers with. */
  collection: Collection;
  method: Method;
  path(write: QueuedWrite<Body>): string;
  /** The route's own schema. The body is cast on entering the queue, so the device holds what the server will. */
  schema?: { validateSync(body: unknown, options: { stripUnknown: boolean }): Body };
  /** In plain words, for the list of unsent work. */
  describe(body: Body): string;
  /** What the user typed, shown beside a refusal so that it can be copied. */
  quote?(body: Body): string | undefined;
  /** The record is too large to be sent back after every edit, so the write's own effect is kept. */
  skipsReply?: boolean;
  /** It makes its record, so later writes to that record are discarded with it. */
  creates?: boolean;
  /** It goes ahead of all other waiting work. */
  urgent?: boolean;
  /** It holds a signature, which correcting an earlier write would void. */
  signs?: boolean;
  /** Shows the write's effect. It may meet records that already have it, and must then change nothing. */
  apply(view: RecordView, write: QueuedWrite<Body>): void;
  fileKeys?(body: Body): string[];
  /** Only for edits that set values: after a crash, the earlier body may be sent as well as the merged one. */
  merge?(earlier: Body, later: Body): Body;
  /** How many changes the user would count in it. One by default. */
  changes?(body: Body): number;
}
