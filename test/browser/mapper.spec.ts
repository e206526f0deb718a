import { expect, type Locator, type Page } from '@playwright/test';
import { SAVE_FAILED_MESSAGE } from '@/components/ui/messages';
import { parseRecording } from '@/logic/recording/parseRecording';
import { generateMatch } from '@dev/generator/generateMatch';
import { createAccount } from '@test/support/accounts';
import { openSignedInApp, press, setOnline, test } from '@test/support/browser/app';
import { checkScreen, SMALL_SIZE, STANDARD_SIZE } from '@test/support/browser/checkScreen';
import { buildPitchCorners, buildRecording } from '@test/support/recordings';
import { storeGame } from '@test/support/storeGame';

const LONGEST_VENUE_NAME = 'The far pitch behind the allotments at Mabley Green, Hackney';

const getGrip = (page: Page, cornerNumber: number) => page.getByTestId(`corner-${cornerNumber}-grip`);
const getRing = (page: Page, cornerNumber: number) => page.getByTestId(`corner-${cornerNumber}-ring`);
const getStat = (page: Page, name: string) => page.getByRole('group', { name });

async function getCenter(locator: Locator) {
  const { x, y, width, height } = (await locator.boundingBox())!;
  return { x: x + width / 2, y: y + height / 2 };
}

/** Presses at `from` and moves by the offset. The caller releases the mouse. */
async function startDrag(page: Page, from: { x: number; y: number }, offsetX: number, offsetY: number) {
  await page.mouse.move(from.x, from.y);
  await page.mouse.down();
  await page.mouse.move(from.x + offsetX, from.y + offsetY, { steps: 20 });
}

/** Returns how far the ring of corner 1 is from the top left of the pitch outline that the map draws. */
async function getRingError(page: Page): Promise<number> {
  const outline = (await page.getByTestId('map-polyline').nth(1).boundingBox())!;
  const ring = await getCenter(getRing(page, 1));
  return Math.hypot(ring.x - outline.x, ring.y - outline.y);
}

/** Returns how many points of the map's height `locator` covers, from the bottom edge. */
async function getMapOverlap(page: Page, locator: Locator): Promise<number> {
  const map = (await page.getByRole('img', { name: /^Satellite map of your track/ }).boundingBox())!;
  return Math.max(0, map.y + map.height - (await locator.boundingBox())!.y);
}

test('drags the handles, also after the map has moved', async ({ page }) => {
  const uid = await createAccount({ isPro: true });
  const path = await storeGame(uid, buildRecording(), { corners: buildPitchCorners() });
  await storeGame(uid, buildRecording({ startedAt: '2026-08-30T10:00:00.000Z' }));
  await openSignedInApp(page, uid, `${path}/pitch`);
  await expect(page.getByText('Used by 2 games')).toBeVisible();
  await expect(getStat(page, 'Length: 100 m')).toBeVisible();
  await expect.poll(() => getRingError(page)).toBeLessThan(5);

  const map = await getCenter(page.getByRole('img', { name: /^Satellite map/ }));
  const ringBeforePan = await getCenter(getRing(page, 1));
  await startDrag(page, { x: map.x, y: map.y + 200 }, 10, -70);
  await page.mouse.up();
  await expect.poll(async () => (await getCenter(getRing(page, 1))).y).toBeLessThan(ringBeforePan.y - 40);
  await page.mouse.wheel(0, 150);
  await expect.poll(async () => (await getCenter(getRing(page, 1))).x).toBeGreaterThan(ringBeforePan.x + 25);
  await expect.poll(() => getRingError(page)).toBeLessThan(5);

  const [left, right] = [await getCenter(getRing(page, 1)), await getCenter(getRing(page, 2))];
  const pointsPerMeter = (right.x - left.x) / 100;
  const grip = await getCenter(getGrip(page, 2));
  expect(grip.y - right.y, 'the thumb is below the corner').toBeGreaterThan(40);
  await startDrag(page, grip, -20 * pointsPerMeter, 0);
  await expect(page.getByRole('group', { name: /^Length: 9[01] m$/ }), 'before the release').toBeVisible();
  await page.mouse.up();
  await startDrag(page, await getCenter(getGrip(page, 3)), -20 * pointsPerMeter, 0);
  await page.mouse.up();
  await expect(page.getByRole('group', { name: /^Length: 8[0-2] m$/ })).toBeVisible();
  await checkScreen(page, 'mapper-edit');

  await press(page, 'Save');
  await checkScreen(page, 'mapper-shared');
  await page.mouse.click(195, 5);

  await press(page, 'Remove pitch');
  await checkScreen(page, 'mapper-remove');
});

