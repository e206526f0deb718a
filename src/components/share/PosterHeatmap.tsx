import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { getPitchLayers } from '@/components/game/map/layers';
import { SprintLines } from '@/components/game/map/SprintLines';
import { getTurfFrame } from '@/components/replay/getTurfFrame';
import { TurfView } from '@/components/turf/TurfView';
import type { GameAnalysis } from '@/logic/analysis/analyzeRecording';
import { computeThumbnailContours } from '@/logic/heatmap/thumbnailContours';
import type { Thumbnail } from '@/logic/session/sessionStats';
import { POSTER_TURF_ASPECT_RATIO, PosterFrame } from './PosterFrame';

const MAX_SPRINT_COUNT = 5;

/** The heatmap is drawn from `analysis`, or from `thumbnail` while the track is not stored on the phone. */
export interface HeatmapSource {
  thumbnail: Thumbnail;
  analysis: GameAnalysis | null;
}

function createLayers({ thumbnail, analysis }: HeatmapSource) {
  if (!analysis) {
    const contours = computeThumbnailContours(thumbnail);
    const frame = { width: contours.width, height: contours.height, isPitch: thumbnail.pitchSize !== null };
    return { frame, contours, sprintPaths: [] };
  }
  const { contours, sprintPaths } = getPitchLayers(analysis);
  const longestPaths = [...sprintPaths].sort(
    (first, second) => second.sprint.distanceM - first.sprint.distanceM,
  );
  return { frame: getTurfFrame(analysis), contours, sprintPaths: longestPaths.slice(0, MAX_SPRINT_COUNT) };
}

/** A game's heatmap and longest sprints, as wide as its parent. */
export function PosterHeatmap({ thumbnail, analysis, isRotated }: HeatmapSource & { isRotated?: boolean }) {
  const { frame, contours, sprintPaths } = useMemo(
    () => createLayers({ thumbnail, analysis }),
    [thumbnail, analysis],
  );
  return (
    <View style={isRotated && styles.rotated}>
      <PosterFrame>
        <TurfView
          label="Heatmap of where you played"
          frame={frame}
          contours={contours}
          aspectRatio={POSTER_TURF_ASPECT_RATIO}
        >
          <SprintLines paths={sprintPaths} unitM={frame.width / 100} />
        </TurfView>
      </PosterFrame>
    </View>
  );
}

const styles = StyleSheet.create({ rotated: { transform: [{ rotate: '-3deg' }] } });
