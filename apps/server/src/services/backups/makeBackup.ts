import { copyFile, mkdir, rm, stat, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { abridge } from '@treile/domain';
import type pg from 'pg';
import { now } from '../../database/table';
import type { StorageLocations } from '../context';
import { SHORT_LIVED } from '../files/looseFiles';
import { filePath, hashFile, isIntact, moveIntoPlace } from '../files/store';
import {
  backedUpPath,
  BackupError,
  DUMP_NAME,
  MANIFEST_NAME,
  runPgTool,
  withPgClient,
  type ListedFile,
  type Manifest,
} from './layout';
import { pruneBackups } from './retention';

const BACKUP_LOCK = 44;

/** False if the original is missing or damaged. */
async function copyOnce(locations: StorageLocations, file: ListedFile, scratch: string): Promise<boolean> {
  const target = backedUpPath(locations.backupDir, file);
  if ((await stat(target).catch(() => null))?.size === file.size) return true;
  const source = filePath(locations, file);
  if (!(await isIntact(source, file.sha256))) return false;
  await mkdir(dirname(target), { recursive: true, mode: 0o700 });
  await copyFile(source, scratch);
  await moveIntoPlace(scratch, target);
  return true;
}

/** The dump and the list of files come from one snapshot, so writes can go on. */
async function writeBackup(client: pg.Client, locations: StorageLocations): Promise<string> {
  const partial = join(locations.backupDir, 'partial');
  const scratch = join(partial, 'scratch');
  await rm(partial, { recursive: true, force: true });
  await mkdir(partial, { recursive: true, mode: 0o700 });

  await client.query('BEGIN ISOLATION LEVEL REPEATABLE READ READ ONLY');
  const name = now().replace(/[:.]/g, '-');
  const { snapshot } = (await client.query('SELECT pg_export_snapshot() AS snapshot')).rows[0];
  const { rows } = await client.query<ListedFile>(`SELECT id, sha256, size FROM files WHERE NOT (${SHORT_LIVED})`);
  await runPgTool('pg_dump', locations.databaseUrl, ['--format=custom', `--snapshot=${snapshot}`, `--file=${scratch}`]);
  await client.query('COMMIT');
  await moveIntoPlace(scratch, join(partial, DUMP_NAME));

  const manifest: Manifest = { format: 1, dumpSha256: await hashFile(join(partial, DUMP_NAME)), files: [] };
  const damaged: ListedFile[] = [];
  for (const file of rows) ((await copyOnce(locations, file, scratch)) ? manifest.files : damaged).push(file);
  await writeFile(join(partial, MANIFEST_NAME), JSON.stringify(manifest), { flush: true });
  await moveIntoPlace(partial, join(locations.backupDir, name));
  await pruneBackups(locations.backupDir);
  if (damaged.length > 0)
    throw new BackupError(
      `Backup ${name} lacks files that are missing or damaged in FILES_DIR: ${abridge(damaged.map(({ id }) => id).join(', '), 2000)}`,
    );
  return name;
}

/** Returns the backup's name. Backups take turns, and each leaves its outcome for the health route. */
export function makeBackup(locations: StorageLocations): Promise<string> {
  return withPgClient(locations.databaseUrl, async (client) => {
    await client.query('SELECT pg_advisory_lock($1)', [BACKUP_LOCK]);
    let name = '';
    try {
      return (name = await writeBackup(client, locations));
    } finally {
      await client.query('ROLLBACK');
      await client.query('INSERT INTO backup_runs (succeeded) VALUES ($1)', [name !== '']);
    }
  });
}
