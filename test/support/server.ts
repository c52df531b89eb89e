import { daysFromNow } from '@treile/domain';
import { pino } from 'pino';
import { startServer, type Parts } from '../../apps/server/src/server';
import type { Services } from '../../apps/server/src/services/context';
import { smtpMailer } from '../../apps/server/src/services/mail/mailer';
import type { PdfRenderer } from '../../apps/server/src/services/pdf/request';
import { readSettings } from '../../apps/server/src/settings';
import { sourceSpreadsheets } from '../../dev/spreadsheets';
import { prepareInstallation, type Installation, type InstallationOptions } from './installation';

export interface TestServer extends Installation {
  services: Services;
  stop: () => Promise<void>;
}

export type TestServerOptions = InstallationOptions & { parts?: Partial<Parts> };

let renderer: Promise<PdfRenderer> | undefined;

/** The real renderer is slow to start, so the first PDF starts it and it serves until the process ends. */
const sharedRenderer: PdfRenderer = {
  sealExpiresAt: daysFromNow(365),
  async render(request) {
    renderer ??= import('../../dev/pdf').then(({ startSourcePdfRenderer }) => startSourcePdfRenderer());
    return (await renderer).render(request);
  },
  close: async () => undefined,
};

const spreadsheets = sourceSpreadsheets();

/** The server from source, in this process. Models bind to one database, so run one at a time in a process. */
export async function startTestServer({ parts, ...given }: TestServerOptions = {}): Promise<TestServer> {
  const { remove, ...installation } = await prepareInstallation(given);
  try {
    const settings = readSettings(installation.env);
    const server = await startServer(settings, {
      logger: pino({ level: 'error' }),
      mailer: smtpMailer(settings.SMTP_URL, settings.MAIL_FROM),
      pdf: sharedRenderer,
      spreadsheets: { ...spreadsheets, close: async () => undefined },
      ...parts,
    });
    return { ...installation, services: server.services, stop: () => server.stop().finally(remove) };
  } catch (error) {
    await remove();
    throw error;
  }
}
