import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { ProgressBar } from '@/components/ui/Bars';
import { Card } from '@/components/ui/Card';
import { Figure } from '@/components/ui/Stat';
import { usePlaceName } from '@/hooks/useSession';
import { formatCount, formatInteger } from '@/logic/format/measurement';
import { type FavouriteVenue, findFavouriteVenues } from '@/logic/insights/favouriteVenues';
import type { Session } from '@/logic/session/session';
import { useTheme } from '@/theme/theme';
import { spacing } from '@/theme/tokens';

function VenueRow({ latestGame, gameCount, maxGameCount }: FavouriteVenue & { maxGameCount: number }) {
  const { colors } = useTheme();
  const name = usePlaceName(latestGame);
  return (
    <View
      accessible
      role="group"
      aria-label={`${name}: ${formatCount(gameCount, 'game')}`}
      style={styles.venue}
    >
      <View style={styles.titleRow}>
        <AppText variant="label" numberOfLines={2} style={styles.name}>
          {name}
        </AppText>
        <Figure size="small" value={formatInteger(gameCount)} unit={gameCount === 1 ? 'game' : 'games'} />
      </View>
      <ProgressBar
        fraction={gameCount / maxGameCount}
        color={gameCount === maxGameCount ? colors.accent : colors.accentMuted}
      />
    </View>
  );
}

export function FavouriteVenuesCard({ games }: { games: Session[] }) {
  const venues = findFavouriteVenues(games);
  return (
    <Card title="Favourite venues">
      {venues.map((venue) => (
        <VenueRow key={venue.latestGame.venueId} {...venue} maxGameCount={venues[0].gameCount} />
      ))}
      {venues.length === 0 && (
        <AppText variant="label" color="textSecondary">
          Venues appear once a game with GPS has synced.
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  venue: { gap: spacing.xs },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  name: { flex: 1, minWidth: 0 },
});
