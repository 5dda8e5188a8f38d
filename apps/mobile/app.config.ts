import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Fourmost',
  slug: 'fourmost',
  scheme: 'fourmost',
  version: '1.0.0',
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  ios: { bundleIdentifier: 'app.fourmost', supportsTablet: true },
  android: { package: 'app.fourmost' },
  web: { output: 'single', favicon: './assets/icon.png' },
};

export default config;
