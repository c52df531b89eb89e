import { findingIdFor } from '@treile/domain';
import { createAnsweredAudit } from '../../../../test/support/records';
import { everyone, staffRecord, type Examples, type Organization } from '../routeExample';

const failedAuditId = async ({ admin, company }: Organization) =>
  (await createAnsweredAudit(admin, { company, results: ['fails'] })).id;

export const examples: Examples = {
  'GET /findings': {
    allowed: everyone,
    request: async (organization) => ({
      query: { companyId: organization.company.id, sourceId: await failedAuditId(organization) },
    }),
    foreign: { 'query.sourceId': 200 },
  },
  'GET /findings/:id': {
    ...staffRecord,
    request: async (organization) => ({ id: findingIdFor(await failedAuditId(organization), 'item-1') }),
  },
};
