import { formatDistance, formatSpeed, joinMeasurement } from '@/logic/format/measurement';
import { formatDuration } from '@/logic/format/time';
import type { Units } from '@/logic/profile/profile';
import type { Session } from '@/logic/session/session';
import type { Account } from '../accountState';

function formatNotificationBody({ stats }: Session, units: Units): string {
  const duration = formatDuration(stats.durationSec);
  if (stats.distanceM === 0) return `You played for ${duration}.`;
  const distance = joinMeasurement(formatDistance(stats.distanceM, units));
  const topSpeed = joinMeasurement(formatSpeed(stats.peakSpeedMps, units));
  return `${distance} in ${duration}, top speed ${topSpeed}.`;
}

export function notifyGameReady(account: Account, session: Session): Promise<void> {
  return account.services.notifications.scheduleNotification({
    id: `game-ready-${session.id}`,
    title: 'Your game is ready',
    body: formatNotificationBody(session, account.profileStore.getState().profile.units),
    path: `/game/${session.id}`,
  });
}
