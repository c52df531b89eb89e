import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import { backedUpPath, listBackups, readManifest, type ListedFile } from './layout';

/** Of names in order from the newest: the last 8, and the last of each of 30 days and 12 months. */
export function backupsToKeep(names: string[]): Set<string> {
  const newestBy = (prefixLength: number, count: number): string[] =>
    names.filter((name, index) => !names[index - 1]?.startsWith(name.slice(0, prefixLength))).slice(0, count);
  return new Set([...names.slice(0, 8), ...newestBy('2027-01-08'.length, 30), ...newestBy('2027-01'.length, 12)]);
}

/** Removes old backups, and then the files that no remaining one lists. */
export async function pruneBackups(backupDir: string): Promise<void> {
  const names = await listBackups(backupDir);
  const kept = backupsToKeep(names);
  const unneeded = new Map<string, ListedFile>();
  for (const name of names.filter((each) => !kept.has(each))) {
    for (const file of (await readManifest(backupDir, name)).files) unneeded.set(file.id, file);
    await rm(join(backupDir, name), { recursive: true });
  }
  for (const name of kept)
    if (unneeded.size > 0) for (const { id } of (await readManifest(backupDir, name)).files) unneeded.delete(id);
  for (const file of unneeded.values()) await rm(backedUpPath(backupDir, file), { force: true });
}
