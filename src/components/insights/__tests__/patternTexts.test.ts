import type { WeeklyActivity } from '@/logic/insights/weeklyActivity';
import { describeCurrentWeek } from '../patternTexts';

function buildActivity(metric: WeeklyActivity['metric'], value: number, usualValue: number): WeeklyActivity {
  return { metric, weeks: [{ startMs: 0, gameCount: 1, value }], usualValue };
}

test.each([
  ['distanceM', 9940, 17_260, '7.4 km to go'],
  ['distanceM', 10_060, 10_040, '0.1 km ahead'],
  ['distanceM', 10_040, 9960, 'As usual'],
  ['durationSec', 1001 * 60, 90 * 60, '911 min ahead'],
] as const)(
  'the badge for %s %d against %d is the difference of the rounded figures',
  (metric, value, usualValue, expectedLabel) => {
    expect(describeCurrentWeek(buildActivity(metric, value, usualValue), 'km').badge?.label).toBe(
      expectedLabel,
    );
  },
);
