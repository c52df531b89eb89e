import { array, boolean, object, type InferType } from 'yup';
import { listQuerySchema } from '../api';
import { chileDay, formatDay, type Day, type Instant } from '../dates';
import { editOf, field } from '../fields';
import type { Severity } from '../findings';
import { limits } from '../limits';
import type { Proof } from '../signing';
import type { CauseNode } from './causes';

export const accidentKindLabels = {
  work: 'Accidente del trabajo',
  commuting: 'Accidente de trayecto',
  incident: 'Incidente peligroso',
  disease: 'Enfermedad profesional',
} as const;
export type AccidentKind = keyof typeof accidentKindLabels;

export const accidentStateLabels = {
  reported: 'Reportado',
  investigating: 'En investigación',
  closed: 'Cerrado',
} as const;
export type AccidentState = keyof typeof accidentStateLabels;

export const criterionLabels = {
  amputation: 'Hubo una amputación',
  resuscitation: 'Hubo que reanimar',
  rescue: 'Hubo que rescatar',
  fall: 'Caída desde más de 1,8 m',
  hyperbaric: 'Ocurrió en condiciones hiperbáricas',
  many_hurt: 'Hay tantos heridos que se altera la faena',
} as const;
export type Criterion = keyof typeof criterionLabels;

export const urgentStepLabels = {
  stopped: 'Suspenda la faena afectada',
  evacuated: 'Permita evacuar el lugar',
  toldLabourOffice: 'Avise a la Inspección del Trabajo',
  toldHealthOffice: 'Avise a la SEREMI de Salud',
  resumed: 'Reanude solo después de que lo verifiquen',
} as const;
export type UrgentStep = keyof typeof urgentStepLabels;

export interface CorrectiveAction {
  id: string;
  causeNodeId: string | null;
  description: string;
  severity: Severity;
  ownerId: string;
  dueDate: Day;
}

export interface Testimony {
  id: string;
  name: string;
  text: string;
  signed: boolean;
}

export interface AccidentSummary {
  id: string;
  companyId: string;
  siteId: string | null;
  workerId: string | null;
  workerName: string;
  alertId: string | null;
  kind: AccidentKind;
  occurredAt: Instant;
  /** When the employer learned of it, if that was later. */
  learnedAt: Instant | null;
  description: string;
  photoKeys: string[];
  criteria: Criterion[];
  fatal: boolean;
  steps: Partial<Record<UrgentStep, Instant | null>>;
  diatFolio: string;
  lostDays: number;
  chargedDays: number;
  state: AccidentState;
  /** Of the report that is signed, or that will be. */
  version: number;
  archivedAt: Instant | null;
}

export interface Accident extends AccidentSummary {
  nodes: CauseNode[];
  statements: Testimony[];
  actions: CorrectiveAction[];
  /** The signed reports, by version from the first. */
  reports: Proof[];
  oirlPdfKey: string | null;
}

const CLOCK_SLACK_MS = 3_600_000;
const pastMoment = field
  .instant()
  .test('past', 'Esa fecha y hora aún no llegan.', (at) => !at || Date.parse(at) <= Date.now() + CLOCK_SLACK_MS);
const doneAt = pastMoment.nullable();

export const NEEDS_WORKER = 'Elija a la persona afectada.';

export const accidentFormSchema = object({
  kind: field.choice(accidentKindLabels).required('Elija qué ocurrió.'),
  workerId: field.id().nullable(),
  siteId: field.id().nullable(),
  occurredAt: pastMoment.required('Indique cuándo ocurrió.'),
  description: field.text(limits.noteLength).required('Describa lo ocurrido.'),
  photoKeys: field.photoKeys(),
  criteria: array(field.choice(criterionLabels).required()).max(6),
  fatal: boolean(),
});

/** These run on after the report is signed. */
export const followUpSchema = object({
  learnedAt: doneAt,
  diatFolio: field.text(40),
  lostDays: field.count(10_000),
  chargedDays: field.count(10_000),
  steps: object({
    stopped: doneAt,
    evacuated: doneAt,
    toldLabourOffice: doneAt,
    toldHealthOffice: doneAt,
    resumed: doneAt,
  })
    .optional()
    .default(undefined),
});

export const accidentEditSchema = editOf(accidentFormSchema.concat(followUpSchema));
export const accidentCreateSchema = accidentFormSchema
  .concat(followUpSchema)
  .shape({ id: field.id(), companyId: field.id().required(), alertId: field.id().nullable() });
export type AccidentInput = InferType<typeof accidentCreateSchema>;
export type AccidentEdit = InferType<typeof accidentEditSchema>;

export const accidentQuerySchema = listQuerySchema.shape({
  state: field.choice(accidentStateLabels),
  kind: field.choice(accidentKindLabels),
  from: field.day(),
  to: field.day(),
});
export type AccidentQuery = InferType<typeof accidentQuerySchema>;

/** Only a dangerous incident hurts nobody. */
export function lacksWorker({ kind, workerId }: { kind?: string; workerId?: string | null }): boolean {
  return kind !== 'incident' && !workerId;
}

export function mustStopAndNotify({ kind, criteria, fatal }: Pick<Accident, 'kind' | 'criteria' | 'fatal'>): boolean {
  return kind === 'work' && (fatal || criteria.length > 0);
}

/** The steps that are due at once. Resuming work comes later, if at all. */
export const IMMEDIATE_STEPS: UrgentStep[] = ['stopped', 'evacuated', 'toldLabourOffice', 'toldHealthOffice'];

export function hasPendingUrgentSteps(accident: AccidentSummary): boolean {
  return mustStopAndNotify(accident) && IMMEDIATE_STEPS.some((step) => !accident.steps[step]);
}

export const CLAIM_HOURS = 24;

export const claimName = (kind: AccidentKind): string => (kind === 'disease' ? 'DIEP' : 'DIAT');

/** When the report to the insurer is due. Null once it has its folio, and for an incident. */
export function claimDeadline(
  accident: Pick<Accident, 'kind' | 'diatFolio' | 'occurredAt' | 'learnedAt'>,
): Instant | null {
  if (accident.kind === 'incident' || accident.diatFolio) return null;
  return new Date(Date.parse(accident.learnedAt ?? accident.occurredAt) + CLAIM_HOURS * 3_600_000).toISOString();
}

/** `Quedan 3 h 20 min`, `Venció hace 2 días` */
export function describeClock(deadline: Instant, now: Instant): string {
  const left = Math.floor((Date.parse(deadline) - Date.parse(now)) / 60_000);
  const minutes = Math.abs(left);
  const hours = Math.floor(minutes / 60);
  const span = hours >= 48 ? `${Math.floor(hours / 24)} días` : `${hours > 0 ? `${hours} h ` : ''}${minutes % 60} min`;
  return left >= 0 ? `Quedan ${span}` : `Venció hace ${span}`;
}

export function accidentLabel({ kind, occurredAt }: Pick<Accident, 'kind' | 'occurredAt'>): string {
  return `${accidentKindLabels[kind]}, ${formatDay(chileDay(occurredAt))}`;
}
