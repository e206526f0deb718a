import Flame from 'lucide-react-native/icons/flame';
import { useMemo } from 'react';
import { useUnits } from '@/hooks/useAccount';
import type { GameAnalysis } from '@/logic/analysis/analyzeRecording';
import { formatLength, joinMeasurement } from '@/logic/format/measurement';
import { compareHalves, computeSpeedBandDistancesM, findHardestFiveMinutes } from '@/logic/movement/movement';
import type { Sprint } from '@/logic/session/sessionStats';
import { formatGameClock } from '../gameClock';
import { HighlightCard } from '../HighlightCard';
import { FiveMinuteCard } from './FiveMinuteCard';
import { HalvesCard } from './HalvesCard';
import { PaceCard } from './PaceCard';
import { SprintListCard } from './SprintListCard';

interface MovementSectionProps {
  analysis: GameAnalysis;
  onShowSprint(sprint: Sprint): void;
}

export function MovementSection({ analysis, onShowSprint }: MovementSectionProps) {
  const units = useUnits();
  const { halves, bandDistancesM, peakWindow } = useMemo(
    () => ({
      halves: compareHalves(analysis),
      bandDistancesM: computeSpeedBandDistancesM(analysis),
      peakWindow: findHardestFiveMinutes(analysis),
    }),
    [analysis],
  );
  return (
    <>
      <FiveMinuteCard analysis={analysis} halves={halves} peakWindow={peakWindow} />
      {peakWindow && (
        <HighlightCard
          icon={Flame}
          color="accent"
          title={`${joinMeasurement(formatLength(peakWindow.distanceM, units))} in five minutes`}
          description={`Your hardest spell: ${formatGameClock(analysis, peakWindow.startT)} to ${formatGameClock(analysis, peakWindow.endT)}`}
        />
      )}
      <PaceCard distancesM={bandDistancesM} totalM={analysis.stats.distanceM} />
      <HalvesCard halves={halves} />
      <SprintListCard analysis={analysis} onShowSprint={onShowSprint} />
    </>
  );
}
