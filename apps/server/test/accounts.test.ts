import { describe, expect, test } from 'vitest';
import { Client, logIn, PASSWORD, register, uniqueEmail, type Account } from '../../../test/support/client';
import { until } from '../../../test/support/until';
import { expectRefusal, statusesOf } from './refusal';
import { useServer } from './useServer';

const server = useServer();
const auth = (action: string, body: object) => new Client(server.url).raw('POST', `/auth/${action}`, body);
const expectSignedOut = (client: Client) => expectRefusal(client.raw('GET', '/auth/me'), 401, 'signed_out');

describe('registering', () => {
  test('makes the first user an administrator, and shows no credential', async () => {
    const account = await register(server.url, { name: ' Inés Núñez ', email: 'Ines@Treile.Test ' });
    const { id, orgId } = account.user;
    expect(await account.get('/auth/me')).toEqual({
      id,
      orgId,
      name: 'Inés Núñez',
      email: 'ines@treile.test',
      rut: null,
      role: 'admin',
      active: true,
      muted: [],
    });
  });

  test('names each bad field in Spanish', async () => {
    expect(await expectRefusal(auth('register', { email: 'ana@', password: 'corta' }), 400, 'invalid')).toEqual({
      organizationName: 'Escriba el nombre de su organización.',
      name: 'Escriba su nombre completo.',
      email: 'Escriba un correo como nombre@empresa.cl.',
      password: 'Use al menos 8 caracteres.',
    });
  });

  test('refuses an address in use and leaves no organization behind', async () => {
    const email = server.admin.user.email.toUpperCase();
    const reply = auth('register', { organizationName: 'Repetida', name: 'Otra', email, password: PASSWORD });
    expect(await expectRefusal(reply, 409, 'duplicate')).toHaveProperty('email');
    expect(await server.database.query("SELECT FROM organizations WHERE name = 'Repetida'")).toEqual([]);
  });
});

describe('a sign-in', () => {
  const passDays = ({ user }: Account, days: number) =>
    server.database.query("UPDATE sign_ins SET expires_at = expires_at - $2 * interval '1 day' WHERE user_id = $1", [
      user.id,
      days,
    ]);

  test('is refused in the same words for a wrong password and an unknown address', async () => {
    for (const email of [server.admin.user.email, uniqueEmail()]) {
      await expectRefusal(auth('login', { email, password: 'equivocada' }), 401, 'wrong_credentials', 'no coinciden');
    }
  });

  test('ends on the device that signs out, and on no other', async () => {
    const phone = await logIn(server.url, server.admin.user.email.toUpperCase());
    await phone.post('/auth/logout');
    await expectSignedOut(phone);
    expect(await server.admin.get('/auth/me')).toEqual(server.admin.user);
  });

  test('outlasts one two-week shift after another, and ends after 45 days unused', async () => {
    const account = await register(server.url);
    for (let shift = 0; shift < 4; shift++) {
      await passDays(account, 15);
      expect(await account.get('/auth/me')).toEqual(account.user);
    }
    await passDays(account, 46);
    await expectSignedOut(account);
  });

  test('ends when its user is deactivated', async () => {
    const account = await register(server.url);
    await server.database.query('UPDATE users SET active = false WHERE id = $1', [account.user.id]);
    await expectSignedOut(account);
    await expectRefusal(auth('login', { email: account.user.email, password: PASSWORD }), 401, 'deactivated');
  });

  test('needs its whole token', () => expectSignedOut(new Client(server.url, server.admin.token.slice(0, -4))));

  test('waits after ten wrong passwords, without holding up a colleague on the same network', async () => {
    const { email } = (await register(server.url)).user;
    const tries = Array.from({ length: 10 }, () => auth('login', { email, password: 'equivocada' }));
    expect(await statusesOf(tries)).toEqual(Array(10).fill(401));
    await expectRefusal(auth('login', { email, password: PASSWORD }), 429, 'too_many_attempts');
    expect((await logIn(server.url, server.admin.user.email)).user).toEqual(server.admin.user);
    await server.database.query('UPDATE rate_limits SET expire = expire - 15 * 60 * 1000');
    expect((await logIn(server.url, email)).user.email).toBe(email);
  });
});

describe('recovering a password', () => {
  const reset = (code: string, password = 'una-clave-nueva') => auth('reset', { code, password });

  async function mailedCode({ user }: Account) {
    await auth('recover', { email: user.email });
    const [link = ''] = (await server.inbox.waitFor(user.email)).links;
    expect(link).toContain(`${server.url}/reset/`);
    return link.split('/').pop() as string;
  }

  test('sets the new password and signs the other devices out', async () => {
    const account = await register(server.url);
    const { body } = await reset(await mailedCode(account));
    expect(await new Client(server.url, body.token).get('/auth/me')).toEqual(account.user);
    await expectSignedOut(account);
    await expect(logIn(server.url, account.user.email)).rejects.toThrow('401');
    expect((await logIn(server.url, account.user.email, 'una-clave-nueva')).user).toEqual(account.user);
  });

  test('spends every link at its first use, also when two arrive together', async () => {
    const account = await register(server.url);
    const [first, second] = [await mailedCode(account), await mailedCode(account)];
    await expectRefusal(reset(second, 'corta'), 400, 'invalid');
    expect(await statusesOf([reset(second), reset(second)])).toEqual([200, 410]);
    await expectRefusal(reset(first), 410, 'link_unusable');
  });

  test('uses a link that is stored only as a hash and expires in an hour', async () => {
    const code = await mailedCode(await register(server.url));
    const links = await server.database.query(
      "UPDATE secret_links SET expires_at = expires_at - interval '1 hour' RETURNING *",
    );
    expect(JSON.stringify(links)).not.toContain(code);
    await expectRefusal(reset(code), 410, 'link_unusable', 'Solicite uno nuevo');
  });

  test('answers an unknown address like any other, five times an hour', async () => {
    const email = uniqueEmail();
    const requests = Array.from({ length: 6 }, () => auth('recover', { email }));
    expect(await statusesOf(requests)).toEqual([200, 200, 200, 200, 200, 429]);
    expect(server.inbox.mailsTo(email)).toEqual([]);
  });

  test('mails the link once a mail server that was down is back', async () => {
    const { email } = (await register(server.url)).user;
    server.services.logger.level = 'silent';
    await server.inbox.stop();
    expect((await auth('recover', { email })).status).toBe(200);
    const failed = 'SELECT id FROM graphile_worker.jobs WHERE last_error IS NOT NULL';
    await until('a failed attempt', async () => (await server.database.query(failed)).length);
    await server.inbox.start();
    await server.database.query(`SELECT graphile_worker.reschedule_jobs(ARRAY(${failed}), run_at := now())`);
    expect((await server.inbox.waitFor(email)).subject).toBe('Recupere su contraseña de Treile');
  });
});
