import type { EntityType } from '@treile/domain';
import { column, defineTable, owned } from '../table';

/** A file's id is the API's `fileKey`. Only images that decode have a width and a height. */
export const Files = defineTable('files', {
  ...owned,
  uploaderId: column.id.nullable(),
  name: column.text,
  mime: column.text,
  size: column.decimal,
  sha256: column.text,
  width: column.integer.nullable(),
  height: column.integer.nullable(),
});
export type FileRow = InstanceType<typeof Files>;

export const Attachments = defineTable('attachments', {
  fileKey: column.id.key(),
  entityType: column.choice<EntityType>().key(),
  entityId: column.id.key(),
});
