import { beforeAll } from 'vitest';
import { register, type Account } from '../../../test/support/client';
import { startTestServer, type TestServer, type TestServerOptions } from '../../../test/support/server';
import { until } from '../../../test/support/until';

export type ServerInUse = TestServer & { admin: Account };

/** One server, database and organization for a test file. The object is filled before the file's first test. */
export function useServer(options?: TestServerOptions): ServerInUse {
  const inUse = {} as ServerInUse;
  beforeAll(async () => {
    const server = await startTestServer(options);
    Object.assign(inUse, server, { admin: await register(server.url) });
    return server.stop;
  });
  return inUse;
}

/** Resolves once no job is due or running. */
export async function jobsDone({ database }: TestServer): Promise<void> {
  await until(
    'the jobs',
    async () =>
      (
        await database.query(
          'SELECT FROM graphile_worker.jobs WHERE run_at <= now() AND (attempts < max_attempts OR locked_at IS NOT NULL)',
        )
      ).length === 0,
  );
}
