import { acceptInviteSchema, inviteCodeSchema, inviteSchema, listQuerySchema, type Invite } from '@treile/domain';
import { Invites } from '../../database/models';
import { open, read, write } from '../../http/endpoint';
import type { Call } from '../../services/context';
import { listPage } from '../../services/listPage';
import { outgoingMessages } from '../../services/rateLimit';
import { findOwned } from '../../services/records';
import type { ApiModule } from '../module';
import { acceptInvite, invite, presentInvite, previewInvite, resendInvite, revokeInvite, sendInvite } from './invites';

const inviting = {
  method: 'post',
  permission: 'users.edit',
  allowance: outgoingMessages,
  reply: async (call: Call, { id }: { id: string }): Promise<Invite> =>
    presentInvite(await findOwned(call, Invites, id)),
} as const;

export const invites: ApiModule = {
  routes: [
    read({
      path: '/invites',
      permission: 'users.edit',
      schema: listQuerySchema,
      run: (call, { input }) =>
        listPage(call, Invites, input, {
          equal: { state: 'pending' },
          sorts: { createdAt: 'created_at' },
          defaultSort: '-createdAt',
          present: (rows) => rows.map(presentInvite),
        }),
    }),
    write({ ...inviting, path: '/invites', schema: inviteSchema, status: 201, run: invite }),
    write({ ...inviting, path: '/invites/:id/resend', run: resendInvite }),
    write({ ...inviting, method: 'delete', path: '/invites/:id', allowance: undefined, run: revokeInvite }),
    open({ method: 'post', path: '/auth/invite/preview', schema: inviteCodeSchema, run: previewInvite }),
    open({ method: 'post', path: '/auth/invite/accept', schema: acceptInviteSchema, status: 201, run: acceptInvite }),
  ],
  readers: { invite: 'users.edit' },
  jobs: [sendInvite],
};
