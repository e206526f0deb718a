import { preventLineBreaks } from '@/logic/format/details';
import { joinMeasurement, type Measurement, parseFormattedNumber } from '@/logic/format/measurement';
import { formatGameDate } from '@/logic/format/time';
import type { Pattern } from '@/logic/insights/patterns';
import type { WeeklyActivity } from '@/logic/insights/weeklyActivity';
import type { Units } from '@/logic/profile/profile';
import { describeChange, LEVEL_DEVIATIONS } from '@/logic/read/candidate';
import { PACE_DEVIATION_RATIO } from '@/logic/read/historyCandidates';
import { HALF_PACE_DEVIATION_RATIO } from '@/logic/read/inGameCandidates';
import { formatDistancePerMinute, formatWeekValue } from './insightFormats';

const SIGNS = { up: '+', down: '−' };
const CHANGE_COLORS = { up: 'positive', down: 'negative', level: 'textSecondary' } as const;

export interface PatternText {
  title: string;
  figure: Measurement;
  badge: { label: string; color: 'positive' | 'negative' | 'textSecondary' } | null;
  description: string;
}

export function describeDistancePerMinute({ game, value, usualValue }: Pattern, units: Units): PatternText {
  const text = { title: 'Distance per minute', figure: formatDistancePerMinute(value, units) };
  const dateText = `On ${formatGameDate(game.startedAt)}${game.stats.periods.length > 1 ? ', without half-time' : ''}.`;
  if (!usualValue) {
    return { ...text, badge: null, description: `${dateText} A few more games and we'll know your usual.` };
  }
  const usualText = preventLineBreaks(joinMeasurement(formatDistancePerMinute(usualValue, units)));
  const { direction, changePercent } = describeChange(
    value / usualValue - 1,
    LEVEL_DEVIATIONS * PACE_DEVIATION_RATIO,
  );
  return {
    ...text,
    badge: {
      label: direction === 'level' ? 'As usual' : `${SIGNS[direction]}${changePercent}% on usual`,
      color: CHANGE_COLORS[direction],
    },
    description: `${dateText} Your usual is ${usualText}.`,
  };
}

const describeHalfChange = (ratio: number) =>
  describeChange(ratio, LEVEL_DEVIATIONS * HALF_PACE_DEVIATION_RATIO);

function describeUsualSecondHalf(usualRatio: number | null): string {
  if (usualRatio === null) return '';
  const { direction, changePercent } = describeHalfChange(usualRatio);
  if (direction === 'level') return ' You usually hold your pace.';
  return ` You usually ${direction === 'up' ? 'pick up' : 'fade'} by ${changePercent}%.`;
}

export function describeSecondHalf({ game, value, usualValue }: Pattern): PatternText {
  const { direction, changePercent } = describeHalfChange(value);
  const sign = changePercent === 0 ? '' : SIGNS[value > 0 ? 'up' : 'down'];
  return {
    title: 'Second half',
    figure: { value: `${sign}${changePercent}`, unit: '%' },
    badge: {
      label: { up: 'Finished stronger', down: 'Faded', level: 'Held your pace' }[direction],
      color: CHANGE_COLORS[direction],
    },
    description: `Pace against your first half on ${formatGameDate(game.startedAt)}.${describeUsualSecondHalf(usualValue)}`,
  };
}

/** Subtracts the rounded values, so that the difference agrees with the two figures on screen. */
function subtractMeasurements(minuend: Measurement, subtrahend: Measurement): number {
  return Number((parseFormattedNumber(minuend.value) - parseFormattedNumber(subtrahend.value)).toFixed(1));
}

/** The week is not over, so a value below the usual is stated as what is left and not as a loss. */
export function describeCurrentWeek(activity: WeeklyActivity, units: Units): PatternText {
  const { weeks, usualValue } = activity;
  const { value } = weeks[weeks.length - 1];
  const formatValue = (weekValue: number) => formatWeekValue(activity, weekValue, units);
  const text = { title: 'This week', figure: formatValue(value) };
  if (usualValue === null) {
    return { ...text, badge: null, description: "A few more weeks of games and we'll know your usual week." };
  }
  const usualFigure = formatValue(usualValue);
  const description = `Your usual week is ${joinMeasurement(usualFigure)}.`;
  const difference = subtractMeasurements(text.figure, usualFigure);
  if (difference === 0) {
    return { ...text, description, badge: { label: 'As usual', color: 'textSecondary' } };
  }
  const isAhead = difference > 0;
  const label = `${Math.abs(difference)} ${usualFigure.unit} ${isAhead ? 'ahead' : 'to go'}`;
  return { ...text, description, badge: { label, color: isAhead ? 'positive' : 'textSecondary' } };
}
