import { copyFile, mkdir } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import type { StorageLocations } from '../context';
import { SHORT_LIVED } from '../files/looseFiles';
import { filePath, isIntact } from '../files/store';
import {
  backedUpPath,
  BackupError,
  DUMP_NAME,
  listBackups,
  MANIFEST_NAME,
  readManifest,
  runPgTool,
  withPgClient,
  type Manifest,
} from './layout';

async function checkedManifest(backupDir: string, name: string): Promise<Manifest> {
  const refuse = (part: string): never => {
    throw new BackupError(`Backup ${name} is truncated or damaged: ${part}. Nothing was restored.`);
  };
  const manifest = await readManifest(backupDir, name).catch(() => refuse(MANIFEST_NAME));
  if (!(await isIntact(join(backupDir, name, DUMP_NAME), manifest.dumpSha256))) refuse(DUMP_NAME);
  for (const file of manifest.files)
    if (!(await isIntact(backedUpPath(backupDir, file), file.sha256))) refuse(`file ${file.id}`);
  return manifest;
}

/** Checks every hash before it writes anything. With no name, takes the newest backup. Returns the name. */
export function restoreBackup(locations: StorageLocations, chosen?: string): Promise<string> {
  const { backupDir, databaseUrl } = locations;
  return withPgClient(databaseUrl, async (client) => {
    const { rowCount } = await client.query(
      "SELECT FROM pg_tables WHERE schemaname NOT IN ('pg_catalog', 'information_schema')",
    );
    if (rowCount) throw new BackupError('The database at DATABASE_URL is not empty. Restore into a newly created one.');
    const name = chosen ?? (await listBackups(backupDir))[0];
    if (!name) throw new BackupError('BACKUP_DIR holds no backup.');

    for (const file of (await checkedManifest(backupDir, name)).files) {
      const target = filePath(locations, file);
      await mkdir(dirname(target), { recursive: true });
      await copyFile(backedUpPath(backupDir, file), target);
    }
    await runPgTool('pg_restore', databaseUrl, [
      '--single-transaction',
      '--no-owner',
      '--no-privileges',
      '--no-comments',
      join(backupDir, name, DUMP_NAME),
    ]);
    await client.query(
      `DELETE FROM files WHERE ${SHORT_LIVED}; UPDATE archives SET expires_at = least(expires_at, now()); ANALYZE`,
    );
    return name;
  });
}
