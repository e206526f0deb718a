import { useEffect, useMemo } from 'react';
import { hashReadFacts } from '@/logic/read/readFacts';
import { selectReadFacts } from '@/logic/read/selectReadFacts';
import type { Session } from '@/logic/session/session';
import { createReadStore, type ReadFailure } from '@/store/read/readStore';
import {
  useFeatureStore,
  useIsOnline,
  useProfileStore,
  useSessionStore,
  useSyncStatusStore,
} from '../useAccount';

export type ReadStatus = 'loading' | 'ready' | 'generating' | 'offline' | 'awaitingUpload' | ReadFailure;

/** Requests the read of an unlocked session when the phone holds none for its current facts. */
export function useGameRead(session: Session) {
  const { id } = session;
  const isOnline = useIsOnline();
  const profile = useProfileStore((state) => state.profile);
  const sessions = useSessionStore((state) => (state.loadStatus === 'complete' ? state.sessions : null));
  const factsHash = useMemo(
    () => sessions && hashReadFacts(selectReadFacts(session, sessions, profile)),
    [session, sessions, profile],
  );
  const read = useFeatureStore(createReadStore, (state) => state.readsById[id]);
  const failure = useFeatureStore(createReadStore, (state) => state.failuresById[id]);
  const isQueued = useFeatureStore(createReadStore, (state) => state.queuedIds.includes(id));
  const openRead = useFeatureStore(createReadStore, (state) => state.openRead);
  const retryRead = useFeatureStore(createReadStore, (state) => state.retryRead);
  const syncNow = useSyncStatusStore((state) => state.syncNow);

  useEffect(() => {
    if (factsHash !== null) void openRead(id, factsHash);
  }, [openRead, id, factsHash]);

  function getStatus(): ReadStatus {
    if (read === undefined) return 'loading';
    if (failure) return failure;
    if (read !== null && !isQueued) return 'ready';
    if (!isOnline) return 'offline';
    return session.syncState === 'failed' ? 'awaitingUpload' : 'generating';
  }

  const status = getStatus();
  return {
    status,
    /** With a status other than 'ready', this is a read of earlier facts. */
    text: read?.text ?? null,
    /** Repeats the step that failed: the upload or the request. */
    retry: () => (status === 'awaitingUpload' ? syncNow() : retryRead(id)),
  };
}
