import { z } from 'zod';
import { buildGame } from '@test/sync/support/games';
import { MemoryPhone } from '@test/sync/support/MemoryPhone';
import { setUpMemoryAccount, UID } from '@test/sync/support/setUpMemoryAccount';
import { advanceTime, finishBackgroundWork, runToCompletion } from '@test/sync/support/virtualTime';

const { startPhone, getServer, getRemoteAccount } = setUpMemoryAccount();
const game = buildGame();

async function startPhoneWithUnsyncedGame() {
  const phone = await startPhone();
  phone.monitor.shouldReject = () => true;
  await phone.sessionState.addRecording(game, 'watch');
  return phone;
}

describe('launching', () => {
  test('is signed out without a stored user', async () => {
    const phone = await MemoryPhone.startPhone(getServer(), null);

    expect(phone.auth).toMatchObject({ status: 'signedOut', account: null });
  });

  test('opens the last account before Firebase Auth has started, and uses no network until then', async () => {
    const phone = await startPhoneWithUnsyncedGame();
    await finishBackgroundWork();
    phone.authStartDelayMs = 30_000;
    phone.monitor.documentReadCount = 0;
    const launchTimeMs = Date.now();

    await phone.restartApp();

    expect(Date.now()).toBe(launchTimeMs);
    expect(phone.sessionState.sessions).toHaveLength(1);
    await advanceTime(29_000);
    expect(phone.monitor.documentReadCount).toBe(0);
  });

  test('signs out, and keeps an unsynced game, when Firebase Auth no longer has the user', async () => {
    const phone = await startPhoneWithUnsyncedGame();
    phone.authUid = null;

    await phone.restartApp();
    await finishBackgroundWork();

    expect(phone.auth.status).toBe('signedOut');
    expect(phone.storage.findKeys(game.id)).toHaveLength(2);
  });

  test('fails offline without a stored profile, and recovers on reconnection', async () => {
    const phone = await startPhone({ isOnline: false });
    expect(phone.auth.status).toBe('failed');

    await phone.setOnline(true);
    await finishBackgroundWork();

    expect(phone.auth.status).toBe('signedIn');
  });
});

describe('signing out', () => {
  test('hides the games from the next account, and keeps their queued writes', async () => {
    const phone = await startPhoneWithUnsyncedGame();
    await phone.auth.signOut();
    phone.monitor.shouldReject = () => false;

    await phone.signIn('other');
    await finishBackgroundWork();
    expect(phone.sessionState.sessions).toEqual([]);
    await phone.auth.signOut();
    await phone.signIn(UID);
    await finishBackgroundWork();

    expect(getRemoteAccount().sessions.get(game.id)).not.toBeNull();
  });

  test('keeps an unsynced game of an active account at the next launch', async () => {
    const phone = await startPhoneWithUnsyncedGame();
    await phone.auth.signOut();

    await phone.restartApp();
    await finishBackgroundWork();

    expect(phone.storage.findKeys(game.id)).toHaveLength(2);
  });

  test('keeps an unsynced game under a build of another project, which lacks the account', async () => {
    const phone = await startPhoneWithUnsyncedGame();
    await phone.auth.signOut();
    await phone.stopApp();
    phone.projectId = 'staging';
    getRemoteAccount().setProfile(null);

    await phone.launchApp();
    await finishBackgroundWork();

    expect(phone.storage.findKeys(game.id)).toHaveLength(2);
  });

  test('closes the account, which then refuses writes and leaves no timer', async () => {
    const phone = await startPhone();
    const { closeSignal, records } = phone.account;

    await phone.auth.signOut();

    expect(closeSignal.aborted).toBe(true);
    await expect(records.writeRecord('count', z.number(), 1)).rejects.toThrow('closed');
    expect(jest.getTimerCount()).toBe(0);
  });
});

