const expo = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');
const globals = require('globals');

/** Each layer may import only from those after it. */
function oneWay(root, layers) {
  return layers.slice(1).map((layer, index) => ({
    target: `${root}/${layer}`,
    from: layers.slice(0, index + 1).map((above) => `${root}/${above}`),
    message: `Imports run one way: ${layers.join(' → ')}.`,
  }));
}

const zones = [
  ...oneWay('apps/server/src', ['pages', 'api', 'http', 'services', 'database']),
  ...oneWay('apps/mobile', ['app', 'components', 'hooks', 'contexts', 'services', 'stores', 'constants']),
  { target: 'packages', from: 'apps' },
  { target: 'apps/mobile', from: 'apps/server' },
  { target: 'apps/server', from: 'apps/mobile' },
  {
    target: ['apps', 'packages'],
    from: ['dev', 'test', 'apps/mobile/test', 'apps/server/test', 'packages/domain/test'],
    message: 'Source never imports a stand-in. An entry point hands it in.',
  },
];

module.exports = defineConfig([
  {
    ignores: [
      '**/dist/',
      '**/dist-native/',
      '**/.expo/',
      '.data/',
      'apps/mobile/public/viewer/',
      '**/test-results/',
      '**/expo-env.d.ts',
    ],
  },
  expo,
  {
    settings: { 'import/resolver': { typescript: { project: `${__dirname}/apps/mobile/tsconfig.json` } } },
    // tsc checks these, and parsing every dependency again would triple the run.
    rules: {
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['**/*.{js,mjs}'], languageOptions: { globals: globals.node } },
  {
    files: ['{apps,packages}/**/*.{ts,tsx}'],
    ignores: ['**/test/**'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones }],
      'no-restricted-globals': ['error', '__DEV__'],
    },
  },
  { files: ['apps/server/**', 'dev/**', 'test/**'], rules: { 'react-hooks/rules-of-hooks': 'off' } },
]);
