import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Session, SessionDocument } from '@/logic/session/session';
import { compareNewestFirst } from '@/logic/session/sessionOrder';
import type { AccountDatabase } from '@/storage/AccountDatabase';
import type { SessionState } from './accountState';
import { createSessionActions } from './createSessionActions';
import { setChangedState } from './setChangedState';
import type { SyncEngine } from './sync/SyncEngine';

export function createSessionStore(
  database: AccountDatabase,
  { outbox, trackLoader }: SyncEngine,
): StoreApi<SessionState> {
  const sessionsByDocument = new WeakMap<SessionDocument, Session>();
  let provisionalFreeSessionId: string | null = null;

  /** Returns the same object for as long as the document and its sync state are unchanged. */
  function getSession(document: SessionDocument): Session {
    const syncState = outbox.getSyncState(database.sessions.directory, document.id);
    const cachedSession = sessionsByDocument.get(document);
    if (cachedSession?.syncState === syncState) return cachedSession;
    const session = { ...document, syncState };
    sessionsByDocument.set(document, session);
    return session;
  }

  /** Predicts the server's choice: a session that is already uploaded, else the first in the outbox. */
  function selectProvisionalFreeSessionId(sessions: Session[]): string | null {
    if (database.hasUnloadedSessions() || sessions.some((session) => session.isFreeUnlocked)) return null;
    if (database.getProfile()?.freeSessionUsed) {
      // The profile can arrive before `isFreeUnlocked`, which the trigger writes before `venueId`.
      const session = sessions.find(({ id }) => id === provisionalFreeSessionId);
      return session?.venueId === null ? session.id : null;
    }
    const uploadedSessions = sessions.filter(({ id }) => !database.sessions.requireRecord(id).isCreateQueued);
    return (uploadedSessions.at(-1) ?? sessions.at(-1))?.id ?? null;
  }

  function selectState() {
    const sessions = database.sessions.getValues().sort(compareNewestFirst).map(getSession);
    const unreadableIds = database.getRepositories().flatMap((repository) => repository.getUnreadableIds());
    provisionalFreeSessionId = selectProvisionalFreeSessionId(sessions);
    return {
      loadStatus: database.hasUnloadedSessions() ? 'partial' : 'complete',
      sessions,
      provisionalFreeSessionId,
      unreadableRecordCount: unreadableIds.length,
    } as const;
  }

  const store = createStore<SessionState>(() => ({
    ...selectState(),
    ...createSessionActions(database, trackLoader, getSession),
  }));
  for (const source of [outbox, ...database.getRepositories()]) {
    source.subscribe(() => setChangedState(store, selectState()));
  }
  return store;
}
