import { v5 as nameBasedId } from 'uuid';
import { object, type InferType } from 'yup';
import { listQuerySchema } from '../api';
import type { Instant } from '../dates';
import { field } from '../fields';
import type { Permission } from '../permissions';
import { signSchema, type Proof } from '../signing';
import type { NameLookup } from '../timeline/entry';

export const signingStateLabels = { draft: 'Borrador', pending_signatures: 'Por firmar', signed: 'Firmado' } as const;
export type SigningState = keyof typeof signingStateLabels;

export const requestStateLabels = {
  pending: 'Por firmar',
  signed: 'Firmó',
  expired: 'Enlace vencido',
  declined: 'No quiso firmar',
} as const;
export type RequestState = keyof typeof requestStateLabels;

export const channelLabels = { email: 'correo', sms: 'SMS' } as const;
export type Channel = keyof typeof channelLabels;

/** Someone whose signature a record needs. */
export interface Signer {
  id: string;
  workerId: string | null;
  signerName: string;
  signerRut: string | null;
  signerEmail: string | null;
  signerPhone: string | null;
  /** Their part in the record, printed under their name. */
  capacity: string;
}

export interface SignatureRequest extends Signer {
  targetType: string;
  targetId: string;
  /** What the record is called. */
  label: string;
  state: RequestState;
  /** Set once a link has been asked for. It is unsent while `sentAt` is null. */
  channel: Channel | null;
  sentAt: Instant | null;
  expiresAt: Instant | null;
  signedAt: Instant | null;
  declineReason: string | null;
}

/** A record that people sign on a device or through links. */
export interface SignableRecord {
  id: string;
  companyId: string;
  state: SigningState;
  version: number;
  previousId: string | null;
  nextId: string | null;
  supersededAt: Instant | null;
  archivedAt: Instant | null;
  signers: SignatureRequest[];
  proof: Proof | null;
  pdfKey: string | null;
}

export type OwnFields<Of extends SignableRecord> = Omit<Of, keyof SignableRecord>;

export interface StatementSection {
  heading: string;
  text?: string;
  /** The first row holds the titles. */
  table?: string[][];
}

/** Signed content in words. The app, the signing page, the e-mailed copy and the PDF all show this. */
export interface Statement {
  title: string;
  facts: Record<string, string | false | null | undefined>;
  sections: (StatementSection | false)[];
  /** What the signer affirms. */
  declaration: string;
}

export interface SignableRules<Own = never, Facts = never> {
  title: string;
  /** Its path in the API and in the app. */
  collection: string;
  read: Permission;
  edit: Permission;
  /** It starts as a draft, and sending it for signature freezes it. */
  drafted?: boolean;
  label(record: Own): string;
  /** What a signer signs. Any id under a key such as `siteId` or `workerId` gets its name beside it. */
  facts(record: Own, signer: Pick<Signer, 'workerId'>): Facts;
  statement(facts: Facts, nameOf: NameLookup): Statement;
}

/** Known to a device before the server has heard of the record. */
export function signerIdFor(recordId: string, personId: string): string {
  return nameBasedId(`treile:signer:${recordId}:${personId}`, nameBasedId.URL);
}

export function workerAsSigner(
  recordId: string,
  worker: { id: string; name: string; rut: string; email: string | null; phone: string | null; position: string },
): Signer {
  const { id, name, rut, email, phone, position } = worker;
  return {
    id: signerIdFor(recordId, id),
    workerId: id,
    signerName: name,
    signerRut: rut,
    signerEmail: email,
    signerPhone: phone,
    capacity: position,
  };
}

export const deviceSignatureSchema = signSchema.shape({ signerId: field.id().required() });
export type DeviceSignature = InferType<typeof deviceSignatureSchema>;

export const sendLinkSchema = object({ channel: field.choice(channelLabels) });

export const signableQuerySchema = listQuerySchema.shape({
  state: field.choice(signingStateLabels),
  workerId: field.id(),
});
export type SignableQuery = InferType<typeof signableQuerySchema>;

export function findOwnPendingRequest<Request extends Pick<SignatureRequest, 'signerEmail' | 'signedAt'>>(
  requests: Request[],
  { email }: { email: string },
): Request | undefined {
  return requests.find(({ signerEmail, signedAt }) => signerEmail === email && !signedAt);
}
