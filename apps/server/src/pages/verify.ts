import { Router, type Request, type Response } from 'express';
import type { Services } from '../services/context';
import { compareCopy, type CopyVerdict } from './compareCopy';
import { sendPage } from './page';
import { findProofByCode, publicFacts, type PublicProof } from './proofStatus';

/** The code as it is stored, however it was typed. Null if it cannot be one. */
function normalizeCode(typed: string): string | null {
  const characters = typed.toUpperCase().replace(/[\s\p{P}]/gu, '');
  return /^[A-Z\d]{16}$/.test(characters) ? characters.replace(/.{4}(?!$)/g, '$&-') : null;
}

function askAgain(response: Response, typed: string): void {
  const [status, error] = normalizeCode(typed)
    ? [404, 'Ningún documento emitido aquí tiene ese código. Revise que esté bien escrito.']
    : [400, 'El código tiene 16 letras y números. Revise que esté completo.'];
  sendPage(response.status(status), 'verify-form', { typed, error });
}

export function verifyPages(services: Services): Router {
  async function showProof(
    request: Request<{ code: string }>,
    response: Response,
    compare?: (proof: PublicProof) => Promise<CopyVerdict>,
  ): Promise<void> {
    const code = normalizeCode(request.params.code);
    const proof = code && (await findProofByCode(code));
    if (!proof) return askAgain(response, request.params.code);
    if (!proof.sealedAt) return sendPage(response, 'verify-pending', { code });
    const copy = await compare?.(proof);
    sendPage(response, 'verify-result', { ...(await publicFacts(services, proof)), copy });
  }

  return Router()
    .get('/', ({ query }, response) => {
      if (query.code === undefined) return sendPage(response, 'verify-form', { typed: '' });
      const code = normalizeCode(String(query.code));
      if (code) response.redirect(303, `/verify/${code}`);
      else askAgain(response, String(query.code));
    })
    .get('/:code', (request, response) => showProof(request, response))
    .post('/:code', (request, response) =>
      showProof(request, response, (proof) => compareCopy(request, response, proof)),
    );
}
