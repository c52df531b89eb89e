import { mixed, object, type InferType } from 'yup';
import type { Instant } from './dates';
import { field } from './fields';

/** How a company, site or person was called when the signer read the record. */
export interface Party {
  name: string;
  rut?: string;
}

/**
 * What a signer sees and signs. `facts` must equal the server's record. Names stand apart, by id, so that a surname
 * corrected while a signature waits offline does not void it.
 */
export interface SignedContent<Facts = unknown> {
  format: number;
  kind: string;
  facts: Facts;
  parties: Record<string, Party>;
}

export interface SignatureSummary {
  signerName: string;
  signerRut: string;
  signatureKey: string;
  signedAt: Instant;
}

/** The proof behind a signed record. */
export interface Proof {
  id: string;
  folio: string;
  /** The last part of the public verification address. */
  code: string;
  contentHash: string;
  pdfKey: string | null;
  /** True while the PDF keeps failing to render or seal. */
  sealFailing: boolean;
  signatures: SignatureSummary[];
}

export const signerSchema = object({ rut: field.rut().required('Escriba su RUT para firmar.') });

export const signSchema = object({
  signatureKey: field.id().required('Dibuje su firma antes de continuar.'),
  rut: field.rut(),
  content: mixed<SignedContent>().required('Falta el contenido que se firma.'),
});
export type SignInput = InferType<typeof signSchema>;

export const newVersionSchema = object({ id: field.id() });

/** The longer side of the box around a signature's strokes, in pixels, below which it is a dot. */
export const MIN_SIGNATURE_SPAN = 40;
export const EMPTY_SIGNATURE_MESSAGE = 'La firma está vacía o es solo un punto. Dibuje su firma completa.';

export function partyName(content: SignedContent, id: string): string {
  return content.parties[id]?.name ?? '';
}

export type PartyLookup = (id: string) => Party | undefined;

export function partiesOf(ids: string[], lookUp: PartyLookup): Record<string, Party> {
  return Object.fromEntries(ids.map((id) => [id, lookUp(id) ?? { name: '' }]));
}
