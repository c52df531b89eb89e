import {
  compareRows,
  rated,
  SUGGESTED_FIELDS,
  type IperMatrix,
  type IperRow,
  type IperVersion,
  type ListQuery,
  type MatrixSummary,
  type MatrixUpdate,
  type Page,
  type Suggestions,
  type VersionSummary,
} from '@treile/domain';
import { Op } from 'sequelize';
import { IperMatrices, IperRows, IperVersions, type MatrixRow } from '../../database/models';
import type { Arguments } from '../../http/endpoint';
import type { Scope } from '../../services/context';
import { listPage } from '../../services/listPage';
import { findAllOwned, findOwned, pick } from '../../services/records';
import { sql } from '../../services/sql';

const VERSION_SUMMARY = ['id', 'version', 'reason', 'publishedBy', 'publishedAt', 'createdAt'] as const;

function summarize(matrix: MatrixRow): MatrixSummary {
  return pick(matrix, [
    'id',
    'companyId',
    'siteId',
    'name',
    'scale',
    'reviewOn',
    'version',
    'counts',
    'updatedAt',
    'archivedAt',
  ]);
}

/** In order. With `since`, only those that changed after that revision. */
export async function rowsOf(scope: Scope, matrix: MatrixRow, since = -1): Promise<IperRow[]> {
  const where = { matrixId: matrix.id, removed: false, revision: { [Op.gt]: since } };
  const stored = await findAllOwned(scope, IperRows, { where, attributes: ['id', 'risk', 'editedAt'], raw: true });
  const byId = new Map(
    stored.map(({ id, risk, editedAt }) => [id, rated({ id, ...risk, editedAt: new Date(editedAt).toISOString() })]),
  );
  return matrix.rowOrder.flatMap((id) => byId.get(id) ?? []);
}

async function present(scope: Scope, matrix: MatrixRow, since?: number): Promise<MatrixUpdate> {
  const versions = await findAllOwned(scope, IperVersions, {
    where: { matrixId: matrix.id },
    attributes: [...VERSION_SUMMARY],
    order: [['version', 'DESC']],
  });
  const record = {
    ...summarize(matrix),
    revision: matrix.revision,
    versions: versions.map((each): VersionSummary => pick(each, VERSION_SUMMARY)),
  };
  const rows = await rowsOf(scope, matrix, since);
  if (since === undefined) return { ...record, rows: rows.map((row, position) => ({ ...row, position })) };
  if (matrix.orderRevision <= since) return { ...record, rows };
  const removed = new Set(
    (
      await findAllOwned(scope, IperRows, {
        where: { matrixId: matrix.id, removed: true },
        attributes: ['id'],
        raw: true,
      })
    ).map(({ id }) => id),
  );
  return { ...record, rows, rowIds: matrix.rowOrder.filter((id) => !removed.has(id)) };
}

export async function readMatrix(
  scope: Scope,
  { id, input }: { id: string; input?: { since?: number } },
): Promise<MatrixUpdate> {
  return present(scope, await findOwned(scope, IperMatrices, id), input?.since);
}

export async function matricesInUse(scope: Scope, companyId: string): Promise<IperMatrix[]> {
  return Promise.all(
    (await findAllOwned(scope, IperMatrices, { where: { companyId, archivedAt: null } })).map((matrix) =>
      present(scope, matrix),
    ),
  );
}

export function listMatrices(scope: Scope, { input }: Arguments<ListQuery>): Promise<Page<MatrixSummary>> {
  return listPage(scope, IperMatrices, input, {
    search: 'name',
    sorts: { name: 'fold(name)', updatedAt: 'updated_at' },
    defaultSort: 'name',
    exclude: ['rowOrder'],
    present: (rows) => rows.map(summarize),
  });
}

export async function readVersion(scope: Scope, { id }: { id: string }): Promise<IperVersion> {
  const version = await findOwned(scope, IperVersions, id);
  const [previous] = await findAllOwned(scope, IperVersions, {
    where: { matrixId: version.matrixId, version: version.version - 1 },
  });
  return {
    ...pick(version, [...VERSION_SUMMARY, 'matrixId', 'companyId', 'siteId', 'name', 'scale', 'rows']),
    changes: previous ? compareRows(previous.rows, version.rows) : [],
  };
}

/** From the organization's latest few thousand rows. */
export function suggestions(scope: Scope): Promise<Suggestions[]> {
  return sql(
    scope,
    `SELECT field AS id, (array_agg(typed ORDER BY uses DESC, typed))[1:300] AS texts FROM (
       SELECT field, risk ->> field AS typed, count(*) AS uses
       FROM (SELECT risk FROM iper_rows WHERE org_id = $orgId AND NOT removed ORDER BY edited_at DESC LIMIT 5000) AS latest,
         unnest($fields::text[]) AS field
       WHERE length(risk ->> field) BETWEEN 1 AND 300 GROUP BY 1, 2
     ) AS counted GROUP BY field`,
    { orgId: scope.orgId, fields: SUGGESTED_FIELDS },
  );
}
