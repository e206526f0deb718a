import { interpolateRgb } from 'd3-interpolate';
import { useMemo } from 'react';
import { LineChart } from '@/components/charts/LineChart';
import type { GameAnalysis } from '@/logic/analysis/analyzeRecording';
import { getHrZoneLowerBounds } from '@/logic/cardio/cardioStats';
import { computeHeartRateSeries } from '@/logic/cardio/heartRateSeries';
import { useTheme } from '@/theme/theme';
import { intensityColors } from '@/theme/tokens';
import { createGameAxis, formatGameClock } from '../gameClock';

const PLOT_HEIGHT = 150;
/** The plot, the tooltip's row above it and the axis labels below it. */
export const HEART_RATE_CHART_HEIGHT = PLOT_HEIGHT + 39;
const MIN_SPAN_BPM = 40;
/** A thin line in the zone colours is too faint on a light card. */
const DARKENING_RATIOS = { dark: 0, light: 0.3 };

/** The heart rate through the game, in the colour of its zone. */
export function HeartRateChart({ analysis, maxHrSetting }: { analysis: GameAnalysis; maxHrSetting: number }) {
  const { colors, scheme } = useTheme();
  const points = useMemo(
    () =>
      computeHeartRateSeries(analysis).map(({ startT, bpm }) => ({
        value: bpm,
        valueText: bpm === null ? 'No heart rate' : `${bpm} bpm`,
        label: formatGameClock(analysis, startT),
      })),
    [analysis],
  );
  const lowerBounds = getHrZoneLowerBounds(maxHrSetting);
  const halfZoneBpm = (lowerBounds[1] - lowerBounds[0]) / 2;
  const { avgHr, maxHr } = analysis.stats;
  return (
    <LineChart
      label={`Heart rate through the game: average ${avgHr} bpm, max ${maxHr} bpm.`}
      points={points}
      color={colors.textPrimary}
      colorStops={lowerBounds.map((bpm, index) => ({
        value: bpm + halfZoneBpm,
        color: interpolateRgb(intensityColors[index], colors.textPrimary)(DARKENING_RATIOS[scheme]),
      }))}
      minValueSpan={MIN_SPAN_BPM}
      axis={createGameAxis(analysis)}
      height={PLOT_HEIGHT}
    />
  );
}
