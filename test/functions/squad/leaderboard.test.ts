import { rankMembers } from '@/logic/squad/leaderboard';
import { removeMember } from '@functions/squad/membership';
import { readLeaderboard } from '@functions/squad/readLeaderboard';
import { createAccount } from '@test/support/accounts';
import { countDocumentReads } from '@test/support/countDocumentReads';
import { openIsolatedProject } from '@test/support/isolatedProject';
import { buildRecording } from '@test/support/recordings';
import { createSquadAccounts } from './createSquadAccounts';

beforeAll(openIsolatedProject);

async function readRanking(squad, account, metric, month = '2026-09') {
  return rankMembers((await readLeaderboard(account.uid, squad.id, month)).members, metric);
}

test('a tie goes to the earlier game end, whoever uploads or joins first', async () => {
  const { squad, accounts } = await createSquadAccounts({ displayName: 'Later' }, { displayName: 'Earlier' });
  await accounts[0].uploadAndDeliverGames(buildRecording({ startedAt: '2026-09-07T10:00:00.000Z' }));
  await accounts[1].uploadAndDeliverGames(buildRecording({ startedAt: '2026-09-06T10:00:00.000Z' }));
  for (const metric of ['distanceM', 'peakSpeedMps', 'sessions']) {
    const [first, second] = await readRanking(squad, accounts[0], metric);
    expect([first.displayName, second.displayName, first.value]).toEqual(['Earlier', 'Later', second.value]);
  }
});

test("a game counts in the month of its start in its owner's time zone", async () => {
  const timeZones = ['America/Los_Angeles', 'UTC', 'Europe/London', 'Pacific/Auckland'];
  const { squad, accounts } = await createSquadAccounts(
    ...timeZones.map((timeZone) => ({ timeZone, displayName: timeZone })),
  );
  for (const account of accounts) {
    await account.uploadAndDeliverGames(buildRecording({ startedAt: '2026-08-31T23:55:00.000Z' }));
  }
  const readRankedNames = async (month) =>
    (await readRanking(squad, accounts[0], 'sessions', month))
      .filter(({ rank }) => rank)
      .map(({ displayName }) => displayName);
  expect(await readRankedNames('2026-08')).toEqual(['America/Los_Angeles', 'UTC']);
  expect(await readRankedNames('2026-09')).toEqual(['Europe/London', 'Pacific/Auckland']);
});

test('the leaderboard follows an upload, a trim and a delete', async () => {
  const { squad, accounts } = await createSquadAccounts({});
  const [account] = accounts;
  const recording = buildRecording();
  const readDistanceM = async () => {
    await account.deliverAllEvents();
    return (await readRanking(squad, account, 'distanceM'))[0].value;
  };
  await account.uploadGame(recording);
  expect(await readDistanceM()).toBe(1800);
  await account.editSession(recording.id, { trim: { startT: 0, endT: 300_000 } });
  expect(await readDistanceM()).toBe(900);
  await account.deleteSession(recording.id);
  expect(await readDistanceM()).toBe(0);
});

test.each([
  ['without GPS ranks on the sessions list only', { hasGps: false }, 1],
  ['under 5 minutes ranks on no list', { durationSec: 299 }, null],
])('a game %s', async (_, options, expectedSessionsRank) => {
  const { squad, accounts } = await createSquadAccounts({});
  await accounts[0].uploadAndDeliverGames(buildRecording(options));

  expect((await readLeaderboard(accounts[0].uid, squad.id, '2026-09')).members).toMatchObject([
    { ranks: { distanceM: null, peakSpeedMps: null, sessions: expectedSessionsRank } },
  ]);
});

test('a member appears under the current name, also without a game', async () => {
  const { squad, accounts } = await createSquadAccounts({ displayName: 'Old name' });
  const [{ uid }] = accounts;
  await accounts[0].updateProfile({ displayName: 'New name' });
  expect(await readLeaderboard(uid, squad.id, '2026-09')).toMatchObject({
    members: [{ uid, displayName: 'New name', totals: { sessions: 0 } }],
  });
});

test("the reply holds a member's totals and ranks, and not when the member played", async () => {
  const { squad, accounts } = await createSquadAccounts({ displayName: 'Player A' });
  const [{ uid }] = accounts;
  await accounts[0].uploadAndDeliverGames(buildRecording());
  expect((await readLeaderboard(uid, squad.id, '2026-09')).members).toEqual([
    {
      uid,
      displayName: 'Player A',
      totals: { distanceM: 1800, peakSpeedMps: 3, sessions: 1 },
      ranks: { distanceM: 1, peakSpeedMps: 1, sessions: 1 },
    },
  ]);
});

test('a stranger and a removed member are refused', async () => {
  const { squad, accounts } = await createSquadAccounts({}, {});
  await removeMember(accounts[0].uid, squad.id, accounts[1].uid);
  for (const uid of [await createAccount(), accounts[1].uid]) {
    await expect(readLeaderboard(uid, squad.id, '2026-09')).rejects.toMatchObject({
      code: 'permission-denied',
    });
  }
});

test.each([1, 12])('a leaderboard of %i costs two reads for each member, plus one', async (memberCount) => {
  const { squad, accounts } = await createSquadAccounts(...Array(memberCount).fill({}));
  expect(await countDocumentReads(() => readLeaderboard(accounts[0].uid, squad.id, '2026-09'))).toBe(
    2 * memberCount + 1,
  );
});
