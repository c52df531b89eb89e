import { describeEntry } from '@treile/domain';
import { expect, test } from 'vitest';
import { register, type Account } from '../../../test/support/client';
import {
  createAnsweredAudit,
  createCompany,
  createSignedAudit,
  timelineOf,
  waitForSeal,
} from '../../../test/support/records';
import { chainHead } from '../src/services/timeline/chain';
import { findChainBreak } from '../src/services/timeline/checkChain';
import { useServer } from './useServer';

const server = useServer();

async function chainOf({ user }: Account) {
  const scope = { services: server.services, orgId: user.orgId };
  const head = await chainHead(scope);
  return { length: head.seq, broken: await findChainBreak(scope, head) };
}

test.each([
  "UPDATE timeline_entries SET action = 'signed'",
  'DELETE FROM timeline_entries',
  'TRUNCATE timeline_entries',
])('the database refuses %s', (statement) =>
  expect(server.database.query(statement)).rejects.toThrow('its rows are permanent'),
);

test('the chain has no gap or fork after many writes at once, some of them refused', async () => {
  const account = await register(server.url);
  const company = await createCompany(account);
  const audits = Array.from({ length: 15 }, () => createAnsweredAudit(account, { company }));
  const refused = audits.map(() => account.raw('POST', '/companies', { name: 'Copia', rut: company.rut }));
  await Promise.all([...audits, ...refused]);
  // The organization, user, company and site; then a template, audit, answers and finding each.
  expect(await chainOf(account)).toEqual({ length: 4 + 15 * 4, broken: null });
});

test.each([
  ['changed', "UPDATE timeline_entries SET actor_name = 'Otra Persona'"],
  ['missing', 'DELETE FROM timeline_entries'],
])("the chain shows a %s entry when the database's owner lifts the guard", async (fault, statement) => {
  const account = await register(server.url);
  await createCompany(account);
  await server.database.query(
    `ALTER TABLE timeline_entries DISABLE TRIGGER append_only;
     ${statement} WHERE org_id = '${account.user.orgId}' AND seq = 3;
     ALTER TABLE timeline_entries ENABLE TRIGGER append_only`,
  );
  expect((await chainOf(account)).broken).toEqual({ seq: 3, fault });
});

test("an entry keeps the device's time beside the server's, but never a time to come", async () => {
  const entryAt = async (moment: string) =>
    (await timelineOf(server.admin, await createCompany(server.admin.at(moment))))[0];
  const [past, future] = [await entryAt('2025-03-01T12:00:00.000Z'), await entryAt('2199-01-01T00:00:00.000Z')];
  expect(past?.deviceAt).toBe('2025-03-01T12:00:00.000Z');
  expect(past?.at).not.toBe(past?.deviceAt);
  expect(Date.parse(future!.deviceAt)).toBeLessThanOrEqual(Date.parse(future!.at));
});

test("a sealed audit's history reads as sentences, and its proof is permanent", async () => {
  const { admin } = server;
  const audit = await waitForSeal(admin, await createSignedAudit(admin));
  expect((await timelineOf(admin, audit)).map((entry) => describeEntry(entry, () => '').sentence)).toEqual([
    'Ana Muñoz creó la auditoría',
    'Ana Muñoz registró 3 respuestas',
    'Ana Muñoz firmó la auditoría',
    `Treile selló el PDF con el folio ${audit.proof.folio}`,
  ]);
  expect((await chainOf(admin)).broken).toBeNull();
  await expect(server.database.query("UPDATE proofs SET content = '{}'")).rejects.toThrow('permanent');
});
