import {
  BRIEFING_PARTS,
  chileDay,
  informedQuerySchema,
  riskFinder,
  riskNoticeCreateSchema,
  riskNoticeEditSchema,
  WHICH_RISKS,
  type Briefing,
} from '@treile/domain';
import { RiskNotices, Workers } from '../../database/models';
import { read } from '../../http/endpoint';
import type { Call } from '../../services/context';
import { problems } from '../../services/problem';
import { findAllOwned, findOwned, pick } from '../../services/records';
import { collectable } from '../../services/signing/collectable';
import { assertPlace } from '../companies/queries';
import { publishedMatrices } from '../iper-matrices/published';
import type { ApiModule } from '../module';
import { signableModule } from '../signatures/signableModule';
import { itsWorker, WORKER_SEARCH } from '../workers/roster';
import { listInformed } from './coverage';

const shared = signableModule({
  signing: collectable<InstanceType<typeof RiskNotices>>({
    kind: 'risk_notice',
    folioPrefix: 'IRL',
    table: RiskNotices,
    signers: itsWorker,
  }),
  create: {
    schema: riskNoticeCreateSchema,
    // A device sends the draft that it made. Whatever is left out is drafted here.
    async values(call, input) {
      const worker = await findOwned(call, Workers, input.workerId);
      const post = { ...pick(worker, ['companyId', 'position', 'siteId']), ...input };
      await assertPlace(call, post);
      const { rows, named, basis } = riskFinder(await publishedMatrices(call, worker.companyId))(post, input.pickedIds);
      if (!input.risks && !named && !rows.some(({ id }) => input.pickedIds?.includes(id)))
        throw problems.invalid(WHICH_RISKS, 'pickedIds');
      return {
        basis,
        issuedOn: chileDay(call.deviceAt),
        risks: rows.map((row) => pick(row, ['task', 'hazard', 'risk', 'controls'])),
        ...post,
      };
    },
  },
  edit: { schema: riskNoticeEditSchema, values: async (_call, input) => input },
  list: { search: WORKER_SEARCH, sorts: { date: 'created_at' }, defaultSort: '-date' },
});

/** The texts of the company's last notice, which the next one starts from. */
async function lastBriefing(call: Call, companyId: string): Promise<(Briefing & { id: string })[]> {
  const last = await findAllOwned(call, RiskNotices, {
    where: { companyId },
    order: [['createdAt', 'DESC']],
    limit: 1,
  });
  return last.map((notice) => ({ ...pick(notice, BRIEFING_PARTS), id: companyId, companyId }));
}

export const riskNotices: ApiModule = {
  ...shared,
  routes: [
    ...shared.routes,
    read({ path: '/informed-workers', permission: 'workers.read', schema: informedQuerySchema, run: listInformed }),
  ],
  fieldPack: {
    ...shared.fieldPack,
    briefings: { permission: 'workers.read', load: lastBriefing },
    'published-matrices': { permission: 'iper.read', load: publishedMatrices },
  },
};
