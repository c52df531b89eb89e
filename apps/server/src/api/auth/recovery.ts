import type { ResetPasswordInput, SignIn } from '@treile/domain';
import { Users } from '../../database/models';
import { signIn } from '../../http/authenticate';
import type { Services } from '../../services/context';
import { startJob, type Job } from '../../services/jobs';
import { Problem } from '../../services/problem';
import { spendAttempt, type Allowance } from '../../services/rateLimit';
import { findOwned } from '../../services/records';
import { findLink, linkState, makeLink, spendLink } from '../../services/secretLinks';
import { runWork } from '../../services/timeline/work';
import { hashPassword, replacePassword } from './accounts';

const HOUR_MS = 3_600_000;
const perMailbox: Allowance = { name: 'recovery', attempts: 5, minutes: 60 };

export const mailRecoveryLink: Job = {
  name: 'mail_recovery_link',
  async run(scope, userId) {
    const user = await findOwned(scope, Users, userId);
    const code = await makeLink(
      scope,
      { purpose: 'recovery', targetId: userId },
      new Date(Date.now() + HOUR_MS).toISOString(),
    );
    await scope.services.mailer.send({
      to: user.email,
      subject: 'Recupere su contraseña de Treile',
      body: [
        `${user.name}, recibimos una solicitud para cambiar su contraseña.`,
        'El enlace sirve una sola vez y vence en una hora.',
      ],
      action: { label: 'Crear una contraseña nueva', url: `${scope.services.publicUrl}/reset/${code}` },
      footnote: 'Si usted no lo pidió, ignore este correo: su contraseña sigue igual.',
    });
  },
};

/** Answers the same whether or not the address has an account. */
export async function requestRecovery(services: Services, { email }: { email: string }): Promise<void> {
  await spendAttempt(services, perMailbox, email);
  const user = await Users.findOne({ where: { email, active: true } });
  if (user) await startJob({ services, orgId: user.orgId }, mailRecoveryLink, user.id);
}

export async function resetPassword(services: Services, { code, password }: ResetPasswordInput): Promise<SignIn> {
  const unusable = new Problem(410, 'link_unusable', 'El enlace venció o ya se usó. Solicite uno nuevo.');
  const link = await findLink('recovery', code);
  if (!link || linkState(link) !== 'live') throw unusable;
  const scope = { services, orgId: link.orgId };
  const user = await findOwned(scope, Users, link.targetId);
  const passwordHash = await hashPassword(password);
  return runWork(scope, user, async (work) => {
    if (!user.active || !(await spendLink(work, link))) throw unusable;
    await replacePassword(work, user, passwordHash);
    return signIn(work, user);
  });
}
