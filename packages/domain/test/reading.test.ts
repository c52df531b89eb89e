import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addDays, formatDay, normalizeRut, rutCheckDigit } from '../src';
import { interpret, parseDay, ReadError } from '../src/reading';

const read = (rows: string[][]) => interpret('workers', [{ name: 'Hoja', rows, merges: [] }]);
const anyDay = fc.nat(15_000).map((days) => addDays('1985-01-01', days));

test('a date reads the same in every Chilean spelling, with day and month in their places', () => {
  fc.assert(
    fc.property(anyDay, (day) => {
      const [y, m, d] = day.split('-') as [string, string, string];
      const spellings = [
        day,
        `${d}-${m}-${y}`,
        `${+d}/${+m}/${y}`,
        `${d}.${m}.${y.slice(2)}`,
        `${y}${m}${d}`,
        formatDay(day),
        `${d}/${m}/${y} 0:00:00`,
        `${day}T03:00:00Z`,
      ];
      expect(spellings.map((text) => parseDay(text))).toEqual(spellings.map(() => day));
    }),
    { seed: 44 },
  );
  expect(['31-02-2024', '12/25/2024', 'marzo', 'martes, 2 de enero de 2024'].map((text) => parseDay(text))).toEqual([
    null,
    null,
    null,
    '2024-01-02',
  ]);
});

test('column order, other columns, title rows and blank rows do not change a roster', () => {
  const person = fc.record({
    body: fc.integer({ min: 1e6, max: 3e7 }),
    name: fc.stringMatching(/^[A-ZÑ][a-zé]{2,8} Ejemplo$/),
    hiredOn: anyDay,
  });
  const people = fc.uniqueArray(person, { selector: ({ body }) => body, minLength: 1 });
  fc.assert(
    fc.property(people, fc.shuffledSubarray([0, 1, 2, 3], { minLength: 4 }), fc.nat(15), (roster, order, titles) => {
      const table = [
        ['R.U.T.', 'Nombre completo', 'F. Ingreso', 'RUT empresa'],
        ...roster.map(({ body, name, hiredOn }) => [
          `${body}${rutCheckDigit(body)}`,
          ` ${name}`,
          hiredOn,
          '76.123.456-0',
        ]),
      ];
      const rows = [
        ...Array(titles).fill(['Nómina de trabajadores']),
        ...table.flatMap((row) => [order.map((column) => row[column]!), []]),
      ];
      expect(read(rows)).toMatchObject({
        problems: [],
        questions: [],
        rows: roster.map(({ body, ...rest }) => ({ ...rest, rut: normalizeRut(`${body}-${rutCheckDigit(body)}`) })),
      });
    }),
    { seed: 44, numRuns: 40 },
  );
});

test('every row of arbitrary cells is read or reported, and none crashes the reader', () => {
  fc.assert(
    fc.property(
      fc.array(
        fc.tuple(fc.stringMatching(/^[0-9k.-]{1,12}$/), fc.string({ unit: 'binary' }), fc.string(), fc.string()),
        { minLength: 1 },
      ),
      (rows) => {
        const { rows: good, problems } = read([['RUT', 'Nombre', 'Ingreso', 'Sexo'], ...rows]);
        expect(good.length + problems.length).toBe(rows.length);
      },
    ),
    { seed: 44 },
  );
  expect(() => read([[''], []])).toThrow(ReadError);
});

test('M is a woman beside H, and RUTs with no check digit are not mistaken for others', () => {
  expect(
    read([
      ['RUT', 'Nombre', 'Sexo'],
      ['11.111.111-1', 'Ana', 'M'],
      ['22.222.222-2', 'Luis', 'H'],
    ]).rows,
  ).toMatchObject([{ sex: 'female' }, { sex: 'male' }]);
  const bodies = Array.from({ length: 22 }, (_, index) => [String(15_000_000 + index), 'Ana']);
  expect(read([['RUT', 'Nombre'], ...bodies]).rows).toEqual([]);
});

test('a missing column and two rival columns are asked about', () => {
  const { questions } = read([
    ['Ficha', 'Nombre', 'Cargo', 'Puesto'],
    ['1', 'Ana', 'Jornal', 'Patio'],
  ]);
  expect(questions.map(({ about }) => about)).toEqual(['rut', 'position']);
});

test.each([
  ['an empty row', [[]]],
  ['five empty rows', [[], [], [], [], []]],
  ['a title', [['Planta Quilicura'], []]],
  ['a title merged across the sheet', [Array<string>(6).fill('Identificación de peligros')]],
  ['three notes', [['Exportado: 05-01-2027'], ['Fuente: terreno'], ['Revisión 3']]],
])('a two-row matrix header keeps every column with %s between its rows', (_name, separators: string[][]) => {
  const rows = [
    ['Proceso', 'Tarea', 'Peligro', 'Riesgo', 'Evaluación', ''],
    ...separators,
    ['', '', '', '', 'Probabilidad', 'Consecuencia'],
    ['Bodega', 'Apilado', 'Carga inestable', 'Golpe', '2', '1'],
  ];
  expect(interpret('iper', [{ name: 'Hoja', rows, merges: [] }])).toMatchObject({
    rows: [{ process: 'Bodega', task: 'Apilado', hazard: 'Carga inestable', probability: 2, consequence: 1 }],
    problems: [],
    questions: [],
  });
});

test('a one-cell data row above a repeated header is reported, not taken for part of the header', () => {
  const { rows, problems } = read([
    ['RUT', 'Nombre'],
    ['', 'Ana'],
    ['RUT', 'Nombre'],
    ['22.222.222-2', 'Luis'],
  ]);
  expect({ rows, problems }).toMatchObject({ rows: [{ row: 4 }], problems: [{ row: 2 }] });
});
