import { apiHeaders } from '@treile/domain';
import type { AxiosRequestConfig } from 'axios';
import { useQueue, type QueuedWrite } from '@/stores/queue';
import { useRecords } from '@/stores/records';
import { currentUserId } from '@/stores/session';
import { authorization, request } from '../api';
import { ApiError } from '../errors';
import { releaseFiles, uploadHeldFile } from '../files';
import { keepWritten } from '../keptRecords';
import { fileKeysOf, kindOf } from '../writes';
import { layOver } from './overlay';
import { markWrite, removeWrite, withQueue } from './storage';

/** Of the 4xx answers, these say nothing against the write itself. */
const WORTH_RETRYING = [401, 408, 429];
const PHOTO_TIMEOUT_MS = 180_000;

function isRefusal(error: unknown): error is ApiError {
  return error instanceof ApiError && error.status < 500 && !WORTH_RETRYING.includes(error.status);
}

/** Changes the write as it now stands, unless the user has discarded it. */
export function remark(id: string, marks: (write: QueuedWrite) => Partial<QueuedWrite>): Promise<void> {
  return withQueue(async (writes) => {
    const write = writes.find((other) => other.id === id);
    if (write) await markWrite(write, marks(write));
  });
}

/** Takes a write out of the queue, with the files that no other write needs. */
export function retire(write: QueuedWrite): Promise<void> {
  return withQueue(async (writes) => {
    // After a sign-out it stays: its owner's next sign-in repeats it harmlessly, and keeps the reply.
    if (write.userId !== currentUserId()) return;
    const needed = new Set(writes.filter(({ id }) => id !== write.id).flatMap(fileKeysOf));
    await removeWrite(write);
    await releaseFiles(
      write.heldFileKeys.filter((key) => !needed.has(key)),
      write.userId,
    );
  });
}

async function uploadFiles(write: QueuedWrite, config: AxiosRequestConfig): Promise<void> {
  const fileKeys = fileKeysOf(write);
  for (const [index, fileKey] of fileKeys.entries()) {
    if (write.uploadedFileKeys.includes(fileKey)) continue;
    const onUploadProgress = ({ progress = 0 }: { progress?: number }): void =>
      useQueue.setState({ sending: { writeId: write.id, progress: (index + progress) / fileKeys.length } });
    onUploadProgress({});
    await uploadHeldFile({ key: fileKey }, { ...config, timeout: PHOTO_TIMEOUT_MS, onUploadProgress }, write.userId);
    await remark(write.id, ({ uploadedFileKeys }) => ({ uploadedFileKeys: [...uploadedFileKeys, fileKey] }));
  }
}

/** Sends one frozen write, files first. Resolves once it is taken or refused, and rejects if it must be tried again. */
export async function attempt(write: QueuedWrite, signal: AbortSignal): Promise<void> {
  if (write.userId !== currentUserId()) return;
  const kind = kindOf(write);
  // Fixed now, so that nothing goes out under the name of whoever signs in next.
  const headers = { Authorization: authorization() };
  useQueue.setState({ sending: { writeId: write.id, progress: 0 } });
  try {
    await uploadFiles(write, { headers, signal });
    const record = await request<{ id: string; deleted?: true }>({
      method: kind.method,
      url: kind.path(write),
      data: write.body,
      headers: {
        ...headers,
        [apiHeaders.idempotencyKey]: write.id,
        [apiHeaders.deviceTime]: write.madeAt,
        ...(kind.skipsReply && { prefer: 'return=minimal' }),
      },
      signal,
    });
    // The write's effects on other records are kept too, since the signal may drop before those are read again.
    const effects = layOver(useRecords.getState().kept, {}, write);
    const answered = { ...effects[kind.collection], [record.id]: record.deleted ? null : record };
    await keepWritten(write.userId, kind.skipsReply ? effects : { ...effects, [kind.collection]: answered });
    await retire(write);
  } catch (error) {
    if (!isRefusal(error)) throw error;
    await remark(write.id, () => ({ refusal: error.problem, uploadedFileKeys: [] }));
  } finally {
    useQueue.setState({ sending: null });
  }
}
