import { getDistanceM } from '@/logic/geo/projection';
import { decodeRecording } from '@/logic/recording/recordingCodec';
import { createSeedSquad } from '@dev/seed/createSeedSquad';
import { findTeammates } from '@functions/squad/findTeammates';
import { joinSquad, leaveSquad, removeMember } from '@functions/squad/membership';
import { openIsolatedProject } from '@test/support/isolatedProject';
import { buildPitchCorners, buildRecording, DEFAULT_CENTER, offsetPosition } from '@test/support/recordings';
import { SimulatedAccount } from '../sessions/SimulatedAccount';
import { createSquadAccounts } from './createSquadAccounts';

beforeAll(openIsolatedProject);

const START_MS = Date.parse('2026-09-06T10:00:00.000Z');
const getStartAfter = (offsetSec: number) => new Date(START_MS + offsetSec * 1000).toISOString();

/** Stays within 5 m of the centre for 15 minutes, then walks 140 m east. */
const LEAVING_OPTIONS = {
  durationSec: 1000,
  getPosition: (timeSec: number): [number, number] =>
    timeSec < 900 ? [5 * Math.sin((timeSec * Math.PI) / 10), 0] : [(timeSec - 900) * 1.4, 0],
};

async function createSharedGame(callerOptions = {}, teammateOptions = {}) {
  const { squad, accounts } = await createSquadAccounts(
    { displayName: 'Player A' },
    { displayName: 'Player B' },
  );
  const [caller, teammate] = accounts;
  const [callerRecording, teammateRecording] = [
    buildRecording(callerOptions),
    buildRecording(teammateOptions),
  ];
  await caller.uploadAndDeliverGames(callerRecording);
  await teammate.uploadAndDeliverGames(teammateRecording);
  const readTeammates = () => findTeammates(caller.uid, callerRecording.id, true);
  const readTrack = async () => decodeRecording((await readTeammates())[0].track);
  const readMaxDistanceM = async () =>
    Math.max(...(await readTrack()).locations.map((sample) => getDistanceM(DEFAULT_CENTER, sample)));
  return {
    squad,
    caller,
    teammate,
    callerRecording,
    teammateRecording,
    readTeammates,
    readTrack,
    readMaxDistanceM,
  };
}

async function mapPitch(account: SimulatedAccount, sessionId: string, size) {
  await account.getReference('pitches', 'pitch').set({ corners: buildPitchCorners(size) });
  await account.editSession(sessionId, { 'stats.pitchId': 'pitch' });
}

