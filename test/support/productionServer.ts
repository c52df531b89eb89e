import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, readFileSync } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import { dirname } from 'node:path';
import { fileURLToPath } from 'node:url';
import { makeTestSeal } from '../../dev/seal';
import { prepareInstallation, type Installation, type InstallationOptions } from './installation';
import { freePort } from './ports';
import { until } from './until';

export interface ProductionServer extends Installation {
  pid: number;
  /** All that the process has printed. */
  output: () => string;
  /** Ends the process at once, like a power cut, and keeps its data: `startProductionServer(killed)` restarts it. */
  kill: () => Promise<void>;
  /** Ends the process in good order if it still runs, and removes the database, files and inbox that it made. */
  stop: () => Promise<void>;
}

const manifest = JSON.parse(readFileSync(new URL('../../package.json', import.meta.url), 'utf8'));
const MAIN = fileURLToPath(new URL('../../apps/server/dist/main.js', import.meta.url));

/** The built server in a process of its own, as `npm start` runs it. */
export async function startProductionServer(given: InstallationOptions = {}): Promise<ProductionServer> {
  if (!existsSync(MAIN)) throw new Error('The server is not built. Run `npm run build` first.');
  const seal = given.env?.SEAL_P12_PATH ? undefined : makeTestSeal();
  const { remove, ...installation } = await prepareInstallation(given);
  const { env } = installation;
  if (seal) {
    await writeFile(env.SEAL_P12_PATH, seal.p12);
    env.SEAL_P12_PASSWORD = given.env?.SEAL_P12_PASSWORD ?? seal.password;
  }

  // Away from the repository, so that a developer's .env adds nothing.
  const child = spawn(manifest.scripts.start.replace(/\S+$/, JSON.stringify(MAIN)), {
    shell: true,
    cwd: dirname(env.SEAL_P12_PATH),
    env: { PATH: process.env.PATH, NODE_ENV: 'production', ...env },
  });
  const orphan = () => child.kill('SIGKILL');
  process.once('exit', orphan);
  const closed = once(child, 'close').finally(() => process.off('exit', orphan));
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.setEncoding('utf8').on('data', (text) => (output += text));

  async function end(signal: NodeJS.Signals): Promise<void> {
    child.kill(signal);
    await closed;
  }

  await until('the server to listen', () => {
    if (child.stderr.closed) throw new Error(`The server ended before it listened:\n${output}`);
    return output.includes('Treile is listening');
  }).catch(async (error: unknown) => {
    await end('SIGKILL').finally(remove);
    throw error;
  });

  return {
    ...installation,
    pid: child.pid as number,
    output: () => output,
    kill: () => end('SIGKILL'),
    stop: () => end('SIGTERM').finally(remove),
  };
}

/** A second process on the same database, files and mail server. */
export async function startBeside(first: Installation): Promise<ProductionServer> {
  return startProductionServer({ ...first, env: { ...first.env, PORT: String(await freePort()) } });
}
