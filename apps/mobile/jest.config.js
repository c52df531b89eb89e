const { buildPdfViewer } = require('./viewer/build');

// The app imports this page, and a fresh clone does not have it.
buildPdfViewer();

const transformer = require.resolve('./test/support/transformer');

function project(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/test/**/*.test.ts'],
    testPathIgnorePatterns: platform === 'ios' ? ['\\.android\\.test'] : [],
    modulePathIgnorePatterns: ['<rootDir>/dist'],
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/support/setup.ts'],
    transform: { '\\.[jt]sx?$': [transformer, { platform }], '\\.(mjs|html)$': [transformer, { platform }] },
    transformIgnorePatterns: [
      '/node_modules/(?![^/]*react-native|@?expo|@react-navigation|@tanstack|standard-navigation|uuid|gifted-charts)',
    ],
  };
}

module.exports = {
  projects: ['ios', 'android'].map(project),
  globalSetup: '<rootDir>/test/support/startServer.ts',
  globalTeardown: '<rootDir>/test/support/stopServer.ts',
  // On two cores the platforms take turns, and the second finds Babel's work done.
  maxWorkers: '50%',
  // This only bounds a hang: a busy machine must not fail a test.
  testTimeout: 180_000,
};
