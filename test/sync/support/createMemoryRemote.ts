import { type AccountRemote, compareCursors, type WriteResult } from '@/firebase/accountRemote';
import type { MemoryAccount, MemoryCollection } from './MemoryServer';
import { sleep } from './virtualTime';

const PAGE_SIZE = 100;
const ONE_WAY_DELAY_MS = 10;

export interface MemoryLink {
  isReachable(): boolean;
  /** Below 10 ms a change overtakes the reply to the write that caused it; above, it follows. */
  listenerDelayMs: number;
  /** Separates the documents that the phone's version of the app can read from the others. */
  parseValues(values: { id: string }[]): { values: any[]; skippedIds: string[] };
}

/** Runs `handleRequest` on the server. The link can fail before the request arrives, or before the reply does. */
export async function sendRequest<Result>(link: MemoryLink, handleRequest: () => Result): Promise<Result> {
  async function transmitMessage() {
    await sleep(ONE_WAY_DELAY_MS);
    if (!link.isReachable()) throw new Error('The server is unreachable.');
  }
  await transmitMessage();
  const result = handleRequest();
  await transmitMessage();
  return result;
}

export function createMemoryRemote(account: MemoryAccount, link: MemoryLink): AccountRemote {
  const sendRead = <Result>(getResult: () => Result) =>
    sendRequest(link, () => {
      if (account.profile === null) throw new Error('permission-denied');
      return getResult();
    });

  const sendWrite = (applyWrite: () => boolean | void) =>
    sendRequest<WriteResult>(link, () =>
      account.profile && applyWrite() !== false ? 'committed' : 'rejected',
    );

  /** Calls `deliver` later, for the initial snapshot and for each call of a listener that is added to `listeners`. */
  function addListener(
    listeners: Set<any>,
    initialArguments: any[][],
    onEvent: (...parameters: any[]) => void,
  ) {
    const listener = (...parameters) =>
      setTimeout(() => listeners.has(listener) && onEvent(...parameters), link.listenerDelayMs);
    listeners.add(listener);
    initialArguments.forEach((parameters) => listener(...parameters));
    return () => void listeners.delete(listener);
  }

  const createFeed = (collection: MemoryCollection<any>) => ({
    fetchValue: (id) => sendRead(() => collection.get(id)),
    fetchByIds: (ids) => sendRead(() => link.parseValues(ids.flatMap((id) => collection.get(id) ?? []))),
    fetchPage: (after) =>
      sendRead(() => {
        const entries = collection.getEntriesAfter(after).slice(0, PAGE_SIZE);
        const changes = link.parseValues(entries.map(({ value }) => value));
        return { ...changes, cursor: entries.at(-1)?.cursor ?? null, hasMore: entries.length === PAGE_SIZE };
      }),
    subscribe: (after, onChanges) =>
      addListener(
        collection.listeners,
        collection.getEntriesAfter(after).map(({ value, cursor }) => [value, cursor]),
        (value, cursor) => {
          if (after === null || compareCursors(cursor, after) > 0)
            onChanges({ ...link.parseValues([value]), cursor });
        },
      ),
  });

  return {
    profile: {
      fetchProfile: () => sendRequest(link, () => account.profile),
      subscribe: (onProfile) => addListener(account.profileListeners, [[account.profile]], onProfile),
      updateSettings: (changes) => sendWrite(() => account.setProfile({ ...account.profile, ...changes })),
    },
    sessions: {
      ...createFeed(account.sessions),
      createSession: (session, track) => sendWrite(() => account.createSession(session, track)),
      updateSession: (id, changes) => sendWrite(() => account.sessions.update(id, changes)),
      fetchTrack: (id) => sendRead(() => account.tracksById.get(id) ?? null),
    },
    tombstones: {
      ...createFeed(account.tombstones),
      deleteSession: (id) => sendWrite(() => account.deleteSession(id)),
    },
    pitches: {
      ...createFeed(account.pitches),
      writePitch: (id, pitch) => sendWrite(() => account.pitches.set({ id, pitch })),
    },
    venues: {
      ...createFeed(account.venues),
      renameVenue: (id, name) => sendWrite(() => account.venues.update(id, { name })),
    },
  };
}
