import { View } from 'react-native';
import type { CardFormat } from './cardFormat';
import { POSTER_TURF_ASPECT_RATIO } from './PosterFrame';
import { type HeatmapSource, PosterHeatmap } from './PosterHeatmap';
import { createPosterStylesHook } from './posterScale';
import { PosterStatRow } from './PosterStat';
import type { PosterStatValue } from './posterStatValue';
import { PosterTitle } from './PosterTitle';

interface HeatmapPosterProps {
  format: CardFormat;
  title: string;
  /** In order of importance. */
  stats: PosterStatValue[];
  heatmap: HeatmapSource;
}

/** In the story format, the pitch is in portrait orientation, with the attack at the top. */
export function HeatmapPoster({ format, title, stats, heatmap }: HeatmapPosterProps) {
  const styles = useStyles();
  const isSquare = format === 'square';
  return (
    <>
      <PosterTitle format={format} title={title} />
      <View style={styles.pitchArea}>
        <View style={isSquare ? styles.landscapeBox : styles.portraitBox}>
          <View style={!isSquare && styles.portraitPitch}>
            <PosterHeatmap {...heatmap} />
          </View>
        </View>
      </View>
      <PosterStatRow stats={stats.slice(0, 3)} size={isSquare ? 20 : 28} />
    </>
  );
}

const useStyles = createPosterStylesHook({
  pitchArea: { flex: 1, alignItems: 'center' },
  landscapeBox: { flex: 1, aspectRatio: POSTER_TURF_ASPECT_RATIO },
  portraitBox: {
    flex: 1,
    aspectRatio: 1 / POSTER_TURF_ASPECT_RATIO,
    alignItems: 'center',
    justifyContent: 'center',
  },
  portraitPitch: { width: `${100 * POSTER_TURF_ASPECT_RATIO}%`, transform: [{ rotate: '-90deg' }] },
});
