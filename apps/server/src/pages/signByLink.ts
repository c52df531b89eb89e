import { EMPTY_SIGNATURE_MESSAGE, field } from '@treile/domain';
import { object, string } from 'yup';
import { SignatureRequests, type RequestRow } from '../database/models';
import { validate } from '../http/validate';
import type { Origin, Scope, Services, Work } from '../services/context';
import { holdFiles } from '../services/files/attachments';
import { showsSignature } from '../services/files/images';
import { storeBytes } from '../services/files/store';
import { hashJson } from '../services/hash';
import { startJob } from '../services/jobs';
import { problems } from '../services/problem';
import { findAllOwned } from '../services/records';
import { findLink, linkState, spendLink } from '../services/secretLinks';
import { checkSignerRut, takeSignature } from '../services/signing/collect';
import { mailDecline } from '../services/signing/declineMail';
import { contentFor, lockRequest } from '../services/signing/requests';
import { runWork } from '../services/timeline/work';

export type ClosedState = 'signed' | 'declined' | 'expired' | 'void';

export interface OpenLink {
  scope: Scope;
  request: RequestRow;
  link: Parameters<typeof spendLink>[1];
}

const PNG_PREFIX = 'data:image/png;base64,';

const signatureForm = object({
  name: field.text().required('Escriba su nombre completo.'),
  rut: field.rut().required('Escriba su RUT.'),
  consent: string().test(
    'given',
    'Marque la casilla para firmar electrónicamente.',
    (value = '') => !/^(false|off|no|0|)$/i.test(value),
  ),
  signature: string()
    .required(EMPTY_SIGNATURE_MESSAGE)
    .test('png', EMPTY_SIGNATURE_MESSAGE, (value = '') => value.startsWith(PNG_PREFIX)),
  /** The hash of the facts that the page showed. */
  seen: string(),
});

const declineForm = object({ reason: field.text(1000).required('Escriba el motivo.') });

/** Opening a link spends nothing, because mail scanners open links. */
export async function openLink(services: Services, token: string): Promise<OpenLink | ClosedState> {
  const link = await findLink('signature', token);
  if (!link) throw problems.notFound('Este enlace no existe. Revise que esté completo.');
  const scope = { services, orgId: link.orgId };
  const [request] = await findAllOwned(scope, SignatureRequests, { where: { id: link.targetId } });
  if (request?.state !== 'pending') return request?.state ?? 'void';
  const state = linkState(link);
  if (state === 'live') return { scope, request, link };
  return state === 'spent' ? 'void' : state;
}

/** Gives false, with nothing done, if another submission got there first. A refusal rolls back and spends nothing. */
function spendOn(
  { scope, request, link }: OpenLink,
  name: string,
  act: (work: Work, locked: Awaited<ReturnType<typeof lockRequest>>) => Promise<void>,
): Promise<boolean> {
  return runWork(scope, { id: null, name }, async (work) => {
    const locked = await lockRequest(work, request.id);
    if (locked.request.state !== 'pending' || !(await spendLink(work, link))) return false;
    await act(work, locked);
    return true;
  });
}

export async function signByLink(opened: OpenLink, form: unknown, origin: Origin): Promise<boolean> {
  const { name, rut, signature, seen } = validate(signatureForm, form);
  const bytes = Buffer.from(signature.slice(PNG_PREFIX.length), 'base64');
  if (!(await showsSignature(bytes))) throw problems.invalid(EMPTY_SIGNATURE_MESSAGE, 'signature');
  return spendOn(opened, name, async (work, locked) => {
    const content = await contentFor(work, locked.request, locked.row);
    if (seen && seen !== hashJson(content.facts))
      throw problems.invalid('El documento cambió mientras lo leía. Revíselo y firme de nuevo.', 'seen');
    const signerRut = checkSignerRut(locked.request, content, rut);
    const drawing = await storeBytes(work, bytes, { name: 'firma.png' });
    await holdFiles(work, [{ entityType: locked.kind.kind, entityId: locked.row.id, fileKeys: [drawing.id] }]);
    await takeSignature(work, locked, { ...origin, signerName: name, signerRut, drawing, content });
  });
}

export function declineByLink(opened: OpenLink, form: unknown): Promise<boolean> {
  const { reason } = validate(declineForm, form);
  return spendOn(opened, opened.request.signerName, async (work, { request }) => {
    await request.update({ state: 'declined', declineReason: reason }, { transaction: work.transaction });
    work.log(request.targetType, request.targetId, 'declined', { reason });
    await startJob(work, mailDecline, request.id);
  });
}
