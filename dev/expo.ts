import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';
import type { RequestHandler } from 'express';
import { createProxyMiddleware } from 'http-proxy-middleware';
import type { Settings } from '../apps/server/src/settings';
import { freePort } from '../test/support/ports';
import { until } from '../test/support/until';
import { isLoopback } from './settings';

export interface ExpoServer {
  port: number;
  /** Serves the app from the API's origin. Requests wait until Expo answers. */
  webApp: RequestHandler;
  ready: Promise<unknown>;
  ended: Promise<unknown>;
  stop: () => Promise<void>;
}

const APP_DIR = new URL('../apps/mobile/', import.meta.url);

export async function startExpo({ HOST, PUBLIC_URL }: Settings): Promise<ExpoServer> {
  const port = await freePort(8081, 'localhost').catch(() => freePort());
  const target = `http://localhost:${port}`;
  const cli = createRequire(APP_DIR).resolve('expo/bin/cli');
  const child = spawn(
    process.execPath,
    [cli, 'start', isLoopback(HOST) ? '--localhost' : '--lan', '--port', `${port}`],
    {
      cwd: fileURLToPath(APP_DIR),
      // With no terminal of its own, Expo leaves the keyboard and Ctrl-C to us.
      stdio: ['ignore', 'pipe', 'inherit'],
      env: {
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_UNSTABLE_HEADLESS: '1',
        BROWSER: 'none',
        ...process.env,
        EXPO_PUBLIC_SERVER_URL: PUBLIC_URL,
      },
    },
  );
  child.stdout.pipe(process.stdout);
  process.once('exit', () => child.kill());
  const ended = once(child, 'exit');
  const hasEnded = (): boolean => child.exitCode !== null || child.signalCode !== null;
  const ready = until('Expo', () => hasEnded() || fetch(`${target}/status`).catch(() => false), Infinity);

  const proxy = createProxyMiddleware({ target, ws: true, pathFilter: (path) => !path.startsWith('/api/') });
  return {
    port,
    ready,
    ended,
    async webApp(request, response, next) {
      // Only the production build has a service worker. An empty one keeps its registration from logging an error.
      if (request.path === '/sw.js') return void response.type('js').end();
      // Fast Refresh evaluates code, which the server's policy forbids.
      response.removeHeader('Content-Security-Policy');
      await ready;
      await proxy(request, response, next);
    },
    async stop() {
      child.kill();
      await ended;
    },
  };
}
