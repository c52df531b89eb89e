import type { Content } from 'pdfmake/interfaces';
import type { ReportImages } from './request';
import { BODY_WIDTH, ink, tones, type Tone } from './theme';

const GAP = 8;
/** Lengths in characters above which a title is set smaller and a fact takes a whole row. */
const LONG_TITLE = 100;
const LONG_FACT = 70;

function inRowsOf<Item>(size: number, items: Item[]): Item[][] {
  return Array.from({ length: Math.ceil(items.length / size) }, (_, row) => items.slice(row * size, (row + 1) * size));
}

function share(width: number, parts: number): number {
  return (width - GAP * (parts - 1)) / parts;
}

/** A rounded box behind whatever follows it. It takes no room. */
function backdrop(w: number, h: number, r: number, color: string): Content {
  return { canvas: [{ type: 'rect', x: 0, y: 0, w, h, r, color }], marginBottom: -h };
}

export function title(text: string): Content {
  return { text, fontSize: text.length > LONG_TITLE ? 14 : 18, bold: true, marginBottom: 10 };
}

export function sectionHeading(text: string): Content {
  return { text, style: 'heading', margin: [0, 16, 0, 6] };
}

export function subheading(text: string): Content {
  return { text, fontSize: 10, bold: true, margin: [0, 12, 0, 5] };
}

export function together(...stack: Content[]): Content {
  return { stack, unbreakable: true };
}

export function strong(text: string): Content {
  return { text, bold: true };
}

export function small(text: string): Content {
  return { text, style: 'small' };
}

/** `Label: value` in one paragraph. */
export function labelled(label: string, value: string): Content {
  return { text: [{ text: `${label}: `, color: ink.muted }, value] };
}

/** Labels above their values, three across. A long value takes a whole row. Facts with no value are left out. */
export function factsGrid(facts: Record<string, string | false | null | undefined>): Content {
  const rows: { width: number; stack: Content[] }[][] = [];
  let freeColumns = 0;
  for (const [label, value] of Object.entries(facts)) {
    if (!value) continue;
    const isLong = value.length > LONG_FACT;
    if (isLong || freeColumns === 0) {
      rows.push([]);
      freeColumns = isLong ? 1 : 3;
    }
    rows.at(-1)?.push({ width: isLong ? BODY_WIDTH : share(BODY_WIDTH, 3), stack: [small(label), value] });
    freeColumns -= 1;
  }
  return rows.map((columns) => ({ columns, columnGap: GAP, marginBottom: 6, unbreakable: true }));
}

export interface Figure {
  label: string;
  value: string;
  tone?: Tone;
}

/** A row of cards, each with one short number. */
export function figures(cards: Figure[]): Content {
  const width = share(BODY_WIDTH, cards.length);
  return {
    unbreakable: true,
    columnGap: GAP,
    columns: cards.map(({ label, value, tone }) => ({
      width,
      stack: [
        backdrop(width, 50, 6, tone ? tones[tone].fill : ink.panel),
        { text: label, color: tone ? tones[tone].color : ink.muted, margin: [10, 8, 0, 0] },
        { text: value, color: tone ? tones[tone].color : ink.text, fontSize: 18, bold: true, margin: [10, 0, 0, 12] },
      ],
    })),
  };
}

export const CHIP_WIDTH = 58;

/** A word or two on a coloured pill. */
export function chip(label: string, tone: Tone, width = CHIP_WIDTH): Content {
  const { color, fill } = tones[tone];
  const word: Content = { text: label, color, fontSize: 7.5, bold: true, alignment: 'center', margin: [0, 2, 0, 1] };
  return { columns: [{ width, stack: [backdrop(width, 13, 6.5, fill), word] }] };
}

export interface CaptionedPhoto {
  key: string;
  caption: string;
}

/** Rows of three photos, never cropped, each with its caption. A page may break between rows. */
export function photoGrid(photos: CaptionedPhoto[], images: ReportImages, room = BODY_WIDTH): Content[] {
  const width = share(room, 3);
  return inRowsOf(3, photos).map((row) => ({
    unbreakable: true,
    marginTop: 5,
    columnGap: GAP,
    columns: row.map(({ key, caption }) => ({
      width,
      stack: [picture(key, images, width, width), { text: caption, style: 'small', marginTop: 3 }],
    })),
  }));
}

/** An image scaled to fit a box. A sealed document must never go out with one missing. */
export function picture(key: string, images: ReportImages, width: number, height: number): Content {
  if (!images[key]) throw new Error(`The document has no image ${key}`);
  return { image: key, fit: [width, height] };
}
