import { StyleSheet, View } from 'react-native';
import { getTurfFrame } from '@/components/replay/getTurfFrame';
import type { ReplayPlayer } from '@/components/replay/ReplayMarkers';
import type { CardFormat } from '@/components/share/cardFormat';
import { HEATMAP_ASPECT_RATIO } from '@/components/share/PosterHeatmap';
import { createPosterStylesHook } from '@/components/share/posterScale';
import { PosterText } from '@/components/share/PosterText';
import { TurfView } from '@/components/turf/TurfView';
import { darkColors, radius } from '@/theme/tokens';
import type { TotalComparison } from './compareTotals';
import { TrackPaths } from './TrackPaths';

const LAYOUTS = {
  square: { titleSize: 26, figureSize: 16, rowCount: 2 },
  story: { titleSize: 36, figureSize: 20, rowCount: 5 },
};

interface ComparisonLineProps extends Omit<TotalComparison, 'ownFraction'> {
  variant: 'title' | 'figureLarge';
  size: number;
}

function ComparisonLine({ caption, ownValue, teammateValue, variant, size }: ComparisonLineProps) {
  return (
    <View style={lineStyles.line}>
      <PosterText variant={variant} size={size} color="accent" style={lineStyles.value}>
        {ownValue}
      </PosterText>
      <PosterText variant="caption" color="textSecondary">
        {caption}
      </PosterText>
      <PosterText variant={variant} size={size} color="comparison" align="right" style={lineStyles.value}>
        {teammateValue}
      </PosterText>
    </View>
  );
}

function ComparisonRow({ comparison, figureSize }: { comparison: TotalComparison; figureSize: number }) {
  const styles = useStyles();
  const { ownFraction } = comparison;
  return (
    <View style={styles.comparison}>
      <ComparisonLine {...comparison} variant="figureLarge" size={figureSize} />
      <View style={styles.bar}>
        <View style={[styles.ownSegment, { flex: ownFraction }]} />
        <View style={[styles.teammateSegment, { flex: 1 - ownFraction }]} />
      </View>
    </View>
  );
}

interface HeadToHeadPosterProps {
  format: CardFormat;
  ownInitials: string;
  teammateInitials: string;
  players: readonly ReplayPlayer[];
  comparisons: TotalComparison[];
}

/** The card leaves the squad, so it shows initials in place of names, and no title or venue. */
export function HeadToHeadPoster({
  format,
  ownInitials,
  teammateInitials,
  players,
  comparisons,
}: HeadToHeadPosterProps) {
  const styles = useStyles();
  const { titleSize, figureSize, rowCount } = LAYOUTS[format];
  return (
    <>
      <ComparisonLine
        caption="Head-to-head"
        ownValue={ownInitials}
        teammateValue={teammateInitials}
        variant="title"
        size={titleSize}
      />
      <View style={styles.turfArea}>
        <View style={[styles.turfBox, format === 'square' ? styles.fullHeight : styles.fullWidth]}>
          <TurfView
            frame={getTurfFrame(players[0].view)}
            aspectRatio={HEATMAP_ASPECT_RATIO}
            style={styles.turf}
          >
            <TrackPaths players={players} opacity={0.7} />
          </TurfView>
        </View>
      </View>
      <View style={styles.comparisons}>
        {comparisons.slice(0, rowCount).map((comparison) => (
          <ComparisonRow key={comparison.caption} comparison={comparison} figureSize={figureSize} />
        ))}
      </View>
    </>
  );
}

const useStyles = createPosterStylesHook({
  turfArea: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  turfBox: {
    aspectRatio: HEATMAP_ASPECT_RATIO,
    overflow: 'hidden',
    borderRadius: radius.picture,
    borderWidth: 1,
    borderColor: darkColors.border,
  },
  fullHeight: { flex: 1 },
  fullWidth: { width: '100%' },
  turf: { borderRadius: 0 },
  comparisons: { gap: 8 },
  comparison: { gap: 2 },
  bar: { height: 5, flexDirection: 'row', gap: 2 },
  ownSegment: { borderRadius: 3, backgroundColor: darkColors.accent },
  teammateSegment: { borderRadius: 3, backgroundColor: darkColors.comparison },
});

const lineStyles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center' },
  value: { flex: 1 },
});
