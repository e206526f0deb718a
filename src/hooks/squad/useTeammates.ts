import type { Session } from '@/logic/session/session';
import type { Teammate } from '@/logic/squad/teammates';
import { type ServerValue, useServerValue } from './useServerValue';
import { useSquadStore } from './useSquads';

/** It waits for the upload of `session`, and loads again after each later edit. */
export function useTeammates(session: Session, { includeTracks }: { includeTracks: boolean }) {
  const loadTeammates = useSquadStore((state) => state.loadTeammates);
  const teammates = useSquadStore(({ teammateList: list }) =>
    list?.sessionId === session.id && (list.hasTracks || !includeTracks) ? list.teammates : null,
  );
  const result: ServerValue<Teammate[]> = useServerValue(
    session.syncState === 'synced' ? `${session.id}/${session.stats.inputKey}` : null,
    teammates,
    () => loadTeammates(session.id, includeTracks),
  );
  return { ...result, isWaitingForUpload: result.status === 'loading' && session.syncState !== 'synced' };
}
