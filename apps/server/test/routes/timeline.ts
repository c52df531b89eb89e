import { createAudit } from '../../../../test/support/records';
import { staffRecord, type Examples } from '../routeExample';

export const examples: Examples = {
  'GET /timeline': {
    ...staffRecord,
    request: async ({ admin, company }) => ({
      query: { companyId: company.id, entityId: (await createAudit(admin, { company })).id },
    }),
  },
};
