import type { EntityType } from '@treile/domain';
import { Attachments, Files, type FileRow } from '../../database/models';
import { mayRead } from '../access';
import type { Call, Scope, WriteCall } from '../context';
import { insertRows } from '../insertRows';
import { problems } from '../problem';
import { findAllOwned, groupBy } from '../records';
import { notAnImage } from './images';

export interface FileHolder {
  entityType: EntityType;
  entityId: string;
  fileKeys: string[];
}

async function mayReadAny(call: Call, holders: Omit<FileHolder, 'fileKeys'>[]): Promise<boolean> {
  for (const { entityType, entityId } of holders) if (await mayRead(call, entityType, entityId)) return true;
  return false;
}

/** A file is open to whoever may read a record that holds it; one that nothing holds, only to its uploader. */
export async function readableFiles(call: Call, keys: string[]): Promise<FileRow[]> {
  const id = [...new Set(keys)];
  if (id.length === 0) return [];
  const missing = problems.notFound('El archivo no existe o no ha llegado al servidor.');
  const files = await findAllOwned(call, Files, { where: { id } });
  if (files.length < id.length) throw missing;
  const attachments = await Attachments.findAll({ where: { fileKey: id }, raw: true, transaction: call.transaction });
  const holdersOf = groupBy(attachments, (attachment) => attachment.fileKey);
  for (const file of files) {
    const holders = holdersOf.get(file.id);
    if (!(holders ? await mayReadAny(call, holders) : file.uploaderId === call.user.id)) throw missing;
  }
  return files;
}

/** For files that the server made or has already checked. */
export async function holdFiles(scope: Scope, holders: FileHolder[]): Promise<void> {
  const rows = holders.flatMap(({ fileKeys, ...holder }) => fileKeys.map((fileKey) => ({ ...holder, fileKey })));
  await insertRows(scope, Attachments, rows, 'ON CONFLICT DO NOTHING');
}

/** For keys that came in a request: attaching a file needs the right to read it. */
export async function attachFiles(
  call: WriteCall,
  entityType: EntityType,
  entityId: string,
  fileKeys: string[],
): Promise<FileRow[]> {
  const files = await readableFiles(call, fileKeys);
  await holdFiles(call, [{ entityType, entityId, fileKeys }]);
  return files;
}

export async function attachImages(
  call: WriteCall,
  entityType: EntityType,
  entityId: string,
  fileKeys: string[],
): Promise<FileRow[]> {
  const files = await attachFiles(call, entityType, entityId, fileKeys);
  if (files.some((file) => file.width === null)) throw notAnImage();
  return files;
}
