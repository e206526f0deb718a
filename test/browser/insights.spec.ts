import { expect, type Page } from '@playwright/test';
import { subDays, subHours } from 'date-fns';
import { analyzeRecording } from '@/logic/analysis/analyzeRecording';
import { generateMatch } from '@dev/generator/generateMatch';
import { createRandom } from '@dev/generator/random';
import { createAccount } from '@test/support/accounts';
import { openSignedInApp, press, setOnline, test } from '@test/support/browser/app';
import { checkScreen } from '@test/support/browser/checkScreen';
import { failStorageWrites, writeStorageEntries } from '@test/support/browser/phoneStorage';
import { buildCareer, buildSession, createSessionEntries } from '@test/support/careerSessions';

const PLACE_NAMES = [
  'Hackney Marshes',
  'Hackney Marshes',
  'Hackney Marshes',
  'Pitch near Llanfairpwllgwyngyll, behind the leisure centre',
  'Pitch near Llanfairpwllgwyngyll, behind the leisure centre',
  'School cage',
];

const TOO_SHORT_OPTIONS = { pacesM: [100], periodMinutes: 2 };

/** Returns the summaries of a player who improves slowly and plays about twice a week. */
function generateCareer(gameCount: number) {
  const random = createRandom(7);
  const { thumbnail } = analyzeRecording(generateMatch({ seed: 1 }).recording).stats;
  return Array.from({ length: gameCount }, (_, index) => {
    const distancePerMinuteM = 108 - index * 0.04 + random.getNormal() * 7;
    const placeName = PLACE_NAMES[index % PLACE_NAMES.length];
    return buildSession(subHours(new Date(), index * 100 + (index && random.getUniform(-40, 40))), {
      pacesM: [distancePerMinuteM, distancePerMinuteM * random.getUniform(0.86, 1.02)],
      peakSpeedMps: index === 1 ? 9.2 : 8 - index * 0.002 + random.getNormal() * 0.3,
      bpm: Math.round(random.getUniform(135, 165)),
      stats: { thumbnail },
      fields: { placeName, venueId: `venue-${PLACE_NAMES.indexOf(placeName)}` },
    });
  });
}

async function openInsights(page: Page, sessions, profileFields = {}) {
  const uid = await createAccount({ isPro: true, freeSessionUsed: true, ...profileFields });
  await writeStorageEntries(page, createSessionEntries(uid, sessions));
  await openSignedInApp(page, uid, '/insights');
}

test('Insights of 500 games shows chart values on touch', async ({ page }) => {
  await openInsights(page, generateCareer(500));
  await page.getByText(/^500 games since/).waitFor();
  await checkScreen(page, 'insights-career');

  await page.getByRole('img', { name: /^Your last 12 weeks/ }).click();
  await expect(page.getByTestId('chart-tooltip')).toContainText(/km.*week of/);
  await press(page, 'Top speed', 'radio');
  await press(page, 'Show all time');
  await page.getByRole('img', { name: /^Top speed from/ }).click();
  await expect(page.getByTestId('chart-tooltip').last()).toContainText('km/h');
  await checkScreen(page, 'insights-all-time');
});

test('Insights of one game, offline', async ({ page }) => {
  await openInsights(page, generateCareer(1));
  await page.getByText(/^1 game since/).waitFor();
  await setOnline(page, false);
  await checkScreen(page, 'insights-one-game-offline');
});

test('Insights of old games without GPS or heart rate', async ({ page }) => {
  const options = { hasGps: false, bpm: null };
  await openInsights(page, [buildSession(subDays(new Date(), 200), options)]);
  await page.getByText('Effort needs a game recorded with heart rate.').waitFor();
  await checkScreen(page, 'insights-no-sensors');
});

test('Insights of three games in miles, with estimated sprints and an excluded recording', async ({
  page,
}) => {
  const optionsList = [
    { stats: { isSprintCountReliable: false } },
    { pacesM: [120, 110] },
    {},
    TOO_SHORT_OPTIONS,
  ];
  await openInsights(page, buildCareer(optionsList), { units: 'mi' });
  await expect(page.getByText('Est. sprints')).toBeVisible();
  await expect(page.getByText(/^1 recording left out/)).toBeVisible();
  await checkScreen(page, 'insights-few-games');
});

test('Insights of recent games without GPS shows time in place of distance', async ({ page }) => {
  await openInsights(page, buildCareer([150, 135, 160, 140, 145].map((bpm) => ({ hasGps: false, bpm }))));
  await expect(page.getByText('min this week')).toBeVisible();
  await expect(page.getByLabel(/not recorded/)).toHaveCount(0);
  await checkScreen(page, 'insights-no-gps');
});

test('Insights of a recording that is too short to count', async ({ page }) => {
  await openInsights(page, [buildSession(new Date(), TOO_SHORT_OPTIONS)]);
  await page.getByText('No full games yet').waitFor();
  await checkScreen(page, 'insights-no-full-games');
});

test('Insights without Pro', async ({ page }) => {
  await openInsights(page, generateCareer(5), { isPro: false });
  await page.getByText('See the whole season').waitFor();
  await checkScreen(page, 'insights-locked');
});

test('Insights without Pro, of a game with estimated sprints', async ({ page }) => {
  await openInsights(page, buildCareer([{ stats: { isSprintCountReliable: false } }]), { isPro: false });
  await expect(page.getByText('Est. sprints')).toBeVisible();
  await checkScreen(page, 'insights-locked-estimated-sprints');
});

test('Insights without Pro, of a game without GPS', async ({ page }) => {
  const options = { hasGps: false, stats: { thumbnail: null }, fields: { placeName: PLACE_NAMES[3] } };
  await openInsights(page, [buildSession(new Date(), options)], { isPro: false });
  await page.getByText('Avg heart rate').waitFor();
  await checkScreen(page, 'insights-locked-no-gps');
});

test('Insights after a failed first pull', async ({ page }) => {
  await failStorageWrites(page, 'hasCompletedFirstPull');
  await openInsights(page, []);
  await page.getByText("Couldn't download your games").waitFor();
  await checkScreen(page, 'insights-download-failed');

  await setOnline(page, false);
  await page.getByText('No games on this phone yet').waitFor();
  await checkScreen(page, 'insights-download-offline');
});

test('Insights without games', async ({ page }) => {
  await openInsights(page, []);
  await page.getByText('It starts with one game').waitFor();
  await checkScreen(page, 'insights-empty');
});

test('Insights while loading', async ({ page }) => {
  await openInsights(page, []);
  await page.getByText('It starts with one game').waitFor();
  await page.evaluate(async () => {
    const { storage } = turfprintDev.services;
    await storage.multiRemove((await storage.getAllKeys()).filter((key) => key.endsWith('FirstPull')));
  });
  await page.route('**/google.firestore.v1.Firestore/**', () => undefined);
  await page.reload();
  await page.getByLabel('Loading your insights').waitFor();
  await checkScreen(page, 'insights-loading');
});
