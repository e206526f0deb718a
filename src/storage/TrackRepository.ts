import type { AccountStorage } from './AccountStorage';
import { getIdOfPath } from './SyncedRepository';

const PATH_PREFIX = 'tracks/';

/** Encoded tracks by session id. Call every method that writes inside `AccountStorage.runExclusive`. */
export class TrackRepository {
  private readonly storedIds = new Set<string>();

  constructor(private readonly storage: AccountStorage) {}

  indexPaths(paths: string[]): void {
    for (const path of paths) if (path.startsWith(PATH_PREFIX)) this.storedIds.add(getIdOfPath(path));
  }

  getIds(): string[] {
    return [...this.storedIds];
  }

  hasTrack(sessionId: string): boolean {
    return this.storedIds.has(sessionId);
  }

  readTrack(sessionId: string): Promise<string | null> {
    return this.storage.readText(PATH_PREFIX + sessionId);
  }

  async writeTrack(sessionId: string, track: string): Promise<void> {
    await this.storage.writeText(PATH_PREFIX + sessionId, track);
    this.storedIds.add(sessionId);
  }

  copyUnreadableTrack(sessionId: string): Promise<void> {
    return this.storage.copyUnreadableText(PATH_PREFIX + sessionId);
  }

  removeTracks(sessionIds: string[]): Promise<void> {
    const removedIds = sessionIds.filter((sessionId) => this.storedIds.delete(sessionId));
    return this.storage.removePathsAndCopies(removedIds.map((sessionId) => PATH_PREFIX + sessionId));
  }
}
