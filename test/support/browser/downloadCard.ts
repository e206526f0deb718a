import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { press } from './app';

/** Presses Share and returns the pixel size of the PNG. With SAVE_SCREENSHOTS set, it also saves the file. */
export async function downloadCard(page: Page, name: string) {
  const [download] = await Promise.all([page.waitForEvent('download'), press(page, 'Share')]);
  if (process.env.SAVE_SCREENSHOTS) await download.saveAs(`screenshots/card-${name}.png`);
  const png = await readFile(await download.path());
  return { width: png.readUInt32BE(16), height: png.readUInt32BE(20) };
}
