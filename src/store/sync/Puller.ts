import type { AccountRemote, ChangeFeed } from '@/firebase/accountRemote';
import type { Profile } from '@/logic/profile/profile';
import type { AccountDatabase } from '@/storage/AccountDatabase';
import { RetryTimer } from '@/storage/RetryTimer';
import type { SyncedRepository } from '@/storage/SyncedRepository';
import { FeedPuller } from './FeedPuller';

export interface PullerCallbacks {
  /** `isActive` is false when the account is deleted, or its deletion has started. */
  onAccountStatus(isActive: boolean): void;
  /** The phone has everything that the server had at the start of the pull. */
  onComplete(): Promise<void>;
  /** An attempt failed, and a retry is scheduled. */
  onFailure(): void;
}

/** Pulls the server's changes: in pages first, then through listeners. */
export class Puller {
  private stopController = new AbortController();
  private latestAttempt: Promise<void> = Promise.resolve();
  private readonly retryTimer = new RetryTimer();

  constructor(
    private readonly database: AccountDatabase,
    private readonly remote: AccountRemote,
    private readonly callbacks: PullerCallbacks,
  ) {}

  /** Resolves when the pull has completed, failed or been stopped. A failure schedules a retry. */
  async restartPull(): Promise<void> {
    this.retryTimer.cancelRetry();
    this.stopController.abort();
    this.stopController = new AbortController();
    this.latestAttempt = this.runAttempt(this.stopController);
    for (let attempt; attempt !== this.latestAttempt;) {
      attempt = this.latestAttempt;
      await attempt;
    }
  }

  stopPull(): void {
    this.retryTimer.resetBackoff();
    this.stopController.abort();
  }

  private async runAttempt(stopController: AbortController): Promise<void> {
    const scheduleRetry = () => {
      if (stopController.signal.aborted) return;
      stopController.abort();
      this.retryTimer.scheduleRetry(() => this.restartPull());
      this.callbacks.onFailure();
    };
    await this.pullAndListen(stopController.signal, scheduleRetry).catch(scheduleRetry);
  }

  private async pullAndListen(stopSignal: AbortSignal, onError: () => void): Promise<void> {
    const { database, remote } = this;
    const createFeedPuller = <Value extends object>(
      repository: SyncedRepository<Value>,
      feed: ChangeFeed<Value>,
      applyValues = (values: Value[]) => repository.applyPulledValues(values),
    ) => {
      const getUnreadableIds = () => repository.getUnreadableIds();
      return new FeedPuller(
        database,
        { name: repository.directory, feed, applyValues, getUnreadableIds },
        stopSignal,
      );
    };
    const sessionDependencies = [
      createFeedPuller(database.pitches, remote.pitches),
      createFeedPuller(database.venues, remote.venues),
      createFeedPuller(database.tombstones, remote.tombstones, (values) =>
        database.applyPulledTombstones(values),
      ),
    ];
    const sessions = createFeedPuller(database.sessions, remote.sessions, (values) =>
      database.applyPulledSessions(values),
    );

    try {
      await Promise.all(sessionDependencies.map((puller) => puller.pullPages()));
      await sessions.pullPages();
    } finally {
      // The rules refuse the reads above for a deleted account, which only the profile reveals.
      if (!stopSignal.aborted) await this.applyProfile(await remote.profile.fetchProfile(), stopSignal);
    }
    if (stopSignal.aborted) return;

    [...sessionDependencies, sessions].forEach((puller) => puller.subscribeToChanges(onError));
    const onProfile = (profile: Profile | null) => this.applyProfile(profile, stopSignal).catch(onError);
    stopSignal.addEventListener('abort', remote.profile.subscribe(onProfile, onError));
    await this.callbacks.onComplete();
    if (!stopSignal.aborted) this.retryTimer.resetBackoff();
  }

  private async applyProfile(profile: Profile | null, stopSignal: AbortSignal): Promise<void> {
    if (stopSignal.aborted) return;
    this.callbacks.onAccountStatus(profile !== null);
    if (profile === null) throw new Error('The account is not active: profile is null.');
    await this.database.runTransaction(() => this.database.profile.applyPulledValues([profile]));
  }
}
