import { router } from 'expo-router';
import { useEffect } from 'react';
import { useServices } from './useApp';

export function useNotificationRouting(): void {
  const { notifications } = useServices();
  useEffect(() => notifications.subscribeToTaps((path) => router.navigate(path)), [notifications]);
}
