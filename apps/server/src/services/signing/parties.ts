import type { PartyLookup } from '@treile/domain';
import type { Scope } from '../context';
import { sql } from '../sql';

/** The present names of the companies, sites and people that a record's content mentions. */
export async function lookUpParties(scope: Scope, ids: string[]): Promise<PartyLookup> {
  const rows = await sql<{ id: string; name: string; rut: string | null }>(
    scope,
    `SELECT id, name, rut FROM (
       SELECT id, org_id, name, rut FROM companies
       UNION ALL SELECT id, org_id, name, rut FROM workers
       UNION ALL SELECT id, org_id, name, NULL FROM sites
       UNION ALL SELECT id, org_id, name, NULL FROM users
     ) AS parties WHERE org_id = $orgId AND id = ANY($ids)`,
    { orgId: scope.orgId, ids },
  );
  const parties = new Map(rows.map(({ id, name, rut }) => [id, rut ? { name, rut } : { name }]));
  return (id) => parties.get(id);
}

export async function lookUpNames(scope: Scope, ids: (string | null)[]): Promise<(id: string | null) => string> {
  const lookUp = await lookUpParties(
    scope,
    [...new Set(ids)].filter((id) => id !== null),
  );
  return (id) => lookUp(id ?? '')?.name ?? '';
}
