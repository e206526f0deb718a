import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { format } from 'node:util';
import { addYears } from 'date-fns';
import { findLoginCode } from '@dev/backend/inbox';
import { getEmulatorLogPath } from '@dev/backend/startBackend';
import { createFakeProof } from '@dev/fakes/fakePurchase';
import { generateMatch } from '@dev/generator/generateMatch';
import { createGameDocuments } from '@dev/seed/createGameDocuments';
import { storeGameDocuments } from '@dev/seed/storeDocuments';
import { getUserCollection, getUserReference } from '@functions/platform/references';
import { backendAddress } from '@test/support/backendAddress';
import { getFakeOutcomeReference } from '@test/support/FakeTextGenerator';
import { createUniqueEmail, readLatestMail } from '@test/support/loginCodes';
import { createPlayer } from '@test/support/players';
import { uploadGame, waitForSessionTrigger } from '@test/support/uploadGame';
import { waitUntil } from '@test/support/waitUntil';
import { EmulatorPhone } from '@test/sync/support/EmulatorPhone';
import { buildGame, buildPitch } from '@test/sync/support/games';
import { findPrivateValues } from './findPrivateValues';

/** No other test plays here, since all test files share the emulators' log. */
const CENTER = { lat: -33.8937, lon: 151.2246 };
const NAMES = { player: 'Player Qzxa', teammate: 'Player Qzxb', squad: 'Qzx Rovers', venue: 'Qzx Park' };
const GAME_TITLE = 'Qzx derby';
const ACCOUNT_LIFE_TIMEOUT_MS = 300_000;

const generateGame = (seed: number) =>
  generateMatch({ seed, matchSeed: 1, center: CENTER, halfDurationSec: 300, breakDurationSec: 0 });

/** Returns a function that reads what the functions and the phone's console have logged since this call. */
function captureLogs(): () => string {
  const readServerLog = () => readFileSync(getEmulatorLogPath(backendAddress), 'utf8');
  const startOffset = readServerLog().length;
  const consoleSpies = (['debug', 'log', 'info', 'warn', 'error'] as const).map((level) =>
    jest.spyOn(console, level).mockImplementation(),
  );
  const readPhoneLines = () => consoleSpies.flatMap((spy) => spy.mock.calls.map((call) => format(...call)));
  return () => [readServerLog().slice(startOffset), ...readPhoneLines()].join('\n');
}

afterEach(() => jest.restoreAllMocks());

function expectRefusal(promise: Promise<unknown>, code: string) {
  return expect(promise).rejects.toMatchObject({ code: expect.stringContaining(code) });
}

async function signUp(email: string): Promise<EmulatorPhone> {
  const phone = await EmulatorPhone.startPhone(null);
  await expectRefusal(phone.client.callFunction('requestCode', { email: `${email}@` }), 'invalid-argument');
  await phone.auth.requestCode(email);
  const code = findLoginCode(await readLatestMail(email));
  await expectRefusal(phone.auth.verifyCode(email, code === '000000' ? '000001' : '000000'), 'denied');
  await phone.auth.verifyCode(email, code);
  await waitUntil(() => expect(phone.auth.status).toBe('signedIn'));
  await phone.profileState.updateSettings({ displayName: NAMES.player });
  return phone;
}

async function recordGame(phone: EmulatorPhone): Promise<string> {
  const { recording, corners } = generateGame(1);
  await phone.sessionState.addRecording(recording, 'watch');
  await phone.sessionState.editSession(recording.id, { title: GAME_TITLE });
  await phone.pitchState.savePitch({ ...buildPitch(), corners });
  await waitUntil(() => phone.venueState.renameVenue(phone.findSession(recording.id).venueId, NAMES.venue));
  await phone.waitUntilSynced();
  await waitForSessionTrigger(phone.account.uid);
  return recording.id;
}

async function requestFailingRead({ callFunction }, uid: string, sessionId: string) {
  await getFakeOutcomeReference(uid).set({ outcome: 'error' });
  expect(await callFunction('generateRead', { sessionId })).toEqual({ status: 'failed' });
  await getFakeOutcomeReference(uid).delete();
}

