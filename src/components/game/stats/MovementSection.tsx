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
  const { halves, bandDistancesM, hardest } = useMemo(
    () => ({
      halves: compareHalves(analysis),
      bandDistancesM: computeSpeedBandDistancesM(analysis),
      hardest: findHardestFiveMinutes(analysis),
    }),
    [analysis],
  );
  return (
    <>
      <FiveMinuteCard analysis={analysis} halves={halves} />
      <PaceCard distancesM={bandDistancesM} />
      {hardest && (
        <HighlightCard
          icon={Flame}
          color="accent"
          title={`${joinMeasurement(formatLength(hardest.distanceM, units))} in five minutes`}
          description={`Your hardest spell, from ${formatGameClock(analysis, hardest.startT)}`}
        />
      )}
      <HalvesCard halves={halves} />
      <SprintListCard analysis={analysis} onShowSprint={onShowSprint} />
    </>
  );
}
