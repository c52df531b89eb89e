import type { DocumentKind, DocumentVersion } from '@treile/domain';
import { column, defineTable, owned } from '../table';

export const Documents = defineTable('documents', {
  ...owned,
  companyId: column.id.nullable(),
  folder: column.text.default(''),
  title: column.text,
  kind: column.choice<DocumentKind>().nullable(),
  reviewOn: column.day.nullable(),
  /** Newest first. */
  versions: column.json<[DocumentVersion, ...DocumentVersion[]]>(),
  archivedAt: column.instant.nullable(),
});
export type DocumentRow = InstanceType<typeof Documents>;
