import { randomUUID } from 'node:crypto';
import type { Day, Instant } from '@treile/domain';
import { DataTypes, Model, type ModelAttributeColumnOptions, type ModelStatic, type Sequelize } from 'sequelize';

/** A Sequelize attribute that also carries its TypeScript type, so that a table is declared once. */
class Column<Value, HasDefault extends boolean = false> {
  declare readonly types: { value: Value; hasDefault: HasDefault };

  constructor(readonly options: ModelAttributeColumnOptions) {}

  nullable(): Column<Value | null, true> {
    return new Column({ ...this.options, defaultValue: null });
  }

  default(value: Value | (() => Value)): Column<Value, true> {
    return new Column({ ...this.options, defaultValue: value });
  }

  key(): Column<Value, HasDefault> {
    return new Column({ ...this.options, primaryKey: true });
  }
}

export const column = {
  id: new Column<string>({ type: DataTypes.UUID }),
  ids: new Column<string[]>({ type: DataTypes.ARRAY(DataTypes.UUID) }),
  text: new Column<string>({ type: DataTypes.TEXT }),
  integer: new Column<number>({ type: DataTypes.INTEGER }),
  decimal: new Column<number>({ type: DataTypes.DOUBLE }),
  boolean: new Column<boolean>({ type: DataTypes.BOOLEAN }),
  day: new Column<Day>({ type: DataTypes.DATEONLY }),
  /** Reads as an ISO string, like the API. A query with `raw: true` skips that and gives a Date. */
  instant: new Column<Instant>({ type: DataTypes.DATE }),
  choice: <Value extends string>(): Column<Value> => new Column({ type: DataTypes.TEXT }),
  json: <Value>(): Column<Value> => new Column({ type: DataTypes.JSONB }),
};

export const now = (): Instant => new Date().toISOString();

export const idColumn = column.id.key().default(() => randomUUID());

/** The columns of every record that belongs to an organization. */
export const owned = { id: idColumn, orgId: column.id, createdAt: column.instant.default(now) };

type Columns = Record<string, Pick<Column<unknown, boolean>, 'types' | 'options'>>;
type Values<C extends Columns> = { [Name in keyof C]: C[Name]['types']['value'] };
type Defaulted<C extends Columns> = {
  [Name in keyof C]: C[Name]['types']['hasDefault'] extends true ? Name : never;
}[keyof C];
type NewValues<C extends Columns> = Omit<Values<C>, Defaulted<C>> & Partial<Pick<Values<C>, Defaulted<C>>>;
export type Row<C extends Columns> = Model<Values<C>, NewValues<C>> & Values<C>;

const initializers: ((sequelize: Sequelize) => void)[] = [];

function attribute(name: string, options: ModelAttributeColumnOptions): ModelAttributeColumnOptions {
  if (options.type !== DataTypes.DATE) return { ...options };
  return {
    ...options,
    get(this: Model): Instant | null | undefined {
      const value: Date | Instant | null | undefined = this.getDataValue(name);
      return value instanceof Date ? value.toISOString() : value;
    },
  };
}

/** A model whose SQL alias is its table name, so that SQL fragments can refer to it. */
export function defineTable<C extends Columns>(tableName: string, columns: C): ModelStatic<Row<C>> {
  class Table extends Model {}
  initializers.push((sequelize) => {
    const attributes = Object.entries(columns).map(([name, { options }]) => [name, attribute(name, options)]);
    Table.init(Object.fromEntries(attributes), {
      sequelize,
      tableName,
      modelName: tableName,
      underscored: true,
      timestamps: false,
    });
  });
  return Table as unknown as ModelStatic<Row<C>>;
}

export function bindTables(sequelize: Sequelize): void {
  for (const initialize of initializers) initialize(sequelize);
}
