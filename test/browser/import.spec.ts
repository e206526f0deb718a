import { expect, type Page } from '@playwright/test';
import { subDays } from 'date-fns';
import { createAccount } from '@test/support/accounts';
import { openSignedInApp, press, test } from '@test/support/browser/app';
import { checkScreen } from '@test/support/browser/checkScreen';
import { buildFit, buildGpx } from '@test/support/recordingFiles';
import { buildRecording } from '@test/support/recordings';

const buildGame = (ageDays: number) =>
  buildRecording({ startedAt: subDays(new Date(), ageDays).toISOString() });
const buildUpload = (name: string, content: string | Uint8Array) => ({
  name,
  mimeType: 'application/octet-stream',
  buffer: Buffer.from(content),
});

async function chooseFiles(page: Page, files: ReturnType<typeof buildUpload>[]) {
  const fileChooser = page.waitForEvent('filechooser');
  await press(page, /^Choose/);
  await (await fileChooser).setFiles(files);
}

async function reopenHealthTab(page: Page) {
  await press(page, 'Files', 'tab');
  await press(page, 'Health', 'tab');
}

test('shows the result of each file', async ({ page }) => {
  await openSignedInApp(page, await createAccount());
  await press(page, 'Import games');
  await checkScreen(page, 'import-files');

  const game = buildGame(1);
  await chooseFiles(page, [
    buildUpload('Sunday league away at the Marshes, second round.FIT', buildFit(game)),
    buildUpload('sunday.gpx', buildGpx(game)),
    buildUpload('route.gpx', buildGpx(game).replace(/<time>.*?<\/time>/g, '')),
  ]);
  await expect(page.getByRole('heading', { name: '1 game added' })).toBeVisible();
  await checkScreen(page, 'import-results');

  await chooseFiles(page, [buildUpload('team-sheet.gpx', 'Not an activity file')]);
  await expect(page.getByRole('heading', { name: 'No games added' })).toBeVisible();
  await checkScreen(page, 'import-nothing-added');
});

test('cancelling a batch keeps the games that were added', async ({ page }) => {
  await openSignedInApp(page, await createAccount(), '/import');
  await page.getByText('Bring your games in').waitFor();
  // The third file stays unread until the test resumes it, which keeps the batch in progress.
  await page.evaluate(() => {
    const resumed = new Promise((resolve) => addEventListener('resume-read', resolve));
    File.prototype.arrayBuffer = async function () {
      if (this.name === 'game-3.gpx') await resumed;
      return Blob.prototype.arrayBuffer.call(this);
    };
  });
  await chooseFiles(
    page,
    [1, 2, 3, 4, 5].map((number) => buildUpload(`game-${number}.gpx`, buildGpx(buildGame(number * 7)))),
  );
  await expect(page.getByRole('heading', { name: 'Importing 3 of 5' })).toBeVisible();
  await checkScreen(page, 'import-progress');
  await press(page, 'Cancel import');
  await page.evaluate(() => dispatchEvent(new Event('resume-read')));
  await expect(page.getByText('5 files · 3 cancelled')).toBeVisible();
  await checkScreen(page, 'import-cancelled');

  await press(page, 'Back');
  await expect(page.getByRole('button', { name: /Distance 1.8 km/ })).toHaveCount(2);
});

test('the result of a file says when its game was deleted', async ({ page }) => {
  await openSignedInApp(page, await createAccount(), '/import');
  await chooseFiles(page, [buildUpload('sunday.gpx', buildGpx(buildGame(1)))]);
  await press(page, /^sunday.gpx, Added/);
  await press(page, 'Game options');
  await press(page, 'Delete');
  await press(page, 'Delete game');
  await expect(page.getByText('You deleted this game')).toBeVisible();
  await checkScreen(page, 'import-game-deleted');
});

