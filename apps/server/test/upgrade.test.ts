import { afterEach, beforeAll, expect, test, vi } from 'vitest';
import repliesByPath from '../../../test/samples/schema-010.json';
import { logIn, type Account } from '../../../test/support/client';
import { checkIntegrity } from '../../../test/support/fieldLoad';
import { prepareInstallation } from '../../../test/support/installation';
import { startTestServer } from '../../../test/support/server';
import { restoreBackup } from '../src/services/backups/restoreBackup';

// The release whose last migration was 010 wrote this backup of made-up records, and gave `repliesByPath` for them.
const BACKUP_DIR = 'test/samples/schema-010';
const BACKUP_TIME = '2027-01-08T19:00:00Z';

let admin: Account;

beforeAll(async () => {
  const { database, filesDir, remove } = await prepareInstallation();
  await restoreBackup({ databaseUrl: database.url, filesDir, backupDir: BACKUP_DIR });
  const server = await startTestServer({ database, filesDir });
  admin = await logIn(server.url, 'ana@treile.test');
  return () => server.stop().finally(remove);
});
afterEach(() => void vi.useRealTimers());

test.each(Object.entries(repliesByPath))('%s reads as it did before the upgrade', async (path, expectedReply) => {
  vi.setSystemTime(BACKUP_TIME);
  expect(await admin.get(path)).toMatchObject(expectedReply);
});

test('the chain, files and proofs of an earlier release verify', async () => {
  expect(await checkIntegrity(admin)).toMatchObject({ faults: [], proofs: 3 });
});
