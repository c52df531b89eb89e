import { createHash } from 'node:crypto';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createTestDatabase, type TestDatabase } from './database';
import { startInbox, type Inbox } from './inbox';
import { freePort, LOOPBACK } from './ports';

/** What an operator sets up around the server: a database, a files volume, a mail server and the settings. */
export interface Installation {
  url: string;
  database: TestDatabase;
  inbox: Inbox;
  filesDir: string;
  env: Record<string, string> & { SEAL_P12_PATH: string };
}

/** Parts that exist already, and settings to override. A stopped server can be passed whole, to restart it. */
export type InstallationOptions = Partial<Omit<Installation, 'url' | 'env'>> & { env?: Record<string, string> };

/** `remove` takes away only the parts that were made here. */
export async function prepareInstallation(
  given: InstallationOptions = {},
): Promise<Installation & { remove: () => Promise<void> }> {
  const database = given.database ?? (await createTestDatabase());
  const inbox = given.inbox ?? (await startInbox());
  const directory = await mkdtemp(join(tmpdir(), 'treile-'));
  const filesDir = given.filesDir ?? join(directory, 'files');
  const port = given.env?.PORT ?? String(await freePort());
  const url = `http://${LOOPBACK}:${port}`;
  const sealPath = join(directory, 'seal.p12');
  await writeFile(sealPath, '');
  return {
    url,
    database,
    inbox,
    filesDir,
    env: {
      DATABASE_URL: database.url,
      HOST: LOOPBACK,
      PORT: port,
      PUBLIC_URL: url,
      // Servers that share a database accept each other's tokens.
      JWT_SECRET: createHash('sha256').update(database.url).digest('hex'),
      SMTP_URL: inbox.url,
      MAIL_FROM: 'Treile <avisos@treile.test>',
      FILES_DIR: filesDir,
      BACKUP_DIR: join(directory, 'backups'),
      SEAL_P12_PATH: sealPath,
      SEAL_P12_PASSWORD: 'unset',
      ...given.env,
    },
    async remove() {
      await Promise.all([
        given.database ?? database.drop(),
        given.inbox ?? inbox.stop(),
        rm(directory, { recursive: true, force: true }),
      ]);
    },
  };
}
