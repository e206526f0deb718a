import { useState } from 'react';
import { useHasSessionAccess } from '@/hooks/useAccess';
import type { Session } from '@/logic/session/session';

export type MapMode = 'pitch' | 'satellite';

interface MapOptionValues {
  mode: MapMode;
  showsSprints: boolean;
  /** Null selects the full game. */
  periodIndex: number | null;
  /** Identifies the selected sprint. */
  sprintStartT: number | null;
}

export interface MapOptions extends MapOptionValues {
  updateOptions(changes: Partial<MapOptionValues>): void;
}

/** The Map tab's state. Until the player selects a mode, it is the Pitch view where that is unlocked. */
export function useMapOptions(session: Session): MapOptions {
  const hasAccess = useHasSessionAccess(session);
  const [overrides, setOverrides] = useState<Partial<MapOptionValues>>({});
  const { pitchId, isPitchSized, periods } = session.stats;
  return {
    mode: hasAccess && (pitchId !== null || isPitchSized) ? 'pitch' : 'satellite',
    showsSprints: true,
    sprintStartT: null,
    ...overrides,
    // A trim can remove the break while a half is selected.
    periodIndex: periods.length > 1 ? (overrides.periodIndex ?? null) : null,
    updateOptions: (changes) => setOverrides((current) => ({ ...current, ...changes })),
  };
}
