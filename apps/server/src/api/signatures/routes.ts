import {
  can,
  listQuerySchema,
  sendLinkSchema,
  signableRules,
  type Channel,
  type ListQuery,
  type Page,
  type SignatureRequest,
} from '@treile/domain';
import { Op } from 'sequelize';
import { SignatureRequests, type RequestRow } from '../../database/models';
import { read, write, type Arguments } from '../../http/endpoint';
import type { Call, Work } from '../../services/context';
import { listPage } from '../../services/listPage';
import { problems } from '../../services/problem';
import { outgoingMessages } from '../../services/rateLimit';
import { findOwned } from '../../services/records';
import { mailStatement } from '../../services/signing/collect';
import { mailDecline } from '../../services/signing/declineMail';
import {
  channelFor,
  issueDirectLink,
  remindSigner,
  reopenRequests,
  sendLink,
  sendLinks,
} from '../../services/signing/links';
import { lockRequest, presentRequest } from '../../services/signing/requests';
import { runWork } from '../../services/timeline/work';
import type { ApiModule } from '../module';

async function reopen({ user }: Call, work: Work, id: string): Promise<RequestRow> {
  const { request, row, kind } = await lockRequest(work, id);
  if (!can(user.role, signableRules[kind.kind].edit)) throw problems.forbidden();
  await reopenRequests(work, kind, row, [request]);
  return request;
}

async function resend(call: Call & Work, { id, input }: Arguments<{ channel?: Channel }>): Promise<void> {
  const request = await reopen(call, call, id);
  if (!channelFor(call, request, input.channel))
    throw problems.invalid('No hay cómo enviarle el enlace. Agregue su correo, o muéstrele el código QR.');
  await sendLinks(call, [request], input.channel);
}

/** For a QR code or the share sheet. */
function handOverLink(call: Call, { id }: Arguments): Promise<{ url: string }> {
  return runWork(call, call.user, async (work) => issueDirectLink(work, await reopen(call, work, id)));
}

function listUnsigned(call: Call, { input }: Arguments<ListQuery>): Promise<Page<SignatureRequest>> {
  return listPage(call, SignatureRequests, input, {
    where: [{ state: { [Op.ne]: 'signed' } }],
    search: "signer_name || ' ' || label",
    sorts: { createdAt: 'created_at', signerName: 'fold(signer_name)' },
    defaultSort: 'createdAt',
    present: (rows) => rows.map(presentRequest),
  });
}

const path = '/signature-requests';
const permission = 'signatures.follow';

export const signatureRequests: ApiModule = {
  routes: [
    read({ path, permission, schema: listQuerySchema, run: listUnsigned }),
    read({ method: 'post', path: `${path}/:id/link`, permission, run: handOverLink }),
    write({
      method: 'post',
      path: `${path}/:id/send`,
      permission,
      schema: sendLinkSchema,
      allowance: outgoingMessages,
      run: resend,
      reply: async (call, { id }) => presentRequest(await findOwned(call, SignatureRequests, id)),
    }),
  ],
  jobs: [sendLink, remindSigner, mailStatement, mailDecline],
};
