import storageV1 from '@test/fixtures/storageV1.json';
import { FaultyStorage } from '@test/sync/support/FaultyStorage';
import { setUpMemoryAccount } from '@test/sync/support/setUpMemoryAccount';
import { finishBackgroundWork } from '@test/sync/support/virtualTime';

// Players' phones hold this format. Never regenerate the fixture: a new format gets a new one beside it.

const { startPhone } = setUpMemoryAccount();
const getSessionId = (index: number) => `00000000-0000-4000-8000-00000000000${index}`;

const startPhoneFromFixture = () =>
  startPhone({
    storage: new FaultyStorage(Object.entries(storageV1)),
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
