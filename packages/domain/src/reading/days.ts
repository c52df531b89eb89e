import { addDays, chileDay, isDay, type Day } from '../dates';
import { fold } from '../text';

export type DateOrder = 'dmy' | 'mdy';

const MONTHS = [
  'ene|jan',
  'feb',
  'mar',
  'abr|apr',
  'may',
  'jun',
  'jul',
  'ago|aug',
  'sep|set',
  'oct',
  'nov',
  'dic|dec',
].map((name) => new RegExp(`^(${name})`));
const NOT_THE_DATE = /[t\s]\d{1,2}:\d\d.*$|\b(del?|lunes|martes|miercoles|jueves|viernes|sabado|domingo|[a-z]+day)\b/g;
const EXCEL_EPOCH = '1899-12-30';

function assemble(year = '', month: string | number = '', day = ''): Day | null {
  // A two-digit year is at most next year.
  const century = year.length === 2 ? (Number(`20${year}`) > Number(chileDay().slice(0, 4)) + 1 ? '19' : '20') : '';
  const assembled = `${century}${year}-${String(month).padStart(2, '0')}-${day.padStart(2, '0')}`;
  return isDay(assembled) ? assembled : null;
}

/** A date as people and programs write it. Figures alone follow `order`, and are never tried the other way round. */
export function parseDay(text: string, order: DateOrder = 'dmy'): Day | null {
  if (/^\d{5}(\.\d+)?$/.test(text)) return addDays(EXCEL_EPOCH, Math.floor(Number(text)));
  if (/^\d{8}$/.test(text))
    return (
      assemble(text.slice(0, 4), text.slice(4, 6), text.slice(6)) ?? parseDay(text.replace(/(..)(..)/, '$1-$2-'), order)
    );
  const parts: string[] =
    fold(text)
      .replace(NOT_THE_DATE, '')
      .match(/[a-z]+|\d+/g) ?? [];
  if (parts.length !== 3) return null;
  const month = MONTHS.findIndex((name) => parts.some((part) => name.test(part))) + 1;
  const [first = '', second, third] = parts.filter((part) => /\d/.test(part));
  if (month) return first.length === 4 ? assemble(first, month, second) : assemble(second, month, first);
  if (first.length === 4) return assemble(first, second, third);
  return order === 'dmy' ? assemble(third, second, first) : assemble(third, first, second);
}
