import { createReadStream, createWriteStream } from 'node:fs';
import { mkdir, rename, rm, stat } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import type { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { abridge, daysFromNow } from '@treile/domain';
import { Op } from 'sequelize';
import { ZipFile } from 'yazl';
import { Archives, type ArchiveRow, type FileRow } from '../database/models';
import { now } from '../database/table';
import type { Scope, Services } from './context';
import { filePath, withIncomingPath } from './files/store';
import type { Job, Routine } from './jobs';
import { findOwned } from './records';
import { runWork } from './timeline/work';

export interface ArchiveEntry {
  /** Its path inside the zip. */
  name: string;
  /** Called at its turn, so that one file is open at a time. */
  open: () => Readable;
  compress?: boolean;
}

const PROGRESS_EVERY_MS = 500;

export function archivePath({ filesDir }: Services, id: string): string {
  return join(filesDir, 'archives', `${id}.zip`);
}

/** A user's text as one part of a path, on any system. */
export function safeName(text: string): string {
  return abridge(text.replace(/[\s\p{Cc}\\/:*?"<>|]+/gu, ' ').replace(/^[\s.]+|[\s.]+$/g, ''), 100);
}

export function storedEntry(services: Services, name: string, file: Pick<FileRow, 'id' | 'sha256'>): ArchiveEntry {
  return { name, open: () => createReadStream(filePath(services, file)) };
}

async function writeZip(
  path: string,
  entries: ArchiveEntry[],
  report: (done: number) => Promise<unknown>,
): Promise<void> {
  const zip = new ZipFile();
  const output = zip.outputStream as Readable;
  const fail = (error: Error): void => void output.destroy(error);
  let reportedAt = 0;
  zip.on('error', fail);
  entries.forEach(({ name, open, compress = false }, done) =>
    zip.addReadStreamLazy(name, { compress, forceZip64Format: compress }, (give) => {
      const due = Date.now() - reportedAt > PROGRESS_EVERY_MS;
      if (due) reportedAt = Date.now();
      Promise.resolve(due && report(done))
        .then(() => give(null, open().on('error', fail)))
        .catch(fail);
    }),
  );
  zip.end();
  await pipeline(output, createWriteStream(path));
}

export function archiveJob(
  name: string,
  entriesOf: (scope: Scope, archive: ArchiveRow) => Promise<ArchiveEntry[]>,
): Job {
  return {
    name,
    async run(scope, id) {
      const archive = await findOwned(scope, Archives, id);
      if (archive.size !== null || archive.expiresAt < now()) return;
      const entries = await entriesOf(scope, archive);
      const total = entries.length;
      const target = archivePath(scope.services, id);
      await mkdir(dirname(target), { recursive: true });
      await withIncomingPath(scope.services, (path) =>
        writeZip(path, entries, (done) => archive.update({ done, total })).then(() => rename(path, target)),
      );
      const { size } = await stat(target);
      await runWork(scope, null, async (work) => {
        await archive.update({ done: total, size }, { transaction: work.transaction });
        work.log(archive.kind, id, 'built', { files: total });
      });
    },
  };
}

export const clearOldArchives: Routine = {
  name: 'clear_old_archives',
  match: '25 * * * *',
  async run(services) {
    const lapsed = await Archives.findAll({ where: { expiresAt: { [Op.between]: [daysFromNow(-90), now()] } } });
    for (const { id } of lapsed) await rm(archivePath(services, id), { force: true });
  },
};
