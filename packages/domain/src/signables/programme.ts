import { array, object, type InferType } from 'yup';
import { addDays, addMonths, chileDay, formatDay, type Day, type Instant } from '../dates';
import { editOf, field, hasNoRepeats } from '../fields';
import { assignmentSchema, type Finding, type Severity } from '../findings';
import type { PublishedRow } from '../iper/published';
import { RISK_TEXT_LENGTH } from '../iper/row';
import { levelLabels, type RiskLevel } from '../iper/scoring';
import { limits } from '../limits';
import { abridge, fold } from '../text';
import type { OwnFields, SignableRecord, SignableRules } from './record';

export const MAX_MEASURES = 2000;
/** DS 44 gives this long after each update of the matrix. */
export const PROGRAMME_DAYS = 30;

export const measureSchema = assignmentSchema.shape({
  id: field.id().required(),
  text: field.text(RISK_TEXT_LENGTH).required('Escriba la medida.'),
  about: field.text(500).default(''),
});
export type Measure = InferType<typeof measureSchema>;

export interface WorkProgramme extends SignableRecord {
  matrixId: string;
  matrixVersionId: string;
  matrixName: string;
  dueOn: Day;
  measures: Measure[];
  approverName: string;
  approverEmail: string | null;
  approverRut: string | null;
  signedAt: Instant | null;
  evaluatedOn: Day | null;
  evaluation: string;
}

export type MeasureProgress = Pick<Finding, 'id' | 'dueDate' | 'ownerId' | 'progress'>;

export const approverSchema = object({
  approverName: field.text().required('Escriba el nombre del representante legal.'),
  approverEmail: field.email().nullable(),
  approverRut: field.rut().nullable(),
});
export const programmeCreateSchema = approverSchema.shape({
  matrixId: field.id().required('Elija una matriz publicada.'),
});
export const programmeEditSchema = editOf(approverSchema).shape({
  measures: array(measureSchema.required())
    .min(1, 'Debe quedar al menos una medida.')
    .max(MAX_MEASURES)
    .test('distinct', 'Hay medidas repetidas.', (all) => hasNoRepeats(all, ({ id }) => id)),
});
export const evaluationSchema = object({
  evaluation: field.text(limits.noteLength).required('Escriba el resultado de la evaluación.'),
});

/** What art. 8 asks of every programme. Driving is only for those where it applies. */
export const standingTopics = [
  {
    name: 'alcohol y drogas',
    pattern: /alcohol|droga/,
    text: 'Actividad de prevención del consumo de alcohol y drogas',
  },
  {
    name: 'vida saludable',
    pattern: /saludable|vida sana/,
    text: 'Actividad de promoción de vida y alimentación saludables',
  },
];
const DRIVING = 'Actividad de conducción segura, para quienes conducen en su trabajo';

const urgency: Record<RiskLevel, { severity: Severity; days: number }> = {
  intolerable: { severity: 'high', days: 7 },
  important: { severity: 'high', days: 30 },
  moderate: { severity: 'medium', days: 90 },
  tolerable: { severity: 'low', days: 180 },
};

/** One measure for each distinct control, the worst risk first. */
export function draftMeasures(rows: PublishedRow[], today: Day): Omit<Measure, 'id' | 'ownerId'>[] {
  const controls = [...rows]
    .sort((a, b) => b.value - a.value)
    .map(({ controls: text, level, risk, task }) => ({
      text,
      level,
      about: abridge(`${risk} (${task}): riesgo ${levelLabels[level].toLowerCase()}`, 500),
    }));
  const standing = [...standingTopics.map(({ text }) => text), DRIVING].map((text) => ({
    text,
    level: 'tolerable' as const,
    about: 'DS 44, art. 8',
  }));
  const seen = new Set(['']);
  return [...controls, ...standing]
    .filter(({ text }) => !seen.has(fold(text)) && seen.add(fold(text)))
    .map(({ text, about, level }) => ({
      text,
      about,
      severity: urgency[level].severity,
      dueDate: addDays(today, urgency[level].days),
    }));
}

export function evaluationDue({ signedAt, evaluatedOn }: Pick<WorkProgramme, 'signedAt' | 'evaluatedOn'>): Day | null {
  return signedAt && addMonths(evaluatedOn ?? chileDay(signedAt), 12);
}

export const programmeRules: SignableRules<
  OwnFields<WorkProgramme>,
  Pick<WorkProgramme, 'matrixName' | 'measures' | 'approverName'>
> = {
  title: 'Programa de trabajo preventivo',
  collection: 'work-programmes',
  read: 'iper.read',
  edit: 'iper.edit',
  drafted: true,
  label: ({ matrixName }) => `Programa de ${matrixName}`,
  facts: ({ matrixName, measures, approverName }) => ({ matrixName, measures, approverName }),
  statement: ({ matrixName, measures, approverName }, nameOf) => ({
    title: 'Programa de trabajo preventivo',
    facts: { Matriz: matrixName, 'Representante legal': approverName, Norma: 'DS 44, art. 8' },
    sections: [
      {
        heading: 'Medidas',
        table: [
          ['Medida', 'Motivo', 'Responsable', 'Plazo'],
          ...measures.map(({ text, about, ownerId, dueDate }) => [text, about, nameOf(ownerId), formatDay(dueDate)]),
        ],
      },
    ],
    declaration: 'Como representante legal de la empresa, apruebo este programa de trabajo.',
  }),
};
