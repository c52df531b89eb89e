import { readFile } from 'node:fs/promises';
import type { ImportPreview } from '@treile/domain';
import { findHeader, interpret, ReadError, readers } from '@treile/domain/reading';
import { readSheets } from './readSheets';
import type { ReadRequest } from './spreadsheets';

export { writeWorkbook as write } from './writeWorkbook';

/** A refusal is returned, since an error would lose its class on the way out of the thread. */
export async function read({ path, mime, kind, mapping }: ReadRequest): Promise<ImportPreview | { refusal: string }> {
  try {
    const sheets = await readSheets(
      await readFile(path),
      mime,
      (rows) => findHeader(rows, readers[kind].columns).score,
    );
    return interpret(kind, sheets, mapping);
  } catch (error) {
    if (error instanceof ReadError) return { refusal: error.message };
    throw error;
  }
}
