import { spreadsheetsIn, type Spreadsheets } from '../apps/server/src/services/sheets/spreadsheets';

/** The real worker, run from its TypeScript source with no build. */
export function sourceSpreadsheets(): Spreadsheets {
  return spreadsheetsIn(new URL('sheetWorker.mjs', import.meta.url));
}
