import { ValidationError } from 'yup';
import { importFields, type ImportKind, type ImportMapping, type ImportPreview, type ImportQuestion } from '../imports';
import { limits } from '../limits';
import { formatNumber } from '../text';
import { compact, ReadError, tidy, type Sheet } from './cells';
import { checklistReader } from './checklist';
import { findHeader, type Header } from './header';
import { matrixReader } from './matrix';
import type { RawRow, Reader } from './reader';
import { rosterReader } from './roster';

export const readers = { workers: rosterReader, checklist: checklistReader, iper: matrixReader } as unknown as Record<
  ImportKind,
  Reader
>;

export const TOO_MANY_ROWS = `El archivo tiene más de ${formatNumber(limits.importRows)} filas. Divídalo en partes.`;

type Columns = Record<string, number | null>;

/** The rows with each merged range's value in all of its cells. */
function unmerge({ rows, merges }: Sheet): string[][] {
  const filled = rows.map((row) => row.map((cell) => cell && tidy(cell)));
  for (const [top, left, bottom, right] of merges) {
    const value = filled[top]?.[left] ?? '';
    for (const row of filled.slice(top, bottom + 1)) {
      for (let column = left; column <= Math.min(right, limits.importColumns); column += 1) row[column] = value;
    }
  }
  return filled;
}

function chooseColumns(
  kind: ImportKind,
  header: Header,
  data: string[][],
  given: ImportMapping['columns'],
): [Columns, ImportQuestion[]] {
  const questions: ImportQuestion[] = [];
  const columns = Object.entries(importFields[kind]).map(([name, label]) => {
    if (given?.[name] !== undefined && (given[name] !== null || !readers[kind].columns[name]?.required))
      return [name, given[name]];
    const found = header.candidates[name] ?? [];
    // A column that adds nothing to an earlier one, as under one merged title, is no choice at all. Nor is an empty one.
    const distinct = found.filter((column, index) =>
      [-1, ...found.slice(0, index)].every((earlier) =>
        data.some((row) => row[column] && row[column] !== row[earlier]),
      ),
    );
    if (distinct.length > 1)
      questions.push({ about: name, message: `Varias columnas pueden ser «${label}». Elija cuál usar.` });
    if (found.length === 0 && readers[kind].columns[name]?.required) {
      questions.push({ about: name, message: `No se encontró la columna «${label}». Indique cuál es.` });
    }
    return [name, distinct.length > 0 ? Math.min(...distinct) : (found[0] ?? null)];
  });
  return [Object.fromEntries(columns), questions];
}

function dataRows(sheet: Sheet, filled: string[][], header: Header, columns: Columns): RawRow<string>[] {
  const used = Object.values(columns).filter((column) => column !== null);
  const isHeaderAgain = (cells: string[]): boolean =>
    used.every(
      (column) =>
        !cells[column] ||
        header.titles[column]?.some(
          (title) => title.length === cells[column]?.length && compact(title) === compact(cells[column]),
        ),
    );
  const rows = filled.flatMap((cells, index) => {
    // A row with nothing of its own is blank, or the lower part of a row made of merged cells.
    if (
      index < header.row ||
      !used.some((column) => sheet.rows[index]?.[column] && cells[column]) ||
      isHeaderAgain(cells)
    )
      return [];
    return {
      row: index + 1,
      cells: Object.fromEntries(Object.entries(columns).map(([name, column]) => [name, cells[column ?? -1] ?? ''])),
    };
  });
  if (rows.length > limits.importRows) throw new ReadError(TOO_MANY_ROWS);
  return rows;
}

/** Finds the sheet, header and columns that `mapping` leaves open, and reads every row under the header. */
export function interpret(kind: ImportKind, sheets: Sheet[], mapping: ImportMapping = {}): ImportPreview {
  const reader = readers[kind];
  const studied = sheets.map((sheet) => {
    const filled = unmerge(sheet);
    const header = findHeader(filled, reader.columns);
    const complete = Object.entries(reader.columns).every(
      ([name, { required }]) => !required || header.candidates[name]?.length,
    );
    return { sheet, filled, header, usable: complete && filled.slice(header.row).some((row) => row.some(Boolean)) };
  });
  const [best] = [...studied].sort((a, b) => Number(b.usable) - Number(a.usable) || b.header.score - a.header.score);
  const chosen = studied.find(({ sheet }) => sheet.name.trim() === mapping.sheet?.trim()) ?? best;
  if (!chosen || !studied.some(({ filled }) => filled.some((row) => row.some(Boolean))))
    throw new ReadError('El archivo no tiene datos.');

  const { sheet, filled } = chosen;
  const header =
    mapping.headerRow === undefined ? chosen.header : findHeader(filled, reader.columns, mapping.headerRow);
  const [columns, questions] = chooseColumns(kind, header, filled.slice(header.row), mapping.columns);
  const lacksColumn = Object.entries(reader.columns).some(([name, { required }]) => required && columns[name] === null);
  const raws = lacksColumn ? [] : dataRows(sheet, filled, header, columns);
  const byRow = new Map(raws.map((raw) => [raw.row, raw.cells]));
  for (const { row, field, value } of mapping.fixes ?? [])
    if (Object.hasOwn(columns, field)) Object.assign(byRow.get(row) ?? {}, { [field]: value });

  const reading = reader.begin(raws, mapping);
  const width = filled.slice(0, header.row + 50).reduce((widest, row) => Math.max(widest, row.length), 0);
  const others = studied.filter((other) => other.usable && other !== chosen).map((other) => `«${other.sheet.name}»`);
  const preview: ImportPreview = {
    rows: [],
    problems: [],
    questions: [...questions, ...(reading.questions ?? [])],
    mapping: { ...mapping, ...reading.settled, sheet: sheet.name, headerRow: header.row, columns },
    sheets: studied.map(({ sheet: { name }, usable }) => ({ name, usable })),
    headers: Array.from(
      { length: width },
      (_, column) => header.titles[column]?.join(' › ') ?? filled[header.row]?.[column] ?? '',
    ),
    notes: others.length > 0 ? [`Solo se lee la hoja «${sheet.name}». También hay datos en ${others.join(', ')}.`] : [],
  };
  for (const raw of raws) {
    try {
      const values = reading.read(raw);
      if (values) preview.rows.push({ row: raw.row, ...values });
    } catch (error) {
      if (!(error instanceof ReadError || error instanceof ValidationError)) throw error;
      preview.problems.push({ ...raw, message: error.message });
    }
  }
  return preview;
}
