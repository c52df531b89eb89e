import { randomUUID } from 'node:crypto';
import { createSchedule, createTemplate } from '../../../../test/support/records';
import { createsRecord, inCompany, prevention, staff, type Examples, type Organization } from '../routeExample';

const schedule = async ({ admin, company }: Organization) => ({ id: (await createSchedule(admin, company)).id });
const template = async ({ admin }: Organization) => ({ id: (await createTemplate(admin, 1)).id });

async function references(organization: Organization) {
  return {
    templateId: (await template(organization)).id,
    siteId: organization.company.site.id,
    ownerId: organization.admin.user.id,
  };
}

export const examples: Examples = {
  'PATCH /checklist-templates/:id': { allowed: prevention, request: template },
  'POST /checklist-templates/:id/archive': { allowed: prevention, request: template },
  'GET /inspection-schedules': { allowed: staff, request: inCompany },
  'GET /inspection-schedules/:id': { allowed: staff, request: schedule },
  'POST /inspection-schedules': {
    ...createsRecord,
    allowed: prevention,
    request: async (organization) => ({
      body: {
        ...(await references(organization)),
        id: randomUUID(),
        companyId: organization.company.id,
        frequency: 'weekly',
        startsOn: '2027-03-01',
      },
    }),
  },
  'PATCH /inspection-schedules/:id': {
    allowed: prevention,
    request: async (organization) => ({ ...(await schedule(organization)), body: await references(organization) }),
  },
  'POST /inspection-schedules/:id/archive': { allowed: prevention, request: schedule },
};
