import type { Font } from 'fontkit';

const NO_SUBSTITUTIONS = { calt: false, liga: false, clig: false, ccmp: false };

/** The part of fontkit's `GlyphRun` that drawing needs. */
class KernedRun {
  readonly glyphs: unknown[] = [];
  readonly positions: Record<'xAdvance' | 'yAdvance' | 'xOffset' | 'yOffset', number>[] = [];

  get advanceWidth(): number {
    return this.positions.reduce((width, { xAdvance }) => width + xAdvance, 0);
  }
}

export function isLatin1(text: string): boolean {
  return !/[^\n\x20-\x7e\xa0-\xff]/.test(text);
}

/**
 * Full OpenType shaping takes half of a report's time, and Spanish needs only kerning. This font lays Latin-1 out pair
 * by pair, asking fontkit once for each pair, and leaves any other text to fontkit.
 */
export function withQuickLatin(font: Font): Font {
  const latinGlyphs = Array.from({ length: 256 }, (_, code) => font.glyphForCodePoint(code));
  const advances = new Array<number | undefined>(256 * 256);

  /** How far the pen moves after a character, given the one that follows it. */
  function advanceAt(text: string, index: number): number {
    const pair = text.charCodeAt(index) * 256 + (text.codePointAt(index + 1) ?? 0);
    return (advances[pair] ??=
      font.layout(text.slice(index, index + 2), { ...NO_SUBSTITUTIONS }).positions?.[0]?.xAdvance ?? 0);
  }

  function layout(text: string): object {
    if (!isLatin1(text)) return font.layout(text, { calt: false });
    const run = new KernedRun();
    for (let index = 0; index < text.length; index++) {
      run.glyphs.push(latinGlyphs[text.charCodeAt(index)]);
      run.positions.push({ xAdvance: advanceAt(text, index), yAdvance: 0, xOffset: 0, yOffset: 0 });
    }
    return run;
  }

  return Object.create(font, { layout: { value: layout } }) as Font;
}
