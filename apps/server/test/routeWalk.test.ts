/// <reference types="vite/types/importMeta.d.ts" />
import { randomUUID } from 'node:crypto';
import { isId } from '@treile/domain';
import { beforeAll, describe, expect, test } from 'vitest';
import type { SchemaFieldDescription } from 'yup';
import { Client, fileForm, logIn, register, type Account } from '../../../test/support/client';
import { createCompany, createUser } from '../../../test/support/records';
import { modules } from '../src/api/modules';
import type { Route } from '../src/http/endpoint';
import { malformedBodies, PLANTED_ID, PLANTED_YEAR, serverOwned, withValue } from './malformed';
import { everyone, oncePer, type Example, type ExampleRequest, type Examples, type Organization } from './routeExample';
import { useServer } from './useServer';

const examples = Object.values(
  import.meta.glob<Examples>('./routes/*.ts', { eager: true, import: 'examples' }),
).flatMap((ofModule) => Object.entries(ofModule));
const nameOf = ({ method, path }: Route) => `${method.toUpperCase()} ${path}`;
const routes = modules.flatMap((module) => module.routes);

// The walk signs hundreds of records and reads none of their PDFs.
const server = useServer({
  parts: {
    pdf: { sealExpiresAt: '2100-01-01', render: async () => Buffer.from('%PDF-1.7'), close: async () => undefined },
  },
});
let ours: Organization, theirs: Organization;

async function organizationOf(admin: Account): Promise<Organization> {
  const [specialist, hr, member, company] = await Promise.all([
    createUser(server, admin, 'specialist'),
    createUser(server, admin, 'hr'),
    createUser(server, admin, 'member'),
    createCompany(admin),
  ]);
  return { admin, specialist, hr, member, company };
}

beforeAll(async () => {
  [ours, theirs] = await Promise.all([organizationOf(server.admin), register(server.url).then(organizationOf)]);
});

/** Every id in a request, by its place: `body.answers.0.finding.ownerId`. */
function idsIn(value: unknown, path: string[] = []): [place: string, id: string][] {
  if (isId(value)) return [[path.join('.'), value]];
  if (!value || typeof value !== 'object' || Buffer.isBuffer(value)) return [];
  return Object.entries(value).flatMap(([key, inner]) => idsIn(inner, [...path, key]));
}

function idPlacesOf(schema: SchemaFieldDescription, place: string): string[] {
  if ('fields' in schema)
    return Object.entries(schema.fields).flatMap(([key, inner]) => idPlacesOf(inner, `${place}.${key}`));
  if ('innerType' in schema) return [schema.innerType ?? []].flat().flatMap((inner) => idPlacesOf(inner, `${place}.0`));
  return 'meta' in schema && schema.meta?.format === 'uuid' ? [place] : [];
}

function send(client: Client, route: Route, { id = '', query, body, file }: ExampleRequest) {
  const form = file && fileForm(file);
  for (const [name, value] of Object.entries(body ?? {})) form?.set(name, value);
  return client.raw(route.method, `${route.path.replace(':id', id)}?${new URLSearchParams(query)}`, form ?? body);
}

/** Entries that people wrote. Jobs add theirs at any time. */
function entryCount() {
  return server.services.db.query('SELECT count(*) FROM timeline_entries WHERE actor_id IS NOT NULL', { plain: true });
}

