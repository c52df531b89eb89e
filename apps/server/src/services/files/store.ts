import { createHash, randomUUID } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { mkdir, open, rename, rm, stat, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { fileTypeFromFile } from 'file-type';
import { Files, type FileRow } from '../../database/models';
import type { Scope, Services } from '../context';
import { insertRows } from '../insertRows';
import { problems } from '../problem';
import { IMAGE_TYPES, notAnImage, validateImage } from './images';

const HASH_CHUNK_BYTES = 256 * 1024;

type Stored = Pick<FileRow, 'id' | 'sha256'>;
export type StoredFile = Pick<FileRow, 'id' | 'name' | 'mime' | 'size' | 'sha256'>;
export type Volume = Pick<Services, 'filesDir'>;

export interface FileDetails {
  key?: string;
  name: string;
  uploaderId?: string;
  /** The type that the sender gave. It is never stored, but a file that claims to be an image must be one. */
  claimedType?: string;
}

/** The hash in the name keeps two uploads that race for one key from overwriting each other. */
export function filePath({ filesDir }: Volume, { id, sha256 }: Stored): string {
  return join(filesDir, id.slice(0, 2), `${id}.${sha256.slice(0, 16)}`);
}

export function previewPath(volume: Volume, file: Stored): string {
  return `${filePath(volume, file)}.preview`;
}

/** Where files wait until they are whole. It shares the volume, so moving one into place is atomic. */
export function incomingDir({ filesDir }: Volume): string {
  return join(filesDir, 'incoming');
}

async function flush(path: string): Promise<void> {
  const handle = await open(path, 'r');
  await handle.sync().finally(() => handle.close());
}

export async function hashFile(path: string): Promise<string> {
  const hash = createHash('sha256');
  for await (const chunk of createReadStream(path, { highWaterMark: HASH_CHUNK_BYTES })) hash.update(chunk);
  return hash.digest('hex');
}

export async function isIntact(path: string, sha256: string): Promise<boolean> {
  return (await hashFile(path).catch(() => null)) === sha256;
}

/** Lends a path in the incoming directory, and removes whatever is left there afterwards. */
export async function withIncomingPath<Result>(
  volume: Volume,
  use: (path: string) => Promise<Result>,
): Promise<Result> {
  const path = join(incomingDir(volume), randomUUID());
  return use(path).finally(() => rm(path, { force: true }));
}

export async function moveIntoPlace(source: string, target: string): Promise<void> {
  await flush(source);
  await rename(source, target);
}

/**
 * Moves a file from the incoming directory into the store. It is on disk before its row exists, since a device deletes
 * its copy on our word. Sending a key again with the same bytes succeeds.
 */
export async function storeFile(scope: Scope, source: string, details: FileDetails): Promise<StoredFile> {
  const { services, orgId, transaction } = scope;
  const { key: id = randomUUID(), name, uploaderId, claimedType = '' } = details;
  const [{ size }, sha256, type] = await Promise.all([stat(source), hashFile(source), fileTypeFromFile(source)]);
  if (size === 0) throw problems.invalid('El archivo está vacío.', 'file');
  // XML may be an SVG or a page, so it gets no type that a browser would display.
  const mime = type && type.ext !== 'xml' ? type.mime : 'application/octet-stream';
  const imageSize = IMAGE_TYPES.includes(mime) ? await validateImage(source, size) : undefined;
  if (!imageSize && IMAGE_TYPES.includes(claimedType)) throw notAnImage();

  const file = { id, name, mime, size, sha256 };
  const target = filePath(services, file);
  await mkdir(dirname(target), { recursive: true });
  await moveIntoPlace(source, target);
  await flush(dirname(target));

  const row = { ...file, ...imageSize, orgId, uploaderId };
  const [inserted] = await insertRows(scope, Files, [row], 'ON CONFLICT DO NOTHING RETURNING id');
  if (inserted) return file;
  const existing = await Files.findByPk(id, { transaction, rejectOnEmpty: true });
  if (existing.sha256 !== sha256) await removeBytes(services, file);
  if (existing.sha256 !== sha256 || existing.orgId !== orgId)
    throw problems.duplicate('Ya existe otro archivo con esa clave.', 'key');
  return existing;
}

export function storeBytes(scope: Scope, bytes: Uint8Array, details: FileDetails): Promise<StoredFile> {
  return withIncomingPath(scope.services, async (path) => {
    await writeFile(path, bytes);
    return storeFile(scope, path, details);
  });
}

export async function removeBytes(volume: Volume, file: Stored): Promise<void> {
  await Promise.all([filePath(volume, file), previewPath(volume, file)].map((path) => rm(path, { force: true })));
}
