import { expect, test } from 'vitest';
import { createCompany, createUser } from '../../../test/support/records';
import { createDocument, createWorker } from '../../../test/support/workforce';
import { expectRefusal } from './refusal';
import { useServer } from './useServer';

const server = useServer();

test('a document keeps its accented name, and every version stays readable by the team', async () => {
  const { admin } = server;
  const name = 'Capacitación año 2027.pdf';
  const first = await createDocument(admin, {}, name);
  const second = await admin.post(`/documents/${first.id}/versions`, {
    fileKey: await admin.upload(Buffer.from('Nueva'), { name: 'b.txt' }),
  });
  expect(second).toMatchObject({ title: name, version: 2, versions: [{ version: 2 }, { version: 1, fileName: name }] });
  const member = await createUser(server, admin, 'member');
  const { headers, body } = await member.raw('GET', `/files/${first.fileKey}`);
  expect(decodeURIComponent(headers.get('content-disposition')!)).toContain(name);
  expect([String(body), String(await member.download(second.fileKey))]).toEqual([name, 'Nueva']);
});

test.each([
  ['pagina.html', 'text/html', '<script>alert(1)</script>'],
  ['plano.svg', 'image/svg+xml', '<?xml version="1.0"?><svg onload="alert(1)"/>'],
])('an uploaded %s is only ever a sandboxed download', async (name, type, content) => {
  const { fileKey } = await server.admin.post('/documents', {
    fileKey: await server.admin.upload(Buffer.from(content), { name, type }),
  });
  expect(Object.fromEntries((await server.admin.raw('GET', `/files/${fileKey}`)).headers)).toMatchObject({
    'content-type': 'application/octet-stream',
    'content-disposition': expect.stringMatching(/^attachment/),
    'content-security-policy': expect.stringContaining('sandbox'),
    'x-content-type-options': 'nosniff',
  });
});

test("a company's library has its own and the organization's documents, by folder or by search, and folders move", async () => {
  const { admin } = server;
  const [{ id: companyId }, other] = await Promise.all([createCompany(admin), createCompany(admin)]);
  await createDocument(admin, { companyId, folder: ' Protocolos / Ruido/', title: 'Medición' });
  await createDocument(admin, { companyId, folder: 'Protocolos antiguos', title: 'Medición vieja' });
  await createDocument(admin, { title: 'Medición modelo' });
  await createDocument(admin, { companyId: other.id, folder: 'Protocolos', title: 'Medición ajena' });
  await admin.post('/documents/move-folder', { companyId, from: 'Protocolos', to: 'Salud/Minsal' });
  const folders = async (query: string) =>
    (await admin.get(`/documents?companyId=${companyId}&${query}`)).items.map(({ folder }: any) => folder);
  expect(await folders('q=medicion')).toEqual(['Salud/Minsal/Ruido', '', 'Protocolos antiguos']);
  expect(await folders('owner=company&folder=/')).toEqual([]);
});

test('a RUT is used once in a company, and may work at another', async () => {
  const [company, other] = await Promise.all([createCompany(server.admin), createCompany(server.admin)]);
  await createWorker(server.admin, company, { rut: '9.068.826-k' });
  await expectRefusal(
    server.admin.raw('POST', '/workers', { companyId: company.id, name: 'Otro', rut: '9068826K' }),
    409,
    'duplicate',
    'RUT',
  );
  expect((await createWorker(server.admin, other, { rut: '9068826K' })).rut).toBe('9.068.826-K');
});
