import { randomUUID } from 'node:crypto';
import { chileDay, counted, nextVersionOf, type SignInput } from '@treile/domain';
import { Audits, type AuditRow } from '../../database/models';
import type { Arguments } from '../../http/endpoint';
import type { WriteCall } from '../../services/context';
import { problems } from '../../services/problem';
import { lockOwned, onDuplicate, setArchived } from '../../services/records';
import { signAsUser } from '../../services/signing/signAsUser';
import { countInspection } from '../inspection-schedules/schedules';
import { lockDraft } from './drafts';
import { carryFindingsOver } from './findings';
import { answersOf, currentContent, summarize } from './queries';
import { auditReport } from './report';
import { storeAnswers } from './saveAnswers';

async function lockSigned(call: WriteCall, id: string): Promise<AuditRow> {
  const audit = await lockOwned(call, Audits, id);
  if (audit.state !== 'signed') throw problems.conflict('not_signed', 'La auditoría aún no está firmada.');
  return audit;
}

export async function signAudit(call: WriteCall, { id, input }: Arguments<SignInput>): Promise<void> {
  const { transaction, deviceAt } = call;
  const audit = await lockDraft(call, id);
  const unanswered = audit.itemCount - audit.answeredCount;
  if (unanswered > 0)
    throw problems.conflict(
      'unanswered',
      `Para firmar, responda ${counted(unanswered, 'ítem pendiente', 'ítems pendientes')}.`,
    );
  const answers = await answersOf(call, audit);
  const current = await currentContent(call, { ...summarize(audit), items: audit.items, answers });
  await signAsUser(
    call,
    { signable: auditReport, record: audit, current, capacity: 'Responsable de la auditoría' },
    input,
  );
  await audit.update(
    { state: 'signed', signedAt: deviceAt, periodDay: audit.periodDay ?? chileDay(deviceAt) },
    { transaction },
  );
  await countInspection(call, audit);
  if (!audit.previousId) return;
  await Audits.update({ supersededAt: deviceAt }, { where: { id: audit.previousId }, transaction });
  await carryFindingsOver(call, audit, answers);
}

export async function startVersion(call: WriteCall, { id, input }: Arguments<{ id?: string }>): Promise<string> {
  const signed = await lockSigned(call, id);
  const draft = nextVersionOf(summarize(signed), input.id ?? randomUUID(), call.user.id);
  await Audits.create(
    { ...draft, orgId: call.orgId, items: signed.items, periodDay: signed.periodDay },
    { transaction: call.transaction },
  ).catch(onDuplicate('previousId', 'Esta auditoría ya tiene una versión más reciente.'));
  await storeAnswers(call, draft.id, await answersOf(call, signed));
  for (const auditId of [id, draft.id])
    call.log('audit', auditId, 'versioned', { version: draft.version, previousId: id, nextId: draft.id });
  return draft.id;
}

export async function archiveAudit(call: WriteCall, { id, input }: Arguments<{ archived: boolean }>): Promise<void> {
  await setArchived(call, 'audit', await lockSigned(call, id), input.archived);
}
