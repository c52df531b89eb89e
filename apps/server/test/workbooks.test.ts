import { expect, test } from 'vitest';
import { unzip } from '../../../test/support/inspection';
import { createCompany } from '../../../test/support/records';
import { sheetRows } from '../../../test/support/sheets';
import { useServer } from './useServer';

const server = useServer();

async function exportWorkbook(path: string, companyId: string): Promise<Buffer> {
  return server.admin.download((await server.admin.post(path, { companyId })).fileKey);
}

test.each(['/dashboard/register', '/findings/export'])('%s names the company and its RUT', async (path) => {
  const { id, name, rut } = await createCompany(server.admin);
  expect(sheetRows(await exportWorkbook(path, id)).Datos?.slice(0, 2)).toEqual([
    { Dato: 'Empresa', Detalle: name },
    { Dato: 'RUT', Detalle: rut },
  ]);
});

test('an ampersand in the company name is text in the page header, not a formatting code', async () => {
  const { id, rut } = await createCompany(server.admin, { name: 'R&P <Ltda.>' });
  const files = await unzip(await exportWorkbook('/dashboard/register', id));
  expect(String(files['xl/worksheets/sheet1.xml'])).toContain(
    `<oddHeader>&amp;LR&amp;&amp;P &lt;Ltda.&gt; · RUT ${rut}</oddHeader>`,
  );
});
