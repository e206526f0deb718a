import { expect, type Page } from '@playwright/test';
import { formatMonthWithYear } from '@/logic/recap/month';
import { parseRecording } from '@/logic/recording/parseRecording';
import { generateMatch } from '@dev/generator/generateMatch';
import { createSeedSquad } from '@dev/seed/createSeedSquad';
import { createAccount, getUserReference } from '@test/support/accounts';
import { openSignedInApp, press, setOnline, test } from '@test/support/browser/app';
import { blockCallable } from '@test/support/browser/blockCallable';
import { checkScreen } from '@test/support/browser/checkScreen';
import { saveCard } from '@test/support/browser/downloadCard';
import { getGameStart, getPastMonth } from '@test/support/recapMonths';
import { buildRecording } from '@test/support/recordings';
import { createNamedAccounts, LONGEST_SQUAD_NAME, storeMonthlyTotals } from '@test/support/squads';
import { storeGame } from '@test/support/storeGame';

test.describe.configure({ mode: 'parallel' });

const LAST_MONTH = getPastMonth(1);
const TRANSITION_TIMEOUT_MS = 700;
const LONGEST_TITLE = 'Wednesday Night Walking Wounded Veterans Cup Final, Replayed';

/** `seed` is also the day of the month. */
function storeMatch(uid: string, month: string, seed: number, { hasGps = true, hasPitch = true } = {}) {
  const { recording, corners } = generateMatch({
    seed,
    startedAt: getGameStart(month, seed),
    hasGps,
  });
  return storeGame(uid, parseRecording(recording, 'watch'), {
    corners: hasPitch ? corners : undefined,
    title: LONGEST_TITLE,
  });
}

async function waitForGameCount(uid: string, expectedCount: number) {
  const document = getUserReference(uid).collection('monthlyStats').doc(LAST_MONTH);
  await expect.poll(async () => (await document.get()).get('sessions')).toBe(expectedCount);
}

/** The carousel snaps by the release velocity, so the events have explicit timestamps that CPU load does not affect. */
async function swipeLeft(page: Page) {
  const session = await page.context().newCDPSession(page);
  const types = ['mousePressed', ...Array(8).fill('mouseMoved'), 'mouseReleased'];
  const startSec = Date.now() / 1000;
  for (const [index, type] of types.entries()) {
    const event = { type, x: 340 - 25 * index, y: 420, timestamp: startSec + index / 100 };
    await session.send('Input.dispatchMouseEvent', { ...event, button: 'left', clickCount: 1 });
  }
}

/** Drags 70 % of the page's width to the right, and releases at zero velocity. */
async function dragRightAndStop(page: Page) {
  await page.mouse.move(60, 420);
  await page.mouse.down();
  await page.mouse.move(340, 420, { steps: 8 });
  for (let count = 0; count < 3; count++) {
    await page.waitForTimeout(150);
    await page.mouse.move(340, 420);
  }
  await page.mouse.up();
}

async function checkPage(page: Page, heading: string | RegExp, name: string) {
  await expect(page.getByRole('heading', { name: heading })).toBeInViewport({ ratio: 1 });
  await checkScreen(page, name);
  await saveCard(page, name);
}

async function createAccountWithSquad(): Promise<string> {
  const [uid, otherUid] = await createNamedAccounts(['Player A', 'Player B']);
  await Promise.all([
    createSeedSquad('Sunday Rovers', uid, [otherUid]),
    storeMatch(uid, LAST_MONTH, 3),
    storeMatch(uid, LAST_MONTH, 10),
    storeMatch(uid, getPastMonth(2), 5),
    storeMonthlyTotals(otherUid, LAST_MONTH, { distanceM: 7_600, peakSpeedMps: 9, sessions: 1 }),
  ]);
  await waitForGameCount(uid, 2);
  return uid;
}

