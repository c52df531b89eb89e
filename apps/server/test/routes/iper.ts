import { randomUUID } from 'node:crypto';
import { createMatrix, publish, risk } from '../../../../test/support/iper';
import { inCompany, oncePer, prevention, staff, type Example, type Examples, type Organization } from '../routeExample';

const matrix = oncePer(async ({ admin, company }: Organization) => publish(admin, await createMatrix(admin, company)));
const place = ({ company }: Organization) => ({ name: 'Otra', companyId: company.id, siteId: company.site.id });

function onMatrix(body: (organization: Organization) => object | Promise<object> = () => ({})): Example {
  return {
    allowed: prevention,
    request: async (organization) => ({ id: (await matrix(organization)).id, body: await body(organization) }),
  };
}

export const examples: Examples = {
  'GET /iper-matrices': { allowed: staff, request: inCompany },
  'GET /iper-matrices/:id': {
    allowed: staff,
    request: async (organization) => ({ id: (await matrix(organization)).id }),
  },
  'GET /iper-versions/:id': {
    allowed: staff,
    request: async (organization) => ({ id: (await matrix(organization)).versions[0]!.id }),
  },
  'POST /iper-matrices': {
    allowed: prevention,
    request: (organization) => ({
      body: { ...place(organization), id: randomUUID(), rows: [{ ...risk(0), id: randomUUID() }] },
    }),
    newIds: ['body.id', 'body.rows.0.id'],
    foreign: { 'body.id': 409 },
  },
  'PATCH /iper-matrices/:id': onMatrix(({ company }) => ({ siteId: company.site.id })),
  'PATCH /iper-matrices/:id/rows': {
    ...onMatrix(async (organization) => {
      const [first, second, third] = (await matrix(organization)).rows.map(({ id }) => id);
      return { rows: [{ ...risk(7), id: first }], moves: [{ id: first, afterId: second }], removals: [{ id: third }] };
    }),
    foreign: { 'body.moves.0.afterId': 200 },
  },
  'POST /iper-matrices/:id/copy': onMatrix(place),
  'POST /iper-matrices/:id/publish': onMatrix(() => ({ reason: 'Cambio' })),
  'POST /iper-matrices/:id/archive': onMatrix(),
  'POST /iper-matrices/:id/export': {
    ...onMatrix(async (organization) => ({ versionId: (await matrix(organization)).versions[0]!.id })),
    allowed: staff,
  },
};
