import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Taproot',
  slug: 'taproot',
  version: '1.0.0',
  scheme: 'taproot',
  platforms: ['ios', 'android'],
  userInterfaceStyle: 'automatic',
};

export default config;
