import pg from 'pg';

/**
 * A pg client that always has an `error` listener. The pools add and remove their own, and a connection that drops in
 * between would end the process. Queries on a dropped connection still reject.
 */
export class GuardedClient extends pg.Client {
  constructor(config?: string | pg.ClientConfig) {
    super(config);
    this.on('error', () => undefined);
  }
}
