import { SignatureRequests } from '../../database/models';
import type { Job } from '../jobs';
import { findAllOwned } from '../records';
import { sql } from '../sql';

/** Tells the users who sent a signer their link that the signer declined. */
export const mailDecline: Job = {
  name: 'mail_decline',
  async run(scope, requestId) {
    const [request] = await findAllOwned(scope, SignatureRequests, { where: { id: requestId, state: 'declined' } });
    if (!request) return;
    const { orgId, targetId, signerName, label, declineReason } = request;
    const senders = await sql<{ email: string }>(
      scope,
      `SELECT DISTINCT email FROM timeline_entries JOIN users ON users.id = actor_id
       WHERE timeline_entries.org_id = $orgId AND entity_id = $targetId AND action = 'link_sent'
         AND data ->> 'signerName' = $signerName AND data -> 'own' IS NULL AND active`,
      { orgId, targetId, signerName },
    );
    for (const { email } of senders) {
      await scope.services.mailer.send({
        to: email,
        subject: `${signerName} no quiso firmar`,
        body: [label, `Motivo: ${declineReason}`],
        action: { label: 'Ver las firmas pendientes', url: `${scope.services.publicUrl}/signature-requests` },
      });
    }
  },
};
