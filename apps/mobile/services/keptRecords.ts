import { replaceEqualDeep } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { involves, useQueue } from '@/stores/queue';
import { useRecords, type Changes, type Collection, type Records } from '@/stores/records';
import { currentUserId } from '@/stores/session';
import { deviceFiles } from './deviceFiles';
import { tabs } from './tabs';

type AnyRecord = { id: string; companyId?: string | null };

/** One collection as the device stores it. */
interface Shelf {
  format: 1;
  /** Changes with every write, and is also stored alone, to tell cheaply whether another tab has written. */
  stamp: string;
  records: Record<string, AnyRecord>;
  /** When the server last took a write to each record, for as long as an older read could still arrive. */
  writtenAt: Record<string, number>;
}

/** Who asked the server, and when. Take it before the request. */
export interface Asking {
  userId: string | undefined;
  at: number;
}

const LONGEST_READ_MS = 900_000;

let shelves: Partial<Record<Collection, Shelf>> = {};
/** Collections that could not be stored, whose copy in memory is the newer one. */
const unstored = new Set<Collection>();

export const recordsFolder = (userId: string): string => `${userId}/records`;
const stampFile = (userId: string, collection: Collection): string => `${userId}/stamps/${collection}`;

export function asking(): Asking {
  return { userId: currentUserId(), at: Date.now() };
}

async function readShelf(userId: string, collection: Collection): Promise<Shelf> {
  const inMemory = shelves[collection];
  if (
    inMemory &&
    (unstored.has(collection) || inMemory.stamp === (await deviceFiles.readText(stampFile(userId, collection))))
  )
    return inMemory;
  const empty: Shelf = { format: 1, stamp: '', records: {}, writtenAt: {} };
  // These are copies of the server's records, so an unreadable file is simply downloaded again.
  return deviceFiles
    .readText(`${recordsFolder(userId)}/${collection}`)
    .then((text) => (text ? (JSON.parse(text) as Shelf) : empty))
    .catch(() => empty);
}

function show(changed: typeof shelves): void {
  shelves = { ...shelves, ...changed };
  const kept = Object.fromEntries(Object.entries(changed).map(([collection, shelf]) => [collection, shelf.records]));
  useRecords.setState((state) => ({ kept: replaceEqualDeep(state.kept, { ...state.kept, ...kept } as Records) }));
}

export function closeRecords(): void {
  shelves = {};
  unstored.clear();
  useRecords.setState({ kept: {} });
}

export function loadRecords(userId: string): Promise<void> {
  return tabs.exclusively('records', async () => {
    const collections = (await deviceFiles.list(recordsFolder(userId))) as Collection[];
    show(Object.fromEntries(await Promise.all(collections.map(async (name) => [name, await readShelf(userId, name)]))));
  });
}

function restock(
  userId: string | undefined,
  collections: string[],
  change: (shelf: Shelf, collection: Collection) => void,
): Promise<void> {
  return tabs.exclusively('records', async () => {
    if (!userId || userId !== currentUserId()) return;
    const changed: typeof shelves = {};
    for (const collection of collections as Collection[]) {
      const stored = await readShelf(userId, collection);
      const shelf = { ...stored, records: { ...stored.records }, writtenAt: { ...stored.writtenAt } };
      change(shelf, collection);
      changed[collection] = shelf;
      if (replaceEqualDeep(stored, shelf) === stored && !unstored.has(collection)) continue;
      shelf.stamp = randomUUID();
      await deviceFiles
        .write(stampFile(userId, collection), shelf.stamp)
        .then(() => deviceFiles.write(`${recordsFolder(userId)}/${collection}`, JSON.stringify(shelf)))
        .then(
          () => unstored.delete(collection),
          () => unstored.add(collection),
        );
      tabs.announce('records');
    }
    if (userId === currentUserId()) show(changed);
  });
}

function place(shelf: Shelf, id: string, record: AnyRecord | null): void {
  if (record) shelf.records[id] = record;
  else delete shelf.records[id];
}

function isNewerThan(shelf: Shelf | undefined, id: string, moment: number): boolean {
  const writtenAt = shelf?.writtenAt[id] ?? -1;
  return writtenAt > moment && writtenAt <= Date.now();
}

export function writtenSince(collection: Collection, id: string, moment: number): boolean {
  return isNewerThan(shelves[collection], id, moment);
}

/** Keeps the result of a write that the server took. */
export function keepWritten(userId: string | undefined, changes: Changes): Promise<void> {
  return restock(userId, Object.keys(changes), (shelf, collection) => {
    shelf.writtenAt = Object.fromEntries(
      Object.entries(shelf.writtenAt).filter(([, at]) => at > Date.now() - LONGEST_READ_MS),
    );
    for (const [id, record] of Object.entries(changes[collection] ?? {})) {
      place(shelf, id, record);
      shelf.writtenAt[id] = Date.now();
    }
  });
}

/** Keeps one record as it was read, or forgets it, unless a write overtook the read. */
export function keepRead(
  { userId, at }: Asking,
  collection: Collection,
  id: string,
  record: AnyRecord | null,
): Promise<void> {
  return restock(userId, [collection], (shelf) => {
    if (!isNewerThan(shelf, id, at) && (record || !hasWaitingWork(id))) place(shelf, id, record);
  });
}

function hasWaitingWork(id: string): boolean {
  return useQueue.getState().writes.some((write) => involves(write, id));
}

/** Replaces what is kept of whole collections, for one company and for the organization. */
export function keepCollections(
  { userId, at }: Asking,
  lists: Partial<Record<Collection, AnyRecord[]>>,
  companyId?: string,
): Promise<void> {
  return restock(userId, Object.keys(lists), (shelf, collection) => {
    for (const { id, companyId: owner } of Object.values(shelf.records)) {
      if ((!owner || owner === companyId) && !isNewerThan(shelf, id, at) && !hasWaitingWork(id)) place(shelf, id, null);
    }
    for (const record of lists[collection] ?? [])
      if (!isNewerThan(shelf, record.id, at)) place(shelf, record.id, record);
  });
}
