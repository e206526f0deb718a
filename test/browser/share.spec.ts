import { readFile } from 'node:fs/promises';
import { expect, type Page } from '@playwright/test';
import { parseRecording } from '@/logic/recording/parseRecording';
import { generateMatch } from '@dev/generator/generateMatch';
import { createAccount } from '@test/support/accounts';
import { openSignedInApp, press, setOnline, test } from '@test/support/browser/app';
import { checkScreen } from '@test/support/browser/checkScreen';
import { checkToast } from '@test/support/browser/checkToast';
import { downloadCard, saveCard } from '@test/support/browser/downloadCard';
import { storeGame } from '@test/support/storeGame';

test.describe.configure({ mode: 'parallel' });

const LONGEST_TITLE = 'Wednesday Night Walking Wounded Veterans Cup Final, Replayed';

async function openShare(
  page: Page,
  matchOptions = {},
  { title = 'Sunday league', hasPitch = false, track = undefined as string | undefined } = {},
) {
  const uid = await createAccount();
  const { recording, corners } = generateMatch({ seed: 3, ...matchOptions });
  const path = await storeGame(uid, parseRecording(recording, 'watch'), {
    title,
    track,
    corners: hasPitch ? corners : undefined,
  });
  await openSignedInApp(page, uid, `${path}/share`);
  await expect(page.getByRole('img', { name: /^Summary card/ })).toBeVisible();
}

async function saveCards(page: Page, name: string, kinds: string[]) {
  for (const kind of kinds) {
    await press(page, kind, 'tab');
    for (const format of ['Square', 'Story']) {
      await press(page, format, 'radio');
      await saveCard(page, `${name}-${kind}-${format}`.toLowerCase());
    }
  }
}

test('exports a card at 1080 px while offline, and reports a failure', async ({ page }) => {
  await openShare(page, {}, { hasPitch: true });
  await expect(page.getByTestId('sprint-line').first()).toBeVisible();
  await checkScreen(page, 'share-summary');
  await saveCards(page, 'pitch', ['Summary', 'Heatmap']);
  await setOnline(page, false);
  await checkScreen(page, 'share-heatmap-offline');
  const png = await readFile(await downloadCard(page));
  expect({ width: png.readUInt32BE(16), height: png.readUInt32BE(20) }).toEqual({
    width: 1080,
    height: 1920,
  });

  await page.evaluate(() => {
    turfprintDev.services.shareSheet.shareViewImage = () => Promise.reject(new Error('Capture failed.'));
  });
  await checkToast(page, 'share-failed', "Couldn't share the picture. Try again.", () =>
    press(page, 'Share'),
  );
});

test('shows the longest title with no pitch, heart rate or readable track', async ({ page }) => {
  await openShare(page, { hasHeartRate: false }, { title: LONGEST_TITLE, track: 'unreadable' });
  await expect(page.getByText("Couldn't load the rest of this game.")).toBeVisible();
  await checkScreen(page, 'share-no-track');
  await saveCards(page, 'no-pitch', ['Summary', 'Heatmap']);
});

test('keeps an upper-case title on one line', async ({ page }) => {
  const title = 'FRIDAY NIGHT FOOTBALL';
  await openShare(page, {}, { title, hasPitch: true });
  const lineCount = await page
    .getByTestId('exported-card')
    .getByText(title)
    .evaluate((element) =>
      Math.round(element.clientHeight / parseFloat(getComputedStyle(element).lineHeight)),
    );
  expect(lineCount).toBe(1);
  await saveCards(page, 'upper-case', ['Summary']);
});

test('offers only the summary of a game without GPS', async ({ page }) => {
  await openShare(page, { hasGps: false });
  await saveCards(page, 'no-gps', ['Summary']);
  await press(page, 'Heatmap', 'tab');
  await expect(page.getByText('No GPS for this session.')).toBeVisible();
  await checkScreen(page, 'share-no-gps');
  await press(page, 'See the summary');
  await expect(page.getByRole('img', { name: /^Summary card/ })).toBeVisible();
});

test('makes a summary of a game without GPS or heart rate', async ({ page }) => {
  await openShare(page, { hasGps: false, hasHeartRate: false });
  await expect(page.getByRole('img', { name: 'Summary card, square: Sunday league, 98 min' })).toBeVisible();
  await checkScreen(page, 'share-no-sensors');
  await saveCards(page, 'no-sensors', ['Summary']);
});
