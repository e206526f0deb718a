import { expect, type Page } from '@playwright/test';
import { startOfMonth } from 'date-fns';
import { parseRecording } from '@/logic/recording/parseRecording';
import { createDeferred } from '@/store/createDeferred';
import { getFunctionUrl } from '@dev/backend/addresses';
import { generateMatch } from '@dev/generator/generateMatch';
import { type Role, ROLE_POSITIONS } from '@dev/generator/simulateMovement';
import { createSeedSquad } from '@dev/seed/createSeedSquad';
import { createAccount } from '@test/support/accounts';
import { backendAddress } from '@test/support/backendAddress';
import { collectConsoleProblems, openSignedInApp, press, setOnline, test } from '@test/support/browser/app';
import { checkScreen } from '@test/support/browser/checkScreen';
import { saveCard } from '@test/support/browser/downloadCard';
import { storeGame } from '@test/support/storeGame';

const ROLES = Object.keys(ROLE_POSITIONS) as Role[];
const LONGEST_NAME = 'Player With The Longest Name W';
const LONGEST_SQUAD_NAME = 'Wednesday Night Walking Wounded Veterans';

/** Stores the part of player `index` in one match on the 2nd of this month, and returns its route. */
function storeMatch(uid: string, index: number, hasPitch: boolean): Promise<string> {
  const { recording, corners } = generateMatch({
    seed: index + 1,
    matchSeed: 99,
    role: ROLES[index],
    startedAt: new Date(startOfMonth(new Date()).getTime() + 34 * 3_600_000).toISOString(),
    halfDurationSec: 1500,
  });
  return storeGame(uid, parseRecording(recording, 'watch'), hasPitch ? { corners } : {});
}

/** A leaderboard loads when its month is chosen, and the trigger may still be counting. */
async function waitForRankedCount(page: Page, expectedCount: number): Promise<void> {
  await expect(async () => {
    await press(page, 'Previous month');
    await press(page, 'Next month');
    await expect(page.getByRole('group', { name: /^\d+\. / })).toHaveCount(expectedCount, { timeout: 5000 });
  }).toPass({ timeout: 90_000 });
}

test('two players go through invite, join, leaderboard and head-to-head', async ({
  page: pageA,
  browser,
}) => {
  const [uidA, uidB] = await Promise.all(
    ['Player A', 'Player B'].map((displayName) => createAccount({ displayName })),
  );
  await openSignedInApp(pageA, uidA, '/squad');
  await expect(pageA.getByText('Bring your team in')).toBeVisible();
  await checkScreen(pageA, 'squad-none');
  await press(pageA, 'Recaps', 'tab');
  await checkScreen(pageA, 'squad-recaps');
  await press(pageA, 'Leaderboard', 'tab');
  await press(pageA, 'Create a squad');
  await pageA.getByLabel('Squad name').fill('Sunday Rovers');
  await checkScreen(pageA, 'squad-create');
  await press(pageA, 'Create squad');
  await expect(pageA.getByText('The podium is open')).toBeVisible();
  await checkScreen(pageA, 'squad-no-games');
  await press(pageA, 'Invite your squad');
  const code = await pageA.getByRole('img', { name: /^Invite code/ }).innerText();
  await checkScreen(pageA, 'squad-invite');
  await pageA.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await press(pageA, 'Copy code');
  await expect(pageA.getByText('Code copied')).toBeVisible();
  expect(await pageA.evaluate(() => navigator.clipboard.readText())).toBe(code);
  const [gamePath] = await Promise.all([storeMatch(uidA, 0, false), storeMatch(uidB, 5, false)]);

  const contextB = await browser.newContext();
  const problemsB = collectConsoleProblems(contextB);
  const pageB = await contextB.newPage();
  await pageB.goto(`${getFunctionUrl(backendAddress, 'invite')}?code=${code}`);
  await checkScreen(pageB, 'squad-invite-page');
  await press(pageB, 'Open in Turfprint', 'link');
  await expect(pageB.getByText("You're invited to a squad")).toBeVisible();
  await checkScreen(pageB, 'squad-join-signed-out');
  await openSignedInApp(pageB, uidB, `/join/${code}`);
  await expect(pageB.getByText('What the squad will see')).toBeVisible();
  await checkScreen(pageB, 'squad-join');
  await press(pageB, 'Join squad');
  await waitForRankedCount(pageB, 2);
  await expect(pageB.getByRole('group', { name: /^\d\. Player A/ })).toBeVisible();
  await contextB.close();
  expect(problemsB).toEqual([]);

  await pageA.reload();
  await expect(pageA.getByRole('group', { name: /^\d\. Player B/ })).toBeVisible();
  await checkScreen(pageA, 'squad-two-ranked');
  await pageA.goto(gamePath);
  await press(pageA, 'Head-to-head with Player B');
  await expect(
    pageA.getByRole('group', { name: /^Distance, km: you [\d.]+, Player B [\d.]+$/ }),
  ).toBeVisible();
  await checkScreen(pageA, 'head-to-head-no-pitch');
  await press(pageA, 'Heatmaps', 'radio');
  await checkScreen(pageA, 'head-to-head-no-pitch-heatmaps');
  await press(pageA, 'Share head-to-head');
  await saveCard(pageA, 'head-to-head-no-pitch');
});

