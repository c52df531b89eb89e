import { chileDay, type Day } from '@treile/domain';
import type { Routine } from '../../services/jobs';
import { sql } from '../../services/sql';
import { runWork } from '../../services/timeline/work';

const NEWLY_OVERDUE = `progress <> 'closed' AND withdrawn_at IS NULL AND due_date < $today AND logged_overdue_on IS DISTINCT FROM due_date`;

/** Reads work overdue out from the date. This only writes it in the timeline, once for each deadline. */
export const logOverdueFindings: Routine = {
  name: 'log_overdue_findings',
  match: '1 * * * *',
  async run(services) {
    const today = chileDay();
    const organizations = await sql<{ orgId: string }>(
      { services },
      `SELECT DISTINCT org_id AS "orgId" FROM findings WHERE ${NEWLY_OVERDUE}`,
      { today },
    );
    for (const { orgId } of organizations) {
      await runWork({ services, orgId }, null, async (work) => {
        const findings = await sql<{ id: string; dueDate: Day }>(
          work,
          `UPDATE findings SET logged_overdue_on = due_date WHERE org_id = $orgId AND ${NEWLY_OVERDUE}
           RETURNING id, due_date AS "dueDate"`,
          { orgId, today },
        );
        for (const { id, dueDate } of findings) work.log('finding', id, 'overdue', { dueDate });
      });
    }
  },
};
