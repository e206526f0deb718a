import { useMemo } from 'react';
import { View } from 'react-native';
import { getPitchLayers } from '@/components/game/map/layers';
import { SprintLines } from '@/components/game/map/SprintLines';
import { getTurfFrame } from '@/components/replay/getTurfFrame';
import { TurfView } from '@/components/turf/TurfView';
import type { GameAnalysis } from '@/logic/analysis/analyzeRecording';
import { computeThumbnailContours } from '@/logic/heatmap/thumbnailContours';
import type { Thumbnail } from '@/logic/session/sessionStats';
import { darkColors, radius } from '@/theme/tokens';
import { createPosterStylesHook } from './posterScale';

export const HEATMAP_ASPECT_RATIO = 3 / 2;
const MAX_SPRINT_COUNT = 5;

/** The heatmap is drawn from `analysis`, or from `thumbnail` while the phone does not hold the track. */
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
export function PosterHeatmap({ thumbnail, analysis, isTilted }: HeatmapSource & { isTilted?: boolean }) {
  const styles = useStyles();
  const { frame, contours, sprintPaths } = useMemo(
    () => createLayers({ thumbnail, analysis }),
    [thumbnail, analysis],
  );
  return (
    <View style={isTilted && styles.tilt}>
      <View style={styles.frame}>
        <TurfView
          label="Heatmap of where you played"
          frame={frame}
          contours={contours}
          aspectRatio={HEATMAP_ASPECT_RATIO}
          style={styles.turf}
        >
          <SprintLines paths={sprintPaths} unitM={frame.width / 100} />
        </TurfView>
      </View>
    </View>
  );
}

const useStyles = createPosterStylesHook({
  frame: { overflow: 'hidden', borderRadius: radius.picture, borderWidth: 1, borderColor: darkColors.border },
  tilt: { transform: [{ rotate: '-3deg' }] },
  turf: { borderRadius: 0 },
});
