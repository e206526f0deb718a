import { expect, type Page } from '@playwright/test';
import { MAX_MEMBER_COUNT, MAX_SQUAD_COUNT } from '@/logic/squad/squad';
import { getFunctionUrl } from '@dev/backend/addresses';
import { createSeedSquad } from '@dev/seed/createSeedSquad';
import { createAccount } from '@test/support/accounts';
import { backendAddress } from '@test/support/backendAddress';
import { openApp, openSignedInApp, press, setOnline, test } from '@test/support/browser/app';
import { blockCallable } from '@test/support/browser/blockCallable';
import { checkScreen, SMALL_SIZE, STANDARD_SIZE } from '@test/support/browser/checkScreen';
import { getPastMonth } from '@test/support/recapMonths';
import {
  createNamedAccounts,
  LONGEST_NAME,
  LONGEST_SQUAD_NAME,
  storeMonthlyTotals,
} from '@test/support/squads';

test.describe.configure({ mode: 'parallel' });

const CURRENT_MONTH = getPastMonth(0);

/** The first name is the owner's. The members are ranked in order, except the last, who has no game. */
async function createRankedSquad(squadName: string, displayNames: string[]) {
  const uids = await createNamedAccounts(displayNames);
  const squad = await createSeedSquad(squadName, uids[0], uids.slice(1));
  await Promise.all(
    uids.slice(0, -1).map((uid, index) =>
      storeMonthlyTotals(uid, CURRENT_MONTH, {
        distanceM: 104_000 - 1_900 * index,
        peakSpeedMps: 8.7 - 0.04 * index,
        sessions: Math.ceil(13 - index / 4),
      }),
    ),
  );
  return { ...squad, uids };
}

async function findSquad(page: Page, code: string): Promise<void> {
  await page.getByRole('textbox', { name: 'Invite code' }).fill(code);
  await press(page, 'Find squad');
}

async function expectVisibleOnSmallScreen(page: Page, buttonName: string): Promise<void> {
  await page.setViewportSize(SMALL_SIZE);
  await expect(page.getByRole('button', { name: buttonName })).toBeInViewport({ ratio: 1 });
  await page.setViewportSize(STANDARD_SIZE);
}

test('a player creates a squad and copies its invite code', async ({ page, context }) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await openSignedInApp(page, await createAccount(), '/squad');
  await expect(page.getByText('Bring your team in')).toBeVisible();
  await expectVisibleOnSmallScreen(page, 'Join with code');
  await checkScreen(page, 'squad-none');
  await setOnline(page, false);
  await expect(page.getByRole('button', { name: 'Create a squad' })).toBeDisabled();
  await checkScreen(page, 'squad-none-offline');
  await setOnline(page, true);
  await press(page, 'Create a squad');
  await page.getByLabel('Squad name').fill('Sunday Rovers');
  await checkScreen(page, 'squad-create');
  await press(page, 'Create squad');
  await expect(page.getByText('The podium is open')).toBeVisible();
  await checkScreen(page, 'squad-no-games');

  await press(page, 'Invite your squad');
  const code = await page.getByRole('img', { name: /^Invite code/ }).innerText();
  await checkScreen(page, 'squad-invite');
  await press(page, 'Copy code');
  await expect(page.getByText('Code copied')).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(code);
});

test('the invite sheet reports a failed share', async ({ page }) => {
  const uid = await createAccount();
  await createSeedSquad(LONGEST_SQUAD_NAME, uid);
  await openSignedInApp(page, uid, '/squad');
  await press(page, 'Invite players');
  await page.evaluate(() => {
    turfprintDev.services.shareSheet.shareText = () => Promise.reject(new Error('shareText failed'));
  });
  await press(page, 'Share invite link');
  await expect(page.getByText("Couldn't share the invite. Try again.")).toBeVisible();
  await checkScreen(page, 'squad-invite-failed');
});

test('the invite page reports a link without a code', async ({ page }) => {
  await page.goto(getFunctionUrl(backendAddress, 'invite'));
  await expect(page.getByText('This link is incomplete')).toBeVisible();
  await checkScreen(page, 'squad-invite-page-incomplete');
});

test('an invite link leads through the web page and the join screen to the leaderboard', async ({ page }) => {
  const [ownerUid, uid] = await createNamedAccounts(['Player A', 'Player B']);
  const { inviteCode } = await createSeedSquad('Sunday Rovers', ownerUid);
  await storeMonthlyTotals(ownerUid, CURRENT_MONTH, { distanceM: 42_600, peakSpeedMps: 8, sessions: 5 });
  await storeMonthlyTotals(uid, CURRENT_MONTH, { distanceM: 38_100, peakSpeedMps: 8.2, sessions: 4 });
  await openApp(page);
  await page.goto(`${getFunctionUrl(backendAddress, 'invite')}?code=${inviteCode}`);
  await checkScreen(page, 'squad-invite-page');
  await press(page, 'Open in Turfprint', 'link');
  await expect(page.getByText("You're invited to a squad")).toBeVisible();
  await checkScreen(page, 'squad-join-signed-out');

  await openSignedInApp(page, uid, `/join/${inviteCode}`);
  await expect(page.getByText('What the squad will see')).toBeVisible();
  await expectVisibleOnSmallScreen(page, 'Join squad');
  await checkScreen(page, 'squad-join');
  await press(page, 'Join squad');
  await expect(page.getByRole('group', { name: '2. You, 38.1 km' })).toBeVisible();
  await checkScreen(page, 'squad-two-ranked');
});

