import type { ChecklistItem } from '../checklists';
import { partiesOf, type PartyLookup, type SignedContent } from '../signing';
import { answersByItem, blankAnswer } from './answers';
import type { Answer, Audit } from './audit';

type Heading =
  'id' | 'version' | 'previousId' | 'companyId' | 'siteId' | 'auditorId' | 'type' | 'title' | 'subject' | 'startedAt';

export type AnsweredItem = ChecklistItem & Omit<Answer, 'itemId'>;
export type AuditFacts = Pick<Audit, Heading> & { items: AnsweredItem[] };
export type AuditContent = SignedContent<AuditFacts>;
export type SignableAudit = Pick<Audit, Heading | 'items' | 'answers'>;

export function auditPartyIds(audit: SignableAudit): string[] {
  const ownerIds = audit.answers.flatMap((answer) => answer.finding?.ownerId ?? []);
  return [...new Set([audit.companyId, audit.siteId, audit.auditorId, ...ownerIds])];
}

export function auditContent(audit: SignableAudit, lookUp: PartyLookup): AuditContent {
  const { id, version, previousId, companyId, siteId, auditorId, type, title, subject, startedAt } = audit;
  const byItem = answersByItem(audit.answers);
  const items = audit.items.map((item): AnsweredItem => {
    const { result, note, photoKeys, finding } = byItem.get(item.id) ?? blankAnswer(item.id);
    return { ...item, result, note, photoKeys, finding };
  });
  return {
    format: 1,
    kind: 'audit',
    facts: { id, version, previousId, companyId, siteId, auditorId, type, title, subject, startedAt, items },
    parties: partiesOf(auditPartyIds(audit), lookUp),
  };
}
