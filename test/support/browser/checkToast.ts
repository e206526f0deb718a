import { expect, type Page } from '@playwright/test';
import { checkScreen } from './checkScreen';

/** The delays of the timers with which `ToastHost` hides a toast. */
const TOAST_DURATIONS_MS = [2500, 5000];

/**
 * Runs `showToast`, then `checkScreen`, which takes longer than a toast is visible. Only the toast's timer is
 * suppressed, because the Firebase clients hang under a fake clock. The toast stays until another replaces it.
 */
export async function checkToast(
  page: Page,
  name: string,
  expectedMessage: string,
  showToast: () => Promise<void>,
): Promise<void> {
  await page.evaluate((durationsMs) => {
    const startTimer = window.setTimeout.bind(window);
    Object.assign(window, {
      setTimeout: (handler: TimerHandler, delayMs = 0, ...args: unknown[]) =>
        durationsMs.includes(delayMs) ? 0 : startTimer(handler, delayMs, ...args),
    });
  }, TOAST_DURATIONS_MS);
  await showToast();
  const toast = page.getByRole('alert').filter({ hasText: expectedMessage });
  await toast.waitFor();
  await checkScreen(page, name);
  await expect(toast).toBeVisible();
}
