import {
  addMonths,
  chileDay,
  REQUIRED_TRAINING_HOURS,
  type Dashboard,
  type ListQuery,
  type Page,
  type TrainingStanding,
} from '@treile/domain';
import { literal } from 'sequelize';
import { Workers } from '../../database/models';
import type { Arguments } from '../../http/endpoint';
import type { Call, Scope } from '../../services/context';
import { listPage } from '../../services/listPage';
import { pick } from '../../services/records';
import { sql } from '../../services/sql';

type Coverage = Pick<Dashboard, 'activeWorkers' | 'trainedWorkers' | 'qualifiedWorkers'>;

/** SQL for each worker who attended anything in the 24 months up to today. */
function standings({ services }: Scope, companyId: string): string {
  const today = chileDay();
  const hours = "round(coalesce(sum(hours) FILTER (WHERE signed AND kind NOT IN ('drill', 'other')), 0) * 60) / 60";
  return `(SELECT worker_id, max(date) AS "lastTrainedOn", ${hours} AS "signedHours",
      max(date) > '${addMonths(today, -12)}' AS has_session, ${hours} >= ${REQUIRED_TRAINING_HOURS} AS has_hours
    FROM attendance WHERE company_id = ${services.db.escape(companyId)} AND date > '${addMonths(today, -24)}' AND date <= '${today}'
    GROUP BY worker_id) AS standing`;
}

export async function trainingCoverage(scope: Scope, companyId: string): Promise<Coverage> {
  const [coverage] = await sql<Coverage>(
    scope,
    `SELECT count(*)::int AS "activeWorkers", (count(*) FILTER (WHERE has_session))::int AS "trainedWorkers",
       (count(*) FILTER (WHERE has_hours))::int AS "qualifiedWorkers"
     FROM workers LEFT JOIN ${standings(scope, companyId)} ON worker_id = workers.id WHERE company_id = $companyId AND active`,
    { companyId },
  );
  return coverage as Coverage;
}

export function listTrainingGaps(
  call: Call,
  { input }: Arguments<ListQuery & { companyId: string; lacks?: 'session' | 'hours' }>,
): Promise<Page<TrainingStanding>> {
  const source = standings(call, input.companyId);
  return listPage(call, Workers, input, {
    equal: { active: true },
    where: [literal(`workers.id NOT IN (SELECT worker_id FROM ${source} WHERE has_${input.lacks ?? 'hours'})`)],
    foldedSearch: 'search',
    sorts: { name: 'fold(name)' },
    defaultSort: 'name',
    async present(rows) {
      const known = await sql<TrainingStanding>(
        call,
        `SELECT worker_id AS id, "lastTrainedOn", "signedHours" FROM ${source} WHERE worker_id = ANY($ids)`,
        { ids: rows.map(({ id }) => id) },
      );
      return rows.map((row) => ({
        ...pick(row, ['id', 'name', 'position']),
        lastTrainedOn: null,
        signedHours: 0,
        ...known.find(({ id }) => id === row.id),
      }));
    },
  });
}
