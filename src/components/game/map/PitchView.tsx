import { StyleSheet, View } from 'react-native';
import { ReplayControls } from '@/components/replay/ReplayControls';
import { useReplayClock } from '@/components/replay/useReplayClock';
import { ListCard } from '@/components/ui/ListCard';
import { PillGroup } from '@/components/ui/Pill';
import type { MapOptions } from '@/hooks/game/useMapOptions';
import type { GameAnalysis } from '@/logic/analysis/analyzeRecording';
import type { Session } from '@/logic/session/session';
import { spacing } from '@/theme/tokens';
import { FULL_GAME_NAME, HALF_NAMES } from '../periodNames';
import { HeatLegend } from './HeatLegend';
import { getPitchLayers, type SprintPath } from './layers';
import { PitchCanvas } from './PitchCanvas';
import { SprintStepper } from './SprintStepper';
import { SummaryCard } from './SummaryCard';
import { SwapEndsButton } from './SwapEndsButton';

const PERIOD_OPTIONS = [
  { value: null, label: FULL_GAME_NAME },
  ...HALF_NAMES.map((label, value) => ({ value, label })),
];

interface PitchViewProps {
  session: Session;
  analysis: GameAnalysis;
  options: MapOptions;
}

export function PitchView({ session, analysis, options }: PitchViewProps) {
  const { periodIndex, showsSprints, sprintStartT, updateOptions } = options;
  const layers = getPitchLayers(analysis, periodIndex);
  const clock = useReplayClock(layers.playRanges);
  const sprintPaths = showsSprints ? layers.sprintPaths : [];
  const selectedPath = sprintPaths.find(({ sprint }) => sprint.startT === sprintStartT);

  function selectSprint(path: SprintPath | undefined): void {
    clock.getState().pause();
    updateOptions({ sprintStartT: path?.sprint.startT ?? null });
  }

  return (
    <>
      <PitchCanvas
        analysis={analysis}
        layers={{ ...layers, sprintPaths }}
        selectedPath={selectedPath}
        clock={clock}
        onTapSprint={selectSprint}
      />
      <HeatLegend>
        {analysis.pitch && <SwapEndsButton session={session} periodIndex={periodIndex} />}
      </HeatLegend>
      {analysis.periods.length > 1 && (
        <View style={styles.periodFilter}>
          <PillGroup
            label="Part of the game"
            options={PERIOD_OPTIONS}
            value={periodIndex}
            onChange={(value) => updateOptions({ periodIndex: value, sprintStartT: null })}
          />
        </View>
      )}
      <ListCard>
        {sprintPaths.length > 0 && (
          <SprintStepper
            analysis={analysis}
            paths={sprintPaths}
            selectedPath={selectedPath}
            onSelect={selectSprint}
          />
        )}
        <View style={styles.replay}>
          <ReplayControls clock={clock} originT={analysis.range.startT} />
        </View>
      </ListCard>
      <SummaryCard summary={layers.summary} />
    </>
  );
}

const styles = StyleSheet.create({
  periodFilter: { marginVertical: -spacing.xs },
  replay: { paddingVertical: spacing.sm },
});
