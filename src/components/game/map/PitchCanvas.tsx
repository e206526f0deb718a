import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { Circle } from 'react-native-svg';
import { useStore } from 'zustand';
import { getTurfFrame } from '@/components/replay/getTurfFrame';
import type { ReplayClock } from '@/components/replay/replayClock';
import { ReplayMarkers } from '@/components/replay/ReplayMarkers';
import { TurfOverlay } from '@/components/replay/TurfOverlay';
import { getTurfViewBox } from '@/components/turf/turfScene';
import { TurfView } from '@/components/turf/TurfView';
import type { GameAnalysis } from '@/logic/analysis/analyzeRecording';
import { formatCount } from '@/logic/format/measurement';
import type { Point } from '@/logic/geo/projection';
import { MIN_TARGET_SIZE, radius, turfColors } from '@/theme/tokens';
import { findNearestPath } from './findNearestPath';
import type { getPitchLayers, SprintPath } from './layers';
import { SprintCallout } from './SprintCallout';
import { SprintLines } from './SprintLines';

/** Equals that of `HeatmapThumbnail`, which stands in while the track loads. */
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

function describePitch(
  { pitch, frame }: GameAnalysis,
  { averagePosition, sprintPaths }: PitchCanvasProps['layers'],
) {
  const sprintText = sprintPaths.length > 0 ? ` with ${formatCount(sprintPaths.length, 'sprint')}` : '';
  if (!pitch || !averagePosition) return `Heatmap of where you played${sprintText}.`;
  const selectName = (names: string[], fraction: number) =>
    names[Number(fraction >= 1 / 3) + Number(fraction >= 2 / 3)];
  const third = selectName(THIRD_NAMES, averagePosition[0] / frame.width);
  const channel = selectName(CHANNEL_NAMES, averagePosition[1] / frame.height);
  return `Pitch heatmap${sprintText}. Your average position was ${third}, ${channel}.`;
}

function AveragePositionMarker({ position: [cx, cy], unitM }: { position: Point; unitM: number }) {
  return (
    <>
      <Circle
        cx={cx}
        cy={cy}
        r={2.1 * unitM}
        fill={turfColors.turf}
        stroke={turfColors.line}
        strokeWidth={0.5 * unitM}
      />
      <Circle cx={cx} cy={cy} r={0.9 * unitM} fill={turfColors.player} />
    </>
  );
}

/** The heatmap on the pitch or on unmarked turf, with the sprints, the average position and the replay. */
export function PitchCanvas({ analysis, layers, selectedPath, clock, onTapSprint }: PitchCanvasProps) {
  const [viewWidth, setViewWidth] = useState(1);
  const isPlaying = useStore(clock, (state) => state.isPlaying);
  const hasReplayStarted = useStore(clock, ({ t, startT }) => t > startT);
  const area = { frame: getTurfFrame(analysis), aspectRatio: ASPECT_RATIO };
  const viewBox = getTurfViewBox(area.frame, ASPECT_RATIO);
  const unitM = area.frame.width / 100;

  const tapGesture = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(MIN_TARGET_SIZE / 4)
    .onStart(({ x, y }) => {
      const metersPerPoint = viewBox.width / viewWidth;
      const point: Point = [viewBox.x + x * metersPerPoint, viewBox.y + y * metersPerPoint];
      onTapSprint(findNearestPath(layers.sprintPaths, point, (MIN_TARGET_SIZE / 2) * metersPerPoint));
    });

  return (
    <GestureDetector gesture={tapGesture}>
      <View
        collapsable={false}
        onLayout={(event) => setViewWidth(event.nativeEvent.layout.width)}
        style={styles.canvas}
      >
        <TurfView {...area} label={describePitch(analysis, layers)} contours={layers.contours} />
        {(isPlaying || selectedPath) && <View style={styles.scrim} />}
        {!isPlaying && (
          <TurfOverlay {...area}>
            <SprintLines paths={layers.sprintPaths} selectedPath={selectedPath} unitM={unitM} />
            {layers.averagePosition && !selectedPath && (
              <AveragePositionMarker position={layers.averagePosition} unitM={unitM} />
            )}
          </TurfOverlay>
        )}
        {selectedPath && !isPlaying && <SprintCallout analysis={analysis} path={selectedPath} />}
        {hasReplayStarted && (
          <ReplayMarkers
            {...area}
            clock={clock}
            players={[{ id: 'player', view: analysis, color: turfColors.player }]}
          />
        )}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  canvas: { overflow: 'hidden', borderRadius: radius.picture },
  scrim: { position: 'absolute', inset: 0, opacity: 0.3, backgroundColor: turfColors.turf },
});
