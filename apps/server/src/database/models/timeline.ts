import type { EntityType, TimelineData } from '@treile/domain';
import { column, defineTable, idColumn } from '../table';

export const TimelineEntries = defineTable('timeline_entries', {
  id: idColumn,
  orgId: column.id,
  seq: column.integer,
  entityType: column.choice<EntityType>(),
  entityId: column.id,
  actorId: column.id.nullable(),
  actorName: column.text.nullable(),
  action: column.text,
  data: column.json<TimelineData>(),
  at: column.instant,
  deviceAt: column.instant,
  hash: column.text,
});
export type TimelineEntryRow = InstanceType<typeof TimelineEntries>;

export const TimelineHeads = defineTable('timeline_heads', {
  orgId: column.id.key(),
  seq: column.integer,
  hash: column.text,
});
