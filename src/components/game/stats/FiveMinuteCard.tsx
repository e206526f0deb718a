import { BarChart } from '@/components/charts/BarChart';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { useUnits } from '@/hooks/useAccount';
import type { GameAnalysis } from '@/logic/analysis/analyzeRecording';
import { formatLength, joinMeasurement } from '@/logic/format/measurement';
import { computeFiveMinuteBlocks, type HalfComparison } from '@/logic/movement/movement';
import type { TimeRange } from '@/logic/recording/timeRange';
import { createGameAxis, getGameMinute } from '../gameClock';

function PaceChange({ ratio }: { ratio: number }) {
  const percent = Math.round(ratio * 100);
  const changeText = `${percent < 0 ? '−' : '+'}${Math.abs(percent)}%`;
  return (
    <AppText variant="caption" color="textSecondary">
      {'2nd half '}
      <AppText variant="caption" color={percent < 0 ? 'negative' : 'positive'}>
        {percent === 0 ? 'level' : changeText}
      </AppText>
    </AppText>
  );
}

interface FiveMinuteCardProps {
  analysis: GameAnalysis;
  halves: HalfComparison;
  /** The rolling five minutes with the greatest distance. The block that contains its midpoint is highlighted. */
  peakWindow: TimeRange | null;
}

/** Renders nothing for a game of one block. */
export function FiveMinuteCard({ analysis, halves, peakWindow }: FiveMinuteCardProps) {
  const units = useUnits();
  const blocks = computeFiveMinuteBlocks(analysis);
  const points = blocks.map(({ startT, endT, distanceM }) => ({
    value: distanceM,
    valueText: joinMeasurement(formatLength(distanceM, units)),
    label: `${getGameMinute(analysis, startT)}–${getGameMinute(analysis, endT)}'`,
  }));
  if (points.length < 2) return null;
  const peakIndex = peakWindow
    ? blocks.findIndex(({ endT }) => endT > (peakWindow.startT + peakWindow.endT) / 2)
    : undefined;
  return (
    <Card
      title="Every five minutes"
      accessory={halves.paceChangeRatio !== null && <PaceChange ratio={halves.paceChangeRatio} />}
    >
      <BarChart
        label={`Distance in each five minutes: ${points.map(({ valueText }) => valueText).join(', ')}.`}
        points={points}
        highlightedIndex={peakIndex}
        axis={createGameAxis(analysis)}
      />
    </Card>
  );
}
