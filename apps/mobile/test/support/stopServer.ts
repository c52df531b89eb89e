import { once } from 'node:events';

export default async function stopServer() {
  if (!serverProcess.connected) return;
  serverProcess.disconnect();
  await once(serverProcess, 'exit');
}
