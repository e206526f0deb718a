import { buildGame } from '@test/sync/support/games';
import { setUpMemoryAccount } from '@test/sync/support/setUpMemoryAccount';
import { advanceTime, finishBackgroundWork, runToCompletion } from '@test/sync/support/virtualTime';

const { startPhone } = setUpMemoryAccount();
const game = buildGame(1);

async function startPhoneWithGame() {
  const phone = await startPhone();
  await phone.sessionState.addRecording(game, 'watch');
  await finishBackgroundWork();
  return phone;
}

describe('addRecording', () => {
  test('lists the sessions newest first', async () => {
    const phone = await startPhoneWithGame();
    const [olderGame, newerGame] = [buildGame(0), buildGame(2)];

    await phone.sessionState.addRecording(newerGame, 'watch');
    await phone.sessionState.addRecording(olderGame, 'watch');

    expect(phone.sessionState.sessions.map(({ id }) => id)).toEqual([newerGame.id, game.id, olderGame.id]);
  });

  test('stores a recording once when it arrives twice at the same time', async () => {
    const { sessionState } = await startPhone();

    const results = await Promise.all([game, game].map((each) => sessionState.addRecording(each, 'watch')));

    expect(results.map(({ status }) => status)).toEqual(['added', 'duplicate']);
  });

  test.each([
    ['file', '10:03', 'overlapping'],
    ['health', '10:03', 'overlapping'],
    ['file', '10:04', 'added'],
    ['watch', '10:00', 'added'],
  ] as const)(
    'a %s recording from %s, beside a game from 10:00 to 10:10, is %s',
    async (source, time, status) => {
      const phone = await startPhoneWithGame();
      const recording = buildGame(1, { startedAt: game.startedAt.replace('10:00', time) });

      expect(await phone.sessionState.addRecording(recording, source)).toMatchObject({ status });
    },
  );

  test.each([0, 1])('changes nothing when the disk is full after %i writes', async (freeWriteCount) => {
    const phone = await startPhone();
    const itemsBefore = new Map(phone.storage.items);
    phone.storage.freeWriteCount = freeWriteCount;

    await expect(phone.sessionState.addRecording(game, 'watch')).rejects.toThrow('disk is full');

    expect(phone.sessionState.sessions).toEqual([]);
    expect(phone.storage.items).toEqual(itemsBefore);
  });

  test('leaves no track behind after a crash before its session was written', async () => {
    const phone = await startPhone();
    phone.storage.writeCountBeforeCrash = 1;
    await expect(phone.sessionState.addRecording(game, 'watch')).rejects.toThrow('crashed');

    await phone.restartApp();
    await finishBackgroundWork();

    expect(phone.storage.findKeys(game.id)).toEqual([]);
  });
});

describe('editSession', () => {
  test('stores a blank title as null', async () => {
    const phone = await startPhoneWithGame();
    await phone.sessionState.editSession(game.id, { title: 'Sunday 5s' });

    await phone.sessionState.editSession(game.id, { title: '  ' });

    expect(phone.findSession(game.id).title).toBeNull();
  });

  test('recomputes the stats with a trim before it resolves, and keeps the title', async () => {
    const phone = await startPhoneWithGame();
    await phone.sessionState.editSession(game.id, { title: 'Sunday 5s' });

    await phone.sessionState.editSession(game.id, { trim: { startT: 0, endT: 300_000 } });

    expect(phone.findSession(game.id)).toMatchObject({ title: 'Sunday 5s', stats: { durationSec: 300 } });
  });

  test('refuses a trim that is not a number', async () => {
    const phone = await startPhoneWithGame();

    await expect(phone.sessionState.editSession(game.id, { trim: { startT: 0, endT: NaN } })).rejects.toThrow(
      'endT',
    );
  });

  test('keeps the identity of the other sessions, and of the stats of the renamed one', async () => {
    const phone = await startPhoneWithGame();
    await phone.sessionState.addRecording(buildGame(0), 'watch');
    await finishBackgroundWork();
    const [renamedSession, otherSession] = phone.sessionState.sessions;

    await phone.sessionState.editSession(game.id, { title: 'Sunday 5s' });
    await finishBackgroundWork();

    expect(phone.sessionState.sessions[0].stats).toBe(renamedSession.stats);
    expect(phone.sessionState.sessions[1]).toBe(otherSession);
  });
});

describe('deleteSession', () => {
  test.each([1, 2, Infinity])(
    'leaves only a tombstone when the app stops after %d writes',
    async (writeCount) => {
      const phone = await startPhoneWithGame();
      await phone.setOnline(false);
      phone.storage.writeCountBeforeCrash = writeCount;

      await phone.sessionState.deleteSession(game.id);
      await phone.restartApp();

      expect(phone.sessionState.sessions).toEqual([]);
      await finishBackgroundWork();
      expect(phone.storage.findKeys(game.id)).toEqual([expect.stringContaining('/tombstones/')]);
    },
  );
});

describe('loadRecording', () => {
  test('resolves to the same object on repeated calls', async () => {
    const { sessionState } = await startPhoneWithGame();

    expect(await sessionState.loadRecording(game.id)).toBe(await sessionState.loadRecording(game.id));
  });

  test('works offline on a second phone, which downloaded the track in the background', async () => {
    await startPhoneWithGame();
    const secondPhone = await startPhone();
    await secondPhone.setOnline(false);

    expect(await secondPhone.sessionState.loadRecording(game.id)).toEqual(game);
  });

  test('rejects offline when the phone does not hold the track, and succeeds online', async () => {
    const phone = await startPhoneWithGame();
    await phone.setOnline(false);
    await phone.storage.multiRemove(phone.storage.findKeys('/tracks/'));
    await expect(phone.sessionState.loadRecording(game.id)).rejects.toThrow('offline');

    await phone.setOnline(true);

    expect(await runToCompletion(phone.sessionState.loadRecording(game.id))).toEqual(game);
  });
});

describe('the provisional free session', () => {
  test('is the oldest local game, and stays unlocked until the server confirms it', async () => {
    const phone = await startPhone();
    await phone.setOnline(false);
    await phone.sessionState.addRecording(buildGame(2), 'watch');
    await phone.sessionState.addRecording(game, 'watch');
    const unlockedIds = new Set([phone.sessionState.provisionalFreeSessionId]);
    phone.account.sessionStore.subscribe(({ sessions, provisionalFreeSessionId }) =>
      unlockedIds.add(provisionalFreeSessionId ?? sessions.find((session) => session.isFreeUnlocked)?.id),
    );

    await phone.setOnline(true);
    await finishBackgroundWork();

    expect([...unlockedIds]).toEqual([game.id]);
    expect(phone.sessionState.provisionalFreeSessionId).toBeNull();
  });

  test('does not move to an older game once a game is uploaded', async () => {
    const phone = await startPhone();
    await phone.sessionState.addRecording(game, 'watch');
    await advanceTime(25);

    await phone.sessionState.addRecording(buildGame(0), 'file');

    expect(phone.sessionState.provisionalFreeSessionId).toBe(game.id);
  });

  test('does not return when the free session is deleted', async () => {
    const phone = await startPhoneWithGame();
    await phone.sessionState.deleteSession(game.id);

    await phone.sessionState.addRecording(buildGame(2), 'watch');

    expect(phone.sessionState.provisionalFreeSessionId).toBeNull();
  });
});
