import { addDays, CHILE_TIME_ZONE, chileDay, NOTICE_DAYS, type PpeReplacement } from '@treile/domain';
import type { Scope } from '../../services/context';
import { sql } from '../../services/sql';

/** Each active worker's latest delivery of each item, where its interval has run out or soon will. */
export function replacementsDue(scope: Scope, companyId: string): Promise<PpeReplacement[]> {
  return sql(
    scope,
    `SELECT latest.id || '/' || latest.name AS id, worker_id AS "workerId", workers.name AS "workerName", latest.name, due_on AS "dueOn"
     FROM (
       SELECT DISTINCT ON (worker_id, item.name) id, worker_id, item.name,
         ((delivered_at AT TIME ZONE '${CHILE_TIME_ZONE}') + make_interval(months => item."replaceMonths"))::date AS due_on
       FROM ppe_deliveries, jsonb_to_recordset(items) AS item(name text, "replaceMonths" int)
       WHERE org_id = $orgId AND company_id = $companyId AND superseded_at IS NULL
       ORDER BY worker_id, item.name, delivered_at DESC
     ) AS latest JOIN workers ON workers.id = worker_id
     WHERE active AND due_on <= $horizon ORDER BY due_on, workers.name`,
    { orgId: scope.orgId, companyId, horizon: addDays(chileDay(), NOTICE_DAYS) },
  );
}
