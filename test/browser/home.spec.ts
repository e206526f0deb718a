import { expect } from '@playwright/test';
import { subDays } from 'date-fns';
import { MAX_TITLE_LENGTH } from '@/logic/session/session';
import { generateMatch } from '@dev/generator/generateMatch';
import { createAccount } from '@test/support/accounts';
import { openSignedInApp, press, sendFromWatch, setOnline, test } from '@test/support/browser/app';
import { checkScreen } from '@test/support/browser/checkScreen';

const LONGEST_TITLE = 'Wednesday night seven-a-side semi-final replay, extra time!!'.slice(
  0,
  MAX_TITLE_LENGTH,
);

const generateGame = (dayCount: number, options = {}) =>
  generateMatch({ seed: dayCount, startedAt: subDays(new Date(), dayCount).toISOString(), ...options })
    .recording;

test('Home lists games from the watch, and renames and deletes them', async ({ page }) => {
  await openSignedInApp(page, await createAccount());
  await sendFromWatch(page, generateGame(45, { role: 'leftBack' }));
  await sendFromWatch(page, generateGame(14, { hasGps: false }));
  await sendFromWatch(page, generateGame(7, { role: 'midfielder' }));
  await expect(page.getByTestId('game-card').filter({ hasText: 'Hackney Marshes' })).toHaveCount(2);
  await setOnline(page, false);
  await sendFromWatch(page, generateGame(1));
  await page.getByText('On this phone').waitFor();
  await checkScreen(page, 'home-offline');

  await setOnline(page, true);
  await expect(page.getByTestId('game-card').first()).toContainText('Hackney Marshes');
  await expect(page.getByTestId('heatmap-thumbnail')).toHaveCount(3);
  await checkScreen(page, 'home-games');

  await page.getByLabel('Options for Hackney Marshes').first().click();
  await checkScreen(page, 'home-menu');
  await press(page, 'Rename');
  await page.getByLabel('Title').fill(LONGEST_TITLE);
  await checkScreen(page, 'home-rename');
  await press(page, 'Save');
  await press(page, `Options for ${LONGEST_TITLE}`);
  await press(page, 'Delete');
  await checkScreen(page, 'home-delete');
  await press(page, 'Delete game');
  await expect(page.getByTestId('game-card')).toHaveCount(3);
});
