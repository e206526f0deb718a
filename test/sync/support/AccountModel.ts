import type { Recording } from '@/logic/recording/recording';

type EditedField = 'title' | 'trim';

interface ModelGame {
  recording: Recording;
  /** The phones that acknowledged the game, and those that acknowledged its deletion. */
  addedBy: Set<number>;
  deletedBy: Set<number>;
  /** For each field, each phone's last edit that no later edit is known to replace. */
  edits: Record<EditedField, Map<number, unknown>>;
}

/** What one account must hold, built only from the results of the actions. */
export class AccountModel {
  readonly gamesById = new Map<string, ModelGame>();

  recordAdd(recording: Recording, phoneIndex: number) {
    if (!this.gamesById.has(recording.id)) {
      const edits = { title: new Map(), trim: new Map() };
      this.gamesById.set(recording.id, { recording, addedBy: new Set(), deletedBy: new Set(), edits });
    }
    this.gamesById.get(recording.id).addedBy.add(phoneIndex);
  }

  /** The last write to reach the server wins, so an edit that another phone still has queued may yet win. */
  recordEdit(
    id: string,
    field: EditedField,
    value: unknown,
    phoneIndex: number,
    syncedPhoneIndexes: number[],
  ) {
    const edits = this.gamesById.get(id).edits[field];
    syncedPhoneIndexes.forEach((index) => edits.delete(index));
    edits.set(phoneIndex, value);
  }

  recordDelete(id: string, phoneIndex: number) {
    this.gamesById.get(id).deletedBy.add(phoneIndex);
  }

  isDeleted(id: string): boolean {
    return this.gamesById.get(id)?.deletedBy.size > 0;
  }

  /** Holds at every moment, also offline. */
  checkPhone(phoneIndex: number, sessions: { id: string }[]) {
    const ids = sessions.map(({ id }) => id);
    const faults = ids
      .filter((id, index) => !this.gamesById.has(id) || ids.indexOf(id) !== index)
      .map((id) => `${id} is foreign or repeated`);
    for (const [id, { addedBy, deletedBy }] of this.gamesById) {
      if (deletedBy.has(phoneIndex) && ids.includes(id)) faults.push(`${id} returned`);
      if (addedBy.has(phoneIndex) && deletedBy.size === 0 && !ids.includes(id)) faults.push(`${id} is lost`);
    }
    expect(faults).toEqual([]);
  }

  /** Holds on the server once every phone has synced. */
  checkServer(sessions: any[]) {
    const expectedIds = [...this.gamesById.keys()].filter((id) => !this.isDeleted(id));
    expect(sessions.map(({ id }) => id).sort()).toEqual(expectedIds.sort());
    for (const session of sessions) {
      for (const [field, edits] of Object.entries(this.gamesById.get(session.id).edits)) {
        expect(edits.size > 0 ? [...edits.values()] : [null]).toContainEqual(session[field]);
      }
    }
  }
}
