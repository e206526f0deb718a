import fc from 'fast-check';
import { openIsolatedProject } from '@test/support/isolatedProject';
import { buildRecording, DEFAULT_CENTER, offsetPosition } from '@test/support/recordings';
import { SimulatedAccount } from './SimulatedAccount';

const games = [
  buildRecording({ startedAt: '2026-08-20T10:00:00.000Z' }),
  buildRecording({ startedAt: '2026-08-31T23:59:00.000Z', durationSec: 900 }),
  buildRecording({ startedAt: '2026-09-01T00:01:00.000Z', speedMps: 4 }),
  buildRecording({ startedAt: '2026-09-08T10:00:00.000Z', center: offsetPosition(DEFAULT_CENTER, 2000, 0) }),
];

const CLIENT_WRITES: ((account: SimulatedAccount) => Promise<void>)[] = [
  ...games.map((game) => (account: SimulatedAccount) => account.uploadGame(game)),
  (account) => account.editSession(games[0].id, { trim: { startT: 0, endT: 200_000 } }),
  (account) => account.editSession(games[2].id, { title: 'Sunday 5s' }),
  (account) => account.editSession(games[0].id, { trim: { startT: 0, endT: 400_000 } }),
  (account) => account.deleteSession(games[3].id),
  (account) => account.deleteSession(games[1].id),
];

openIsolatedProject();

async function readResult(account: SimulatedAccount) {
  const sessions = await account.readCollection('sessions');
  const venues = await account.readCollection('venues');
  return {
    sessions: sessions.map(({ updatedAt, venueId, ...fields }) => ({
      ...fields,
      venueIndex: venues.findIndex(({ id }) => id === venueId),
    })),
    venues: venues.map(({ defaultName, sessionCount }) => ({ defaultName, sessionCount })),
    monthlyStats: await account.readCollection('monthlyStats'),
  };
}

test('events that arrive late, twice and in any order give the result of an ordered delivery', async () => {
  const orderedAccount = await SimulatedAccount.createAccount();
  for (const write of CLIENT_WRITES) {
    await write(orderedAccount);
    await orderedAccount.deliverAllEvents();
  }
  const expectedResult = await readResult(orderedAccount);
  expect(expectedResult.monthlyStats).toMatchObject([{ distanceM: 1200 }, { distanceM: 2400 }]);

  const property = fc.asyncProperty(fc.infiniteStream(fc.noBias(fc.nat(999))), async (choices) => {
    const account = await SimulatedAccount.createAccount();
    const writes = [...CLIENT_WRITES];
    const repeatedEvents = new Set();
    while (writes.length + account.pendingEvents.length > 0) {
      const isWriteNext = writes.length > 0 && choices.next().value % 3 === 0;
      if (isWriteNext || account.pendingEvents.length === 0) {
        await writes.shift()(account);
        continue;
      }
      const [event] = account.pendingEvents.splice(choices.next().value % account.pendingEvents.length, 1);
      if (!repeatedEvents.has(event)) account.pendingEvents.push(event);
      repeatedEvents.add(event);
      await account.deliverEvent(event);
    }
    expect(await readResult(account)).toEqual(expectedResult);
  });
  await fc.assert(property, { seed: 1, numRuns: 6, endOnFailure: true });
});
