import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { hasCallErrorCode } from '@/firebase/callFunction';
import { generateRead } from '@/firebase/gameReads';
import { hasSessionAccess } from '@/logic/access/access';
import { type ReadyRead, readyReadSchema } from '@/logic/read/gameRead';
import { hashReadFacts } from '@/logic/read/readFacts';
import { selectReadFacts } from '@/logic/read/selectReadFacts';
import type { Account } from '../accountState';
import { BackgroundTask } from '../sync/BackgroundTask';

const INDEX_RECORD_NAME = 'readIndex';
const indexSchema = z.object({ queuedIds: z.array(z.string()), storedIds: z.array(z.string()) });

const getReadRecordName = (sessionId: string) => `reads/${sessionId}`;

export type ReadFailure = 'error' | 'rateLimit';

/** Every key and id is a session id. */
export interface ReadState {
  /** A key is absent until its record is loaded, and null when the phone holds no read. */
  readsById: Partial<Record<string, ReadyRead | null>>;
  failuresById: Partial<Record<string, ReadFailure>>;
  queuedIds: string[];
  /** Queues a request, unless the phone holds the read of `factsHash` or the last request failed. */
  openRead(sessionId: string, factsHash: string): Promise<void>;
  retryRead(sessionId: string): Promise<void>;
}

/** The queue survives a restart. A request is sent when the server holds everything that its facts depend on. */
export function createReadStore(account: Account): StoreApi<ReadState> {
  const { records, sessionStore, syncStatusStore, profileStore, closeSignal } = account;
  let storedIds: string[] = [];

  const store = createStore<ReadState>((set, get) => ({
    readsById: {},
    failuresById: {},
    queuedIds: [],
    async openRead(sessionId, factsHash) {
      await indexLoaded;
      if (get().readsById[sessionId] === undefined) {
        const read = await records
          .readRecord(getReadRecordName(sessionId), readyReadSchema)
          .catch(() => null);
        set(({ readsById }) => ({ readsById: { [sessionId]: read, ...readsById } }));
      }
      const isCurrent = get().readsById[sessionId]?.factsHash === factsHash;
      if (isCurrent) finishRequest(sessionId);
      else if (!get().failuresById[sessionId]) await get().retryRead(sessionId);
    },
    async retryRead(sessionId) {
      set(({ queuedIds, failuresById }) => ({
        queuedIds: [sessionId, ...queuedIds.filter((id) => id !== sessionId)],
        failuresById: { ...failuresById, [sessionId]: undefined },
      }));
      await saveIndex();
      queueTask.requestRun();
    },
  }));

  /** A lost write costs only another request, so a storage error is not reported. */
  async function saveIndex(): Promise<void> {
    const { queuedIds } = store.getState();
    await records
      .writeRecord(INDEX_RECORD_NAME, indexSchema, { queuedIds, storedIds })
      .catch(() => undefined);
  }

  function finishRequest(sessionId: string, failure?: ReadFailure): void {
    store.setState(({ queuedIds, failuresById }) => ({
      queuedIds: queuedIds.filter((id) => id !== sessionId),
      failuresById: { ...failuresById, [sessionId]: failure },
    }));
    void saveIndex();
  }

  async function saveRead(sessionId: string, read: ReadyRead): Promise<void> {
    store.setState(({ readsById }) => ({ readsById: { ...readsById, [sessionId]: read } }));
    if (!storedIds.includes(sessionId)) storedIds = [...storedIds, sessionId];
    await saveIndex();
    await records.writeRecord(getReadRecordName(sessionId), readyReadSchema, read).catch(() => undefined);
  }

  async function removeDeletedSessions(): Promise<void> {
    const { sessions, loadStatus } = sessionStore.getState();
    if (loadStatus !== 'complete') return;
    const sessionIds = new Set(sessions.map(({ id }) => id));
    for (const id of [...storedIds, ...store.getState().queuedIds].filter((id) => !sessionIds.has(id))) {
      await records.removeRecord(getReadRecordName(id));
      storedIds = storedIds.filter((storedId) => storedId !== id);
      finishRequest(id);
    }
  }

  function canSendRequest(sessionId: string): boolean {
    const { isOnline, pendingWriteCount, failedWriteCount } = syncStatusStore.getState();
    const { sessions, loadStatus } = sessionStore.getState();
    const session = sessions.find(({ id }) => id === sessionId);
    return (
      isOnline &&
      loadStatus === 'complete' &&
      !closeSignal.aborted &&
      pendingWriteCount === failedWriteCount &&
      session?.syncState === 'synced' &&
      // A provisional free session waits here until the server has unlocked it.
      hasSessionAccess(profileStore.getState().profile, session, Date.now())
    );
  }

  function computeFactsHash(sessionId: string): string | undefined {
    const { sessions } = sessionStore.getState();
    const session = sessions.find(({ id }) => id === sessionId);
    return session && hashReadFacts(selectReadFacts(session, sessions, profileStore.getState().profile));
  }

  /** Resolves to false when the request must be repeated after a delay. */
  async function sendRequest(sessionId: string): Promise<boolean> {
    const factsHash = computeFactsHash(sessionId);
    const isServerCurrent = syncStatusStore.getState().pendingWriteCount === 0;
    try {
      const result = await generateRead(account.services.firebase.functions, sessionId);
      if (result.status === 'pending' || computeFactsHash(sessionId) !== factsHash) return false;
      if (result.status === 'ready') {
        // A server that holds every write may still select other facts, as another version of the code does.
        // With the server's hash, the read would then be requested each time that it is opened.
        await saveRead(sessionId, isServerCurrent && factsHash ? { ...result, factsHash } : result);
      }
      // The facts can also change while the read is being saved.
      if (computeFactsHash(sessionId) !== factsHash) return false;
      finishRequest(sessionId, result.status === 'failed' ? 'error' : undefined);
    } catch (error) {
      if (!syncStatusStore.getState().isOnline) return false;
      finishRequest(sessionId, hasCallErrorCode(error, 'resource-exhausted') ? 'rateLimit' : 'error');
    }
    return true;
  }

  const queueTask = new BackgroundTask(async () => {
    await indexLoaded;
    await removeDeletedSessions();
    let isComplete = true;
    for (const sessionId of store.getState().queuedIds) {
      if (canSendRequest(sessionId) && !(await sendRequest(sessionId))) isComplete = false;
    }
    if (!isComplete) throw new Error('A request in queuedIds has no final result yet.');
  }, closeSignal);

  const indexLoaded = records.readRecord(INDEX_RECORD_NAME, indexSchema).then(
    (index) => {
      storedIds = index?.storedIds ?? [];
      store.setState({ queuedIds: index?.queuedIds ?? [] });
    },
    () => undefined,
  );

  for (const source of [sessionStore, syncStatusStore, profileStore])
    source.subscribe(() => queueTask.requestRun());
  queueTask.requestRun();
  return store;
}
