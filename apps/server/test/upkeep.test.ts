import { stat, writeFile } from 'node:fs/promises';
import { daysFromNow, isId } from '@treile/domain';
import { expect, test, vi } from 'vitest';
import { Client, register } from '../../../test/support/client';
import { checkIntegrity } from '../../../test/support/fieldLoad';
import { readyArchive, unzip } from '../../../test/support/inspection';
import { createAlert } from '../../../test/support/live';
import { makeSignature } from '../../../test/support/photos';
import { createCompany, createSignedAudit, createUser, waitForSeal } from '../../../test/support/records';
import { verifySeal } from '../../../test/support/seal';
import { createDocument } from '../../../test/support/workforce';
import { backedUpPath, listBackups, readManifest } from '../src/services/backups/layout';
import { makeBackup } from '../src/services/backups/makeBackup';
import { backupsToKeep } from '../src/services/backups/retention';
import { backUpWhenDue } from '../src/services/backups/schedule';
import { filePath } from '../src/services/files/store';
import { useServer } from './useServer';

const server = useServer();

test('backups are made when due and copy each file once; failure, lateness and an expiring seal show in health', async () => {
  const { admin, services, database } = server;
  const { backupDir } = services;
  await createDocument(admin);
  await database.query('DELETE FROM backup_runs');
  await backUpWhenDue.run(services);
  const [first] = await listBackups(backupDir);
  await backUpWhenDue.run(services);
  expect((await listBackups(backupDir))[0]).toBe(first);
  const copy = backedUpPath(backupDir, (await readManifest(backupDir, first!)).files[0]!);
  const { ino, mtimeMs } = await stat(copy);
  await makeBackup(services);
  expect(await stat(copy)).toMatchObject({ ino, mtimeMs });
  expect(await admin.get('/health')).toMatchObject({ status: 'ok', backup: { state: 'ok' } });

  // Holding the backups' lock keeps the server's own timetable out of what follows.
  await services.db.transaction(async (transaction) => {
    await expect(makeBackup({ ...services, backupDir: copy })).rejects.toThrow('ENOTDIR');
    await services.db.query('SELECT pg_advisory_xact_lock(44)', { transaction });
    expect(await admin.get('/health')).toMatchObject({ status: 'degraded', backup: { state: 'failed' } });
    await database.query(
      "DELETE FROM backup_runs WHERE NOT succeeded; UPDATE backup_runs SET ended_at = ended_at - interval '25 hours'",
    );
    vi.spyOn(services.pdf, 'sealExpiresAt', 'get').mockReturnValueOnce(daysFromNow(29));
    expect(await admin.get('/health')).toMatchObject({ backup: { state: 'stale' }, seal: { state: 'expiring' } });
  });
});

test('retention keeps two days of backups, then one a day for a month and one a month for a year', () => {
  const names = Array.from({ length: 2000 }, (_, index) =>
    new Date(Date.parse('2027-01-08T18:00Z') - index * 6 * 3_600_000).toISOString(),
  );
  const kept = [...backupsToKeep(names)];
  expect([kept.length, kept[7], kept[8], kept.at(-1)]).toEqual([
    46,
    '2027-01-07T00:00:00.000Z',
    '2027-01-06T18:00:00.000Z',
    '2026-02-28T18:00:00.000Z',
  ]);
});

test("a timeline row changed or removed behind the trigger's back is named, and so is a damaged file", async () => {
  const admin = await register(server.url);
  await createCompany(admin);
  const { fileKey } = await createDocument(admin);
  expect(await checkIntegrity(admin)).toMatchObject({ faults: [], files: 1 });
  const tamper = (change: string) =>
    server.database.query(
      `ALTER TABLE timeline_entries DISABLE TRIGGER append_only; ${change} AND org_id = '${admin.user.orgId}'; ALTER TABLE timeline_entries ENABLE TRIGGER append_only`,
    );
  await tamper("UPDATE timeline_entries SET actor_name = 'Otra' WHERE seq = 4");
  expect((await checkIntegrity(admin)).faults).toEqual([expect.stringMatching(/anotación 4 .* alterada/)]);
  await tamper('DELETE FROM timeline_entries WHERE seq = 3');
  const [file] = await server.database.query<{ id: string; sha256: string }>('SELECT * FROM files WHERE id = $1', [
    fileKey,
  ]);
  await writeFile(filePath(server, file!), 'otro');
  expect((await checkIntegrity(admin)).faults).toEqual([
    expect.stringMatching(/anotación 3 .* eliminada/),
    expect.stringContaining('Reglamento.txt'),
  ]);
});

test("an export holds the organization's records and files, and no secret, neighbour or closed medical alert", async () => {
  const admin = await register(server.url);
  const company = await createCompany(admin);
  const { pdfKey } = await waitForSeal(admin, await createSignedAudit(admin, { company }));
  const hr = await createUser(server, admin, 'hr');
  const closed = await createAlert(hr, company, {
    targetRoles: ['specialist'],
    photoKeys: [await hr.upload(await makeSignature())],
  });
  await hr.post(`/alerts/${closed.id}/comments`, { text: 'Glicemia baja' });
  await createAlert(hr, company, { title: 'Abierta', body: '' });
  const files = await unzip(await (await fetch((await readyArchive(admin, '/data-exports')).url)).arrayBuffer());
  expect(JSON.parse(String(files['data/audits.jsonl'])).answers).toHaveLength(3);
  expect(JSON.parse(String(files['data/alerts.jsonl'])).title).toBe('Abierta');
  expect(verifySeal(Object.entries(files).find(([name]) => name.includes(pdfKey))![1])).toBe(true);
  const everything = Object.entries(files).join();
  for (const hidden of [
    closed.id,
    closed.photoKeys[0],
    'Glicemia',
    'Desmayo',
    '$2b$',
    'token_hash',
    server.admin.user.orgId,
  ])
    expect(everything.includes(hidden!), hidden).toBe(false);
});

test('the OpenAPI description follows the routes and their schemas, and a reply names its request', async () => {
  const { body, headers } = await new Client(server.url).raw('GET', '/openapi.json');
  expect(isId(headers.get('x-request-id'))).toBe(true);
  expect(body.paths['/audits/{id}/sign'].post.description).toBe('Roles: admin, specialist.');
  expect(body.paths['/alerts'].post.requestBody.content['application/json'].schema).toMatchObject({
    required: ['kind', 'title', 'companyId'],
    properties: { kind: { enum: ['preventive', 'medical'] }, photoKeys: { maxItems: 10, items: { format: 'uuid' } } },
  });
});
