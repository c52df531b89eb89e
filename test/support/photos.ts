import { createHash } from 'node:crypto';
import sharp from 'sharp';

const GRAIN_TILE = 512;

/** Random shades in blots about `cell` pixels wide, as RGB. */
function blots(seed: string, cell: number, width: number, height: number): Promise<Buffer> {
  const raw = { width: Math.ceil(width / cell), height: Math.ceil(height / cell), channels: 3 } as const;
  const bytes = createHash('shake128', { outputLength: raw.width * raw.height * 3 })
    .update(seed)
    .digest();
  return sharp(bytes, { raw }).resize(width, height, { fit: 'fill', kernel: 'linear' }).raw().toBuffer();
}

async function makeGrain(): Promise<Int16Array> {
  const grain = new Int16Array(GRAIN_TILE ** 2);
  for (const cell of [32, 8, 4, 2]) {
    const layer = await blots('grain', cell, GRAIN_TILE, GRAIN_TILE);
    grain.forEach((shade, index) => (grain[index] = shade + ((layer[index * 3] ?? 0) - 128) / 5));
  }
  return grain;
}

let sharedGrain: Promise<Int16Array> | undefined;

/** The same JPEG for the same seed. Patches of colour under finer and finer grain give it a phone photo's weight. */
export async function makePhoto(seed: number | string = 0, { width = 1600, height = 1200 } = {}): Promise<Buffer> {
  const [pixels, grain] = await Promise.all([blots(String(seed), 260, width, height), (sharedGrain ??= makeGrain())]);
  const shades = new Uint8ClampedArray(pixels.length);
  for (let y = 0, at = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      const light = 64 + (grain[(y % GRAIN_TILE) * GRAIN_TILE + (x % GRAIN_TILE)] ?? 0);
      for (const end = at + 3; at < end; at++) shades[at] = light + ((pixels[at] ?? 0) >> 1);
    }
  }
  return sharp(shades, { raw: { width, height, channels: 3 } })
    .jpeg({ quality: 80 })
    .toBuffer();
}

const signatures: Promise<Buffer>[] = [];

/** A scrawl on a transparent ground, as a signature pad exports it. Each seed gives another. */
export function makeSignature(seed = 0): Promise<Buffer> {
  const stroke = `M40 170C90 20 150 10 130 110S70 200 170 120s40 70 100 0 30 60 90 5 60 30 ${120 + (seed % 80)} ${-30 - Math.floor(seed / 80)}M110 195l400-25`;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="600" height="220"><path d="${stroke}" fill="none" stroke="#14212A" stroke-width="4" stroke-linecap="round"/></svg>`;
  return (signatures[seed] ??= sharp(Buffer.from(svg)).png().toBuffer());
}
