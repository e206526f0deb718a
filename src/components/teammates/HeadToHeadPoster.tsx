import { StyleSheet, View } from 'react-native';
import { getTurfFrame } from '@/components/replay/getTurfFrame';
import type { ReplayPlayer } from '@/components/replay/ReplayMarkers';
import type { CardFormat } from '@/components/share/cardFormat';
import { POSTER_TURF_ASPECT_RATIO, PosterFrame } from '@/components/share/PosterFrame';
import { createPosterStylesHook, usePosterScale } from '@/components/share/posterScale';
import { PosterText } from '@/components/share/PosterText';
import { TurfView } from '@/components/turf/TurfView';
import { type ColorName, darkColors, radius } from '@/theme/tokens';
import type { TotalComparison } from './compareTotals';
import { TrackPaths } from './TrackPaths';

const LAYOUTS = {
  square: { titleSize: 24, avatarSize: 36, figureSize: 16, rowCount: 2 },
  story: { titleSize: 32, avatarSize: 52, figureSize: 20, rowCount: 5 },
};

function PosterAvatar({ initials, size, color }: { initials: string; size: number; color: ColorName }) {
  const styles = useStyles();
  const diameter = size * usePosterScale();
  return (
    <View style={[styles.avatar, { width: diameter, height: diameter, borderColor: darkColors[color] }]}>
      <PosterText variant="labelStrong" size={size / 3} color={color}>
        {initials}
      </PosterText>
    </View>
  );
}

function ComparisonRow({ comparison, figureSize }: { comparison: TotalComparison; figureSize: number }) {
  const styles = useStyles();
  const { caption, ownValue, teammateValue, ownFraction } = comparison;
  return (
    <View style={styles.comparison}>
      <View style={styles.row}>
        <PosterText variant="figureLarge" size={figureSize} color="accent" style={textStyles.value}>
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
          style={textStyles.value}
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

/** Non-members see this card, so it shows initials instead of names, and no title or venue. */
export function HeadToHeadPoster({
  format,
  ownInitials,
  teammateInitials,
  players,
  comparisons,
}: HeadToHeadPosterProps) {
  const styles = useStyles();
  const { titleSize, avatarSize, figureSize, rowCount } = LAYOUTS[format];
  return (
    <>
      <View style={styles.row}>
        <PosterAvatar initials={ownInitials} size={avatarSize} color="accent" />
        <PosterText variant="title" size={titleSize}>
          Head-to-head
        </PosterText>
        <PosterAvatar initials={teammateInitials} size={avatarSize} color="comparison" />
      </View>
      <View style={styles.turfArea}>
        <PosterFrame style={format === 'square' ? styles.fullHeight : styles.fullWidth}>
          <TurfView frame={getTurfFrame(players[0].view)} aspectRatio={POSTER_TURF_ASPECT_RATIO}>
            <TrackPaths players={players} opacity={0.7} />
          </TurfView>
        </PosterFrame>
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
  fullHeight: { flex: 1, aspectRatio: POSTER_TURF_ASPECT_RATIO },
  fullWidth: { width: '100%' },
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  avatar: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill, borderWidth: 2 },
  comparisons: { gap: 8 },
  comparison: { gap: 2 },
  bar: { height: 5, flexDirection: 'row', gap: 2 },
  ownSegment: { borderRadius: 3, backgroundColor: darkColors.accent },
  teammateSegment: { borderRadius: 3, backgroundColor: darkColors.comparison },
});

const textStyles = StyleSheet.create({ value: { flex: 1 } });
