import { open } from 'node:fs/promises';
import { limits, MIN_SIGNATURE_SPAN } from '@treile/domain';
import sharp from 'sharp';
import { Problem, problems } from '../problem';

// Every image is read once, so libvips' cache would only hold memory and open files.
sharp.cache(false);
// Images are small, so several at once on one thread each use less CPU than one image on several threads.
sharp.concurrency(1);

export const IMAGE_TYPES = ['image/jpeg', 'image/png', 'image/webp'];

/** Sharp at half a page's width, and small enough for 30 photos to make a report of a few megabytes. */
const PREVIEW_EDGE = 720;

const MAX_INK_SHADE = 190;
const JPEG_END_MARKER = Buffer.from([0xff, 0xd9]);

export interface ImageSize {
  width: number;
  height: number;
}

export function notAnImage(): Problem {
  return new Problem(415, 'not_an_image', 'El archivo no es una imagen válida. Use una foto JPG, PNG o WebP.');
}

function refuseAsImage(): never {
  throw notAnImage();
}

/** An upright JPEG for reports and thumbnails. Rejects unless all of `source` decodes. */
export function renderPreview(source: string | Buffer): Promise<Buffer> {
  return sharp(source, { failOn: 'error', limitInputPixels: limits.imagePixels })
    .autoOrient()
    .resize(PREVIEW_EDGE, PREVIEW_EDGE, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: '#fff' })
    .jpeg({ quality: 72 })
    .toBuffer();
}

async function hasJpegEndMarker(path: string, fileSize: number): Promise<boolean> {
  const { length } = JPEG_END_MARKER;
  const handle = await open(path);
  const { buffer } = await handle
    .read(Buffer.alloc(length), 0, length, fileSize - length)
    .finally(() => handle.close());
  return buffer.equals(JPEG_END_MARKER);
}

/**
 * Returns the upright size of the image at `path`, or throws if it is too large, truncated or not an image. A JPEG with
 * a valid header and end marker, which is what the app sends, is not decoded: that would be most of an upload's cost.
 */
export async function validateImage(path: string, fileSize: number): Promise<ImageSize> {
  const metadata = await sharp(path, { limitInputPixels: false }).metadata().catch(refuseAsImage);
  const { width, height } = metadata.autoOrient;
  if (width * height > limits.imagePixels) {
    throw problems.invalid(`La imagen supera el máximo de ${limits.imagePixels / 1e6} megapíxeles.`, 'file');
  }
  const isCompleteJpeg = metadata.format === 'jpeg' && (await hasJpegEndMarker(path, fileSize));
  if (!isCompleteJpeg) await renderPreview(path).catch(refuseAsImage);
  return { width, height };
}

/** False for a blank image, a dot, one that is mostly dark, or one that does not decode. */
export async function showsSignature(source: Buffer): Promise<boolean> {
  const preview = await renderPreview(source).catch(() => null);
  if (!preview) return false;
  const { data, info } = await sharp(preview).greyscale().raw().toBuffer({ resolveWithObject: true });
  const columns = new Set<number>();
  const rows = new Set<number>();
  let inked = 0;
  for (let index = 0; index < data.length; index += 1) {
    if ((data[index] ?? 0) > MAX_INK_SHADE) continue;
    inked += 1;
    columns.add(index % info.width);
    rows.add(Math.floor(index / info.width));
  }
  return Math.max(columns.size, rows.size) >= MIN_SIGNATURE_SPAN && inked < data.length * 0.7;
}
