import { format, isSameDay, isSameYear, subDays } from 'date-fns';
import { MIN_RANKED_DURATION_SEC } from '@/logic/ranking/ranking';

/** Rounds down below `MIN_RANKED_DURATION_SEC`, so that a game too short to be ranked never reads as long enough. */
export function roundToMinutes(durationSec: number): number {
  const totalSeconds = Math.round(durationSec);
  return totalSeconds < MIN_RANKED_DURATION_SEC
    ? Math.floor(totalSeconds / 60)
    : Math.round(totalSeconds / 60);
}

/** Returns, for example, "45 s", "42 min" or "1 h 37 min". */
export function formatDuration(durationSec: number): string {
  const totalSeconds = Math.round(durationSec);
  if (totalSeconds < 60) return `${totalSeconds} s`;
  const totalMinutes = roundToMinutes(durationSec);
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}

/** Returns minutes and seconds as a match clock shows them, for example "4:05" or "97:30". */
export function formatClock(durationSec: number): string {
  const totalSeconds = Math.round(durationSec);
  return `${Math.floor(totalSeconds / 60)}:${String(totalSeconds % 60).padStart(2, '0')}`;
}

/** Returns, for example, "Sun 6 Sep", with the year when it is not the year of `now`. */
export function formatGameDate(startedAt: string, now: Date = new Date()): string {
  return format(startedAt, isSameYear(startedAt, now) ? 'EEE d MMM' : 'EEE d MMM yyyy');
}

/** Returns "Today, 10:00", "Yesterday, 10:00" or the result of `formatGameDate`. */
export function formatRelativeGameDate(startedAt: string, now: Date = new Date()): string {
  if (isSameDay(startedAt, now)) return `Today, ${format(startedAt, 'HH:mm')}`;
  if (isSameDay(startedAt, subDays(now, 1))) return `Yesterday, ${format(startedAt, 'HH:mm')}`;
  return formatGameDate(startedAt, now);
}
