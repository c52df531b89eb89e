const { createHash } = require('node:crypto');
const { existsSync, mkdirSync, readFileSync, renameSync, writeFileSync } = require('node:fs');
const { basename, dirname, extname, join } = require('node:path');
const { pathToFileURL } = require('node:url');
const { transformSync } = require('esbuild');

/*
 * Babel is most of a cold run. It gets only what needs it (Flow, and hoisting `jest.mock`), once for both platforms.
 * esbuild does the rest. The native export is what puts the whole app through Babel.
 */
const NEEDS_BABEL = /@(no)?flow\b|\bjest\.mock\(/;
/** Its Android picker reads a constant before declaring it, which Babel's output and Hermes both allow. */
const PICKER = '@react-native-picker';
const LOADERS = { '.ts': 'ts', '.tsx': 'tsx' };

const digest = (...parts) => createHash('sha1').update(parts.join('\0')).digest('hex');
const tools = digest(
  ...[__filename, '../../babel.config.js', '../../../../package-lock.json'].map((file) =>
    readFileSync(require.resolve(file)),
  ),
);

/** Outside production, this variable is all that makes a file's output depend on the platform. */
const keyOf = (source, path, platform) => digest(tools, path, source, source.includes('EXPO_OS') && platform);

function withEsbuild(source, path, platform) {
  const { code, map } = transformSync(source, {
    // Named .mjs, it would get Node's default imports and not Metro's.
    sourcefile: basename(path, '.mjs'),
    loader: LOADERS[extname(path)] ?? 'jsx',
    format: 'cjs',
    jsx: 'automatic',
    target: 'node20',
    supported: { 'dynamic-import': false },
    tsconfigRaw: { compilerOptions: { useDefineForClassFields: false } },
    define: { 'process.env.EXPO_OS': JSON.stringify(platform) },
    sourcemap: 'external',
    sourcesContent: false,
    logLevel: 'silent',
  });
  return { code, map };
}

/** Jest keeps a cache for each project, so the one that they share is kept here. */
function withBabel(source, path, platform, options) {
  const kept = join(options.config.cacheDirectory, 'treile-babel', keyOf(source, path, platform));
  if (existsSync(kept)) return JSON.parse(readFileSync(kept, 'utf8'));
  const result = require('babel-jest')
    .createTransformer({ caller: { name: 'metro', bundler: 'metro', platform } })
    .process(source, path, { ...options, instrument: false });
  mkdirSync(dirname(kept), { recursive: true });
  writeFileSync(`${kept}.${process.pid}`, JSON.stringify(result));
  renameSync(`${kept}.${process.pid}`, kept);
  return result;
}

exports.createTransformer = ({ platform }) => ({
  getCacheKey: (source, path, { instrument }) => digest(keyOf(source, path, platform), instrument),
  process(source, path, options) {
    if (extname(path) === '.html') return { code: `module.exports = ${JSON.stringify(pathToFileURL(path))};` };
    if (NEEDS_BABEL.test(source) || path.includes(PICKER)) return withBabel(source, path, platform, options);
    try {
      return withEsbuild(source, path, platform);
    } catch {
      // Some libraries ship Flow without its pragma.
      return withBabel(source, path, platform, options);
    }
  },
});
