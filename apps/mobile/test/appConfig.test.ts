import type { ConfigContext } from 'expo/config';
import getConfig from '../app.config';

const config = { ios: { bundleIdentifier: 'cl.treile.app' }, android: { package: 'cl.treile.app' } };
const testServerUrl = process.env.EXPO_PUBLIC_SERVER_URL;

function getConfigFor(serverUrl: string) {
  process.env.EXPO_PUBLIC_SERVER_URL = serverUrl;
  return getConfig({ config } as ConfigContext);
}

afterEach(() => void (process.env.EXPO_PUBLIC_SERVER_URL = testServerUrl));

test('a build for an https server claims its invite links on both platforms', () => {
  const { ios, android } = getConfigFor('https://treile.test');
  expect(ios).toEqual({ ...config.ios, associatedDomains: ['applinks:treile.test'] });
  expect(android?.intentFilters?.[0]?.data).toContainEqual({
    scheme: 'https',
    host: 'treile.test',
    pathPrefix: '/invite/',
  });
});

test('a build for an http server claims no links', () => {
  expect(getConfigFor('http://treile.test')).toEqual(config);
});
