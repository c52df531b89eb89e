import { readdir } from 'node:fs/promises';
import type { Model, ModelStatic } from 'sequelize';
import { beforeAll, expect, test } from 'vitest';
import { Client } from '../../../test/support/client';
import { createTestDatabase, type TestDatabase } from '../../../test/support/database';
import { startTestServer, type TestServer } from '../../../test/support/server';
import * as tables from '../src/database/models';

let database: TestDatabase;
let servers: TestServer[];

beforeAll(async () => {
  database = await createTestDatabase();
  return database.drop;
});

beforeAll(async () => {
  servers = await Promise.all([startTestServer({ database }), startTestServer({ database })]);
  return () => Promise.all(servers.map((server) => server.stop()));
});

test('two servers that start at once on an empty database apply each migration once', async () => {
  for (const { url } of servers) expect(await new Client(url).get('/health')).toMatchObject({ status: 'ok' });
  const files = await readdir(new URL('../src/database/migrations', import.meta.url));
  const applied = await database.query<{ name: string }>('SELECT name FROM migrations');
  expect(applied.map(({ name }) => name).sort()).toEqual(files.sort());
});

test('every foreign key leads an index', async () => {
  const unindexed = await database.query(
    `SELECT conname FROM pg_constraint
     WHERE contype = 'f' AND connamespace = 'public'::regnamespace AND NOT EXISTS (
       SELECT FROM pg_index WHERE indrelid = conrelid AND indpred IS NULL
         AND (indkey::int2[])[0:cardinality(conkey) - 1] @> conkey)`,
  );
  expect(unindexed).toEqual([]);
});

test('every model has exactly the columns of its table', async () => {
  const columns = await database.query<{ table: string; name: string }>(
    "SELECT table_name AS table, column_name AS name FROM information_schema.columns WHERE table_schema = 'public' AND is_generated = 'NEVER'",
  );
  for (const model of Object.values(tables).filter((table) => typeof table === 'function') as ModelStatic<Model>[]) {
    const declared = Object.values(model.getAttributes()).map(({ field }) => field);
    const stored = columns.filter(({ table }) => table === model.tableName).map(({ name }) => name);
    expect(declared.sort(), model.tableName).toEqual(stored.sort());
  }
});
