import { addHours } from 'date-fns';
import { getMonth, getMonthStart, offsetMonth } from '@/logic/recap/month';

export function getPastMonth(monthCount: number): string {
  return offsetMonth(getMonth(new Date()), -monthCount);
}

/** Returns noon of `day` in `month`, in the local time zone. */
export function getGameStart(month: string, day = 10): string {
  return addHours(getMonthStart(month), 24 * (day - 1) + 12).toISOString();
}
