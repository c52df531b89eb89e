import {
  BRIEFING_PARTS,
  riskFinder,
  type InformedQuery,
  type InformedWorker,
  type NoticeStanding,
  type Page,
  type Post,
  type PublishedMatrix,
} from '@treile/domain';
import { RiskNotices, Workers } from '../../database/models';
import type { Arguments } from '../../http/endpoint';
import type { Call, Scope } from '../../services/context';
import { listPage } from '../../services/listPage';
import { findAllOwned, pick } from '../../services/records';
import { sql } from '../../services/sql';
import { publishedMatrices } from '../iper-matrices/published';

/** Active workers who share a post and were told the same. */
interface Cohort extends Post {
  count: number;
  /** Joined by commas. */
  workerIds: string;
  basis: string | null;
  pickedIds: string[] | null;
  complete: boolean | null;
}

export type JudgedCohort = Cohort & { standing: NoticeStanding; named: boolean };

/** Judges each cohort once, however many workers it has. Only a signed notice counts. */
export async function noticeCoverage(
  scope: Scope,
  companyId: string,
  published: Promise<PublishedMatrix[]>,
): Promise<JudgedCohort[]> {
  const [matrices, cohorts] = await Promise.all([
    published,
    sql<Cohort>(
      scope,
      `SELECT position, site_id AS "siteId", basis, picked_ids AS "pickedIds", complete, count(*)::int, string_agg(id::text, ',') AS "workerIds"
       FROM workers LEFT JOIN (
         SELECT DISTINCT ON (worker_id) worker_id, basis, picked_ids, '' NOT IN (${BRIEFING_PARTS.join()}) AS complete
         FROM risk_notices WHERE company_id = $companyId AND state = 'signed' ORDER BY worker_id, signed_at DESC
       ) AS latest ON worker_id = id
       WHERE org_id = $orgId AND company_id = $companyId AND active GROUP BY 1, 2, 3, 4, 5`,
      { orgId: scope.orgId, companyId },
    ),
  ]);
  const risksFor = riskFinder(matrices);
  return cohorts.map((cohort) => {
    const { basis, named } = risksFor(cohort, cohort.pickedIds ?? []);
    return { ...cohort, named, standing: !cohort.basis ? 'missing' : cohort.basis === basis ? 'current' : 'outdated' };
  });
}

export async function listInformed(call: Call, { input }: Arguments<InformedQuery>): Promise<Page<InformedWorker>> {
  const { companyId } = input;
  const cohorts = await noticeCoverage(call, companyId, publishedMatrices(call, companyId));
  const unsigned = await findAllOwned(call, RiskNotices, {
    where: { companyId, state: 'pending_signatures' },
    attributes: ['workerId'],
    raw: true,
  });
  const standings = new Map<string, NoticeStanding>([
    ...cohorts.flatMap(({ workerIds, standing }) => workerIds.split(',').map((id) => [id, standing] as const)),
    ...unsigned.map(({ workerId }) => [workerId, 'pending'] as const),
  ]);
  return listPage(call, Workers, input, {
    equal: { active: true },
    where: input.standing ? [{ id: [...standings.keys()].filter((id) => standings.get(id) === input.standing) }] : [],
    foldedSearch: 'search',
    sorts: { name: 'fold(name)' },
    defaultSort: 'name',
    async present(rows) {
      const notices = await findAllOwned(call, RiskNotices, {
        where: { workerId: rows.map(({ id }) => id) },
        attributes: ['id', 'workerId'],
        order: ['signedAt'],
        raw: true,
      });
      return rows.map((row) => ({
        ...pick(row, ['id', 'name', 'position', 'siteId']),
        standing: standings.get(row.id) ?? 'missing',
        noticeId: notices.findLast(({ workerId }) => workerId === row.id)?.id ?? null,
      }));
    },
  });
}
