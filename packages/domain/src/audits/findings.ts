import type { RaisedFinding } from '../findings';
import type { Answer, Audit } from './audit';

export type AuditFindingSource = Pick<Audit, 'id' | 'rootId' | 'companyId' | 'siteId' | 'items'>;

export function auditOrigin({ rootId }: AuditFindingSource, itemId: string): string {
  return `${rootId}/${itemId}`;
}

/** The findings that these answers of an audit raise. */
export function auditFindings(audit: AuditFindingSource, answers: Answer[]): RaisedFinding[] {
  const { id: sourceId, companyId, siteId } = audit;
  return answers.flatMap(({ itemId, note, photoKeys, finding }) => {
    if (!finding) return [];
    const requirement = audit.items.find((item) => item.id === itemId)?.text ?? '';
    const source = { companyId, siteId, sourceType: 'audit' as const, sourceId, origin: auditOrigin(audit, itemId) };
    return { ...finding, ...source, description: note || `No cumple: ${requirement}`, requirement, photoKeys };
  });
}
