import { openHealthConnectSettings } from 'react-native-health-connect';

export async function openHealthSettings(): Promise<void> {
  openHealthConnectSettings();
}
