import { auditFindings, type Answer, type RaisedFinding } from '@treile/domain';
import { Audits, type AuditRow } from '../../database/models';
import type { Work } from '../../services/context';
import { findOwned } from '../../services/records';
import { restateFindings } from '../findings/raise';
import { answersOf } from './queries';

/** The findings of the signed version that this audit follows. */
export async function inheritedFindings(work: Work, { previousId }: AuditRow): Promise<RaisedFinding[]> {
  if (!previousId) return [];
  const previous = await findOwned(work, Audits, previousId);
  return auditFindings(previous, await answersOf(work, previous));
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
    auditFindings(audit, answers).filter(({ id }) => inheritedIds.has(id)),
  );
}
