import {
  channelLabels,
  daysFromNow,
  formatInstant,
  limits,
  signableRules,
  type Channel,
  type Signer,
} from '@treile/domain';
import { Companies, SignatureRequests, type RequestRow, type SignableRow } from '../../database/models';
import { now } from '../../database/table';
import type { Scope, Work } from '../context';
import { startJob, type Job } from '../jobs';
import { problems } from '../problem';
import { findAllOwned, findOwned, pick } from '../records';
import { makeLink, revokeLinks } from '../secretLinks';
import type { Collectable } from './collectable';
import { presentRequest } from './requests';

const REMIND_AFTER_DAYS = 3;

export async function signingUrl(scope: Scope, { id, expiresAt }: RequestRow): Promise<string> {
  return `${scope.services.publicUrl}/sign/${await makeLink(scope, { purpose: 'signature', targetId: id }, expiresAt ?? now())}`;
}

async function deliver(scope: Scope, id: string, lead: string): Promise<void> {
  const [request] = await findAllOwned(scope, SignatureRequests, { where: { id } });
  if (!request?.expiresAt || presentRequest(request).state !== 'pending') return;
  const { mailer, sms } = scope.services;
  const { name: company } = await findOwned(scope, Companies, request.companyId);
  const subject = `${lead}: ${signableRules[request.targetType].title}`;
  const url = await signingUrl(scope, request);
  if (request.channel === 'sms') await sms?.send(request.signerPhone ?? '', `${company}. ${subject}. ${url}`);
  else {
    const body = [`${request.signerName}:`, `${company} le pide leer y firmar este documento:`, request.label];
    const footnote = `El enlace es personal, sirve para una sola firma y vence el ${formatInstant(request.expiresAt)}.`;
    await mailer.send({
      to: request.signerEmail ?? '',
      subject,
      body,
      footnote,
      action: { label: 'Leer y firmar', url },
    });
  }
  await request.update({ sentAt: now() });
}

export const sendLink: Job = { name: 'send_signing_link', run: (scope, id) => deliver(scope, id, 'Firma pendiente') };
export const remindSigner: Job = {
  name: 'remind_signer',
  run: (scope, id) => deliver(scope, id, 'Recordatorio de firma'),
};

/** A committee seat keeps its signer id when it passes to someone else, so the id alone does not identify the person. */
function isSamePerson(signer: Signer, request: RequestRow): boolean {
  if (signer.id !== request.id || signer.workerId !== request.workerId) return false;
  return signer.workerId !== null || signer.signerName === request.signerName;
}

/** Gives unsigned requests seven more days, and their signers' present addresses. One who declined is asked again. */
export async function reopenRequests(
  work: Work,
  kind: Collectable,
  row: SignableRow,
  requests: RequestRow[],
): Promise<void> {
  const signers = await kind.signers(work, row);
  for (const request of requests) {
    if (request.state === 'signed') throw problems.conflict('already_signed', 'Esta persona ya firmó.');
    const signer = signers.find((candidate) => isSamePerson(candidate, request)) ?? request;
    request.set({
      ...pick(signer, ['signerRut', 'signerEmail', 'signerPhone']),
      state: 'pending',
      declineReason: null,
      expiresAt: daysFromNow(limits.linkDays),
    });
  }
}

/** A link to hand over directly, for a reopened request. Links that were already sent stay valid. */
export async function issueDirectLink(
  work: Work,
  request: RequestRow,
  logData: { own?: true } = {},
): Promise<{ url: string }> {
  await request.save({ transaction: work.transaction });
  work.log(request.targetType, request.targetId, 'link_sent', { signerName: request.signerName, ...logData });
  return { url: await signingUrl(work, request) };
}

export function channelFor(
  { services }: Scope,
  { signerEmail, signerPhone }: RequestRow,
  wanted?: Channel,
): Channel | undefined {
  const open: Record<Channel, unknown> = { email: signerEmail, sms: services.sms && signerPhone };
  return (wanted ? [wanted] : (Object.keys(channelLabels) as Channel[])).find((channel) => open[channel]);
}

/** Sends each reopened request a new link in place of its earlier ones, and sets its one reminder. */
export async function sendLinks(work: Work, requests: RequestRow[], wanted?: Channel): Promise<void> {
  const reachable = requests.filter((request) => channelFor(work, request, wanted));
  for (const request of reachable) {
    await request
      .set({ channel: channelFor(work, request, wanted), sentAt: null })
      .save({ transaction: work.transaction });
    work.log(request.targetType, request.targetId, 'link_sent', pick(request, ['signerName', 'channel']));
  }
  const ids = reachable.map(({ id }) => id);
  await revokeLinks(work, 'signature', ids);
  await startJob(work, sendLink, ids);
  await startJob(work, remindSigner, ids, new Date(daysFromNow(REMIND_AFTER_DAYS)));
}
