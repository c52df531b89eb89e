import type { ChecklistItem } from '@treile/domain';
import { randomUUID } from 'expo-crypto';

/** A line of the template editor. An item belongs to the heading above it. */
export interface Line {
  id: string;
  heading: boolean;
  text: string;
  reference: string;
}

export function toLines(items: (Omit<ChecklistItem, 'id'> & { id?: string })[]): Line[] {
  return items.flatMap(({ id = randomUUID(), section, text, reference }, index) => [
    ...(section && section !== items[index - 1]?.section
      ? [{ id: randomUUID(), heading: true, text: section, reference: '' }]
      : []),
    { id, heading: false, text, reference: reference ?? '' },
  ]);
}

export function toItems(lines: Line[]): ChecklistItem[] {
  let section = '';
  return lines.flatMap(({ id, heading, text, reference }) => {
    if (heading) section = text;
    return heading ? [] : { id, section, text, reference: reference || null };
  });
}

/** An item moves one line, and so may change section. A heading takes its items past the neighbouring section. */
export function moveLine(lines: Line[], line: Line, step: 1 | -1): Line[] {
  const blocks: Line[][] = [];
  for (const each of lines) {
    const last = blocks.at(-1);
    if (last && line.heading && !each.heading) last.push(each);
    else blocks.push([each]);
  }
  const from = blocks.findIndex(([first]) => first?.id === line.id);
  const neighbour = blocks[from + step]?.[0];
  // Items with no section stay on top, or they would fall into the section that passed them.
  if (!neighbour || (line.heading && !neighbour.heading)) return lines;
  blocks.splice(from + step, 0, ...blocks.splice(from, 1));
  return blocks.flat();
}
