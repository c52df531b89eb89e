import { chileDay, dashboardQuerySchema, lastTwelveMonths, type Dashboard, type DashboardQuery } from '@treile/domain';
import { read, type Arguments } from '../../http/endpoint';
import type { Call } from '../../services/context';
import { problems } from '../../services/problem';
import { sql } from '../../services/sql';
import { findCompany } from '../companies/queries';
import type { ApiModule } from '../module';

async function readDashboard(call: Call, { input }: Arguments<DashboardQuery>): Promise<Dashboard | undefined> {
  await findCompany(call, input.companyId);
  const today = chileDay();
  const query = { ...lastTwelveMonths(today), ...input, today };
  if (query.from > query.to) throw problems.invalid('El período termina antes de empezar.', 'to');
  const [dashboard] = await sql<Dashboard>(
    call,
    `SELECT $from::date AS from, $to::date AS to, * FROM
       (SELECT coalesce(round(avg(compliance_pct)::numeric, 2), 0)::float AS "auditCompliancePct", count(*)::int AS "signedAudits"
        FROM audits WHERE company_id = $companyId AND state = 'signed' AND superseded_at IS NULL
          AND period_day BETWEEN $from AND $to) AS signed,
       (SELECT count(*)::int AS "unsignedAudits" FROM audits WHERE company_id = $companyId AND state <> 'signed') AS unsigned,
       (SELECT count(*)::int AS "openActions", (count(*) FILTER (WHERE due_date < $today))::int AS "overdueActions",
          min(due_date) FILTER (WHERE due_date < $today) AS "oldestOverdueOn"
        FROM findings WHERE company_id = $companyId AND progress <> 'closed' AND withdrawn_at IS NULL) AS actions`,
    query,
  );
  return dashboard;
}

export const dashboard: ApiModule = {
  routes: [
    read({ path: '/dashboard', permission: 'dashboard.read', schema: dashboardQuerySchema, run: readDashboard }),
  ],
};
