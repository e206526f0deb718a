import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { AccountRemote } from '@/firebase/accountRemote';
import type { Services } from '@/services/services';
import type { AccountDatabase } from '@/storage/AccountDatabase';
import { Outbox } from '@/storage/Outbox';
import type { SyncStatusState } from '../accountState';
import { createDeferred } from '../createDeferred';
import { setChangedState } from '../setChangedState';
import { BackgroundTask } from './BackgroundTask';
import { createOutboxChannels } from './createOutboxChannels';
import { Puller } from './Puller';
import { rebuildUnreadableRecords } from './rebuildUnreadableRecords';
import { StatsRefresher } from './StatsRefresher';
import { syncTimeZone } from './syncTimeZone';
import { TrackLoader } from './TrackLoader';

const FIRST_PULL_PATH = 'hasCompletedFirstPull';

export interface SyncEngineOptions {
  database: AccountDatabase;
  remote: AccountRemote;
  services: Services;
  closeSignal: AbortSignal;
  /** Resolves when Firebase Auth has confirmed the account's uid. */
  authenticated: Promise<void>;
  onAccountStatus(isActive: boolean): void;
}

/** Runs an account's background work: the rest of the load, push, pull, track downloads and stats refresh. */
export class SyncEngine {
  readonly outbox: Outbox;
  readonly trackLoader: TrackLoader;
  readonly statusStore: StoreApi<SyncStatusState>;
  private readonly puller: Puller;
  private readonly syncTask: BackgroundTask;
  private readonly statsRefreshTask: BackgroundTask;
  private readonly trackDownloadTask: BackgroundTask;
  private isPullComplete = false;
  /** Resolved and replaced when the phone goes offline or the account closes. */
  private interruption = createDeferred();

  constructor(private readonly options: SyncEngineOptions) {
    const { database, remote, services, closeSignal, onAccountStatus } = options;
    this.outbox = new Outbox(createOutboxChannels(database, remote));
    this.puller = new Puller(database, remote, {
      onAccountStatus,
      onComplete: () => this.finishPull(),
      onFailure: () => this.reportPullFailure(),
    });
    this.trackLoader = new TrackLoader(database, remote.sessions, services.connectivity);
    const statsRefresher = new StatsRefresher(database, this.trackLoader, closeSignal);
    this.syncTask = new BackgroundTask(() => this.syncNow(), closeSignal);
    this.statsRefreshTask = new BackgroundTask(async () => {
      await database.loadAllRecords();
      await statsRefresher.refreshStaleSessions();
    }, closeSignal);
    this.trackDownloadTask = new BackgroundTask(async () => {
      if (this.isPullComplete) await this.trackLoader.downloadMissingTracks();
    }, closeSignal);
    this.statusStore = createStore<SyncStatusState>(() => ({
      isOnline: services.connectivity.isOnline(),
      hasCompletedFirstPull: false,
      hasFirstPullFailed: false,
      ...this.outbox.getWriteCounts(),
      syncNow: () => this.syncNow(),
    }));
  }

  async loadStatus(): Promise<void> {
    const hasCompletedFirstPull = await this.options.database.storage.readValue(FIRST_PULL_PATH, z.boolean());
    this.statusStore.setState({ hasCompletedFirstPull: hasCompletedFirstPull ?? false });
  }

  /** Call this once, after the first page is loaded. */
  startSync(): void {
    const { database, services, closeSignal } = this.options;
    const publishWriteCounts = () => setChangedState(this.statusStore, this.outbox.getWriteCounts());
    this.outbox.subscribe(publishWriteCounts);
    for (const repository of database.getRepositories()) {
      repository.subscribe(() => {
        publishWriteCounts();
        void this.outbox.sendQueuedWrites();
      });
    }
    database.pitches.subscribe(() => this.statsRefreshTask.requestRun());
    database.sessions.subscribe(() => this.requestSessionTasks());

    const unsubscribe = services.connectivity.subscribe((isOnline) => this.applyConnectivity(isOnline));
    closeSignal.addEventListener('abort', () => {
      unsubscribe();
      this.stopNetworkWork();
    });
    publishWriteCounts();
    this.requestSessionTasks();
    this.applyConnectivity(services.connectivity.isOnline());
  }

  private requestSessionTasks(): void {
    this.statsRefreshTask.requestRun();
    this.trackDownloadTask.requestRun();
  }

  private applyConnectivity(isOnline: boolean): void {
    setChangedState(this.statusStore, { isOnline });
    if (isOnline) this.syncTask.requestRun();
    else this.stopNetworkWork();
  }

  private canUseNetwork(): boolean {
    return this.options.services.connectivity.isOnline() && !this.options.closeSignal.aborted;
  }

  private stopNetworkWork(): void {
    this.isPullComplete = false;
    this.outbox.pauseQueue();
    this.puller.stopPull();
    this.interruption.resolve();
    this.interruption = createDeferred();
  }

  private async syncNow(): Promise<void> {
    if (this.canUseNetwork()) await Promise.race([this.pushAndPull(), this.interruption.promise]);
  }

  private async pushAndPull(): Promise<void> {
    const { database, services, authenticated } = this.options;
    await Promise.all([database.loadAllRecords(), authenticated]);
    // A full disk must not stop the uploads. The next sync compares the time zones again.
    await syncTimeZone(database, services.getTimeZone()).catch(() => undefined);
    if (this.canUseNetwork()) await Promise.all([this.outbox.retryAllWrites(), this.puller.restartPull()]);
  }

  private reportPullFailure(): void {
    const { hasCompletedFirstPull } = this.statusStore.getState();
    setChangedState(this.statusStore, { hasFirstPullFailed: !hasCompletedFirstPull });
  }

  private async finishPull(): Promise<void> {
    const { database } = this.options;
    await database.storage.writeValue(FIRST_PULL_PATH, z.boolean(), true);
    await rebuildUnreadableRecords(database, this.trackLoader);
    setChangedState(this.statusStore, { hasCompletedFirstPull: true, hasFirstPullFailed: false });
    this.isPullComplete = this.canUseNetwork();
    this.requestSessionTasks();
  }
}
