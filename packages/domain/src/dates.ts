// The library's formatting functions would bring all of date-fns into the app.
import { fromZonedTime } from 'date-fns-tz/fromZonedTime';
import { toZonedTime } from 'date-fns-tz/toZonedTime';

/** A calendar day as `YYYY-MM-DD`. Days compare as strings, so Chile's missing midnight never matters. */
export type Day = string;
/** A moment as an ISO string in UTC. */
export type Instant = string;

export const CHILE_TIME_ZONE = 'America/Santiago';

const DAY_MS = 86_400_000;
export const MONTH_NAMES = ['ene', 'feb', 'mar', 'abr', 'may', 'jun', 'jul', 'ago', 'sep', 'oct', 'nov', 'dic'];

const twoDigits = (...parts: number[]): string[] => parts.map((part) => String(part).padStart(2, '0'));

export function chileDay(moment: Date | Instant = new Date()): Day {
  const local = toZonedTime(moment, CHILE_TIME_ZONE);
  return twoDigits(local.getFullYear(), local.getMonth() + 1, local.getDate()).join('-');
}

/** `14:05` */
export function chileTime(moment: Date | Instant): string {
  const local = toZonedTime(moment, CHILE_TIME_ZONE);
  return twoDigits(local.getHours(), local.getMinutes()).join(':');
}

export function isDay(value: string): boolean {
  return /^(19|20|21)\d\d-\d\d-\d\d$/.test(value) && !Number.isNaN(Date.parse(value)) && addDays(value, 0) === value;
}

export function isInstant(value: string): boolean {
  const shaped = /^.{10}T\d\d:\d\d(:\d\d(\.\d{1,9})?)?(Z|[+-]\d\d:\d\d)$/.test(value);
  return shaped && isDay(value.slice(0, 10)) && !Number.isNaN(Date.parse(value));
}

export function addDays(day: Day, days: number): Day {
  return new Date(Date.parse(day) + days * DAY_MS).toISOString().slice(0, 10);
}

/** Keeps the day of the month, or takes the last one when the target month is shorter. */
export function addMonths(day: Day, months: number): Day {
  const start = new Date(day);
  const target = new Date(Date.UTC(start.getUTCFullYear(), start.getUTCMonth() + months + 1, 0));
  target.setUTCDate(Math.min(start.getUTCDate(), target.getUTCDate()));
  return target.toISOString().slice(0, 10);
}

export function daysBetween(from: Day, to: Day): number {
  return (Date.parse(to) - Date.parse(from)) / DAY_MS;
}

/** `7 ene` */
export function formatDayAndMonth(day: Day): string {
  return `${Number(day.slice(8))} ${MONTH_NAMES[Number(day.slice(5, 7)) - 1]}`;
}

/** `7 ene 2027` */
export function formatDay(day: Day): string {
  return `${formatDayAndMonth(day)} ${day.slice(0, 4)}`;
}

/** `7 ene 2027, 14:05`, in Chilean time. */
export function formatInstant(moment: Date | Instant): string {
  return `${formatDay(chileDay(moment))}, ${chileTime(moment)}`;
}

/** `Vence hoy`, `Vence en 3 días`, `Venció ayer` */
export function describeDeadline(due: Day, today: Day): string {
  const days = daysBetween(today, due);
  if (days > 30) return `Vence el ${formatDay(due)}`;
  const near = ['Venció ayer', 'Vence hoy', 'Vence mañana'][days + 1];
  return near ?? (days > 0 ? `Vence en ${days} días` : `Venció hace ${-days} días`);
}

export function daysFromNow(days: number): Instant {
  return new Date(Date.now() + days * DAY_MS).toISOString();
}

/** A Chilean date and `HH:mm`. A time in the hour that September skips stays on its day. */
export function chileInstant(day: Day, time: string): Instant {
  const moment = fromZonedTime(`${day}T${time}:00`, CHILE_TIME_ZONE);
  return new Date(moment.getTime() + (chileDay(moment) < day ? 3_600_000 : 0)).toISOString();
}
