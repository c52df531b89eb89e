import { chileDay, NOTICE_DAYS, type PpeReplacement } from '@treile/domain';
import type { Scope } from '../../services/context';
import { sql } from '../../services/sql';

/** SQL for each item that an active worker has, where its interval has run out or soon will. */
export const REPLACEMENTS_DUE = `SELECT delivery_id || '/' || item.name AS id, item.company_id AS "companyId", worker_id AS "workerId",
    workers.name AS "workerName", item.name, due_on AS "dueOn"
  FROM ppe_in_use AS item JOIN workers ON workers.id = worker_id
  WHERE item.company_id = ANY($companyIds) AND active AND due_on <= $today::date + ${NOTICE_DAYS}`;

export function replacementsDue(scope: Scope, companyId: string): Promise<PpeReplacement[]> {
  return sql(scope, `${REPLACEMENTS_DUE} AND org_id = $orgId ORDER BY due_on, workers.name`, {
    orgId: scope.orgId,
    companyIds: [companyId],
    today: chileDay(),
  });
}
