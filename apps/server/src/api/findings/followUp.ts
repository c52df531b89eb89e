import { can, type CloseFindingInput, type CommentInput, type FindingEdit } from '@treile/domain';
import { Comments, Findings, Users, type FindingRow } from '../../database/models';
import type { Arguments } from '../../http/endpoint';
import { addComment } from '../../services/comments';
import type { WriteCall } from '../../services/context';
import { attachImages } from '../../services/files/attachments';
import { problems } from '../../services/problem';
import { assertOwned, lockOwned, updateRecord } from '../../services/records';
import { tellOwners } from './assignmentMail';
import { ownUnless } from './queries';

/** Work on a withdrawn finding is refused rather than hidden, so that the device keeps it and says why. */
async function lockForWork(call: WriteCall, id: string): Promise<FindingRow> {
  const finding = await lockOwned(call, Findings, id, { where: ownUnless(call, 'findings.readAll') });
  if (finding.ownerId !== call.user.id && !can(call.user.role, 'findings.edit')) throw problems.forbidden();
  if (finding.withdrawnAt) throw problems.conflict('withdrawn', 'Quien levantó este hallazgo lo retiró.');
  return finding;
}

export async function editFinding(
  call: WriteCall,
  { id, input: { state, ...assignment } }: Arguments<FindingEdit>,
): Promise<void> {
  const finding = await lockForWork(call, id);
  if (Object.keys(assignment).length > 0 && !can(call.user.role, 'findings.edit')) throw problems.forbidden();
  await assertOwned(call, Users, [assignment.ownerId]);
  // "In progress" may arrive from an offline device after someone else has closed the finding.
  await updateRecord(call, 'finding', finding, {
    ...assignment,
    progress: finding.progress === 'closed' ? undefined : state,
  });
  await tellOwners(call, [id]);
}

export async function commentOnFinding(call: WriteCall, { id, input }: Arguments<CommentInput>): Promise<void> {
  await lockForWork(call, id);
  await addComment(call, 'finding', id, input);
}

/** When two people close it offline, the first stands and the second's evidence is kept as a comment. */
export async function closeFinding(
  call: WriteCall,
  { id, input: { note = '', evidenceKeys = [] } }: Arguments<CloseFindingInput>,
): Promise<void> {
  const finding = await lockForWork(call, id);
  if (finding.progress === 'closed') return addComment(call, 'finding', id, { text: note, photoKeys: evidenceKeys });
  await attachImages(call, 'finding', id, evidenceKeys);
  const closing = { closedAt: call.deviceAt, closedBy: call.user.id, closingNote: note, evidenceKeys };
  await updateRecord(call, 'finding', finding, { ...closing, progress: 'closed' }, 'closed');
}

/** The evidence of the closing that did not hold stays, as a comment of the person who gave it. */
export async function reopenFinding(call: WriteCall, { id }: Arguments): Promise<void> {
  const finding = await lockForWork(call, id);
  const { orgId, closedAt: madeAt, closedBy: authorId, closingNote: text, evidenceKeys: photoKeys } = finding;
  if (!madeAt || !authorId) return;
  await Comments.create(
    { orgId, entityType: 'finding', entityId: id, authorId, text, photoKeys, madeAt },
    { transaction: call.transaction },
  );
  await updateRecord(
    call,
    'finding',
    finding,
    { progress: 'open', closedAt: null, closedBy: null, closingNote: '', evidenceKeys: [] },
    'reopened',
  );
}
