import { chileInstant, type Day, type PpeItem, type Worker } from '@treile/domain';
import { randomUUID } from 'expo-crypto';
import { now, today } from '@/services/clock';
import { enqueue } from '@/services/queue/enqueue';
import { byName } from './companies';
import { useLocalRecords } from './records';

/** What each person gets: a quantity by item name, and the sizes that were typed, by `sizeKey`. */
export interface Kit {
  quantities: Record<string, number>;
  sizes: Record<string, string>;
}

export function useCatalogue(): PpeItem[] {
  return useLocalRecords('ppe-items')
    .filter(({ archivedAt }) => !archivedAt)
    .sort(byName);
}

export const sizeKey = (worker: Worker, { name }: PpeItem): string => `${worker.id}/${name}`;

export function sizeFor(kit: Kit, worker: Worker, item: PpeItem): string {
  return item.sized ? (kit.sizes[sizeKey(worker, item)] ?? worker.sizes[item.name] ?? '') : '';
}

export function itemsIn(kit: Kit, catalogue: PpeItem[]): PpeItem[] {
  return catalogue.filter(({ name }) => kit.quantities[name]);
}

export async function deliverKit(worker: Worker, kit: Kit, catalogue: PpeItem[], day: Day): Promise<string> {
  const id = randomUUID();
  const items = itemsIn(kit, catalogue).map((item) => ({
    ...item,
    qty: kit.quantities[item.name] ?? 1,
    size: sizeFor(kit, worker, item),
  }));
  await enqueue(
    'ppe_delivery.create',
    { recordId: id, label: worker.name },
    { id, workerId: worker.id, items, deliveredAt: day === today() ? now() : chileInstant(day, '12:00') },
  );
  return id;
}
