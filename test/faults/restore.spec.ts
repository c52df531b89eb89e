import { execFile } from 'node:child_process';
import { readdir, readFile, truncate, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { expect, test } from '@playwright/test';
import { logIn, register } from '../support/client';
import { checkIntegrity, startFieldLoad } from '../support/fieldLoad';
import { prepareInstallation } from '../support/installation';
import { startProductionServer, type ProductionServer } from '../support/productionServer';
import { waitForSeal } from '../support/records';
import { verifySeal } from '../support/seal';
import { until } from '../support/until';

const COMMAND = join(import.meta.dirname, '../../apps/server/dist/backupCommand.js');
const command = (env: object, ...words: string[]) =>
  promisify(execFile)(process.execPath, [COMMAND, ...words], {
    env: { PATH: process.env.PATH, ...env } as NodeJS.ProcessEnv,
  });

test('a backup made during writes restores elsewhere, whole; a truncated one and a database with data are refused', async () => {
  test.setTimeout(240_000);
  const [origin, elsewhere] = await Promise.all([startProductionServer(), prepareInstallation()]);
  // Apart from the directory that the server's own timetable writes to.
  const BACKUP_DIR = elsewhere.env.BACKUP_DIR!;
  const restoring = { ...elsewhere.env, BACKUP_DIR };
  let restored: ProductionServer | undefined;
  try {
    const author = await register(origin.url);
    const load = await startFieldLoad(author, [origin.url], 1);
    await waitForSeal(author, { id: await until('a signature', () => load.signed[0]) });
    const acknowledged = [...load.signed];
    await command({ ...origin.env, BACKUP_DIR }, 'backup');
    await load.stop();
    expect((await author.get('/health')).backup.state).toBe('ok');

    await expect(command(origin.env, 'restore')).rejects.toThrow('not empty');
    const stored = (await readdir(restoring.BACKUP_DIR, { recursive: true })).map((name) =>
      join(restoring.BACKUP_DIR, name),
    );
    for (const path of [/\.dump$/, /\.[0-9a-f]{16}$/].map((kind) => stored.find((name) => kind.test(name))!)) {
      const whole = await readFile(path);
      await truncate(path, whole.length - 1);
      await expect(command(restoring, 'restore')).rejects.toThrow('truncated or damaged');
      await writeFile(path, whole);
    }

    await command(restoring, 'restore');
    restored = await startProductionServer({ database: elsewhere.database, filesDir: elsewhere.filesDir });
    const admin = await logIn(restored.url, author.user.email);
    const { items } = await admin.get<{ items: { id: string }[] }>('/audits?state=signed&limit=200');
    expect(items.map(({ id }) => id)).toEqual(expect.arrayContaining(acknowledged));
    for (const item of items) {
      const { id, content, pdfKey, answers } = await waitForSeal(admin, item);
      expect(content).toEqual((await author.get(`/audits/${id}`)).content);
      expect(verifySeal(await admin.download(pdfKey))).toBe(true);
      expect(await admin.download(answers.flatMap(({ photoKeys }) => photoKeys)[0]!)).toEqual(load.photo);
    }
    expect(await checkIntegrity(admin)).toMatchObject({ faults: [], proofs: items.length });
  } finally {
    await Promise.all([origin.stop(), restored?.stop()]);
    await elsewhere.remove();
  }
});
