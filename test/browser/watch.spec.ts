import { expect, type Page } from '@playwright/test';
import { createAccount } from '@test/support/accounts';
import { openSignedInApp, press, sendFromWatch, test } from '@test/support/browser/app';
import { checkScreen } from '@test/support/browser/checkScreen';
import { failStorageWrites } from '@test/support/browser/phoneStorage';
import { buildRecording } from '@test/support/recordings';

async function openHome(page: Page) {
  await openSignedInApp(page, await createAccount());
  await expect(page.getByText('Record your first session on your watch.')).toBeVisible();
}

async function pickRecordingFile(page: Page, text: string) {
  const fileChooser = page.waitForEvent('filechooser');
  await press(page, 'Send a recording file');
  await (
    await fileChooser
  ).setFiles({ name: 'game.json', mimeType: 'application/json', buffer: Buffer.from(text) });
}

test('Home explains each watch file that it has not stored', async ({ page }) => {
  await openHome(page);
  const fileTexts = [
    JSON.stringify(buildRecording()),
    JSON.stringify(buildRecording()).slice(0, 300),
    JSON.stringify({ accountId: 'other-account', ...buildRecording() }),
  ];
  for (const text of fileTexts)
    await page.evaluate((value) => turfprintDev.services.watch.sendFile(value), text);
  await expect(page.getByText(/for another account/)).toBeVisible();
  await checkScreen(page, 'watch-notices');

  await page.getByRole('button', { name: 'Delete', exact: true }).first().click();
  await checkScreen(page, 'watch-delete');
  await press(page, 'Delete game');
  await expect(page.getByText('Is this your game?')).toBeHidden();
  await expect(page.getByText('Delete this game?')).toBeHidden();
});

test('Home reports a failed export of an unreadable watch file', async ({ page }) => {
  await openHome(page);
  await page.evaluate(() => {
    const { shareSheet, watch } = turfprintDev.services;
    shareSheet.shareTextFile = () => Promise.reject(new Error('shareTextFile failed.'));
    return watch.sendFile('{');
  });
  await press(page, 'Export file');
  await expect(page.getByText("That didn't work. Try again.")).toBeVisible();
  await checkScreen(page, 'watch-export-failed');
});

test('Home reports watch files that it cannot store or list', async ({ page }) => {
  await failStorageWrites(page, '/sessions/');
  await openHome(page);
  await sendFromWatch(page, buildRecording());
  await expect(page.getByText(/^Couldn't save 1 game from your watch/)).toBeVisible();
  await page.evaluate(() => {
    turfprintDev.services.watch.listFiles = () => Promise.reject(new Error('listFiles failed.'));
  });
  await press(page, 'Retry');
  await expect(page.getByText("Couldn't check for games from your watch.")).toBeVisible();
  await checkScreen(page, 'watch-errors');
});

test.describe('the simulated watch', () => {
  test.use({ viewport: { width: 1000, height: 900 } });

  test('queues a game until the phone is reachable', async ({ page }) => {
    await openHome(page);
    await press(page, 'Phone reachable', 'switch');
    await press(page, 'Start');
    await expect(page.getByText(/^[1-9]\d*:\d\d$/).last()).toBeVisible();
    await press(page, 'Pause');
    await press(page, 'Resume');
    await press(page, 'End');
    await expect(page.getByText('Saved. Waiting for your phone')).toBeVisible();
    await expect(page.getByTestId('game-card')).toHaveCount(0);

    await press(page, 'Phone reachable', 'switch');

    await expect(page.getByText('Sent to your phone')).toBeVisible();
    await expect(page.getByTestId('game-card')).toHaveCount(1);
  });

  test('sends a generated game and a chosen file', async ({ page }) => {
    await openHome(page);
    await press(page, 'Send a generated game');
    await expect(page.getByTestId('game-card')).toHaveCount(1);

    await pickRecordingFile(page, JSON.stringify(buildRecording()));

    await expect(page.getByTestId('game-card')).toHaveCount(2);
  });
});
