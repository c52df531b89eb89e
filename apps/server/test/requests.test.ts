import { apiHeaders } from '@treile/domain';
import { expect, test } from 'vitest';
import { expectRefusal } from './refusal';
import { useServer } from './useServer';

const server = useServer();

test.each(['/health', '/nowhere'])('the reply to %s is marked as ours and is never cached', async (path) => {
  const { headers } = await server.admin.raw('GET', path);
  expect([headers.get(apiHeaders.marker), headers.get('cache-control')]).toEqual(['1', 'no-store']);
});

test.each(['/nowhere', '/audits/7'])('%s is a 404 in Spanish', async (path) => {
  await expectRefusal(server.admin.raw('GET', path), 404, 'not_found', 'no existe');
});

test.each(['{"name":', '[]', '"texto"', '{"name":{"toString":1}}', '{"name":["a"],"rut":"761234560"}'])(
  'the body %s is refused in Spanish',
  async (body) => {
    const headers = { authorization: `Bearer ${server.admin.token}`, 'content-type': 'application/json' };
    const reply = await fetch(`${server.url}/api/companies`, { method: 'POST', headers, body });
    expect(reply.status).toBe(400);
    expect(await reply.json()).toMatchObject({ message: expect.stringContaining('formato esperado') });
  },
);

test('a large body is refused before sign-in', async () => {
  await expectRefusal(server.admin.raw('POST', '/auth/login', { email: 'a'.repeat(40_000) }), 413, 'too_large');
});
