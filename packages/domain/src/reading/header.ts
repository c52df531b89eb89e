import { compact, oneLine } from './cells';
import type { ColumnRule } from './reader';

type Rules = Record<string, ColumnRule>;

export interface Header {
  /** Its last row, from 1. Zero if none was found. */
  row: number;
  /** Each column's titles, from the top of the header down. */
  titles: string[][];
  /** The columns that could be each field. */
  candidates: Record<string, number[]>;
  score: number;
}

export const HEADER_SEARCH_ROWS = 60;
const DEEPEST_HEADER = 4;
/** Header rows plus the separator rows between them. */
const MAX_HEADER_SPAN = 12;
const LONGEST_TITLE = 90;

function columnsFor({ exact, loose, never }: ColumnRule, titles: string[][]): number[] {
  const allowed = titles.map((stack) => (never?.test(stack.join('')) ? '' : (stack.at(-1) ?? '')));
  const matching = (pattern?: RegExp): number[] =>
    allowed.flatMap((title, column) => (title && pattern?.test(title) ? column : []));
  const exactly = matching(exact);
  return exactly.length > 0 ? exactly : matching(loose);
}

/** A title that spans columns is written only in the first when the file has lost its merges, as a CSV has. */
function stackTitles(band: string[][]): string[][] {
  const width = Math.max(0, ...band.map((row) => row.length));
  const spread = band.map((row, depth) => {
    const cells: string[] = [];
    for (let column = 0; column < width; column += 1) {
      const hasTitleBelow = band.slice(depth + 1).some((lower) => lower[column]);
      cells.push(row[column] || (hasTitleBelow && cells[column - 1]) || '');
    }
    return cells;
  });
  return Array.from({ length: width }, (_, column) =>
    [...new Set(spread.map((row) => oneLine(row[column] ?? '')))].filter(Boolean),
  );
}

/** `lastRow` is the 1-based number of the last row of `band`. */
function scoreHeader(band: string[][], lastRow: number, rules: Rules): Header {
  const titles = stackTitles(band);
  const compacted = titles.map((stack) =>
    stack
      .map((title) => compact(title).slice(0, LONGEST_TITLE + 1))
      .map((title) => (title.length > LONGEST_TITLE ? '' : title)),
  );
  const candidates = Object.fromEntries(
    Object.entries(rules).map(([name, rule]) => [name, columnsFor(rule, compacted)]),
  );
  // One title stretched over the sheet may mention several fields, and counts once.
  const weights = new Map<string, number>();
  for (const [name, { exact, required }] of Object.entries(rules)) {
    const title = compacted[candidates[name]?.[0] ?? -1]?.at(-1);
    if (title) weights.set(title, Math.max(weights.get(title) ?? 0, (exact.test(title) ? 3 : 1) * (required ? 2 : 1)));
  }
  const labels = titles.filter((stack) => stack.at(-1)?.endsWith(':')).length;
  return {
    row: lastRow,
    titles,
    candidates,
    score: [...weights.values()].reduce((sum, weight) => sum + weight, 0) - labels / 2,
  };
}

/** True for an empty row, or a caption: a single text that lies under a column that `topRow` already names. */
function isSeparatorRow(row: string[], topRow: string[], titledColumns: number[]): boolean {
  const textCount = new Set(row.filter(Boolean)).size;
  if (textCount !== 1) return textCount === 0;
  return titledColumns.some((column) => row[column] && row[column] !== topRow[column]);
}

/**
 * A lower row belongs to the header while it leaves most of the top row's titles standing: blank under them, or merged.
 * Separator rows between the header's rows are skipped.
 */
function bandFrom(rows: string[][], top: number, rules: Rules): Header {
  const topRow = rows[top] ?? [];
  const band = [topRow];
  let header = scoreHeader(band, top + 1, rules);
  const titled = [...new Set(Object.values(header.candidates).flat())];
  if (titled.length < 2) return header;
  let hasSkippedText = false;
  for (const [offset, lower] of rows.slice(top + 1, top + MAX_HEADER_SPAN).entries()) {
    if (isSeparatorRow(lower, topRow, titled)) {
      hasSkippedText ||= lower.some(Boolean);
      continue;
    }
    const merged = titled.filter((column) => lower[column] === topRow[column]).length;
    const blank = titled.filter((column) => !lower[column]).length;
    if (band.length === DEEPEST_HEADER || merged + blank < titled.length / 2) break;
    band.push(lower);
    const deeper = scoreHeader(band, top + offset + 2, rules);
    if (deeper.score > header.score) header = deeper;
    // Skipped text above a row that only repeats the titles is data, so the header does not extend over it.
    else if (merged > titled.length / 2 && !hasSkippedText)
      header = deeper.score === header.score ? deeper : { ...header, row: deeper.row };
  }
  return header;
}

/** The rows near the top that name the most fields. `lastRow` is the user's own choice. */
export function findHeader(rows: string[][], rules: Rules, lastRow?: number): Header {
  const tops = Array.from({ length: Math.min(rows.length, lastRow ?? HEADER_SEARCH_ROWS) }, (_, top) => top);
  const bands = tops
    .map((top) => bandFrom(rows, top, rules))
    .filter(({ row }) => lastRow === undefined || row === lastRow);
  const fallback = lastRow
    ? scoreHeader(rows.slice(lastRow - 1, lastRow), lastRow, rules)
    : { row: 0, titles: [], candidates: {}, score: 0 };
  return bands.reduce((best, band) => (band.score > best.score ? band : best), fallback);
}
