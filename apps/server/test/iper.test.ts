import { randomUUID } from 'node:crypto';
import * as xlsx from '@e965/xlsx';
import { riskOf, type IperRow } from '@treile/domain';
import fc from 'fast-check';
import { beforeAll, expect, test } from 'vitest';
import expected from '../../../test/samples/expected.json';
import { createMatrix, publish, risk } from '../../../test/support/iper';
import { createCompany, timelineOf, type CompanyWithSite } from '../../../test/support/records';
import { readWorkbook } from '../../../test/support/sheets';
import { csv, importOf, sampleFile } from '../../../test/support/workforce';
import { expectRefusal } from './refusal';
import { useServer } from './useServer';

const server = useServer();
let company: CompanyWithSite;
beforeAll(async () => void (company = await createCompany(server.admin)));

const minutesAgo = (minutes: number) => new Date(Date.now() - minutes * 60_000).toISOString();
const change = ({ id }: { id: string }, body: object) => server.admin.patch(`/iper-matrices/${id}/rows`, body);
const exported = async ({ id }: { id: string }, body = {}) =>
  server.admin.download((await server.admin.post(`/iper-matrices/${id}/export`, body)).fileKey);
const preview = async (file: Buffer, mapping = {}) =>
  server.admin.post('/imports/preview', await importOf(server.admin, company, 'iper', file, mapping));

test('an intolerable row with no control, and a 3 on the 1/2/4 scale, are refused and nothing of the request is saved', async () => {
  const matrix = await createMatrix(server.admin, company, [], { scale: 'isp' });
  const save = (details: object) =>
    server.admin.raw('PATCH', `/iper-matrices/${matrix.id}/rows`, {
      rows: [risk(1), risk(1, details)].map((row) => ({ ...row, id: randomUUID() })),
    });
  await expectRefusal(save({ probability: 4, consequence: 4, controls: ' ' }), 400, 'invalid', 'Agregue un control');
  await expectRefusal(save({ probability: 3 }), 400, 'invalid', 'escala');
  expect((await server.admin.get(`/iper-matrices/${matrix.id}`)).rows).toEqual([]);
});

test.each([
  [0, 1],
  [1, 0],
])(
  'two offline edits of a row, arriving as %i then %i, leave the later one and keep the other in the timeline',
  async (...order) => {
    const matrix = await createMatrix(server.admin, company);
    const row = matrix.rows[0]!;
    const edits = [
      { ...row, controls: 'Anterior', editedAt: minutesAgo(9) },
      { ...row, controls: 'Posterior', editedAt: minutesAgo(5) },
    ];
    for (const index of order) await change(matrix, { rows: [edits[index]] });
    const { rows } = await change(matrix, {
      moves: [{ id: row.id, afterId: matrix.rows[2]!.id, editedAt: minutesAgo(1) }],
      removals: [{ id: row.id, editedAt: minutesAgo(7) }],
    });
    expect(rows[2]).toMatchObject({ id: row.id, position: 2, controls: 'Posterior' });
    expect((await timelineOf(server.admin, row)).map(({ data }) => data.after?.controls)).toContain('Anterior');
  },
);

test('an edit dated in the future does not block later ones, and a device gets only the rows that changed', async () => {
  const matrix = await createMatrix(server.admin, company);
  const [first, second] = matrix.rows as [IperRow, IperRow];
  await change(matrix, { rows: [{ ...first, risk: 'Del futuro', editedAt: '2099-01-01T00:00:00Z' }] });
  await change(matrix, { rows: [{ ...first, risk: 'De ahora', editedAt: undefined }] });
  const since = () => server.admin.get(`/iper-matrices/${matrix.id}?since=${matrix.revision}`);
  expect(await since()).toMatchObject({ rows: [{ risk: 'De ahora' }] });
  await change(matrix, { removals: [{ id: second.id }] });
  expect((await since()).rowIds).toEqual(matrix.rows.filter((row) => row !== second).map(({ id }) => id));
  expect((await change(matrix, { rows: [{ ...second, editedAt: undefined }] })).rows[1].id).toBe(second.id);
});

test('a published version stays as it was, shows what changed, and a copy goes its own way', async () => {
  const { admin } = server;
  const matrix = await publish(admin, await createMatrix(admin, company));
  const copy = await admin.post(`/iper-matrices/${matrix.id}/copy`, {
    name: 'Copia',
    companyId: (await createCompany(admin)).id,
  });
  await change(matrix, {
    rows: [
      { ...risk(0, { controls: 'Otro' }), id: matrix.rows[0]!.id },
      { ...risk(9), id: randomUUID() },
    ],
    removals: [{ id: matrix.rows[1]!.id }],
  });
  const [second, first] = (await publish(admin, matrix)).versions;
  expect((await admin.get(`/iper-versions/${second!.id}`)).changes).toMatchObject([
    { after: { controls: 'Otro' } },
    { before: null },
    { after: null },
  ]);
  expect(readWorkbook(await exported(matrix, { versionId: first!.id }))[0]?.rows[0]).toMatchObject({
    Controles: 'Control 1',
  });
  expect((await admin.get(`/iper-matrices/${copy.id}`)).rows.map(riskOf)).toEqual(matrix.rows.map(riskOf));
});

