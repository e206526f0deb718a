import { router } from 'expo-router';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Trophy from 'lucide-react-native/icons/trophy';
import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GameMenu } from '@/components/game/GameMenu';
import { getBestBadgeLabel } from '@/components/insights/bestDisplays';
import { HeatmapThumbnail } from '@/components/turf/HeatmapThumbnail';
import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Figure, Stat, StatRow } from '@/components/ui/Stat';
import { Touchable } from '@/components/ui/Touchable';
import { useBestMetrics } from '@/hooks/insights/useBestMetrics';
import { useUnits } from '@/hooks/useAccount';
import { useSessionTitle } from '@/hooks/useSession';
import { formatRelativeGameDate } from '@/logic/format/time';
import type { Session } from '@/logic/session/session';
import { spacing } from '@/theme/tokens';
import { getHeadlineStats } from './headlineStats';
import { SYNC_STATE_BADGES, SyncStateBadge } from './SyncStateBadge';

interface GameCardProps {
  session: Session;
  /** The newest game has a large picture and a third figure. */
  isFeatured: boolean;
  /** The start of the current day, which decides "Today" and "Yesterday". */
  todayMs: number;
}

export const GameCard = memo(function GameCard({ session, isFeatured, todayMs }: GameCardProps) {
  const title = useSessionTitle(session);
  const stats = getHeadlineStats(session.stats, useUnits()).slice(0, isFeatured ? 3 : 2);
  const date = formatRelativeGameDate(session.startedAt, new Date(todayMs));
  const bestLabel = getBestBadgeLabel(useBestMetrics(session.id));
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const spokenStats = stats.map(({ label, value, unit = '' }) => `${label} ${value} ${unit}`.trim());
  const spokenLabel = [title, date, ...spokenStats, bestLabel, SYNC_STATE_BADGES[session.syncState]?.label]
    .filter(Boolean)
    .join(', ');

  return (
    <Card style={styles.card}>
      <Touchable
        testID="game-card"
        label={spokenLabel}
        onPress={() => router.push(`/game/${session.id}`)}
        style={isFeatured ? styles.featuredContent : styles.compactContent}
      >
        <HeatmapThumbnail
          thumbnail={session.stats.thumbnail}
          size={isFeatured ? 'large' : 'small'}
          style={!isFeatured && styles.compactThumbnail}
        />
        <View style={isFeatured ? styles.featuredDetails : styles.compactDetails}>
          <AppText
            variant={isFeatured ? 'heading' : 'bodyStrong'}
            numberOfLines={isFeatured ? 2 : 1}
            style={styles.title}
          >
            {title}
          </AppText>
          <View style={styles.dateRow}>
            <AppText variant="caption" color="textSecondary">
              {date}
            </AppText>
            {bestLabel !== null && <Badge icon={Trophy} label={bestLabel} />}
            <SyncStateBadge syncState={session.syncState} />
          </View>
          <View style={isFeatured ? styles.featuredStats : styles.compactStats}>
            {isFeatured ? (
              <StatRow>
                {stats.map((stat) => (
                  <Stat key={stat.label} {...stat} />
                ))}
              </StatRow>
            ) : (
              stats.map(({ label, value, unit }) => (
                <Figure key={label} value={value} unit={unit} size="small" />
              ))
            )}
          </View>
        </View>
      </Touchable>
      <View style={isFeatured ? styles.featuredMenuAnchor : styles.compactMenuAnchor}>
        <IconButton
          icon={Ellipsis}
          color="textSecondary"
          label={`Options for ${title}`}
          onPress={() => setIsMenuOpen(true)}
          style={isFeatured && styles.featuredMenuButton}
        />
      </View>
      <GameMenu session={session} isOpen={isMenuOpen} onClose={() => setIsMenuOpen(false)} />
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0 },
  title: { marginRight: spacing.xl },
  dateRow: {
    minHeight: 21,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: 2,
  },
  featuredContent: { padding: 10 },
  featuredDetails: { paddingHorizontal: 6, paddingTop: 10, paddingBottom: 6 },
  featuredStats: { marginTop: 12 },
  // The button is a sibling of the card's own target. Its margin, a share of the width, passes the 3:2 picture.
  featuredMenuAnchor: {
    position: 'absolute',
    top: 10,
    left: 10,
    right: 10,
    alignItems: 'flex-end',
    pointerEvents: 'box-none',
  },
  featuredMenuButton: { marginTop: '68%' },
  compactContent: { flexDirection: 'row', alignItems: 'center', gap: 12, padding: 10 },
  compactThumbnail: { width: '36%' },
  compactDetails: { flex: 1 },
  compactStats: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 12, marginTop: spacing.xs },
  compactMenuAnchor: { position: 'absolute', top: spacing.xs, right: spacing.xs },
});
