import { usePitchStore } from '@/hooks/useAccount';
import { useServices } from '@/hooks/useApp';
import type { LatLon } from '@/logic/geo/latLon';
import { createMappedPitch, findCoincidentPitch, removeMappedSession } from '@/logic/mapper/pitchDraft';
import type { Pitch } from '@/logic/pitch/pitch';
import { measurePitch } from '@/logic/pitch/pitchCorners';
import type { Session } from '@/logic/session/session';

/** 'current' changes the session's pitch for every session on it. 'separate' moves this session to another pitch. */
export type PitchSaveTarget = 'current' | 'separate';

/** Returns a function that stores valid `corners` as the pitch of `session`, which `currentPitch` applies to now. */
export function useSavePitch(session: Session, currentPitch: Pitch | undefined) {
  const { createId } = useServices();
  const pitches = usePitchStore((state) => state.pitches);
  const savePitch = usePitchStore((state) => state.savePitch);
  return async (corners: LatLon[], target: PitchSaveTarget): Promise<void> => {
    const existingPitch =
      target === 'current' && currentPitch ? currentPitch : findCoincidentPitch(pitches, corners);
    await savePitch(createMappedPitch(measurePitch(corners), session, existingPitch, createId));
    if (target === 'separate' && currentPitch?.mappedSessionIds.includes(session.id)) {
      await savePitch(removeMappedSession(currentPitch, session.id));
    }
  };
}
