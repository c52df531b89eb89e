import { limits, MIN_SIGNATURE_SPAN } from '@treile/domain';
import sharp from 'sharp';
import { Problem, problems } from '../problem';

// Every image is read once, so libvips' cache would only hold memory and open files.
sharp.cache(false);

export const IMAGE_TYPES = ['image/jpeg', 'image/png', 'image/webp'];

/** Sharp at half a page's width, and small enough for 30 photos to make a report of a few megabytes. */
const PREVIEW_EDGE = 720;

export interface Preview {
  bytes: Buffer;
  width: number;
  height: number;
}

export function notAnImage(): Problem {
  return new Problem(415, 'not_an_image', 'El archivo no es una imagen válida. Use una foto JPG, PNG o WebP.');
}

function refuseAsImage(): never {
  throw notAnImage();
}

/** An upright JPEG for reports and thumbnails. Making it also proves that the whole image decodes. */
export async function makePreview(source: string | Buffer): Promise<Preview> {
  const { width, height } = await sharp(source, { limitInputPixels: false }).metadata().catch(refuseAsImage);
  if (width * height > limits.imagePixels) {
    throw problems.invalid(`La imagen supera el máximo de ${limits.imagePixels / 1e6} megapíxeles.`, 'file');
  }
  const { data, info } = await sharp(source, { failOn: 'error' })
    .autoOrient()
    .resize(PREVIEW_EDGE, PREVIEW_EDGE, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: '#fff' })
    .jpeg({ quality: 72 })
    .toBuffer({ resolveWithObject: true })
    .catch(refuseAsImage);
  return { bytes: data, width: info.width, height: info.height };
}

/** False for a blank image, a dot, or one that is mostly dark. */
export async function showsSignature(source: string | Buffer): Promise<boolean> {
  const { data, info } = await sharp(source)
    .flatten({ background: '#fff' })
    .greyscale()
    .raw()
    .toBuffer({ resolveWithObject: true });
  const columns = new Set<number>();
  const rows = new Set<number>();
  let inked = 0;
  data.forEach((shade, index) => {
    if (shade > 190) return;
    inked += 1;
    columns.add(index % info.width);
    rows.add(Math.floor(index / info.width));
  });
  return Math.max(columns.size, rows.size) >= MIN_SIGNATURE_SPAN && inked < data.length * 0.7;
}
