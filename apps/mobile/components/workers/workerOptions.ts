import { dotted, type Worker } from '@treile/domain';
import type { Option } from '@/components/ui/options';

export function workerOptions(roster: Worker[], none: string): Option[] {
  return [
    { value: '', label: none },
    ...roster.map(({ id, name, rut, position }) => ({ value: id, label: name, detail: dotted(rut, position) })),
  ];
}
