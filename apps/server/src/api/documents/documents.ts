import { randomUUID } from 'node:crypto';
import {
  isInFolder,
  type DocumentEdit,
  type DocumentInput,
  type DocumentQuery,
  type DocumentVersion,
  type LibraryDocument,
  type MoveFolderInput,
  type Page,
} from '@treile/domain';
import { Op, type WhereOptions } from 'sequelize';
import { Companies, Documents, type DocumentRow, type FileRow } from '../../database/models';
import type { Arguments } from '../../http/endpoint';
import type { Call, WriteCall } from '../../services/context';
import { attachFiles } from '../../services/files/attachments';
import { listPage } from '../../services/listPage';
import {
  assertOwned,
  createRecord,
  findAllOwned,
  findOwned,
  lockOwned,
  pick,
  updateRecord,
} from '../../services/records';
import { findCompany, inVisibleCompany } from '../companies/queries';

function visibleTo(call: Call): WhereOptions {
  return { [Op.or]: [{ companyId: null }, { companyId: { [Op.ne]: null }, ...inVisibleCompany(call, 'companyId') }] };
}

export const ofCompanyOrShared = (companyId: string): WhereOptions => ({ companyId: { [Op.or]: [companyId, null] } });

function present(row: DocumentRow): LibraryDocument {
  return {
    ...pick(row, ['id', 'companyId', 'folder', 'title', 'kind', 'reviewOn', 'archivedAt', 'versions']),
    ...row.versions[0],
  };
}

export function findDocument(call: Call, id: string): Promise<DocumentRow> {
  return findOwned(call, Documents, id, { where: visibleTo(call) });
}

export async function readDocument(call: Call, { id }: { id: string }): Promise<LibraryDocument> {
  return present(await findDocument(call, id));
}

export async function documentsInUse(call: Call, companyId: string): Promise<LibraryDocument[]> {
  return (await findAllOwned(call, Documents, { where: { ...ofCompanyOrShared(companyId), archivedAt: null } })).map(
    present,
  );
}

export async function listDocuments(
  call: Call,
  { input: { companyId, owner, ...query } }: Arguments<DocumentQuery>,
): Promise<Page<LibraryDocument>> {
  if (companyId) await findCompany(call, companyId);
  return listPage(call, Documents, query, {
    equal: pick(query, ['folder', 'kind']),
    where: [
      visibleTo(call),
      companyId ? ofCompanyOrShared(companyId) : {},
      owner ? { companyId: owner === 'company' ? { [Op.ne]: null } : null } : {},
    ],
    search: "title || ' ' || folder || ' ' || (versions -> 0 ->> 'fileName')",
    sorts: { title: 'fold(title)', uploadedAt: "(versions -> 0 ->> 'uploadedAt')" },
    defaultSort: 'title',
    present: (rows) => rows.map(present),
  });
}

async function attachVersion(
  call: WriteCall,
  documentId: string,
  fileKey: string,
  version: number,
): Promise<DocumentVersion> {
  const [{ name: fileName, mime, size }] = (await attachFiles(call, 'document', documentId, [fileKey])) as [FileRow];
  return { version, fileKey, fileName, mime, size, uploadedBy: call.user.id, uploadedAt: call.deviceAt };
}

export async function addDocument(
  call: WriteCall,
  { input: { fileKey, title, ...details } }: Arguments<DocumentInput>,
): Promise<string> {
  await assertOwned(call, Companies, [details.companyId]);
  const id = randomUUID();
  const first = await attachVersion(call, id, fileKey, 1);
  await createRecord(call, 'document', Documents, {
    ...details,
    id,
    title: title || first.fileName,
    versions: [first],
  });
  return id;
}

export async function addVersion(call: WriteCall, { id, input }: Arguments<{ fileKey: string }>): Promise<void> {
  const document = await lockOwned(call, Documents, id);
  const latest = await attachVersion(call, id, input.fileKey, document.versions[0].version + 1);
  await document.update({ versions: [latest, ...document.versions] }, { transaction: call.transaction });
  call.log('document', id, 'versioned', { ...latest });
}

export async function editDocument(call: WriteCall, { id, input }: Arguments<DocumentEdit>): Promise<void> {
  await assertOwned(call, Companies, [input.companyId]);
  await updateRecord(call, 'document', await lockOwned(call, Documents, id), input);
}

export async function moveFolder(
  call: WriteCall,
  { input: { companyId = null, from, to } }: Arguments<MoveFolderInput>,
): Promise<string> {
  await assertOwned(call, Companies, [companyId]);
  for (const document of await findAllOwned(call, Documents, { where: { companyId }, order: ['id'], lock: true })) {
    if (isInFolder(document.folder, from))
      await updateRecord(call, 'document', document, {
        folder: (to + document.folder.slice(from.length)).replace(/^\//, ''),
      });
  }
  return companyId ?? call.orgId;
}
