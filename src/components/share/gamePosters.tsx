import { View } from 'react-native';
import type { CardFormat } from './cardFormat';
import { HEATMAP_ASPECT_RATIO, type HeatmapSource, PosterHeatmap } from './PosterHeatmap';
import { createPosterStylesHook, usePosterScale } from './posterScale';
import { PosterStat, PosterStatRow, type PosterStatValue } from './PosterStat';
import { PosterStatGrid } from './PosterStatGrid';
import { PosterText } from './PosterText';

/** `numberOfLines` clips at the line box, which the title font's descenders leave. */
const DESCENDER_PADDING = 2;
const MAX_SHORT_TITLE_LENGTH = 22;
const TITLE_SIZES = { square: { short: 28, long: 19 }, story: { short: 32, long: 21 } };

interface GamePosterProps {
  format: CardFormat;
  title: string;
  /** In order of importance; at least one. */
  stats: PosterStatValue[];
}

function GameTitle({ format, title }: Omit<GamePosterProps, 'stats'>) {
  const size = TITLE_SIZES[format][title.length <= MAX_SHORT_TITLE_LENGTH ? 'short' : 'long'];
  return (
    <PosterText
      variant="title"
      size={size}
      numberOfLines={2}
      style={{ paddingBottom: DESCENDER_PADDING * usePosterScale() }}
    >
      {title}
    </PosterText>
  );
}

/** `heatmap` is null without GPS. */
export function SummaryPoster({
  format,
  title,
  stats,
  heatmap,
}: GamePosterProps & { heatmap: HeatmapSource | null }) {
  const styles = useStyles();
  const [mainStat, ...otherStats] = stats;
  const isSquare = format === 'square';
  const mainStatSize = heatmap ? 54 : 84;
  // Four figures in three columns would leave one alone in the second row.
  const columnCount = otherStats.length === 4 ? 2 : 3;
  return (
    <>
      <GameTitle format={format} title={title} />
      <View style={isSquare ? styles.mainRow : styles.mainColumn}>
        {heatmap && (
          <View style={isSquare && styles.smallHeatmap}>
            <PosterHeatmap {...heatmap} isTilted />
          </View>
        )}
        <View style={isSquare && styles.mainStat}>
          <PosterStat {...mainStat} size={mainStatSize} color="accent" />
        </View>
      </View>
      {isSquare || heatmap ? (
        <PosterStatGrid stats={otherStats} columnCount={columnCount} size={isSquare ? 20 : 22} />
      ) : (
        <PosterStatGrid stats={otherStats} columnCount={2} size={34} />
      )}
    </>
  );
}

/** In a story, the pitch is upright, with the attack at the top. */
export function HeatmapPoster({
  format,
  title,
  stats,
  heatmap,
}: GamePosterProps & { heatmap: HeatmapSource }) {
  const styles = useStyles();
  const isSquare = format === 'square';
  return (
    <>
      <GameTitle format={format} title={title} />
      <View style={styles.pitchArea}>
        <View style={isSquare ? styles.levelPitchBox : styles.uprightPitchBox}>
          <View style={!isSquare && styles.uprightPitch}>
            <PosterHeatmap {...heatmap} />
          </View>
        </View>
      </View>
      <PosterStatRow stats={stats.slice(0, 3)} size={isSquare ? 20 : 28} />
    </>
  );
}

const useStyles = createPosterStylesHook({
  mainRow: { flex: 1, flexDirection: 'row-reverse', alignItems: 'center' },
  mainColumn: { flex: 1, justifyContent: 'space-evenly', gap: 12 },
  mainStat: { flex: 1 },
  smallHeatmap: { width: 156 },
  pitchArea: { flex: 1, alignItems: 'center' },
  levelPitchBox: { flex: 1, aspectRatio: HEATMAP_ASPECT_RATIO },
  uprightPitchBox: {
    flex: 1,
    aspectRatio: 1 / HEATMAP_ASPECT_RATIO,
    alignItems: 'center',
    justifyContent: 'center',
  },
  uprightPitch: { width: `${100 * HEATMAP_ASPECT_RATIO}%`, transform: [{ rotate: '-90deg' }] },
});
