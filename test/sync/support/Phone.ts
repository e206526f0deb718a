import type { StoreApi } from 'zustand';
import type { Backend } from '@/firebase/backend';
import type { Session } from '@/logic/session/session';
import type { AuthState } from '@/store/authState';
import { createAuthStore } from '@/store/createAuthStore';
import { FakeNotifications } from '@dev/fakes/FakeNotifications';
import { FaultyStorage } from './FaultyStorage';
import { RemoteMonitor } from './RemoteMonitor';

export interface PhoneOptions {
  storage?: FaultyStorage;
  timeZone?: string;
  isOnline?: boolean;
}

/** The real stores on one phone, without screens. */
export abstract class Phone {
  storage: FaultyStorage;
  timeZone: string;
  isOnline: boolean;
  authStore: StoreApi<AuthState>;
  readonly monitor = new RemoteMonitor();
  private readonly connectivityListeners = new Set<(isOnline: boolean) => void>();

  constructor({ storage = new FaultyStorage(), timeZone = 'UTC', isOnline = true }: PhoneOptions = {}) {
    this.storage = storage;
    this.timeZone = timeZone;
    this.isOnline = isOnline;
  }

  get auth() {
    return this.authStore.getState();
  }

  get account() {
    return this.auth.account;
  }

  get sessionState() {
    return this.account.sessionStore.getState();
  }

  get profileState() {
    return this.account.profileStore.getState();
  }

  get pitchState() {
    return this.account.pitchStore.getState();
  }

  get venueState() {
    return this.account.venueStore.getState();
  }

  get syncStatus() {
    return this.account.syncStatusStore.getState();
  }

  findSession(id: string): Session | undefined {
    return this.sessionState.sessions.find((session) => session.id === id);
  }

  protected setConnectivity(isOnline: boolean) {
    this.isOnline = isOnline;
    this.connectivityListeners.forEach((listener) => listener(isOnline));
  }

  protected createStore(backend: Backend) {
    const connectivity = {
      isOnline: () => this.isOnline,
      subscribe: (listener) => {
        this.connectivityListeners.add(listener);
        return () => this.connectivityListeners.delete(listener);
      },
    };
    const services = {
      storage: this.storage,
      connectivity,
      notifications: new FakeNotifications(),
      getTimeZone: () => this.timeZone,
    };
    this.authStore = createAuthStore(services as any, this.monitor.wrapBackend(backend));
  }

  /** Stops the app without warning: no later write reaches the storage that the next launch reads. */
  protected async killApp() {
    const killedStorage = this.storage;
    this.storage = killedStorage.simulateCrash();
    await this.auth.dispose();
  }
}
