// Expo transpiles only this file. tsx loads its TypeScript imports.
import 'tsx/cjs';
import { createExpoConfig } from './expo-config';
import { parseServerUrl } from './src/platform/server-url';

// Fails the build, where the entry point would fail only at launch.
parseServerUrl(process.env.EXPO_PUBLIC_SERVER_URL, ['https']);

export default createExpoConfig({
  name: 'Wedding RSVP',
  applicationId: 'app.weddingrsvp.tracker',
  assetDirectory: './assets',
});
