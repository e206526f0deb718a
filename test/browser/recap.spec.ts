import { expect, type Page } from '@playwright/test';
import { formatMonthWithYear } from '@/logic/recap/month';
import { parseRecording } from '@/logic/recording/parseRecording';
import { createDeferred } from '@/store/createDeferred';
import { getAdminClients } from '@dev/backend/admin';
import { generateMatch } from '@dev/generator/generateMatch';
import { createSeedSquad } from '@dev/seed/createSeedSquad';
import { createAccount } from '@test/support/accounts';
import { openSignedInApp, press, setOnline, test } from '@test/support/browser/app';
import { checkScreen } from '@test/support/browser/checkScreen';
import { saveCard } from '@test/support/browser/downloadCard';
import { getGameStart, getPastMonth } from '@test/support/recapMonths';
import { storeGame } from '@test/support/storeGame';

test.describe.configure({ mode: 'parallel' });

const LAST_MONTH = getPastMonth(1);
const LONGEST_TITLE = 'Wednesday Night Walking Wounded Veterans Cup Final, Replayed';

/** `seed` is also the day of the month. */
function storeMatch(uid: string, month: string, seed: number, hasGps = true) {
  const { recording, corners } = generateMatch({ seed, hasGps, startedAt: getGameStart(month, seed) });
  return storeGame(uid, parseRecording(recording, 'watch'), { corners, title: LONGEST_TITLE });
}

async function waitForGameCount(uid: string, expectedCount: number) {
  const document = getAdminClients().firestore.doc(`users/${uid}/monthlyStats/${LAST_MONTH}`);
  await expect.poll(async () => (await document.get()).get('sessions')).toBe(expectedCount);
}

/** The carousel turns on the velocity at release, so the events carry timestamps that no load can stretch. */
async function swipeLeft(page: Page) {
  const session = await page.context().newCDPSession(page);
  const types = ['mousePressed', ...Array(8).fill('mouseMoved'), 'mouseReleased'];
  const startSec = Date.now() / 1000;
  for (const [index, type] of types.entries()) {
    const event = { type, x: 340 - 25 * index, y: 420, timestamp: startSec + index / 100 };
    await session.send('Input.dispatchMouseEvent', { ...event, button: 'left', clickCount: 1 });
  }
}

/** The last assertion fails if the carousel turned back after its animation. */
async function checkPage(page: Page, heading: string | RegExp, name: string) {
  await expect(page.getByRole('heading', { name: heading })).toBeInViewport({ ratio: 1 });
  await checkScreen(page, name);
  await saveCard(page, name);
  await expect(page.getByRole('heading', { name: heading })).toBeInViewport({ ratio: 1 });
}

async function createAccountWithSquad(): Promise<string> {
  const [uid, otherUid] = await Promise.all([createAccount(), createAccount({ displayName: 'Player B' })]);
  await createSeedSquad('Sunday Rovers', uid, [otherUid]);
  await Promise.all([
    storeMatch(uid, LAST_MONTH, 3),
    storeMatch(uid, LAST_MONTH, 10),
    storeMatch(uid, getPastMonth(2), 5),
    storeMatch(otherUid, LAST_MONTH, 4),
  ]);
  await Promise.all([waitForGameCount(uid, 2), waitForGameCount(otherUid, 1)]);
  return uid;
}

test('opens the recap from Home, and turns its pages by swipe, arrow and tab', async ({ page }) => {
  await openSignedInApp(page, await createAccountWithSquad());
  await expect(page.getByRole('button', { name: 'Dismiss recap' })).toBeVisible();
  await checkScreen(page, 'recap-home-card');
  await press(page, /^Your \w+ recap, 2 games/);
  await expect(page.getByTestId('sprint-line').first()).toBeVisible();
  await checkPage(page, 'Your best game', 'recap-best-game');

  await swipeLeft(page);
  await expect(page.getByRole('tab', { name: 'Top stats', selected: true })).toBeVisible();
  await checkPage(page, 'Your top stats', 'recap-top-stats');
  await press(page, 'Next page');
  await expect(page.getByRole('group', { name: 'Distance: 1st' })).toBeVisible();
  await checkPage(page, 'Your squad rank', 'recap-squad-rank');
  await press(page, 'Against last month', 'tab');
  await checkPage(page, /^Against /, 'recap-comparison');
});

test('lists past months and opens them offline', async ({ page }) => {
  await openSignedInApp(page, await createAccountWithSquad(), `/recap/${LAST_MONTH}`);
  await press(page, 'Squad rank', 'tab');
  await expect(page.getByRole('group', { name: 'Distance: 1st' })).toBeVisible();
  await setOnline(page, false);
  await expect(page.getByText("You're offline. Ranks may have changed.")).toBeInViewport({ ratio: 1 });
  await checkScreen(page, 'recap-rank-offline');
  await press(page, 'Close recap');
  await expect(page.getByRole('button', { name: 'Dismiss recap' })).toBeHidden();
  await press(page, 'Squad', 'tab');
  await press(page, 'Recaps', 'tab');
  await checkScreen(page, 'recap-list');
  await press(page, new RegExp(`^${formatMonthWithYear(getPastMonth(2))}`));
  await press(page, 'Squad rank', 'tab');
  await expect(page.getByText('No connection')).toBeInViewport({ ratio: 1 });
  await checkScreen(page, 'recap-rank-not-downloaded');
});

test('explains a month that has no recap', async ({ page }) => {
  const uid = await createAccount();
  await openSignedInApp(page, uid, '/squad');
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

test('shows a recap without GPS, a previous month, a squad or a leaderboard', async ({ page }) => {
  const uid = await createAccount();
  await storeMatch(uid, LAST_MONTH, 3, false);
  const { promise: failure, resolve: failRequests } = createDeferred();
  await page.route('**/getLeaderboard', (route) => failure.then(() => route.abort()));
  await openSignedInApp(page, uid, `/recap/${LAST_MONTH}`);
  await checkPage(page, 'Your best game', 'recap-no-gps');
  await press(page, 'Against last month', 'tab');
  await checkPage(page, 'The one to beat', 'recap-no-previous-month');
  await press(page, 'Previous page');
  await expect(page.getByText('No squad yet')).toBeInViewport({ ratio: 1 });
  await checkScreen(page, 'recap-no-squad');

  await createSeedSquad('Sunday Rovers', uid);
  await page.reload();
  await press(page, 'Squad rank', 'tab');
  await expect(page.getByRole('progressbar', { name: 'Loading your squad rank' })).toBeInViewport();
  await checkScreen(page, 'recap-rank-loading');
  failRequests();
  await expect(page.getByText("Couldn't load your squad rank")).toBeVisible();
  await checkScreen(page, 'recap-rank-failed');
});
