import { read, utils } from '@e965/xlsx';

/** A workbook as a reader other than the writing library sees it. */
export function readWorkbook(bytes: Uint8Array) {
  const { Sheets, SheetNames } = read(bytes, { cellDates: true, UTC: true });
  return SheetNames.map((name) => ({
    name,
    cells: Sheets[name]!,
    rows: utils.sheet_to_json<Record<string, unknown>>(Sheets[name]!, { UTC: true }),
  }));
}

export const sheetRows = (bytes: Uint8Array) =>
  Object.fromEntries(readWorkbook(bytes).map(({ name, rows }) => [name, rows]));
