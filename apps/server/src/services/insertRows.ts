import type { CreationAttributes, Model, ModelStatic } from 'sequelize';
import type { Scope } from './context';
import { sql } from './sql';

type ColumnValues = Record<string, unknown>;

function mapToColumns(table: ModelStatic<Model>, row: ColumnValues): ColumnValues {
  const columnValues: ColumnValues = {};
  for (const [name, { field = name, defaultValue }] of Object.entries(table.getAttributes())) {
    columnValues[field] = row[name] ?? (typeof defaultValue === 'function' ? defaultValue() : defaultValue);
  }
  return columnValues;
}

/**
 * Inserts `rows` in one statement, with the model's defaults. Unlike `bulkCreate`, it builds no model instances.
 * `trailingSql` is an ON CONFLICT or RETURNING clause.
 */
export async function insertRows<Row extends Model>(
  scope: Scope,
  table: ModelStatic<Row>,
  rows: CreationAttributes<Row>[],
  trailingSql = '',
): Promise<{ id: string }[]> {
  const records = rows.map((row) => mapToColumns(table, row));
  if (!records[0]) return [];
  const columnList = Object.keys(records[0])
    .map((column) => `"${column}"`)
    .join(', ');
  return sql(
    scope,
    `INSERT INTO ${table.tableName} (${columnList})
     SELECT ${columnList} FROM jsonb_populate_recordset(NULL::${table.tableName}, $records) ${trailingSql}`,
    { records: JSON.stringify(records) },
  );
}
