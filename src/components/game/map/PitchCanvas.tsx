import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { getTurfFrame } from '@/components/replay/getTurfFrame';
import type { ReplayClock } from '@/components/replay/replayClock';
import { ReplayMarkers } from '@/components/replay/ReplayMarkers';
import { TurfOverlay } from '@/components/replay/TurfOverlay';
import { TurfView } from '@/components/turf/TurfView';
import type { GameAnalysis } from '@/logic/analysis/analyzeRecording';
import { turfColors } from '@/theme/tokens';
import { formatSprintCount } from '../formatSprint';
import { AveragePositionLegend, AveragePositionMarker } from './AveragePosition';
import { findNearestPath } from './findNearestPath';
import type { getPitchLayers, SprintPath } from './layers';
import { SprintCallout } from './SprintCallout';
import { SprintLines } from './SprintLines';
import { TurfTapArea } from './TurfTapArea';

/** Equals that of `HeatmapThumbnail`, which is the placeholder while the track loads. */
const ASPECT_RATIO = 3 / 2;
const THIRD_NAMES = ['in defence', 'in midfield', 'in attack'];
const CHANNEL_NAMES = ['on the left', 'in the centre', 'on the right'];

interface PitchCanvasProps {
  analysis: GameAnalysis;
  layers: Pick<ReturnType<typeof getPitchLayers>, 'contours' | 'averagePosition' | 'sprintPaths'>;
  selectedPath?: SprintPath;
  clock: ReplayClock;
  /** `path` is undefined for a tap away from every sprint. */
  onTapSprint(path: SprintPath | undefined): void;
}

function describePitch(analysis: GameAnalysis, { averagePosition, sprintPaths }: PitchCanvasProps['layers']) {
  const { pitch, frame } = analysis;
  const sprintText =
    sprintPaths.length > 0 ? ` with ${formatSprintCount(analysis, sprintPaths.length).toLowerCase()}` : '';
  if (!pitch || !averagePosition) return `Heatmap of where you played${sprintText}.`;
  const selectName = (names: string[], fraction: number) =>
    names[Number(fraction >= 1 / 3) + Number(fraction >= 2 / 3)];
  const third = selectName(THIRD_NAMES, averagePosition[0] / frame.width);
  const channel = selectName(CHANNEL_NAMES, averagePosition[1] / frame.height);
  return `Pitch heatmap${sprintText}. Your average position was ${third}, ${channel}.`;
}

/** The heatmap on the pitch or on unmarked turf, with the sprints, the average position and the replay. */
export function PitchCanvas({ analysis, layers, selectedPath, clock, onTapSprint }: PitchCanvasProps) {
  const isPlaying = useStore(clock, (state) => state.isPlaying);
  const isReplayInProgress = useStore(clock, ({ t, startT, endT }) => t > startT && t < endT);
  const area = { frame: getTurfFrame(analysis), aspectRatio: ASPECT_RATIO };
  const unitM = area.frame.width / 100;
  const isHeatmapDimmed = isReplayInProgress || selectedPath !== undefined;
  const averagePosition = isHeatmapDimmed ? null : layers.averagePosition;

  return (
    <TurfTapArea
      {...area}
      onTap={(point, touchRadiusM) => onTapSprint(findNearestPath(layers.sprintPaths, point, touchRadiusM))}
    >
      <TurfView {...area} label={describePitch(analysis, layers)} contours={layers.contours} />
      {isHeatmapDimmed && <View style={styles.scrim} />}
      {averagePosition && <AveragePositionLegend position={averagePosition} frame={area.frame} />}
      {!isPlaying && (
        <TurfOverlay {...area}>
          <SprintLines paths={layers.sprintPaths} selectedPath={selectedPath} unitM={unitM} />
          {averagePosition && <AveragePositionMarker position={averagePosition} unit={unitM} />}
        </TurfOverlay>
      )}
      {selectedPath && !isPlaying && <SprintCallout analysis={analysis} path={selectedPath} />}
      {isReplayInProgress && (
        <ReplayMarkers
          {...area}
          clock={clock}
          players={[{ id: 'player', view: analysis, color: turfColors.player }]}
        />
      )}
    </TurfTapArea>
  );
}

const styles = StyleSheet.create({
  scrim: { position: 'absolute', inset: 0, opacity: 0.3, backgroundColor: turfColors.turf },
});
