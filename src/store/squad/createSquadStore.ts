import { createStore } from 'zustand';
import { hasCallErrorCode } from '@/firebase/callFunction';
import { subscribeToMonthlyTotals } from '@/firebase/monthlyStats';
import { createSquadClient } from '@/firebase/squads';
import type { MonthlyTotals } from '@/logic/squad/leaderboard';
import type { Squad, SquadPreview } from '@/logic/squad/squad';
import type { Teammate } from '@/logic/squad/teammates';
import type { Account } from '@/store/accountState';
import { EMPTY_SQUAD_CACHE, replaceLeaderboard, type SquadCache, squadCacheSchema } from './squadCache';

const RECORD_NAME = 'squads';

interface TeammateList {
  sessionId: string;
  teammates: Teammate[];
  hasTracks: boolean;
}

/** Such a reply is ignored, so that tracks are neither dropped nor decoded again. */
function containsReply(list: TeammateList | null, reply: TeammateList): boolean {
  if (list?.sessionId !== reply.sessionId || (reply.hasTracks && !list.hasTracks)) return false;
  const teammates = list.teammates.map((teammate) =>
    reply.hasTracks ? teammate : { ...teammate, track: null },
  );
  return JSON.stringify(teammates) === JSON.stringify(reply.teammates);
}

/** Each async action needs the server, and rejects with a `CallError`. */
export interface SquadState extends SquadCache {
  isCacheLoaded: boolean;
  /** The teammates of the game that was opened last. Their tracks are never stored on the phone. */
  teammateList: TeammateList | null;
  selectSquad(squadId: string): void;
  loadSquads(): Promise<void>;
  loadLeaderboard(squadId: string, month: string): Promise<void>;
  /** Returns the unsubscribe function. */
  subscribeToOwnTotals(month: string, onTotals: (totals: MonthlyTotals) => void): () => void;
  loadTeammates(sessionId: string, includeTracks: boolean): Promise<void>;
  previewSquad(code: string): Promise<SquadPreview>;
  createSquad(name: string): Promise<void>;
  joinSquad(code: string): Promise<void>;
  leaveSquad(squadId: string): Promise<void>;
  renameSquad(squadId: string, name: string): Promise<void>;
  replaceInviteCode(squadId: string): Promise<void>;
  removeMember(squadId: string, memberUid: string): Promise<void>;
}

export function createSquadStore({ uid, services, records }: Account) {
  const client = createSquadClient(services.firebase.functions);
  /** A reply to a request that started before the latest change is out of date. */
  let changeCount = 0;
  let teammateRequestCount = 0;

  const store = createStore<SquadState>((_set, get) => ({
    ...EMPTY_SQUAD_CACHE,
    isCacheLoaded: false,
    teammateList: null,
    selectSquad: (selectedSquadId) => updateCache({ selectedSquadId }),
    loadSquads: async () => setSquads((await fetchCurrent(client.listSquads)).squads),

    async loadLeaderboard(squadId, month) {
      try {
        const leaderboard = await fetchCurrent(() => client.getLeaderboard(squadId, month));
        updateCache({ leaderboards: replaceLeaderboard(get(), squadId, month, leaderboard) });
      } catch (error) {
        if (hasCallErrorCode(error, 'permission-denied')) await get().loadSquads();
        throw error;
      }
    },

    subscribeToOwnTotals: (month, onTotals) =>
      subscribeToMonthlyTotals(services.firebase.firestore, uid, month, onTotals),

    async loadTeammates(sessionId, includeTracks) {
      const requestNumber = ++teammateRequestCount;
      const { teammates } = await fetchCurrent(() => client.getTeammates(sessionId, includeTracks));
      if (requestNumber !== teammateRequestCount) return;
      const reply = { sessionId, teammates, hasTracks: includeTracks };
      if (!containsReply(get().teammateList, reply)) store.setState({ teammateList: reply });
    },

    previewSquad: client.previewSquad,
    createSquad: (name) => applyChange(client.createSquad(name)),
    joinSquad: (code) => applyChange(client.joinSquad(code)),
    leaveSquad: (squadId) => applyChange(client.leaveSquad(squadId)),
    renameSquad: (squadId, name) => applyChange(client.renameSquad(squadId, name)),
    replaceInviteCode: (squadId) => applyChange(client.replaceInviteCode(squadId)),
    removeMember: (squadId, memberUid) => applyChange(client.removeMember(squadId, memberUid)),
  }));

  const cacheLoad = records
    .readRecord(RECORD_NAME, squadCacheSchema)
    .catch(() => null)
    .then((cache) => store.setState({ ...cache, isCacheLoaded: true }));

  function updateCache(changes: Partial<SquadCache>): void {
    store.setState(changes);
    // The server holds all of this, so a failed write loses nothing.
    records.writeRecord<SquadCache>(RECORD_NAME, squadCacheSchema, store.getState()).catch(() => undefined);
  }

  /** Drops what the player could see only through a squad that is no longer theirs. */
  function setSquads(squads: Squad[]): void {
    const { leaderboards, squads: previousSquads } = store.getState();
    const isOwnSquad = (squadId: string) => squads.some(({ id }) => id === squadId);
    if (previousSquads?.some(({ id }) => !isOwnSquad(id))) store.setState({ teammateList: null });
    updateCache({ squads, leaderboards: leaderboards.filter(({ squadId }) => isOwnSquad(squadId)) });
  }

  async function fetchCurrent<Reply>(sendRequest: () => Promise<Reply>): Promise<Reply> {
    const initialChangeCount = changeCount;
    const [reply] = await Promise.all([sendRequest(), cacheLoad]);
    return changeCount === initialChangeCount ? reply : fetchCurrent(sendRequest);
  }

  async function applyChange(request: Promise<{ squads: Squad[]; squadId?: string }>): Promise<void> {
    const [{ squads, squadId }] = await Promise.all([request, cacheLoad]);
    changeCount++;
    if (squadId !== undefined) store.setState({ selectedSquadId: squadId });
    setSquads(squads);
  }

  return store;
}
