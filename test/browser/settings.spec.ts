import { expect } from '@playwright/test';
import { createAccount } from '@test/support/accounts';
import { openSignedInApp, press, sendFromWatch, setOnline, test } from '@test/support/browser/app';
import { checkScreen } from '@test/support/browser/checkScreen';
import { checkToast } from '@test/support/browser/checkToast';
import { buildRecording } from '@test/support/recordings';

test('a setting is validated, and its text is discarded only after a question', async ({ page }) => {
  await openSignedInApp(page, await createAccount(), '/settings');
  await page.getByText('Free plan').waitFor();
  await checkScreen(page, 'settings-free');

  await press(page, /^Birth year/);
  await page.getByLabel('Year', { exact: true }).waitFor();
  await checkScreen(page, 'settings-birth-year');
  await page.getByLabel('Year', { exact: true }).fill('95');
  await press(page, 'Save');
  await page.getByText(/^Enter a year from/).waitFor();
  await checkScreen(page, 'settings-invalid-year');

  await press(page, 'Close');
  await page.getByText('Discard changes?').waitFor();
  await checkScreen(page, 'settings-discard');
  await press(page, 'Keep editing');
  await expect(page.getByLabel('Year', { exact: true })).toHaveValue('95');
  await expect(page.getByLabel('Year', { exact: true })).toBeFocused();
});

test('the other settings and the account actions each open a sheet', async ({ page }) => {
  await openSignedInApp(page, await createAccount({ maxHrOverride: 201 }), '/settings');
  for (const [rowName, title, name] of [
    [/^Name/, 'Your name', 'settings-name'],
    [/^Weight/, 'Your weight', 'settings-weight'],
    ['Max heart rate, 201 bpm, set by you', 'Your max heart rate', 'settings-max-heart-rate'],
    ['Sign out', 'Sign out?', 'settings-sign-out-synced'],
    ['Delete account', 'Delete your account?', 'settings-delete'],
  ] as const) {
    await press(page, rowName);
    await expect(page.getByRole('heading', { name: title })).toBeVisible();
    await checkScreen(page, name);
    await press(page, 'Close');
  }
});

test('the data credits name OpenStreetMap', async ({ page }) => {
  await openSignedInApp(page, await createAccount(), '/settings');
  await press(page, 'Data credits');
  await expect(page.getByText(/OpenStreetMap contributors/)).toBeVisible();
  await checkScreen(page, 'settings-credits');
});

test('a failed restore is reported in a toast', async ({ page }) => {
  await openSignedInApp(page, await createAccount(), '/settings');
  await page.getByText('Free plan').waitFor();
  await setOnline(page, false);
  await checkScreen(page, 'settings-offline');

  await checkToast(page, 'settings-restore-failed', 'Try again when online.', () =>
    press(page, 'Restore purchase'),
  );
});

test('signing out with an unsynced game shows a warning', async ({ page }) => {
  await openSignedInApp(page, await createAccount(), '/settings');
  await page.getByText('Free plan').waitFor();
  await setOnline(page, false);
  await sendFromWatch(page, buildRecording());
  await press(page, 'Sign out');
  await expect(page.getByText(/^1 game hasn't synced yet/)).toBeVisible();
  await checkScreen(page, 'settings-sign-out');
});

test('a failed account deletion shows its error and can be repeated', async ({ page }) => {
  const uid = await createAccount({
    displayName: 'Player with the longest name W',
    birthYear: 1990,
    weightKg: 72.5,
    isPro: true,
    proExpiresAt: '2099-09-30T12:00:00.000Z',
  });
  await openSignedInApp(page, uid, '/settings');
  await page.evaluate(() => turfprintDev.services.permissions.setAnswer('denied'));
  await press(page, 'Location, Set up');
  await checkScreen(page, 'settings-pro');

  await page.route('**/deleteAccount', (route) => route.abort());
  await press(page, 'Delete account');
  await press(page, 'Delete everything');
  await page.getByText(/^Couldn't finish deleting/).waitFor();
  await checkScreen(page, 'settings-delete-failed');

  await page.unroute('**/deleteAccount');
  await checkToast(page, 'account-deleted', 'Your account has been deleted.', () =>
    press(page, 'Delete everything'),
  );
  await expect(page.getByRole('button', { name: 'Get started' })).toBeVisible();
});
