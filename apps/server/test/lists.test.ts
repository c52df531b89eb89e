import { randomUUID } from 'node:crypto';
import { fold, type Result } from '@treile/domain';
import { beforeAll, describe, expect, test } from 'vitest';
import { createAnsweredAudit, createCompany, signAudit } from '../../../test/support/records';
import { expectRefusal } from './refusal';
import { useServer } from './useServer';

const server = useServer();

/** One field of every item, read one item a page. */
async function listed(field: string, path: string, query: Record<string, string>) {
  const values = [];
  for (let cursor = ''; cursor !== null;) {
    const page = await server.admin.get(`${path}?${new URLSearchParams({ ...query, limit: '1', cursor })}`);
    values.push(...page.items.map((item: Record<string, unknown>) => item[field]));
    cursor = page.nextCursor;
  }
  return values;
}

describe('audits', () => {
  let companyId: string;
  const audits = (field: string, query: Record<string, string>) => listed(field, '/audits', { companyId, ...query });

  beforeAll(async () => {
    const company = await createCompany(server.admin);
    companyId = company.id;
    const add = (title: string, second: string, results: Result[], type?: 'ocs') =>
      createAnsweredAudit(server.admin, { company, title, results, type, startedAt: `2026-05-04T12:00:${second}Z` });
    await add('Zanja', '00.001', ['complies']);
    await add('área húmeda', '00.002', ['fails', 'fails'], 'ocs');
    await add('Ñandú', '00.003', ['na']);
    await signAudit(server.admin, await add('Bodega', '30.000', ['complies', 'fails']));
    await createAnsweredAudit(server.admin, { title: 'De otra empresa' });
  });

  test('come newest first', async () => {
    expect(await audits('title', {})).toEqual(['Bodega', 'Ñandú', 'área húmeda', 'Zanja']);
  });

  test.each([
    ['title', ['área húmeda', 'Bodega', 'Ñandú', 'Zanja']],
    ['compliancePct', [null, 0, 50, 100]],
    ['failCount', [0, 0, 1, 2]],
    ['state', ['in_progress', 'in_progress', 'in_progress', 'signed']],
  ])('page by %s both ways, with no tie skipped or repeated', async (sort, ascending) => {
    expect(await audits(sort, { sort })).toEqual(ascending);
    expect(await audits(sort, { sort: `-${sort}` })).toEqual(ascending.toReversed());
    expect(new Set(await audits('id', { sort })).size).toBe(4);
  });

  test('filter by type and state', async () => {
    expect(await audits('title', { type: 'ocs' })).toEqual(['área húmeda']);
    expect(await audits('title', { state: 'signed', type: '' })).toEqual(['Bodega']);
  });

  test('are found whatever the accents, case and order of the words', async () => {
    expect(await audits('title', { q: 'HUMEDA area' })).toEqual(['área húmeda']);
    expect(await audits('title', { q: 'bódega' })).toEqual(['Bodega']);
  });

  test.each([
    'sort=constructor',
    'cursor=abc',
    `cursor=${'0'.repeat(8)}-0000-0000-0000-${'0'.repeat(12)}YWJj`,
    'limit=0',
    'limit=201',
    'q=a&q=b',
  ])('refuse %s', async (query) => {
    await expectRefusal(server.admin.raw('GET', `/audits?${query}`), 400, 'invalid');
  });
});

test("users' text stays text when it is saved, edited, searched for and used as a cursor", async () => {
  const { id: companyId, site } = await createCompany(server.admin);
  const marks = ['%', '_', '$1', '$$', '$orgId', "'", '\\', '"', '?', ':name', '<b>', '👷'];
  for (const mark of marks) {
    const { id } = await server.admin.post('/sites', { companyId, name: `Antes ${mark}`, region: mark });
    expect(await server.admin.patch(`/sites/${id}`, { name: `Patio ${mark}` })).toMatchObject({ region: mark });
  }
  for (const q of marks) expect(await listed('name', '/sites', { companyId, q })).toEqual([`Patio ${q}`]);
  const names = [site.name, ...marks.map((mark) => `Patio ${mark}`)];
  expect((await listed('name', '/sites', { companyId })).sort()).toEqual(names.sort());
});

test('pasted text with a NUL or half an emoji is saved from the queue without them', async () => {
  const { site } = await createCompany(server.admin);
  const saved = server.admin.patch(
    `/sites/${site.id}`,
    { name: 'Pa\0tio \ud83d' },
    { 'idempotency-key': randomUUID() },
  );
  expect((await saved).name).toBe('Patio \ufffd');
});

test('a company is found by its RUT, with or without dots', async () => {
  const { id } = await createCompany(server.admin, { rut: '9.068.826-K' });
  for (const q of ['9068826-k', '9.068.826-K']) expect(await listed('id', '/companies', { q })).toEqual([id]);
});

test('the database folds Spanish as a device does', async () => {
  const text = 'ÁÉÍÓÚÜÑ áéíóúüñ n\u0303 Nº 3';
  expect(await server.database.query('SELECT fold($1)', [text])).toEqual([{ fold: fold(text) }]);
});
