import { useAccount } from '@/hooks/useAccount';
import { exportGpx, getGpxFileName } from '@/logic/files/exportGpx';
import type { Session } from '@/logic/session/session';
import { getSessionTitle } from '@/logic/session/sessionName';

/** The returned function shares a game as a GPX file. It rejects when the track cannot be loaded. */
export function useExportGame(): (session: Session) => Promise<void> {
  const { services, sessionStore, venueStore } = useAccount();
  return async (session) => {
    const recording = await sessionStore.getState().loadRecording(session.id);
    const title = getSessionTitle(session, venueStore.getState().venuesById);
    await services.shareSheet.shareTextFile({
      name: getGpxFileName(session.startedAt),
      mimeType: 'application/gpx+xml',
      text: exportGpx(recording, { title, trim: session.trim, calories: session.stats.deviceCalories }),
    });
  };
}
