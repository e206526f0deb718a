import { getAnalysisInputKey } from '@/logic/analysis/analysisInputs';
import { encodeRecording } from '@/logic/recording/recordingCodec';
import { AccountModel } from './AccountModel';
import { GAME_COUNT } from './commands';
import type { EmulatorPhone } from './EmulatorPhone';
import { buildGame, buildPitch } from './games';
import type { MemoryPhone } from './MemoryPhone';

type AnyPhone = MemoryPhone | EmulatorPhone;

/** Two phones, two accounts and their server, in memory or on the emulators. */
export interface TestEnvironment {
  uids: string[];
  /** Both start signed in to the first account. */
  phones: AnyPhone[];
  runAction<Result>(action: Promise<Result>): Promise<Result>;
  advanceTime(durationMs: number): Promise<void>;
  waitUntil(runAssertions: () => Promise<void>): Promise<void>;
  readServer(uid: string): Promise<{ sessions: any[]; tracksById: Record<string, string> }>;
}

// Two games a month, so that several months are recounted.
const GAMES = Array.from({ length: GAME_COUNT }, (_, index) =>
  buildGame(index * 20, { id: `00000000-0000-4000-8000-00000000000${index}`, intervalSec: 20, bpm: null }),
);
const PITCH = buildPitch('pitch');

const selectSyncedFields = (sessions: any[]) =>
  sessions
    .map(({ id, title, trim, placeName, stats }) => ({ id, title, trim, placeName, stats }))
    .sort((first, second) => first.id.localeCompare(second.id));

/** Applies commands to the real stores, and compares them with an `AccountModel` after each one. */
export class SequenceRunner {
  private readonly models: AccountModel[];
  private readonly accountIndexes: number[];
  private commandCount = 0;

  constructor(private readonly environment: TestEnvironment) {
    this.models = environment.uids.map(() => new AccountModel());
    this.accountIndexes = environment.phones.map(() => 0);
  }

  async runCommands(commands: any[]) {
    for (const command of commands) {
      this.commandCount += 1;
      await this.applyCommand(command);
      await this.environment.advanceTime(command.delayMs);
      for (const [phoneIndex, phone] of this.environment.phones.entries()) {
        if (phone.storage.hasCrashed) await phone.restartApp();
        if (!phone.account) continue;
        expect(phone.account.uid).toBe(this.environment.uids[this.accountIndexes[phoneIndex]]);
        this.getModel(phoneIndex).checkPhone(phoneIndex, phone.sessionState.sessions);
      }
    }
    await this.removeFaults();
    for (const accountIndex of this.environment.uids.keys()) await this.checkConvergence(accountIndex);
  }

  private getModel(phoneIndex: number) {
    return this.models[this.accountIndexes[phoneIndex]];
  }

  private async applyCommand(command) {
    const phone = this.environment.phones[command.phoneIndex];
    switch (command.type) {
      case 'toggleOnline':
        return phone.setOnline(!phone.isOnline);
      case 'restart':
        return phone.restartApp();
      case 'scheduleCrash':
        return (phone.storage.writeCountBeforeCrash = command.writeCount);
      case 'loseReply':
        return (phone.monitor.lostReplyCount = 1);
      case 'fillDisk':
        return (phone.storage.freeWriteCount = command.writeCount);
      case 'freeDisk':
        return (phone.storage.freeWriteCount = Infinity);
      case 'switchAccount':
        return this.switchAccount(command.phoneIndex, 1 - this.accountIndexes[command.phoneIndex]);
      default:
        if (phone.account) await this.environment.runAction(this.tryAction(phone, command));
    }
  }

  /** An action may reject only because of an injected fault, or because its game was deleted meanwhile. */
  private async tryAction(phone: AnyPhone, command) {
    const { sessions } = phone.sessionState;
    const id = sessions[command.gameIndex % sessions.length]?.id;
    try {
      await this.applyAction(phone, command, id);
    } catch (error) {
      const isInjectedFault = /disk is full|has crashed|offline|unreachable/.test(error.message);
      if (error.matcherResult || !(isInjectedFault || this.getModel(command.phoneIndex).isDeleted(id)))
        throw error;
    }
  }

