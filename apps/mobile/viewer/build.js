const { mkdirSync, readFileSync, writeFileSync } = require('node:fs');
const { dirname, join } = require('node:path');
const { buildSync } = require('esbuild');

function write(path, text) {
  const target = join(__dirname, '..', path);
  mkdirSync(dirname(target), { recursive: true });
  writeFileSync(target, text);
}

/** A WebView too old for pdf.js throws before the page posts `ready`, and the app would wait forever. */
function reportStartFailure(script) {
  return `try { (() => {${script}})(); } catch { ReactNativeWebView.postMessage('failed'); }`;
}

/** Bundles pdf.js into the viewer page: one file for the phones' WebView, two for the web, where no inline script runs. */
exports.buildPdfViewer = () => {
  const entryPoints = [join(__dirname, 'pdfViewer.ts')];
  const [{ text: script }] = buildSync({
    entryPoints,
    bundle: true,
    minify: true,
    write: false,
    target: 'es2020',
    logLevel: 'error',
  }).outputFiles;
  const page = readFileSync(join(__dirname, 'pdfViewer.html'), 'utf8');
  write('public/viewer/pdf.js', script);
  write('public/viewer/pdf.html', page);
  write(
    'assets/generated/pdfViewer.html',
    page.replace('<script src="pdf.js">', () => `<script>${reportStartFailure(script)}`),
  );
};
