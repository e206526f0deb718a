import { expect } from '@playwright/test';
import { findLoginCode } from '@dev/backend/inbox';
import { openApp, press, setOnline, test } from '@test/support/browser/app';
import { checkScreen } from '@test/support/browser/checkScreen';
import { createUniqueEmail, readLatestMail } from '@test/support/loginCodes';

test('a new player goes through onboarding and stays signed in after an offline restart', async ({
  page,
}) => {
  const email = createUniqueEmail();
  await openApp(page);
  await page.getByText('Get started').waitFor();
  await checkScreen(page, 'onboarding-welcome');

  await press(page, 'Get started');
  await page.getByLabel('E-mail address').waitFor();
  await checkScreen(page, 'onboarding-email');
  await page.getByLabel('E-mail address').fill(email);
  await setOnline(page, false);
  await press(page, 'Send code');
  await page.getByText('Try again when online.').waitFor();
  await checkScreen(page, 'onboarding-email-offline');

  await setOnline(page, true);
  await press(page, 'Send code');
  await page.getByLabel('Six-digit code').waitFor();
  await checkScreen(page, 'onboarding-code');
  const code = findLoginCode(await readLatestMail(email));
  await page.getByLabel('Six-digit code').fill(code === '123456' ? '654321' : '123456');
  await page.getByText('That code is wrong').waitFor();
  await checkScreen(page, 'onboarding-code-wrong');

  await page.getByLabel('Six-digit code').fill(code);
  await page.getByLabel('Your name').fill('Player A');
  await checkScreen(page, 'onboarding-name');

  await press(page, 'Continue');
  await page.getByText('Step 1 of 3').waitFor();
  await checkScreen(page, 'onboarding-health');
  await press(page, 'Continue');
  await page.getByText('Step 2 of 3').waitFor();
  await checkScreen(page, 'onboarding-location');
  await page.evaluate(() => turfprintDev.services.permissions.setAnswer('denied'));
  await press(page, 'Continue');
  await page.getByText('Carry on without it').waitFor();
  await checkScreen(page, 'onboarding-location-denied');
  await press(page, 'Carry on without it');
  await checkScreen(page, 'onboarding-notifications');
  await page.evaluate(() => turfprintDev.services.permissions.setAnswer('granted'));
  await press(page, 'Continue');
  await page.getByText('Record your first session on your watch.').waitFor();
  await checkScreen(page, 'home-empty');

  await setOnline(page, false);
  await page.reload();
  await expect(page.getByText("You're offline. Games will sync later.")).toBeVisible();
  await checkScreen(page, 'home-empty-offline');
});
