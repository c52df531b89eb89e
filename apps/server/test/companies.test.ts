import { expect, test } from 'vitest';
import { register } from '../../../test/support/client';
import {
  createAudit,
  createCompany,
  createSchedule,
  createUser,
  randomRut,
  timelineOf,
} from '../../../test/support/records';
import { expectRefusal } from './refusal';
import { smallJpeg } from './smallJpeg';
import { useServer } from './useServer';

const server = useServer();

test('a company saves only with the right check digit', async () => {
  const wrong = server.admin.raw('POST', '/companies', { name: 'Áridos Sur', rut: '76.123.456-K' });
  expect(await expectRefusal(wrong, 400, 'invalid')).toEqual({ rut: expect.stringContaining('dígito verificador') });
  const company = await server.admin.post('/companies', { name: 'Áridos Sur', rut: '761234560', workerCount: '1.200' });
  expect(company).toMatchObject({ rut: '76.123.456-0', workerCount: 1200, industry: '', logoKey: null, sites: [] });
});

test('a RUT is used once in an organization, and freely in another', async () => {
  const { admin } = server;
  const [{ rut }, other] = [await createCompany(admin), await createCompany(admin)];
  const repeated = admin.raw('POST', '/companies', { name: 'Copia', rut: rut.replaceAll('.', '') });
  expect(await expectRefusal(repeated, 409, 'duplicate')).toEqual({ rut: 'Ya tiene una empresa con este RUT.' });
  await expectRefusal(admin.raw('PATCH', `/companies/${other.id}`, { rut }), 409, 'duplicate', 'este RUT');
  expect(await createCompany(await register(server.url), { rut })).toMatchObject({ rut });
});

test('an edit changes and logs only the fields that differ', async () => {
  const { admin } = server;
  const { site, ...company } = await createCompany(admin, { industry: 'Minería', workerCount: 40 });
  const edit = { name: company.name, workerCount: 45, id: site.id, orgId: site.id };
  expect(await admin.patch(`/companies/${company.id}`, edit)).toEqual({ ...company, workerCount: 45 });
  await admin.patch(`/companies/${company.id}`, edit);
  const [, ...edits] = await timelineOf(admin, company);
  expect(edits.map(({ data }) => data)).toEqual([{ before: { workerCount: 40 }, after: { workerCount: 45 } }]);
  await expectRefusal(admin.raw('PATCH', `/companies/${company.id}`, { name: ' ' }), 400, 'invalid');
});

test("a company's sites come in alphabetical order, with names that differ beyond accents", async () => {
  const { admin } = server;
  const { id: companyId, site } = await createCompany(admin);
  const added = await admin.post('/sites', { companyId, name: 'Ñuñoa', region: 'Metropolitana' });
  expect((await admin.get(`/companies/${companyId}`)).sites).toEqual([added, site]);
  const repeated = admin.raw('POST', '/sites', { companyId, name: 'NUNOA', region: 'Maule' });
  expect(await expectRefusal(repeated, 409, 'duplicate')).toHaveProperty('name');
  await expectRefusal(admin.raw('PATCH', `/sites/${site.id}`, { name: 'ñuñoa' }), 409, 'duplicate', 'este nombre');
  expect(await admin.patch(`/sites/${site.id}`, { region: "O'Higgins" })).toEqual({ ...site, region: "O'Higgins" });
});

test('an archived site still accepts an audit that was queued for it', async () => {
  const company = await createCompany(server.admin);
  const site = await server.admin.post(`/sites/${company.site.id}/archive`, { archived: true });
  expect(site.archivedAt).toEqual(expect.any(String));
  expect(await createAudit(server.admin, { company })).toMatchObject({ siteId: site.id });
});

test('a site with a recurring inspection cannot be archived', async () => {
  const company = await createCompany(server.admin);
  await createSchedule(server.admin, company);
  await expectRefusal(server.admin.raw('POST', `/sites/${company.site.id}/archive`, { archived: true }), 409, 'in_use');
});

test('a logo is shared with colleagues, and can be removed', async () => {
  const { admin } = server;
  const logo = await smallJpeg(1);
  const logoKey = await admin.upload(logo);
  const company = await createCompany(admin, { logoKey });
  const colleague = await createUser(server, admin, 'hr');
  expect((await colleague.download(logoKey)).equals(logo)).toBe(true);
  expect(await admin.patch(`/companies/${company.id}`, { logoKey: null })).toMatchObject({ logoKey: null });
});

test('a logo that is no image is refused, and no company is left half made', async () => {
  const { admin } = server;
  const body = { name: 'Inconclusa', rut: randomRut(), logoKey: await admin.upload(Buffer.from('texto')) };
  await expectRefusal(admin.raw('POST', '/companies', body), 415, 'not_an_image');
  expect((await admin.get('/companies?q=inconclusa')).items).toEqual([]);
});