describe('matching', () => {
  test.each([
    ['an overlap of 70 %', { startedAt: getStartAfter(180) }, 1],
    ['an overlap just under 70 %', { startedAt: getStartAfter(181) }, 0],
    ['centroids 148 m apart', { center: offsetPosition(DEFAULT_CENTER, 148, 0), radiusM: 5 }, 1],
    ['centroids 152 m apart', { center: offsetPosition(DEFAULT_CENTER, 152, 0), radiusM: 5 }, 0],
    ['a substitute who plays 5 minutes', { startedAt: getStartAfter(300), durationSec: 300 }, 1],
    [
      'a teammate who started hours earlier',
      { startedAt: getStartAfter(-20_000), durationSec: 21_000, intervalSec: 3 },
      1,
    ],
    ['a game under 5 minutes', { durationSec: 299 }, 0],
    ['a game without GPS', { hasGps: false }, 0],
    ['a run around the pitch', { radiusM: 280, speedMps: 2.94 }, 0],
  ])('%s', async (_name, teammateOptions, expectedCount) => {
    const game = await createSharedGame({ radiusM: 5 }, teammateOptions);
    expect(await game.readTeammates()).toHaveLength(expectedCount);
    expect(await findTeammates(game.teammate.uid, game.teammateRecording.id, false)).toHaveLength(
      expectedCount,
    );
  });

  async function createGameWithNonMember() {
    const game = await createSharedGame();
    const nonMember = await SimulatedAccount.createAccount({ displayName: 'Player C' });
    const recording = buildRecording();
    await nonMember.uploadAndDeliverGames(recording);
    return { ...game, uid: nonMember.uid, sessionId: recording.id };
  }

  test('a player outside the squad does not match', async () => {
    const { uid, sessionId, readTeammates } = await createGameWithNonMember();

    expect(await findTeammates(uid, sessionId, true)).toEqual([]);
    expect(await readTeammates()).toMatchObject([{ displayName: 'Player B' }]);
  });

  test('a game played before joining matches', async () => {
    const { uid, squad, readTeammates } = await createGameWithNonMember();

    await joinSquad(uid, squad.inviteCode);

    expect(await readTeammates()).toMatchObject([{ displayName: 'Player B' }, { displayName: 'Player C' }]);
  });

  test('a teammate with two games and two shared squads is listed once, with the longer overlap', async () => {
    const game = await createSharedGame({}, { durationSec: 300 });
    await createSeedSquad('Second', game.caller.uid, [game.teammate.uid]);
    await game.teammate.uploadAndDeliverGames(buildRecording());
    expect(await game.readTeammates()).toMatchObject([{ totals: { durationSec: 600 } }]);
  });

  test("the caller's game matches before its trigger has run", async () => {
    const { caller } = await createSharedGame();
    const recording = buildRecording();
    await caller.uploadGame(recording);
    expect(await findTeammates(caller.uid, recording.id, false)).toMatchObject([{ track: null }]);
  });

  test('a game with an undecodable track has no teammates before its trigger has run', async () => {
    const { caller } = await createSharedGame();
    const recording = buildRecording();
    await caller.uploadGame(recording, { points: { track: 'unreadable' } });
    expect(await findTeammates(caller.uid, recording.id, false)).toEqual([]);
  });
});

describe('the totals', () => {
  test("distance per minute excludes the teammate's half-time break", async () => {
    const { teammate, teammateRecording, readTeammates } = await createSharedGame();
    const half = { isRotated: false, durationSec: 240, distanceM: 800 };
    const periods = [
      { ...half, startT: 0, endT: 240_000 },
      { ...half, startT: 360_000, endT: 600_000 },
    ];

    await teammate.editSession(teammateRecording.id, { 'stats.periods': periods });

    expect(await readTeammates()).toMatchObject([{ totals: { durationSec: 600, distancePerMinuteM: 200 } }]);
  });

  test('malformed periods leave the ranked totals and no distance per minute', async () => {
    const { teammate, teammateRecording, readTeammates } = await createSharedGame();

    await teammate.editSession(teammateRecording.id, { 'stats.periods': ['text'] });

    expect(await readTeammates()).toMatchObject([{ totals: { durationSec: 600, distancePerMinuteM: null } }]);
  });

  test.each([true, false])(
    'isSprintCountReliable is %p when the stats say so',
    async (isSprintCountReliable) => {
      const { teammate, teammateRecording, readTeammates } = await createSharedGame();

      await teammate.editSession(teammateRecording.id, {
        'stats.isSprintCountReliable': isSprintCountReliable,
      });

      expect(await readTeammates()).toMatchObject([{ totals: { isSprintCountReliable } }]);
    },
  );
});

