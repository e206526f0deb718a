import { StyleSheet, View } from 'react-native';
import { HeatmapThumbnail } from '@/components/turf/HeatmapThumbnail';
import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Figure, Stat, StatRow } from '@/components/ui/Stat';
import type { Thumbnail } from '@/logic/session/sessionStats';
import { spacing } from '@/theme/tokens';
import { useMaxFontScale } from '@/theme/useMaxFontScale';
import type { GameBadge } from './gameBadges';
import type { HeadlineStat } from './headlineStats';

export const CONTENT_PADDING = 10;

interface GameContentProps {
  title: string;
  date: string;
  badges: GameBadge[];
  stats: HeadlineStat[];
  thumbnail: Thumbnail | null;
}

function DateRow({ date, badges }: Pick<GameContentProps, 'date' | 'badges'>) {
  const maxFontScale = useMaxFontScale('label');
  return (
    <View style={styles.dateRow}>
      <AppText variant="caption" color="textSecondary" maxFontSizeMultiplier={maxFontScale}>
        {date}
      </AppText>
      {badges.map((badge) => (
        <Badge key={badge.label} {...badge} />
      ))}
    </View>
  );
}

export function FeaturedGameContent({ title, date, badges, stats, thumbnail }: GameContentProps) {
  const maxFontScale = useMaxFontScale('headline');
  return (
    <View style={styles.featuredContent}>
      {thumbnail !== null && <HeatmapThumbnail thumbnail={thumbnail} size="large" />}
      <View style={[styles.featuredDetails, thumbnail !== null && styles.detailsBelowThumbnail]}>
        <AppText
          variant="heading"
          numberOfLines={2}
          maxFontSizeMultiplier={maxFontScale}
          style={styles.title}
        >
          {title}
        </AppText>
        <DateRow date={date} badges={badges} />
        <View style={styles.featuredStats}>
          <StatRow>
            {stats.map((stat) => (
              <Stat key={stat.label} {...stat} />
            ))}
          </StatRow>
        </View>
      </View>
    </View>
  );
}

export function CompactGameContent({ title, date, badges, stats, thumbnail }: GameContentProps) {
  const maxFontScale = useMaxFontScale('label');
  return (
    <View style={styles.compactContent}>
      <HeatmapThumbnail thumbnail={thumbnail} size="small" style={styles.compactThumbnail} />
      <View style={styles.compactDetails}>
        <AppText
          variant="bodyStrong"
          numberOfLines={2}
          maxFontSizeMultiplier={maxFontScale}
          style={styles.title}
        >
          {title}
        </AppText>
        <DateRow date={date} badges={badges.slice(-1)} />
        <View style={styles.compactStats}>
          {stats.map(({ label, value, unit }) => (
            <Figure key={label} value={value} unit={unit} size="small" />
          ))}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // The margin reserves the width of the menu button.
  title: { marginRight: spacing.xl },
  dateRow: {
    minHeight: 21,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  featuredContent: { padding: CONTENT_PADDING },
  featuredDetails: { gap: spacing.xs, padding: spacing.md - CONTENT_PADDING },
  detailsBelowThumbnail: { paddingTop: CONTENT_PADDING },
  featuredStats: { marginTop: spacing.sm },
  compactContent: { flexDirection: 'row', alignItems: 'center', gap: 12, padding: CONTENT_PADDING },
  compactThumbnail: { width: '36%' },
  compactDetails: {
    flex: 1,
    alignSelf: 'stretch',
    justifyContent: 'space-between',
    gap: spacing.xs,
    paddingVertical: 2,
  },
  compactStats: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 12 },
});
