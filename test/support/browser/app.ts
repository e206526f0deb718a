import { test as baseTest, type BrowserContext, expect, type Page } from '@playwright/test';
import type { Recording } from '@/logic/recording/recording';
import { createSignInToken } from '../accounts';

/** Chromium itself logs each refused or failed request; the app handles those. */
const HTTP_ERROR_PATTERN = /^Failed to load resource/;

/** Returns a live array of the errors and warnings that the pages of `context` log. */
function collectConsoleProblems(context: BrowserContext): string[] {
  const problems: string[] = [];
  context.on('weberror', (webError) => problems.push(webError.error().message));
  context.on('console', (message) => {
    const isProblem =
      ['error', 'warning'].includes(message.type()) && !HTTP_ERROR_PATTERN.test(message.text());
    if (isProblem) problems.push(message.text());
  });
  return problems;
}

/** A test that also fails on any console error or warning. */
export const test = baseTest.extend({
  context: async ({ context }, provideContext) => {
    const problems = collectConsoleProblems(context);
    await provideContext(context);
    expect(problems).toEqual([]);
  },
});

/** Opens the app signed out, with the theme following the emulated colour scheme. */
export async function openApp(page: Page, path = '/'): Promise<void> {
  await page.goto(path);
  await page.evaluate(() => turfprintDev.services.storage.setItem('v1/device/theme', 'system'));
  await page.goto(path);
}

/** Opens the app at `path` on a phone that has finished onboarding as `uid`. */
export async function openSignedInApp(page: Page, uid: string, path = '/'): Promise<void> {
  await page.goto('/');
  await page.evaluate(
    async (token) => {
      await turfprintDev.services.storage.setItem('v1/device/theme', 'system');
      await turfprintDev.services.storage.setItem('v1/device/hasCompletedPermissionSetup', 'true');
      await turfprintDev.signIn(token);
    },
    await createSignInToken(uid),
  );
  await page.goto(path);
}

/** Waits until the simulated watch is paired with an account, then sends `recording` from it. */
export async function sendFromWatch(page: Page, recording: Recording): Promise<void> {
  await page.waitForFunction(() => turfprintDev.services.watch.store.getState().context.accountId !== null);
  await page.evaluate(
    (json) => turfprintDev.services.watch.sendRecording(JSON.parse(json)),
    JSON.stringify(recording),
  );
}

export async function setOnline(page: Page, isOnline: boolean): Promise<void> {
  await page.evaluate((value) => turfprintDev.services.connectivity.setOnline(value), isOnline);
}

export async function press(
  page: Page,
  name: string | RegExp,
  role: Parameters<Page['getByRole']>[0] = 'button',
) {
  await page.getByRole(role, { name, exact: true }).click();
}
