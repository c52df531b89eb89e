import { readdir } from 'node:fs/promises';
import { buffer } from 'node:stream/consumers';
import * as xlsx from '@e965/xlsx';
import type { ImportKind, ImportMapping, ImportPreview } from '@treile/domain';
import iconv from 'iconv-lite';
import { beforeAll, expect, test } from 'vitest';
import { ZipFile } from 'yazl';
import expected from '../../../test/samples/expected.json';
import { actionsOn, createCompany, createUser, type CompanyWithSite } from '../../../test/support/records';
import { createWorker, csv, importOf, rosterRows, sampleFile } from '../../../test/support/workforce';
import { clearLooseFiles } from '../src/services/files/looseFiles';
import { expectRefusal } from './refusal';
import { smallJpeg } from './smallJpeg';
import { useServer } from './useServer';

const server = useServer();
let company: CompanyWithSite;
beforeAll(async () => void (company = await createCompany(server.admin)));

const ask = async (file: Uint8Array, mapping?: ImportMapping, kind: ImportKind = 'workers') =>
  server.admin.raw<ImportPreview>(
    'POST',
    '/imports/preview',
    await importOf(server.admin, company, kind, file, mapping),
  );
const workbook = (rows: unknown[][], bookType: xlsx.BookType): Buffer =>
  xlsx.write(xlsx.utils.book_new(xlsx.utils.aoa_to_sheet(rows), 'Hoja'), { bookType, type: 'buffer' });
const payroll = iconv.decode(await sampleFile('roster-payroll.csv'), 'cp1252');
const payrollRows = payroll
  .trim()
  .split('\r\n')
  .map((line) => line.split(';'));

test.each(
  Object.entries({
    'as it is': await sampleFile('roster-payroll.csv'),
    'with commas, in UTF-8': Buffer.from(payroll.replaceAll(';', ',')),
    'with tabs, in UTF-16': iconv.encode(payroll.replaceAll(';', '\t'), 'utf16'),
    'with a BOM and a sep= line': Buffer.from(`\ufeffsep=|\n${payroll.replaceAll(';', '|')}`),
    'under title rows': Buffer.from(
      `Nómina, enero, 2027\r\nRUT:;76.123.456-0;Nombre:;Ejemplo SpA\r\n\r\n${payroll}Total;3`,
    ),
    'with blank rows': Buffer.from(payroll.replaceAll('\r\n', '\r\n\r\n')),
    'with other headers': Buffer.from(
      payroll.replace(
        /^.*/,
        'RUN;Dígito verificador;NOMBRE;Apellido Paterno;apellido_materno;Género;Fecha de Ingreso;Sueldo',
      ),
    ),
    'with dates spelled out': Buffer.from(
      payroll
        .replace('04-03-2024', '4 de marzo de 2024')
        .replace('02-11-2025', '2/11/25')
        .replace('19-01-2026', '2026-01-19 00:00'),
    ),
    'as .xls': workbook(payrollRows, 'biff8'),
    'as an HTML table': workbook(payrollRows, 'html'),
  }),
)('the payroll export %s gives the same three people', async (_form, file) => {
  expect((await ask(file)).body).toMatchObject({
    rows: expected['roster-payroll.csv'].rows,
    problems: [],
    questions: [],
  });
});

test('the typed roster gives its people and names each bad row, which can be fixed in the preview', async () => {
  const file = await sampleFile('roster-typed.xlsx');
  expect((await ask(file)).body).toMatchObject({
    rows: expected['roster-typed.xlsx'].rows,
    problems: [
      { row: 9, message: expect.stringContaining('dígito verificador') },
      { row: 10, message: 'Tiene el mismo RUT que la fila 5.' },
    ],
  });
  const { body } = await ask(file, {
    fixes: [{ row: 9, field: 'rut', value: '11.111.111-1' }],
    columns: { position: null },
  });
  expect(body.rows.at(-1)).toEqual({
    row: 9,
    action: 'add',
    rut: '11.111.111-1',
    name: 'Dígito Malo Ejemplo',
    site: 'Planta Norte',
  });
});