test('the card on Home opens the four pages of the recap', async ({ page }) => {
  await openSignedInApp(page, await createAccountWithSquad());
  await expect(page.getByRole('button', { name: 'Dismiss recap' })).toBeVisible();
  await checkScreen(page, 'recap-home-card');
  await press(page, /^Your \w+ recap, 2 games/);
  await expect(page.getByTestId('sprint-line').first()).toBeVisible();
  await checkPage(page, 'Your best game', 'recap-best-game');
  await press(page, 'Next page');
  await checkPage(page, 'Your top stats', 'recap-top-stats');
  await press(page, 'Next page');
  await expect(page.getByRole('group', { name: 'Distance: 1st' })).toBeVisible();
  await checkPage(page, 'Your squad rank', 'recap-squad-rank');
  await press(page, 'Next page');
  await checkPage(page, /^Against /, 'recap-comparison');
});

test.describe('with animations', () => {
  test.use({ contextOptions: { reducedMotion: 'no-preference' } });

  test('a swipe, a slow drag, an arrow and a tab each change the page', async ({ page }) => {
    async function expectPage(tabName: string, heading: string) {
      await expect(page.getByRole('heading', { name: heading })).toBeInViewport({ ratio: 1 });
      // Detects a carousel that returns to the previous page after its transition.
      await page.waitForTimeout(TRANSITION_TIMEOUT_MS);
      await expect(page.getByRole('heading', { name: heading })).toBeInViewport({ ratio: 1 });
      await expect(page.getByRole('tab', { name: tabName, selected: true })).toBeVisible();
    }

    const uid = await createAccount();
    await storeGame(uid, buildRecording({ startedAt: getGameStart(LAST_MONTH) }));
    await openSignedInApp(page, uid, `/recap/${LAST_MONTH}`);
    await expectPage('Best game', 'Your best game');
    await swipeLeft(page);
    await expectPage('Top stats', 'Your top stats');
    await dragRightAndStop(page);
    await expectPage('Best game', 'Your best game');
    await press(page, 'Squad rank', 'tab');
    await expectPage('Squad rank', 'No squad yet');
    await press(page, 'Next page');
    await expectPage('Against last month', 'The one to beat');
  });
});

test('past months open offline', async ({ page }) => {
  await openSignedInApp(page, await createAccountWithSquad(), `/recap/${LAST_MONTH}`);
  await press(page, 'Squad rank', 'tab');
  await expect(page.getByRole('group', { name: 'Distance: 1st' })).toBeVisible();
  await setOnline(page, false);
  await expect(page.getByText("You're offline. Ranks may have changed.")).toBeInViewport({ ratio: 1 });
  await checkScreen(page, 'recap-rank-offline');
  await press(page, 'Close recap');
  await press(page, 'Squad', 'tab');
  await press(page, 'Recaps', 'tab');
  await checkScreen(page, 'recap-list');
  await press(page, new RegExp(`^${formatMonthWithYear(getPastMonth(2))}`));
  await press(page, 'Squad rank', 'tab');
  await expect(page.getByText('No connection')).toBeInViewport({ ratio: 1 });
  await checkScreen(page, 'recap-rank-not-downloaded');
});

test('a month without a recap shows the reason', async ({ page }) => {
  await openSignedInApp(page, await createAccount(), '/squad');
  await press(page, 'Recaps', 'tab');
  await expect(page.getByText('No recaps yet')).toBeVisible();
  await checkScreen(page, 'recap-list-empty');
  for (const [month, text, name] of [
    [LAST_MONTH, 'No games this month.', 'recap-no-games'],
    [getPastMonth(0), "isn't over yet", 'recap-not-over'],
    ['2026-13', 'Recap not found', 'recap-not-found'],
  ]) {
    await page.goto(`/recap/${month}`);
    await expect(page.getByText(text)).toBeVisible();
    await checkScreen(page, name);
  }
});

test('the recap and its list wait for the first pull', async ({ page }) => {
  const uid = await createAccount();
  await openSignedInApp(page, uid, `/recap/${LAST_MONTH}`);
  await expect(page.getByText('No games this month.')).toBeVisible();
  await page.route(/Listen\/channel/, () => undefined);
  await page.evaluate(
    (key) => turfprintDev.services.storage.multiRemove([key]),
    `v1/accounts/${uid}/hasCompletedFirstPull`,
  );
  for (const [path, loadingLabel, name] of [
    [`/recap/${LAST_MONTH}`, 'Loading your recap', 'recap'],
    ['/squad?section=recaps', 'Loading your recaps', 'recap-list'],
  ]) {
    await page.goto(path);
    await expect(page.getByRole('progressbar', { name: loadingLabel })).toBeVisible();
    await checkScreen(page, `${name}-loading`);
    await setOnline(page, false);
    await expect(page.getByText("Your games aren't on this phone yet").last()).toBeVisible();
    await checkScreen(page, `${name}-not-downloaded`);
    await setOnline(page, true);
  }
});

