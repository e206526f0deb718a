import { setHours } from 'date-fns';
import { useEffect } from 'react';
import { useServices } from '@/hooks/useApp';
import { useNow } from '@/hooks/useNow';
import { usePermissionStatus } from '@/hooks/usePermissionStatus';
import { formatMonthName, getMonth, getMonthStart, offsetMonth } from '@/logic/recap/month';
import { findMonthSummary } from '@/logic/recap/monthSummary';
import type { LocalNotification } from '@/services/notifications/notifications';
import { useMonthSummaries } from './useMonthSummaries';

const DELIVERY_HOUR = 9;

function createRecapNotification(month: string): LocalNotification {
  return {
    id: `recap-${month}`,
    title: `Your ${formatMonthName(month)} recap is ready`,
    body: 'See your best game and your top stats.',
    path: `/recap/${month}`,
    deliverAt: setHours(getMonthStart(offsetMonth(month, 1)), DELIVERY_HOUR),
  };
}

/** Keeps a notification scheduled for the 1st of next month, for as long as this month has a ranked game. */
export function useRecapNotification(): void {
  const { notifications } = useServices();
  const { status: permissionStatus } = usePermissionStatus('notifications');
  const month = getMonth(useNow());
  const summaries = useMonthSummaries();
  const hasGames = summaries && findMonthSummary(summaries, month) !== null;

  // Scheduling does nothing without the permission, so a change of `permissionStatus` repeats it.
  useEffect(() => {
    if (hasGames === null) return;
    const notification = createRecapNotification(month);
    const update = hasGames
      ? notifications.scheduleNotification(notification)
      : notifications.cancelNotification(notification.id);
    // The next launch repeats a failed update.
    update.catch(() => undefined);
  }, [notifications, month, hasGames, permissionStatus]);
}
