import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Morning Board',
  slug: 'morning-board',
  version: '0.1.0',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  updates: { enabled: false },
  ios: { bundleIdentifier: 'app.morningboard' },
  android: { package: 'app.morningboard', allowBackup: false },
  web: { bundler: 'metro', output: 'single' },
  plugins: ['@maplibre/maplibre-react-native'],
};

export default config;
