import { formatInstant, stackedRows, statementOf, type SignedContent } from '@treile/domain';
import { SignatureRequests, type RequestRow, type SignableRow, type SignatureEvidence } from '../../database/models';
import { now } from '../../database/table';
import type { Work } from '../context';
import type { StoredFile } from '../files/store';
import { hashJson } from '../hash';
import { startJob, type Job } from '../jobs';
import { problems } from '../problem';
import { findOwned } from '../records';
import type { Collectable } from './collectable';
import { issueProof } from './proofs';
import { requestsFor } from './requests';

export const mailStatement: Job = {
  name: 'mail_statement',
  async run(scope, id) {
    const { signerEmail, signerName, signedAt, content } = await findOwned(scope, SignatureRequests, id);
    if (!signerEmail || !signedAt || !content) return;
    const { title, facts, sections, declaration } = statementOf(content);
    await scope.services.mailer.send({
      to: signerEmail,
      subject: `Su copia: ${title}`,
      body: [
        `${signerName}, esto es lo que firmó el ${formatInstant(signedAt)}.`,
        Object.entries(facts).flatMap(([label, value]) => (value ? `${label}: ${value}` : [])),
        ...sections.flatMap(({ heading, text, table }) => [
          heading,
          text ?? stackedRows(table).map((row) => [row.title, ...row.details].join('. ')),
        ]),
        declaration,
      ],
    });
  },
};

/** Locks a record for good with the signatures that it has, and has its PDF sealed. */
export async function completeRecord(
  work: Work,
  kind: Collectable,
  row: SignableRow,
  content: SignedContent,
): Promise<void> {
  const { transaction, deviceAt } = work;
  const signatures = (await requestsFor(work, row.id)).flatMap(({ evidence, signedAt, capacity, signerEmail }) =>
    evidence && signedAt
      ? { ...evidence, signedAt, capacity, signerEmail: kind.closedByHand ? null : signerEmail }
      : [],
  );
  await issueProof(work, kind, row, content, signatures);
  await row.update({ state: 'signed', signedAt: deviceAt }, { transaction });
  await kind.onSigned?.(work, row);
  if (row.previousId)
    await kind.table.update({ supersededAt: deviceAt }, { where: { id: row.previousId }, transaction });
}

/** The RUT in the signed content comes first, since the roster may have been corrected after the request was made. */
export function checkSignerRut(
  { signerRut, workerId }: RequestRow,
  { parties }: SignedContent,
  given: string | undefined,
): string {
  const expected = parties[workerId ?? '']?.rut ?? signerRut;
  const rut = given ?? expected;
  if (!rut) throw problems.invalid('Escriba el RUT de quien firma.', 'rut');
  if (expected && rut !== expected)
    throw problems.invalid('El RUT no coincide con el de la persona que debe firmar.', 'rut');
  return rut;
}

interface GivenSignature extends Omit<SignatureEvidence, 'signatureKey' | 'createdAt'> {
  drawing: StoredFile;
  content: SignedContent;
}

/** Records one signature on a locked record, and completes the record if it was the last. */
export async function takeSignature(
  work: Work,
  { kind, row, request }: { kind: Collectable; row: SignableRow; request: RequestRow },
  { drawing, content, ...given }: GivenSignature,
): Promise<void> {
  const evidence = { ...given, signatureKey: drawing.id, createdAt: now() };
  await request.update(
    { state: 'signed', signedAt: work.deviceAt, declineReason: null, content, evidence },
    { transaction: work.transaction },
  );
  const { signerName, signerRut } = given;
  work.log(kind.kind, row.id, work.actorId ? 'signature_taken' : 'signed', {
    signerName,
    signerRut,
    contentHash: hashJson(content),
    signatureSha256: drawing.sha256,
  });
  if (kind.closedByHand) return startJob(work, mailStatement, request.signerEmail ? request.id : []);
  if ((await requestsFor(work, row.id)).every(({ state }) => state === 'signed'))
    await completeRecord(work, kind, row, content);
}
