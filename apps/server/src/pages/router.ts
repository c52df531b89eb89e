import { Router, type RequestHandler } from 'express';
import type { Services } from '../services/context';
import { problems } from '../services/problem';
import { perAddress, spendAttempt } from '../services/rateLimit';
import { downloadPages } from './download';
import { errorPage, pagePolicy } from './page';
import { signPages } from './sign';
import { verifyPages } from './verify';

const noSuchPage: RequestHandler = () => {
  throw problems.notFound('Esa dirección no existe. Revise que el enlace esté completo.');
};

/** The pages that need no account. Any other path passes through untouched. */
export function publicPages(services: Services): Router {
  const pages = {
    '/verify': verifyPages(services),
    '/sign': signPages(services),
    '/download': downloadPages(services),
  };
  const rateLimit: RequestHandler = async (request, _response, next) => {
    // Counted apart from sign-ins, so that visits to a page never lock anyone out of the app.
    await spendAttempt(services, { ...perAddress, name: 'pages' }, request.ip ?? '');
    next();
  };
  const router = Router();
  for (const [path, page] of Object.entries(pages))
    router.use(path, pagePolicy, rateLimit, page, noSuchPage, errorPage);
  return router;
}
