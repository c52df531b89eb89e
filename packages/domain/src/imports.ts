import { array, number, object, type InferType } from 'yup';
import { field } from './fields';
import { riskFieldLabels } from './iper/row';
import { scaleLabels } from './iper/scoring';
import { limits } from './limits';

/** What each import can read from a file's columns. */
export const importFields = {
  workers: {
    rut: 'RUT',
    checkDigit: 'Dígito verificador',
    name: 'Nombre',
    surname: 'Apellido paterno',
    secondSurname: 'Apellido materno',
    position: 'Cargo',
    site: 'Centro de trabajo',
    email: 'Correo',
    phone: 'Teléfono',
    sex: 'Sexo',
    hiredOn: 'Fecha de ingreso',
  },
  checklist: { section: 'Sección', text: 'Qué se verifica', reference: 'Referencia' },
  iper: riskFieldLabels,
} as const;
export type ImportKind = keyof typeof importFields;

const fieldNames = Object.values(importFields).flatMap(Object.keys);
const columnIndex = number().integer().min(0).max(limits.importColumns).nullable();

/** Corrections to what the server finds by itself. All of it is optional. */
const mappingSchema = object({
  sheet: field.text(),
  /** The header's last row, from 1, or 0 for a file with none. */
  headerRow: field.count(1000),
  /** Field to column, from 0. Null leaves a field out. */
  columns: object(Object.fromEntries(fieldNames.map((name) => [name, columnIndex])))
    .default(undefined)
    .optional(),
  dateOrder: field.choice({ dmy: true, mdy: true }),
  scale: field.choice(scaleLabels),
  /** For a matrix, and for new workers whose row names no site. */
  siteId: field.id().nullable(),
  /** For the record that the import creates. */
  name: field.text(),
  /** Values that replace cells of the file. */
  fixes: array(
    object({
      row: field.count(1e6).required(),
      field: field.text(40).required(),
      value: field.text(limits.noteLength).defined(),
    }).required(),
  ).max(limits.importRows),
});
export type ImportMapping = InferType<typeof mappingSchema>;

export const importSchema = object({
  kind: field.choice(importFields).required(),
  companyId: field.id().required(),
  fileKey: field.id().required(),
  mapping: mappingSchema.default(undefined).optional(),
});
export type ImportInput = InferType<typeof importSchema>;

export interface ImportProblem {
  /** As the spreadsheet numbers it. */
  row: number;
  message: string;
  /** The row's text by field, for fixing it. */
  cells: Record<string, string>;
}

/** Something that the file leaves open. The import waits until `mapping` settles it. */
export interface ImportQuestion {
  /** A field whose column must be chosen, or another key of the mapping. */
  about: string;
  message: string;
}

export type ImportRow<Values> = Values & { row: number; action?: 'add' | 'update' | 'keep'; changes?: string[] };

export interface ImportPreview<Values = Record<string, unknown>> {
  rows: ImportRow<Values>[];
  problems: ImportProblem[];
  questions: ImportQuestion[];
  mapping: ImportMapping & { sheet: string; headerRow: number; columns: Record<string, number | null> };
  /** Every sheet, and whether it too has the columns. */
  sheets: { name: string; usable: boolean }[];
  /** The chosen sheet's column titles. */
  headers: string[];
  notes: string[];
}

export interface ImportResult {
  id: string;
  kind: ImportKind;
  added: number;
  updated: number;
  skipped: number;
  /** The checklist or matrix that it created. */
  recordId: string | null;
}
