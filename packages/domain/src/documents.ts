import { object, type InferType } from 'yup';
import { listQuerySchema } from './api';
import { formatDay, type Day, type Instant } from './dates';
import { editOf, field } from './fields';
import { limits } from './limits';
import { fold } from './text';
import { labelledField, namedField, type TimelineWording } from './timeline/entry';

export const documentKindLabels = {
  policy: 'Política',
  internal_regulation: 'Reglamento interno',
  emergency_plan: 'Plan de emergencia',
  risk_map: 'Mapa de riesgos',
  procedure: 'Procedimiento',
  protocol: 'Protocolo',
} as const;
export type DocumentKind = keyof typeof documentKindLabels;

export interface DocumentVersion {
  version: number;
  fileKey: string;
  fileName: string;
  mime: string;
  size: number;
  uploadedBy: string;
  uploadedAt: Instant;
}

/** Carries its latest version's fields. */
export interface LibraryDocument extends DocumentVersion {
  id: string;
  /** Null for a document of the whole organization. */
  companyId: string | null;
  /** Names joined by `/`, and empty at the top. A folder exists while it holds a document. */
  folder: string;
  title: string;
  kind: DocumentKind | null;
  reviewOn: Day | null;
  archivedAt: Instant | null;
  /** Newest first. */
  versions: DocumentVersion[];
}

const folder = field.text(500).transform((path: unknown) =>
  typeof path === 'string'
    ? path
        .split('/')
        .map((name) => name.trim())
        .filter(Boolean)
        .join('/')
    : path,
);

export function isInFolder(path: string, ancestor: string): boolean {
  return ancestor === '' || `${path}/`.startsWith(`${ancestor}/`);
}

/** The title and, where the name starts with a kind's label, the kind that an uploaded file gets. */
export function describeUpload(fileName: string): { title: string; kind?: DocumentKind } {
  const title = fileName
    .normalize()
    .replace(/(.)\.[a-z][a-z\d]{1,4}$/i, '$1')
    .slice(0, limits.nameLength);
  const words = fold(title).replace(/[\s_-]+/g, ' ');
  const kinds = Object.keys(documentKindLabels) as DocumentKind[];
  return { title, kind: kinds.find((kind) => words.startsWith(fold(documentKindLabels[kind]))) };
}

export const documentFormSchema = object({
  title: field.text().required('Escriba el título.'),
  companyId: field.id().nullable(),
  folder,
  kind: field.optionalChoice(documentKindLabels),
  reviewOn: field.day().nullable(),
});
export const documentVersionSchema = object({ fileKey: field.id().required() });
export const documentCreateSchema = documentFormSchema.concat(documentVersionSchema).shape({ title: field.text() });
export const documentEditSchema = editOf(documentFormSchema);
export type DocumentInput = InferType<typeof documentCreateSchema>;
export type DocumentEdit = InferType<typeof documentEditSchema>;

export const moveFolderSchema = object({
  companyId: field.id().nullable(),
  from: folder.required(),
  to: folder.defined(),
});
export type MoveFolderInput = InferType<typeof moveFolderSchema>;

export const documentQuerySchema = listQuerySchema.shape({
  /** Without it, a company's documents come with the organization's. */
  owner: field.choice({ company: true, organization: true }),
  /** `/` is the top. */
  folder,
  kind: field.choice(documentKindLabels),
});
export type DocumentQuery = InferType<typeof documentQuerySchema>;

export const documentWording: TimelineWording = {
  noun: 'el documento',
  fields: {
    title: 'Título',
    folder: 'Carpeta',
    companyId: namedField('Empresa'),
    kind: labelledField('Tipo', documentKindLabels),
    reviewOn: { label: 'Revisión', show: formatDay },
  },
};
