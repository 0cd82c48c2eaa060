import androidPreset from 'jest-expo/android/jest-preset.js';
import iosPreset from 'jest-expo/ios/jest-preset.js';

const PRESETS = { ios: iosPreset, android: androidPreset };

/** Packages that ship ES modules only, in addition to those that jest-expo already transforms. */
const ES_MODULE_PACKAGES = [
  'lucide-react-native',
  'uuid',
  'preact',
  '@noble',
  '@scure',
  'hucre',
  'ensure-string',
  '@exodus',
];

function createProject(platform, testDirectories) {
  const preset = PRESETS[platform];
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    testMatch: testDirectories.map((name) => `<rootDir>/test/${name}/**/*.test.{ts,tsx}`),
    setupFilesAfterEnv: ['<rootDir>/test/support/jest/setup.ts'],
    transform: { '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
      pattern.replace('(?!(', `(?!(${ES_MODULE_PACKAGES.join('|')}|`),
    ),
  };
}

export default {
  // The tests in `screens` do not depend on the platform, and take most of the time.
  projects: [
    createProject('ios', ['acceptance', 'phone', 'platform', 'screens']),
    createProject('android', ['acceptance', 'phone', 'platform']),
  ],
  globalSetup: '<rootDir>/test/support/jest/start-server.mjs',
  globalTeardown: '<rootDir>/test/support/jest/stop-server.mjs',
  // The first test of a run compiles every route.
  testTimeout: 180_000,
};