test('a recap opens without GPS, a previous month or a squad', async ({ page }) => {
  const uid = await createAccount();
  await storeMatch(uid, LAST_MONTH, 3, { hasGps: false });
  await openSignedInApp(page, uid, `/recap/${LAST_MONTH}`);
  await checkPage(page, 'Your best game', 'recap-no-gps');
  await press(page, 'Next page');
  await checkPage(page, 'Your top stats', 'recap-no-gps-top-stats');
  await press(page, 'Next page');
  await expect(page.getByText('No squad yet')).toBeInViewport({ ratio: 1 });
  await checkScreen(page, 'recap-no-squad');
  await press(page, 'Next page');
  await checkPage(page, 'The one to beat', 'recap-no-previous-month');
  await page.goto('/squad?section=recaps');
  await expect(page.getByRole('button', { name: /^Your \w+ recap, 1 game$/ })).toBeVisible();
  await checkScreen(page, 'recap-list-no-gps');
});

test('the list has a row for a last month without games', async ({ page }) => {
  const uid = await createAccount();
  await storeGame(uid, buildRecording({ startedAt: getGameStart(getPastMonth(2)) }));
  await openSignedInApp(page, uid, '/squad?section=recaps');
  await expect(
    page.getByRole('button', { name: `${formatMonthWithYear(LAST_MONTH)}, No games` }),
  ).toBeVisible();
  await checkScreen(page, 'recap-list-no-games');
});

test('a recap shows a game without a pitch, a rank below the podium and a decline', async ({ page }) => {
  const [uid, ...otherUids] = await createNamedAccounts([...'ABCDE'].map((letter) => `Player ${letter}`));
  await Promise.all([
    createSeedSquad(LONGEST_SQUAD_NAME, uid, otherUids),
    storeMatch(uid, LAST_MONTH, 3, { hasPitch: false }),
    storeMatch(uid, getPastMonth(2), 5, { hasPitch: false }),
    storeMatch(uid, getPastMonth(2), 6, { hasPitch: false }),
    ...otherUids.map((otherUid) =>
      storeMonthlyTotals(otherUid, LAST_MONTH, { distanceM: 30_000, peakSpeedMps: 7, sessions: 4 }),
    ),
  ]);
  await waitForGameCount(uid, 1);
  await openSignedInApp(page, uid, `/recap/${LAST_MONTH}`);
  await checkPage(page, 'Your best game', 'recap-no-pitch');
  await press(page, 'Squad rank', 'tab');
  await expect(page.getByRole('group', { name: 'Distance: 5th' })).toBeVisible();
  await checkPage(page, 'Your squad rank', 'recap-below-podium');
  await press(page, 'Next page');
  await expect(page.getByRole('group', { name: 'Games: 1. Down 50% from 2' })).toBeVisible();
  await checkPage(page, /^Against /, 'recap-decline');
});

test('the rank page has loading, error and unranked states', async ({ page }) => {
  const uid = await createAccount();
  await createSeedSquad('Sunday Rovers', uid);
  // The server ranks no game whose track it cannot decode.
  await storeGame(uid, buildRecording({ startedAt: getGameStart(LAST_MONTH) }), { track: 'unreadable' });
  const { failRequests, unblock } = await blockCallable(page, 'getLeaderboard');
  await openSignedInApp(page, uid, `/recap/${LAST_MONTH}`);
  await press(page, 'Squad rank', 'tab');
  await expect(page.getByRole('progressbar', { name: 'Loading your squad rank' })).toBeInViewport();
  await checkScreen(page, 'recap-rank-loading');
  failRequests();
  await expect(page.getByText("Couldn't load your squad rank")).toBeVisible();
  await checkScreen(page, 'recap-rank-failed');
  await unblock();
  await press(page, 'Retry');
  await expect(page.getByText('Not ranked yet')).toBeVisible();
  await checkScreen(page, 'recap-not-ranked');
});
