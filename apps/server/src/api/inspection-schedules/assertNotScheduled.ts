import { InspectionSchedules } from '../../database/models';
import type { Scope } from '../../services/context';
import { problems } from '../../services/problem';
import { findAllOwned } from '../../services/records';

/** Throws a 409 with `message` if an active recurring inspection has this `reference`. */
export async function assertNotScheduled(
  scope: Scope,
  reference: { siteId: string } | { templateId: string },
  message: string,
): Promise<void> {
  const [schedule] = await findAllOwned(scope, InspectionSchedules, {
    where: { ...reference, archivedAt: null },
    limit: 1,
  });
  if (schedule) throw problems.conflict('in_use', message);
}
