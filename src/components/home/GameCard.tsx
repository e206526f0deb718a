import { router } from 'expo-router';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GameMenu } from '@/components/game/GameMenu';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Touchable } from '@/components/ui/Touchable';
import { useBestMetrics } from '@/hooks/insights/useBestMetrics';
import { useUnits } from '@/hooks/useAccount';
import { useSessionTitle } from '@/hooks/useSession';
import { formatRelativeGameDate } from '@/logic/format/time';
import type { Session } from '@/logic/session/session';
import { spacing } from '@/theme/tokens';
import { getGameBadges } from './gameBadges';
import { CompactGameContent, CONTENT_PADDING, FeaturedGameContent } from './GameCardContent';
import { getHeadlineStats } from './headlineStats';

interface GameCardProps {
  session: Session;
  /** The featured card has a large thumbnail and a third stat. */
  isFeatured: boolean;
  /** The start of the current day, which decides "Today" and "Yesterday". */
  todayMs: number;
}

export const GameCard = memo(function GameCard({ session, isFeatured, todayMs }: GameCardProps) {
  const title = useSessionTitle(session);
  const stats = getHeadlineStats(session.stats, useUnits()).slice(0, isFeatured ? 3 : 2);
  const date = formatRelativeGameDate(session.startedAt, new Date(todayMs));
  const badges = getGameBadges(session, useBestMetrics(session.id));
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const { thumbnail } = session.stats;
  const spokenStats = stats.map(({ label, value, unit = '' }) => `${label} ${value} ${unit}`.trim());
  const spokenLabel = [title, date, ...spokenStats, ...badges.map(({ label }) => label)].join(', ');
  const Content = isFeatured ? FeaturedGameContent : CompactGameContent;

  return (
    <Card style={styles.card}>
      <Touchable testID="game-card" label={spokenLabel} onPress={() => router.push(`/game/${session.id}`)}>
        <Content title={title} date={date} badges={badges} stats={stats} thumbnail={thumbnail} />
      </Touchable>
      {/* A screen reader cannot focus a nested control, so the menu button is a sibling of the card's target. */}
      <View style={isFeatured ? styles.featuredMenuAnchor : styles.compactMenuAnchor}>
        <IconButton
          icon={Ellipsis}
          color="textSecondary"
          label={`Options for ${title}`}
          onPress={() => setIsMenuOpen(true)}
          style={isFeatured && thumbnail !== null && styles.menuButtonBelowThumbnail}
        />
      </View>
      <GameMenu session={session} isOpen={isMenuOpen} onClose={() => setIsMenuOpen(false)} />
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0 },
  featuredMenuAnchor: {
    position: 'absolute',
    top: CONTENT_PADDING,
    left: CONTENT_PADDING,
    right: CONTENT_PADDING,
    alignItems: 'flex-end',
    pointerEvents: 'box-none',
  },
  // A percentage margin is relative to the parent's width, so this is the height of the 3:2 thumbnail.
  menuButtonBelowThumbnail: { marginTop: '68%' },
  compactMenuAnchor: { position: 'absolute', top: 0, right: spacing.xs },
});
