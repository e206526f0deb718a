import type { SessionRemote } from '@/firebase/accountRemote';
import type { Recording } from '@/logic/recording/recording';
import { decodeRecording } from '@/logic/recording/recordingCodec';
import { compareNewestFirst } from '@/logic/session/sessionOrder';
import type { Connectivity } from '@/services/connectivity/connectivity';
import type { AccountDatabase } from '@/storage/AccountDatabase';

const CACHE_SIZE = 4;

/** Reads tracks from storage, and downloads those that the phone does not hold. */
export class TrackLoader {
  /** Least recently used first. */
  private readonly recordingsById = new Map<string, Promise<Recording>>();
  private readonly downloadsById = new Map<string, Promise<string | null>>();
  /** The sessions whose track is missing on the server too. */
  private readonly unavailableIds = new Set<string>();

  constructor(
    private readonly database: AccountDatabase,
    private readonly remote: SessionRemote,
    private readonly connectivity: Connectivity,
  ) {}

  /** Repeated calls resolve to the same object. */
  loadRecording(sessionId: string): Promise<Recording> {
    if (this.database.tombstones.hasId(sessionId)) {
      return Promise.reject(new Error(`Session ${sessionId} is deleted.`));
    }
    const recording = this.recordingsById.get(sessionId) ?? this.readRecording(sessionId);
    this.recordingsById.delete(sessionId);
    this.recordingsById.set(sessionId, recording);
    recording.catch(() => this.recordingsById.delete(sessionId));
    if (this.recordingsById.size > CACHE_SIZE) this.recordingsById.delete([...this.recordingsById.keys()][0]);
    return recording;
  }

  /** Bypasses the cache, so that background work does not evict the game on screen. */
  async readRecording(sessionId: string): Promise<Recording> {
    const storedTrack = await this.database.tracks.readTrack(sessionId);
    if (storedTrack !== null) {
      try {
        return decodeRecording(storedTrack);
      } catch {
        await this.database.runTransaction(() => this.database.tracks.copyUnreadableTrack(sessionId));
      }
    }
    const track = await this.downloadTrack(sessionId);
    if (track === null)
      throw new Error(`Session ${sessionId} has no readable track on the phone or the server.`);
    // A full disk does not stop the player from viewing the game.
    await this.storeTrack(sessionId, track).catch(() => undefined);
    return decodeRecording(track);
  }

  /** Downloads the missing tracks, newest first. Rejects at the first failure. */
  async downloadMissingTracks(): Promise<void> {
    const { sessions, tracks } = this.database;
    const isMissing = (id: string) =>
      !tracks.hasTrack(id) && sessions.hasId(id) && !this.unavailableIds.has(id);
    const missingSessions = sessions.getValues().filter(({ id }) => isMissing(id));
    for (const { id } of missingSessions.sort(compareNewestFirst)) {
      const track = isMissing(id) ? await this.downloadTrack(id) : null;
      if (track !== null) await this.storeTrack(id, track);
    }
  }

  private async downloadTrack(sessionId: string): Promise<string | null> {
    if (this.unavailableIds.has(sessionId)) return null;
    if (!this.connectivity.isOnline())
      throw new Error(`The track of ${sessionId} cannot be downloaded offline.`);
    const download =
      this.downloadsById.get(sessionId) ??
      this.remote.fetchTrack(sessionId).finally(() => this.downloadsById.delete(sessionId));
    this.downloadsById.set(sessionId, download);
    const track = await download;
    if (track === null && this.database.sessions.hasId(sessionId)) this.unavailableIds.add(sessionId);
    return track;
  }

  private storeTrack(sessionId: string, track: string): Promise<void> {
    return this.database.runTransaction(async () => {
      if (this.database.sessions.hasId(sessionId)) await this.database.tracks.writeTrack(sessionId, track);
    });
  }
}