function walk(
  route: Route,
  { allowed, hiddenFrom, request, newIds, foreign = {}, signsOut, changesPassword }: Example,
) {
  const success = route.status ?? 200;
  const build = async (organization: Organization, caller = organization.admin) =>
    (await request?.(organization, caller)) ?? {};
  // A refusal uses nothing up, so one request serves for all of them.
  const spare = oncePer(build);

  test(allowed === 'public' ? 'needs no token' : 'refuses a caller with no token', async () => {
    const { status } = await send(new Client(server.url), route, await spare(ours));
    expect(allowed === 'public' ? [success, 400] : [401]).toContain(status);
  });
  test('gives no 500 for malformed input, and changes nothing when it refuses', async () => {
    const admin = changesPassword ? await register(server.url) : ours.admin;
    const caller = signsOut ? await logIn(server.url, admin.user.email) : admin;
    const good = await build(ours, caller);
    const names = Object.keys(route.schema?.fields ?? {});
    if (route.method === 'get') {
      for (const name of names)
        expect(
          (await send(caller, route, { ...good, query: { ...good.query, [name]: "a\0'$1" } })).status,
          name,
        ).toBeLessThan(500);
      return;
    }
    for (const body of malformedBodies(good.body ?? {}, names, routes.indexOf(route))) {
      const before = await entryCount();
      const headers = {
        authorization: `Bearer ${caller.token}`,
        'content-type': 'application/json',
        'idempotency-key': randomUUID(),
      };
      const reply = await fetch(`${server.url}/api${route.path.replace(':id', good.id ?? '')}`, {
        method: route.method.toUpperCase(),
        headers,
        body,
      });
      expect(reply.status, `${body.slice(0, 600)} ${(await reply.text()).slice(0, 80)}`).toBeLessThan(500);
      if (!reply.ok) expect(await entryCount()).toEqual(before);
    }
    await server.services.db.query('DELETE FROM rate_limits');
  });
  if (allowed === 'public') return;

  for (const role of everyone) {
    const refusal = hiddenFrom?.includes(role) ? 404 : 403;
    const expected = allowed.includes(role) ? success : refusal;
    test(`answers ${expected} to ${role}`, async () => {
      const caller = signsOut ? await logIn(server.url, ours[role].user.email) : ours[role];
      const good = await (expected === success ? build(ours, caller) : spare(ours));
      const planted =
        route.method === 'get' || route.multipart ? good : { ...good, body: { ...good.body, ...serverOwned } };
      const { status, body } = await send(caller, route, planted);
      expect(status, body.message).toBe(expected);
      expect(JSON.stringify(body), 'server-owned fields are ignored').not.toMatch(
        new RegExp(`${PLANTED_ID}|"${PLANTED_YEAR}`),
      );
    });
  }

  const places = route.schema ? idPlacesOf(route.schema.describe(), route.method === 'get' ? 'query' : 'body') : [];
  if (route.path.includes(':id')) places.push('id');
  if (places.length === 0) return;

  test("neither shows nor changes another organization's records, whichever id is theirs", async () => {
    const [own, other] = await Promise.all([spare(ours), build(theirs)]);
    const theirIds = new Map(idsIn(other));
    expect([...theirIds.keys()], 'the example must fill every id').toEqual(expect.arrayContaining(places));
    if (newIds) {
      // An id that a request creates is theirs only once they have sent that request.
      const sent = await build(theirs);
      expect((await send(theirs.admin, route, sent)).status).toBe(success);
      for (const [place, id] of idsIn(sent)) if (newIds.includes(place)) theirIds.set(place, id);
    }

    for (const [place, id] of theirIds) {
      const expected = Object.entries(foreign).find(([above]) => `${place}.`.startsWith(`${above}.`))?.[1] ?? 404;
      const base = expected < 400 ? await build(ours) : own;
      const before = await entryCount();
      const { status, body } = await send(ours.admin, route, withValue(base, place.split('.'), id));
      expect(status, place).toBe(expected);
      for (const theirId of theirIds.values()) expect(JSON.stringify(body), place).not.toContain(theirId);
      if (expected >= 400) expect(await entryCount(), place).toEqual(before);
    }
    // The same request with our own ids succeeds, so the refusals were for the ids alone.
    expect((await send(ours.admin, route, own)).status).toBe(success);
  });
}

test('every registered route has one example in routes/, and every example a route', () => {
  expect(examples.map(([name]) => name).sort()).toEqual(routes.map(nameOf).sort());
});

for (const [name, example] of examples) {
  const route = routes.find((each) => nameOf(each) === name);
  if (route) describe(name, () => walk(route, example));
}
