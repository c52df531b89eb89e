import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import { afterAll, afterEach, expect, test, vi } from 'vitest';
import { Client, logIn, PASSWORD, register, uniqueEmail } from '../../../test/support/client';
import { freePort } from '../../../test/support/ports';
import { createCompany, createFinding, createUser } from '../../../test/support/records';
import { gatewaySms } from '../src/services/sms';
import { expectRefusal, statusesOf } from './refusal';
import { jobsDone, useServer } from './useServer';

const gatewayPort = await freePort();
const gateway = createServer().listen(gatewayPort, '127.0.0.1');
const server = useServer({ parts: { sms: gatewaySms(`http://127.0.0.1:${gatewayPort}/send`) } });
afterAll(() => void gateway.close());
afterEach(() => void vi.useRealTimers());

const accept = (code: string, extra = {}) =>
  new Client(server.url).raw('POST', '/auth/invite/accept', { code, name: 'Rosa Vidal', password: PASSWORD, ...extra });
const mailedCode = async (email: string) => (await server.inbox.waitFor(email)).links[0]!.split('/invite/')[1]!;

async function invited() {
  const email = uniqueEmail();
  const { id } = await server.admin.post('/invites', { email, role: 'hr' });
  return { id, email, code: await mailedCode(email) };
}

test('an invite makes one account with its role and address, even when accepted twice at once', async () => {
  const { email, code } = await invited();
  expect(await statusesOf([accept(code, { email: uniqueEmail() }), accept(code, { email: uniqueEmail() })])).toEqual([
    201, 410,
  ]);
  expect((await logIn(server.url, email)).user).toMatchObject({ role: 'hr', orgId: server.admin.user.orgId });
  await expectRefusal(accept(code), 410, 'link_unusable', 'ya se usó');
});

test('resending replaces the link, revoking ends it, and after 7 days it has expired', async () => {
  const { id, email, code } = await invited();
  await server.admin.post(`/invites/${id}/resend`);
  const second = await mailedCode(email);
  await expectRefusal(accept(code), 410, 'link_unusable', 'reemplazada');
  vi.setSystemTime(Date.now() + 7.01 * 86_400_000);
  await expectRefusal(accept(second), 410, 'link_unusable', 'venció');
  vi.useRealTimers();
  await server.admin.delete(`/invites/${id}`);
  await expectRefusal(accept(second), 410, 'link_unusable', 'anulada');
});

test('an invite by SMS goes to the gateway, and asks for an e-mail address on accepting', async () => {
  const arriving = once(gateway, 'request');
  await server.admin.post('/invites', { phone: '9 1234 5678', role: 'member' });
  const [request, response] = await arriving;
  const { to, text } = (await json(request)) as { to: string; text: string };
  response.end();
  expect(to).toBe('+56912345678');
  const code = text.split('/invite/')[1]!;
  await expectRefusal(accept(code), 400, 'invalid', 'correo');
  expect((await accept(code, { email: uniqueEmail() })).body.user.role).toBe('member');
});

test('a new role and a deactivation hold from the next request', async () => {
  const colleague = await createUser(server, server.admin, 'specialist');
  await server.admin.patch(`/users/${colleague.user.id}`, { role: 'member' });
  await expectRefusal(colleague.raw('GET', '/audits'), 403, 'forbidden');
  expect((await colleague.get('/users')).items[0]).not.toHaveProperty('email');
  await server.admin.patch(`/users/${colleague.user.id}`, { active: false });
  await expectRefusal(colleague.raw('GET', '/auth/me'), 401, 'signed_out');
});

test('the last administrator stays, also when two step down at once', async () => {
  const first = await register(server.url);
  await expectRefusal(first.raw('PATCH', `/users/${first.user.id}`, { active: false }), 409, 'last_admin');
  const both = [first, await createUser(server, first, 'admin')];
  expect(await statusesOf(both.map((admin) => admin.raw('PATCH', `/users/${admin.user.id}`, { role: 'hr' })))).toEqual([
    200, 409,
  ]);
});

test('changing the password needs the present one, and signs out only the other devices', async () => {
  const here = await createUser(server, server.admin, 'hr');
  const elsewhere = await logIn(server.url, here.user.email);
  await expectRefusal(
    here.raw('POST', '/auth/password', { currentPassword: 'otra', password: 'clave-nueva-1' }),
    400,
    'invalid',
  );
  await here.post('/auth/password', { currentPassword: PASSWORD, password: 'clave-nueva-1' });
  expect(
    await Promise.all([here, elsewhere].map(async (device) => (await device.raw('GET', '/auth/me')).status)),
  ).toEqual([200, 401]);
});

test('a notification that was turned off is not sent', async () => {
  const owner = await createUser(server, server.admin, 'hr');
  expect(await owner.patch('/auth/me', { rut: '189726317', muted: ['assignments'] })).toMatchObject({
    rut: '18.972.631-7',
  });
  await createFinding(server.admin, await createCompany(server.admin), { ownerId: owner.user.id });
  await jobsDone(server);
  expect(server.inbox.mailsTo(owner.user.email)).toEqual([]);
});
