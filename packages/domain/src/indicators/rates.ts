import type { Accident } from '../accidents/accident';
import { daysBetween, type Day } from '../dates';
import { isWithin, monthOf, monthsFrom, monthsIn, type Period } from './periods';

export interface Injury {
  day: Day;
  lostDays: number;
  chargedDays: number;
}

export type Exposure = (month: Day) => { hours: number | null; workers: number | null };

export interface Rates {
  accidentRate: number | null;
  frequencyRate: number | null;
  severityRate: number | null;
  accidents: number;
  averageWorkers: number | null;
  /** The inputs of frequency and severity, which leave out `awaitedMonth`. */
  hours: number;
  ratedAccidents: number;
  lostDays: number;
  chargedDays: number;
  missingMonths: Day[];
  /** The running month, while its hours are not in. */
  awaitedMonth: Day | null;
}

export const sumOf = <Item>(items: Item[], valueOf: (item: Item) => number): number =>
  items.reduce((sum, item) => sum + valueOf(item), 0);

/** How much of a month's hours falls in a period. The running month's hours are those worked so far. */
function shareOf(month: Day, { from, to }: Period, today: Day): number {
  const end = month === monthOf(today) ? today : monthsFrom(month).to;
  return Math.max(0, daysBetween(from > month ? from : month, to < end ? to : end) + 1) / (daysBetween(month, end) + 1);
}

export function ratesFor(period: Period, injuries: Injury[], exposure: Exposure, today: Day): Rates {
  const months = monthsIn(period)
    .map((month) => ({ month, ...exposure(month) }))
    .filter(({ month, hours }) => month <= today || hours !== null);
  const lacking = months.filter(({ hours }) => hours === null).map(({ month }) => month);
  const awaitedMonth = lacking.find((month) => month === monthOf(today)) ?? null;
  const missingMonths = lacking.filter((month) => month !== awaitedMonth);

  const inPeriod = injuries.filter(({ day }) => isWithin(day, period));
  const measured = inPeriod.filter(({ day }) => monthOf(day) !== awaitedMonth);
  const lostDays = sumOf(measured, (injury) => injury.lostDays);
  const chargedDays = sumOf(measured, (injury) => injury.chargedDays);
  const hours = sumOf(months, (each) => (each.hours ?? 0) * shareOf(each.month, period, today));
  const staffed = months.filter(({ workers }) => workers !== null);
  const averageWorkers = staffed.length > 0 ? sumOf(staffed, ({ workers }) => workers ?? 0) / staffed.length : null;
  const perMillionHours = (count: number): number | null =>
    hours > 0 && missingMonths.length === 0 ? (count * 1e6) / hours : null;
  return {
    accidentRate: averageWorkers ? (inPeriod.length * 100) / averageWorkers : inPeriod.length > 0 ? null : 0,
    frequencyRate: perMillionHours(measured.length),
    severityRate: perMillionHours(lostDays + chargedDays),
    accidents: inPeriod.length,
    ratedAccidents: measured.length,
    averageWorkers,
    hours,
    lostDays,
    chargedDays,
    missingMonths,
    awaitedMonth,
  };
}

/** The legal register counts a person absent for a day or more, and a death. */
export function isLostTime({ kind, lostDays, fatal }: Pick<Accident, 'kind' | 'lostDays' | 'fatal'>): boolean {
  return kind === 'work' && (lostDays > 0 || fatal);
}

export const percentOf = (part: number, whole: number): number => (whole > 0 ? (part * 100) / whole : 0);
