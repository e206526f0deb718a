import { disableNetwork, enableNetwork, type Firestore } from 'firebase/firestore';
import { createStore } from 'zustand';
import type { Connectivity } from '@/services/connectivity/connectivity';
import { type BackendAddress, getPorts } from '@dev/backend/addresses';

/** An offline switch that cuts off the backend: Firestore's streams, and each `fetch` to Auth or Functions. */
export class FakeConnectivity implements Connectivity {
  readonly store = createStore(() => ({ isOnline: true }));
  private restoreFetch: (() => void) | null = null;

  constructor(
    private readonly firestore: Firestore,
    private readonly address: BackendAddress,
  ) {}

  isOnline(): boolean {
    return this.store.getState().isOnline;
  }

  subscribe(listener: (isOnline: boolean) => void) {
    return this.store.subscribe(({ isOnline }) => listener(isOnline));
  }

  async setOnline(isOnline: boolean): Promise<void> {
    if (isOnline === this.isOnline()) return;
    if (isOnline) this.restoreFetch?.();
    else this.restoreFetch = this.blockBackendRequests();
    const networkChange = isOnline ? enableNetwork(this.firestore) : disableNetwork(this.firestore);
    this.store.setState({ isOnline });
    await networkChange;
  }

  private blockBackendRequests(): () => void {
    const { auth, functions } = getPorts(this.address.basePort);
    const blockedOrigins = [auth, functions].map((port) => `http://${this.address.host}:${port}/`);
    const originalFetch = globalThis.fetch;
    globalThis.fetch = (input, init) =>
      blockedOrigins.some((origin) => String(input).startsWith(origin))
        ? Promise.reject(new TypeError('Network request failed'))
        : originalFetch(input, init);
    return () => {
      globalThis.fetch = originalFetch;
    };
  }
}
