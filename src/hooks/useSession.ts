import type { Session } from '@/logic/session/session';
import { getPlaceName, getSessionTitle } from '@/logic/session/sessionName';
import { useSessionStore, useVenueStore } from './useAccount';

export function useSession(sessionId: string): Session | undefined {
  return useSessionStore((state) => state.sessions.find((session) => session.id === sessionId));
}

export function useSessionTitle(session: Session): string {
  return useVenueStore((state) => getSessionTitle(session, state.venuesById));
}

export function usePlaceName(session: Session): string {
  return useVenueStore((state) => getPlaceName(session, state.venuesById));
}
