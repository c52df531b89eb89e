import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { config as loadEnvFile } from 'dotenv';
import { pino } from 'pino';
import { exportedWebApp } from './http/webApp';
import { startServer } from './server';
import { smtpMailer } from './services/mail/mailer';
import { startPdfRenderer } from './services/pdf/renderer';
import { spreadsheetsIn } from './services/sheets/spreadsheets';
import { gatewaySms } from './services/sms';
import { blame, readSettings, SettingsError } from './settings';

const SHUTDOWN_MS = 25_000;

async function main(): Promise<void> {
  loadEnvFile({ quiet: true });
  const settings = readSettings(process.env);
  const logger = pino();
  const seal = { p12: await readFile(settings.SEAL_P12_PATH), password: settings.SEAL_P12_PASSWORD };
  const server = await startServer(settings, {
    logger,
    mailer: smtpMailer(settings.SMTP_URL, settings.MAIL_FROM),
    sms: settings.SMS_GATEWAY_URL ? gatewaySms(settings.SMS_GATEWAY_URL) : undefined,
    spreadsheets: spreadsheetsIn(new URL('sheetWorker.js', import.meta.url)),
    pdf: await startPdfRenderer(new URL('pdfWorker.js', import.meta.url), seal).catch(
      blame('SEAL_P12_PATH and SEAL_P12_PASSWORD'),
    ),
    webApp: exportedWebApp(fileURLToPath(new URL('../../mobile/dist', import.meta.url))),
  });
  logger.info(`Treile is listening on ${settings.HOST}:${server.port}`);
  await Promise.race([once(process, 'SIGINT'), once(process, 'SIGTERM')]);
  // Whatever is cut short is sent again by its device, or run again as a job.
  setTimeout(() => process.exit(1), SHUTDOWN_MS).unref();
  await server.stop();
  logger.info('Treile has stopped');
}

main().catch((error: unknown) => {
  console.error(error instanceof SettingsError ? `Treile cannot start.\n${error.message}` : error);
  process.exit(1);
});
