import { cp } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { press } from './app';

/** Presses Share and returns the path of the downloaded PNG. */
export async function downloadCard(page: Page): Promise<string> {
  const [download] = await Promise.all([page.waitForEvent('download'), press(page, 'Share')]);
  return download.path();
}

/** With SAVE_SCREENSHOTS set, exports the current card to `screenshots/card-<name>.png`. */
export async function saveCard(page: Page, name: string): Promise<void> {
  if (process.env.SAVE_SCREENSHOTS) await cp(await downloadCard(page), `screenshots/card-${name}.png`);
}
