import { chileDay, receiptCreateSchema, type DocumentReceipt, type Handout } from '@treile/domain';
import { DocumentReceipts, Documents, Files, Workers } from '../../database/models';
import { read, type Arguments } from '../../http/endpoint';
import type { Call, Scope } from '../../services/context';
import { problems } from '../../services/problem';
import { findAllOwned, findOwned } from '../../services/records';
import { collectable } from '../../services/signing/collectable';
import { sql } from '../../services/sql';
import type { ApiModule } from '../module';
import { signableModule } from '../signatures/signableModule';
import { itsWorker, WORKER_SEARCH } from '../workers/roster';
import { ofCompanyOrShared } from './documents';

export function handoutsOf(
  scope: Scope,
  companyId: string,
): Promise<(Handout & { fileKey: string; fileName: string })[]> {
  return sql(
    scope,
    `SELECT DISTINCT ON (documents.id) documents.id, company_id AS "companyId", title, kind, review_on AS "reviewOn", version, sha256,
       "fileKey", files.name AS "fileName", chile_day("uploadedAt") AS "uploadedOn"
     FROM documents, jsonb_to_recordset(versions) AS each(version int, "fileKey" uuid, "uploadedAt" timestamptz), files
     WHERE files.id = "fileKey" AND documents.org_id = $orgId AND coalesce(company_id, $companyId) = $companyId AND archived_at IS NULL
     ORDER BY documents.id, version DESC`,
    { orgId: scope.orgId, companyId },
  );
}

/** Who has signed for the document's current version, and who has been asked to. */
async function receiptsFor(
  call: Call,
  { id }: Arguments,
): Promise<{ items: Pick<DocumentReceipt, 'id' | 'workerId' | 'state'>[] }> {
  const { versions } = await findOwned(call, Documents, id);
  const where = { documentId: id, documentVersion: versions.length };
  return {
    items: await findAllOwned(call, DocumentReceipts, { where, attributes: ['id', 'workerId', 'state'], raw: true }),
  };
}

const shared = signableModule({
  signing: collectable<InstanceType<typeof DocumentReceipts>>({
    kind: 'document_receipt',
    folioPrefix: 'REC',
    table: DocumentReceipts,
    signers: itsWorker,
    async findEnclosureKey(scope, { facts }) {
      const { documentId, documentVersion } = facts as DocumentReceipt;
      const { versions } = await findOwned(scope, Documents, documentId);
      return versions.find(({ version }) => version === documentVersion)?.fileKey;
    },
  }),
  create: {
    schema: receiptCreateSchema,
    async values(call, input) {
      const { companyId } = await findOwned(call, Workers, input.workerId);
      const { title, versions } = await findOwned(call, Documents, input.documentId, {
        where: ofCompanyOrShared(companyId),
      });
      const { documentVersion = versions.length } = input;
      const given = versions.find(({ version }) => version === documentVersion);
      if (!given) throw problems.invalid('El documento no tiene esa versión.', 'documentVersion');
      const file = await findOwned(call, Files, given.fileKey);
      return { title, issuedOn: chileDay(call.deviceAt), ...input, companyId, documentVersion, sha256: file.sha256 };
    },
  },
  list: { search: `${WORKER_SEARCH} || title`, sorts: { date: 'created_at' }, defaultSort: '-date' },
});

export const documentReceipts: ApiModule = {
  ...shared,
  routes: [...shared.routes, read({ path: '/documents/:id/receipts', permission: 'workers.read', run: receiptsFor })],
  fieldPack: { ...shared.fieldPack, handouts: { permission: 'workers.read', load: handoutsOf } },
};
