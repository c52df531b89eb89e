import pg from 'pg';
import { blame } from '../apps/server/src/settings';
import { databaseUrl, queryOnce } from '../test/support/database';

const NO_SUCH_DATABASE = '3D000';

export async function createDatabaseIfMissing(url: string): Promise<void> {
  await queryOnce(url, 'SELECT').catch(async (error: Error) => {
    if ((error.cause as pg.DatabaseError | undefined)?.code !== NO_SUCH_DATABASE) throw error;
    const name = pg.escapeIdentifier(decodeURIComponent(new URL(url).pathname.slice(1)));
    await queryOnce(databaseUrl(url, 'postgres'), `CREATE DATABASE ${name} TEMPLATE template0 ENCODING 'UTF8'`).catch(
      blame('DATABASE_URL'),
    );
  });
}
