import type { ExpoConfig } from 'expo/config';

import appJson from '../app.json';

// The development client is built from the root's app.config.ts, so native settings belong there.
export default {
  ...appJson.expo,
  platforms: ['ios', 'android', 'web'] satisfies ExpoConfig['platforms'],
  web: { output: 'single', favicon: '../assets/icon.png' } satisfies ExpoConfig['web'],
};
