import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { create, type Font } from 'fontkit';
import type { TFontDictionary } from 'pdfmake/interfaces';
import { withQuickLatin } from './quickLatin';

const { resolve } = createRequire(import.meta.url);

function family(regularFile: string, boldFile: string): Record<'normal' | 'bold', Font> {
  const open = (file: string): Font => withQuickLatin(create(readFileSync(resolve(file))) as Font);
  return { normal: open(regularFile), bold: open(boldFile) };
}

/** In order of preference. They are parsed once, and PDFKit takes them as they are. */
const families = {
  Inter: family(
    '@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf',
    '@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf',
  ),
  DejaVu: family('dejavu-fonts-ttf/ttf/DejaVuSans.ttf', 'dejavu-fonts-ttf/ttf/DejaVuSans-Bold.ttf'),
};

export type FontName = keyof typeof families;

export const fonts = families as unknown as TFontDictionary;

/** The first family that draws every one of these characters in both weights. */
export function fontFor(characters: string): FontName | undefined {
  const points = Array.from(characters, (character) => character.codePointAt(0) ?? 0);
  return (Object.keys(families) as FontName[]).find((name) =>
    Object.values(families[name]).every((font) => points.every((point) => font.hasGlyphForCodePoint(point))),
  );
}

export interface TextStyle {
  font: FontName;
  fontSize: number;
  bold: boolean;
}

export function textWidth(text: string, { font, fontSize, bold }: TextStyle): number {
  const face = families[font][bold ? 'bold' : 'normal'];
  return (face.layout(text).advanceWidth * fontSize) / face.unitsPerEm;
}
