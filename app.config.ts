import type { ConfigContext, ExpoConfig } from 'expo/config';

/** app.json describes the release. A development build needs its permissions to reach Metro. */
export default function createConfig({ config }: ConfigContext): Partial<ExpoConfig> {
  if (process.env.APP_VARIANT !== 'development') return config;
  return { ...config, android: { ...config.android, blockedPermissions: [] } };
}
