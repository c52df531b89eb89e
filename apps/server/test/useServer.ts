import { beforeAll } from 'vitest';
import { register, type Account } from '../../../test/support/client';
import { startTestServer, type TestServer, type TestServerOptions } from '../../../test/support/server';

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
