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

const URL_SETTINGS = {
  EXPO_PUBLIC_TERMS_OF_USE_URL: process.env.EXPO_PUBLIC_TERMS_OF_USE_URL,
  EXPO_PUBLIC_PRIVACY_POLICY_URL: process.env.EXPO_PUBLIC_PRIVACY_POLICY_URL,
};

/** It includes the settings that only the bundle reads: without one, a build would succeed and crash at launch. */
const REQUIRED_SETTING_NAMES = [
  'EXPO_PUBLIC_FIREBASE_API_KEY',
  'EXPO_PUBLIC_FIREBASE_PROJECT_ID',
  'EXPO_PUBLIC_FIREBASE_APP_ID',
  ...Object.keys(URL_SETTINGS),
  'GOOGLE_MAPS_IOS_API_KEY',
  'GOOGLE_MAPS_ANDROID_API_KEY',
  'APPLE_TEAM_ID',
];

const missingSettingNames = REQUIRED_SETTING_NAMES.filter((name) => !process.env[name]);
if (missingSettingNames.length > 0) {
  throw new Error(`Missing environment variables: ${missingSettingNames.join(', ')}. See .env.example.`);
}
for (const [name, url] of Object.entries(URL_SETTINGS)) {
  if (!url?.startsWith('https://')) throw new Error(`${name} must start with https://, received "${url}".`);
}

const config: ExpoConfig = {
  name: 'Turfprint',
  slug: 'turfprint',
  version: '1.1.0',
  scheme: 'turfprint',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  backgroundColor: BACKGROUND_COLOR,
  icon: './assets/icon.png',
  extra: { eas: { projectId: process.env.EAS_PROJECT_ID || undefined } },
  ios: {
    bundleIdentifier: BUNDLE_IDENTIFIER,
    appleTeamId: process.env.APPLE_TEAM_ID,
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
    // Auto Backup would copy the tracks, heart rates and sign-in token to Google Drive.
    allowBackup: false,
    permissions: HEALTH_CONNECT_PERMISSIONS,
    blockedPermissions: [
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  plugins: [
    'expo-router',
    'expo-font',
    // The app is in English, and a mirrored layout would displace the mapper's handles and the charts' labels.
    ['expo-localization', { supportsRTL: false }],
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 180, backgroundColor: BACKGROUND_COLOR },
    ],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: ACCENT_COLOR }],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Your watch uses GPS during a game to draw your heatmap and measure distance and sprints. Your phone shows where you are while you map a pitch.',
        // expo-location links Core Motion, so the binary needs this text although the app never prompts.
        motionUsagePermission: "Turfprint doesn't read your phone's motion activity.",
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
      },
    ],
    ['expo-build-properties', { android: { minSdkVersion: 26 } }],
    [
      'react-native-maps',
      {
        iosGoogleMapsApiKey: process.env.GOOGLE_MAPS_IOS_API_KEY,
        androidGoogleMapsApiKey: process.env.GOOGLE_MAPS_ANDROID_API_KEY,
      },
    ],
    [
      '@kingstinct/react-native-healthkit',
      {
        background: false,
        NSHealthShareUsageDescription:
          'Turfprint reads your football workouts, with their route, heart rate and calories, and keeps them in your account to show your heatmap and stats.',
        NSHealthUpdateUsageDescription: 'Turfprint saves the games you record on your watch as workouts.',
      },
    ],
    '@bacons/apple-targets',
    './plugins/withAsyncStorageSize',
    ['./plugins/withHealthConnectPrivacyPolicy', { url: process.env.EXPO_PUBLIC_PRIVACY_POLICY_URL }],
  ],
};

export default config;
