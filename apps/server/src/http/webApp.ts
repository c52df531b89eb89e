import { extname, join } from 'node:path';
import express, { Router } from 'express';
import expressStaticGzip from 'express-static-gzip';
import { contentSecurityPolicy } from 'helmet';

const CONTENT_HASH = /[.-][0-9a-f]{32}\./;

/** The files with which iOS and Android verify the phone app's links. Apple's has no extension, and must be JSON. */
function serveLinkAssociations(directory: string): Router {
  return Router()
    .use(express.static(join(directory, '.well-known'), { setHeaders: (response) => response.type('json') }))
    .use((_request, response) => void response.sendStatus(404));
}

/** Serves the exported web app. Its token lives in localStorage, so no script but its own may run. */
export function exportedWebApp(directory: string): Router {
  return Router()
    .use('/.well-known', serveLinkAssociations(directory))
    .use(
      contentSecurityPolicy({
        directives: {
          imgSrc: ["'self'", 'blob:', 'data:'],
          connectSrc: ["'self'", 'blob:', 'data:'],
          workerSrc: ["'self'", 'blob:'],
          styleSrc: ["'self'", "'unsafe-inline'"],
          fontSrc: ["'self'", 'data:'],
          upgradeInsecureRequests: null,
        },
      }),
    )
    .use(
      expressStaticGzip(directory, {
        enableBrotli: true,
        orderPreference: ['br'],
        index: false,
        serveStatic: {
          setHeaders: (response, path) =>
            response.setHeader(
              'Cache-Control',
              CONTENT_HASH.test(path) ? 'public, max-age=31536000, immutable' : 'no-cache',
            ),
        },
      }),
    )
    .get('/{*screen}', (request, response, next) => {
      if (extname(request.path)) next();
      else response.set('Cache-Control', 'no-cache').sendFile('index.html', { root: directory });
    });
}
