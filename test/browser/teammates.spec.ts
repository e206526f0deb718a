import { expect, type Page } from '@playwright/test';
import { parseRecording } from '@/logic/recording/parseRecording';
import { generateMatch } from '@dev/generator/generateMatch';
import { type Role, ROLE_POSITIONS } from '@dev/generator/simulateMovement';
import { createSeedSquad } from '@dev/seed/createSeedSquad';
import { createAccount, getUserReference } from '@test/support/accounts';
import { openSignedInApp, press, sendFromWatch, setOnline, test } from '@test/support/browser/app';
import { blockCallable } from '@test/support/browser/blockCallable';
import { checkScreen } from '@test/support/browser/checkScreen';
import { saveCard } from '@test/support/browser/downloadCard';
import { buildRecording } from '@test/support/recordings';
import { createNamedAccounts, LONGEST_NAME } from '@test/support/squads';
import { storeGame } from '@test/support/storeGame';

test.describe.configure({ mode: 'parallel' });

const ROLES = Object.keys(ROLE_POSITIONS) as Role[];

/** Creates a squad whose members all played one match. `gamePath` is the route of the first member's game. */
async function createSharedMatch(displayNames: string[], { hasPitch = false } = {}) {
  const uids = await createNamedAccounts(displayNames);
  await createSeedSquad('Sunday Rovers', uids[0], uids.slice(1));
  const [gamePath] = await Promise.all(
    uids.map(async (uid, index) => {
      const options = { seed: index + 1, matchSeed: 99, role: ROLES[index], halfDurationSec: 1500 };
      const { recording, corners } = generateMatch(options);
      const path = await storeGame(
        uid,
        parseRecording(recording, 'watch'),
        hasPitch && index === 0 ? { corners } : {},
      );
      // Only a game that the session trigger has ranked can match another.
      await expect
        .poll(() => getUserReference(uid).collection('monthlyStats').listDocuments())
        .toHaveLength(1);
      return path;
    }),
  );
  return { uids, gamePath };
}

/** Waits for `text` in Game Detail's teammates card, and keeps it in view as `checkScreen` changes the layout. */
async function checkTeammatesCard(page: Page, text: string, name: string): Promise<void> {
  await page.getByText(text).evaluate((element) => {
    const observer = new ResizeObserver(() => element.scrollIntoView());
    observer.observe(element);
    observer.observe(document.body);
  });
  await checkScreen(page, name);
}

test('the squad replay shows every teammate of a game', async ({ page }) => {
  const names = ['Player A', LONGEST_NAME, ...[...'CDEFG'].map((letter) => `Player ${letter}`)];
  const { uids, gamePath } = await createSharedMatch(names, { hasPitch: true });
  await openSignedInApp(page, uids[0], gamePath);
  await checkTeammatesCard(page, 'Squad replay', 'game-teammates');
  await press(page, 'Squad replay');
  await page
    .getByRole('slider', { name: 'Replay position' })
    .last()
    .click({ position: { x: 30, y: 20 } });
  await expect(page.getByTestId('replay-marker')).toHaveCount(names.length);
  await checkScreen(page, 'squad-replay');
  await press(page, 'Average positions', 'radio');
  await checkScreen(page, 'squad-average-positions');
  await press(page, 'Head-to-head with Player C');
  await expect(page.getByRole('group', { name: 'You against Player C' })).toBeVisible();
});

test('head-to-head compares two players on a mapped pitch, and exports a card', async ({ page }) => {
  const { uids, gamePath } = await createSharedMatch(['Player A', LONGEST_NAME], { hasPitch: true });
  await openSignedInApp(page, uids[0], `${gamePath}/head-to-head/${uids[1]}`);
  await press(page, 'Next minutes');
  await expect(page.getByText(/^Minutes [1-9]\d* to \d+$/)).toBeVisible();
  await checkScreen(page, 'head-to-head-pitch');
  await press(page, 'Map', 'radio');
  await expect(page.getByLabel(/^Your track and .* on the map$/)).toBeVisible();
  await checkScreen(page, 'head-to-head-map');
  await press(page, 'Replay', 'radio');
  await checkScreen(page, 'head-to-head-replay');
  await press(page, 'Heatmaps', 'radio');
  await checkScreen(page, 'head-to-head-heatmaps');

  await press(page, 'Share head-to-head');
  await expect(page.getByRole('img', { name: /^Head-to-head card/ })).toBeVisible();
  await checkScreen(page, 'head-to-head-share');
  await saveCard(page, 'head-to-head-square');
  await press(page, 'Story', 'radio');
  await checkScreen(page, 'head-to-head-share-story');
  await saveCard(page, 'head-to-head-story');
});

