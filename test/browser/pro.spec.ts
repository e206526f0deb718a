import { expect, type Page } from '@playwright/test';
import type { ReadyRead } from '@/logic/read/gameRead';
import { parseRecording } from '@/logic/recording/parseRecording';
import { createDeferred } from '@/store/createDeferred';
import { getAdminClients } from '@dev/backend/admin';
import { generateMatch } from '@dev/generator/generateMatch';
import { createAccount, getUserReference } from '@test/support/accounts';
import { openSignedInApp, press, sendFromWatch, setOnline, test } from '@test/support/browser/app';
import { checkScreen } from '@test/support/browser/checkScreen';
import { writeStorageEntries } from '@test/support/browser/phoneStorage';
import { getFakeOutcomeReference } from '@test/support/FakeTextGenerator';
import { buildRecording } from '@test/support/recordings';
import { storeGame } from '@test/support/storeGame';

const PURCHASE_LABEL = /^Get Pro for/;

async function checkScreenWithText(page: Page, text: string | RegExp, name: string) {
  await expect(page.getByText(text)).toBeVisible();
  await checkScreen(page, name);
}

function configureBilling(page: Page, settings: object) {
  return page.evaluate((values) => turfprintDev.services.billing.configure(values), settings);
}

/** Suspends each call of `functionName` until the returned function is called. */
async function suspendCalls(page: Page, functionName: string) {
  const { promise: resumed, resolve: resumeCalls } = createDeferred();
  await page.route(`**/${functionName}`, (route) => resumed.then(() => route.continue()));
  return resumeCalls;
}

function rejectCalls(page: Page, functionName: string, httpStatus: number, errorStatus: string) {
  return page.route(`**/${functionName}`, (route) =>
    route.fulfill({
      status: httpStatus,
      json: { error: { status: errorStatus } },
      headers: { 'Access-Control-Allow-Origin': '*' },
    }),
  );
}

function storeMatch(uid: string, day: number, fitness: number) {
  const { recording } = generateMatch({ seed: day, fitness, startedAt: `2026-09-0${day}T10:00:00.000Z` });
  return storeGame(uid, parseRecording(recording, 'watch'), { title: 'Sunday league' });
}

