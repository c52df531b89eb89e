import which from 'which';

const executablePath =
  process.env.CHROMIUM_PATH ||
  // Where it is installed, the headless build takes half the time to open a page.
  which.sync('chromium-headless-shell', { nothrow: true }) ||
  which.sync('chromium', { nothrow: true }) ||
  which.sync('chromium-browser', { nothrow: true });
if (!executablePath) throw new Error('Chromium was not found. Put it on PATH, or name it in CHROMIUM_PATH.');

/** For Playwright's `launch`: the installed Chromium, kept from calling home. */
export const chromiumLaunchOptions = {
  executablePath,
  args: [
    '--disable-gpu',
    '--disable-quic',
    '--no-first-run',
    '--disable-background-networking',
    '--disable-component-update',
    '--disable-sync',
  ],
};
