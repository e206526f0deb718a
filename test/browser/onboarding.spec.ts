import { expect } from '@playwright/test';
import { MAX_LOGIN_CODE_ATTEMPT_COUNT } from '@/logic/auth/login';
import { findLoginCode } from '@dev/backend/inbox';
import { createAccount, createSignInToken } from '@test/support/accounts';
import { openApp, press, setOnline, test } from '@test/support/browser/app';
import { checkScreen } from '@test/support/browser/checkScreen';
import { checkToast } from '@test/support/browser/checkToast';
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
  await press(page, 'Continue');
  await page.getByText('Step 3 of 3').waitFor();
  await checkScreen(page, 'onboarding-notifications');
  await press(page, 'Continue');
  await page.getByText('Record your first session on your watch.').waitFor();
  await checkScreen(page, 'home-empty');

  await setOnline(page, false);
  await page.reload();
  await expect(page.getByText("You're offline. Games will sync later.")).toBeVisible();
  await checkScreen(page, 'home-empty-offline');
});

test('an invalid address is refused beside its field', async ({ page }) => {
  await openApp(page, '/email');
  await page.getByLabel('E-mail address').fill('player.a');
  await press(page, 'Send code');
  await expect(page.getByText("That doesn't look like an e-mail address.")).toBeVisible();
  await checkScreen(page, 'onboarding-email-invalid');
});

test('a code with no attempts left can be replaced', async ({ page }) => {
  const email = createUniqueEmail();
  await openApp(page, '/email');
  await page.getByLabel('E-mail address').fill(email);
  await press(page, 'Send code');
  await page.getByLabel('Six-digit code').waitFor();
  const code = findLoginCode(await readLatestMail(email));
  for (let count = 1; count <= MAX_LOGIN_CODE_ATTEMPT_COUNT; count++) {
    await page.getByLabel('Six-digit code').fill(`${code.slice(0, -1)}${(Number(code) + count) % 10}`);
    await page.getByText(/^That code/).waitFor();
  }
  await expect(page.getByText('That code has had too many tries.')).toBeVisible();
  await checkScreen(page, 'onboarding-code-no-attempts');

  await checkToast(page, 'onboarding-code-resent', 'We sent you a new code.', () =>
    press(page, 'Send a new code'),
  );
});

test('a player who denies every permission reaches Home', async ({ page }) => {
  await openApp(page);
  await page.getByText('Get started').waitFor();
  await page.evaluate(
    async (token) => {
      turfprintDev.services.permissions.setAnswer('denied');
      await turfprintDev.signIn(token);
    },
    await createSignInToken(await createAccount()),
  );
  for (const kind of ['health', 'location', 'notifications']) {
    await press(page, 'Continue');
    await page.getByText('Carry on without it').waitFor();
    await checkScreen(page, `onboarding-${kind}-denied`);
    await press(page, 'Carry on without it');
  }
  await expect(page.getByText('Record your first session on your watch.')).toBeVisible();
});
