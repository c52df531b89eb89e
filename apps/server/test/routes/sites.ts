import { randomUUID } from 'node:crypto';
import { createsRecord, everyone, inCompany, prevention, staffRecord, type Examples } from '../routeExample';

export const examples: Examples = {
  'GET /sites': { allowed: everyone, request: inCompany },
  'GET /sites/:id': { ...staffRecord, request: ({ company }) => ({ id: company.site.id }) },
  'POST /sites': {
    ...createsRecord,
    allowed: prevention,
    request: ({ company }) => ({
      body: { id: randomUUID(), companyId: company.id, name: `Faena ${randomUUID()}`, region: 'Maule' },
    }),
  },
  'POST /sites/:id/archive': {
    allowed: prevention,
    request: ({ company }) => ({ id: company.site.id, body: { archived: false } }),
  },
  'PATCH /sites/:id': {
    allowed: prevention,
    request: ({ company }) => ({ id: company.site.id, body: { region: 'Ñuble' } }),
  },
};
