/** The settings of .env.example, with values that build but reach no service. */
export const PLACEHOLDER_BUILD_ENVIRONMENT = {
  CI: '1',
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_PUBLIC_FIREBASE_API_KEY: 'firebase-api-key',
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: 'demo-turfprint',
  EXPO_PUBLIC_FIREBASE_APP_ID: 'firebase-app-id',
  EXPO_PUBLIC_TERMS_OF_USE_URL: 'https://turfprint.example/terms',
  EXPO_PUBLIC_PRIVACY_POLICY_URL: 'https://turfprint.example/privacy',
  APPLE_TEAM_ID: 'TEAMID0000',
  GOOGLE_MAPS_IOS_API_KEY: 'ios-maps-key',
  GOOGLE_MAPS_ANDROID_API_KEY: 'android-maps-key',
};
