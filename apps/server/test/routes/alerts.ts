import { randomUUID } from 'node:crypto';
import { Account } from '../../../../test/support/client';
import { createAlert } from '../../../../test/support/live';
import { makeSignature } from '../../../../test/support/photos';
import {
  createsRecord,
  everyone,
  inCompany,
  oncePer,
  staff,
  staffRecord,
  type Example,
  type Examples,
  type Organization,
} from '../routeExample';

const alert = oncePer(({ admin, company }: Organization) => createAlert(admin, company, { kind: 'preventive' }));
const onAlert = (body: (caller: Account) => Promise<object | undefined>): Example => ({
  ...staffRecord,
  request: async (organization, caller) => ({ id: (await alert(organization)).id, body: await body(caller) }),
});
const withPhoto = async (caller: Account) => ({
  id: randomUUID(),
  photoKeys: [await caller.upload(await makeSignature())],
});

export const examples: Examples = {
  'GET /alerts': { allowed: everyone, request: inCompany },
  'GET /alerts/:id': onAlert(async () => undefined),
  'POST /alerts': {
    ...createsRecord,
    allowed: staff,
    request: async ({ company }, caller) => ({
      body: {
        ...(await withPhoto(caller)),
        companyId: company.id,
        siteId: company.site.id,
        kind: 'preventive',
        title: 'Viento',
      },
    }),
  },
  'PATCH /alerts/:id': onAlert(async () => ({ state: 'acknowledged' })),
  'POST /alerts/:id/comments': { ...onAlert(withPhoto), ...createsRecord },
  'GET /alert-notices': { allowed: everyone },
  'POST /alert-notices/confirm': {
    allowed: everyone,
    request: ({ company }) => ({ body: { ids: [company.id] } }),
    foreign: { body: 200 },
  },
};
