import { randomUUID } from 'node:crypto';
import type { WorkProgramme } from '@treile/domain';
import { draftProgramme, publishFor } from '../../../../test/support/inspection';
import { signOnDevice } from '../../../../test/support/signing';
import { createDocument, createWorker } from '../../../../test/support/workforce';
import { archiveExamples } from '../archiveExamples';
import {
  createsRecord,
  inCompany,
  oncePer,
  prevention,
  staff,
  type Examples,
  type Organization,
} from '../routeExample';
import { signableExamples } from '../signableExamples';

const worker = oncePer(({ admin, company }: Organization) => createWorker(admin, company));
const regulation = oncePer(({ admin }: Organization) => createDocument(admin));
const matrix = ({ admin, company }: Organization) => publishFor(admin, company, 'Soldador', 1);

const notice = async (organization: Organization) => ({
  id: randomUUID(),
  workerId: (await worker(organization)).id,
  siteId: organization.company.site.id,
  risks: [{ hazard: 'Ruido', risk: 'Sordera' }],
});
const receipt = async (organization: Organization) => ({
  id: randomUUID(),
  workerId: (await worker(organization)).id,
  documentId: (await regulation(organization)).id,
});
const postNotice = async (organization: Organization) =>
  organization.admin.post('/risk-notices', await notice(organization));
const programme = async (organization: Organization) => draftProgramme(organization.admin, await matrix(organization));
const approved = oncePer(async (organization: Organization) => {
  const { admin, company } = organization;
  return signOnDevice(
    admin,
    company,
    'work_programme',
    await admin.post(`/work-programmes/${(await programme(organization)).id}/send`),
  );
});
const revised = oncePer(async (organization: Organization) =>
  organization.admin.post<WorkProgramme>(`/work-programmes/${(await approved(organization)).id}/versions`),
);
const onApproved = async (organization: Organization) => ({ id: (await approved(organization)).id });

export const examples: Examples = {
  'GET /readiness': { allowed: staff, request: inCompany },
  'GET /informed-workers': { allowed: staff, request: inCompany },
  ...signableExamples('risk_notice', postNotice),
  'POST /risk-notices': {
    ...createsRecord,
    allowed: staff,
    request: async (organization) => ({ body: await notice(organization) }),
  },
  'PATCH /risk-notices/:id': {
    allowed: staff,
    request: async (organization) => ({ id: (await postNotice(organization)).id }),
  },
  ...signableExamples('document_receipt', async (organization) =>
    organization.admin.post('/document-receipts', await receipt(organization)),
  ),
  'POST /document-receipts': {
    ...createsRecord,
    allowed: staff,
    request: async (organization) => ({ body: await receipt(organization) }),
  },
  'GET /documents/:id/receipts': {
    allowed: staff,
    request: async (organization) => ({ id: (await regulation(organization)).id }),
  },
  ...signableExamples('work_programme', programme, prevention),
  'POST /work-programmes': {
    allowed: prevention,
    request: async (organization) => ({ body: { matrixId: (await matrix(organization)).id, approverName: 'Gloria' } }),
  },
  'PATCH /work-programmes/:id': {
    allowed: prevention,
    request: (organization) =>
      revised(organization).then(({ id, measures }) => ({ id, body: { measures: measures.slice(0, 1) } })),
    foreign: { 'body.measures.0.id': 409 },
  },
  'POST /work-programmes/:id/evaluate': {
    allowed: prevention,
    request: async (organization) => ({ ...(await onApproved(organization)), body: { evaluation: 'Bien' } }),
  },
  'GET /work-programmes/:id/progress': { allowed: staff, request: onApproved },
  ...archiveExamples('/inspection-folders', prevention, async (organization) => ({
    companyId: organization.company.id,
    workerId: (await worker(organization)).id,
  })),
};
