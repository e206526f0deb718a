import { signInWithCustomToken } from 'firebase/auth';
import { disableNetwork, enableNetwork, setLogLevel, terminate } from 'firebase/firestore';
import { createFirebaseBackend } from '@/firebase/backend';
import { getAdminClients } from '@dev/backend/admin';
import { createClient } from '@test/support/players';
import { waitUntil } from '@test/support/waitUntil';
import { Phone, type PhoneOptions } from './Phone';

// The SDK logs a warning for each refused write, which these tests cause on purpose.
setLogLevel('silent');

const runningPhones = new Set<EmulatorPhone>();

export async function stopPhones() {
  await Promise.all([...runningPhones].map((phone) => phone.stopApp()));
}

afterEach(stopPhones);

/** A phone whose backend is the emulators. Each launch has a new Firebase client, with an empty cache. */
export class EmulatorPhone extends Phone {
  client: ReturnType<typeof createClient>;

  /** A uid of null starts signed out. */
  static async startPhone(uid: string | null, options?: PhoneOptions) {
    const phone = new EmulatorPhone(options);
    await phone.launchApp(uid);
    return phone;
  }

  async launchApp(uid: string | null) {
    this.client = createClient();
    if (uid !== null) await this.signInToFirebase(uid);
    if (!this.isOnline) await disableNetwork(this.client.firestore);
    this.createStore(createFirebaseBackend(this.client));
    runningPhones.add(this);
    await waitUntil(() => expect(this.auth.status).not.toBe('loading'));
  }

  async stopApp() {
    runningPhones.delete(this);
    await this.killApp();
    await terminate(this.client.firestore);
  }

  async restartApp() {
    const uid = this.client.auth.currentUser?.uid ?? null;
    await this.stopApp();
    await this.launchApp(uid);
  }

  async signIn(uid: string) {
    await this.signInToFirebase(uid);
    await waitUntil(() => expect(this.auth.status).toMatch(/signedIn|failed/));
  }

  async setOnline(isOnline: boolean) {
    await (isOnline ? enableNetwork : disableNetwork)(this.client.firestore);
    this.setConnectivity(isOnline);
  }

  waitUntilSynced() {
    return waitUntil(() =>
      expect(this.syncStatus).toMatchObject({ hasCompletedFirstPull: true, pendingWriteCount: 0 }),
    );
  }

  private async signInToFirebase(uid: string) {
    await signInWithCustomToken(this.client.auth, await getAdminClients().auth.createCustomToken(uid));
  }
}