test('a squad of seven ranks, replays and manages its members', async ({ page }) => {
  const names = ['Player A', LONGEST_NAME, ...[...'CDEFG'].map((letter) => `Player ${letter}`)];
  const uids = await Promise.all([...names, 'Player H'].map((displayName) => createAccount({ displayName })));
  await createSeedSquad(LONGEST_SQUAD_NAME, uids[0], uids.slice(1));
  const [gamePath] = await Promise.all(names.map((_, index) => storeMatch(uids[index], index, index === 0)));
  await openSignedInApp(page, uids[0], '/squad');
  await waitForRankedCount(page, names.length);
  await checkScreen(page, 'squad-leaderboard');
  await press(page, 'Top speed', 'radio');
  await checkScreen(page, 'squad-top-speed');

  await page.goto(gamePath);
  await page.getByRole('button', { name: 'Squad replay' }).scrollIntoViewIfNeeded();
  await checkScreen(page, 'game-teammates');
  await press(page, 'Squad replay');
  await page
    .getByRole('slider', { name: 'Replay position' })
    .last()
    .click({ position: { x: 30, y: 20 } });
  await expect(page.getByTestId('replay-marker')).toHaveCount(names.length);
  await checkScreen(page, 'squad-replay');
  await press(page, 'Average positions', 'radio');
  await checkScreen(page, 'squad-average-positions');
  await press(page, `Head-to-head with ${LONGEST_NAME}`);
  await press(page, 'Next minutes');
  await expect(page.getByText(/^Minutes [1-9]\d* to \d+$/)).toBeVisible();
  await checkScreen(page, 'head-to-head-pitch');
  await press(page, 'Map', 'radio');
  await expect(page.getByLabel(/^Your track and .* on the map$/)).toBeVisible();
  await press(page, 'Replay', 'radio');
  await checkScreen(page, 'head-to-head-replay');
  await press(page, 'Share head-to-head');
  await expect(page.getByRole('img', { name: /^Head-to-head card/ })).toBeVisible();
  await checkScreen(page, 'head-to-head-share');
  await saveCard(page, 'head-to-head-square');
  await press(page, 'Story', 'radio');
  await saveCard(page, 'head-to-head-story');

  await page.goto('/squad');
  await press(page, 'Members', 'tab');
  await expect(page.getByText('Player H')).toBeVisible();
  await checkScreen(page, 'squad-members');
  await press(page, `Remove ${LONGEST_NAME}`);
  await checkScreen(page, 'squad-remove');
  await press(page, 'Remove from squad');
  await expect(page.getByText('7 members')).toBeVisible();
  await press(page, 'Rename squad');
  await page.getByLabel('Squad name').fill('Sunday Rovers');
  await press(page, 'Save');
  const inviteRow = page.getByRole('button', { name: /^Invite code/ });
  const oldInviteText = await inviteRow.textContent();
  await press(page, 'Replace invite code');
  await press(page, 'Replace code');
  await expect(inviteRow).not.toHaveText(oldInviteText!);
  await press(page, 'Sunday Rovers, switch squad');
  await checkScreen(page, 'squad-switcher');
  await press(page, 'Close');
  await press(page, 'Leave squad');
  await press(page, 'Leave');
  await expect(page.getByText('Bring your team in')).toBeVisible();

  await page.goto(`${gamePath}/head-to-head/${uids[2]}`);
  await expect(page.getByText('Nobody to compare with')).toBeVisible();
  await checkScreen(page, 'head-to-head-nobody');
  await setOnline(page, false);
  await page.reload();
  await expect(page.getByText('No connection')).toBeVisible();
  await checkScreen(page, 'head-to-head-offline');
});

test('joins a second squad, and shows the loading, error and offline states', async ({ page }) => {
  const [uid, otherUid] = await Promise.all([createAccount(), createAccount({ displayName: 'Player B' })]);
  await createSeedSquad('Sunday Rovers', uid);
  const { inviteCode } = await createSeedSquad('Tuesday Fives', otherUid);
  const { promise: failure, resolve: failRequests } = createDeferred();
  await page.route('**/getLeaderboard', (route) => failure.then(() => route.abort()));
  await openSignedInApp(page, uid, '/join/AAAAAA');
  await expect(page.getByText(/^No squad has this code/)).toBeVisible();
  await checkScreen(page, 'squad-join-unknown');
  await press(page, 'Go to Squad');
  await expect(page.getByRole('progressbar', { name: 'Loading the leaderboard' })).toBeVisible();
  await checkScreen(page, 'squad-loading');
  failRequests();
  await expect(page.getByText("Couldn't load the leaderboard")).toBeVisible();
  await checkScreen(page, 'squad-failed');
  await page.unroute('**/getLeaderboard');
  await press(page, 'Retry');
  await expect(page.getByText('The podium is open')).toBeVisible();

  await press(page, 'Sunday Rovers, switch squad');
  await press(page, 'Join with code');
  await page.getByRole('textbox', { name: 'Invite code' }).fill('AAAAAA');
  await press(page, 'Find squad');
  await expect(page.getByText(/^No squad has this code/)).toBeVisible();
  await checkScreen(page, 'squad-code-unknown');
  await page.getByRole('textbox', { name: 'Invite code' }).fill(inviteCode);
  await press(page, 'Find squad');
  await expect(page.getByText('What the squad will see')).toBeVisible();
  await checkScreen(page, 'squad-join-sheet');
  await press(page, 'Join squad');
  await expect(page.getByRole('group', { name: 'Player B, not ranked' })).toBeVisible();

  await setOnline(page, false);
  await press(page, 'Tuesday Fives, switch squad');
  await press(page, 'Sunday Rovers, 1 member');
  await press(page, 'Members', 'tab');
  await expect(page.getByText('Player A (you)')).toBeVisible();
  await checkScreen(page, 'squad-offline');
});
