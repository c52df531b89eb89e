import { array, object, type InferType } from 'yup';
import { addMonths, formatDay, formatInstant, type Day, type Instant } from './dates';
import { editOf, field } from './fields';
import { limits } from './limits';
import type { SigningState } from './signables/record';
import { dotted } from './text';
import { labelledField, namedField, type TimelineWording } from './timeline/entry';

export const sideLabels = { employer: 'Empresa', worker: 'Trabajadores' } as const;
export const seatLabels = { titular: 'Titular', alternate: 'Suplente' } as const;
export const officeLabels = { president: 'Presidencia', secretary: 'Secretaría' } as const;
export const meetingStateLabels = { scheduled: 'Programada', held: 'Realizada', cancelled: 'Cancelada' } as const;
export type MeetingState = keyof typeof meetingStateLabels;

export interface Seat {
  side: keyof typeof sideLabels;
  kind: keyof typeof seatLabels;
  office: keyof typeof officeLabels | null;
}

export interface CommitteeMember extends Seat {
  id: string;
  committeeId: string;
  workerId: string | null;
  userId: string | null;
  name: string;
  /** False once the worker or user has been deactivated. */
  active: boolean;
}

export interface Meeting {
  id: string;
  committeeId: string;
  companyId: string;
  scheduledAt: Instant;
  place: string;
  agenda: string;
  state: MeetingState;
  /** The members who came. */
  attendeeIds: string[];
  /** The latest version of its minutes. */
  minutes: { id: string; state: SigningState } | null;
}

export interface Committee {
  id: string;
  companyId: string;
  siteId: string | null;
  name: string;
  constitutedOn: Day;
  validUntil: Day;
  electedOn: Day | null;
  registeredOn: Day | null;
  archivedAt: Instant | null;
  members: CommitteeMember[];
  /** Newest first. */
  meetings: Meeting[];
}

/** DS 44 gives a committee two years. */
export const committeeEnd = (constitutedOn: Day): Day => addMonths(constitutedOn, 24);

const SEATS_PER_GROUP = 3;

/** The seats that `members` leave vacant, titulars first. Each side has three titulars and three alternates. */
export function listVacantSeats(members: Seat[]): Seat[] {
  const groups: Seat[] = [
    { kind: 'titular', side: 'worker', office: null },
    { kind: 'titular', side: 'employer', office: null },
    { kind: 'alternate', side: 'worker', office: null },
    { kind: 'alternate', side: 'employer', office: null },
  ];
  return groups.flatMap((group) => {
    const memberCount = members.filter(({ kind, side }) => kind === group.kind && side === group.side).length;
    return Array.from({ length: Math.max(0, SEATS_PER_GROUP - memberCount) }, () => group);
  });
}

export function describeSeat({ side, kind, office }: Seat): string {
  return dotted(
    `${seatLabels[kind]} por ${side === 'employer' ? 'la empresa' : 'los trabajadores'}`,
    office && officeLabels[office],
  );
}

export const committeeFormSchema = object({
  name: field.text().required('Escriba el nombre del comité.'),
  siteId: field.id().nullable(),
  constitutedOn: field.day().required('Indique la fecha de constitución.'),
  electedOn: field.day().nullable(),
  registeredOn: field.day().nullable(),
});
export const committeeCreateSchema = committeeFormSchema.shape({ id: field.id(), companyId: field.id().required() });
export const committeeEditSchema = editOf(committeeFormSchema);
export type CommitteeInput = InferType<typeof committeeCreateSchema>;

export const memberFormSchema = object({
  workerId: field.id().nullable(),
  userId: field.id().nullable(),
  side: field.choice(sideLabels).required(),
  kind: field.choice(seatLabels).required(),
  office: field.optionalChoice(officeLabels),
});
export const memberCreateSchema = memberFormSchema.shape({ id: field.id(), committeeId: field.id().required() });
export const memberEditSchema = editOf(memberFormSchema);
export type MemberInput = InferType<typeof memberCreateSchema>;

export const meetingFormSchema = object({
  scheduledAt: field.instant().required('Indique la fecha y la hora.'),
  place: field.text(),
  agenda: field.text(limits.noteLength),
  state: field.choice(meetingStateLabels),
  attendeeIds: array(field.id().required()).max(100),
});
export const meetingCreateSchema = meetingFormSchema.shape({ id: field.id(), committeeId: field.id().required() });
export const meetingEditSchema = editOf(meetingFormSchema);
export type MeetingInput = InferType<typeof meetingCreateSchema>;

export const committeeWording: TimelineWording = {
  noun: 'el comité',
  fields: {
    name: 'Nombre',
    siteId: namedField('Centro de trabajo'),
    constitutedOn: { label: 'Constitución', show: formatDay },
    electedOn: { label: 'Elección', show: formatDay },
    registeredOn: { label: 'Registro', show: formatDay },
  },
  actions: {
    seated: ({ name, seat }) => ({
      sentence: `asignó un puesto a ${String(name)}`,
      details: [describeSeat(seat as Seat)],
    }),
    seat_linked: ({ name }) => ({ sentence: `vinculó el puesto de ${String(name)} con su usuario` }),
    unseated: ({ name }) => ({ sentence: `quitó a ${String(name)} del comité` }),
  },
};

export const meetingWording: TimelineWording = {
  noun: 'la reunión',
  fields: {
    scheduledAt: { label: 'Fecha', show: formatInstant },
    place: 'Lugar',
    agenda: 'Tabla',
    state: labelledField('Estado', meetingStateLabels),
  },
  actions: { attendance_taken: () => ({ sentence: 'anotó la asistencia' }) },
};

export function hasSentMinutes({ minutes }: Meeting): boolean {
  return minutes !== null && minutes.state !== 'draft';
}
