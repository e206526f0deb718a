import { expect, type Page } from '@playwright/test';
import { subDays } from 'date-fns';
import { FieldValue } from 'firebase-admin/firestore';
import { parseRecording } from '@/logic/recording/parseRecording';
import { getAdminClients } from '@dev/backend/admin';
import { generateMatch } from '@dev/generator/generateMatch';
import { createAccount } from '@test/support/accounts';
import { openSignedInApp, press, sendFromWatch, setOnline, test } from '@test/support/browser/app';
import { checkScreen, SMALL_SIZE } from '@test/support/browser/checkScreen';
import { failStorageWrites } from '@test/support/browser/phoneStorage';
import { buildRecording } from '@test/support/recordings';
import { storeGame } from '@test/support/storeGame';

const LONGEST_TITLE = 'Quarter-final replay against the old lot from across the way';

async function openMatch(page: Page, profile: Parameters<typeof createAccount>[0]) {
  const uid = await createAccount(profile);
  const { recording, corners } = generateMatch({ seed: 7, startedAt: subDays(new Date(), 1).toISOString() });
  const path = await storeGame(uid, parseRecording(recording, 'watch'), { title: 'Sunday league', corners });
  await openSignedInApp(page, uid, path);
}

test('shows every tab of an unlocked game', async ({ page }) => {
  await openMatch(page, { isPro: true });
  await expect(page.getByRole('img', { name: /^Pitch heatmap with \d+ sprints/ })).toBeVisible();
  await checkScreen(page, 'game-pitch');

  const endDot = (await page.getByTestId('sprint-line').last().locator('circle').boundingBox())!;
  await page.mouse.click(endDot.x + endDot.width / 2, endDot.y + endDot.height / 2);
  await expect(page.getByText(/^Sprint \d+ of \d+, at \d+:\d\d$/)).toBeVisible();
  await checkScreen(page, 'game-sprint');

  await press(page, '2nd half', 'radio');
  const scrubber = page.getByRole('slider', { name: 'Replay position' });
  await scrubber.click();
  await expect(scrubber).toHaveAttribute('aria-valuenow', '50');
  await press(page, 'Play replay');
  await expect(scrubber).not.toHaveAttribute('aria-valuenow', '50');
  await press(page, 'Pause replay');
  await expect(page.getByTestId('replay-marker')).toBeVisible();
  await checkScreen(page, 'game-replay');

  await press(page, 'Satellite', 'radio');
  await expect(page.getByTestId('map-polyline').first()).toBeAttached();
  await checkScreen(page, 'game-satellite');

  await press(page, 'Stats', 'tab');
  await checkScreen(page, 'game-stats');
  await page
    .getByRole('img', { name: /^Distance in each five minutes/ })
    .click({ position: { x: 2, y: 30 } });
  await expect(page.getByTestId('chart-tooltip')).toHaveText(/^\d+ m0–5'$/);
  await page.getByText('Halves', { exact: true }).evaluate((element) => element.scrollIntoView());
  await checkScreen(page, 'game-halves');

  await press(page, 'Cardio', 'tab');
  await page.getByRole('img', { name: /^Heart rate through the game/ }).click();
  await expect(page.getByTestId('chart-tooltip')).toContainText('bpm');
  await checkScreen(page, 'game-cardio');

  await press(page, 'Game options');
  await checkScreen(page, 'game-menu');
});

test('wraps the subtitle between its details, with no separator at the start of a line', async ({ page }) => {
  await openMatch(page, { isPro: true });
  await page.setViewportSize(SMALL_SIZE);
  const subtitle = page.getByRole('group', { name: /, 1 h 38 min, Hackney Marshes$/ });
  const subtitleBox = (await subtitle.boundingBox())!;
  const placeBox = (await subtitle.getByText('Hackney Marshes').boundingBox())!;
  expect(placeBox.x).toBe(subtitleBox.x);
  expect(placeBox.y).toBeGreaterThan(subtitleBox.y);
});

test('locks the Pro parts of a later game', async ({ page }) => {
  await openMatch(page, { freeSessionUsed: true, units: 'mi' });
  await expect(page.getByRole('img', { name: /^Satellite map/ })).toBeVisible();
  await checkScreen(page, 'game-free-map');

  const sprintLine = page.getByTestId('map-polyline').first();
  const getSprintLeft = async () => (await sprintLine.boundingBox())!.x;
  const initialLeft = await getSprintLeft();
  await page.getByRole('img', { name: /^Satellite map/ }).hover();
  await page.mouse.down();
  await page.mouse.move(340, 330, { steps: 8 });
  await page.mouse.up();
  await expect.poll(getSprintLeft).toBeGreaterThan(initialLeft + 80);

  for (const [name, role] of [
    ['Pitch', 'radio'],
    ['Stats', 'tab'],
    ['Cardio', 'tab'],
    ['Read', 'tab'],
  ] as const) {
    await press(page, name, role);
    await expect(page.getByRole('button', { name: 'Upgrade' })).toBeVisible();
    await checkScreen(page, `game-locked-${name.toLowerCase()}`);
  }
});

test('shows a cage game without a pitch, heart rate or dense GPS', async ({ page }) => {
  const uid = await createAccount({ isPro: true });
  const { recording } = generateMatch({
    seed: 2,
    lengthM: 32,
    widthM: 20,
    halfDurationSec: 900,
    hasHeartRate: false,
  });
  const locations = recording.locations.filter((_, index) => index % 3 === 0);
  const path = await storeGame(uid, parseRecording({ ...recording, locations }, 'watch'), {
    title: LONGEST_TITLE,
  });
  await openSignedInApp(page, uid, path);
  await expect(page.getByRole('img', { name: /^Heatmap of where you played/ })).toBeVisible();
  await checkScreen(page, 'game-no-pitch');
  await press(page, 'Stats', 'tab');
  await checkScreen(page, 'game-estimated-stats');
  await press(page, 'Cardio', 'tab');
  await checkScreen(page, 'game-no-heart-rate');
});

test('shows a game without GPS, one whose track does not load, and a missing one', async ({ page }) => {
  const uid = await createAccount({ isPro: true });
  const noGpsPath = await storeGame(uid, buildRecording({ hasGps: false, durationSec: 200 }));
  const damagedPath = await storeGame(uid, buildRecording(), { track: 'AAAA' });
  await openSignedInApp(page, uid, noGpsPath);
  await expect(page.getByText('No GPS for this session.')).toBeVisible();
  await checkScreen(page, 'game-no-gps');
  await press(page, 'Stats', 'tab');
  await checkScreen(page, 'game-no-gps-stats');

  await page.goto('/game/unknown');
  await expect(page.getByText('Game not found')).toBeVisible();
  await checkScreen(page, 'game-not-found');

  await page.goto(damagedPath);
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await checkScreen(page, 'game-failed');
  await setOnline(page, false);
  await expect(page.getByText(/^The rest of this game will download/)).toBeVisible();
  await checkScreen(page, 'game-offline');
  await press(page, 'Cardio', 'tab');
  await checkScreen(page, 'game-offline-cardio');
});

test('offers a trim for a track that is much bigger than a pitch', async ({ page }) => {
  const uid = await createAccount({ isPro: true });
  await openSignedInApp(page, uid, await storeGame(uid, buildRecording({ radiusM: 400 })));
  await expect(page.getByRole('img', { name: /^Satellite map/ })).toBeVisible();
  await checkScreen(page, 'game-not-ranked');
  await press(page, 'Trim');
  await expect(page.getByText('Map the pitch to choose which end you attacked.')).toBeVisible();
  await checkScreen(page, 'timeline-no-pitch');
});

test('shows each screen that needs the track while it loads', async ({ page }) => {
  await openSignedInApp(page, await createAccount());
  await sendFromWatch(page, generateMatch({ seed: 3, halfDurationSec: 900 }).recording);
  await expect(page.getByTestId('game-card')).toHaveAccessibleName(/Hackney Marshes/);
  await page.evaluate(() => {
    turfprintDev.services.storage.getItem = () => new Promise(() => undefined);
  });
  await page.getByTestId('game-card').click();
  await expect(page.getByRole('progressbar', { name: 'Loading game details' })).toBeVisible();
  await expect(page.getByRole('group', { name: /^Avg heart rate: \d+ bpm/ })).toBeVisible();
  await checkScreen(page, 'game-loading');

  for (const name of ['Stats', 'Cardio']) {
    await press(page, name, 'tab');
    await checkScreen(page, `game-loading-${name.toLowerCase()}`);
  }

  await press(page, 'Game options');
  await press(page, 'Trim and halves');
  await expect(page.getByRole('dialog').getByRole('progressbar')).toBeVisible();
  await checkScreen(page, 'timeline-loading');
  await press(page, 'Close');

  await press(page, 'Game options');
  await press(page, 'Map pitch');
  await expect(page.getByRole('heading', { name: 'Map pitch' })).toBeVisible();
  await checkScreen(page, 'mapper-loading');
});

test('shows a game that another phone deleted, and one that has not been downloaded', async ({ page }) => {
  const uid = await createAccount();
  const recording = buildRecording();
  await openSignedInApp(page, uid, await storeGame(uid, recording));
  await expect(page.getByRole('tab', { name: 'Map' })).toBeVisible();
  await getAdminClients()
    .firestore.doc(`users/${uid}/sessionTombstones/${recording.id}`)
    .set({ updatedAt: FieldValue.serverTimestamp() });
  await expect(page.getByText('Game deleted')).toBeVisible();
  await checkScreen(page, 'game-deleted');

  await page.evaluate(async () => {
    const { storage } = turfprintDev.services;
    await storage.multiRemove((await storage.getAllKeys()).filter((key) => key.endsWith('FirstPull')));
  });
  await page.route(/Listen\/channel/, () => undefined);
  await page.reload();
  await expect(page.getByRole('progressbar', { name: 'Loading game' })).toBeVisible();
  await checkScreen(page, 'game-first-pull');
  await setOnline(page, false);
  await expect(page.getByText("This game isn't on your phone yet")).toBeVisible();
  await checkScreen(page, 'game-not-downloaded');
});

test('offers a retry for a linked game when the first download fails online', async ({ page }) => {
  await failStorageWrites(page, 'hasCompletedFirstPull');
  await openSignedInApp(page, await createAccount(), '/game/unknown');
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
  await checkScreen(page, 'game-download-failed');
});