test('reports a file picker that fails', async ({ page }) => {
  await openSignedInApp(page, await createAccount(), '/import');
  await page.evaluate(() => {
    turfprintDev.services.filePicker.pickFiles = () => Promise.reject(new Error('pickFiles failed.'));
  });
  await press(page, 'Choose files');
  await expect(page.getByText(/^Couldn't open your files/)).toBeVisible();
  await checkScreen(page, 'import-files-error');
});

test('shows each state of Health import', async ({ page }) => {
  await openSignedInApp(page, await createAccount(), '/import?tab=health');
  await expect(page.getByText('Games that add themselves')).toBeVisible();
  await checkScreen(page, 'import-health-access');

  for (const [fields, expectedText, screenName] of [
    [{ authorizationStatus: 'unavailable' }, "Health isn't available", 'unavailable'],
    [{ authorizationStatus: 'denied' }, 'Access is off', 'denied'],
    [{ authorizationStatus: 'granted', error: new Error('locked') }, "Couldn't read Health", 'error'],
    [{ error: null }, 'No football workouts', 'empty'],
  ] as const) {
    await page.evaluate((values) => void Object.assign(turfprintDev.services.health, values), fields);
    await reopenHealthTab(page);
    await expect(page.getByText(expectedText)).toBeVisible();
    await checkScreen(page, `import-health-${screenName}`);
  }

  await page.evaluate(
    (json) => {
      const [routelessWorkout, ...workouts] = JSON.parse(json);
      turfprintDev.services.health.addWorkout(routelessWorkout, 'missing');
      workouts.forEach((workout) => turfprintDev.services.health.addWorkout(workout));
    },
    JSON.stringify([1, 8, 50, 57].map(buildGame)),
  );
  await reopenHealthTab(page);
  await page.getByRole('button', { name: /^Add / }).last().click();
  await expect(page.getByText('Added · 1.8 km').last()).toBeVisible();
  await checkScreen(page, 'import-health-list');
  await press(page, /^Add Yesterday/);
  await expect(page.getByText('Add without a map?')).toBeVisible();
  await checkScreen(page, 'import-health-no-route');
  await press(page, 'Cancel');

  await page.evaluate(() => void Object.assign(turfprintDev.services.health, { error: new Error('locked') }));
  await reopenHealthTab(page);
  await press(page, /^Add Yesterday/);
  await expect(page.getByText(/^Couldn't import this workout/)).toBeVisible();
  await checkScreen(page, 'import-health-list-error');
});

test('reports a failed request for Health access', async ({ page }) => {
  await openSignedInApp(page, await createAccount(), '/import?tab=health');
  await page.evaluate(() => {
    turfprintDev.services.health.requestAuthorization = () =>
      Promise.reject(new Error('requestAuthorization failed.'));
  });
  await press(page, 'Allow access');
  await expect(page.getByText(/^Couldn't reach Health/)).toBeVisible();
  await checkScreen(page, 'import-health-access-error');
});

test('asks before it adds a workout whose route consent was refused', async ({ page }) => {
  await openSignedInApp(page, await createAccount(), '/import?tab=health');
  await page.evaluate(
    (json) => {
      const { health } = turfprintDev.services;
      health.isRouteConsentGiven = false;
      health.addWorkout(JSON.parse(json), 'consentRequired');
    },
    JSON.stringify(buildGame(1)),
  );
  await press(page, 'Allow access');
  await press(page, /^Add Yesterday/);
  await expect(page.getByText(/^You didn't share this workout's route/)).toBeVisible();
  await checkScreen(page, 'import-health-no-consent');
});

test('lists older workouts on request', async ({ page }) => {
  await openSignedInApp(page, await createAccount(), '/import?tab=health');
  await page.evaluate(
    (json) => JSON.parse(json).forEach((workout) => turfprintDev.services.health.addWorkout(workout)),
    JSON.stringify(Array.from({ length: 11 }, (_, index) => buildGame(100 + index))),
  );
  await press(page, 'Allow access');
  await page.getByRole('button', { name: 'Show older workouts' }).scrollIntoViewIfNeeded();
  await checkScreen(page, 'import-health-older');
  await press(page, 'Show older workouts');
  await expect(page.getByText('Sports watch')).toHaveCount(11);
});

test('shows a skeleton while Health lists its workouts', async ({ page }) => {
  await openSignedInApp(page, await createAccount(), '/import?tab=health');
  await page.evaluate(() => {
    turfprintDev.services.health.listWorkouts = () => new Promise(() => undefined);
  });
  await press(page, 'Allow access');
  await expect(page.getByLabel('Loading workouts')).toBeVisible();
  await checkScreen(page, 'import-health-loading');
});

test('a foreground scan imports one workout and announces another that needs consent', async ({ page }) => {
  await openSignedInApp(page, await createAccount());
  await expect(page.getByRole('button', { name: 'Import a game' })).toBeVisible();
  await page.evaluate(
    async (json) => {
      const { health } = turfprintDev.services;
      const [workout, consentWorkout] = JSON.parse(json);
      await health.requestAuthorization();
      health.addWorkout(workout);
      health.addWorkout(consentWorkout, 'consentRequired');
      document.dispatchEvent(new Event('visibilitychange'));
    },
    JSON.stringify([2, 1].map(buildGame)),
  );
  await expect(page.getByRole('button', { name: /Distance 1.8 km/ })).toBeVisible();
  await expect(page.getByText('1 game waiting in Health')).toBeVisible();
  await checkScreen(page, 'import-health-waiting');

  await press(page, 'Review');
  await expect(page.getByText(/^Waiting\s· /)).toBeVisible();
  await checkScreen(page, 'import-health-review');
  await press(page, /^Add Yesterday/);
  await expect(page.getByText('Added · 1.8 km')).toHaveCount(2);
  await press(page, 'Back');
  await expect(page.getByText('1 game waiting in Health')).toBeHidden();
});

test.describe('the dev panel', () => {
  test.use({ viewport: { width: 1000, height: 900 } });

  test('saves workouts that Health import finds', async ({ page }) => {
    await openSignedInApp(page, await createAccount(), '/import?tab=health');
    await press(page, 'Save a workout');
    await press(page, 'Save one without a route');
    await press(page, 'Allow access');
    await expect(page.getByText(/^Added\s· /)).toBeVisible();
    await expect(page.getByText(/^Waiting\s· /)).toBeVisible();
  });
});
