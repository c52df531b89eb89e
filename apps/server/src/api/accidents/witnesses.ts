import { accidentLabel, witnessAsSigner, witnessCreateSchema, witnessEditSchema } from '@treile/domain';
import { Accidents, WitnessStatements, Workers } from '../../database/models';
import { assertOwned, lockOwned } from '../../services/records';
import { collectable } from '../../services/signing/collectable';
import type { ApiModule } from '../module';
import { signableModule } from '../signatures/signableModule';
import { investigate } from './accidents';

export const witnessStatements: ApiModule = signableModule({
  signing: collectable({
    kind: 'witness_statement',
    folioPrefix: 'DEC',
    table: WitnessStatements,
    signers: async (_scope, row) => [witnessAsSigner(row)],
  }),
  create: {
    schema: witnessCreateSchema,
    async values(call, input) {
      const accident = await lockOwned(call, Accidents, input.accidentId);
      const { companyId } = accident;
      // One that arrives after the report was signed is kept, and joins the report's next version.
      if (accident.state !== 'closed') await investigate(call, accident.id);
      await assertOwned(call, Workers, [input.workerId], { companyId });
      call.log('accident', accident.id, 'statement_added', { name: input.name });
      return { ...input, companyId, about: input.about || accidentLabel(accident) };
    },
  },
  edit: {
    schema: witnessEditSchema,
    values: (call, input, { companyId }) =>
      assertOwned(call, Workers, [input.workerId], { companyId }).then(() => input),
  },
  list: { search: "name || ' ' || text", sorts: { date: 'created_at' }, defaultSort: '-date' },
});
