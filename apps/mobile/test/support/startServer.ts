import { fork, type ChildProcess } from 'node:child_process';
import { join } from 'node:path';

declare global {
  var serverProcess: ChildProcess;
}

/** One real server on a database of its own for every phone test. Each test registers its own organization. */
export default async function startServer() {
  const child = (globalThis.serverProcess = fork(join(__dirname, 'serve.mts'), { execArgv: ['--import', 'tsx'] }));
  const addresses = await new Promise((resolve, reject) => {
    child.once('message', resolve);
    child.once('exit', () => reject(new Error('The server ended before it listened. Its error is printed above.')));
  });
  Object.assign(process.env, addresses);
}
