import Bowser from 'bowser';

/** The phone app speaks through its platform's HTTP client, which names no browser. */
const APP_CLIENTS = [
  { pattern: /^okhttp\//, system: 'Android' },
  { pattern: /^Treile\/.* CFNetwork\//, system: 'iOS' },
];

/** A User-Agent in words, such as `Chrome 131 en Android`. */
export function describeDevice(userAgent: string): string {
  const app = APP_CLIENTS.find(({ pattern }) => pattern.test(userAgent));
  if (app) return `Aplicación Treile en ${app.system}`;
  const { browser, os } = Bowser.parse(userAgent || ' ');
  if (!browser.name || !os.name) return 'No identificado';
  return [browser.name, browser.version?.split('.')[0], 'en', os.name].filter(Boolean).join(' ');
}
