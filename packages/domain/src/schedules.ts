import { object, type InferType } from 'yup';
import { addDays, addMonths, daysBetween, formatDay, type Day, type Instant } from './dates';
import { editOf, field } from './fields';
import { labelledField, namedField, type TimelineWording } from './timeline/entry';

export const frequencyLabels = { weekly: 'Semanal', monthly: 'Mensual' } as const;
export type Frequency = keyof typeof frequencyLabels;

export interface InspectionSchedule {
  id: string;
  companyId: string;
  siteId: string;
  templateId: string;
  ownerId: string;
  subject: string;
  frequency: Frequency;
  /** The first date. The rest fall on its weekday or its day of the month. */
  startsOn: Day;
  dueOn: Day;
  archivedAt: Instant | null;
}

export const scheduleFormSchema = object({
  templateId: field.id().required('Elija la lista de verificación.'),
  siteId: field.id().required('Elija el centro de trabajo.'),
  ownerId: field.id().required('Elija a la persona responsable.'),
  subject: field.text(),
  frequency: field.choice(frequencyLabels).required(),
  startsOn: field.day().required('Indique la primera fecha.'),
});
export const scheduleCreateSchema = scheduleFormSchema.shape({ id: field.id(), companyId: field.id().required() });
export const scheduleEditSchema = editOf(scheduleFormSchema);
export type ScheduleInput = InferType<typeof scheduleCreateSchema>;

/** How many days ahead a finding or an inspection counts as due. */
export const DUE_SOON_DAYS = 3;

/** Counted from the first date, so that the 31st comes back after a short month. */
export function occurrenceAfter(
  { frequency, startsOn }: Pick<InspectionSchedule, 'frequency' | 'startsOn'>,
  day: Day,
): Day {
  const occurrence = (count: number): Day =>
    frequency === 'weekly' ? addDays(startsOn, 7 * count) : addMonths(startsOn, count);
  let count = Math.max(0, Math.floor(daysBetween(startsOn, day) / (frequency === 'weekly' ? 7 : 31)));
  while (occurrence(count) <= day) count += 1;
  return occurrence(count);
}

/** An inspection covers the date it was started for and any that were missed. A second one for that date covers no more. */
export function dueAfterInspection(schedule: InspectionSchedule, scheduledFor: Day, signedOn: Day): Day {
  const next = occurrenceAfter(schedule, signedOn > scheduledFor ? signedOn : scheduledFor);
  return next > schedule.dueOn ? next : schedule.dueOn;
}

export const scheduleWording: TimelineWording = {
  noun: 'la inspección programada',
  fields: {
    siteId: namedField('Centro de trabajo'),
    ownerId: namedField('Responsable'),
    subject: 'Qué se inspecciona',
    frequency: labelledField('Frecuencia', frequencyLabels),
    dueOn: { label: 'Próxima fecha', show: formatDay },
  },
};
