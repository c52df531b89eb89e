import AsyncStorage from '@react-native-async-storage/async-storage';
import { replaceEqualDeep } from '@tanstack/react-query';
import { emptyQueue, useQueue, type QueuedWrite } from '@/stores/queue';
import { tabs } from '../tabs';

/** Whose queue is on screen. A send that ends after they sign out still updates their stored writes. */
let ownerId: string | null = null;

const prefixOf = (userId: string): string => `treile/queue/${userId}/`;
const keyOf = ({ userId, id }: QueuedWrite): string => prefixOf(userId) + id;

function show(userId: string, change: (writes: QueuedWrite[]) => QueuedWrite[]): void {
  if (userId !== ownerId) return;
  const inOrder = (a: QueuedWrite, b: QueuedWrite): number =>
    a.order - b.order || a.revision - b.revision || a.id.localeCompare(b.id);
  useQueue.setState(({ writes }) => {
    const changed = change(writes).sort(inOrder);
    const same = changed.length === writes.length && changed.every((write, index) => write === writes[index]);
    return { writes: same ? writes : changed };
  });
}

async function storedKeys(userId: string): Promise<string[]> {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefixOf(userId)));
}

async function load(userId: string): Promise<void> {
  const entries = await AsyncStorage.multiGet(await storedKeys(userId));
  show(userId, (shown) => {
    const known = new Map(shown.map((write) => [keyOf(write), write]));
    return entries.flatMap(([key, text]) =>
      text ? replaceEqualDeep(known.get(key), JSON.parse(text) as QueuedWrite) : [],
    );
  });
}

export function reloadQueue(): Promise<void> {
  return tabs.exclusively('queue', async () => (ownerId ? load(ownerId) : undefined));
}

export function openQueue(userId: string | null): Promise<void> {
  ownerId = userId;
  useQueue.setState(emptyQueue);
  return reloadQueue();
}

/** Runs `act` alone, on a queue that includes what other tabs added or sent. All changes to stored writes go through it. */
export function withQueue<Result>(act: (writes: QueuedWrite[]) => Promise<Result>): Promise<Result> {
  return tabs.exclusively('queue', async () => {
    const userId = ownerId;
    const stored = new Set(userId ? await storedKeys(userId) : []);
    const { writes } = useQueue.getState();
    if (userId && (stored.size !== writes.length || writes.some((write) => !stored.has(keyOf(write)))))
      await load(userId);
    return act(useQueue.getState().writes);
  });
}

/** Stores first, then shows. A write that it replaces is removed only once the new one is safe. */
export async function storeWrite(write: QueuedWrite, replaced?: QueuedWrite): Promise<void> {
  await AsyncStorage.setItem(keyOf(write), JSON.stringify(write));
  if (replaced) await AsyncStorage.removeItem(keyOf(replaced));
  show(write.userId, (writes) => [...writes.filter(({ id }) => id !== write.id && id !== replaced?.id), write]);
}

/**
 * Notes how sending a write is going. With the storage full the note lives in memory only: sending is what frees space,
 * so it must go on, and a repeat after a restart is harmless.
 */
export async function markWrite(write: QueuedWrite, marks: Partial<QueuedWrite>): Promise<QueuedWrite> {
  const marked = { ...write, ...marks };
  await storeWrite(marked).catch(() =>
    show(write.userId, (writes) => writes.map((other) => (other.id === write.id ? marked : other))),
  );
  return marked;
}

export async function removeWrite(write: QueuedWrite): Promise<void> {
  await AsyncStorage.removeItem(keyOf(write));
  show(write.userId, (writes) => writes.filter(({ id }) => id !== write.id));
}
