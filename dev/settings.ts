import { existsSync } from 'node:fs';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { networkInterfaces } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { readSettings, type Settings } from '../apps/server/src/settings';
import { databaseUrl, LOCAL_POSTGRES } from '../test/support/database';
import { makeTestSeal } from './seal';

const DATA_DIR = fileURLToPath(new URL('../.data', import.meta.url));

export function isLoopback(host: string): boolean {
  return ['127.0.0.1', '::1', 'localhost'].includes(host);
}

/** The name under which others reach a server that listens on `host`. */
function publicHost(host: string): string {
  if (isLoopback(host)) return 'localhost';
  if (!['0.0.0.0', '::'].includes(host)) return host;
  const addresses = Object.values(networkInterfaces()).flatMap((found) => found ?? []);
  return addresses.find(({ family, internal }) => family === 'IPv4' && !internal)?.address ?? 'localhost';
}

async function keptSeal(): Promise<Pick<Settings, 'SEAL_P12_PATH' | 'SEAL_P12_PASSWORD'>> {
  const [p12Path, passwordPath] = [join(DATA_DIR, 'seal.p12'), join(DATA_DIR, 'seal.password')];
  if (!existsSync(p12Path) || !existsSync(passwordPath)) {
    const { p12, password } = makeTestSeal();
    await mkdir(DATA_DIR, { recursive: true });
    await Promise.all([writeFile(p12Path, p12), writeFile(passwordPath, password)]);
  }
  return { SEAL_P12_PATH: p12Path, SEAL_P12_PASSWORD: await readFile(passwordPath, 'utf8') };
}

/** Only addresses come from the environment: a real mail server or seal named in .env is never used. */
export async function devSettings(environment: NodeJS.ProcessEnv, smtpUrl: string): Promise<Settings> {
  const { DATABASE_URL, HOST, PORT, PUBLIC_URL } = environment;
  const settings = readSettings({
    DATABASE_URL: DATABASE_URL || LOCAL_POSTGRES,
    HOST,
    PORT,
    PUBLIC_URL: PUBLIC_URL || `http://${publicHost(HOST || 'localhost')}:${PORT || 3000}`,
    JWT_SECRET: 'for-development-only-and-no-secret',
    SMTP_URL: smtpUrl,
    MAIL_FROM: 'Treile <avisos@treile.test>',
    FILES_DIR: join(DATA_DIR, 'files'),
    BACKUP_DIR: join(DATA_DIR, 'backups'),
    ...(await keptSeal()),
  });
  const database = new URL(settings.DATABASE_URL).pathname.slice(1) || 'treile_dev';
  return { ...settings, DATABASE_URL: databaseUrl(settings.DATABASE_URL, database) };
}
