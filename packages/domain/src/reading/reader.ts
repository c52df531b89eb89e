import type { ImportMapping, ImportQuestion } from '../imports';

/** How a column's title is recognized, once made `compact`. */
export interface ColumnRule {
  exact: RegExp;
  /** Used only when no title matches exactly. */
  loose?: RegExp;
  /** Rules a column out, by its title or by a title above it. */
  never?: RegExp;
  required?: boolean;
}

/** One row of the file, by field. A field with no column is empty. */
export interface RawRow<Field extends string> {
  row: number;
  cells: Record<Field, string>;
}

export interface Reading<Field extends string, Values> {
  /** Called in the file's order. Gives null for a row that is not data, and throws a `ReadError` for a bad one. */
  read: (raw: RawRow<Field>) => Values | null;
  questions?: ImportQuestion[];
  /** What it settled from the whole file. */
  settled?: ImportMapping;
}

/** What is particular to one kind of import. */
export interface Reader<Field extends string = string, Values = unknown> {
  columns: Record<Field, ColumnRule>;
  begin(rows: RawRow<Field>[], mapping: ImportMapping): Reading<Field, Values>;
}
