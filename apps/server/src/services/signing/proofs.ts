import { randomInt } from 'node:crypto';
import type { Proof, SignedContent } from '@treile/domain';
import type { CreationAttributes } from 'sequelize';
import { Companies, Proofs, Signatures, type ProofRow, type SignatureRow } from '../../database/models';
import type { Scope, Signable, Work } from '../context';
import { hashJson } from '../hash';
import { insertRows } from '../insertRows';
import { failingJobs, startJob } from '../jobs';
import { findAllOwned, findOwned, groupBy, pick } from '../records';
import { sql } from '../sql';
import { sealProof } from './sealProof';

export interface SignedRecord {
  id: string;
  companyId: string;
  /** The record's earlier version, if it has one. */
  previousId?: string | null;
}

export type NewSignature = Omit<CreationAttributes<SignatureRow>, 'orgId' | 'proofId'>;

// No 0, O, 1 or I: an inspector may type the code from paper.
const CODE_LETTERS = 'ABCDEFGHJKLMNPQRSTUVWXYZ23456789';

function newCode(): string {
  const group = (): string => Array.from({ length: 4 }, () => CODE_LETTERS[randomInt(CODE_LETTERS.length)]).join('');
  return Array.from({ length: 4 }, group).join('-');
}

async function nextFolio(work: Work, companyId: string, prefix: string): Promise<string> {
  const [counter] = await sql<{ last: number }>(
    work,
    `INSERT INTO folio_counters VALUES ($companyId, $prefix, 1)
     ON CONFLICT (company_id, prefix) DO UPDATE SET last = folio_counters.last + 1 RETURNING last`,
    { companyId, prefix },
  );
  return `${prefix}-${String(counter?.last).padStart(4, '0')}`;
}

/** Stores a record's final content with all its signatures, and starts the job that seals its PDF. */
export async function issueProof(
  work: Work,
  signable: Signable,
  record: SignedRecord,
  content: SignedContent,
  signatures: NewSignature[],
): Promise<ProofRow> {
  const { orgId, transaction } = work;
  const company = await findOwned(work, Companies, record.companyId);
  const [previous] = record.previousId
    ? await findAllOwned(work, Proofs, { where: { recordId: record.previousId } })
    : [];
  const proof = await Proofs.create(
    {
      orgId,
      companyId: company.id,
      kind: signable.kind,
      recordId: record.id,
      version: (previous?.version ?? 0) + 1,
      previousId: previous?.id,
      folio: previous?.folio ?? (await nextFolio(work, company.id, signable.folioPrefix)),
      code: newCode(),
      content,
      contentHash: hashJson(content),
      logoKey: company.logoKey,
    },
    { transaction },
  );
  await insertRows(
    work,
    Signatures,
    signatures.map((signature) => ({ ...signature, orgId, proofId: proof.id })),
  );
  await startJob(work, sealProof, proof.id);
  return proof;
}

/** The proofs of those records that have one, by record id. */
export async function proofsOf(scope: Scope, recordIds: string[]): Promise<Map<string, Proof>> {
  if (recordIds.length === 0) return new Map();
  const proofs = await findAllOwned(scope, Proofs, {
    where: { recordId: recordIds },
    attributes: { exclude: ['content'] },
  });
  const signatures = await findAllOwned(scope, Signatures, {
    where: { proofId: proofs.map(({ id }) => id) },
    order: ['signedAt'],
  });
  const signaturesOf = groupBy(signatures, (signature) => signature.proofId);
  const failing = await failingJobs(
    scope,
    sealProof,
    proofs.filter((proof) => !proof.pdfKey).map(({ id }) => id),
  );
  return new Map(
    proofs.map((proof) => [
      proof.recordId,
      {
        ...pick(proof, ['id', 'folio', 'code', 'contentHash', 'pdfKey']),
        sealFailing: failing.has(proof.id),
        signatures: (signaturesOf.get(proof.id) ?? []).map((row) =>
          pick(row, ['signerName', 'signerRut', 'signatureKey', 'signedAt']),
        ),
      },
    ]),
  );
}

/** Exactly what was signed, with the names of that day. */
export async function signedContent<Facts>(scope: Scope, proof: Proof): Promise<SignedContent<Facts>> {
  return (await findOwned(scope, Proofs, proof.id, { attributes: ['content'] })).content as SignedContent<Facts>;
}
