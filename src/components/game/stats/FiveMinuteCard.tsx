import { BarChart } from '@/components/charts/BarChart';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { useUnits } from '@/hooks/useAccount';
import type { GameAnalysis } from '@/logic/analysis/analyzeRecording';
import { formatLength, joinMeasurement } from '@/logic/format/measurement';
import { computeFiveMinuteBlocks, type HalfComparison } from '@/logic/movement/movement';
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

/** Renders nothing for a game of one block. */
export function FiveMinuteCard({ analysis, halves }: { analysis: GameAnalysis; halves: HalfComparison }) {
  const units = useUnits();
  const points = computeFiveMinuteBlocks(analysis).map(({ startT, endT, distanceM }) => ({
    value: distanceM,
    valueText: joinMeasurement(formatLength(distanceM, units)),
    label: `${getGameMinute(analysis, startT)}–${getGameMinute(analysis, endT)}'`,
  }));
  if (points.length < 2) return null;
  const distancesM = points.map(({ value }) => value);
  return (
    <Card
      title="Every five minutes"
      accessory={halves.paceChangeRatio !== null && <PaceChange ratio={halves.paceChangeRatio} />}
    >
      <BarChart
        label={`Distance in each five minutes: ${points.map(({ valueText }) => valueText).join(', ')}.`}
        points={points}
        highlightedIndex={distancesM.indexOf(Math.max(...distancesM))}
        axis={createGameAxis(analysis)}
      />
    </Card>
  );
}
