import { fold, storableText } from '../text';

/** A sheet as text. A cell that the spreadsheet typed as a date is `YYYY-MM-DD`. */
export interface Sheet {
  name: string;
  rows: string[][];
  /** `[top, left, bottom, right]`, from 0. */
  merges: [number, number, number, number][];
}

/** A value that cannot be read, or a whole file that cannot. Its message is for the user. */
export class ReadError extends Error {}

export function tidy(text: string): string {
  return storableText(text)
    .normalize()
    .replace(/[\u200b\ufeff]/g, '')
    .replace(/\r\n?/g, '\n')
    .replace(/[^\S\n]+/g, ' ')
    .trim();
}

export const oneLine = (text: string): string => text.replace(/\s+/g, ' ');

/** Only letters and digits, so that `R.U.T.`, `Fecha_Ingreso` and `FECHA DE INGRESO` compare with plain names. */
export function compact(text: string): string {
  return fold(text)
    .replace(/\(.*?\)/g, '')
    .replace(/[^a-z0-9]+/g, ' ')
    .replace(/\b(de|del|la|las|el|los)\b(?=.)|\s/g, '');
}

/** What people type in a cell that has no value. */
export function isNothing(text: string): boolean {
  return /^([-–—_.]*|#?n\/?[ad]|s\/[id]|null|no (tiene|aplica|registra)|sin (datos?|informacion|correo))$/.test(
    fold(text),
  );
}
