import type { Scope } from './context';
import { sql } from './sql';

const BATCH = 200;

/** Walks a query of any size. It must select an `id`, and may use `$orgId`. */
export async function* eachRow<Found extends { id: string }>(scope: Scope, query: string): AsyncGenerator<Found> {
  const { orgId } = scope;
  for (let after: string | undefined, more = true; more;) {
    const rows = await sql<Found>(
      scope,
      `SELECT * FROM (${query}) AS found ${after ? 'WHERE id > $after' : ''} ORDER BY id LIMIT ${BATCH}`,
      { orgId, after },
    );
    yield* rows;
    after = rows.at(-1)?.id;
    more = rows.length === BATCH;
  }
}
