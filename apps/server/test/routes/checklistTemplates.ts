import { randomUUID } from 'node:crypto';
import { createTemplate } from '../../../../test/support/records';
import { createsRecord, inCompany, prevention, staff, type Examples } from '../routeExample';

export const examples: Examples = {
  'GET /checklist-templates': { allowed: staff, request: inCompany },
  'GET /checklist-templates/:id': {
    allowed: staff,
    request: async ({ admin }) => ({ id: (await createTemplate(admin)).id }),
  },
  'POST /checklist-templates': {
    ...createsRecord,
    allowed: prevention,
    request: () => ({ body: { id: randomUUID(), name: 'Pisos', items: [{ id: '1', text: 'El piso está seco.' }] } }),
  },
};
