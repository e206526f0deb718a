import type { Venue } from '@/logic/venue/venue';
import type { Session } from './session';

export type VenuesById = Record<string, Venue | undefined>;

export function getPlaceName(session: Session, venuesById: VenuesById): string {
  const venue = session.venueId === null ? undefined : venuesById[session.venueId];
  return venue?.name ?? session.placeName;
}

export function getSessionTitle(session: Session, venuesById: VenuesById): string {
  return session.title ?? getPlaceName(session, venuesById);
}
