import { ppeCreateSchema, ppeEditSchema, sizesIn, type DeliveredItem } from '@treile/domain';
import { PpeDeliveries, Workers, type WorkerRow } from '../../database/models';
import type { Work } from '../../services/context';
import { lockOwned } from '../../services/records';
import { collectable } from '../../services/signing/collectable';
import type { ApiModule } from '../module';
import { signableModule } from '../signatures/signableModule';
import { itsWorker, WORKER_SEARCH } from '../workers/roster';

async function rememberSizes(work: Work, workerId: string, items: DeliveredItem[] = []): Promise<WorkerRow> {
  const worker = await lockOwned(work, Workers, workerId);
  return worker.update({ sizes: { ...worker.sizes, ...sizesIn(items) } }, { transaction: work.transaction });
}

export const ppeDeliveries: ApiModule = signableModule({
  signing: collectable<InstanceType<typeof PpeDeliveries>>({
    kind: 'ppe_delivery',
    folioPrefix: 'EPP',
    table: PpeDeliveries,
    signers: itsWorker,
  }),
  create: {
    schema: ppeCreateSchema,
    values: async (call, input) => ({
      deliveredAt: call.deviceAt,
      ...input,
      companyId: (await rememberSizes(call, input.workerId, input.items)).companyId,
    }),
  },
  edit: {
    schema: ppeEditSchema,
    values: (call, input, row) => rememberSizes(call, row.workerId, input.items).then(() => input),
  },
  list: {
    search: `${WORKER_SEARCH} || jsonb_path_query_array(items, '$[*].name')::text`,
    sorts: { date: 'delivered_at' },
    defaultSort: '-date',
  },
});
