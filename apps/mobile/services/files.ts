import type { AxiosRequestConfig } from 'axios';
import { randomUUID } from 'expo-crypto';
import { currentUserId } from '@/stores/session';
import { request, TRANSFER_TIMEOUT_MS } from './api';
import { deviceFiles } from './deviceFiles';
import { failAsStorageFull } from './errors';

export const downloadsFolder = (userId = currentUserId()): string => `${userId}/downloads`;

/** Where a photo or signature waits until the server has its record. */
export const unsentFile = (fileKey: string, userId = currentUserId()): string => `${userId}/unsent/${fileKey}`;

/** Stores a new file, given as bytes or as a temporary address, and returns its key. */
export async function holdFile(source: Uint8Array<ArrayBuffer> | string): Promise<string> {
  const fileKey = randomUUID();
  const name = unsentFile(fileKey);
  await (typeof source === 'string' ? deviceFiles.adopt(name, source) : deviceFiles.write(name, source)).catch(
    failAsStorageFull,
  );
  return fileKey;
}

export async function releaseFiles(fileKeys: string[], userId?: string): Promise<void> {
  for (const fileKey of fileKeys) await deviceFiles.remove(unsentFile(fileKey, userId));
}

type FileFields = { key?: string; name?: string };

export async function uploadFile(file: Blob, fields: FileFields, config: AxiosRequestConfig): Promise<string> {
  const data = new FormData();
  for (const [name, value] of Object.entries(fields)) data.append(name, value);
  data.append('file', file);
  const headers = { ...config.headers, 'Content-Type': 'multipart/form-data' };
  return (
    await request<{ fileKey: string }>({
      method: 'post',
      url: '/files',
      data,
      timeout: TRANSFER_TIMEOUT_MS,
      ...config,
      headers,
    })
  ).fileKey;
}

/** Does nothing for a key that is not waiting on this device: the server has that file already. */
export async function uploadHeldFile(
  fields: FileFields & { key: string },
  config: AxiosRequestConfig = {},
  userId?: string,
): Promise<void> {
  const file = await deviceFiles.formPart(unsentFile(fields.key, userId));
  if (file) await uploadFile(file, fields, config);
}

/** A file never changes under its key, so one that was opened once opens again with no signal. */
export async function downloadFile(fileKey: string): Promise<Uint8Array<ArrayBuffer>> {
  const name = `${downloadsFolder()}/${fileKey}`;
  const kept = await deviceFiles.readBytes(name);
  if (kept) return kept;
  const bytes = new Uint8Array(
    await request<ArrayBuffer>({ url: `/files/${fileKey}`, responseType: 'arraybuffer', timeout: TRANSFER_TIMEOUT_MS }),
  );
  await deviceFiles.write(name, bytes).catch(() => undefined);
  return bytes;
}
