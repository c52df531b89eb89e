import { dotted, formatInstant } from '@treile/domain';
import { Files, Proofs, Signatures, type ProofRow } from '../../database/models';
import { now } from '../../database/table';
import type { Services, Signable } from '../context';
import { holdFiles } from '../files/attachments';
import { filePath, storeBytes } from '../files/store';
import { startJob, type Job } from '../jobs';
import { prepareReportImages } from '../pdf/reportImages';
import { findAllOwned, findOwned, lockOwned } from '../records';
import { chainHead } from '../timeline/chain';
import { runWork } from '../timeline/work';
import { findEnclosure } from './enclosure';
import { evidenceSection } from './evidence';

/** Larger files are not attached, since mail servers would turn them away for ever. */
const MAX_ATTACHMENT_BYTES = 10 * 2 ** 20;

export function signableOf({ catalog }: Services, { kind }: Pick<ProofRow, 'kind'>): Signable {
  const signable = catalog.signables[kind];
  if (!signable) throw new Error(`No module signs records of kind ${kind}`);
  return signable;
}

export function verifyUrl({ publicUrl }: Services, proof: Pick<ProofRow, 'code'>): string {
  return `${publicUrl}/verify/${proof.code}`;
}

export const mailSignedCopy: Job = {
  name: 'mail_signed_copy',
  async run(scope, signatureId) {
    const { services } = scope;
    const signature = await findOwned(scope, Signatures, signatureId);
    const proof = await findOwned(scope, Proofs, signature.proofId);
    if (!signature.signerEmail || !proof.pdfKey) return;
    const pdf = await findOwned(scope, Files, proof.pdfKey);
    const fits = pdf.size <= MAX_ATTACHMENT_BYTES;
    const files = [pdf, await findEnclosure(scope, proof.content)].filter((file) => file !== undefined);
    const attachments = files
      .filter(({ size }) => size <= MAX_ATTACHMENT_BYTES)
      .map((file) => ({ filename: file.name, contentType: file.mime, path: filePath(services, file) }));
    await services.mailer.send({
      to: signature.signerEmail,
      subject: `Su copia: ${signableOf(services, proof).title}, folio ${proof.folio}`,
      body: [
        `${signature.signerName}, usted firmó este documento el ${formatInstant(signature.signedAt)}.`,
        fits
          ? 'Adjuntamos el PDF sellado para que lo guarde.'
          : 'El PDF sellado es demasiado grande para un correo. Está guardado en Treile.',
      ],
      action: { label: 'Verificar el documento', url: verifyUrl(services, proof) },
      attachments,
    });
  },
};

/** Renders the PDF from the stored content alone, and seals it once. */
export const sealProof: Job = {
  name: 'seal_proof',
  async run(scope, proofId) {
    const { services } = scope;
    const proof = await findOwned(scope, Proofs, proofId);
    if (proof.sealedAt) return;
    const { content, folio, version, logoKey } = proof;
    const signable = signableOf(services, proof);
    const signatures = await findAllOwned(scope, Signatures, { where: { proofId }, order: ['signedAt', 'signerName'] });
    const photoKeys = signable.photoKeys(content);
    const keys = [
      ...photoKeys,
      ...signatures.map((signature) => signature.signatureKey),
      ...(logoKey ? [logoKey] : []),
    ];
    const files = await findAllOwned(scope, Files, { where: { id: keys } });
    const images = await prepareReportImages(services, files);
    const hashes = Object.fromEntries(files.map((file) => [file.id, file.sha256]));
    const head = await chainHead(scope);
    const company = content.parties[proof.companyId];

    const bytes = await services.pdf.render({
      letterhead: {
        title: signable.title,
        companyName: company?.name ?? '',
        companyRut: company?.rut ?? '',
        logoKey,
        reference: dotted(`Folio ${folio}`, `Versión ${version}`),
      },
      body: [
        ...signable.body(content, images),
        ...evidenceSection({
          proof,
          signatures,
          photoKeys,
          hashes,
          images,
          head,
          verifyUrl: verifyUrl(services, proof),
        }),
      ],
      images,
    });

    await runWork(scope, null, async (work) => {
      // Another process may have run the same job meanwhile; the first PDF stands.
      if ((await lockOwned(work, Proofs, proofId, { attributes: ['id', 'sealedAt'] })).sealedAt) return;
      const pdf = await storeBytes(work, bytes, { name: `${signable.title} ${folio} v${version}.pdf` });
      await holdFiles(work, [{ entityType: proof.kind, entityId: proof.recordId, fileKeys: [pdf.id] }]);
      await proof.update(
        { pdfKey: pdf.id, pdfSha256: pdf.sha256, chainSeq: head.seq, chainHash: head.hash, sealedAt: now() },
        { transaction: work.transaction },
      );
      await startJob(
        work,
        mailSignedCopy,
        signatures.filter((signature) => signature.signerEmail).map(({ id }) => id),
      );
      work.log(proof.kind, proof.recordId, 'sealed', { folio, version, pdfSha256: pdf.sha256 });
    });
  },
};
