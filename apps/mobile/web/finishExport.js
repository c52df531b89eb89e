const { readdir, readFile, writeFile } = require('node:fs/promises');
const { join } = require('node:path');
const { promisify } = require('node:util');
const { brotliCompress, constants } = require('node:zlib');
const { generateSW } = require('workbox-build');

/** Adds the service worker that opens the app with no network, and a Brotli copy of each script. */
async function finishExport(directory) {
  await generateSW({
    globDirectory: directory,
    globPatterns: ['*.{html,ico,png,webmanifest}', 'viewer/*.{html,js}', '_expo/**/*.js', 'assets/**/*.woff2'],
    globIgnores: [],
    maximumFileSizeToCacheInBytes: 10 * 2 ** 20,
    swDest: join(directory, 'sw.js'),
    navigateFallback: '/index.html',
    navigateFallbackDenylist: [/^\/(api|verify|sign|download)([/?]|$)/],
    importScripts: ['/openAlert.js'],
    skipWaiting: true,
    clientsClaim: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
  });
  const scripts = (await readdir(directory, { recursive: true })).filter((name) => name.endsWith('.js'));
  const params = { [constants.BROTLI_PARAM_QUALITY]: 9, [constants.BROTLI_PARAM_LGWIN]: 24 };
  for (const path of scripts.map((name) => join(directory, name))) {
    await writeFile(`${path}.br`, await promisify(brotliCompress)(await readFile(path), { params }));
  }
}

finishExport(process.argv[2]);
