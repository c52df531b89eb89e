import type { ConfigContext, ExpoConfig } from 'expo/config';

/** The screens that the server's mails link to. `/sign`, `/verify` and `/download` are pages for a browser. */
const LINKED_PATHS = ['/invite/', '/reset/', '/alerts/', '/findings', '/audits'];

/** Extends app.json so that a build for an https server opens that server's links. */
export default function getConfig({ config }: ConfigContext): Partial<ExpoConfig> {
  const serverUrl = process.env.EXPO_PUBLIC_SERVER_URL;
  if (!serverUrl?.startsWith('https://')) return config;
  const host = new URL(serverUrl).hostname;
  const intentFilter = {
    action: 'VIEW',
    autoVerify: true,
    category: ['BROWSABLE', 'DEFAULT'],
    data: LINKED_PATHS.map((pathPrefix) => ({ scheme: 'https', host, pathPrefix })),
  };
  return {
    ...config,
    ios: { ...config.ios, associatedDomains: [`applinks:${host}`] },
    android: { ...config.android, intentFilters: [intentFilter] },
  };
}
