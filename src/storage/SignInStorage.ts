import type { KeyValueStorage } from '@/services/keyValueStorage/keyValueStorage';
import { removeAccountData } from './AccountStorage';

const UID_KEY = 'v1/auth/uid';
const DELETING_UID_KEY = 'v1/auth/deletingUid';

/** Remembers across restarts who is signed in, and whose deletion was requested. */
export class SignInStorage {
  private storedUid: string | null = null;
  private deletingUid: string | null = null;

  constructor(private readonly storage: KeyValueStorage) {}

  /** Resolves to the uid that was signed in when the app last ran. */
  async loadUid(): Promise<string | null> {
    const textsByKey = new Map(await this.storage.multiGet([UID_KEY, DELETING_UID_KEY]));
    this.storedUid = textsByKey.get(UID_KEY) ?? null;
    this.deletingUid = textsByKey.get(DELETING_UID_KEY) ?? null;
    return this.storedUid;
  }

  async writeUid(uid: string | null): Promise<void> {
    if (uid === this.storedUid) return;
    // The removal succeeds on a full disk, so the next launch cannot open the previous account.
    await this.storage.removeItem(UID_KEY);
    this.storedUid = null;
    if (uid !== null) await this.storage.setItem(UID_KEY, uid);
    this.storedUid = uid;
  }

  async markDeletion(uid: string): Promise<void> {
    this.deletingUid = uid;
    // A full disk must not prevent a deletion. The stored mark matters only if the app stops before it ends.
    await this.storage.setItem(DELETING_UID_KEY, uid).catch(() => undefined);
  }

  async clearDeletionMark(uid: string): Promise<void> {
    if (this.deletingUid !== uid) return;
    this.deletingUid = null;
    await this.storage.removeItem(DELETING_UID_KEY);
  }

  /** Removes the data of the account whose deletion was requested, unless it is still signed in. */
  async removeDeletedAccountData(signedInUid: string | null): Promise<void> {
    const uid = this.deletingUid;
    if (uid === null || uid === signedInUid) return;
    await removeAccountData(this.storage, uid);
    await this.clearDeletionMark(uid);
  }
}
