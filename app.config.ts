import type { ExpoConfig } from 'expo/config';

const BUNDLE_IDENTIFIER = 'com.turfprint.app';
const BACKGROUND_COLOR = '#0D0D0B';
const ACCENT_COLOR = '#F5C84C';

const HEALTH_CONNECT_PERMISSIONS = [
  'READ_EXERCISE',
  'READ_EXERCISE_ROUTES',
  'READ_HEART_RATE',
  'READ_ACTIVE_CALORIES_BURNED',
  'READ_TOTAL_CALORIES_BURNED',
  'READ_HEALTH_DATA_HISTORY',
].map((name) => `android.permission.health.${name}`);

/** Each is stored under the player's account for the app's own features. None is used for tracking. */
const COLLECTED_DATA_TYPES = [
  'EmailAddress',
  'Name',
  'UserID',
  'Health',
  'Fitness',
  'PreciseLocation',
  'PurchaseHistory',
  'OtherUserContent',
];

/** The required-reason APIs that React Native and the Expo modules call. */
const API_REASONS = {
  UserDefaults: 'CA92.1',
  FileTimestamp: 'C617.1',
  SystemBootTime: '35F9.1',
  DiskSpace: 'E174.1',
};

function requireSetting(name: string, value: string | undefined): string {
  if (!value) throw new Error(`The environment variable ${name} is missing. See .env.example.`);
  return value;
}

const config: ExpoConfig = {
  name: 'Turfprint',
  slug: 'turfprint',
  version: '1.0.0',
  scheme: 'turfprint',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  backgroundColor: BACKGROUND_COLOR,
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: BUNDLE_IDENTIFIER,
    appleTeamId: requireSetting('APPLE_TEAM_ID', process.env.APPLE_TEAM_ID),
    config: { usesNonExemptEncryption: false },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyAccessedAPITypes: Object.entries(API_REASONS).map(([category, reason]) => ({
        NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
        NSPrivacyAccessedAPITypeReasons: [reason],
      })),
      NSPrivacyCollectedDataTypes: COLLECTED_DATA_TYPES.map((dataType) => ({
        NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${dataType}`,
        NSPrivacyCollectedDataTypeLinked: true,
        NSPrivacyCollectedDataTypeTracking: false,
        NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAppFunctionality'],
      })),
    },
  },
  android: {
    package: BUNDLE_IDENTIFIER,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: BACKGROUND_COLOR,
    },
    permissions: HEALTH_CONNECT_PERMISSIONS,
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  plugins: [
    'expo-router',
    'expo-font',
    'expo-localization',
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 180, backgroundColor: BACKGROUND_COLOR },
    ],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: ACCENT_COLOR }],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Turfprint uses your location during a game to draw your heatmap and measure distance and sprints.',
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
      },
    ],
    ['expo-build-properties', { android: { minSdkVersion: 26 } }],
    [
      'react-native-maps',
      {
        iosGoogleMapsApiKey: requireSetting('GOOGLE_MAPS_IOS_API_KEY', process.env.GOOGLE_MAPS_IOS_API_KEY),
        androidGoogleMapsApiKey: requireSetting(
          'GOOGLE_MAPS_ANDROID_API_KEY',
          process.env.GOOGLE_MAPS_ANDROID_API_KEY,
        ),
      },
    ],
    [
      '@kingstinct/react-native-healthkit',
      {
        background: false,
        NSHealthShareUsageDescription:
          'Turfprint reads your football workouts, with their route, heart rate and calories, to show your heatmap and stats.',
        NSHealthUpdateUsageDescription: 'Turfprint saves the games you record on your watch as workouts.',
      },
    ],
    'react-native-health-connect',
    '@bacons/apple-targets',
    './plugins/withAsyncStorageSize',
  ],
};

export default config;