async function purchasePro({ callFunction }, email: string) {
  await expectRefusal(callFunction('setEntitlement', { proof: email }), 'denied');
  const proof = createFakeProof({ purchaseId: email, expiresAt: addYears(new Date(), 1).toISOString() });
  expect(await callFunction('setEntitlement', { proof })).toMatchObject({ isPro: true });
}

async function compareWithTeammate({ callFunction }, sessionId: string, teammate) {
  const { squadId, squads } = await callFunction('createSquad', { name: NAMES.squad });
  const leaderboardInput = { squadId, month: '2026-09' };
  await expectRefusal(teammate.callFunction('getLeaderboard', leaderboardInput), 'denied');
  await teammate.callFunction('joinSquad', { code: squads[0].inviteCode });
  await uploadGame(teammate, generateGame(2).recording);
  expect((await callFunction('getLeaderboard', leaderboardInput)).members).toHaveLength(2);
  expect(await callFunction('getTeammates', { sessionId, includeTracks: true })).toMatchObject({
    teammates: [{ displayName: NAMES.teammate }],
  });
}

/** Causes an unhandled error in a callable, and a warning in the trigger. The damaged values are private ones. */
async function storeDamagedDocuments(teammate) {
  const { session, points } = createGameDocuments(generateGame(3).recording);
  const track = JSON.stringify(CENTER);
  await storeGameDocuments(teammate.uid, randomUUID(), { session, points: { ...points, track } });
  await waitForSessionTrigger(teammate.uid);
  await getUserReference(teammate.uid).update({ units: NAMES.teammate });
  await expectRefusal(teammate.callFunction('listSquads'), 'internal');
}

test(
  "an account's whole life logs no address, user id, name or coordinate",
  async () => {
    const readLogs = captureLogs();
    const email = createUniqueEmail();
    const phone = await signUp(email);
    const { client } = phone;
    const { uid } = phone.account;
    const teammate = await createPlayer({ displayName: NAMES.teammate });

    const sessionId = await recordGame(phone);
    const { placeName } = (await getUserCollection(uid, 'sessions').doc(sessionId).get()).data();
    await requestFailingRead(client, uid, sessionId);
    expect(await client.callFunction('generateRead', { sessionId })).toMatchObject({ status: 'ready' });
    await purchasePro(client, email);
    await compareWithTeammate(client, sessionId, teammate);
    await phone.auth.deleteAccount();
    // These run last, so that their lines show that the log is complete.
    await storeDamagedDocuments(teammate);

    await waitUntil(() => {
      for (const line of ['generateText failed', 'points.track cannot be decoded', 'Unhandled error']) {
        expect(readLogs()).toContain(line);
      }
    });
    const texts = [email, uid, teammate.uid, placeName, GAME_TITLE, ...Object.values(NAMES)];
    expect(findPrivateValues(readLogs(), { texts, center: CENTER })).toEqual([]);
  },
  ACCOUNT_LIFE_TIMEOUT_MS,
);

test('a name is found when a function logs it', async () => {
  // The fake generator's error message, which generateRead logs, holds this name.
  const displayName = 'FakeTextGenerator';
  const player = await createPlayer({ displayName, isPro: true });
  const { id } = await uploadGame(player, buildGame());
  const readLogs = captureLogs();

  await requestFailingRead(player, player.uid, id);

  await waitUntil(() =>
    expect(findPrivateValues(readLogs(), { texts: [displayName], center: CENTER })).toEqual([displayName]),
  );
});

test.each([
  ['an address in a URL', 'GET /?email=Player%40turfprint.test', 'player@turfprint.test'],
  ['a user id in a path', new Error('No document to update: users/uid-1/sessions/1'), 'uid-1'],
  ['a nearby position', { lat: -33.894102 }, '33.894102'],
  ['a rounded position', 'near 151.22', '151.22'],
])('%s is found when the phone logs it', (_kind, loggedValue, expectedValue) => {
  const readLogs = captureLogs();
  console.warn(loggedValue);
  const texts = ['player@turfprint.test', 'uid-1'];
  expect(findPrivateValues(readLogs(), { texts, center: CENTER })).toEqual([expectedValue]);
});
