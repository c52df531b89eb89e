import {
  archiveSchema,
  documentCreateSchema,
  documentEditSchema,
  documentQuerySchema,
  documentVersionSchema,
  moveFolderSchema,
} from '@treile/domain';
import { Documents } from '../../database/models';
import { read, write } from '../../http/endpoint';
import { whoeverFinds } from '../../services/access';
import { archiving } from '../../services/records';
import type { ApiModule } from '../module';
import {
  addDocument,
  addVersion,
  documentsInUse,
  editDocument,
  findDocument,
  listDocuments,
  moveFolder,
  readDocument,
} from './documents';

const editing = { method: 'post', permission: 'documents.edit', reply: readDocument } as const;

export const documents: ApiModule = {
  routes: [
    read({ path: '/documents', permission: 'documents.read', schema: documentQuerySchema, run: listDocuments }),
    read({ path: '/documents/:id', permission: 'documents.read', run: readDocument }),
    write({ ...editing, path: '/documents', schema: documentCreateSchema, status: 201, run: addDocument }),
    write({ ...editing, method: 'patch', path: '/documents/:id', schema: documentEditSchema, run: editDocument }),
    write({ ...editing, path: '/documents/:id/versions', schema: documentVersionSchema, status: 201, run: addVersion }),
    write({ ...editing, path: '/documents/:id/archive', schema: archiveSchema, run: archiving('document', Documents) }),
    write({
      ...editing,
      path: '/documents/move-folder',
      schema: moveFolderSchema,
      run: moveFolder,
      reply: async () => ({}),
    }),
  ],
  readers: { document: whoeverFinds(findDocument) },
  fieldPack: { documents: { permission: 'documents.read', load: documentsInUse } },
};
