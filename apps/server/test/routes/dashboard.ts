import { addMonths } from '@treile/domain';
import { inCompany, staff, type Example, type Examples } from '../routeExample';

const reading: Example = { allowed: staff, request: inCompany };
const posting = (body = {}): Example => ({
  allowed: staff,
  request: ({ company }) => ({ body: { companyId: company.id, ...body } }),
});
const entry = { month: '2026-01-01', hours: 900 };
let monthsMade = 0;
const onMonth: Example = {
  allowed: staff,
  request: async ({ admin, company }) => ({
    id: (
      await admin.post('/hours-worked', {
        hours: 900,
        month: addMonths('2000-01-01', monthsMade++),
        companyId: company.id,
      })
    ).id,
  }),
};

export const examples: Examples = {
  'GET /dashboard': reading,
  'POST /dashboard/report': posting(),
  'POST /dashboard/register': posting(),
  'GET /attention': reading,
  'GET /attention/counts': { allowed: staff },
  'GET /first-steps': reading,
  'GET /training-gaps': reading,
  'GET /hours-worked': reading,
  'POST /hours-worked': posting(entry),
  'POST /hours-worked/grid': posting({ months: [entry] }),
  'GET /hours-worked/:id': onMonth,
  'PATCH /hours-worked/:id': onMonth,
  'DELETE /hours-worked/:id': onMonth,
};
