import type { Answer } from '@treile/domain';
import { Audits, type AuditRow } from '../../database/models';
import type { Work } from '../../services/context';
import { findOwned } from '../../services/records';
import { restateFindings, type RaisedFinding } from '../findings/raise';
import { answersOf } from './queries';

export function originOf({ rootId }: AuditRow, itemId: string): string {
  return `${rootId}/${itemId}`;
}

export function findingsOf(audit: AuditRow, answers: Answer[]): RaisedFinding[] {
  const texts = new Map(audit.items.map((item) => [item.id, item.text]));
  return answers.flatMap(({ itemId, note, photoKeys, finding }) => {
    const requirement = texts.get(itemId) ?? '';
    const source = {
      companyId: audit.companyId,
      siteId: audit.siteId,
      sourceType: 'audit' as const,
      sourceId: audit.id,
    };
    return finding
      ? {
          ...finding,
          ...source,
          origin: originOf(audit, itemId),
          description: note || requirement,
          requirement,
          photoKeys,
        }
      : [];
  });
}

/** The findings of the signed version that this audit follows. */
export async function inheritedFindings(work: Work, { previousId }: AuditRow): Promise<RaisedFinding[]> {
  if (!previousId) return [];
  const previous = await findOwned(work, Audits, previousId);
  return findingsOf(previous, await answersOf(work, previous));
}

/** A draft changes only its own findings. Inherited ones stand as signed until the new version is signed too. */
export function restateOwnFindings(
  work: Work,
  inherited: RaisedFinding[],
  before: RaisedFinding[],
  after: RaisedFinding[],
): Promise<void> {
  const inheritedIds = new Set(inherited.map(({ id }) => id));
  const isOwn = ({ id }: RaisedFinding): boolean => !inheritedIds.has(id);
  return restateFindings(work, before.filter(isOwn), after.filter(isOwn));
}

export async function carryFindingsOver(work: Work, audit: AuditRow, answers: Answer[]): Promise<void> {
  const inherited = await inheritedFindings(work, audit);
  const inheritedIds = new Set(inherited.map(({ id }) => id));
  await restateFindings(
    work,
    inherited,
    findingsOf(audit, answers).filter(({ id }) => inheritedIds.has(id)),
  );
}
