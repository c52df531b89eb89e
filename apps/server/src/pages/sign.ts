import { EMPTY_SIGNATURE_MESSAGE, partyName, stackedRows, statementOf } from '@treile/domain';
import { json, Router, urlencoded, type Response } from 'express';
import multer from 'multer';
import { originOf } from '../http/endpoint';
import { FileReply } from '../http/fileReply';
import type { Services } from '../services/context';
import { filePath } from '../services/files/store';
import { hashJson } from '../services/hash';
import { Problem, problems } from '../services/problem';
import { spendAttempt, type Allowance } from '../services/rateLimit';
import { findEnclosure } from '../services/signing/enclosure';
import { contentFor } from '../services/signing/requests';
import { padScript, sendPage } from './page';
import { declineByLink, openLink, signByLink, type OpenLink } from './signByLink';

const perLink: Allowance = { name: 'link', attempts: 30, minutes: 15 };

const outcomes = {
  signed: {
    status: 200,
    tone: 'good',
    title: 'Ya firmado',
    text: 'Usted ya firmó este documento. No necesita hacer nada más.',
  },
  declined: {
    status: 200,
    tone: 'warning',
    title: 'Firma rechazada',
    text: 'Quedó registrado que usted no firmó, con su motivo. Si cambia de opinión, pida un enlace nuevo.',
  },
  expired: { status: 410, tone: 'warning', title: 'El enlace venció', text: 'Pida uno nuevo a quien se lo envió.' },
  void: {
    status: 410,
    tone: 'warning',
    title: 'El enlace ya no es válido',
    text: 'Fue reemplazado por uno más reciente, o el documento ya no necesita su firma.',
  },
  thanks: {
    status: 200,
    tone: 'good',
    title: 'Firma registrada',
    text: 'Gracias. Si tenemos su correo, le enviaremos una copia. Ya puede cerrar esta página.',
  },
};

/** After a refusal the form comes back with all that was typed and drawn. */
async function show(
  response: Response,
  link: OpenLink | keyof typeof outcomes,
  typed: object = {},
  errors: object = {},
): Promise<void> {
  if (typeof link === 'string') return sendPage(response.status(outcomes[link].status), 'sign-outcome', outcomes[link]);
  const { request } = link;
  const content = await contentFor(link.scope, request);
  const statement = statementOf(content);
  sendPage(response, 'sign-form', {
    statement: {
      ...statement,
      sections: statement.sections.map((section) => ({ ...section, rows: stackedRows(section.table) })),
    },
    company: partyName(content, request.companyId),
    capacity: request.capacity,
    enclosurePath: (await findEnclosure(link.scope, content)) && `/sign/${String(response.req.params.token)}/document`,
    seen: hashJson(content.facts),
    typed: {
      name: request.signerName,
      ...Object.fromEntries(Object.entries(typed).filter(([, value]) => typeof value === 'string')),
    },
    errors,
    emptyMessage: EMPTY_SIGNATURE_MESSAGE,
    padScript,
  });
}

export function signPages(services: Services): Router {
  const limit = 2 ** 20;
  const readForm = [
    urlencoded({ limit }),
    json({ limit }),
    multer({ limits: { fieldSize: limit, fields: 10 } }).none(),
  ];
  return Router()
    .get('/:token', async ({ params }, response) => show(response, await openLink(services, params.token)))
    .get('/:token/document', async ({ params }, response) => {
      const link = await openLink(services, params.token);
      if (typeof link === 'string') return show(response, link);
      const file = await findEnclosure(link.scope, await contentFor(link.scope, link.request));
      if (!file) throw problems.notFound();
      await new FileReply(filePath(services, file), file.mime, file.name).send(response);
    })
    .post('/:token', ...readForm, async (request, response) => {
      const token = String(request.params.token);
      const link = await openLink(services, token);
      if (typeof link === 'string') return show(response, link);
      await spendAttempt(services, perLink, token);
      const form = { ...request.body };
      try {
        const declining = 'reason' in form;
        const done = await (declining ? declineByLink(link, form) : signByLink(link, form, originOf(request)));
        await show(response, done && !declining ? 'thanks' : await openLink(services, token));
      } catch (error) {
        if (!(error instanceof Problem && error.fields)) throw error;
        await show(response.status(error.status), link, form, error.fields);
      }
    });
}
