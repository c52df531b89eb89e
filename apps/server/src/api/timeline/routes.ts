import { timelineQuerySchema, type EntityType, type ListQuery, type Page, type TimelineEntry } from '@treile/domain';
import { TimelineEntries } from '../../database/models';
import { read, type Arguments } from '../../http/endpoint';
import { mayRead } from '../../services/access';
import type { Call } from '../../services/context';
import { listPage } from '../../services/listPage';
import { problems } from '../../services/problem';
import { findAllOwned, pick } from '../../services/records';
import type { ApiModule } from '../module';

/** Devices choose ids, so records of two kinds could share one. Each kind is checked by its own rule. */
async function readableKinds(call: Call, entityId: string): Promise<EntityType[]> {
  const rows = await findAllOwned(call, TimelineEntries, {
    where: { entityId },
    attributes: ['entityType'],
    group: ['entityType'],
  });
  const allowed = await Promise.all(rows.map(({ entityType }) => mayRead(call, entityType, entityId)));
  return rows.filter((_row, index) => allowed[index]).map(({ entityType }) => entityType);
}

async function listEntries(
  call: Call,
  { input }: Arguments<ListQuery & { entityId: string }>,
): Promise<Page<TimelineEntry>> {
  const entityType = await readableKinds(call, input.entityId);
  if (entityType.length === 0) throw problems.notFound();
  return listPage(call, TimelineEntries, input, {
    where: [{ entityId: input.entityId, entityType }],
    sorts: { seq: 'seq' },
    defaultSort: 'seq',
    present: (rows) =>
      rows.map((row) => ({
        ...pick(row, ['id', 'seq', 'entityType', 'entityId', 'actorId', 'actorName']),
        ...pick(row, ['action', 'data', 'at', 'deviceAt', 'hash']),
      })),
  });
}

export const timeline: ApiModule = {
  routes: [read({ path: '/timeline', permission: 'account.use', schema: timelineQuerySchema, run: listEntries })],
};
