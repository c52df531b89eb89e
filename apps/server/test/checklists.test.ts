import { checklistItemsSchema, isId, type ChecklistTemplate } from '@treile/domain';
import { expect, test } from 'vitest';
import { createTemplate } from '../../../test/support/records';
import { builtInTemplates } from '../src/api/checklist-templates/built-in';
import { decree44 } from '../src/api/checklist-templates/built-in/decree44';
import { expectRefusal } from './refusal';
import { useServer } from './useServer';

const server = useServer();

test("the built-in checklists come before an organization's own", async () => {
  await createTemplate(server.admin);
  const items: ChecklistTemplate[] = (await server.admin.get('/checklist-templates')).items;
  expect(items.map(({ type }) => type).join(' ')).toBe('ds44 ocs general general machinery risk_control 5s custom');
});

test.each(builtInTemplates)(
  '$name has 10 or more items in sections, which a device can send back unchanged',
  (list) => {
    expect(isId(list.id)).toBe(true);
    expect(list.items.length).toBeGreaterThanOrEqual(10);
    expect(checklistItemsSchema.validateSync(list.items)).toEqual(list.items);
    expect(list.items.filter(({ section, text }) => !section || !text.endsWith('.'))).toEqual([]);
    expect(JSON.stringify(list)).not.toMatch(/DS (40|54)\b/);
  },
);

test("DS 44 follows the inspectors' form, with its articles and whom each item applies to", () => {
  const { items } = decree44;
  expect(items.map(({ id }) => id)).toEqual(Array.from({ length: 60 }, (_, index) => `fuf-${index + 1}`));
  expect([items[1]?.reference, items[24]?.reference]).toEqual(['DS 44, art. 7', 'DS 44, arts. 17, 37 y 71']);
  expect(items[29]?.text).toContain('más de 25 personas');
});

const item = (id: number) => ({ id: `${id}`, text: 'El piso está seco.' });

test.each([
  ['al menos un ítem', []],
  ['mismo identificador', [item(1), item(1)]],
  ['hasta 1.000 ítems', Array.from({ length: 1001 }, (_, index) => item(index))],
])('a bad checklist is refused with "%s"', async (says, items) => {
  await expectRefusal(server.admin.raw('POST', '/checklist-templates', { name: 'Lista', items }), 400, 'invalid', says);
});

test('a checklist cannot take the id of a built-in one', async () => {
  const copy = { id: decree44.id, name: 'Mi DS 44', items: [item(1)] };
  await expectRefusal(server.admin.raw('POST', '/checklist-templates', copy), 409, 'duplicate');
});
