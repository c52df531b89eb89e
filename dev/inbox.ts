import { MailDev } from 'maildev';
import { freePort, LOOPBACK } from '../test/support/ports';

/** Catches all outgoing mail and shows it on a web page. */
export async function startMailInbox(): Promise<{ smtpUrl: string; url: string; stop: () => Promise<void> }> {
  const [smtp, web] = await Promise.all([freePort(), freePort(1080).catch(() => freePort())]);
  const maildev = new MailDev({ smtp, web, ip: LOOPBACK, webIp: LOOPBACK, silent: true });
  await maildev.start();
  return {
    smtpUrl: `smtp://${LOOPBACK}:${smtp}?ignoreTLS=true`,
    url: `http://${LOOPBACK}:${web}`,
    stop: () => maildev.stop(),
  };
}
