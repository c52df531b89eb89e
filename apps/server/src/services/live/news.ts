import { LIVE_BEAT_MS } from '@treile/domain';
import pg from 'pg';
import type { Logger } from 'pino';
import type { Audience, Scope } from '../context';
import { sql } from '../sql';

/** What one process tells all of them. It never holds a record's content. */
export type News = { type: 'alert' | 'signed_out' } | { type: 'changed'; exceptSignIn?: string; audience?: Audience };
export type HeardNews = News & { orgId: string };

const RECONNECT_MS = 1000;

/** Inside a transaction, it goes out on commit. */
export async function announce(scope: Scope, news: News): Promise<void> {
  await sql(scope, "SELECT pg_notify('live', $news)", { news: JSON.stringify({ ...news, orgId: scope.orgId }) });
}

interface Listener {
  hear: (news: HeardNews) => void;
  /** After each new connection, since news was lost while there was none. */
  catchUp: () => void;
}

/** Listens until the returned function is called. */
export function listenForNews(
  connectionString: string,
  logger: Logger,
  { hear, catchUp }: Listener,
): () => Promise<void> {
  let client: pg.Client | undefined;
  let timer: NodeJS.Timeout | undefined;

  function connect(): void {
    const own = (client = new pg.Client({ connectionString, query_timeout: 5000, connectionTimeoutMillis: 5000 }));
    const lose = (error: Error): void => {
      if (client !== own) return;
      logger.warn(`Live delivery lost the database: ${error.message}`);
      void close();
      timer = setTimeout(connect, RECONNECT_MS);
    };
    // Repeating it finds a connection that died in silence.
    const listen = async (): Promise<void> => {
      await own.query('LISTEN live');
      if (client === own) timer = setTimeout(() => void listen().catch(lose), LIVE_BEAT_MS);
    };
    own.on('error', lose).on('notification', ({ payload = '{}' }) => hear(JSON.parse(payload)));
    own.connect().then(listen).then(catchUp, lose);
  }

  async function close(): Promise<void> {
    const closing = client;
    client = undefined;
    clearTimeout(timer);
    await closing?.end();
  }

  connect();
  return close;
}
