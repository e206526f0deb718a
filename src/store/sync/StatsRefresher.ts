import { ANALYSIS_VERSION, getAnalysisInputKey } from '@/logic/analysis/analysisInputs';
import { analyzeRecording } from '@/logic/analysis/analyzeRecording';
import type { SessionDocument } from '@/logic/session/session';
import { compareNewestFirst } from '@/logic/session/sessionOrder';
import type { AccountDatabase } from '@/storage/AccountDatabase';
import { yieldToEventLoop } from '@/storage/yieldToEventLoop';
import type { TrackLoader } from './TrackLoader';

/** Recomputes the stats that no longer match their trim, periods, pitches or analysis version. */
export class StatsRefresher {
  private checkedSessions = new WeakSet<SessionDocument>();
  /**
   * The `id/inputKey` pairs that were queued since the pitches last changed. Each is pushed only once,
   * so two phones that hold different pitches do not overwrite each other's stats in a loop.
   */
  private readonly pushedKeys = new Set<string>();

  constructor(
    private readonly database: AccountDatabase,
    private readonly trackLoader: TrackLoader,
    private readonly closeSignal: AbortSignal,
  ) {
    database.pitches.subscribe(() => {
      this.checkedSessions = new WeakSet();
      this.pushedKeys.clear();
    });
  }

  /** Works newest first. A session that fails does not stop the others, and the call then rejects at the end. */
  async refreshStaleSessions(): Promise<void> {
    const staleSessions = this.database.sessions.getValues().filter((session) => this.isStale(session));
    const errors: unknown[] = [];
    for (const { id } of staleSessions.sort(compareNewestFirst)) {
      await yieldToEventLoop();
      if (this.closeSignal.aborted) return;
      await this.refreshSession(id).catch((error) => errors.push(error));
    }
    if (errors.length > 0) throw errors[0];
  }

  private isStale(session: SessionDocument): boolean {
    if (this.checkedSessions.has(session)) return false;
    const { analysisVersion, inputKey } = session.stats;
    const isStale =
      analysisVersion < ANALYSIS_VERSION ||
      inputKey !== getAnalysisInputKey(session, this.database.getPitches());
    if (!isStale) this.checkedSessions.add(session);
    return isStale;
  }

  private getStaleSession(id: string): SessionDocument | undefined {
    const session = this.database.sessions.getRecord(id)?.value;
    return session && this.isStale(session) ? session : undefined;
  }

  private async refreshSession(id: string): Promise<void> {
    if (!this.getStaleSession(id)) return;
    const recording = await this.trackLoader.readRecording(id);
    await this.database.runTransaction(async () => {
      const session = this.getStaleSession(id);
      if (!session) return;
      const { trim, periods } = session;
      const { stats } = analyzeRecording(recording, { trim, periods, pitches: this.database.getPitches() });
      const pushKey = `${id}/${stats.inputKey}`;
      // Stats from a newer version of the app stay on the server.
      if (this.pushedKeys.has(pushKey) || session.stats.analysisVersion > ANALYSIS_VERSION) {
        await this.database.sessions.setUnqueuedFields(id, { stats });
      } else {
        await this.database.sessions.queueEdit(id, { stats });
        this.pushedKeys.add(pushKey);
      }
      this.checkedSessions.add(this.database.sessions.requireRecord(id).value);
    });
  }
}
