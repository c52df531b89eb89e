import { createHash } from 'node:crypto';
import sharp from 'sharp';

function noise(seed: string, width: number, height: number, channels: 1 | 3) {
  const bytes = createHash('shake128', { outputLength: width * height * channels })
    .update(seed)
    .digest();
  return sharp(bytes, { raw: { width, height, channels } });
}

/**
 * The same JPEG for the same seed. Patches of colour under finer and finer grain give it the weight of a phone's
 * photo of a yard, at full size and at report size.
 */
export async function makePhoto(seed: number | string = 0, { width = 1600, height = 1200 } = {}): Promise<Buffer> {
  const layer = (cell: number, channels: 1 | 3) =>
    noise(`${seed}:${cell}`, Math.ceil(width / cell), Math.ceil(height / cell), channels).resize(width, height, {
      fit: 'fill',
    });
  const grain = async (cell: number, strength: number) => ({
    input: await layer(cell, 1)
      .linear(strength, 128 * (1 - strength))
      .raw()
      .toBuffer(),
    raw: { width, height, channels: 3 as const },
    blend: 'overlay' as const,
  });
  return layer(260, 3)
    .modulate({ saturation: 0.35 })
    .composite(await Promise.all([grain(40, 0.45), grain(9, 0.3), grain(3, 0.25)]))
    .jpeg({ quality: 80 })
    .toBuffer();
}

/** A scrawl on a transparent ground, as a signature pad exports it. Each seed gives another. */
export function makeSignature(seed = 0): Promise<Buffer> {
  const stroke = `M40 170C90 20 150 10 130 110S70 200 170 120s40 70 100 0 30 60 90 5 60 30 ${120 + (seed % 80)} ${-30 - Math.floor(seed / 80)}M110 195l400-25`;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="600" height="220"><path d="${stroke}" fill="none" stroke="#14212A" stroke-width="4" stroke-linecap="round"/></svg>`;
  return sharp(Buffer.from(svg)).png().toBuffer();
}
