import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';

/** Confirms a committed change. A device without a haptic engine rejects, which needs no handling. */
export function playCommitHaptic(): void {
  notificationAsync(NotificationFeedbackType.Success).catch(() => undefined);
}
