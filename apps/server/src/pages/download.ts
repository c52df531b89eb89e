import { Router } from 'express';
import { Archives } from '../database/models';
import { originOf } from '../http/endpoint';
import { archivePath } from '../services/archives';
import type { Services } from '../services/context';
import { problems } from '../services/problem';
import { findOwned } from '../services/records';
import { findLink, linkState } from '../services/secretLinks';
import { runWork } from '../services/timeline/work';

/** The only way to a zip, so that every download is logged. */
export function downloadPages(services: Services): Router {
  return Router().get('/:token', async (request, response) => {
    const link = await findLink('download', request.params.token);
    if (!link || linkState(link) !== 'live') throw problems.notFound('Este enlace venció o no existe. Pida uno nuevo.');
    const scope = { services, orgId: link.orgId };
    const { id, kind, name } = await findOwned(scope, Archives, link.targetId);
    if (request.method === 'GET')
      await runWork(scope, { id: null, name: 'Alguien con el enlace' }, async (work) =>
        work.log(kind, id, 'downloaded', { ...originOf(request) }),
      );
    response.download(archivePath(services, id), `${name}.zip`, { cacheControl: false, dotfiles: 'allow' });
  });
}
