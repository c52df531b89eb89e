import { v5 as nameBasedId } from 'uuid';
import type { ChecklistItem } from '../checklists';
import type { Answer, AnswerEdit, AuditState, AuditTally } from './audit';

export function blankAnswer(itemId: string): Answer {
  return { itemId, result: null, note: '', photoKeys: [], finding: null };
}

function photosAfter(current: string[], { photoKeys, knownPhotoKeys }: AnswerEdit): string[] {
  if (!photoKeys) return current;
  const addedElsewhere = knownPhotoKeys ? current.filter((key) => !knownPhotoKeys.includes(key)) : [];
  return [...new Set([...photoKeys, ...addedElsewhere])];
}

export function editAnswer(answer: Answer, edit: AnswerEdit): Answer {
  const result = edit.result === undefined ? answer.result : edit.result;
  return {
    itemId: answer.itemId,
    result,
    note: edit.note ?? answer.note,
    photoKeys: photosAfter(answer.photoKeys, edit),
    finding: result === 'fails' ? (edit.finding ?? answer.finding) : null,
  };
}

export function answersByItem(answers: Answer[]): Map<string, Answer> {
  return new Map(answers.map((answer) => [answer.itemId, answer]));
}

export function editAnswers(answers: Answer[], edits: AnswerEdit[]): Answer[] {
  const byItem = answersByItem(answers);
  for (const edit of edits)
    byItem.set(edit.itemId, editAnswer(byItem.get(edit.itemId) ?? blankAnswer(edit.itemId), edit));
  return [...byItem.values()];
}

function mergePhotos(first: AnswerEdit, next: AnswerEdit): Pick<AnswerEdit, 'photoKeys' | 'knownPhotoKeys'> {
  if (!first.photoKeys || !next.photoKeys) return next.photoKeys ? next : first;
  const [knownFirst, knownNext] = [first.knownPhotoKeys, next.knownPhotoKeys];
  return {
    photoKeys: photosAfter(first.photoKeys, next),
    knownPhotoKeys: knownFirst && knownNext && [...new Set([...knownFirst, ...knownNext])],
  };
}

function mergeEdit(first: AnswerEdit, next: AnswerEdit): AnswerEdit {
  const { itemId, result = first.result, note = first.note } = next;
  const { photoKeys, knownPhotoKeys } = mergePhotos(first, next);
  return { itemId, result, note, photoKeys, knownPhotoKeys, finding: next.finding ?? first.finding };
}

/** One list of edits with the effect of the earlier ones followed by the later ones. */
export function mergeAnswerEdits(earlier: AnswerEdit[], later: AnswerEdit[]): AnswerEdit[] {
  const byItem = new Map(earlier.map((edit) => [edit.itemId, edit]));
  for (const edit of later) {
    const first = byItem.get(edit.itemId);
    byItem.set(edit.itemId, first ? mergeEdit(first, edit) : edit);
  }
  return [...byItem.values()];
}

/** Complies ÷ (complies + fails) × 100, to two decimals. Null when nothing applies. */
export function compliancePct(complies: number, fails: number): number | null {
  return complies + fails === 0 ? null : Math.round((complies * 10_000) / (complies + fails)) / 100;
}

export function tallyAnswers(items: ChecklistItem[], answers: Pick<Answer, 'result'>[]): AuditTally {
  const count = { complies: 0, fails: 0, na: 0 };
  for (const { result } of answers) if (result) count[result] += 1;
  return {
    itemCount: items.length,
    answeredCount: count.complies + count.fails + count.na,
    failCount: count.fails,
    compliancePct: compliancePct(count.complies, count.fails),
  };
}

/** The tally and state of an audit that is not signed yet. */
export function auditProgress(items: ChecklistItem[], answers: Answer[]): AuditTally & { state: AuditState } {
  return { ...tallyAnswers(items, answers), state: answers.length > 0 ? 'in_progress' : 'draft' };
}

/** The same on every device and in every version, so that an item never raises two findings. */
export function findingIdFor(rootId: string, itemId: string): string {
  return nameBasedId(`treile:finding:${rootId}:${itemId}`, nameBasedId.URL);
}
