import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import type { ErrorRequestHandler, Response } from 'express';
import { contentSecurityPolicy } from 'helmet';
import { loggable, problemFor } from '../http/errors';
import { renderHtml, templatePath } from '../services/html';
import { logoSvg } from '../services/logo';

// Inlined, so that a page is one request on a poor connection.
const stylesheet = readFileSync(templatePath('page.css'), 'utf8');

export const padScript = [createRequire(import.meta.url).resolve('signature_pad'), templatePath('pad.js')]
  .map((path) => readFileSync(path, 'utf8'))
  .join('\n');

const allowed = (inline: string): string[] => [`'sha256-${createHash('sha256').update(inline).digest('base64')}'`];

/** Leaves out helmet's upgrade of insecure requests, which would break the forms over plain http. */
export const pagePolicy = contentSecurityPolicy({
  useDefaults: false,
  directives: {
    defaultSrc: ["'none'"],
    styleSrc: allowed(stylesheet),
    scriptSrc: allowed(padScript),
    imgSrc: ["'self'", 'data:'],
    formAction: ["'self'"],
    baseUri: ["'none'"],
    frameAncestors: ["'none'"],
  },
});

/** Sends a template that starts with `layout('./page', { title })`. */
export function sendPage(response: Response, template: string, data: object): void {
  response
    .set({ 'Cache-Control': 'no-store', 'X-Robots-Tag': 'noindex' })
    .type('html')
    .send(renderHtml(template, { ...data, stylesheet, logoSvg }));
}

export const errorPage: ErrorRequestHandler = (error, request, response, _next) => {
  if (request.socket.destroyed) return;
  const { status, message } = problemFor(error);
  if (status === 500) request.log.error(loggable(error), 'page failed');
  sendPage(response.status(status), 'problem', { message });
};
