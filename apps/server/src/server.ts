import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdir } from 'node:fs/promises';
import { createServer, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import compression from 'compression';
import express, { type Express, type Request, type RequestHandler } from 'express';
import helmet from 'helmet';
import { pinoHttp } from 'pino-http';
import { unconfirmedNotices } from './api/alerts/notices';
import { modules } from './api/modules';
import { connect, migrate } from './database/connection';
import { apiRouter } from './http/apiRouter';
import { serveLive } from './http/liveSocket';
import { openApiRoute } from './http/openApi';
import { publicPages } from './pages/router';
import type { Catalog, Services } from './services/context';
import { incomingDir } from './services/files/store';
import { runJobs } from './services/jobRunner';
import { blame, getStorageLocations, type Settings } from './settings';

/** What an entry point hands in. */
export interface Parts extends Pick<Services, 'mailer' | 'sms' | 'pdf' | 'spreadsheets' | 'logger'> {
  webApp?: RequestHandler;
}

export interface RunningServer {
  services: Services;
  http: Server;
  port: number;
  stop: () => Promise<void>;
}

const catalog: Catalog = {
  readers: Object.assign({}, ...modules.map((module) => module.readers)),
  fieldPack: Object.assign({}, ...modules.map((module) => module.fieldPack)),
  signables: Object.fromEntries(
    modules.flatMap((module) => module.signables ?? []).map((signable) => [signable.kind, signable]),
  ),
};

/** Outside the API a path may end in a secret, and any query may hold what someone searched for. */
function loggedPath(url: string): string {
  const [path = ''] = url.split('?');
  return path.startsWith('/api/') ? path : path.split('/', 2).join('/');
}

function buildApp(services: Services, { TRUST_PROXY }: Settings, webApp?: RequestHandler): Express {
  const app = express();
  app.set('etag', false);
  try {
    if (TRUST_PROXY) app.set('trust proxy', /^\d+$/.test(TRUST_PROXY) ? Number(TRUST_PROXY) : TRUST_PROXY);
  } catch (error) {
    blame('TRUST_PROXY')(error as Error);
  }
  app.use(
    pinoHttp({
      logger: services.logger,
      genReqId: (_request, response) =>
        String(response.setHeader('X-Request-Id', randomUUID()).getHeader('X-Request-Id')),
      serializers: {
        req: ({ id, method, url }: Request) => ({ id, method, path: loggedPath(url) }),
        res: ({ statusCode }: { statusCode: number }) => ({ statusCode }),
      },
    }),
  );
  app.use(helmet(), compression());
  const routes = modules.flatMap((module) => module.routes);
  app.use('/api', apiRouter(services, [...routes, openApiRoute(routes)]));
  app.use(publicPages(services));
  if (webApp) app.use(webApp);
  return app;
}

/** Migrates the database, starts the jobs and listens. A stop or a failed start closes the parts handed in. */
export async function startServer(settings: Settings, { webApp, ...parts }: Parts): Promise<RunningServer> {
  const db = connect(settings.DATABASE_URL);
  const services: Services = {
    ...parts,
    db,
    catalog,
    publicUrl: settings.PUBLIC_URL,
    jwtSecret: settings.JWT_SECRET,
    ...getStorageLocations(settings),
  };
  const http = createServer();
  let stopJobs: (() => Promise<void>) | undefined;
  let stopLive: (() => Promise<void>) | undefined;

  async function stop(): Promise<void> {
    await Promise.all([once(http.close(), 'close'), stopJobs?.(), stopLive?.()]);
    parts.mailer.close();
    await Promise.all([parts.pdf.close(), parts.spreadsheets.close(), db.close()]);
  }

  try {
    http.on('request', buildApp(services, settings, webApp));
    await mkdir(incomingDir(services), { recursive: true }).catch(blame('FILES_DIR'));
    await db.authenticate().catch(blame('DATABASE_URL'));
    await migrate(db);
    stopJobs = await runJobs(
      services,
      modules.flatMap((module) => module.jobs ?? []),
      modules.flatMap((module) => module.routines ?? []),
    );
    stopLive = serveLive(http, services, unconfirmedNotices);
    await once(http.listen(settings.PORT, settings.HOST), 'listening').catch(blame('HOST and PORT'));
  } catch (error) {
    await stop();
    throw error;
  }
  return { services, http, port: (http.address() as AddressInfo).port, stop };
}
