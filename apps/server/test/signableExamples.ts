import { signableRules, type Role, type SignableKind, type SignableRecord } from '@treile/domain';
import { makeSignature } from '../../../test/support/photos';
import { deviceSignature, signOnDevice } from '../../../test/support/signing';
import { staff, type Example, type Examples, type Organization } from './routeExample';

type Make = (organization: Organization) => Promise<SignableRecord>;

/** Examples of the routes that all signed records share. `make` gives a new record with one signer. */
export function signableExamples(
  kind: SignableKind,
  make: Make,
  editors: Role[] = staff,
  reading: Partial<Record<'list' | 'one', Example>> = {},
): Examples {
  const path = `/${signableRules[kind].collection}`;
  const pending: Make = async (organization) => {
    const record = await make(organization);
    return record.state === 'draft' ? organization.admin.post(`${path}/${record.id}/send`) : record;
  };
  const signed: Make = async (organization) => {
    const record = await signOnDevice(organization.admin, organization.company, kind, await pending(organization));
    return record.state === 'signed' ? record : organization.admin.post(`${path}/${record.id}/close`);
  };
  const editing = (state: Make): Example => ({
    allowed: editors,
    request: async (organization) => ({ id: (await state(organization)).id }),
  });
  return {
    [`GET ${path}`]: {
      allowed: staff,
      ...reading.list,
      request: ({ company }) => ({ query: { companyId: company.id, workerId: company.site.id } }),
      foreign: { 'query.workerId': 200 },
    },
    [`GET ${path}/:id`]: { ...editing(make), allowed: staff, ...reading.one },
    [`DELETE ${path}/:id`]: editing(make),
    [`POST ${path}/:id/send`]: editing(make),
    [`POST ${path}/:id/versions`]: editing(signed),
    [`POST ${path}/:id/archive`]: editing(signed),
    ...(signableRules[kind].drafted && { [`POST ${path}/:id/withdraw`]: editing(pending) }),
    [`POST ${path}/:id/signatures`]: {
      allowed: editors,
      async request(organization, caller) {
        const record = await pending(organization);
        const signature = await deviceSignature(organization.admin, organization.company, kind, record);
        return { id: record.id, body: { ...signature, signatureKey: await caller.upload(await makeSignature()) } };
      },
      foreign: { 'body.content': 409 },
    },
  };
}
