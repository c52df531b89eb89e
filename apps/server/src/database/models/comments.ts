import type { EntityType } from '@treile/domain';
import { column, defineTable, owned } from '../table';

export const Comments = defineTable('comments', {
  ...owned,
  entityType: column.choice<EntityType>(),
  entityId: column.id,
  authorId: column.id,
  text: column.text,
  photoKeys: column.ids,
  madeAt: column.instant,
});