  private async applyAction(phone: AnyPhone, command, id: string | undefined) {
    const { phoneIndex } = command;
    switch (command.type) {
      case 'receive':
        return this.addRecording(phoneIndex, GAMES[command.gameIndex], 'watch');
      case 'import': {
        const importId = `00000000-0000-4000-9000-${String(this.commandCount).padStart(12, '0')}`;
        return this.addRecording(phoneIndex, { ...GAMES[command.gameIndex], id: importId }, 'file');
      }
      case 'togglePitch':
        if (phone.pitchState.pitches.length > 0) return phone.pitchState.removePitch(PITCH.id);
        return phone.pitchState.savePitch(PITCH);
    }
    if (id === undefined) return;
    switch (command.type) {
      case 'rename':
        return this.editSession(
          phoneIndex,
          id,
          'title',
          command.isCleared ? null : `Title ${this.commandCount}`,
        );
      case 'trim':
        return this.editSession(phoneIndex, id, 'trim', command.endT && { startT: 0, endT: command.endT });
      case 'delete':
        await phone.sessionState.deleteSession(id);
        return this.getModel(phoneIndex).recordDelete(id, phoneIndex);
    }
  }

  private async addRecording(phoneIndex: number, recording, source) {
    const model = this.getModel(phoneIndex);
    const result = await this.environment.phones[phoneIndex].sessionState.addRecording(recording, source);
    if (result.status === 'deleted') expect(model.isDeleted(recording.id)).toBe(true);
    else if (result.status === 'overlapping')
      expect([source, result.session.startedAt]).toEqual(['file', recording.startedAt]);
    else model.recordAdd(recording, phoneIndex);
  }

  private async editSession(phoneIndex: number, id: string, field: 'title' | 'trim', value: unknown) {
    const { phones } = this.environment;
    const model = this.getModel(phoneIndex);
    const syncedPhoneIndexes = [...phones.keys()].filter(
      (index) =>
        this.getModel(index) === model &&
        phones[index].account &&
        phones[index].findSession(id)?.syncState === 'synced',
    );
    await phones[phoneIndex].sessionState.editSession(id, { [field]: value });
    model.recordEdit(id, field, value, phoneIndex, syncedPhoneIndexes);
  }

  private async switchAccount(phoneIndex: number, accountIndex: number) {
    const phone = this.environment.phones[phoneIndex];
    try {
      await this.environment.runAction(phone.auth.signOut());
    } catch (error) {
      if (phone.storage.hasCrashed) return;
      throw error;
    }
    await phone.signIn(this.environment.uids[accountIndex]);
    this.accountIndexes[phoneIndex] = accountIndex;
  }

  private async removeFaults() {
    for (const phone of this.environment.phones) {
      phone.storage.freeWriteCount = Infinity;
      phone.storage.writeCountBeforeCrash = Infinity;
      if (phone.storage.hasCrashed) await phone.restartApp();
      if (!phone.isOnline) await phone.setOnline(true);
      await this.environment.runAction(phone.auth.retryOpenAccount());
    }
  }

  /** With no faults and no action by the player, both phones and the server must come to hold the model. */
  private async checkConvergence(accountIndex: number) {
    const { phones, uids } = this.environment;
    const model = this.models[accountIndex];
    for (const phoneIndex of phones.keys()) {
      if (this.accountIndexes[phoneIndex] !== accountIndex)
        await this.switchAccount(phoneIndex, accountIndex);
    }
    await this.environment.waitUntil(async () => {
      const { sessions, tracksById } = await this.environment.readServer(uids[accountIndex]);
      model.checkServer(sessions);
      const expectedTracks = sessions.map(({ id }) => [
        id,
        encodeRecording(model.gamesById.get(id).recording),
      ]);
      expect(tracksById).toEqual(Object.fromEntries(expectedTracks));
      for (const phone of phones) {
        expect(phone.syncStatus).toMatchObject({ hasCompletedFirstPull: true, pendingWriteCount: 0 });
        expect(selectSyncedFields(phone.sessionState.sessions)).toEqual(selectSyncedFields(sessions));
        expect(phone.sessionState.unreadableRecordCount).toBe(0);
        for (const session of sessions) {
          expect(session.stats.inputKey).toBe(getAnalysisInputKey(session, phone.pitchState.pitches));
        }
      }
    });
  }
}
