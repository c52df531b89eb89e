import { replaceEqualDeep } from '@tanstack/react-query';
import { useQueue, type QueuedWrite } from '@/stores/queue';
import { recordIn, useRecords, type Changes, type Collection, type Records } from '@/stores/records';
import { kindOf } from '../writes';

/** `earlier` plus the effect of one more write. */
export function layOver(kept: Records, earlier: Changes, write: QueuedWrite): Changes {
  const overlay = { ...earlier };
  const set = (collection: Collection, id: string, record: unknown): void => {
    if (overlay[collection] === earlier[collection])
      Object.assign(overlay, { [collection]: { ...earlier[collection] } });
    Object.assign(overlay[collection] ?? {}, { [id]: record });
  };
  kindOf(write).apply(
    {
      get: (collection, id) => recordIn({ kept, overlay }, collection, id) ?? undefined,
      put: (collection, record) => set(collection, record.id, record),
      change(collection, id, change) {
        const record = recordIn({ kept, overlay }, collection, id);
        if (record) set(collection, id, { ...record, ...change(record) });
      },
      remove: (collection, id) => set(collection, id, null),
    },
    write,
  );
  return overlay;
}

/** Keeps the overlay in step with the queue and the kept records. A tap recomputes only from the write that it changed. */
export function followQueue(): () => void {
  let steps: { kept: Records; write: QueuedWrite; overlay: Changes }[] = [];
  const recompute = (): void => {
    const { kept, overlay: shown } = useRecords.getState();
    const { writes } = useQueue.getState();
    const firstChanged = steps.findIndex((step, index) => step.kept !== kept || step.write !== writes[index]);
    if (firstChanged >= 0) steps = steps.slice(0, firstChanged);
    for (const write of writes.slice(steps.length))
      steps.push({ kept, write, overlay: layOver(kept, steps.at(-1)?.overlay ?? {}, write) });
    useRecords.setState({ overlay: replaceEqualDeep(shown, steps.at(-1)?.overlay ?? {}) });
  };
  const stops = [
    useQueue.subscribe((state, before) => state.writes !== before.writes && recompute()),
    useRecords.subscribe((state, before) => state.kept !== before.kept && recompute()),
  ];
  recompute();
  return () => stops.forEach((stop) => stop());
}
