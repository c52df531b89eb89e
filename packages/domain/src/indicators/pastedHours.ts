import { MONTH_NAMES, type Day } from '../dates';
import { abridge, fold } from '../text';
import { EXPOSURE_FIELDS, exposureLabels, type ExposureField } from './hours';

export interface GridCell {
  month: Day;
  name: ExposureField;
}

export type HoursPaste = { cells: (GridCell & { value: string })[] } | { problem: string };

const MONTH_NAME = /^(ene|feb|mar|abr|may|jun|jul|ago|sep|oct|nov|dic)[a-z]*\.?(?:\s+del?\s+|[\s/-]*)(\d{4}|\d\d)?$/;

/** `YYYY-MM`, or as much of its end as the cell gives. */
function monthIn(cell = ''): string | undefined {
  const [, name, year = ''] = MONTH_NAME.exec(fold(cell)) ?? [];
  const { y = year, m = name && MONTH_NAMES.indexOf(name) + 1 } =
    (/^(?<y>\d{4})[/-](?<m>\d\d?)(?:[/-]\d\d)?$/.exec(cell) ?? /^(?:\d\d?[/-])?(?<m>\d\d?)[/-](?<y>\d{4})$/.exec(cell))
      ?.groups ?? {};
  return m ? `${y}-${String(m).padStart(2, '0')}` : undefined;
}

/** "Horas hombre" is the usual name for everyone's hours. */
function fieldIn(title: string): ExposureField | undefined {
  const words = fold(title);
  const sex = /mujer/.test(words) ? 'female' : /hombres/.test(words) ? 'male' : undefined;
  if (/hora|\bhht?\b/.test(words)) return sex ? `${sex}Hours` : 'hours';
  return sex ? `${sex}Workers` : /dotacion|trabajador|persona/.test(words) ? 'workers' : undefined;
}

/** Null for what is no number, or could be two: `12,345` is twelve in Chile and twelve thousand elsewhere. */
function wholeNumber(cell: string): string | null {
  const digits = cell.replace(/\s/g, '');
  if (/^-?$/.test(digits)) return '';
  if (!/^(\d+|\d{1,3}(\.\d{3})+)([.,]\d\d?)?$/.test(digits)) return null;
  return String(Math.round(Number(digits.replace(/\.(?=\d{3})/g, '').replace(',', '.'))));
}

/** Months that run across become rows. */
function upright(rows: string[][]): string[][] {
  const top = rows.findIndex((row) => row.filter(monthIn).length > 1);
  if (top < 0 && !rows.every((row) => row.filter(wholeNumber).length > EXPOSURE_FIELDS.length)) return rows;
  const body = rows.slice(Math.max(0, top));
  return (body[0] ?? []).map((_cell, index) => body.map((row) => row[index] ?? ''));
}

/** Cells copied from a spreadsheet. Month names and titles say where they go; without them they land from `start`. */
export function readPastedHours(text: string, months: Day[], start: GridCell): HoursPaste {
  const rows = upright(
    text
      .replace(/[\r\n]+$/, '')
      .split(/\r\n?|\n/)
      .map((line) => line.split('\t').map((cell) => cell.trim())),
  );
  const named = rows.some(([first]) => monthIn(first));
  const top = rows.findIndex((row) => (named ? monthIn(row[0]) : row.some((cell) => /^[\d.,\s]+$/.test(cell))));
  if (top < 0) return { problem: 'Lo pegado no tiene números.' };
  const titles = rows.slice(0, top).findLast((row) => row.slice(named ? 1 : 0).some(fieldIn));
  const names = titles?.slice(named ? 1 : 0).map(fieldIn) ?? EXPOSURE_FIELDS.slice(EXPOSURE_FIELDS.indexOf(start.name));
  const twice = names.find((name, index) => name && names.indexOf(name) < index);
  if (twice) return { problem: `Hay dos columnas que pueden ser «${exposureLabels[twice]}». Copie solo una.` };

  const cells: (GridCell & { value: string })[] = [];
  for (const [index, row] of rows.slice(top).entries()) {
    if (named && /^((sub)?total|promedio|suma|$)/.test(fold(row[0] ?? ''))) continue;
    const month = named
      ? months.find((each) => each.slice(0, 7).endsWith(monthIn(row[0]) ?? '?'))
      : months[months.indexOf(start.month) + index];
    if (!month)
      return {
        problem: named
          ? `«${abridge(row[0] ?? '', 30)}» no es un mes del período elegido.`
          : 'Lo pegado tiene más filas que meses.',
      };
    if (month <= (cells.at(-1)?.month ?? ''))
      return { problem: 'Los meses pegados no siguen el orden del período. Elija primero su año.' };
    for (const [place, cell] of row.slice(named ? 1 : 0).entries()) {
      const [name, value] = [names[place], wholeNumber(cell)];
      if (!name) continue;
      if (value === null)
        return { problem: `No queda claro qué número es «${abridge(cell, 30)}». Use el formato 12.345,5.` };
      cells.push({ month, name, value });
    }
  }
  return { cells };
}
