import type { EntityType, SignedContent } from '@treile/domain';
import { column, defineTable, owned } from '../table';

export const Proofs = defineTable('proofs', {
  ...owned,
  companyId: column.id,
  kind: column.choice<EntityType>(),
  recordId: column.id,
  version: column.integer,
  previousId: column.id.nullable(),
  folio: column.text,
  code: column.text,
  content: column.json<SignedContent>(),
  contentHash: column.text,
  logoKey: column.id.nullable(),
  pdfKey: column.id.nullable(),
  pdfSha256: column.text.nullable(),
  chainSeq: column.integer.nullable(),
  chainHash: column.text.nullable(),
  sealedAt: column.instant.nullable(),
});
export type ProofRow = InstanceType<typeof Proofs>;

/** `signedAt` is the device's time, `createdAt` the server's. */
export const Signatures = defineTable('signatures', {
  ...owned,
  proofId: column.id,
  signerName: column.text,
  signerRut: column.text,
  signerEmail: column.text.nullable(),
  capacity: column.text,
  signatureKey: column.id,
  signedAt: column.instant,
  ip: column.text,
  device: column.text,
});
export type SignatureRow = InstanceType<typeof Signatures>;
