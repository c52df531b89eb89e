import type { ChecklistTemplate } from '@treile/domain';

/** The number makes the item's id. Answers refer to it, so an item keeps its number and a new item takes a new one. */
type Item = [number: number, text: string, reference?: string];

interface Definition extends Pick<ChecklistTemplate, 'id' | 'type' | 'name'> {
  itemPrefix: string;
  sections: Record<string, Item[]>;
}

const inSpanish = new Intl.ListFormat('es-CL');

function citing(decree: string): (...articles: (number | string)[]) => string {
  return (...articles) =>
    `${decree}, ${articles.length > 1 ? 'arts.' : 'art.'} ${inSpanish.format(articles.map(String))}`;
}

export const ds44 = citing('DS 44');
export const ds594 = citing('DS 594');

export function checklist({ itemPrefix, sections, ...heading }: Definition): ChecklistTemplate {
  const items = Object.entries(sections).flatMap(([section, rows]) =>
    rows.map(([number, text, reference = null]) => ({ id: `${itemPrefix}-${number}`, section, text, reference })),
  );
  return { ...heading, items, builtIn: true, archivedAt: null };
}
