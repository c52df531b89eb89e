import { addDays, addMonths, formatDay, type Day } from '../dates';

export interface Period {
  from: Day;
  to: Day;
}

/** A month goes by its first day. */
export const monthOf = (day: Day): Day => `${day.slice(0, 7)}-01`;

export const monthsFrom = (from: Day, count = 1): Period => ({ from, to: addDays(addMonths(from, count), -1) });

export const isWithin = (day: Day, { from, to }: Period): boolean => day >= from && day <= to;

export function monthsIn({ from, to }: Period): Day[] {
  const months = [];
  for (let month = monthOf(from); month <= to; month = addMonths(month, 1)) months.push(month);
  return months;
}

/** The running month and the eleven before it. */
export function lastTwelveMonths(today: Day): Period {
  return { from: addMonths(monthOf(today), -11), to: today };
}

/** `ene 2027` */
export const formatMonth = (month: Day): string => formatDay(monthOf(month)).slice(2);

export const formatHalfYear = (start: Day): string =>
  `${start.includes('-07-') ? 'Segundo' : 'Primer'} semestre ${start.slice(0, 4)}`;

export const formatPeriod = ({ from, to }: Period): string => `${formatDay(from)} a ${formatDay(to)}`;

/** `feb 2026 a may 2026, dic 2026` */
export function formatMonths(months: Day[]): string {
  const starts = months.filter((month) => !months.includes(addMonths(month, -1)));
  const ends = months.filter((month) => !months.includes(addMonths(month, 1)));
  return starts
    .map((start, index) => [...new Set([start, ends[index] ?? start])].map(formatMonth).join(' a '))
    .join(', ');
}

export interface NamedPeriod extends Period {
  value: string;
  label: string;
}

/** What a period filter offers. The first is the usual one. */
export function namedPeriods(today: Day): [NamedPeriod, ...NamedPeriod[]] {
  const back = (count: number): number[] => Array.from({ length: count }, (_, index) => index);
  const year = Number(today.slice(0, 4));
  const half = `${year}-${today.slice(5, 7) < '07' ? '01' : '07'}-01`;
  return [
    { value: '', label: 'Últimos 12 meses', ...monthsFrom(lastTwelveMonths(today).from, 12) },
    ...back(5).map((ago) => ({
      value: `${year - ago}`,
      label: `Año ${year - ago}`,
      ...monthsFrom(`${year - ago}-01-01`, 12),
    })),
    ...back(3).map((ago) => {
      const from = addMonths(half, -6 * ago);
      return { value: `half-${from}`, label: formatHalfYear(from), ...monthsFrom(from, 6) };
    }),
    ...back(12).map((ago) => {
      const from = addMonths(monthOf(today), -ago);
      return { value: from.slice(0, 7), label: `Mes de ${formatMonth(from)}`, ...monthsFrom(from) };
    }),
  ];
}
