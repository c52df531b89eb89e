import { createTransport } from 'nodemailer';
import { renderHtml, templatePath } from '../html';

/** An e-mail as plain text. The mailer gives it Treile's look. */
export interface Letter {
  to: string;
  subject: string;
  /** Paragraphs; an inner array is a bulleted list. */
  body: (string | string[])[];
  action?: { label: string; url: string };
  footnote?: string;
  /** One with a `path` is streamed from disk. */
  attachments?: ({ filename: string; contentType: string } & ({ content: string } | { path: string }))[];
}

/** Send from a job, never from a request, so that a mail server that is down loses nothing. */
export interface Mailer {
  send: (letter: Letter) => Promise<void>;
  close: () => void;
}

function plainText({ body, action, footnote }: Letter): string {
  const paragraphs = body.map((block) =>
    typeof block === 'string' ? block : block.map((line) => `- ${line}`).join('\n'),
  );
  return [...paragraphs, action && `${action.label}: ${action.url}`, footnote].filter(Boolean).join('\n\n');
}

export function smtpMailer(url: string, from: string): Mailer {
  const transport = createTransport({
    url,
    pool: true,
    rateLimit: 20,
    connectionTimeout: 10_000,
    socketTimeout: 60_000,
  });
  const logo = { filename: 'treile.png', path: templatePath('logo.png'), cid: 'logo' };
  return {
    send: async (letter) => {
      await transport.sendMail({
        from,
        to: { name: '', address: letter.to },
        subject: letter.subject,
        text: plainText(letter),
        html: renderHtml('letter', letter),
        attachments: [...(letter.attachments ?? []), logo],
      });
    },
    close: () => transport.close(),
  };
}
