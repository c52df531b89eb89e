import type { PublishedMatrix } from '@treile/domain';
import type { Scope } from '../../services/context';
import { pick } from '../../services/records';
import { sql } from '../../services/sql';

/** SQL that pairs each `matrix` in use with its `last` published version. It ends inside a WHERE. */
export const LAST_PUBLISHED = `iper_matrices AS matrix JOIN iper_versions AS last
  ON last.matrix_id = matrix.id AND last.version = matrix.version - 1 WHERE matrix.archived_at IS NULL`;

export async function publishedMatrices(scope: Scope, companyId: string): Promise<PublishedMatrix[]> {
  const matrices = await sql<PublishedMatrix>(
    scope,
    `SELECT matrix.id, matrix.company_id AS "companyId", last.site_id AS "siteId", last.name, last.id AS "versionId", last.version,
       published_at AS "publishedAt", chile_day(published_at) AS "publishedOn", coalesce(review_on, chile_day(published_at) + 365) AS "reviewOn", rows
     FROM ${LAST_PUBLISHED} AND matrix.org_id = $orgId AND matrix.company_id = $companyId ORDER BY matrix.created_at`,
    { orgId: scope.orgId, companyId },
  );
  return matrices.map((matrix) => ({
    ...matrix,
    publishedAt: new Date(matrix.publishedAt).toISOString(),
    rows: matrix.rows.map((row) =>
      pick(row, [
        'id',
        'task',
        'jobPosition',
        'hazard',
        'risk',
        'controls',
        'value',
        'level',
        'family',
        'controlKind',
        'note',
      ]),
    ),
  }));
}