test('suggests a pitch, refuses a small one and asks before leaving', async ({ page }) => {
  const uid = await createAccount({ freeSessionUsed: true });
  const path = await storeGame(uid, parseRecording(generateMatch({ seed: 4 }).recording, 'watch'));
  await openSignedInApp(page, uid, path);
  await press(page, 'Map pitch');
  await expect(getGrip(page, 4)).toBeVisible();
  await checkScreen(page, 'mapper-suggested');

  const map = await getCenter(page.getByRole('img', { name: /^Satellite map of your track/ }));
  for (const cornerNumber of [1, 2, 3, 4]) {
    const ring = await getCenter(getRing(page, cornerNumber));
    await startDrag(
      page,
      await getCenter(getGrip(page, cornerNumber)),
      (map.x - ring.x) * 0.7,
      (map.y - ring.y) * 0.7,
    );
    await page.mouse.up();
  }
  await press(page, 'Save');
  await expect(page.getByText("Corners don't look like a pitch.")).toBeVisible();
  await checkScreen(page, 'mapper-invalid');
  await page.setViewportSize(SMALL_SIZE);
  await expect.poll(() => getMapOverlap(page, page.getByTestId('rejection-notice'))).toBe(0);
  await page.setViewportSize(STANDARD_SIZE);

  await press(page, 'Back');
  await checkScreen(page, 'mapper-discard');
  await press(page, 'Keep editing');
  await press(page, 'Undo changes');
  await setOnline(page, false);
  await checkScreen(page, 'mapper-offline');
  await page.setViewportSize(SMALL_SIZE);
  for (const cornerNumber of [1, 2, 3, 4])
    await expect(getGrip(page, cornerNumber)).toBeInViewport({ ratio: 1 });
  await page.setViewportSize(STANDARD_SIZE);
  await press(page, 'Move corner 4 north');
  await press(page, 'Save');

  await press(page, 'Game options');
  await press(page, 'Trim and halves');
  await expect(page.getByRole('img', { name: /^Full game: you played/ })).toBeVisible();
  await checkScreen(page, 'timeline-locked');
});

test('trims a game by dragging', async ({ page }) => {
  const uid = await createAccount({ isPro: true });
  const { recording, corners } = generateMatch({ seed: 4 });
  await openSignedInApp(page, uid, await storeGame(uid, parseRecording(recording, 'watch'), { corners }));
  await press(page, 'Game options');
  await press(page, 'Trim and halves');
  await expect(page.getByRole('img', { name: /^2nd half: you played/ })).toBeVisible();
  await checkScreen(page, 'timeline');
  await page.setViewportSize(SMALL_SIZE);
  await expect(page.getByRole('button', { name: 'Save' })).toBeInViewport({ ratio: 1 });
  await page.setViewportSize(STANDARD_SIZE);

  await startDrag(page, await getCenter(page.getByTestId('timeline-start')), 40, 0);
  await expect(page.getByRole('group', { name: /^Kick-off: 1\d:\d\d$/ }), 'before the release').toBeVisible();
  await page.mouse.up();
  await press(page, 'Remove break');
  await checkScreen(page, 'timeline-trimmed');
  await press(page, 'Close');
  await checkScreen(page, 'timeline-discard');
  await press(page, 'Keep editing');
  await press(page, 'Save');
  await expect(page.getByRole('dialog')).toBeHidden();
});

