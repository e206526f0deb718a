import type { Backend } from '@/firebase/backend';
import { CallError } from '@/firebase/callFunction';
import { createMemoryRemote, type MemoryLink, sendRequest } from './createMemoryRemote';
import type { MemoryServer } from './MemoryServer';
import { Phone, type PhoneOptions } from './Phone';
import { advanceTime, runToCompletion } from './virtualTime';

/** A phone whose backend is a `MemoryServer`. It needs virtual time. A test's e-mail address is its uid. */
export class MemoryPhone extends Phone {
  /** The user that Firebase Auth has stored. */
  authUid: string | null = null;
  authStartDelayMs = 0;
  /** The Firebase project of the installed build. */
  projectId = 'production';
  /** False models a connection that the phone reports as online, but that carries nothing. */
  isServerReachable = true;
  listenerDelayMs = 15;
  /** The remote documents whose format this version of the app does not know. */
  unknownFormatIds: string[] = [];

  constructor(
    private readonly server: MemoryServer,
    options?: PhoneOptions,
  ) {
    super(options);
  }

  static async startPhone(server: MemoryServer, uid: string | null, options?: PhoneOptions) {
    const phone = new MemoryPhone(server, options);
    phone.authUid = uid;
    await phone.launchApp();
    return phone;
  }

  /** Resolves as soon as the status is not 'loading'. */
  async launchApp() {
    this.createStore(this.createBackend());
    await runToCompletion(
      new Promise((resolve) =>
        this.authStore.subscribe(({ status }) => status !== 'loading' && resolve(status)),
      ),
    );
  }

  async stopApp() {
    await runToCompletion(this.killApp());
  }

  async restartApp() {
    await this.stopApp();
    await this.launchApp();
  }

  signIn(uid: string) {
    return runToCompletion(this.auth.verifyCode(uid, '123456'));
  }

  async setOnline(isOnline: boolean) {
    this.setConnectivity(isOnline);
    await advanceTime(0);
  }

  private createBackend(): Backend {
    const { storage } = this;
    const link: MemoryLink = {
      isReachable: () => this.isOnline && this.isServerReachable && !storage.hasCrashed,
      listenerDelayMs: this.listenerDelayMs,
      parseValues: (values) => ({
        values: values.filter(({ id }) => !this.unknownFormatIds.includes(id)),
        skippedIds: values.map(({ id }) => id).filter((id) => this.unknownFormatIds.includes(id)),
      }),
    };
    const callFunction = (handleCall) =>
      sendRequest(link, handleCall).catch((error) => {
        throw new CallError('unreachable', error.message);
      });
    return {
      projectId: this.projectId,
      subscribeToUid: (listener) => {
        const timer = setTimeout(() => listener(this.authUid), this.authStartDelayMs);
        return () => clearTimeout(timer);
      },
      requestCode: async () => {},
      signIn: async (email) => (this.authUid = email),
      signOut: async () => {
        this.authUid = null;
      },
      deleteAccount: async () => {
        await callFunction(() => this.server.getAccount(this.authUid).setProfile(null));
      },
      isAccountDeleted: (uid) => callFunction(() => this.server.getAccount(uid).profile === null),
      createAccountRemote: (uid) => createMemoryRemote(this.server.getAccount(uid), link),
    };
  }
}
