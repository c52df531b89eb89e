import { array, object, type InferType } from 'yup';
import type { Day } from '../dates';
import { field } from '../fields';
import { formatMonth } from './periods';

export const exposureLabels = {
  hours: 'Horas',
  workers: 'Dotación',
  femaleHours: 'Horas, mujeres',
  femaleWorkers: 'Dotación, mujeres',
  maleHours: 'Horas, hombres',
  maleWorkers: 'Dotación, hombres',
} as const;
export type ExposureField = keyof typeof exposureLabels;
export const EXPOSURE_FIELDS = Object.keys(exposureLabels) as ExposureField[];

export interface HoursWorked extends Record<ExposureField, number | null> {
  id: string;
  companyId: string;
  month: Day;
}

const hoursCount = field.count(1_000_000_000).nullable();
const peopleCount = field.count(10_000_000).nullable();

export const hoursEditSchema = object({
  hours: hoursCount,
  workers: peopleCount,
  femaleHours: hoursCount,
  femaleWorkers: peopleCount,
  maleHours: hoursCount,
  maleWorkers: peopleCount,
});
export const monthOfHoursSchema = hoursEditSchema.shape({ month: field.day().required() });
export type MonthOfHours = InferType<typeof monthOfHoursSchema>;

export const hoursCreateSchema = monthOfHoursSchema.shape({ companyId: field.id().required() });
export const hoursGridSchema = object({
  companyId: field.id().required(),
  months: array(monthOfHoursSchema.required()).max(120).required(),
});

/** What is wrong with a month whose women and men add up to more than its total. */
export function splitProblem(entry: MonthOfHours): string | undefined {
  const exceeds = (total?: number | null, female?: number | null, male?: number | null): boolean =>
    (female ?? 0) + (male ?? 0) > (total ?? 0);
  const wrong =
    exceeds(entry.hours, entry.femaleHours, entry.maleHours) ||
    exceeds(entry.workers, entry.femaleWorkers, entry.maleWorkers);
  return wrong ? `En ${formatMonth(entry.month)}, mujeres y hombres suman más que el total.` : undefined;
}
