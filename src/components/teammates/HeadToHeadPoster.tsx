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

function ComparisonRow({ comparison, figureSize }: { comparison: TotalComparison; figureSize: number }) {
  const styles = useStyles();
  const { caption, ownValue, teammateValue, ownFraction } = comparison;
  return (
    <View style={styles.comparison}>
      <View style={styles.values}>
        <PosterText variant="figureLarge" size={figureSize} color="accent" style={textStyles.column}>
          {ownValue}
        </PosterText>
        <PosterText variant="caption" color="textSecondary">
          {caption}
        </PosterText>
        <PosterText
          variant="figureLarge"
          size={figureSize}
          color="comparison"
          align="right"
          style={textStyles.column}
        >
          {teammateValue}
        </PosterText>
      </View>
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
      <View style={styles.values}>
        <PosterText variant="title" size={titleSize} color="accent" style={textStyles.column}>
          {ownInitials}
        </PosterText>
        <PosterText variant="overline" size={10} color="textSecondary">
          Head-to-head
        </PosterText>
        <PosterText
          variant="title"
          size={titleSize}
          color="comparison"
          align="right"
          style={textStyles.column}
        >
          {teammateInitials}
        </PosterText>
      </View>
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
  values: { flexDirection: 'row', alignItems: 'center' },
  bar: { height: 5, flexDirection: 'row', gap: 2 },
  ownSegment: { borderRadius: 3, backgroundColor: darkColors.accent },
  teammateSegment: { borderRadius: 3, backgroundColor: darkColors.comparison },
});

const textStyles = StyleSheet.create({ column: { flex: 1 } });