test('shows the venue sheet, the longest venue name, and a venue that has not been downloaded', async ({
  page,
}) => {
  const uid = await createAccount({ isPro: true });
  const { recording } = generateMatch({ seed: 4, halfDurationSec: 450 });
  await openSignedInApp(
    page,
    uid,
    await storeGame(uid, parseRecording(recording, 'watch'), { title: 'Cup tie' }),
  );
  await expect(
    page
      .getByText(/Hackney Marshes$/)
      .filter({ visible: true })
      .first(),
  ).toBeVisible();
  await press(page, 'Game options');
  await press(page, 'Rename venue');
  await expect(page.getByLabel('Venue name')).toBeVisible();
  await checkScreen(page, 'venue-rename');
  await page.getByLabel('Venue name').fill(LONGEST_VENUE_NAME);
  await press(page, 'Save');
  await expect(page.getByRole('dialog')).toBeHidden();
  await checkScreen(page, 'venue-longest-name');

  await page.route(/Listen\/channel/, () => undefined);
  await setOnline(page, false);
  await page.evaluate(async () => {
    const { storage } = turfprintDev.services;
    await storage.multiRemove((await storage.getAllKeys()).filter((key) => key.includes('/venues/')));
  });
  await page.reload();
  await press(page, 'Game options');
  await press(page, 'Rename venue');
  await expect(page.getByText(/^This venue isn't on your phone yet/)).toBeVisible();
  await checkScreen(page, 'venue-not-downloaded');
});

test('shows the mapper and the timeline without GPS, and without a track', async ({ page }) => {
  const uid = await createAccount({ isPro: true });
  const getBpm = (timeSec: number) => Math.round(140 + 30 * Math.sin(timeSec / 60));
  const noGpsPath = await storeGame(uid, buildRecording({ hasGps: false, durationSec: 1800, bpm: getBpm }));
  const damagedPath = await storeGame(uid, buildRecording(), { track: 'AAAA' });
  await openSignedInApp(page, uid, `${noGpsPath}/pitch`);
  await expect(page.getByText('No GPS for this session.')).toBeVisible();
  await checkScreen(page, 'mapper-no-gps');

  await page.goto(noGpsPath);
  await press(page, 'Game options');
  await press(page, 'Trim and halves');
  await expect(page.getByRole('img', { name: /^Your heart rate through/ })).toBeVisible();
  await checkScreen(page, 'timeline-no-gps');

  await page.goto(`${damagedPath}/pitch`);
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await checkScreen(page, 'mapper-failed');
  await setOnline(page, false);
  await expect(page.getByText(/^You can map the pitch once the rest/)).toBeVisible();
  await checkScreen(page, 'mapper-no-track-offline');

  await press(page, 'Back to the game');
  await press(page, 'Game options');
  await press(page, 'Trim and halves');
  await expect(page.getByRole('dialog').getByText(/^The rest of this game will download/)).toBeVisible();
  await checkScreen(page, 'timeline-offline');
});

test('reports each edit of a game that the phone cannot store', async ({ page }) => {
  const uid = await createAccount({ isPro: true });
  const { recording, corners } = generateMatch({ seed: 4, halfDurationSec: 900 });
  await openSignedInApp(page, uid, await storeGame(uid, parseRecording(recording, 'watch'), { corners }));
  await expect(page.getByRole('heading', { name: 'Hackney Marshes' })).toBeVisible();
  await press(page, 'Game options');
  await press(page, 'Rename venue');
  await page.getByLabel('Venue name').fill('The far pitch');
  await expect(page.getByTestId('sprint-line').first()).toBeAttached();
  await page.evaluate(() => {
    turfprintDev.services.storage.setItem = (key) =>
      Promise.reject(new Error(`setItem failed for key ${key}.`));
  });

  async function checkFailure(name: string, container: Locator): Promise<void> {
    await expect(container.getByText(SAVE_FAILED_MESSAGE)).toBeVisible();
    await checkScreen(page, name);
  }
  const [sheet, toast] = [page.getByRole('dialog'), page.getByRole('alert')];

  await press(page, 'Save');
  await checkFailure('venue-save-failed', sheet);
  await press(page, 'Close');
  await press(page, 'Discard');

  await press(page, 'Game options');
  await press(page, 'Trim and halves');
  await press(page, 'Kick-off a minute later');
  await press(page, 'Save');
  await checkFailure('timeline-save-failed', sheet);
  await press(page, 'Close');
  await press(page, 'Discard');

  await press(page, 'Attacking to the right. Swap ends');
  await checkFailure('game-swap-failed', toast);
  await expect(toast).toBeHidden();

  await press(page, 'Game options');
  await press(page, 'Edit pitch');
  await press(page, 'Move corner 1 north');
  await press(page, 'Save');
  await checkFailure('mapper-save-failed', toast);
  await expect(toast).toBeHidden();

  await press(page, 'Remove pitch');
  await press(page, 'Remove');
  await checkFailure('mapper-remove-failed', sheet);
});