test('an oddly named matrix exports with numbers as numbers, "=" as text, a frozen filtered header and its facts', async () => {
  const name = `Bodega / "Norte" [2027]'`;
  const file = await exported(
    await createMatrix(server.admin, company, [risk(3, { consequence: 3, controls: '=1+1' })], { name }),
  );
  const [sheet, facts] = readWorkbook(file);
  expect(sheet?.rows).toMatchObject([
    { Probabilidad: 4, Consecuencia: 3, Valor: 12, Nivel: 'Intolerable', Controles: '=1+1' },
  ]);
  expect(facts?.rows).toEqual(
    expect.arrayContaining([
      { Dato: 'Matriz', Detalle: name },
      { Dato: 'Empresa', Detalle: company.name },
    ]),
  );
  const xml = String(Buffer.from(xlsx.CFB.find(xlsx.CFB.read(file, { type: 'buffer' }), 'sheet1.xml').content));
  expect(xml).toMatch(/fitToPage.*state="frozen".*<autoFilter ref="A1:N2"/s);
  expect(xml).not.toContain('<f>');
});

test('a matrix that has not changed since publishing exports as that version', async () => {
  const matrix = await publish(server.admin, await createMatrix(server.admin, company));
  expect(readWorkbook(await exported(matrix))[1]?.rows).toContainEqual({ Dato: 'Versión', Detalle: '1' });
});

test('a matrix that changed after publishing exports as unpublished', async () => {
  const matrix = await publish(server.admin, await createMatrix(server.admin, company));
  await change(matrix, { rows: [{ ...risk(6), id: randomUUID() }] });
  expect(readWorkbook(await exported(matrix))[1]?.rows).toContainEqual({
    Dato: 'Versión',
    Detalle: '2 (sin publicar)',
  });
});

test('exporting and then importing gives the same rows', async () => {
  const words = fc.array(fc.stringMatching(/^[A-Za-z0-9ñÁ=+@<>&"';,_≥-]{1,8}$/), { minLength: 1, maxLength: 4 });
  const text = fc.tuple(words, fc.constantFrom(' ', '\n')).map(([parts, gap]) => parts.join(gap));
  const optional = fc.oneof(fc.constant(''), text);
  const score = fc.integer({ min: 1, max: 4 });
  const row = fc.record({
    ...{
      process: text,
      task: text,
      hazard: text,
      risk: text,
      jobPosition: optional,
      note: optional,
      controls: text.map((typed) => `${typed} x`),
    },
    ...{ probability: score, consequence: score, routine: fc.boolean() },
    family: fc.constantFrom(null, 'safety', 'hygiene', 'musculoskeletal', 'psychosocial'),
    controlKind: fc.constantFrom(null, 'elimination', 'engineering', 'administrative', 'ppe'),
  });
  await fc.assert(
    fc.asyncProperty(fc.array(row, { minLength: 1, maxLength: 60, size: 'max' }), async (rows) => {
      const file = await exported(await createMatrix(server.admin, company, rows));
      const { recordId } = await server.admin.post('/imports', await importOf(server.admin, company, 'iper', file));
      expect((await server.admin.get(`/iper-matrices/${recordId}`)).rows.map(riskOf)).toEqual(rows);
    }),
    { seed: 44, numRuns: 8, endOnFailure: true },
  );
});

test('the sample matrices give their expected rows and problems', async () => {
  expect(await preview(await sampleFile('iper-merged.xlsx'))).toMatchObject({
    rows: expected['iper-merged.xlsx'].rows,
    problems: [{ row: 16, message: 'Faltan la probabilidad y la consecuencia.' }],
    questions: [],
  });
  const residual = await sampleFile('iper-residual.xlsx');
  const asCsv = Buffer.from(xlsx.utils.sheet_to_csv(readWorkbook(residual)[0]!.cells));
  for (const file of [residual, asCsv])
    expect(await preview(file)).toMatchObject({
      rows: expected['iper-residual.xlsx'].rows,
      problems: [],
      questions: [],
      mapping: { scale: 'isp' },
    });
});

test('two columns called Probabilidad, and words that fit both scales, are asked about', async () => {
  const file = csv([
    ['Peligro', 'Riesgo', 'Probabilidad', 'Consecuencia', 'Probabilidad'],
    ['Ruido', 'Hipoacusia', 'Alta', 'Grave', 'Baja'],
  ]);
  expect((await preview(file)).questions).toMatchObject([{ about: 'probability' }, { about: 'scale' }]);
  expect(await preview(file, { columns: { probability: 4 }, scale: 'one_to_four' })).toMatchObject({
    questions: [],
    rows: [{ probability: 1, consequence: 3 }],
  });
});
