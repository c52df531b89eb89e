import type { Mailer } from '../apps/server/src/services/mail/mailer';
import type { Sms } from '../apps/server/src/services/sms';

/** Text messages arrive in the mail inbox, addressed to their number. */
export function smsToInbox(mailer: Mailer): Sms {
  return {
    send: (to, text) => mailer.send({ to: `${to.slice(1)}@sms.test`, subject: `SMS para ${to}`, body: [text] }),
  };
}
