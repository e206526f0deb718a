import type { Page } from '@playwright/test';
import { createDeferred } from '@/store/createDeferred';

/** Keeps each request to `functionName` pending until `failRequests`, and then aborts each one until `unblock`. */
export async function blockCallable(page: Page, functionName: string) {
  const urlPattern = `**/${functionName}`;
  const { promise: failure, resolve: failRequests } = createDeferred();
  await page.route(urlPattern, (route) => failure.then(() => route.abort()));
  return { failRequests, unblock: () => page.unroute(urlPattern) };
}
