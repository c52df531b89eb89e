import { array, object, type InferType } from 'yup';
import { formatDay, type Day } from '../dates';
import { editOf, field } from '../fields';
import { counted } from '../text';
import { labelledField, namedField, type TimelineWording } from '../timeline/entry';
import type { OwnFields, SignableRecord, SignableRules } from './record';

export const trainingKindLabels = {
  talk: 'Charla',
  induction: 'Inducción',
  ppe: 'Uso de EPP',
  prevention_course: 'Curso de 8 horas',
  committee_course: 'Curso de comité paritario',
  drill: 'Simulacro',
  other: 'Otra',
} as const;
export type TrainingKind = keyof typeof trainingKindLabels;

export interface TestResult {
  workerId: string;
  /** A percentage. Null clears it. */
  score: number | null;
}

export interface TrainingSession extends SignableRecord {
  siteId: string | null;
  topic: string;
  instructor: string;
  date: Day;
  hours: number;
  kind: TrainingKind;
  attendeeIds: string[];
  /** Set when the sheet is closed. */
  absentIds: string[];
  results: TestResult[];
}

const MAX_ATTENDEES = 1000;
const people = array(field.id().required()).max(MAX_ATTENDEES, 'Una capacitación puede tener hasta 1.000 asistentes.');
export const scoreField = field.count(100).nullable().default(null);

export const trainingFormSchema = object({
  topic: field.text().required('Escriba el tema.'),
  kind: field.choice(trainingKindLabels),
  instructor: field.text().required('Escriba quién la dicta.'),
  date: field.day().required('Indique la fecha.'),
  hours: field.decimal(1000).required('Indique la duración.').moreThan(0, 'Indique la duración.'),
  siteId: field.id().nullable(),
  attendeeIds: people,
  results: array(object({ workerId: field.id().required(), score: scoreField }).required()).max(MAX_ATTENDEES),
});
export const trainingCreateSchema = trainingFormSchema.shape({ id: field.id(), companyId: field.id().required() });
/** Adding and removing, unlike `attendeeIds`, leave alone the people whom another device added. */
export const trainingEditSchema = editOf(trainingFormSchema.shape({ addIds: people, removeIds: people }));
export type TrainingInput = InferType<typeof trainingCreateSchema>;
export type TrainingEdit = InferType<typeof trainingEditSchema>;

export const closeTrainingSchema = object({ absentIds: people.default([]) });

type Attendance = Pick<TrainingSession, 'attendeeIds' | 'results'>;

/** Someone who has signed stays on the list. */
export function editAttendance(current: Attendance, signedIds: (string | null)[], edit: TrainingEdit): Attendance {
  const listed = [...(edit.attendeeIds ?? current.attendeeIds), ...(edit.addIds ?? [])].filter(
    (id) => !edit.removeIds?.includes(id),
  );
  const attendeeIds = [
    ...new Set([...current.attendeeIds.filter((id) => listed.includes(id) || signedIds.includes(id)), ...listed]),
  ];
  const latest = new Map([...current.results, ...(edit.results ?? [])].map((result) => [result.workerId, result]));
  return {
    attendeeIds,
    results: [...latest.values()].filter(({ workerId, score }) => score !== null && attendeeIds.includes(workerId)),
  };
}

type Session = Pick<TrainingSession, 'siteId' | 'topic' | 'instructor' | 'date' | 'hours' | 'kind'>;

/** An attendee signs the session and their own identity. The closed sheet has everyone's attendance in its place. */
export type TrainingFacts = Session & { workerId?: string | null; attendance?: (TestResult & { present: boolean })[] };

export const trainingRules: SignableRules<OwnFields<TrainingSession>, TrainingFacts> = {
  title: 'Registro de capacitación',
  collection: 'training-sessions',
  read: 'workers.read',
  edit: 'workers.edit',
  label: ({ topic }) => topic,
  facts: ({ siteId, topic, instructor, date, hours, kind }, { workerId }) => ({
    siteId,
    topic,
    instructor,
    date,
    hours,
    kind,
    workerId,
  }),
  statement: ({ siteId, topic, instructor, date, hours, kind, workerId, attendance }, nameOf) => ({
    title: topic,
    facts: {
      Asistente: workerId && nameOf(workerId),
      Tipo: trainingKindLabels[kind],
      Fecha: formatDay(date),
      Duración: formatDuration(hours),
      'Dictada por': instructor,
      'Centro de trabajo': siteId && nameOf(siteId),
    },
    sections: [
      attendance !== undefined && {
        heading: `Asistencia: ${attendance.filter(({ present }) => present).length} de ${attendance.length}`,
        table: [
          ['Nombre', 'Asistencia', 'Evaluación'],
          ...attendance.map((each) => [
            nameOf(each.workerId),
            each.present ? 'Presente' : 'Ausente',
            each.score === null ? '—' : `${each.score} %`,
          ]),
        ],
      },
    ],
    declaration: 'Declaro que asistí a esta capacitación.',
  }),
};

export function formatDuration(hours: number): string {
  const minutes = Math.round(hours * 60);
  return [minutes >= 60 && counted(Math.floor(minutes / 60), 'hora'), minutes % 60 > 0 && `${minutes % 60} min`]
    .filter(Boolean)
    .join(' ');
}

export const trainingWording: TimelineWording = {
  noun: 'la capacitación',
  fields: {
    topic: 'Tema',
    instructor: 'Dictada por',
    date: { label: 'Fecha', show: formatDay },
    hours: { label: 'Duración', show: (hours) => formatDuration(Number(hours)) },
    kind: labelledField('Tipo', trainingKindLabels),
    siteId: namedField('Centro de trabajo'),
    attendeeIds: { label: 'Asistentes', show: (ids) => String(ids.split(',').filter(Boolean).length) },
  },
  actions: { closed: () => ({ sentence: 'cerró la lista de asistencia' }) },
};
