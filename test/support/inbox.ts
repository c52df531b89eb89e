import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { simpleParser, type Attachment } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { LOOPBACK } from './ports';
import { until } from './until';

export interface Mail {
  to: string[];
  subject: string;
  text: string;
  html: string;
  links: string[];
  attachments: Attachment[];
}

export interface Inbox {
  url: string;
  /** Everything received so far for an address. */
  mailsTo: (address: string) => Mail[];
  /** The oldest matching mail that no earlier call has returned. */
  waitFor: (address: string, subject?: RegExp) => Promise<Mail>;
  stop: () => Promise<void>;
  /** Listens again on the same port. */
  start: () => Promise<void>;
}

/** A real SMTP server on loopback. */
export async function startInbox(): Promise<Inbox> {
  const mails: Mail[] = [];
  const returned = new Set<Mail>();
  let smtp: SMTPServer | undefined;
  let port = 0;

  async function start(): Promise<void> {
    smtp = new SMTPServer({
      disabledCommands: ['AUTH', 'STARTTLS'],
      disableReverseLookup: true,
      closeTimeout: 1,
      onData(stream, { envelope }, done) {
        simpleParser(stream).then(({ subject = '', text = '', html, attachments }) => {
          const to = envelope.rcptTo.map(({ address }) => address);
          mails.push({ to, subject, text, html: html || '', links: text.match(/https?:\/\/\S+/g) ?? [], attachments });
          done();
        }, done);
      },
    });
    // A sender that is killed mid-message resets its connection.
    smtp.on('error', () => undefined);
    await once(smtp.listen(port, LOOPBACK), 'listening');
    port = (smtp.server.address() as AddressInfo).port;
  }

  const mailsTo = (address: string): Mail[] => mails.filter((mail) => mail.to.includes(address));
  await start();
  return {
    url: `smtp://${LOOPBACK}:${port}`,
    mailsTo,
    start,
    waitFor: (address, subject = /^/) =>
      until(`a mail to ${address}`, () => {
        const mail = mailsTo(address).find((each) => !returned.has(each) && subject.test(each.subject));
        if (mail) returned.add(mail);
        return mail;
      }),
    async stop() {
      await new Promise<void>((closed) => (smtp ? smtp.close(closed) : closed()));
      smtp = undefined;
    },
  };
}