test('without a pitch, head-to-head uses the map and the squad replay offers the mapper', async ({
  page,
}) => {
  const { uids, gamePath } = await createSharedMatch(['Player A', 'Player B']);
  await openSignedInApp(page, uids[0], gamePath);
  await checkTeammatesCard(page, 'Squad replay', 'game-teammates-one');
  await press(page, 'Head-to-head with Player B');
  await expect(page.getByLabel("Your track and Player B's on the map")).toBeVisible();
  await checkScreen(page, 'head-to-head-no-pitch');
  await press(page, 'Heatmaps', 'radio');
  await checkScreen(page, 'head-to-head-no-pitch-heatmaps');
  await press(page, 'Share head-to-head');
  await saveCard(page, 'head-to-head-no-pitch');

  await page.goto(`${gamePath}/squad-replay`);
  await expect(page.getByTestId('replay-marker')).toHaveCount(2);
  await checkScreen(page, 'squad-replay-no-pitch');
  await press(page, 'Average positions', 'radio');
  await checkScreen(page, 'squad-average-positions-no-pitch');
  await press(page, 'Map pitch');
  await expect(page).toHaveURL(`${gamePath}/pitch`);
});

test('head-to-head has loading, error, offline and missing track states', async ({ page }) => {
  const { uids, gamePath } = await createSharedMatch(['Player A', 'Player B'], { hasPitch: true });
  const [teammatePoints] = await getUserReference(uids[1]).collection('points').listDocuments();
  await teammatePoints.delete();
  const { failRequests, unblock } = await blockCallable(page, 'getTeammates');
  await openSignedInApp(page, uids[0], `${gamePath}/head-to-head/${uids[1]}`);
  await expect(page.getByRole('progressbar', { name: 'Loading your teammates' })).toBeVisible();
  await checkScreen(page, 'head-to-head-loading');
  failRequests();
  await expect(page.getByText("Couldn't load your teammates")).toBeVisible();
  await checkScreen(page, 'head-to-head-failed');
  await setOnline(page, false);
  await expect(page.getByText('No connection')).toBeVisible();
  await checkScreen(page, 'head-to-head-offline');

  await unblock();
  await setOnline(page, true);
  await expect(page.getByText('Player B has no track on this pitch during your game.')).toBeVisible();
  await checkScreen(page, 'head-to-head-no-track');
  await press(page, 'Heatmaps', 'radio');
  await expect(page.getByLabel(/^Heatmap: /)).toHaveCount(1);
  await checkScreen(page, 'head-to-head-no-track-heatmaps');
});

test("Game Detail's teammates card has loading, error, offline and empty states", async ({ page }) => {
  const { uids, gamePath } = await createSharedMatch(['Player A']);
  const { failRequests, unblock } = await blockCallable(page, 'getTeammates');
  await openSignedInApp(page, uids[0], gamePath);
  await checkTeammatesCard(page, 'Teammates in this game', 'game-teammates-loading');
  failRequests();
  await checkTeammatesCard(page, "Couldn't load your teammates.", 'game-teammates-failed');
  await setOnline(page, false);
  await checkTeammatesCard(page, "Teammates will show when you're back online.", 'game-teammates-offline');
  await unblock();
  await setOnline(page, true);
  await checkTeammatesCard(page, 'No squad mate has added', 'game-teammates-nobody');
});

test('head-to-head with a player outside the squad leads back to the game', async ({ page }) => {
  const uid = await createAccount();
  const gamePath = await storeGame(uid, buildRecording());
  await openSignedInApp(page, uid, `${gamePath}/head-to-head/${await createAccount()}`);
  await expect(page.getByText('No teammates here')).toBeVisible();
  await checkScreen(page, 'head-to-head-nobody');
  await press(page, 'Back to your game');
  await checkTeammatesCard(page, 'Start a squad to compare', 'game-teammates-no-squad');
});

test('the teammates card and the squad replay wait for the upload of the game', async ({ page }) => {
  const uid = await createAccount();
  await createSeedSquad('Sunday Rovers', uid);
  const recording = buildRecording();
  await page.route(/Write\/channel/, () => undefined);
  await openSignedInApp(page, uid);
  await sendFromWatch(page, recording);
  await page.getByTestId('game-card').waitFor();
  await page.goto(`/game/${recording.id}`);
  await checkTeammatesCard(page, 'once this game has uploaded', 'game-teammates-not-uploaded');
  await page.goto(`/game/${recording.id}/squad-replay`);
  await expect(page.getByText('Not uploaded yet')).toBeVisible();
  await checkScreen(page, 'squad-replay-not-uploaded');
});
