import { chileDay, NOTICE_DAYS, type PpeReplacement } from '@treile/domain';
import type { Scope } from '../../services/context';
import { sql } from '../../services/sql';

/** SQL for each active worker's latest delivery of each item. */
export const ITEMS_IN_USE = `SELECT latest.*, org_id, company_id, workers.name AS worker_name FROM (
    SELECT DISTINCT ON (worker_id, item.name COLLATE "C") id, worker_id, item.name, certification, state = 'signed' AS signed,
      (chile_day(delivered_at) + make_interval(months => item."replaceMonths"))::date AS due_on
    FROM ppe_deliveries, jsonb_to_recordset(items) AS item(name text, certification text, "replaceMonths" int)
    WHERE company_id = ANY($companyIds) AND superseded_at IS NULL
    ORDER BY worker_id, item.name COLLATE "C", delivered_at DESC
  ) AS latest JOIN workers ON workers.id = worker_id WHERE active`;

/** SQL for those of them whose interval has run out or soon will. */
export const REPLACEMENTS_DUE = `SELECT id || '/' || name AS id, company_id AS "companyId", worker_id AS "workerId",
    worker_name AS "workerName", name, due_on AS "dueOn"
  FROM (${ITEMS_IN_USE}) AS item WHERE due_on <= $today::date + ${NOTICE_DAYS}`;

export function replacementsDue(scope: Scope, companyId: string): Promise<PpeReplacement[]> {
  return sql(scope, `${REPLACEMENTS_DUE} AND org_id = $orgId ORDER BY due_on, worker_name`, {
    orgId: scope.orgId,
    companyIds: [companyId],
    today: chileDay(),
  });
}
