import { readFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import pg, { type Client } from 'pg';
import { Sequelize } from 'sequelize';
import { Umzug } from 'umzug';
import { GuardedClient } from './GuardedClient';
import './models';
import { bindTables } from './table';

const MIGRATION_LOCK = 16_744;

/**
 * Applies the pending SQL files in order, all or none, with their names. The lock lets several processes start at once.
 */
export async function migrate(db: Sequelize): Promise<void> {
  await db.transaction(async (transaction) => {
    const run = async (sql: string, ...bind: string[]): Promise<unknown[]> =>
      (await db.query(sql, { transaction, bind: bind.length > 0 ? bind : undefined }))[0];
    await run(`SELECT pg_advisory_xact_lock(${MIGRATION_LOCK})`);
    await run('CREATE TABLE IF NOT EXISTS migrations (name text PRIMARY KEY)');
    const umzug = new Umzug({
      migrations: {
        glob: ['*.sql', { cwd: fileURLToPath(new URL('migrations', import.meta.url)) }],
        resolve: ({ name, path = '' }) => ({ name, up: async () => run(await readFile(path, 'utf8')) }),
      },
      storage: {
        executed: async () =>
          ((await run('SELECT name FROM migrations')) as { name: string }[]).map(({ name }) => name),
        logMigration: async ({ name }) => void (await run('INSERT INTO migrations VALUES ($1)', name)),
        unlogMigration: async ({ name }) => void (await run('DELETE FROM migrations WHERE name = $1', name)),
      },
      logger: undefined,
    });
    await umzug.up();
  });
}

export function connect(databaseUrl: string): Sequelize {
  const db = new Sequelize(databaseUrl, {
    dialect: 'postgres',
    dialectModule: { ...pg, Client: GuardedClient },
    logging: false,
    pool: { max: 12, idle: 60_000 },
  });
  // PostgreSQL's JIT takes longer to compile the summaries than they take to run.
  db.addHook('afterConnect', async (connection) => void (await (connection as Client).query('SET jit = off')));
  bindTables(db);
  return db;
}