test('importing again updates by RUT, doubles nobody, blanks nothing, and keeps neither the file nor the pay', async () => {
  const { admin } = server;
  const own = await createCompany(admin);
  const known = await createWorker(admin, own, { rut: '410000016', email: 'ines@ejemplo.test' });
  const run = async (name: string) => {
    const body = await importOf(admin, own, 'workers', await sampleFile(name), { siteId: own.site.id });
    const result = await admin.post('/imports', body);
    expect((await readdir(server.filesDir, { recursive: true })).join()).not.toContain(body.fileKey);
    return result;
  };
  expect(await run('roster-typed.xlsx')).toMatchObject({ added: 2, updated: 1, skipped: 2 });
  expect(await run('roster-payroll.csv')).toMatchObject({ added: 0, updated: 3 });
  expect(await run('roster-payroll.csv')).toMatchObject({ added: 0, updated: 0 });
  const [north] = (await admin.get(`/sites?companyId=${own.id}&q=norte`)).items;
  expect((await admin.get(`/workers?companyId=${own.id}&q=munoz 410000016`)).items).toMatchObject([
    { id: known.id, email: 'ines@ejemplo.test', position: 'Operadora', siteId: north.id, sex: 'female' },
  ]);
  expect(await actionsOn(admin, known)).toEqual(['created', 'updated', 'updated']);
  expect(await server.database.query(`SELECT FROM timeline_entries WHERE data::text LIKE '%650000%'`)).toEqual([]);
});

test('an abandoned upload is deleted within hours, and a photo that waits for its record is not', async () => {
  const keys = await Promise.all(
    [Buffer.from(payroll), await smallJpeg(1)].map((bytes) => server.admin.upload(bytes, { name: 'a' })),
  );
  await server.database.query(`UPDATE files SET created_at = now() - interval '3 hours'`);
  await clearLooseFiles.run(server.services);
  expect(await Promise.all(keys.map(async (key) => (await server.admin.raw('GET', `/files/${key}`)).status))).toEqual([
    404, 200,
  ]);
});

test('dates that may have the month first stop the import until their order is given', async () => {
  const file = Buffer.from(payroll.replace('19-01-2026', '01/19/2026'));
  await expectRefusal(
    server.admin.raw('POST', '/imports', await importOf(server.admin, company, 'workers', file)),
    400,
    'invalid',
    'fila 4',
  );
  expect((await ask(file, { dateOrder: 'mdy' })).body.rows.map(({ hiredOn }) => hiredOn)).toEqual([
    '2024-04-03',
    '2025-02-11',
    '2026-01-19',
  ]);
});

test('a zip bomb, a password, 20,001 rows and a photo are each refused with the cause', async () => {
  const zip = new ZipFile();
  zip.addBuffer(Buffer.alloc(201 * 2 ** 20), 'xl/worksheets/sheet1.xml', { compressionLevel: 1 });
  zip.end();
  const bomb = await buffer(zip.outputStream);
  await expectRefusal(ask(bomb), 400, 'invalid', '200 MB');
  bomb.writeUInt32LE(1000, bomb.lastIndexOf('PK\x01\x02') + 24);
  await expectRefusal(ask(bomb), 400, 'invalid', 'No se pudo leer');

  const locked = xlsx.CFB.utils.cfb_new();
  for (const name of ['EncryptionInfo', 'EncryptedPackage']) xlsx.CFB.utils.cfb_add(locked, name, Buffer.alloc(64, 4));
  await expectRefusal(ask(xlsx.CFB.write(locked, { type: 'buffer' })), 400, 'invalid', 'contraseña');
  await expectRefusal(ask(csv(rosterRows(20_001))), 400, 'invalid', '20.000 filas');
  await expectRefusal(ask(await smallJpeg(1)), 400, 'invalid', '.xlsx');
});

test('a checklist is imported with sections written once, by those who may edit templates', async () => {
  const file = csv([
    ['Lista de escalas'],
    ['Ítem', 'Sección', 'Pregunta', 'Referencia'],
    ['1', 'Estado', 'Peldaños, largueros', 'DS 594'],
    ['2', '', 'Zapatas', '-'],
  ]);
  const hr = await createUser(server, server.admin, 'hr');
  await expectRefusal(hr.raw('POST', '/imports', await importOf(hr, company, 'checklist', file)), 403, 'forbidden');
  const { recordId } = await server.admin.post('/imports', await importOf(server.admin, company, 'checklist', file));
  expect(await server.admin.get(`/checklist-templates/${recordId}`)).toMatchObject({
    name: 'Planilla',
    items: [
      { section: 'Estado', text: 'Peldaños, largueros', reference: 'DS 594' },
      { section: 'Estado', text: 'Zapatas', reference: null },
    ],
  });
});
