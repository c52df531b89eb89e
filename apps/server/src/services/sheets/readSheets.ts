import { finished } from 'node:stream/promises';
import { promisify } from 'node:util';
import * as xlsx from '@e965/xlsx';
import { addDays, limits } from '@treile/domain';
import { HEADER_SEARCH_ROWS, ReadError, TOO_MANY_ROWS, type Sheet } from '@treile/domain/reading';
import iconv from 'iconv-lite';
import { chardet } from 'jschardet';
import Papa from 'papaparse';
import yauzl from 'yauzl';

const UNREADABLE = 'No se pudo leer el archivo. Guárdelo como .xlsx, .xls o .csv e inténtelo de nuevo.';
const WORKBOOK_TYPES = /spreadsheet|excel|x-cfb|\/zip$/;
const SEPARATORS = [';', '\t', ',', '|'];
/** Room for blank rows between the data rows. */
const ROWS_READ = limits.importRows * 3;

/** Unpacks every entry to nowhere, since an archive may understate its sizes. yauzl stops at one that does. */
async function checkUnpackedSize(bytes: Buffer): Promise<void> {
  const zip = await promisify<Buffer, yauzl.ZipFile>(yauzl.fromBuffer)(bytes);
  const entries: yauzl.Entry[] = [];
  await new Promise((resolve, reject) =>
    zip
      .on('entry', (entry) => entries.push(entry))
      .on('end', resolve)
      .on('error', reject),
  );
  if (entries.reduce((total, entry) => total + entry.uncompressedSize, 0) > limits.unpackedWorkbookBytes) {
    throw new ReadError(`El archivo ocupa más de ${limits.unpackedWorkbookBytes / 2 ** 20} MB al descomprimirse.`);
  }
  const open = promisify<yauzl.Entry, NodeJS.ReadableStream>(zip.openReadStream.bind(zip));
  for (const entry of entries) await finished((await open(entry)).resume());
}

function cellText(cell: xlsx.CellObject | undefined, epoch: string): string {
  if (cell?.v === undefined) return '';
  if (cell.t === 'e') return '#¡ERROR!';
  return typeof cell.v === 'number' && cell.v < 1e5 && xlsx.SSF.is_date(String(cell.z ?? ''))
    ? addDays(epoch, Math.floor(cell.v))
    : String(cell.v);
}

function workbookSheets(data: Buffer | string): Sheet[] {
  const type = typeof data === 'string' ? 'string' : 'buffer';
  const book = xlsx.read(data, {
    type,
    dense: true,
    raw: true,
    cellNF: true,
    cellText: false,
    cellHTML: false,
    cellFormula: false,
    sheetRows: ROWS_READ,
  });
  const epoch = book.Workbook?.WBProps?.date1904 ? '1904-01-01' : '1899-12-30';
  const visible = book.SheetNames.filter((_name, index) => !book.Workbook?.Sheets?.[index]?.Hidden);
  return visible.map((name) => {
    const { '!data': cells = [], '!merges': merges = [] } = book.Sheets[name] as xlsx.DenseSheet & xlsx.WorkSheet;
    const rows = Array.from(cells as xlsx.CellObject[][], (row = []) =>
      Array.from(row.slice(0, limits.importColumns), (cell) => cellText(cell, epoch)),
    );
    return { name, rows, merges: merges.map(({ s, e }) => [s.r, s.c, e.r, e.c]) };
  });
}

async function sheetsIn(bytes: Buffer, mime: string, rate: (rows: string[][]) => number): Promise<Sheet[]> {
  if (WORKBOOK_TYPES.test(mime)) {
    if (!mime.endsWith('x-cfb')) await checkUnpackedSize(bytes);
    return workbookSheets(bytes);
  }
  const { encoding } = chardet.detect(bytes, {
    includeEncodings: ['utf-8', 'cp1252', 'utf-16'],
    maxBytes: bytes.length,
  });
  if (!encoding || !(mime === 'application/octet-stream' || encoding === 'UTF-16')) throw new ReadError(UNREADABLE);
  const text = iconv.decode(bytes, encoding).replace(/\r\n?/g, '\n');
  // Payroll systems often save an HTML table under the name .xls.
  if (text.trimStart().startsWith('<')) return workbookSheets(text);
  // Title rows mislead a guess from counting separators, so the one that yields the best header is taken.
  const split = (delimiter: string, preview: number): string[][] =>
    Papa.parse<string[]>(text, { delimiter, preview }).data.map((row) => row.slice(0, limits.importColumns));
  const rates = SEPARATORS.map((separator) => rate(split(separator, HEADER_SEARCH_ROWS)));
  return [{ name: 'Hoja 1', rows: split(SEPARATORS[rates.indexOf(Math.max(...rates))] ?? ';', ROWS_READ), merges: [] }];
}

/** `rate` says how much some rows look like the start of the expected table. */
export async function readSheets(bytes: Buffer, mime: string, rate: (rows: string[][]) => number): Promise<Sheet[]> {
  const sheets = await sheetsIn(bytes, mime, rate).catch((error: Error) => {
    if (error instanceof ReadError) throw error;
    throw new ReadError(
      /password|encrypt/i.test(error.message)
        ? 'El archivo está protegido con contraseña. Guarde una copia sin ella.'
        : UNREADABLE,
    );
  });
  if (sheets.some(({ rows }) => rows.slice(ROWS_READ - 1000).some((row) => row.some(Boolean))))
    throw new ReadError(TOO_MANY_ROWS);
  return sheets;
}
