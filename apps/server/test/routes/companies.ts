import { randomUUID } from 'node:crypto';
import { makeSignature } from '../../../../test/support/photos';
import { randomRut } from '../../../../test/support/records';
import { createsRecord, everyone, inCompany, prevention, staffRecord, type Examples } from '../routeExample';

export const examples: Examples = {
  'GET /companies': { allowed: everyone, request: inCompany },
  'GET /companies/:id': { ...staffRecord, request: ({ company }) => ({ id: company.id }) },
  'POST /companies': {
    ...createsRecord,
    allowed: prevention,
    request: async (_organization, caller) => ({
      body: { id: randomUUID(), name: 'Áridos', rut: randomRut(), logoKey: await caller.upload(await makeSignature()) },
    }),
  },
  'PATCH /companies/:id': {
    allowed: prevention,
    request: async ({ company }, caller) => ({
      id: company.id,
      body: { logoKey: await caller.upload(await makeSignature()) },
    }),
  },
};
