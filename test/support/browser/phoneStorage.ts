import type { Page } from '@playwright/test';

/** Writes `entries` to the phone's storage. Call it before the app is opened signed in. */
export async function writeStorageEntries(page: Page, entries: [key: string, text: string][]): Promise<void> {
  await page.goto('/');
  await page.evaluate(
    (pairs) => Promise.all(pairs.map(([key, text]) => turfprintDev.services.storage.setItem(key, text))),
    entries,
  );
}

/** From the next page load, rejects each storage write whose key contains `keyPart`. */
export async function failStorageWrites(page: Page, keyPart: string): Promise<void> {
  await page.addInitScript((failingKeyPart) => {
    let devApi: typeof turfprintDev;
    Object.defineProperty(globalThis, 'turfprintDev', {
      get: () => devApi,
      set(value) {
        devApi = value;
        const { storage } = devApi.services;
        const { setItem } = storage;
        storage.setItem = (key, text) =>
          key.includes(failingKeyPart)
            ? Promise.reject(new Error(`setItem failed for key ${key}.`))
            : setItem(key, text);
      },
    });
  }, keyPart);
}
