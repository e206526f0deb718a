import { test as baseTest, expect, type Page } from '@playwright/test';
import { getAdminClients } from '@dev/backend/admin';
import { createAccount, createSignInToken } from '@test/support/accounts';
import { openApp, openSignedInApp, press, sendFromWatch, test } from '@test/support/browser/app';
import { checkScreen } from '@test/support/browser/checkScreen';
import { buildRecording } from '@test/support/recordings';

/** Signs in without a reload, so that changes to the fakes stay in effect. */
async function signInToNewAccount(page: Page) {
  await page.evaluate((token) => turfprintDev.signIn(token), await createSignInToken(await createAccount()));
}

test('an account that fails to open can be signed out', async ({ page }) => {
  await openApp(page);
  await page.getByText('Get started').waitFor();
  await page.evaluate(() => {
    turfprintDev.services.storage.getAllKeys = () => Promise.reject(new Error('getAllKeys failed.'));
  });
  await signInToNewAccount(page);
  await page.getByText("Couldn't open your account").waitFor();
  await checkScreen(page, 'account-failed');

  await press(page, 'Sign out');
  await expect(page.getByText('Get started')).toBeVisible();
});

test('Home shows a skeleton until the first pull is stored', async ({ page }) => {
  await openApp(page);
  await page.evaluate(() =>
    turfprintDev.services.storage.setItem('v1/device/hasCompletedPermissionSetup', 'true'),
  );
  await page.reload();
  await page.getByText('Get started').waitFor();
  await page.evaluate(() => {
    const { storage } = turfprintDev.services;
    const { setItem } = storage;
    storage.setItem = (key, value) =>
      key.endsWith('hasCompletedFirstPull') ? new Promise(() => undefined) : setItem(key, value);
  });
  await signInToNewAccount(page);

  await expect(page.getByLabel('Loading your games')).toBeVisible();
  await checkScreen(page, 'home-loading');
});

test('the app shows a skeleton until its storage answers', async ({ page }) => {
  await page.addInitScript(() =>
    Object.defineProperty(globalThis, 'turfprintDev', {
      set: ({ services }) => {
        services.storage.getItem = () => new Promise(() => undefined);
      },
    }),
  );
  await page.goto('/');

  await expect(page.getByLabel('Opening Turfprint')).toBeVisible();
  await checkScreen(page, 'app-loading');
});

// The Firestore SDK logs a refused write, so this test permits console warnings.
baseTest('a refused upload shows as failed, and Retry uploads it', async ({ page }) => {
  const uid = await createAccount();
  const recording = buildRecording();
  // The rules refuse to overwrite points.
  const existingPoints = getAdminClients().firestore.doc(`users/${uid}/points/${recording.id}`);
  await existingPoints.set({ formatVersion: 1, track: '' });
  await openSignedInApp(page, uid);
  await sendFromWatch(page, recording);
  await page.getByText("Couldn't upload. We'll try again.").waitFor();
  await checkScreen(page, 'home-upload-failed');

  await existingPoints.delete();
  await press(page, 'Retry');
  await expect(page.getByText("Couldn't upload")).toHaveCount(0);
});

// React logs each error that a boundary catches, so this test permits console errors.
baseTest('a screen that throws is replaced by the recovery screen', async ({ page }) => {
  await openSignedInApp(page, await createAccount());
  await sendFromWatch(page, buildRecording());
  await page.getByTestId('game-card').waitFor();
  await page.evaluate(() => {
    turfprintDev.services.MapView = () => {
      throw new Error('MapView failed to render.');
    };
  });
  await page.getByTestId('game-card').click();
  await press(page, 'Satellite', 'radio');
  await page.getByText('Something went wrong').waitFor();
  await checkScreen(page, 'recovery');

  await press(page, 'Back');
  await expect(page.getByTestId('game-card')).toBeVisible();
});

test('an unknown link offers a way back', async ({ page }) => {
  await openApp(page, '/no-such-screen');
  await page.getByText('That link goes nowhere').waitFor();
  await checkScreen(page, 'not-found');
  await press(page, 'Open Turfprint');
  await expect(page.getByText('Get started')).toBeVisible();
});