describe('access', () => {
  test("another player's session id gives no track", async () => {
    const { teammateRecording, caller } = await createSharedGame();
    for (const { uid } of [caller, await SimulatedAccount.createAccount()]) {
      await expect(findTeammates(uid, teammateRecording.id, true)).rejects.toMatchObject({
        code: 'not-found',
      });
    }
  });

  test('a removed member gets no track, and gives none', async () => {
    const { squad, caller, teammate, teammateRecording, readTeammates } = await createSharedGame();
    await removeMember(caller.uid, squad.id, teammate.uid);
    expect(await findTeammates(teammate.uid, teammateRecording.id, true)).toEqual([]);
    expect(await readTeammates()).toEqual([]);
  });

  test('leaving ends access', async () => {
    const { squad, caller, readTeammates } = await createSharedGame();
    await leaveSquad(caller.uid, squad.id);
    expect(await readTeammates()).toEqual([]);
  });

  test('a member who was not in the game gets no track, even with forged stats and trim', async () => {
    const game = await createSharedGame({
      startedAt: getStartAfter(-3600),
      center: offsetPosition(DEFAULT_CENTER, 900, 0),
    });
    await game.caller.editSession(game.callerRecording.id, {
      'stats.centroid': DEFAULT_CENTER,
      trim: { startT: 0, endT: 7_200_000 },
    });
    expect(await game.readTeammates()).toEqual([]);
  });
});

describe('the shared track', () => {
  test('holds the overlapping interval only, without heart rate, calories or time zone', async () => {
    const game = await createSharedGame({}, { startedAt: getStartAfter(-120), calories: 500 });
    const track = await game.readTrack();
    expect(track).toMatchObject({
      startedAt: getStartAfter(0),
      endedAt: getStartAfter(480),
      heartRates: [],
      timeZone: 'UTC',
    });
    expect(track.calories).toBeUndefined();
    expect(track.locations.map(({ lat }) => lat)).toEqual(
      game.teammateRecording.locations.slice(120).map(({ lat }) => lat),
    );
  });

  test("leaves out the teammate's pauses, and a trim whose trigger has not run", async () => {
    const game = await createSharedGame({}, { pauses: [{ startT: 100_000, endT: 150_000 }] });
    await game.teammate.editSession(game.teammateRecording.id, { trim: { startT: 0, endT: 400_000 } });
    const times = (await game.readTrack()).locations.map(({ t }) => t);
    expect(times.filter((t) => (t > 100_000 && t < 150_000) || t > 400_000)).toEqual([]);
    expect(times).toHaveLength(352);
  });

  test("ends 75 m from the teammate's centroid", async () => {
    const maxDistanceM = await (
      await createSharedGame({ durationSec: 1000 }, LEAVING_OPTIONS)
    ).readMaxDistanceM();
    expect(maxDistanceM).toBeGreaterThan(73);
    expect(maxDistanceM).toBeLessThan(77);
  });

  test.each(['teammate', 'caller'])('ends 10 m outside the pitch that the %s mapped', async (role) => {
    const game = await createSharedGame({ durationSec: 1000 }, LEAVING_OPTIONS);
    await mapPitch(game[role], game[`${role}Recording`].id, { lengthM: 60, widthM: 40 });
    const maxDistanceM = await game.readMaxDistanceM();
    expect(maxDistanceM).toBeGreaterThan(38);
    expect(maxDistanceM).toBeLessThanOrEqual(40);
  });

  test.each([
    ['a moved pitch', { center: offsetPosition(DEFAULT_CENTER, 70, 0), lengthM: 130, widthM: 100 }],
    ['an oversized pitch', { lengthM: 2000, widthM: 2000 }],
  ])('is not widened by a caller with a moved track and %s', async (_name, pitch) => {
    const game = await createSharedGame(
      { durationSec: 1000, center: offsetPosition(DEFAULT_CENTER, 120, 0) },
      LEAVING_OPTIONS,
    );
    await mapPitch(game.caller, game.callerRecording.id, pitch);
    expect(await game.readMaxDistanceM()).toBeLessThan(77);
  });

  test("is not lengthened by a trim past the end of the caller's recording", async () => {
    const game = await createSharedGame({}, { durationSec: 1200 });
    await game.caller.editSession(game.callerRecording.id, { trim: { startT: 0, endT: 1_200_000 } });
    expect((await game.readTrack()).endedAt).toBe(getStartAfter(600));
  });
});
