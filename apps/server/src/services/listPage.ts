import { isId, limits, searchWords, type ListQuery, type Page, type Period } from '@treile/domain';
import { literal, Op, where, type Attributes, type FindOptions, type ModelStatic, type WhereOptions } from 'sequelize';
import { Companies } from '../database/models';
import type { Scope } from './context';
import { problems } from './problem';
import { assertOwned, findAllOwned, type OwnedRow } from './records';

interface Listing<Row extends OwnedRow, Item> {
  /** Columns that must equal a value. Those whose value is undefined are not filtered. */
  equal?: Partial<Attributes<Row>>;
  where?: WhereOptions<Attributes<Row>>[];
  /** SQL for the text that `q` searches. */
  search?: string;
  /** In its place, a column that holds that text already folded. */
  foldedSearch?: string;
  /** SQL, never null, for each sort key. */
  sorts: Record<string, string>;
  defaultSort: string;
  exclude?: (keyof Attributes<Row> & string)[];
  present: (rows: Row[]) => Item[] | Promise<Item[]>;
}

const ID_LENGTH = 36;

function writeCursor(row: OwnedRow): string {
  return row.id + Buffer.from(row.get('sortValue') as string).toString('base64url');
}

function readCursor(cursor: string): [sortValue: string, id: string] {
  const id = cursor.slice(0, ID_LENGTH);
  if (!isId(id)) throw problems.invalid('El cursor no es válido.', 'cursor');
  return [Buffer.from(cursor.slice(ID_LENGTH), 'base64url').toString(), id];
}

/** Conditions on `day`, SQL for a date, for whichever ends of a period are given. */
export function withinDays(day: string, { from, to }: Partial<Period>): WhereOptions[] {
  return [from ? where(literal(day), Op.gte, from) : {}, to ? where(literal(day), Op.lte, to) : {}];
}

/** One page of the organization's rows. `companyId` and `archived` apply where the table has those columns. */
export async function listPage<Row extends OwnedRow, Item>(
  scope: Scope,
  table: ModelStatic<Row>,
  query: ListQuery,
  listing: Listing<Row, Item>,
): Promise<Page<Item>> {
  const { companyId, q = '', cursor, limit = limits.pageSize } = query;
  const sort = query.sort || listing.defaultSort;
  const [direction, onward] = sort.startsWith('-') ? ['DESC', '<'] : ['ASC', '>'];
  const sortSql = new Map(Object.entries(listing.sorts)).get(sort.replace(/^-/, ''));
  if (!sortSql) throw problems.invalid('No se puede ordenar por ese campo.', 'sort');

  const quote = (text: string): string => scope.services.db.escape(text);
  const columns = table.getAttributes();
  const equal = Object.entries({ companyId: 'companyId' in columns ? companyId : undefined, ...listing.equal });
  const searched = listing.foldedSearch ?? (listing.search && `fold(${listing.search})`);
  const conditions = [
    Object.fromEntries(equal.filter(([, value]) => value !== undefined)),
    'archivedAt' in columns && { archivedAt: query.archived ? { [Op.ne]: null } : null },
    ...(listing.where ?? []),
    ...(searched ? searchWords(q) : []).map((word) =>
      literal(`${searched} LIKE ${quote(`%${word.replace(/[\\%_]/g, '\\$&')}%`)}`),
    ),
    cursor && literal(`(${sortSql}, ${table.tableName}.id) ${onward} (${readCursor(cursor).map(quote).join()})`),
  ];
  const rows = await findAllOwned(scope, table, {
    attributes: { include: [[literal(`(${sortSql})::text`), 'sortValue']], exclude: listing.exclude ?? [] },
    where: { [Op.and]: conditions.filter(Boolean) },
    order: literal(`${sortSql} ${direction}, ${table.tableName}.id ${direction}`),
    limit: limit + 1,
  } as FindOptions);
  if (companyId && (rows.length === 0 || !('companyId' in columns))) await assertOwned(scope, Companies, [companyId]);

  const last = rows.length > limit ? rows[limit - 1] : undefined;
  return { items: await listing.present(rows.slice(0, limit)), nextCursor: last ? writeCursor(last) : null };
}