describe('an account that another phone deletes', () => {
  async function createStoppedPhone({ isSignedOut = false } = {}) {
    const phone = await startPhoneWithUnsyncedGame();
    if (isSignedOut) await phone.auth.signOut();
    await phone.stopApp();
    getRemoteAccount().setProfile(null);
    phone.authUid = null;
    return phone;
  }

  test.each([
    ['closed', false],
    ['signed out', true],
  ])('is removed, with its unsynced game, from a phone that was %s', async (_, isSignedOut) => {
    const phone = await createStoppedPhone({ isSignedOut });

    await phone.launchApp();
    await finishBackgroundWork();

    expect(phone.auth.status).toBe('signedOut');
    expect(phone.storage.findKeys('')).toEqual([]);
  });

  test('is removed while another account is signed in, which keeps its data', async () => {
    const phone = await createStoppedPhone({ isSignedOut: true });
    phone.authUid = 'other';

    await phone.launchApp();
    await finishBackgroundWork();

    expect(phone.storage.findKeys(`accounts/${UID}/`)).toEqual([]);
    expect(phone.storage.findKeys('accounts/other/profile')).toHaveLength(1);
  });

  test('is kept while the server does not confirm the deletion', async () => {
    const phone = await createStoppedPhone();
    phone.isServerReachable = false;

    await phone.launchApp();
    await advanceTime(120_000);

    expect(phone.storage.findKeys(game.id)).toHaveLength(2);
  });

  test('is removed when its stored profile is unreadable', async () => {
    const phone = await createStoppedPhone();
    phone.storage.items.set(phone.storage.findKeys('/profile/')[0], '{');

    await phone.launchApp();
    await finishBackgroundWork();

    expect(phone.storage.findKeys('')).toEqual([]);
  });

  test('is kept when its project is not recorded', async () => {
    const phone = await createStoppedPhone();
    phone.storage.items.delete(`v1/accounts/${UID}/projectId`);

    await phone.launchApp();
    await finishBackgroundWork();

    expect(phone.storage.findKeys(game.id)).toHaveLength(2);
  });

  test('is removed on reconnection after an offline launch', async () => {
    const phone = await createStoppedPhone();
    await phone.setOnline(false);
    await phone.launchApp();

    await phone.setOnline(true);
    await finishBackgroundWork();

    expect(phone.storage.findKeys('')).toEqual([]);
  });
});

describe('deleting the account', () => {
  test('removes only the keys of that account', async () => {
    const phone = await startPhoneWithUnsyncedGame();
    const otherKeys = ['v1/device/theme', `v1/accounts/${UID}2/profile/current`];
    for (const key of otherKeys) await phone.storage.setItem(key, '{}');

    await runToCompletion(phone.auth.deleteAccount());

    expect(phone.storage.findKeys('')).toEqual(otherKeys);
  });

  test('works on a full disk', async () => {
    const phone = await startPhoneWithUnsyncedGame();
    phone.storage.freeWriteCount = 0;

    await runToCompletion(phone.auth.deleteAccount());

    expect(phone.storage.findKeys('')).toEqual([]);
  });

  test('changes nothing when the server is unreachable, also after a restart and a sign-out', async () => {
    const phone = await startPhoneWithUnsyncedGame();
    await phone.setOnline(false);

    await expect(runToCompletion(phone.auth.deleteAccount())).rejects.toMatchObject({ code: 'unreachable' });
    await phone.restartApp();
    await phone.auth.signOut();

    expect(getRemoteAccount().profile).not.toBeNull();
    expect(phone.storage.findKeys(game.id)).toHaveLength(2);
  });

  test.each([0, 1, 2, 3, 4, 5])(
    'is finished at the next launch after a crash at write %i',
    async (writeCount) => {
      const phone = await startPhoneWithUnsyncedGame();
      await finishBackgroundWork();
      phone.storage.writeCountBeforeCrash = writeCount + 1;
      await expect(runToCompletion(phone.auth.deleteAccount())).rejects.toThrow('crashed');

      await phone.restartApp();
      await finishBackgroundWork();

      expect(phone.auth.status).toBe('signedOut');
      expect(phone.storage.findKeys('')).toEqual([]);
    },
  );
});
