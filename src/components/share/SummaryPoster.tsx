import { View } from 'react-native';
import type { CardFormat } from './cardFormat';
import { type HeatmapSource, PosterHeatmap } from './PosterHeatmap';
import { createPosterStylesHook } from './posterScale';
import { PosterStat } from './PosterStat';
import { PosterStatGrid } from './PosterStatGrid';
import type { PosterStatValue } from './posterStatValue';
import { PosterTitle } from './PosterTitle';

interface SummaryPosterProps {
  format: CardFormat;
  title: string;
  /** In order of importance; at least one. */
  stats: PosterStatValue[];
  /** Null without GPS. */
  heatmap: HeatmapSource | null;
}

export function SummaryPoster({ format, title, stats, heatmap }: SummaryPosterProps) {
  const styles = useStyles();
  const [mainStat, ...otherStats] = stats;
  const isSquare = format === 'square';
  // Four figures in three columns would leave only one in the second row.
  const columnCount = otherStats.length === 4 ? 2 : 3;
  return (
    <>
      <PosterTitle format={format} title={title} />
      <View style={isSquare ? styles.mainRow : styles.mainColumn}>
        {heatmap && (
          <View style={isSquare ? styles.squareHeatmap : styles.storyHeatmap}>
            <PosterHeatmap {...heatmap} isRotated />
          </View>
        )}
        <View style={isSquare && styles.mainStat}>
          <PosterStat {...mainStat} size={heatmap ? 54 : 84} color="accent" />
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

const useStyles = createPosterStylesHook({
  mainRow: { flex: 1, flexDirection: 'row-reverse', alignItems: 'center' },
  mainColumn: { flex: 1, justifyContent: 'space-evenly', gap: 12 },
  mainStat: { flex: 1 },
  squareHeatmap: { width: 156 },
  storyHeatmap: { width: 292, alignSelf: 'center' },
});
