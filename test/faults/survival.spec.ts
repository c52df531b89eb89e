import { randomUUID } from 'node:crypto';
import { rename, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { expect, test } from '@playwright/test';
import { register } from '../support/client';
import { checkIntegrity, startFieldLoad } from '../support/fieldLoad';
import { startBeside, startProductionServer } from '../support/productionServer';
import { createSignedAudit } from '../support/records';
import { until } from '../support/until';

test('with a process killed, connections cut, no SMTP and failing disks, nothing is lost, doubled or left unsealed', async () => {
  test.setTimeout(300_000);
  const survivor = await startProductionServer();
  const victim = await startBeside(survivor);
  const { database, inbox, filesDir } = survivor;
  const count = async (rows: string) => (await database.query(`SELECT FROM ${rows}`)).length;
  try {
    const admin = await register(survivor.url);
    const load = await startFieldLoad(admin, [survivor.url, victim.url], 4);
    const goesOn = (since = load.signed.length) => until('more signatures', () => load.signed.length > since + 1);

    await inbox.stop();
    await until(
      'both processes to be sealing',
      async () =>
        (await count(
          "graphile_worker.jobs WHERE task_identifier = 'seal_proof' AND locked_by IS NOT NULL GROUP BY locked_by",
        )) === 2,
    );
    await victim.kill();
    for (let cut = 0; cut < 2; cut += 1) {
      await database.query(
        'SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = current_database() AND pid <> pg_backend_pid()',
      );
      await goesOn();
    }

    const incoming = join(filesDir, 'incoming');
    await until('the volume to break', () =>
      rename(incoming, incoming + randomUUID())
        .then(() => writeFile(incoming, ''))
        .then(
          () => true,
          () => false,
        ),
    );
    await until('a file write to fail', () => /EEXIST|ENOTDIR/.test(survivor.output()));
    await rm(incoming);
    await goesOn();
    const signed = await load.stop();
    await inbox.start();

    await until('every PDF', async () => (await count('proofs WHERE sealed_at IS NULL')) === 0, 180_000);
    expect((await database.query<{ id: string }>('SELECT id FROM audits ORDER BY id')).map(({ id }) => id)).toEqual(
      signed.toSorted(),
    );
    for (const rows of [
      'findings',
      'signatures',
      "timeline_entries WHERE action = 'sealed'",
      "files WHERE mime = 'application/pdf'",
    ])
      expect(await count(rows), rows).toBe(signed.length);
    expect(await checkIntegrity(admin)).toMatchObject({ faults: [], files: 3 * signed.length });
    await database.query(
      'SELECT graphile_worker.reschedule_jobs(ARRAY(SELECT id FROM graphile_worker.jobs), run_at := now())',
    );
    await until(
      'every copy by mail',
      () => new Set(inbox.mailsTo(admin.user.email).map(({ subject }) => subject)).size === signed.length,
    );
    expect(survivor.output()).not.toContain(admin.token);
  } finally {
    await victim.stop();
    await survivor.stop();
  }
});

test("the server keeps running, and repeats the job, when storing a job's outcome fails", async () => {
  const server = await startProductionServer();
  try {
    // A sequence is not rolled back, so only the first deletion of a finished job fails.
    await server.database.query(`
      CREATE SEQUENCE deletion_count;
      CREATE TRIGGER fail_once BEFORE DELETE ON graphile_worker._private_jobs
        FOR EACH ROW WHEN (nextval('deletion_count') = 1) EXECUTE FUNCTION refuse_change()`);
    const admin = await register(server.url);
    await createSignedAudit(admin);
    await until(
      'an empty job queue',
      async () => (await server.database.query('SELECT FROM graphile_worker.jobs')).length === 0,
      80_000,
    );
    expect(server.output()).toContain('is not allowed');
    expect((await admin.raw('GET', '/health')).status).toBe(200);
  } finally {
    await server.stop();
  }
});
