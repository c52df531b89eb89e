import { execFile } from 'node:child_process';
import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import type pg from 'pg';
import { GuardedClient } from '../../database/GuardedClient';
import { filePath } from '../files/store';

export interface ListedFile {
  id: string;
  sha256: string;
  size: number;
}

export interface Manifest {
  format: 1;
  dumpSha256: string;
  files: ListedFile[];
}

/** A refusal that the operator can act on. */
export class BackupError extends Error {}

export const DUMP_NAME = 'database.dump';
export const MANIFEST_NAME = 'manifest.json';

/** Every backup shares one copy of each file. */
export function backedUpPath(backupDir: string, file: ListedFile): string {
  return filePath({ filesDir: join(backupDir, 'files') }, file);
}

/** Finished backups, newest first. Each is named for its moment in UTC. */
export async function listBackups(backupDir: string): Promise<string[]> {
  return (await readdir(backupDir))
    .filter((name) => /^[\d-]+T[\d-]+Z$/.test(name))
    .sort()
    .reverse();
}

export async function readManifest(backupDir: string, name: string): Promise<Manifest> {
  return JSON.parse(await readFile(join(backupDir, name, MANIFEST_NAME), 'utf8'));
}

/** The password goes by environment, where other users of the machine cannot list it. */
export async function runPgTool(tool: 'pg_dump' | 'pg_restore', databaseUrl: string, options: string[]): Promise<void> {
  const url = new URL(databaseUrl);
  const env = { ...process.env, ...(url.password && { PGPASSWORD: decodeURIComponent(url.password) }) };
  url.password = '';
  await promisify(execFile)(tool, ['--no-password', `--dbname=${url.href}`, ...options], { env });
}

export async function withPgClient<Result>(
  connectionString: string,
  use: (client: pg.Client) => Promise<Result>,
): Promise<Result> {
  const client = new GuardedClient({ connectionString });
  await client.connect();
  return use(client).finally(() => client.end());
}
