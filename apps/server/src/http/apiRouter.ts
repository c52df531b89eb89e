import { apiHeaders } from '@treile/domain';
import { Router, type ErrorRequestHandler } from 'express';
import type { Services } from '../services/context';
import { problems } from '../services/problem';
import type { Route } from './endpoint';
import { loggable, problemFor } from './errors';
import { FileReply } from './fileReply';

const answerError: ErrorRequestHandler = (error, request, response, _next) => {
  if (response.headersSent || request.socket.destroyed) return void response.destroy();
  const problem = problemFor(error);
  if (problem.status === 500) request.log.error(loggable(error), 'request failed');
  response.removeHeader('Content-Disposition');
  response.status(problem.status).type('json').json(problem.body);
};

export function apiRouter(services: Services, routes: Route[]): Router {
  const router = Router();
  router.use((_request, response, next) => {
    response.set({ [apiHeaders.marker]: '1', 'Cache-Control': 'no-store' });
    next();
  });
  for (const route of routes) {
    router[route.method](route.path, async (request, response) => {
      const result = await route.answer(services, request, response);
      if (result instanceof FileReply) await result.send(response);
      else response.status(route.status ?? 200).json(result ?? {});
    });
  }
  router.use(() => {
    throw problems.notFound('Esa dirección no existe.');
  });
  return router.use(answerError);
}
