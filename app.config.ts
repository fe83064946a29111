import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Floodlit',
  slug: 'floodlit',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'dark',
};

export default config;
