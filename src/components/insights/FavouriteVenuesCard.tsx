import { AppText } from '@/components/ui/AppText';
import { BarRow } from '@/components/ui/Bars';
import { Card } from '@/components/ui/Card';
import { useVenueStore } from '@/hooks/useAccount';
import { formatInteger } from '@/logic/format/measurement';
import { findFavouriteVenues } from '@/logic/insights/favouriteVenues';
import type { Session } from '@/logic/session/session';
import { getPlaceName } from '@/logic/session/sessionName';
import { useTheme } from '@/theme/theme';

export function FavouriteVenuesCard({ games }: { games: Session[] }) {
  const { colors } = useTheme();
  const venuesById = useVenueStore((state) => state.venuesById);
  const venues = findFavouriteVenues(games);
  return (
    <Card title="Favourite venues">
      {venues.map(({ latestGame, gameCount }, index) => (
        <BarRow
          key={latestGame.venueId}
          label={getPlaceName(latestGame, venuesById)}
          value={formatInteger(gameCount)}
          fraction={gameCount / venues[0].gameCount}
          color={index === 0 ? colors.accent : colors.accentMuted}
        />
      ))}
      {venues.length === 0 && (
        <AppText variant="label" color="textSecondary">
          Venues appear once a game with GPS has synced.
        </AppText>
      )}
    </Card>
  );
}
