import { expect, type Page } from '@playwright/test';
import { subDays } from 'date-fns';
import { parseRecording } from '@/logic/recording/parseRecording';
import { findLoginCode } from '@dev/backend/inbox';
import { generateMatch } from '@dev/generator/generateMatch';
import { createSeedSquad } from '@dev/seed/createSeedSquad';
import { createAccount } from '@test/support/accounts';
import { openApp, press, sendFromWatch, test } from '@test/support/browser/app';
import { downloadCard } from '@test/support/browser/downloadCard';
import { createUniqueEmail, readLatestMail } from '@test/support/loginCodes';
import { storeGame } from '@test/support/storeGame';

test.use({ contextOptions: { reducedMotion: 'no-preference' } });

const NOW = new Date();
const PURCHASE_LABEL = /^Get Pro for/;

function generateGame(seed: number, dayCount: number) {
  const startedAt = subDays(NOW, dayCount).toISOString();
  return generateMatch({ seed, matchSeed: dayCount, startedAt, role: 'rightBack', halfDurationSec: 900 })
    .recording;
}

async function signUp(page: Page): Promise<void> {
  const email = createUniqueEmail();
  await openApp(page);
  await press(page, 'Get started');
  await page.getByLabel('E-mail address').fill(email);
  await press(page, 'Send code');
  await page.getByLabel('Six-digit code').waitFor();
  await page.getByLabel('Six-digit code').fill(findLoginCode(await readLatestMail(email)));
  await page.getByLabel('Your name').fill('Player A');
  await press(page, 'Continue');
  for (const stepNumber of [1, 2, 3]) {
    await page.getByText(`Step ${stepNumber} of 3`).waitFor();
    await press(page, 'Continue');
  }
}

async function openNewestGame(page: Page, expectedGameCount: number): Promise<void> {
  const namedCards = page.getByTestId('game-card').filter({ hasText: 'Hackney Marshes' });
  await expect(namedCards).toHaveCount(expectedGameCount);
  await namedCards.first().click();
}

test('a new account goes from sign-in to deletion with no console error or warning', async ({ page }) => {
  const teammateUid = await createAccount({ displayName: 'Player B' });
  await storeGame(teammateUid, parseRecording(generateGame(30, 1), 'watch'));
  const { inviteCode } = await createSeedSquad('Sunday Rovers', teammateUid, []);

  await test.step('sign in and receive a game', async () => {
    await signUp(page);
    await sendFromWatch(page, generateGame(10, 8));
    await openNewestGame(page, 1);
  });

  await test.step('map the pitch and open the free read', async () => {
    await press(page, 'Game options');
    await page.getByRole('dialog').getByRole('button', { name: 'Map pitch' }).click();
    await press(page, 'Save');
    await press(page, 'Stats', 'tab');
    await expect(page.getByRole('group', { name: /^Midfield: / })).toBeVisible();
    await press(page, 'Read', 'tab');
    await expect(page.getByTestId('read-headline')).toBeVisible();
    await press(page, 'Back');
  });

  await test.step('upgrade from a locked second game', async () => {
    await sendFromWatch(page, generateGame(20, 1));
    await openNewestGame(page, 2);
    await press(page, 'Read', 'tab');
    await press(page, 'Upgrade');
    await press(page, PURCHASE_LABEL);
    await press(page, 'Continue');
    await expect(page.getByTestId('read-headline')).toBeVisible();
    await press(page, 'Back');
  });

  await test.step('join a squad and compare the shared game', async () => {
    await page.goto(`/join/${inviteCode}`);
    await press(page, 'Join squad');
    await press(page, 'Home', 'tab');
    await openNewestGame(page, 2);
    await press(page, 'Head-to-head with Player B');
    await expect(page.getByRole('group', { name: /^Distance, km: you [\d.]+, Player B/ })).toBeVisible();
    await press(page, 'Back');
  });

  await test.step('share a card', async () => {
    await press(page, 'Game options');
    await page.getByRole('dialog').getByRole('button', { name: 'Share' }).click();
    await page.getByRole('img', { name: /^Summary card/ }).waitFor();
    await downloadCard(page);
    await press(page, 'Back');
    await press(page, 'Back');
  });

  await test.step('delete the account', async () => {
    await press(page, 'Settings');
    await press(page, 'Delete account');
    await press(page, 'Delete everything');
    await expect(page.getByRole('button', { name: 'Get started' })).toBeVisible();
  });
});
