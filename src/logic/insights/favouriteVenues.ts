import type { Session } from '@/logic/session/session';

const FAVOURITE_VENUE_COUNT = 3;

export interface FavouriteVenue {
  latestGame: Session;
  gameCount: number;
}

/** `games` are newest first, so a tie goes to the venue of the more recent game. */
export function findFavouriteVenues(games: readonly Session[]): FavouriteVenue[] {
  const venuesById = new Map<string, FavouriteVenue>();
  for (const game of games) {
    if (game.venueId === null) continue;
    const venue = venuesById.get(game.venueId) ?? { latestGame: game, gameCount: 0 };
    venue.gameCount++;
    venuesById.set(game.venueId, venue);
  }
  return [...venuesById.values()]
    .sort((first, second) => second.gameCount - first.gameCount)
    .slice(0, FAVOURITE_VENUE_COUNT);
}
