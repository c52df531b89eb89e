import { createSignedAudit } from '../../../../test/support/records';
import { staffRecord, type Examples } from '../routeExample';

export const examples: Examples = {
  'POST /proofs/:id/retry': {
    ...staffRecord,
    request: async ({ admin, company }) => ({ id: (await createSignedAudit(admin, { company })).proof.id }),
  },
};
