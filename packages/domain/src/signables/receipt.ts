import { object } from 'yup';
import { formatDay, type Day } from '../dates';
import type { DocumentKind, LibraryDocument } from '../documents';
import { field } from '../fields';
import type { OwnFields, SignableRecord, SignableRules } from './record';

/** A document's current version, as a device needs it to take a receipt. */
export interface Handout extends Pick<LibraryDocument, 'id' | 'companyId' | 'title' | 'kind' | 'version' | 'reviewOn'> {
  sha256: string;
  uploadedOn: Day;
}

export interface DocumentReceipt extends SignableRecord {
  workerId: string;
  documentId: string;
  documentVersion: number;
  title: string;
  sha256: string;
  issuedOn: Day;
}

export const receiptCreateSchema = object({
  id: field.id(),
  workerId: field.id().required(),
  documentId: field.id().required(),
  documentVersion: field.count(1_000_000),
  title: field.text(),
  issuedOn: field.day(),
});

/** The company's own comes before the organization's, and then the newest. */
export function documentInForce(handouts: Handout[], kind: DocumentKind): Handout | undefined {
  const rank = ({ companyId, uploadedOn }: Handout): string => `${companyId ? 1 : 0}${uploadedOn}`;
  return handouts.filter((handout) => handout.kind === kind).sort((a, b) => rank(b).localeCompare(rank(a)))[0];
}

export const receiptRules: SignableRules<OwnFields<DocumentReceipt>, OwnFields<DocumentReceipt>> = {
  title: 'Recepción de documento',
  collection: 'document-receipts',
  read: 'workers.read',
  edit: 'workers.edit',
  label: ({ title, documentVersion }) => `${title}, versión ${documentVersion}`,
  facts: ({ workerId, documentId, documentVersion, title, sha256, issuedOn }) => ({
    workerId,
    documentId,
    documentVersion,
    title,
    sha256,
    issuedOn,
  }),
  statement: ({ workerId, title, documentVersion, sha256, issuedOn }, nameOf) => ({
    title: 'Recepción de documento',
    facts: { Recibe: nameOf(workerId), Documento: `${title}, versión ${documentVersion}`, Fecha: formatDay(issuedOn) },
    sections: [{ heading: 'Huella del archivo entregado (SHA-256)', text: sha256.replace(/.{16}\B/g, '$& ') }],
    declaration: 'Declaro que recibí, sin costo, un ejemplar de este documento.',
  }),
};
