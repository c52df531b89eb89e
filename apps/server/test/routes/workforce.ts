import { randomUUID } from 'node:crypto';
import type { Account } from '../../../../test/support/client';
import { randomRut } from '../../../../test/support/records';
import { createDocument, createWorker, csv, importOf, rosterRows } from '../../../../test/support/workforce';
import {
  createsRecord,
  everyone,
  inCompany,
  staff,
  staffRecord,
  type Examples,
  type Organization,
} from '../routeExample';

const worker = async ({ admin, company }: Organization) => ({ id: (await createWorker(admin, company)).id });
const document = async ({ admin, company }: Organization) => ({
  id: (await createDocument(admin, { companyId: company.id })).id,
});
const upload = (caller: Account) => caller.upload(Buffer.from('Texto'), { name: 'a.txt' });
const roster = async ({ company }: Organization, caller: Account) => ({
  body: await importOf(caller, company, 'workers', csv(rosterRows(1)), { siteId: company.site.id }),
});

export const examples: Examples = {
  'GET /workers': {
    allowed: staff,
    request: ({ company }) => ({ query: { companyId: company.id, siteId: company.site.id } }),
    foreign: { 'query.siteId': 200 },
  },
  'GET /workers/:id': { allowed: staff, request: worker },
  'POST /workers': {
    ...createsRecord,
    allowed: staff,
    request: ({ company }) => ({
      body: { id: randomUUID(), companyId: company.id, siteId: company.site.id, rut: randomRut(), name: 'Inés' },
    }),
  },
  'PATCH /workers/:id': {
    allowed: staff,
    request: async (organization) => ({
      ...(await worker(organization)),
      body: { siteId: organization.company.site.id },
    }),
  },
  'POST /imports/preview': { allowed: staff, request: roster },
  'POST /imports': { allowed: staff, request: roster },
  'DELETE /files/:id': { allowed: everyone, request: async (_organization, caller) => ({ id: await upload(caller) }) },
  'GET /documents': { ...staffRecord, request: inCompany },
  'GET /documents/:id': { ...staffRecord, request: document },
  'POST /documents': {
    allowed: staff,
    request: async ({ company }, caller) => ({ body: { companyId: company.id, fileKey: await upload(caller) } }),
  },
  'PATCH /documents/:id': {
    allowed: staff,
    request: async (organization) => ({
      ...(await document(organization)),
      body: { companyId: organization.company.id },
    }),
  },
  'POST /documents/:id/versions': {
    allowed: staff,
    request: async (organization, caller) => ({
      ...(await document(organization)),
      body: { fileKey: await upload(caller) },
    }),
  },
  'POST /documents/:id/archive': { allowed: staff, request: document },
  'POST /documents/move-folder': {
    allowed: staff,
    request: ({ company }) => ({ body: { companyId: company.id, from: 'a', to: 'b' } }),
  },
};
