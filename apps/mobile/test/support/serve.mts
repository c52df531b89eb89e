import { startTestServer } from '../../../../test/support/server';

const server = await startTestServer();
// The channel also closes when jest is killed, so no server or database is left behind.
process.once('disconnect', () => void server.stop().finally(() => process.exit()));
process.send?.({ EXPO_PUBLIC_SERVER_URL: server.url, TEST_DATABASE_URL: server.database.url });
