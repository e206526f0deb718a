import { Linking } from 'react-native';

/** Health permissions are in the Health app, not on the app's page in Settings. */
export function openHealthSettings(): Promise<void> {
  return Linking.openURL('x-apple-health://');
}
