/** The settings of .env.example, with values that build but reach no service. */
export const PLACEHOLDER_BUILD_ENVIRONMENT = {
  CI: '1',
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  APPLE_TEAM_ID: 'TEAMID0000',
  GOOGLE_MAPS_IOS_API_KEY: 'ios-maps-key',
  GOOGLE_MAPS_ANDROID_API_KEY: 'android-maps-key',
};
