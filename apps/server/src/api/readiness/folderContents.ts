import { extname } from 'node:path';
import { Readable } from 'node:stream';
import {
  readinessLabels,
  signableRules,
  type Day,
  type DocumentKind,
  type EntityType,
  type SignableKind,
} from '@treile/domain';
import { IperVersions, type ArchiveRow, type ProofRow } from '../../database/models';
import { safeName, storedEntry, type ArchiveEntry } from '../../services/archives';
import type { Scope } from '../../services/context';
import { sha256 } from '../../services/hash';
import { findOwned } from '../../services/records';
import { signableOf } from '../../services/signing/sealProof';
import { sql } from '../../services/sql';
import { decree44 } from '../checklist-templates/built-in/decree44';
import type { CompanyPeriod } from '../dashboard/inputs';
import { registerSheets } from '../dashboard/register';
import { handoutsOf } from '../documents/receipts';
import { matrixSheets } from '../iper-matrices/exportMatrix';
import { readinessOf } from './gather';

export interface FolderFile extends ArchiveEntry {
  sha256: string;
}

export interface FolderContents {
  files: FolderFile[];
  /** Each is a subject and what it lacks. */
  gaps: [string, string][];
}

/** The item of the form under whose section each kind of record or document is filed. */
const filedUnder: Partial<Record<EntityType | DocumentKind, number>> = {
  ...{ iper_matrix: 2, work_programme: 8, procedure: 12, ppe_delivery: 14, risk_notice: 21, training_session: 23 },
  ...{ emergency_plan: 27, minutes: 35, internal_regulation: 49, document_receipt: 49, risk_map: 53, protocol: 54 },
  ...{ accident: 59, witness_statement: 59, hours_worked: 60 },
};
const sections = [...new Set(decree44.items.map(({ section }) => section))];
const PERSONAL_KINDS: SignableKind[] = ['risk_notice', 'document_receipt', 'ppe_delivery', 'training_session'];

function placed(kind: EntityType | DocumentKind | null, title: string, extension: string): string {
  const section = decree44.items[((kind && filedUnder[kind]) ?? 1) - 1]?.section ?? '';
  return `${String(sections.indexOf(section) + 1).padStart(2, '0')} ${section}/${safeName(title)}${extension}`;
}

export function madeFile(name: string, bytes: Uint8Array): FolderFile {
  return { name, sha256: sha256(bytes), open: () => Readable.from([bytes]) };
}

const keptFile = ({ services }: Scope, name: string, id: string, hash: string): FolderFile => ({
  ...storedEntry(services, name, { id, sha256: hash }),
  sha256: hash,
});

interface SignedFile extends Pick<ProofRow, 'kind' | 'folio' | 'version' | 'pdfKey' | 'pdfSha256'> {
  signedOn: Day;
  subject: string | null;
}

/** What was signed in the period, and what was signed before it and still stands. */
async function sealedRecords(
  scope: Scope,
  { companyId, workerId, from, to }: ArchiveRow,
): Promise<FolderContents & { kinds: EntityType[] }> {
  const proofs = await sql<SignedFile>(
    scope,
    `SELECT * FROM (
       SELECT kind, folio, version, pdf_key AS "pdfKey", pdf_sha256 AS "pdfSha256",
         (SELECT chile_day(max(signed_at)) FROM signatures WHERE proof_id = proofs.id) AS "signedOn",
         coalesce(content #>> ARRAY['parties', content #>> '{facts,workerId}', 'name'], content #>> '{facts,topic}', content #>> '{facts,title}') AS subject
       FROM proofs WHERE company_id = $companyId AND ($workerId::uuid IS NULL
         OR kind = 'accident' AND content #>> '{facts,workerId}' = $workerId::text
         OR kind = ANY($personal) AND record_id IN (SELECT target_id FROM signature_requests WHERE worker_id = $workerId::uuid AND state = 'signed'))
     ) AS signed WHERE "signedOn" <= $to AND ("signedOn" >= $from OR kind IN ('risk_notice', 'document_receipt', 'work_programme')) ORDER BY folio, version`,
    { companyId, workerId, from, to, personal: PERSONAL_KINDS },
  );
  const nameOf = (proof: SignedFile): string =>
    placed(
      proof.kind,
      `${proof.folio} v${proof.version} ${proof.signedOn} ${proof.subject ?? signableOf(scope.services, proof).title}`,
      '.pdf',
    );
  return {
    kinds: proofs.map(({ kind }) => kind),
    files: proofs.flatMap((proof) =>
      proof.pdfKey && proof.pdfSha256 ? keptFile(scope, nameOf(proof), proof.pdfKey, proof.pdfSha256) : [],
    ),
    gaps: proofs
      .filter(({ pdfKey }) => !pdfKey)
      .map(({ folio }) => [`Folio ${folio}`, 'Está firmado, pero su PDF aún no se sella.']),
  };
}

async function workbooks(scope: Scope, period: CompanyPeriod): Promise<FolderFile[]> {
  const versions = await sql<{ id: string }>(
    scope,
    `SELECT id FROM iper_versions AS own WHERE company_id = $companyId AND chile_day(published_at) <= $to AND NOT EXISTS (
       SELECT FROM iper_versions WHERE matrix_id = own.matrix_id AND version > own.version AND chile_day(published_at) < $from) ORDER BY published_at`,
    { ...period },
  );
  const { spreadsheets } = scope.services;
  const files = [
    madeFile(
      placed('hours_worked', 'Registro legal', '.xlsx'),
      await spreadsheets.write(await registerSheets(scope, period)),
    ),
  ];
  for (const [index, { id }] of versions.entries()) {
    const matrix = await findOwned(scope, IperVersions, id);
    files.push(
      madeFile(
        placed('iper_matrix', `MAT-${index + 1} v${matrix.version} ${matrix.name}`, '.xlsx'),
        await spreadsheets.write(await matrixSheets(scope, matrix)),
      ),
    );
  }
  return files;
}

async function libraryFiles(scope: Scope, companyId: string): Promise<FolderFile[]> {
  return (await handoutsOf(scope, companyId)).map((document, index) => {
    const extension = extname(document.fileName)
      .replace(/[^\w.]/g, '')
      .slice(0, 10);
    return keptFile(
      scope,
      placed(document.kind, `DOC-${index + 1} v${document.version} ${document.title}`, extension),
      document.fileKey,
      document.sha256,
    );
  });
}

export async function folderContents(scope: Scope, folder: ArchiveRow): Promise<FolderContents> {
  const { kinds, files, gaps } = await sealedRecords(scope, folder);
  if (folder.workerId) {
    for (const kind of PERSONAL_KINDS)
      if (!kinds.includes(kind)) gaps.push([signableRules[kind].title, 'No hay un registro firmado.']);
    return { files, gaps };
  }
  const companyId = folder.companyId ?? '';
  for (const { item, text, status, reason } of (await readinessOf(scope, companyId)).items)
    if (status !== 'evidenced' && status !== 'not_applicable')
      gaps.push([`${item}. ${text}`, `${readinessLabels[status]}. ${reason}`]);
  return {
    gaps,
    files: [
      ...files,
      ...(await workbooks(scope, { companyId, from: folder.from, to: folder.to })),
      ...(await libraryFiles(scope, companyId)),
    ],
  };
}
