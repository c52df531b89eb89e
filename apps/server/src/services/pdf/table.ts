import type { Alignment, Content, CustomTableLayout, TableCell } from 'pdfmake/interfaces';
import { together } from './blocks';
import { estimateLineCount, fitColumnWidths } from './columnWidths';
import { BODY_WIDTH, ink } from './theme';

export const CELL_PADDING = 6;
/** Moving a taller row whole would leave much of a page empty. */
const MAX_UNSPLIT_LINES = 16;
const MAX_ROOMY_ROWS = 6;

function ruled(verticalPadding: number): CustomTableLayout {
  return {
    defaultBorder: false,
    hLineWidth: () => 0.5,
    hLineColor: () => ink.border,
    vLineWidth: () => 0,
    paddingLeft: () => CELL_PADDING,
    paddingRight: () => CELL_PADDING,
    paddingTop: () => verticalPadding,
    paddingBottom: () => verticalPadding - 1,
  };
}

/** Functions cannot cross to the worker, so a body names its layout. */
export const tableLayouts = { roomy: ruled(5), dense: ruled(2.5) };

export interface TableColumn {
  label?: string;
  /** Columns without one share what is left. */
  width?: number;
  alignment?: Alignment;
}

/** `continued` cells carry on the row above: no line parts them from it, but a page break may. */
export type TableRow = Content[] | { continued: Content[] };

export interface TableSpec {
  /** Stays with the first row, and is repeated with the labels on each page. */
  heading?: Content;
  columns: TableColumn[];
  rows: TableRow[];
  dense?: boolean;
  /** Lets a page break fall inside a row. */
  splitRows?: boolean;
  /** Printed under the heading, in place of a table with no rows. */
  emptyText?: string;
}

/** The room inside each column. Widths are always fixed, so that no text can push a table off the page. */
function columnWidths(columns: TableColumn[]): number[] {
  const taken = columns.reduce((sum, { width = 0 }) => sum + width + 2 * CELL_PADDING, 0);
  const sharing = columns.filter(({ width }) => width === undefined).length;
  return columns.map(({ width }) => width ?? (BODY_WIDTH - taken) / sharing);
}

/** By default a row stays on one page, unless it is taller than a page. */
export function table({ heading, columns, rows, dense, splitRows, emptyText }: TableSpec): Content {
  if (rows.length === 0 && emptyText) return together(heading ?? [], emptyText);
  const header: TableCell[][] = [];
  if (heading) {
    const spanned = columns.slice(1).map(() => ({}));
    header.push([{ stack: [heading], colSpan: columns.length, margin: [-CELL_PADDING, -4] }, ...spanned]);
  }
  if (columns.some(({ label }) => label)) {
    header.push(
      columns.map(({ label = '', alignment }) => ({
        text: label,
        alignment,
        style: 'small',
        bold: true,
        fillColor: ink.panel,
      })),
    );
  }
  const body = rows.map((row) => {
    const starts = Array.isArray(row);
    return (starts ? row : row.continued).map((cell, index): TableCell => ({
      stack: [cell],
      alignment: columns[index]?.alignment,
      border: [false, starts, false, false],
    }));
  });
  return {
    layout: dense ? 'dense' : 'roomy',
    table: {
      widths: columnWidths(columns),
      headerRows: header.length,
      keepWithHeaderRows: Math.min(header.length, body.length, 1),
      dontBreakRows: !splitRows,
      body: [...header, ...body],
    },
  };
}

/** Plain text under a row of titles. A column's width follows how much it has to say. */
export function textTable(heading: Content, [titles = [], ...rows]: string[][], emptyText?: string): Content {
  const widths = fitColumnWidths(
    titles.map((title, index) => [title, ...rows.map((row) => row[index] ?? '')]),
    BODY_WIDTH - titles.length * 2 * CELL_PADDING,
  );
  const isTall = (row: string[]): boolean =>
    widths.some((width, index) => estimateLineCount(row[index] ?? '', width) > MAX_UNSPLIT_LINES);
  return table({
    heading,
    columns: titles.map((label, index) => ({ label, width: widths[index] })),
    rows: rows.map((row) => row.map((cell) => cell || '—')),
    dense: rows.length > MAX_ROOMY_ROWS,
    splitRows: rows.some(isTall),
    emptyText,
  });
}
