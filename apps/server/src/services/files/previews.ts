import { existsSync } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import type { FileRow } from '../../database/models';
import { renderPreview } from './images';
import { filePath, isIntact, moveIntoPlace, previewPath, withIncomingPath, type Volume } from './store';

/** A crossed-out grey box with the image's proportions. */
function renderPlaceholder({ width, height }: FileRow): Promise<Buffer> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="0 0 100 100" preserveAspectRatio="none">
    <rect width="100" height="100" fill="#DDE3E7"/><path d="M0 0L100 100M100 0L0 100" stroke="#55636B" stroke-width="0.5"/></svg>`;
  return renderPreview(Buffer.from(svg));
}

/** Returns the path of the image's preview, rendering it on first use. */
export async function ensurePreview(volume: Volume, file: FileRow): Promise<string> {
  const targetPath = previewPath(volume, file);
  if (existsSync(targetPath)) return targetPath;
  const sourcePath = filePath(volume, file);
  const preview = await renderPreview(sourcePath).catch(async (error: Error) => {
    // A JPEG uploaded with corrupt scan data never decodes, and must not block its record's PDF. Other errors are retried.
    if (/jpeg/i.test(error.message) && (await isIntact(sourcePath, file.sha256))) return renderPlaceholder(file);
    throw error;
  });
  await withIncomingPath(volume, async (temporaryPath) => {
    await writeFile(temporaryPath, preview);
    await moveIntoPlace(temporaryPath, targetPath);
  });
  return targetPath;
}
