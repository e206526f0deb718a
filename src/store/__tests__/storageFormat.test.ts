import { analyzeRecording } from '@/logic/analysis/analyzeRecording';
import storageV1_1 from '@test/fixtures/storageV1.1.json';
import storageV1 from '@test/fixtures/storageV1.json';
import { FaultyStorage } from '@test/sync/support/FaultyStorage';
import { setUpMemoryAccount } from '@test/sync/support/setUpMemoryAccount';
import { finishBackgroundWork } from '@test/sync/support/virtualTime';

// Players' phones hold this format. Never regenerate the fixture: a new format gets a new one beside it.

const { startPhone, getRemoteAccount } = setUpMemoryAccount();
const getSessionId = (index: number) => `00000000-0000-4000-8000-00000000000${index}`;

const startPhoneFromFixture = (fixture: Record<string, string> = storageV1) =>
  startPhone({
    storage: new FaultyStorage(Object.entries(fixture)),
    isOnline: false,
    timeZone: 'Europe/London',
  });

test('storage of version 1 opens offline', async () => {
  const phone = await startPhoneFromFixture();

  expect(phone.sessionState).toMatchObject({
    unreadableRecordCount: 0,
    sessions: [
      { id: getSessionId(3), source: 'file', stats: { centroid: null, avgHr: 150 } },
      { id: getSessionId(1), title: 'Cup final', isFreeUnlocked: true, stats: { pitchId: 'saved-pitch' } },
    ],
  });
  expect(phone.profileState.profile).toMatchObject({ displayName: 'Player A', units: 'mi' });
  expect(phone.pitchState.pitches).toMatchObject([{ id: 'saved-pitch' }]);
  expect(Object.values(phone.venueState.venuesById)).toMatchObject([{ name: 'The Rec' }]);
  expect(phone.syncStatus.hasCompletedFirstPull).toBe(true);
  expect((await phone.sessionState.loadRecording(getSessionId(1))).locations).toHaveLength(67);
});

test('the queued writes in storage of version 1 are sent', async () => {
  const phone = await startPhoneFromFixture();

  await phone.setOnline(true);
  await finishBackgroundWork();

  expect(phone.monitor.writes).toMatchObject([
    ['updateSettings', { units: 'mi' }],
    ['deleteSession', getSessionId(4)],
    ['createSession', { id: getSessionId(3) }, expect.any(String)],
    ['updateSession', getSessionId(1), { title: 'Cup final' }],
  ]);
});

test.each([
  ['1', storageV1],
  ['1.1', storageV1_1],
])('the games in storage of version %s keep their stored stats', async (_, fixture) => {
  const expectedStats = Object.entries(fixture)
    .filter(([key]) => key.startsWith('v1/accounts/player/sessions/'))
    .map(([, text]) => JSON.parse(text).value.stats);

  const phone = await startPhoneFromFixture(fixture);

  expect(phone.sessionState.sessions.map(({ stats }) => stats).reverse()).toEqual(expectedStats);
});

test('a new analysis of the game in storage of version 1.1 gives its stored stats', async () => {
  const phone = await startPhoneFromFixture(storageV1_1);
  const [{ id, periods, stats }] = phone.sessionState.sessions;

  const recording = await phone.sessionState.loadRecording(id);

  expect(analyzeRecording(recording, { periods }).stats).toEqual(stats);
});

test('storage of version 1.1 opens with periods that have no rotation', async () => {
  const phone = await startPhoneFromFixture(storageV1_1);

  expect(phone.sessionState).toMatchObject({
    unreadableRecordCount: 0,
    sessions: [
      {
        periods: [
          { endT: 240_000, isRotated: null },
          { startT: 360_000, isRotated: null },
        ],
      },
    ],
  });
});

test('the projectId in storage of version 1.1 lets a signed-out phone remove a deleted account', async () => {
  const phone = await startPhoneFromFixture(storageV1_1);
  await phone.stopApp();
  getRemoteAccount().setProfile(null);
  phone.authUid = null;
  phone.projectId = 'demo-turfprint';
  await phone.setOnline(true);

  await phone.launchApp();
  await finishBackgroundWork();

  expect(phone.storage.findKeys('')).toEqual([]);
});
