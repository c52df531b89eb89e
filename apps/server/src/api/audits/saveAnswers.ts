import { isDeepStrictEqual } from 'node:util';
import {
  auditFindings,
  auditOrigin,
  blankAnswer,
  editAnswer,
  limits,
  TOO_MANY_PHOTOS,
  type Answer,
  type AnswerChange,
  type AnswerEdit,
  type AuditFindingSource,
  type RaisedFinding,
} from '@treile/domain';
import { Users } from '../../database/models';
import type { Work, WriteCall } from '../../services/context';
import { attachImages } from '../../services/files/attachments';
import { problems } from '../../services/problem';
import { assertOwned } from '../../services/records';
import { sql } from '../../services/sql';
import { restateOwnFindings } from './findings';

export async function storeAnswers(work: Work, auditId: string, answers: Answer[]): Promise<void> {
  await sql(
    work,
    `INSERT INTO audit_answers SELECT $auditId, * FROM jsonb_to_recordset($answers)
       AS answer("itemId" text, result text, note text, "photoKeys" uuid[], finding jsonb)
     ON CONFLICT (audit_id, item_id) DO UPDATE
     SET result = excluded.result, note = excluded.note, photo_keys = excluded.photo_keys, finding = excluded.finding`,
    { auditId, answers: JSON.stringify(answers) },
  );
}

/** Validates `edits` against the audit's `answers`, and returns those that change something. */
export function computeAnswerChanges(
  audit: AuditFindingSource,
  answers: Map<string, Answer>,
  edits: AnswerEdit[],
  inherited: RaisedFinding[],
): AnswerChange[] {
  const numbers = new Map(audit.items.map((item, index) => [item.id, index + 1]));
  const inheritedIds = new Map(inherited.map(({ origin, id }) => [origin, id]));
  return edits.flatMap((edit, index) => {
    const number = numbers.get(edit.itemId);
    if (!number) throw problems.invalid('El ítem no pertenece a esta auditoría.', `answers[${index}].itemId`);
    const before = answers.get(edit.itemId) ?? null;
    const after = editAnswer(before ?? blankAnswer(edit.itemId), edit);
    if (after.photoKeys.length > limits.photosPerRecord)
      throw problems.invalid(`Ítem ${number}: ${TOO_MANY_PHOTOS}`, `answers[${index}].photoKeys`);
    if (after.result === 'fails' && !after.finding) {
      throw problems.invalid(
        `El ítem ${number} no cumple: indique gravedad, responsable y plazo.`,
        `answers[${index}].finding`,
      );
    }
    // An item that already has a finding keeps it, whatever id the device proposes.
    const keptId = before?.finding?.id ?? inheritedIds.get(auditOrigin(audit, edit.itemId));
    if (after.finding && keptId) after.finding = { ...after.finding, id: keptId };
    return isDeepStrictEqual(before, after) ? [] : { number, before, after };
  });
}

/** Stores `changes` with their photos, findings and timeline entry. The caller stores the audit's tally. */
export async function saveAnswerChanges(
  call: WriteCall,
  audit: AuditFindingSource,
  changes: AnswerChange[],
  inherited: RaisedFinding[],
): Promise<void> {
  if (changes.length === 0) return;
  const before = changes.flatMap((change) => change.before ?? []);
  const after = changes.map((change) => change.after);
  const raised = auditFindings(audit, after);
  const photoKeys = after.flatMap((answer) => answer.photoKeys);
  const ownerIds = raised.map((finding) => finding.ownerId);

  call.log('audit', audit.id, 'answered', { answers: changes });
  await attachImages(call, 'audit', audit.id, photoKeys);
  await storeAnswers(call, audit.id, after);
  if (inherited.length > 0) await assertOwned(call, Users, ownerIds);
  await restateOwnFindings(call, inherited, auditFindings(audit, before), raised);
}
