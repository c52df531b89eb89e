import { attentionKinds, chileDay, type AttentionGroup, type AttentionLine } from '@treile/domain';
import { Companies } from '../../database/models';
import type { Call } from '../../services/context';
import { findAllOwned, groupBy } from '../../services/records';
import { sql } from '../../services/sql';
import { listAttentionSources } from './attentionSources';

const LINES_PER_KIND = 10;

function buildAttentionQuery(call: Call): string {
  const selects = listAttentionSources(call).map(
    ({
      kind,
      label,
      query,
    }) => `SELECT '${kind}' AS kind, ${label ? `'${label}'` : 'NULL'}::text AS label, company_id, title, path,
        due_on::date AS "dueOn", due_at::timestamptz AS "dueAt"
      FROM (${query}) AS line (company_id, title, path, due_on, due_at) WHERE company_id = ANY($companyIds)`,
  );
  return selects.join(' UNION ALL ');
}

export async function attentionFor(call: Call, companyId: string): Promise<AttentionGroup[]> {
  const rows = await sql<AttentionLine & { count: number }>(
    call,
    `SELECT kind, left(title, 160) AS title, label, path, "dueOn", to_json("dueAt" AT TIME ZONE 'UTC') #>> '{}' || 'Z' AS "dueAt", count::int FROM (
       SELECT *, count(*) OVER (PARTITION BY kind), row_number() OVER (PARTITION BY kind ORDER BY "dueAt", "dueOn", label, path COLLATE "C")
       FROM (${buildAttentionQuery(call)}) AS lines
     ) AS ranked WHERE row_number <= ${LINES_PER_KIND} ORDER BY array_position($kinds, kind), row_number`,
    { companyIds: [companyId], today: chileDay(), kinds: Object.keys(attentionKinds) },
  );
  return [...groupBy(rows, ({ kind }) => kind)].map(([kind, lines]) => ({
    kind,
    count: lines[0]?.count ?? 0,
    lines: lines.map(({ count: _count, ...line }) => line),
  }));
}

/** By company id. A company with nothing waiting is left out. */
export async function attentionCounts(call: Call): Promise<Record<string, number>> {
  const companyIds = (await findAllOwned(call, Companies, { attributes: ['id'] })).map(({ id }) => id);
  const rows = await sql<{ id: string; count: number }>(
    call,
    `SELECT company_id AS id, count(*)::int FROM (${buildAttentionQuery(call)}) AS lines GROUP BY company_id`,
    { companyIds, today: chileDay() },
  );
  return Object.fromEntries(rows.map(({ id, count }) => [id, count]));
}
