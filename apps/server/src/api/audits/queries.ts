import {
  answersByItem,
  auditContent,
  auditPartyIds,
  type Answer,
  type Audit,
  type AuditContent,
  type AuditQuery,
  type AuditSummary,
  type Page,
  type SignableAudit,
} from '@treile/domain';
import { Op } from 'sequelize';
import { AuditAnswers, Audits, type AuditRow } from '../../database/models';
import type { Arguments } from '../../http/endpoint';
import type { Scope } from '../../services/context';
import { listPage, withinDays } from '../../services/listPage';
import { findAllOwned, findOwned, groupBy, pick } from '../../services/records';
import { lookUpParties } from '../../services/signing/parties';
import { proofsOf, signedContent } from '../../services/signing/proofs';

const RECENT_SIGNED_IN_PACK = 20;

export function summarize(audit: AuditRow): AuditSummary {
  return {
    ...pick(audit, ['id', 'companyId', 'siteId', 'templateId', 'type', 'title', 'subject', 'state', 'auditorId']),
    ...pick(audit, ['itemCount', 'answeredCount', 'failCount', 'compliancePct', 'startedAt', 'signedAt']),
    ...pick(audit, ['version', 'rootId', 'previousId', 'scheduleId', 'scheduledFor', 'supersededAt', 'archivedAt']),
  };
}

async function answersByAudit({ transaction }: Scope, auditIds: string[]): Promise<(audit: AuditRow) => Answer[]> {
  const rows = await AuditAnswers.findAll({ where: { auditId: auditIds }, raw: true, transaction });
  const rowsOf = groupBy(rows, (row) => row.auditId);
  return ({ id, items }) => {
    const byItem = answersByItem(
      (rowsOf.get(id) ?? []).map((row) => pick(row, ['itemId', 'result', 'note', 'photoKeys', 'finding'])),
    );
    return items.flatMap((item) => byItem.get(item.id) ?? []);
  };
}

/** In the order of the checklist. */
export async function answersOf(scope: Scope, audit: AuditRow): Promise<Answer[]> {
  return (await answersByAudit(scope, [audit.id]))(audit);
}

async function presentAudits(scope: Scope, rows: AuditRow[]): Promise<Audit[]> {
  const signedIds = rows.filter((row) => row.state === 'signed').map(({ id }) => id);
  const [answers, proofs, successors] = await Promise.all([
    answersByAudit(
      scope,
      rows.map(({ id }) => id),
    ),
    proofsOf(scope, signedIds),
    signedIds.length > 0
      ? findAllOwned(scope, Audits, { where: { previousId: signedIds }, attributes: ['id', 'previousId'] })
      : [],
  ]);
  return rows.map((row) => {
    const proof = proofs.get(row.id) ?? null;
    return {
      ...summarize(row),
      items: row.items,
      answers: answers(row),
      nextId: successors.find((successor) => successor.previousId === row.id)?.id ?? null,
      signatureKey: proof?.signatures[0]?.signatureKey ?? null,
      pdfKey: proof?.pdfKey ?? null,
      proof,
    };
  });
}

export async function currentContent(scope: Scope, audit: SignableAudit): Promise<AuditContent> {
  return auditContent(audit, await lookUpParties(scope, auditPartyIds(audit)));
}

export async function readAudit(scope: Scope, { id }: { id: string }): Promise<Audit & { content: AuditContent }> {
  const [audit] = (await presentAudits(scope, [await findOwned(scope, Audits, id)])) as [Audit];
  return {
    ...audit,
    content: audit.proof ? await signedContent(scope, audit.proof) : await currentContent(scope, audit),
  };
}

/** Every unsigned audit and the latest signed ones. */
export async function auditsForTheField(scope: Scope, companyId: string): Promise<Audit[]> {
  const [unsigned, signed] = await Promise.all([
    findAllOwned(scope, Audits, { where: { companyId, state: { [Op.ne]: 'signed' } } }),
    findAllOwned(scope, Audits, {
      where: { companyId, state: 'signed', archivedAt: null },
      order: [['signedAt', 'DESC']],
      limit: RECENT_SIGNED_IN_PACK,
    }),
  ]);
  return presentAudits(scope, [...unsigned, ...signed]);
}

export function listAudits(scope: Scope, { input }: Arguments<AuditQuery>): Promise<Page<AuditSummary>> {
  return listPage(scope, Audits, input, {
    equal: pick(input, ['type', 'state', 'siteId']),
    where: withinDays('period_day', input),
    search: "title || ' ' || subject",
    sorts: {
      startedAt: 'started_at',
      title: 'fold(title)',
      state: 'state',
      compliancePct: 'coalesce(compliance_pct, -1)',
      failCount: 'fail_count',
    },
    defaultSort: '-startedAt',
    exclude: ['items'],
    present: (rows) => rows.map(summarize),
  });
}
