import { FieldValue } from 'firebase-admin/firestore';
import type { Profile } from '@/logic/profile/profile';
import type { Recording } from '@/logic/recording/recording';
import { createGameDocuments } from '@dev/seed/createGameDocuments';
import { getUserCollection, getUserReference, type UserCollectionName } from '@functions/platform/references';
import { handleSessionChange, type SessionChange } from '@functions/sessions/handleSessionChange';
import { createAccount } from '@test/support/accounts';

/** An account in an isolated project. Writes queue their events, and the test chooses when each is delivered. */
export class SimulatedAccount {
  readonly pendingEvents: SessionChange[] = [];
  private sessionsById = new Map();

  private constructor(readonly uid: string) {}

  static async createAccount(profile?: Partial<Profile>) {
    return new SimulatedAccount(await createAccount(profile));
  }

  getReference(collectionName: UserCollectionName, id: string) {
    return getUserCollection(this.uid, collectionName).doc(id);
  }

  async readCollection(collectionName: UserCollectionName): Promise<any[]> {
    const { docs } = await getUserCollection(this.uid, collectionName).get();
    return docs.map((document) => ({ ...document.data(), id: document.id }));
  }

  async readSession(id: string) {
    return (await this.getReference('sessions', id).get()).data();
  }

  updateProfile(changes: object) {
    return getUserReference(this.uid).update(changes);
  }

  async uploadGame(recording: Recording, changes: { session?: object; points?: object } = {}) {
    const { session, points } = createGameDocuments(recording);
    await this.getReference('points', recording.id).set({ ...points, ...changes.points });
    await this.getReference('sessions', recording.id).set({ ...session, ...changes.session });
    await this.queueEvents();
  }

  async editSession(id: string, changes: object) {
    await this.getReference('sessions', id).update({ ...changes, updatedAt: FieldValue.serverTimestamp() });
    await this.queueEvents();
  }

  async deleteSession(id: string) {
    await this.getReference('sessions', id).delete();
    await this.getReference('points', id).delete();
    await this.queueEvents();
  }

  async deliverEvent(event: SessionChange) {
    await handleSessionChange(event);
    await this.queueEvents();
  }

  /** Delivers the pending events in order, and those that they cause. */
  async deliverAllEvents() {
    while (this.pendingEvents.length > 0) await this.deliverEvent(this.pendingEvents.shift());
  }

  async uploadAndDeliverGames(...recordings: Recording[]) {
    for (const recording of recordings) await this.uploadGame(recording);
    await this.deliverAllEvents();
  }

  private async queueEvents() {
    const { docs } = await getUserCollection(this.uid, 'sessions').get();
    const sessionsById = new Map<string, any>(docs.map((document) => [document.id, document]));
    for (const sessionId of new Set([...this.sessionsById.keys(), ...sessionsById.keys()])) {
      const [before, after] = [this.sessionsById.get(sessionId), sessionsById.get(sessionId)];
      if (before && after?.updateTime.isEqual(before.updateTime)) continue;
      this.pendingEvents.push({ uid: this.uid, sessionId, before: before?.data(), after: after?.data() });
    }
    this.sessionsById = sessionsById;
  }
}
