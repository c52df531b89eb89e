import { readFile } from 'node:fs/promises';
import { config as loadEnvFile } from 'dotenv';
import { pino } from 'pino';
import { startServer } from '../apps/server/src/server';
import { smtpMailer } from '../apps/server/src/services/mail/mailer';
import { blame, SettingsError, type Settings } from '../apps/server/src/settings';
import { UnreachableDatabase } from '../test/support/database';
import { freePort } from '../test/support/ports';
import { createDatabaseIfMissing } from './database';
import { startExpo } from './expo';
import { startMailInbox } from './inbox';
import { startSourcePdfRenderer } from './pdf';
import { loadSampleOnce, sampleLogins } from './sample';
import { devSettings, isLoopback } from './settings';
import { smsToInbox } from './sms';
import { sourceSpreadsheets } from './spreadsheets';

const running: { stop: () => Promise<void> }[] = [];

// A signal during start-up waits for it to finish, so that the sample is never left half loaded.
const interrupted = new Promise((resolve) => {
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, resolve);
});

async function keep<Part extends (typeof running)[number]>(starting: Promise<Part>): Promise<Part> {
  running.unshift(await starting);
  return starting;
}

async function assertPortFree({ HOST, PORT }: Settings): Promise<void> {
  await freePort(PORT, HOST).catch((error: NodeJS.ErrnoException) => {
    if (error.code !== 'EADDRINUSE') blame('HOST and PORT')(error);
    throw new SettingsError(`Port ${PORT} is in use. Stop what is using it, or run: PORT=${PORT + 1} npm run dev`);
  });
}

async function run(): Promise<void> {
  loadEnvFile({ quiet: true });
  const inbox = await keep(startMailInbox());
  const settings = await devSettings(process.env, inbox.smtpUrl);
  await assertPortFree(settings);
  await createDatabaseIfMissing(settings.DATABASE_URL);
  const expo = await keep(startExpo(settings));
  const mailer = smtpMailer(settings.SMTP_URL, settings.MAIL_FROM);
  const seal = { p12: await readFile(settings.SEAL_P12_PATH), password: settings.SEAL_P12_PASSWORD };
  await keep(
    startServer(settings, {
      logger: pino({ level: 'warn' }),
      mailer,
      sms: smsToInbox(mailer),
      spreadsheets: sourceSpreadsheets(),
      pdf: await startSourcePdfRenderer(seal),
      webApp: expo.webApp,
    }),
  );
  // Expo stops before the server too: the websockets proxied to it would hold the server open.
  running.unshift(expo);
  await Promise.all([loadSampleOnce(settings), expo.ready]);

  const phones = isLoopback(settings.HOST)
    ? 'run with HOST=0.0.0.0 to reach it from a phone on your network'
    : `open http://${new URL(settings.PUBLIC_URL).hostname}:${expo.port} in a development build`;
  const rows: [string, string][] = [
    ['App', settings.PUBLIC_URL],
    ['API', `${settings.PUBLIC_URL}/api`],
    ['Mail inbox', inbox.url],
    ['Phones', phones],
    ...(await sampleLogins(settings)),
  ];
  console.log(
    `\nTreile is running. Ctrl-C stops it.\n\n${rows.map(([name, value]) => `  ${name.padEnd(15)}${value}\n`).join('')}`,
  );

  const expoEnded = expo.ended.then(() => new SettingsError("Expo's dev server ended. Its output is above."));
  const outcome = await Promise.race([interrupted, expoEnded]);
  if (outcome instanceof Error) throw outcome;
}

await run().catch((error: unknown) => {
  const foreseen = error instanceof SettingsError || error instanceof UnreachableDatabase;
  console.error(foreseen ? `Treile cannot run.\n${error.message}` : error);
  process.exitCode = 1;
});
for (const part of running) await part.stop();
process.exit();