test('shows every state of the Paywall, from a locked read', async ({ page }) => {
  const uid = await createAccount({ freeSessionUsed: true });
  await openSignedInApp(page, uid, await storeMatch(uid, 1, 1));
  await press(page, 'Read', 'tab');
  await checkScreenWithText(page, 'See how your game went', 'read-locked');

  await configureBilling(page, { outcome: 'error' });
  await press(page, 'Upgrade');
  await checkScreenWithText(page, "Couldn't load the price.", 'paywall-no-price');
  await configureBilling(page, { outcome: 'grant', offer: null });
  await press(page, 'Try again');
  await checkScreenWithText(page, "Pro isn't on sale yet.", 'paywall-not-on-sale');

  await configureBilling(page, { offer: { priceText: '£3.99', period: 'month' } });
  await setOnline(page, false);
  await checkScreenWithText(page, /Connect to buy or restore/, 'paywall-offline');
  await setOnline(page, true);
  await checkScreenWithText(page, /^Renews every month/, 'paywall');

  for (const [outcome, text] of [
    ['cancel', /^Purchase cancelled/],
    ['deny', /declined the payment/],
    ['defer', /waiting for approval/],
    ['error', /^Couldn't reach the store/],
  ] as const) {
    await configureBilling(page, { outcome });
    await press(page, PURCHASE_LABEL);
    await checkScreenWithText(page, text, `paywall-${outcome}`);
  }

  await configureBilling(page, { outcome: 'grant' });
  const resumeCalls = await suspendCalls(page, 'setEntitlement');
  await press(page, PURCHASE_LABEL);
  await checkScreenWithText(page, 'Waiting for the store', 'paywall-pending');
  resumeCalls();
  await checkScreenWithText(page, /^All of this is unlocked/, 'paywall-success');
  await press(page, 'Continue');
  await expect(page.getByTestId('read-headline')).toBeVisible();
});

test('the Paywall waits for the price', async ({ page }) => {
  await openSignedInApp(page, await createAccount({ freeSessionUsed: true }));
  await configureBilling(page, { responseDelayMs: 600_000 });
  await sendFromWatch(page, buildRecording());
  await press(page, 'Insights', 'tab');
  await press(page, 'Upgrade');
  await expect(page.getByRole('button', { name: 'Get Pro', exact: true })).toBeDisabled();
  await checkScreenWithText(page, 'Checking the price…', 'paywall-loading');
});

test('the Paywall explains each restore that does not unlock Pro', async ({ page }) => {
  await openSignedInApp(page, await createAccount(), '/paywall');
  await press(page, 'Restore purchase');
  await checkScreenWithText(page, /^We didn't find a Pro purchase/, 'paywall-not-found');

  await page.evaluate(() => turfprintDev.services.billing.expireSubscription());
  await press(page, 'Restore purchase');
  await checkScreenWithText(page, /subscription has ended/, 'paywall-expired');

  for (const [httpStatus, errorStatus, text, name] of [
    [409, 'ALREADY_EXISTS', /belongs to another Turfprint account/, 'other-account'],
    [403, 'PERMISSION_DENIED', /couldn't verify this purchase/, 'invalid'],
    [503, 'UNAVAILABLE', /^The store has your purchase/, 'unconfirmed'],
  ] as const) {
    await rejectCalls(page, 'setEntitlement', httpStatus, errorStatus);
    await press(page, 'Restore purchase');
    await checkScreenWithText(page, text, `paywall-${name}`);
  }
});

test('the Paywall waits for a restore', async ({ page }) => {
  await openSignedInApp(page, await createAccount(), '/paywall');
  await page.getByText(/^Renews every month/).waitFor();
  await configureBilling(page, { responseDelayMs: 600_000 });
  await press(page, 'Restore purchase');
  await expect(page.getByRole('button', { name: PURCHASE_LABEL })).toBeDisabled();
  await checkScreen(page, 'paywall-restoring');
});

test('shows every state of an unlocked read', async ({ page }) => {
  const uid = await createAccount({ isPro: true });
  await Promise.all([1, 2, 3].map((day) => storeMatch(uid, day, 1)));
  await getFakeOutcomeReference(uid).set({ outcome: 'error' });
  await openSignedInApp(page, uid, await storeMatch(uid, 6, 1.2));
  await expect(page.getByRole('tab', { name: 'Read' })).toBeVisible();
  await setOnline(page, false);
  await press(page, 'Read', 'tab');
  await checkScreenWithText(page, 'Read will be generated when online.', 'read-offline');

  await setOnline(page, true);
  await checkScreenWithText(page, 'Read failed', 'read-failed');

  await getFakeOutcomeReference(uid).delete();
  const resumeCalls = await suspendCalls(page, 'generateRead');
  await press(page, 'Retry');
  await checkScreenWithText(page, 'Reading your game…', 'read-pending');
  resumeCalls();
  await checkScreenWithText(page, 'Try next time', 'read-ready');

  await getFakeOutcomeReference(uid).set({ outcome: 'error' });
  await getUserReference(uid).update({ units: 'mi' });
  await checkScreenWithText(page, /Updating it failed/, 'read-outdated');

  await rejectCalls(page, 'generateRead', 429, 'RESOURCE_EXHAUSTED');
  await press(page, 'Retry');
  await checkScreenWithText(page, /Try updating it later/, 'read-outdated-rate-limit');

  await setOnline(page, false);
  await press(page, 'Retry');
  await checkScreenWithText(page, /latest changes. Read will be generated/, 'read-outdated-offline');
});

/** Opens the Read tab of a game whose upload fails until the returned function is called. */
async function openReadWithFailedUpload(page: Page, storedRead?: ReadyRead) {
  const uid = await createAccount({ isPro: true });
  const recording = buildRecording();
  // The rules refuse the upload while its points document exists.
  const blockingPoints = getAdminClients().firestore.doc(`users/${uid}/points/${recording.id}`);
  await blockingPoints.set({});
  if (storedRead) {
    await writeStorageEntries(page, [
      [`v1/accounts/${uid}/records/reads/${recording.id}`, JSON.stringify(storedRead)],
    ]);
  }
  await openSignedInApp(page, uid);
  await sendFromWatch(page, recording);
  await press(page, /^Unnamed pitch/);
  await press(page, 'Read', 'tab');
  return () => blockingPoints.delete();
}

test('shows an outdated read of a game whose upload failed', async ({ page }) => {
  const text = 'A steady game\nYou covered 1.8 km.\nLook for one more run in each half.';
  await openReadWithFailedUpload(page, { status: 'ready', text, factsHash: 'outdated' });
  await checkScreenWithText(page, /Couldn't upload them/, 'read-outdated-awaiting-upload');
});

test('shows a read that waits for an upload, then exceeds the rate limit', async ({ page }) => {
  await rejectCalls(page, 'generateRead', 429, 'RESOURCE_EXHAUSTED');
  const unblockUpload = await openReadWithFailedUpload(page);
  await checkScreenWithText(page, /once it has uploaded/, 'read-awaiting-upload');

  await unblockUpload();
  await press(page, 'Retry');
  await checkScreenWithText(page, /a lot of reads/, 'read-rate-limit');
});
