import { fileURLToPath } from 'node:url';
import { expect, onTestFinished, test } from 'vitest';
import { createTestDatabase } from '../../../test/support/database';
import { startInbox } from '../../../test/support/inbox';
import { startTestServer } from '../../../test/support/server';
import { until } from '../../../test/support/until';
import { readSettings } from '../src/settings';

const thisFile = fileURLToPath(import.meta.url);
const complete = {
  DATABASE_URL: 'postgres://treile@db.example/treile',
  PUBLIC_URL: 'https://treile.example/',
  JWT_SECRET: 's'.repeat(32),
  SMTP_URL: 'smtps://mail.example',
  MAIL_FROM: 'Treile <avisos@treile.example>',
  FILES_DIR: 'files',
  BACKUP_DIR: 'backups',
  SEAL_P12_PATH: thisFile,
  SEAL_P12_PASSWORD: 'secret',
};

test('the server listens on loopback, port 3000, unless told otherwise', () => {
  expect(readSettings({ ...complete, HOST: '', PORT: '' })).toMatchObject({
    HOST: '127.0.0.1',
    PORT: 3000,
    PUBLIC_URL: 'https://treile.example',
  });
});

test.each(Object.keys(complete))('%s has no default', (name) => {
  expect(() => readSettings({ ...complete, [name]: '' })).toThrow(new RegExp(`^${name} is not set\\.$`));
});

test.each([
  ['DATABASE_URL', 'mysql://user:hunter2@db.example'],
  ['PUBLIC_URL', 'treile.example'],
  ['SMTP_URL', 'mail.example:587'],
  ['JWT_SECRET', 'hunter2'],
  ['MAIL_FROM', 'Treile'],
  ['PORT', 'eighty'],
  ['PORT', '70000'],
  ['SEAL_P12_PATH', `${thisFile}.missing`],
])('a bad %s is named, and its value is not printed', (name, value) => {
  const read = () => readSettings({ ...complete, [name]: value });
  expect(read).toThrow(new RegExp(`^${name} `));
  expect(read).not.toThrow(value);
});

test.each([
  ['FILES_DIR', thisFile],
  ['TRUST_PROXY', 'true'],
])('an unusable %s stops the start, by name', async (name, value) => {
  await expect(startTestServer({ env: { [name]: value } })).rejects.toThrow(`Check ${name}`);
});

test('a database that does not exist is blamed on DATABASE_URL', async () => {
  const database = await createTestDatabase();
  await database.drop();
  await expect(startTestServer({ database })).rejects.toThrow('Check DATABASE_URL');
});

test('a port in use is named, and the failed start leaves no jobs running', async () => {
  const [database, inbox] = await Promise.all([createTestDatabase(), startInbox()]);
  onTestFinished(database.drop);
  onTestFinished(inbox.stop);
  const env = { PORT: new URL(inbox.url).port };
  await expect(startTestServer({ database, inbox, env })).rejects.toThrow('Check HOST and PORT');
  const others = `SELECT FROM pg_stat_activity
    WHERE datname = current_database() AND backend_type = 'client backend' AND pid <> pg_backend_pid()`;
  await until('its connections to close', async () => (await database.query(others)).length === 0, 20_000);
});
