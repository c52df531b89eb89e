import { chileDay, NOTICE_DAYS, type PpeReplacement } from '@treile/domain';
import type { Scope } from '../../services/context';
import { sql } from '../../services/sql';

/** SQL for each active worker's latest delivery of each item, where its interval has run out or soon will. */
export const REPLACEMENTS_DUE = `SELECT latest.id || '/' || latest.name AS id, company_id AS "companyId", worker_id AS "workerId",
    workers.name AS "workerName", latest.name, due_on AS "dueOn"
  FROM (
    SELECT DISTINCT ON (worker_id, item.name) id, worker_id, item.name,
      (chile_day(delivered_at) + make_interval(months => item."replaceMonths"))::date AS due_on
    FROM ppe_deliveries, jsonb_to_recordset(items) AS item(name text, "replaceMonths" int)
    WHERE company_id = ANY($companyIds) AND superseded_at IS NULL
    ORDER BY worker_id, item.name, delivered_at DESC
  ) AS latest JOIN workers ON workers.id = worker_id
  WHERE active AND due_on <= $today::date + ${NOTICE_DAYS}`;

export function replacementsDue(scope: Scope, companyId: string): Promise<PpeReplacement[]> {
  return sql(scope, `${REPLACEMENTS_DUE} AND org_id = $orgId ORDER BY due_on, workers.name`, {
    orgId: scope.orgId,
    companyIds: [companyId],
    today: chileDay(),
  });
}
