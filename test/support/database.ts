import { randomBytes } from 'node:crypto';
import pg from 'pg';

export interface TestDatabase {
  url: string;
  /** Runs SQL on a connection of its own, behind the server's back. */
  query: <Row = Record<string, unknown>>(text: string, values?: unknown[]) => Promise<Row[]>;
  drop: () => Promise<void>;
}

export const LOCAL_POSTGRES = 'postgres://postgres@127.0.0.1:5432';

export class UnreachableDatabase extends Error {}

/** The address of another database on the same server. */
export function databaseUrl(serverUrl: string, name: string): string {
  return Object.assign(new URL(serverUrl), { pathname: name }).href;
}

export async function queryOnce<Row>(url: string, text: string, values?: unknown[]): Promise<Row[]> {
  const client = new pg.Client({ connectionString: url, connectionTimeoutMillis: 20_000 });
  await client.connect().catch((error: NodeJS.ErrnoException) => {
    const reason = error.message.startsWith('SASL') ? 'it asks for a password' : error.message || error.code;
    throw new UnreachableDatabase(
      `Cannot connect to PostgreSQL at ${new URL(url).host}: ${reason}.\n` +
        'Start it, or set DATABASE_URL (postgres://user:password@host:5432) to a user who may create databases.',
      { cause: error },
    );
  });
  return (await client.query(text, values).finally(() => client.end())).rows as Row[];
}

/** An empty database of its own on the server at DATABASE_URL. A database named in that address is never touched. */
export async function createTestDatabase(): Promise<TestDatabase> {
  const maintenanceUrl = databaseUrl(process.env.DATABASE_URL || LOCAL_POSTGRES, 'postgres');
  const name = `treile_test_${randomBytes(8).toString('hex')}`;
  await queryOnce(maintenanceUrl, `CREATE DATABASE ${name} TEMPLATE template0 ENCODING 'UTF8'`);
  const url = databaseUrl(maintenanceUrl, name);
  return {
    url,
    query: (text, values) => queryOnce(url, text, values),
    drop: async () => void (await queryOnce(maintenanceUrl, `DROP DATABASE IF EXISTS ${name} WITH (FORCE)`)),
  };
}
