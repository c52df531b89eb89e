import { readFile } from 'node:fs/promises';
import * as xlsx from '@e965/xlsx';
import {
  rutCheckDigit,
  type DocumentInput,
  type ImportKind,
  type ImportMapping,
  type LibraryDocument,
  type Worker,
  type WorkerInput,
} from '@treile/domain';
import type { Account } from './client';
import { randomRut, type CompanyWithSite } from './records';

export const sampleFile = (name: string) => readFile(`test/samples/${name}`);

export function createWorker(
  account: Account,
  company: CompanyWithSite,
  details: Partial<WorkerInput> = {},
): Promise<Worker> {
  return account.post('/workers', {
    companyId: company.id,
    siteId: company.site.id,
    rut: randomRut(),
    name: 'Inés Ejemplo',
    position: 'Operadora',
    ...details,
  });
}

const NAMES = ['Inés', 'Raúl', 'José', 'María', 'Héctor', 'Camila', 'Óscar', 'Paula', 'Iván', 'Rocío', 'Andrés'];
const SURNAMES = [
  'Muñoz',
  'Agüero',
  'Ñanco',
  'Pérez',
  'Soto',
  'Huenchumán',
  'Díaz',
  'Araya',
  'Cárdenas',
  'Vidal',
  'Lagos',
  'Yáñez',
  'Tapia',
];

/** Invented people. */
export function rosterRows(count: number): string[][] {
  const people = Array.from({ length: count }, (_, index) => {
    const body = 41_000_000 + index * 37;
    return [
      `${body}-${rutCheckDigit(body)}`,
      `${NAMES[index % 11]} ${SURNAMES[index % 13]} ${SURNAMES[Math.floor(index / 143) % 13]}`,
      `Cargo ${index % 25}`,
      '04-03-2024',
    ];
  });
  return [['RUT', 'Nombre', 'Cargo', 'Fecha de ingreso'], ...people];
}

export const csv = (rows: string[][], separator = ';') =>
  Buffer.from(rows.map((row) => row.join(separator)).join('\r\n'));

/** The body for `/imports` and `/imports/preview`, with the file uploaded. */
export async function importOf(
  account: Account,
  { id }: { id: string },
  kind: ImportKind,
  file: Uint8Array,
  mapping?: ImportMapping,
) {
  return { kind, companyId: id, fileKey: await account.upload(file, { name: 'Planilla.xlsx' }), mapping };
}

export async function createDocument(
  account: Account,
  details: Partial<DocumentInput> = {},
  name = 'Reglamento.txt',
): Promise<LibraryDocument> {
  return account.post('/documents', { fileKey: await account.upload(Buffer.from(name), { name }), ...details });
}

export const workbook = (rows: string[][]): Buffer =>
  xlsx.write(xlsx.utils.book_new(xlsx.utils.aoa_to_sheet(rows), 'Nómina'), { type: 'buffer', compression: true });