test('the join screen has loading, error and offline states, and recognizes a member', async ({ page }) => {
  const uid = await createAccount();
  const { inviteCode } = await createSeedSquad(LONGEST_SQUAD_NAME, uid);
  const { failRequests, unblock } = await blockCallable(page, 'previewSquad');
  await openSignedInApp(page, uid, `/join/${inviteCode}`);
  await expect(page.getByRole('progressbar', { name: 'Loading the invite' })).toBeVisible();
  await checkScreen(page, 'squad-join-loading');
  failRequests();
  await expect(page.getByText("Couldn't load the invite")).toBeVisible();
  await checkScreen(page, 'squad-join-failed');
  await setOnline(page, false);
  await expect(page.getByText('No connection')).toBeVisible();
  await checkScreen(page, 'squad-join-offline');

  await unblock();
  await setOnline(page, true);
  await expect(page.getByText("You're already in this squad.")).toBeVisible();
  await checkScreen(page, 'squad-join-member');
});

test('the join sheet recognizes a member', async ({ page }) => {
  const uid = await createAccount();
  const { inviteCode } = await createSeedSquad('Sunday Rovers', uid);
  await openSignedInApp(page, uid, '/squad?section=members');
  await press(page, /^Join with code/);
  await findSquad(page, inviteCode);
  await expect(page.getByText("You're already in this squad.")).toBeVisible();
  await checkScreen(page, 'squad-join-sheet-member');
});

test('an unknown code is refused in a link and in the sheet, and a known one joins', async ({ page }) => {
  const [uid, ownerUid] = await createNamedAccounts(['Player A', 'Player B']);
  const { inviteCode } = await createSeedSquad('Tuesday Fives', ownerUid);
  await openSignedInApp(page, uid, '/join/AAAAAA');
  await expect(page.getByText(/^No squad has this code/)).toBeVisible();
  await checkScreen(page, 'squad-join-unknown');
  await press(page, 'Go to Squad');
  await press(page, 'Join with code');
  await findSquad(page, 'AAAAAA');
  await expect(page.getByText(/^No squad has this code/)).toBeVisible();
  await checkScreen(page, 'squad-code-unknown');

  await findSquad(page, inviteCode);
  await expect(page.getByText('What the squad will see')).toBeVisible();
  await checkScreen(page, 'squad-join-sheet');
  await press(page, 'Join squad');
  await expect(page.getByRole('group', { name: 'Player B, not ranked' })).toBeVisible();
  await checkScreen(page, 'squad-nobody-ranked');
});

test('a player in the maximum number of squads switches between them, and cannot join another', async ({
  page,
}) => {
  const [uid, ownerUid] = await createNamedAccounts(['Player A', 'Player B']);
  const { inviteCode } = await createSeedSquad('Tuesday Fives', ownerUid);
  for (let index = 1; index < MAX_SQUAD_COUNT; index++) await createSeedSquad(`Sunday Rovers ${index}`, uid);
  await createSeedSquad(LONGEST_SQUAD_NAME, uid);
  await openSignedInApp(page, uid, '/squad');
  await press(page, 'Sunday Rovers 1, switch squad');
  await checkScreen(page, 'squad-switcher');
  await press(page, `${LONGEST_SQUAD_NAME}, 1 member`);
  await press(page, `${LONGEST_SQUAD_NAME}, switch squad`);
  await press(page, 'Join with code');
  await findSquad(page, inviteCode);
  await press(page, 'Join squad');
  await expect(page.getByText("You're already in 10 squads. Leave one first.")).toBeVisible();
  await checkScreen(page, 'squad-join-limit');
});

test('the leaderboard ranks by each metric and month', async ({ page }) => {
  const names = [LONGEST_NAME, ...[...'BCADEF'].map((letter) => `Player ${letter}`)];
  const { uids } = await createRankedSquad(LONGEST_SQUAD_NAME, names);
  await storeMonthlyTotals(uids[3], getPastMonth(1), { distanceM: 0, peakSpeedMps: 0, sessions: 1 });
  await openSignedInApp(page, uids[3], '/squad');
  await expect(page.getByRole('group', { name: '4. You, 98.3 km' })).toBeVisible();
  await checkScreen(page, 'squad-leaderboard');
  await press(page, 'Top speed', 'radio');
  await expect(page.getByRole('group', { name: '4. You, 30.9 km/h' })).toBeVisible();
  await checkScreen(page, 'squad-top-speed');

  await press(page, 'Previous month');
  await expect(page.getByText('Only games with GPS count on this list.')).toBeVisible();
  await checkScreen(page, 'squad-no-gps');
  await press(page, 'Games', 'radio');
  await expect(page.getByRole('group', { name: '1. You, 1 game' })).toBeVisible();
  await checkScreen(page, 'squad-one-ranked');
  await press(page, 'Previous month');
  await expect(page.getByText('No games counted here that month.')).toBeVisible();
  await checkScreen(page, 'squad-past-month-empty');
});

