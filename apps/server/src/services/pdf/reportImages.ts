import { Mutex } from 'async-mutex';
import type { FileRow } from '../../database/models';
import type { Services } from '../context';
import { ensurePreview } from '../files/previews';
import type { ReportImages } from './request';

/** All reports together render one preview at a time, which leaves the other cores to requests. */
const previewMutex = new Mutex();

export async function prepareReportImages(services: Services, files: FileRow[]): Promise<ReportImages> {
  const images: ReportImages = {};
  for (const file of files) {
    const path = await previewMutex.runExclusive(() => ensurePreview(services, file));
    images[file.id] = { path, width: file.width ?? 0, height: file.height ?? 0 };
  }
  return images;
}
