import { getHeadlineStats } from '@/components/home/headlineStats';
import type { CardioStats } from '@/logic/cardio/cardioStats';
import { formatInteger } from '@/logic/format/measurement';
import { roundToMinutes } from '@/logic/format/time';
import type { Units } from '@/logic/profile/profile';
import type { SessionStats } from '@/logic/session/sessionStats';
import type { PosterStatValue } from './posterStatValue';

/** Returns the figures of a summary card in order of importance. A figure that was not recorded is omitted. */
export function getGameCardStats(stats: SessionStats, cardio: CardioStats, units: Units): PosterStatValue[] {
  const headlineStats = getHeadlineStats(stats, units);
  const otherStats = [
    { label: 'Played', amount: roundToMinutes(stats.durationSec), unit: 'min' },
    { label: 'Effort', amount: cardio.effortScore, unit: '/ 100' },
    { label: 'Avg heart rate', amount: stats.avgHr, unit: 'bpm' },
    {
      label: cardio.areCaloriesEstimated ? 'Est. calories' : 'Calories',
      amount: cardio.calories,
      unit: 'kcal',
    },
  ].flatMap(({ label, amount, unit }) =>
    amount === null || headlineStats.some((stat) => stat.label === label)
      ? []
      : [{ label, value: formatInteger(amount), unit }],
  );
  return [...headlineStats, ...otherStats];
}