test("in a full squad, the player's rank is visible without scrolling", async ({ page }) => {
  const names = Array.from({ length: MAX_MEMBER_COUNT }, (_, index) =>
    index === 4 ? LONGEST_NAME : `Player ${index + 1}`,
  );
  const { uids } = await createRankedSquad('Sunday Rovers', names);
  await openSignedInApp(page, uids[33], '/squad');
  await press(page, 'Games', 'radio');
  await expect(page.getByRole('group', { name: '34. You, 5 games' }).first()).toBeInViewport({ ratio: 1 });
  await checkScreen(page, 'squad-full');
  await press(page, 'Members', 'tab');
  await expect(page.getByText('50 members')).toBeVisible();
  await checkScreen(page, 'squad-full-members');
});

test('the owner removes a member, renames the squad, replaces its code and leaves', async ({ page }) => {
  const { uids } = await createRankedSquad(LONGEST_SQUAD_NAME, [
    'Player A',
    LONGEST_NAME,
    'Player C',
    'Player D',
  ]);
  await openSignedInApp(page, uids[0], '/squad');
  await press(page, 'Members', 'tab');
  await expect(page.getByText('Player D')).toBeVisible();
  await checkScreen(page, 'squad-members');
  await press(page, `Remove ${LONGEST_NAME}`);
  await checkScreen(page, 'squad-remove');
  await press(page, 'Remove from squad');
  await expect(page.getByText('3 members')).toBeVisible();

  await press(page, 'Rename squad');
  await checkScreen(page, 'squad-rename');
  await page.getByLabel('Squad name').fill('Sunday Rovers');
  await press(page, 'Save');
  const inviteRow = page.getByRole('button', { name: /^Invite code/ });
  const previousInviteText = await inviteRow.textContent();
  await press(page, 'Replace invite code');
  await checkScreen(page, 'squad-replace-code');
  await press(page, 'Replace code');
  await expect(inviteRow).not.toHaveText(previousInviteText!);

  await press(page, 'Leave squad');
  await expect(page.getByText('Leave Sunday Rovers?')).toBeVisible();
  await checkScreen(page, 'squad-leave');
  await press(page, 'Leave');
  await expect(page.getByText('Bring your team in')).toBeVisible();
});

test('the member list has loading and error states', async ({ page }) => {
  const uid = await createAccount();
  await createSeedSquad('Sunday Rovers', uid);
  const { failRequests } = await blockCallable(page, 'getLeaderboard');
  await openSignedInApp(page, uid, '/squad?section=members');
  await expect(page.getByRole('progressbar', { name: 'Loading the members' })).toBeVisible();
  await checkScreen(page, 'squad-members-loading');
  failRequests();
  await expect(page.getByText("Couldn't load the members")).toBeVisible();
  await checkScreen(page, 'squad-members-failed');
});

test('the Squad tab has loading, error and offline states', async ({ page }) => {
  const { uids } = await createRankedSquad('Sunday Rovers', ['Player A', 'Player B']);
  const squadList = await blockCallable(page, 'listSquads');
  const leaderboard = await blockCallable(page, 'getLeaderboard');
  await openSignedInApp(page, uids[0], '/squad');
  await expect(page.getByRole('progressbar', { name: 'Loading your squads' })).toBeVisible();
  await checkScreen(page, 'squad-list-loading');
  squadList.failRequests();
  await expect(page.getByText("Couldn't load your squads")).toBeVisible();
  await checkScreen(page, 'squad-list-failed');
  await squadList.unblock();
  await press(page, 'Retry');

  await expect(page.getByRole('progressbar', { name: 'Loading the leaderboard' })).toBeVisible();
  await checkScreen(page, 'squad-loading');
  leaderboard.failRequests();
  await expect(page.getByText("Couldn't load the leaderboard")).toBeVisible();
  await checkScreen(page, 'squad-failed');
  await leaderboard.unblock();
  await press(page, 'Retry');
  await expect(page.getByRole('group', { name: /^1\. You/ })).toBeVisible();

  await page.route('**/getLeaderboard', (route) => route.abort());
  await press(page, 'Members', 'tab');
  await expect(page.getByText("Couldn't update the members.")).toBeVisible();
  await checkScreen(page, 'squad-update-failed');
  await setOnline(page, false);
  await expect(page.getByRole('button', { name: 'Join with code' })).toBeDisabled();
  await checkScreen(page, 'squad-offline');
  await press(page, 'Leaderboard', 'tab');
  await checkScreen(page, 'squad-leaderboard-offline');
  await press(page, 'Previous month');
  await expect(page.getByText('No connection')).toBeVisible();
  await checkScreen(page, 'squad-month-not-downloaded');
});
