import { array, object, type InferType } from 'yup';
import { listQuerySchema } from '../api';
import { auditTypeLabels, checklistItemsSchema, type AuditType, type ChecklistItem } from '../checklists';
import type { Day, Instant } from '../dates';
import { field, hasNoRepeats } from '../fields';
import { assignmentSchema, type Assignment } from '../findings';
import { limits } from '../limits';
import { memoizeValidation } from '../memoizeValidation';
import type { Proof } from '../signing';

export const auditStateLabels = { draft: 'Borrador', in_progress: 'En curso', signed: 'Firmada' } as const;
export type AuditState = keyof typeof auditStateLabels;

export const resultLabels = { complies: 'Cumple', fails: 'No cumple', na: 'No aplica' } as const;
export type Result = keyof typeof resultLabels;

export interface AnswerFinding extends Assignment {
  id: string;
}

export interface Answer {
  itemId: string;
  /** Null while the item has only a note or photos. */
  result: Result | null;
  note: string;
  photoKeys: string[];
  /** The finding as the auditor raised it. Its follow-up never changes this copy. */
  finding: AnswerFinding | null;
}

export interface AuditTally {
  itemCount: number;
  answeredCount: number;
  failCount: number;
  compliancePct: number | null;
}

export interface AuditSummary extends AuditTally {
  id: string;
  companyId: string;
  siteId: string;
  templateId: string;
  type: AuditType;
  title: string;
  /** The machine, area or person inspected. */
  subject: string;
  state: AuditState;
  auditorId: string;
  startedAt: Instant;
  signedAt: Instant | null;
  version: number;
  /** The first version, which all versions share. */
  rootId: string;
  previousId: string | null;
  /** The recurring inspection that it carries out, and the date that was due. */
  scheduleId: string | null;
  scheduledFor: Day | null;
  supersededAt: Instant | null;
  archivedAt: Instant | null;
}

export interface Audit extends AuditSummary {
  items: ChecklistItem[];
  answers: Answer[];
  nextId: string | null;
  signatureKey: string | null;
  pdfKey: string | null;
  proof: Proof | null;
}

/** A change to one answer. Fields left out keep their value. */
export const answerEditSchema = object({
  itemId: field.text(64).required(),
  result: field.choice(resultLabels).nullable(),
  note: field.text(limits.noteLength),
  photoKeys: field.photoKeys(),
  /** The photos the device knew of. When given, photos that someone else added meanwhile are kept. */
  knownPhotoKeys: array(field.id().required()).max(500),
  finding: assignmentSchema.shape({ id: field.id().required() }).nullable().default(undefined).optional(),
});
export type AnswerEdit = InferType<typeof answerEditSchema>;

const answerEdits = array(memoizeValidation(answerEditSchema.required()))
  .max(limits.templateItems)
  .test('distinct', 'Hay más de una respuesta para un mismo ítem.', (edits) =>
    hasNoRepeats(edits, (edit) => edit.itemId),
  );

export const answersSchema = object({ answers: answerEdits.required() });
export type AnswersInput = InferType<typeof answersSchema>;

export const auditEditSchema = object({ siteId: field.id(), subject: field.text() });
export type AuditEdit = InferType<typeof auditEditSchema>;

export const auditFormSchema = auditEditSchema.shape({
  siteId: field.id().required('Elija el centro de trabajo.'),
  templateId: field.id().required('Elija la lista de verificación.'),
  type: field.choice(auditTypeLabels),
});

export const auditCreateSchema = auditFormSchema.shape({
  id: field.id(),
  companyId: field.id().required(),
  title: field.text(),
  startedAt: field.instant(),
  scheduleId: field.id().nullable(),
  scheduledFor: field.day().nullable(),
  items: checklistItemsSchema,
  answers: answerEdits,
});
export type AuditInput = InferType<typeof auditCreateSchema>;

export const auditQuerySchema = listQuerySchema.shape({
  type: field.choice(auditTypeLabels),
  state: field.choice(auditStateLabels),
  siteId: field.id(),
  from: field.day(),
  to: field.day(),
});
export type AuditQuery = InferType<typeof auditQuerySchema>;

/** The draft that follows a signed audit. It records the same visit, so it keeps the start date. */
export function nextVersionOf<Signed extends AuditSummary>(signed: Signed, id: string, auditorId: string): Signed {
  const unsigned = { state: 'in_progress', signedAt: null, supersededAt: null, archivedAt: null };
  return { ...signed, ...unsigned, id, auditorId, version: signed.version + 1, previousId: signed.id };
}
