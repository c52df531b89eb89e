import { isDeepStrictEqual } from 'node:util';
import type { EntityType, Instant } from '@treile/domain';
import {
  Op,
  Transaction,
  UniqueConstraintError,
  type Attributes,
  type CreationAttributes,
  type FindOptions,
  type Model,
  type ModelStatic,
} from 'sequelize';
import { TimelineEntries } from '../database/models';
import type { Scope, Work } from './context';
import { problems } from './problem';
import { sql } from './sql';

export type OwnedRow = Model & { id: string; orgId: string };

/** The organization's rows that match `options`. */
export function findAllOwned<Row extends OwnedRow>(
  { orgId, transaction }: Scope,
  table: ModelStatic<Row>,
  options: FindOptions<Attributes<Row>> = {},
): Promise<Row[]> {
  return table.findAll({
    ...options,
    where: { [Op.and]: [{ orgId }, options.where ?? {}] },
    transaction,
  } as FindOptions);
}

/** Another organization's record is a 404, like one that does not exist. */
export async function findOwned<Row extends OwnedRow>(
  scope: Scope,
  table: ModelStatic<Row>,
  id: string,
  options: FindOptions<Attributes<Row>> = {},
): Promise<Row> {
  const [row] = await findAllOwned(scope, table, {
    ...options,
    where: { [Op.and]: [{ id }, options.where ?? {}] },
  } as FindOptions);
  if (!row) throw problems.notFound();
  return row;
}

/** Like `findOwned`, and other writers of the record wait until this one commits. */
export function lockOwned<Row extends OwnedRow>(
  work: Work,
  table: ModelStatic<Row>,
  id: string,
  options: FindOptions<Attributes<Row>> = {},
): Promise<Row> {
  return findOwned(work, table, id, { ...options, lock: Transaction.LOCK.NO_KEY_UPDATE });
}

/** Throws a 404 unless every id in `ids` is a row of the organization, and of `companyId` if given. Empty ids are skipped. */
export async function assertOwned<Row extends OwnedRow>(
  scope: Scope,
  table: ModelStatic<Row>,
  ids: (string | null | undefined)[],
  { companyId }: { companyId?: string } = {},
): Promise<void> {
  const distinctIds = [...new Set(ids)].filter(Boolean);
  if (distinctIds.length === 0) return;
  const rows = await sql(
    scope,
    `SELECT FROM ${table.tableName} WHERE id = ANY($distinctIds) AND org_id = $orgId ${companyId ? 'AND company_id = $companyId' : ''}`,
    { distinctIds, orgId: scope.orgId, companyId },
  );
  if (rows.length < distinctIds.length) throw problems.notFound();
}

/** Devices choose ids, and a party's earlier names are looked up by id: no record may take on another's history. */
async function assertNoHistory({ orgId, transaction }: Scope, entityId: string): Promise<void> {
  if (await TimelineEntries.count({ where: { orgId, entityId }, transaction })) throw problems.duplicate();
}

/** `unlogged` names values that stay out of the permanent chain. */
export async function createRecord<Row extends OwnedRow>(
  work: Work,
  entityType: EntityType,
  table: ModelStatic<Row>,
  values: Omit<CreationAttributes<Row>, 'orgId'>,
  unlogged: string[] = [],
): Promise<Row> {
  if (values.id) await assertNoHistory(work, values.id);
  const row = await table.create({ ...values, orgId: work.orgId } as unknown as CreationAttributes<Row>, {
    transaction: work.transaction,
  });
  const after = Object.fromEntries(Object.entries(values).filter(([name]) => !unlogged.includes(name)));
  work.log(entityType, row.id, 'created', { after });
  return row;
}

/** Saves and logs the values that differ. Returns whether there were any. */
export async function updateRecord<Row extends OwnedRow>(
  work: Work,
  entityType: EntityType,
  row: Row,
  values: Partial<Attributes<Row>>,
  action = 'updated',
): Promise<boolean> {
  const changes = Object.entries(values).filter(
    ([name, value]) => value !== undefined && !isDeepStrictEqual(value, row.get(name)),
  );
  if (changes.length === 0) return false;
  const before = Object.fromEntries(changes.map(([name]) => [name, row.get(name)]));
  const after = Object.fromEntries(changes);
  await row.update(after, { transaction: work.transaction });
  work.log(entityType, row.id, action, { before, after });
  return true;
}

export async function setArchived(
  work: Work,
  entityType: EntityType,
  row: OwnedRow & { archivedAt: Instant | null },
  archived: boolean,
): Promise<void> {
  if (archived === (row.archivedAt !== null)) return;
  await updateRecord(
    work,
    entityType,
    row,
    { archivedAt: archived ? work.deviceAt : null },
    archived ? 'archived' : 'unarchived',
  );
}

/** The operation behind `POST /x/:id/archive`, for a record that may be archived in any state. */
export function archiving<Row extends OwnedRow & { archivedAt: Instant | null }>(
  entityType: EntityType,
  table: ModelStatic<Row>,
) {
  return async (work: Work, { id, input }: { id: string; input: { archived: boolean } }): Promise<void> =>
    setArchived(work, entityType, await lockOwned(work, table, id), input.archived);
}

/** For `.catch`: turns a broken unique rule into a message at `field`. */
export function onDuplicate(field: string, message: string): (error: unknown) => never {
  return (error) => {
    throw error instanceof UniqueConstraintError && !('id' in error.fields)
      ? problems.duplicate(message, field)
      : error;
  };
}

export function pick<Source, Key extends keyof Source>(source: Source, keys: readonly Key[]): Pick<Source, Key> {
  return Object.fromEntries(keys.map((key) => [key, source[key]])) as Pick<Source, Key>;
}

export function groupBy<Item, Key>(items: Item[], keyOf: (item: Item) => Key): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const key = keyOf(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}
