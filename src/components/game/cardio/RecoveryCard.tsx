import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import { useMemo } from 'react';
import type { GameAnalysis } from '@/logic/analysis/analyzeRecording';
import { computeHeartRateRecovery } from '@/logic/cardio/heartRateSeries';
import { formatGameClock } from '../gameClock';
import { HighlightCard } from '../HighlightCard';

/** Renders nothing when the heart rate never fell from near its peak. */
export function RecoveryCard({ analysis }: { analysis: GameAnalysis }) {
  const recovery = useMemo(() => computeHeartRateRecovery(analysis), [analysis]);
  if (!recovery) return null;
  const { dropBpm, fromBpm, toBpm, t } = recovery;
  return (
    <HighlightCard
      icon={HeartPulse}
      color="positive"
      title={`Down ${dropBpm} bpm in a minute`}
      description={`Your best recovery: ${fromBpm} to ${toBpm}, at ${formatGameClock(analysis, t)}`}
    />
  );
}
