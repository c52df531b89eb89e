import { randomUUID } from 'node:crypto';
import {
  daysFromNow,
  limits,
  roleLabels,
  type AcceptInviteInput,
  type Invite,
  type InviteInput,
  type InvitePreview,
  type SignIn,
} from '@treile/domain';
import { Invites, Users, type InviteRow } from '../../database/models';
import { now } from '../../database/table';
import { signIn } from '../../http/authenticate';
import type { Arguments } from '../../http/endpoint';
import type { Services, WriteCall } from '../../services/context';
import { startJob, type Job } from '../../services/jobs';
import { Problem, problems } from '../../services/problem';
import { createRecord, findOwned, lockOwned, onDuplicate, pick, updateRecord } from '../../services/records';
import { findLink, makeLink, revokeLinks, spendLink } from '../../services/secretLinks';
import { runWork } from '../../services/timeline/work';
import { createUser, hashPassword } from '../auth/accounts';
import { linkSeatsByEmail } from '../committees/members';
import { readOrganization } from '../users/routes';

export function presentInvite(row: InviteRow): Invite {
  const state = row.state === 'pending' && row.expiresAt <= now() ? 'expired' : row.state;
  return { ...pick(row, ['id', 'email', 'phone', 'role', 'expiresAt', 'sentAt']), state };
}

export const sendInvite: Job = {
  name: 'send_invite',
  async run(scope, id) {
    const { mailer, sms, publicUrl } = scope.services;
    const invite = await findOwned(scope, Invites, id);
    if (presentInvite(invite).state !== 'pending') return;
    const { name: host } = await findOwned(scope, Users, invite.invitedBy);
    const subject = `${host} le invita a ${(await readOrganization(scope)).name} en Treile`;
    const url = `${publicUrl}/invite/${await makeLink(scope, { purpose: 'invite', targetId: id }, invite.expiresAt)}`;
    if (invite.phone) await sms?.send(invite.phone, `${subject}: ${url}`);
    if (invite.email) {
      const body = [
        `Treile es la aplicación con la que gestionan la seguridad y salud en el trabajo. Su rol será: ${roleLabels[invite.role]}.`,
        `El enlace sirve una sola vez y vence en ${limits.linkDays} días.`,
      ];
      await mailer.send({ to: invite.email, subject, body, action: { label: 'Aceptar la invitación', url } });
    }
    await invite.update({ sentAt: now() });
  },
};

export async function invite(call: WriteCall, { input }: Arguments<InviteInput>): Promise<string> {
  if (input.phone && !call.services.sms) throw problems.noSms();
  if (input.email && (await Users.count({ where: { email: input.email }, transaction: call.transaction })) > 0) {
    throw problems.duplicate('Ya existe una cuenta con este correo.', 'email');
  }
  const { id } = await createRecord(call, 'invite', Invites, {
    ...input,
    invitedBy: call.user.id,
    expiresAt: daysFromNow(limits.linkDays),
  }).catch(
    onDuplicate(
      input.email ? 'email' : 'phone',
      'Esta persona ya tiene una invitación. Puede reenviarla desde la lista.',
    ),
  );
  await startJob(call, sendInvite, id);
  return id;
}

async function lockAndRevoke(call: WriteCall, id: string): Promise<InviteRow> {
  const row = await lockOwned(call, Invites, id);
  if (row.state !== 'pending') throw problems.conflict('invite_closed', 'La invitación ya fue aceptada o anulada.');
  await revokeLinks(call, 'invite', [id]);
  return row;
}

export async function resendInvite(call: WriteCall, { id }: Arguments): Promise<void> {
  await updateRecord(call, 'invite', await lockAndRevoke(call, id), {
    expiresAt: daysFromNow(limits.linkDays),
    sentAt: null,
  });
  await startJob(call, sendInvite, id);
}

export async function revokeInvite(call: WriteCall, { id }: Arguments): Promise<void> {
  await updateRecord(call, 'invite', await lockAndRevoke(call, id), { state: 'revoked' });
}

const reasons = {
  accepted: 'Esta invitación ya se usó. Ingrese con su correo y su contraseña.',
  expired: 'Esta invitación venció. Pida a su administrador que la reenvíe.',
  revoked: 'Esta invitación no es válida: fue anulada o reemplazada por otra más reciente.',
};
const unusable = (state: keyof typeof reasons): Problem => new Problem(410, 'link_unusable', reasons[state]);

async function openInvite(
  services: Services,
  code: string,
): Promise<{ row: InviteRow; link: Parameters<typeof spendLink>[1] }> {
  const link = await findLink('invite', code);
  if (!link) throw unusable('revoked');
  const row = await findOwned({ services, orgId: link.orgId }, Invites, link.targetId);
  const { state } = presentInvite(row);
  if (state !== 'pending') throw unusable(state);
  if (link.spentAt) throw unusable('revoked');
  return { row, link };
}

export async function previewInvite(services: Services, { code }: { code: string }): Promise<InvitePreview> {
  const { orgId, email, role } = (await openInvite(services, code)).row;
  return { email, role, organizationName: (await readOrganization({ services, orgId })).name };
}

export async function acceptInvite(
  services: Services,
  { code, name, password, email: typed }: AcceptInviteInput,
): Promise<SignIn> {
  const { row, link } = await openInvite(services, code);
  const email = row.email ?? typed;
  if (!email) throw problems.invalid('Escriba su correo.', 'email');
  const person = { id: randomUUID(), name, email, role: row.role };
  const passwordHash = await hashPassword(password);
  return runWork({ services, orgId: row.orgId }, person, async (work) => {
    const locked = await lockOwned(work, Invites, row.id);
    if (locked.state !== 'pending') throw unusable(locked.state);
    if (!(await spendLink(work, link))) throw unusable('revoked');
    await updateRecord(work, 'invite', locked, { state: 'accepted' });
    const user = await createUser(work, person, passwordHash);
    // Only an e-mailed invite proves that the address is the user's.
    if (row.email) await linkSeatsByEmail(work, { userId: user.id });
    return signIn(work, user);
  });
}
