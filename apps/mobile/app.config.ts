// Expo transpiles only this file. tsx loads its TypeScript imports.
import 'tsx/cjs';
import { createRunOncePlugin, type ConfigPlugin } from 'expo/config-plugins';
import { createExpoConfig } from './expo-config';
import { parseServerUrl } from './src/platform/server-url';

// Fails the build, where the entry point would fail only at launch.
parseServerUrl(process.env.EXPO_PUBLIC_SERVER_URL, ['https']);

// Expo applies the plugin of expo-dev-client wherever the workspace can resolve it, which adds a
// local network permission. A plugin runs once for each name, so an empty one replaces it.
const withoutDevClient: ConfigPlugin = createRunOncePlugin((config) => config, 'expo-dev-client');

export default withoutDevClient(
  createExpoConfig({
    name: 'Wedding RSVP',
    applicationId: 'app.weddingrsvp.tracker',
    assetDirectory: './assets',
  }),
);
