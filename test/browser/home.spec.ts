import { expect, type Page } from '@playwright/test';
import { subDays } from 'date-fns';
import { parseRecording } from '@/logic/recording/parseRecording';
import { MAX_TITLE_LENGTH } from '@/logic/session/session';
import { generateMatch } from '@dev/generator/generateMatch';
import { createAccount } from '@test/support/accounts';
import { openSignedInApp, press, sendFromWatch, setOnline, test } from '@test/support/browser/app';
import { checkScreen } from '@test/support/browser/checkScreen';
import { failStorageWrites, writeStorageEntries } from '@test/support/browser/phoneStorage';
import { buildCareer, type CareerSessionOptions, createSessionEntries } from '@test/support/careerSessions';
import { storeGame } from '@test/support/storeGame';

const LONGEST_TITLE = 'Wednesday night seven-a-side semi-final replay, extra time!!'.slice(
  0,
  MAX_TITLE_LENGTH,
);
const MAX_MOUNTED_CARD_COUNT = 50;

const generateGame = (ageDays: number, options = {}) =>
  generateMatch({ seed: ageDays, startedAt: subDays(new Date(), ageDays).toISOString(), ...options });

async function openHomeWithCareer(page: Page, optionsList: CareerSessionOptions[]) {
  const uid = await createAccount({ freeSessionUsed: true });
  await writeStorageEntries(page, createSessionEntries(uid, buildCareer(optionsList)));
  await openSignedInApp(page, uid);
  await page.getByTestId('game-card').first().waitFor();
}

test('Home lists a game that was recorded offline, and names it after its upload', async ({ page }) => {
  const uid = await createAccount();
  const { recording, corners } = generateGame(7, { role: 'midfielder' });
  await storeGame(uid, parseRecording(recording, 'watch'), { corners });
  await openSignedInApp(page, uid);
  await sendFromWatch(page, generateGame(45, { role: 'leftBack' }).recording);
  await sendFromWatch(page, generateGame(14, { hasGps: false }).recording);
  await expect(page.getByTestId('game-card').filter({ hasText: 'Hackney Marshes' })).toHaveCount(2);
  await setOnline(page, false);
  await sendFromWatch(page, generateGame(1).recording);
  await page.getByText('On this phone').first().waitFor();
  await checkScreen(page, 'home-offline');

  await setOnline(page, true);
  await expect(page.getByTestId('game-card').first()).toContainText('Hackney Marshes');
  await expect(page.getByTestId('heatmap-thumbnail')).toHaveCount(3);
  await checkScreen(page, 'home-games');
});

test("a card's menu renames its game", async ({ page }) => {
  await openHomeWithCareer(page, [{ fields: { title: 'Cup tie' } }]);
  await setOnline(page, false);
  await press(page, 'Options for Cup tie');
  await checkScreen(page, 'home-menu');
  await press(page, 'Rename');
  await page.getByLabel('Title').fill(LONGEST_TITLE);
  await checkScreen(page, 'home-rename');
  await press(page, 'Save');
  await expect(page.getByTestId('game-card')).toContainText(LONGEST_TITLE);
});

test("a card's menu deletes its game", async ({ page }) => {
  await openHomeWithCareer(page, [{ fields: { title: LONGEST_TITLE } }, {}]);
  await setOnline(page, false);
  await press(page, `Options for ${LONGEST_TITLE}`);
  await press(page, 'Delete');
  await checkScreen(page, 'home-delete');
  await press(page, 'Delete game');
  await expect(page.getByTestId('game-card')).toHaveCount(1);
});

test('cards hold the longest titles, and games without GPS or heart rate', async ({ page }) => {
  const fields = { title: LONGEST_TITLE };
  const withoutGps = { hasGps: false, stats: { thumbnail: null } };
  await openHomeWithCareer(page, [
    { ...withoutGps, fields },
    { fields, pacesM: [120, 120], peakSpeedMps: 9 },
    { ...withoutGps, bpm: null },
    {},
  ]);
  await expect(page.getByText('No GPS')).toHaveCount(2);
  await page.getByText('2 personal bests').waitFor();
  await checkScreen(page, 'home-no-gps-longest-titles');
});

test('the featured card labels an unreliable sprint count as an estimate', async ({ page }) => {
  await openHomeWithCareer(page, [{ pacesM: [130, 130], stats: { isSprintCountReliable: false } }, {}]);
  await expect(page.getByTestId('game-card').first()).toContainText('Est. sprints');
  await page.getByText('Best distance').waitFor();
  await checkScreen(page, 'home-estimated-sprints');
});

test('a compact card shows its upload in place of its personal bests', async ({ page }) => {
  await openHomeWithCareer(page, [{}]);
  await page.route('**/google.firestore.v1.Firestore/Write/**', () => undefined);
  await sendFromWatch(page, generateGame(1).recording);
  const card = page.getByRole('button', { name: /2 personal bests, Uploading$/ });
  await expect(card).toContainText('Uploading');
  await expect(card).not.toContainText('personal bests');
  await checkScreen(page, 'home-uploading');
});

test('Home mounts only the cards near the viewport of 500 games', async ({ page }) => {
  await openHomeWithCareer(page, [{}, { peakSpeedMps: 9 }, ...Array(498).fill({})]);
  // The badge appears once every session is loaded.
  await expect(page.getByTestId('game-card').nth(1)).toContainText('Best speed');
  expect(await page.getByTestId('game-card').count()).toBeLessThan(MAX_MOUNTED_CARD_COUNT);
});

test('pressing the Home tab scrolls its list to the top', async ({ page }) => {
  await openHomeWithCareer(page, Array(8).fill({}));
  const cards = page.getByTestId('game-card');
  await expect(cards).toHaveCount(8);
  await cards.last().scrollIntoViewIfNeeded();
  await expect(cards.first()).not.toBeInViewport();
  await press(page, 'Home', 'tab');
  await expect(cards.first()).toBeInViewport();
});

test('Home reports a failed first pull', async ({ page }) => {
  await failStorageWrites(page, 'hasCompletedFirstPull');
  await openSignedInApp(page, await createAccount());
  await expect(page.getByText("Couldn't download your games")).toBeVisible();
  await checkScreen(page, 'home-download-failed');

  await setOnline(page, false);
  await expect(page.getByText('No games on this phone yet')).toBeVisible();
  await checkScreen(page, 'home-download-offline');
});

test('Home reports missing games above those that it has', async ({ page }) => {
  await failStorageWrites(page, 'hasCompletedFirstPull');
  const uid = await createAccount();
  const [readableEntry, [unreadableKey]] = createSessionEntries(uid, buildCareer([{}, {}]));
  await writeStorageEntries(page, [readableEntry, [unreadableKey, '{']]);
  await openSignedInApp(page, uid);
  await expect(page.getByText(/^Couldn't download all your games/)).toBeVisible();
  await expect(page.getByText(/^Couldn't open 1 saved item/)).toBeVisible();
  await checkScreen(page, 'home-incomplete');
});
