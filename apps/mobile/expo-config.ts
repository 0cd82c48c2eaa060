import { DARK_COLORS, LIGHT_COLORS } from '@rsvp/contract';
import type { ExpoConfig } from 'expo/config';

interface AppVariant {
  name: string;
  /** The iOS bundle identifier and the Android package name. */
  applicationId: string;
  /** Relative to the variant's project directory. */
  assetDirectory: string;
}

const BLOCKED_PERMISSIONS = [
  'READ_EXTERNAL_STORAGE',
  'WRITE_EXTERNAL_STORAGE',
  'SYSTEM_ALERT_WINDOW',
  // Haptics use the view's feedback, not the vibrator.
  'VIBRATE',
  // expo-secure-store depends on androidx.biometric, which the app does not use.
  'USE_BIOMETRIC',
  'USE_FINGERPRINT',
];

/** Apple's reason codes for the APIs that React Native and the Expo modules call. */
const ACCESSED_API_REASONS = {
  UserDefaults: ['CA92.1'],
  FileTimestamp: ['C617.1', '3B52.1'],
  SystemBootTime: ['35F9.1'],
  DiskSpace: ['E174.1'],
};

/** What the app sends to the server: guests' names and the event's details. */
const COLLECTED_DATA_TYPES = ['Name', 'OtherUserContent'];

const PRIVACY_MANIFEST = {
  NSPrivacyTracking: false,
  NSPrivacyTrackingDomains: [],
  NSPrivacyAccessedAPITypes: Object.entries(ACCESSED_API_REASONS).map(([category, reasons]) => ({
    NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
    NSPrivacyAccessedAPITypeReasons: reasons,
  })),
  NSPrivacyCollectedDataTypes: COLLECTED_DATA_TYPES.map((dataType) => ({
    NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${dataType}`,
    NSPrivacyCollectedDataTypeLinked: true,
    NSPrivacyCollectedDataTypeTracking: false,
    NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAppFunctionality'],
  })),
};

/** Returns the app config of the release build or of the development build. */
export function createExpoConfig({ name, applicationId, assetDirectory }: AppVariant): ExpoConfig {
  const splashScreen = {
    image: `${assetDirectory}/splash-light.png`,
    imageWidth: 200,
    backgroundColor: LIGHT_COLORS.background,
    dark: { image: `${assetDirectory}/splash-dark.png`, backgroundColor: DARK_COLORS.background },
  };
  const datePicker = { colorAccent: { light: LIGHT_COLORS.primary, dark: DARK_COLORS.primary } };

  return {
    name,
    slug: 'wedding-rsvp',
    // expo-router needs a scheme in a release build, although no link opens the app.
    scheme: applicationId,
    version: '1.0.0',
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    primaryColor: LIGHT_COLORS.primary,
    icon: `${assetDirectory}/icon.png`,
    ios: { bundleIdentifier: applicationId, privacyManifests: PRIVACY_MANIFEST },
    android: {
      package: applicationId,
      allowBackup: false,
      blockedPermissions: BLOCKED_PERMISSIONS.map(
        (permission) => `android.permission.${permission}`,
      ),
      adaptiveIcon: {
        foregroundImage: `${assetDirectory}/adaptive-icon.png`,
        monochromeImage: `${assetDirectory}/adaptive-icon.png`,
        backgroundColor: LIGHT_COLORS.primary,
      },
    },
    plugins: [
      ['expo-router', { sitemap: false }],
      'expo-iap',
      ['expo-secure-store', { faceIDPermission: false }],
      ['expo-splash-screen', splashScreen],
      ['@react-native-community/datetimepicker', { android: { datePicker } }],
      // Without scene support, an app built with Xcode 27 crashes at launch.
      ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    ],
  };
}
