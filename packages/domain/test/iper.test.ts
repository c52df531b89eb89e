import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  applyRowChanges,
  mergeRowChanges,
  parseScore,
  rated,
  readPastedRisks,
  riskLevel,
  riskSchema,
  type RowChanges,
} from '../src';

const base = riskSchema.cast({
  process: 'Patio',
  task: 'Carga',
  hazard: 'Grúa',
  risk: 'Atropello',
  probability: 1,
  consequence: 1,
});

test('all 16 pairs of scores get their level', () => {
  const table = [1, 2, 3, 4].map((probability) =>
    [1, 2, 3, 4].map((consequence) => riskLevel({ probability, consequence })).join(' '),
  );
  expect(table).toEqual([
    'tolerable tolerable moderate moderate',
    'tolerable moderate important important',
    'moderate important intolerable intolerable',
    'moderate important intolerable intolerable',
  ]);
});

test('a score is read from a figure or a word, and anything else is none', () => {
  expect(
    ['4', '2,0', 'ALTO', 'Media (2)', 'Baja - 1', 'extremadamente dañina'].map((text) => parseScore(text, 'isp')),
  ).toEqual([4, 2, 4, 2, 1, 4]);
  expect(['3', '5', '2,5', '-1', '1-2', 'quizás', ''].map((text) => parseScore(text, 'isp'))).toEqual(Array(7).fill(0));
});

test('pasted rows are read around their scores, with or without process, value and level', () => {
  const lines = [
    ['Proceso', 'Tarea', 'Peligro', 'Riesgo', 'Probabilidad'],
    ['Bodega 2', 'Línea 1', 'Carga', 'Golpe', '3', 'Grave', '9', 'Intolerable', 'Anclar'],
    ['Ruido', 'Hipoacusia', '2', '2'],
    [''],
  ];
  expect(readPastedRisks(lines, 'one_to_four', base)).toMatchObject([
    {
      process: 'Bodega 2',
      task: 'Línea 1',
      hazard: 'Carga',
      risk: 'Golpe',
      probability: 3,
      consequence: 3,
      controls: 'Anclar',
    },
    {
      process: 'Bodega 2',
      task: 'Línea 1',
      hazard: 'Ruido',
      risk: 'Hipoacusia',
      probability: 2,
      consequence: 2,
      controls: '',
    },
  ]);
});

test("merging a device's changes gives the same rows as applying them in turn", () => {
  const start = ['a', 'b', 'c'].map((id) => rated({ ...base, id, editedAt: '' }));
  fc.assert(
    fc.property(
      fc.array(fc.tuple(fc.constantFrom('save', 'move', 'remove'), fc.constantFrom(...'abcde'), fc.nat()), {
        maxLength: 15,
      }),
      (steps) => {
        let [rows, merged] = [start, {} as RowChanges];
        for (const [index, [act, id, place]] of steps.entries()) {
          const editedAt = new Date(index).toISOString();
          const isShown = rows.some((row) => row.id === id);
          const moves = [{ id, afterId: rows[place % (rows.length + 1)]?.id ?? null }];
          const changes = {
            save: { rows: [{ ...base, id, editedAt, risk: String(index) }], moves: isShown ? [] : moves },
            move: isShown ? { moves } : {},
            remove: isShown ? { removals: [{ id, editedAt }] } : {},
          }[act];
          [rows, merged] = [applyRowChanges(rows, changes, editedAt), mergeRowChanges(merged, changes)];
        }
        expect(applyRowChanges(start, merged, '')).toEqual(rows);
      },
    ),
    { seed: 44, numRuns: 300 },
  );
});
