import { PASSWORD, uniqueEmail } from '../../../../test/support/client';
import { everyone, inCompany, type Examples, type Organization } from '../routeExample';

const newInvite = () => ({ email: uniqueEmail(), role: 'hr' });
const invite = async ({ admin }: Organization) => ({ id: (await admin.post('/invites', newInvite())).id });

export const examples: Examples = {
  'GET /organization': { allowed: everyone },
  'GET /users': { allowed: everyone, request: inCompany },
  'PATCH /users/:id': { allowed: ['admin'], request: ({ hr }) => ({ id: hr.user.id, body: { role: 'hr' } }) },
  'PATCH /auth/me': { allowed: everyone },
  'POST /auth/password': {
    allowed: everyone,
    changesPassword: true,
    request: () => ({ body: { currentPassword: PASSWORD, password: PASSWORD } }),
  },
  'GET /invites': { allowed: ['admin'], request: inCompany },
  'POST /invites': { allowed: ['admin'], request: () => ({ body: newInvite() }) },
  'POST /invites/:id/resend': { allowed: ['admin'], request: invite },
  'DELETE /invites/:id': { allowed: ['admin'], request: invite },
  'POST /auth/invite/preview': { allowed: 'public' },
  'POST /auth/invite/accept': { allowed: 'public' },
};
