import type { z } from 'zod';
import type { KeyValueStorage } from '@/services/keyValueStorage/keyValueStorage';
import { SerialQueue } from './SerialQueue';

export const ACCOUNTS_KEY_PREFIX = 'v1/accounts/';
const UNREADABLE_PATH_PREFIX = 'unreadable/';

function getAccountKeyPrefix(uid: string): string {
  return `${ACCOUNTS_KEY_PREFIX}${uid}/`;
}

/** Returns undefined when `text` is not JSON or does not match `schema`. */
export function parseStoredText<Value>(text: string, schema: z.ZodType<Value>): Value | undefined {
  try {
    return schema.parse(JSON.parse(text));
  } catch {
    return undefined;
  }
}

export async function removeAccountData(storage: KeyValueStorage, uid: string): Promise<void> {
  const keyPrefix = getAccountKeyPrefix(uid);
  const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(keyPrefix));
  await storage.multiRemove(keys);
}

/** One account's part of the key-value storage. A `path` is a key without the account's prefix. */
export class AccountStorage {
  private readonly keyPrefix: string;
  private readonly queue = new SerialQueue();

  constructor(
    private readonly storage: KeyValueStorage,
    uid: string,
    private readonly closeSignal: AbortSignal,
  ) {
    this.keyPrefix = getAccountKeyPrefix(uid);
  }

  /** Every read-modify-write runs in here. A task that has not started when the account closes rejects. */
  runExclusive<Result>(task: () => Promise<Result>): Promise<Result> {
    return this.queue.runTask(() => {
      if (this.closeSignal.aborted) throw new Error('The account is closed: closeSignal.aborted is true.');
      return task();
    });
  }

  waitUntilIdle(): Promise<void> {
    return this.queue.waitUntilEmpty();
  }

  async listPaths(): Promise<string[]> {
    const keys = await this.storage.getAllKeys();
    return keys
      .filter((key) => key.startsWith(this.keyPrefix))
      .map((key) => key.slice(this.keyPrefix.length));
  }

  readText(path: string): Promise<string | null> {
    return this.storage.getItem(this.keyPrefix + path);
  }

  /** Returns the texts in the order of `paths`. */
  async readTexts(paths: string[]): Promise<(string | null)[]> {
    if (paths.length === 0) return [];
    const keys = paths.map((path) => this.keyPrefix + path);
    const textsByKey = new Map(await this.storage.multiGet(keys));
    return keys.map((key) => textsByKey.get(key) ?? null);
  }

  writeText(path: string, text: string): Promise<void> {
    return this.storage.setItem(this.keyPrefix + path, text);
  }

  async removePaths(paths: string[]): Promise<void> {
    if (paths.length > 0) await this.storage.multiRemove(paths.map((path) => this.keyPrefix + path));
  }

  /** Also removes the copies that `copyUnreadableText` made of `paths`. */
  removePathsAndCopies(paths: string[]): Promise<void> {
    return this.removePaths(paths.flatMap((path) => [UNREADABLE_PATH_PREFIX + path, path]));
  }

  /** Call this before replacing an unreadable record. */
  async copyUnreadableText(path: string): Promise<void> {
    const text = await this.readText(path);
    if (text !== null) await this.writeText(UNREADABLE_PATH_PREFIX + path, text);
  }

  /** Resolves to null when the record is missing or unreadable. */
  async readValue<Value>(path: string, schema: z.ZodType<Value>): Promise<Value | null> {
    const text = await this.runExclusive(() => this.readText(path));
    return text === null ? null : (parseStoredText(text, schema) ?? null);
  }

  writeValue<Value>(path: string, schema: z.ZodType<Value>, value: Value): Promise<void> {
    return this.runExclusive(async () => {
      const text = JSON.stringify(schema.parse(value));
      const storedText = await this.readText(path);
      if (storedText === text) return;
      if (storedText !== null && parseStoredText(storedText, schema) === undefined) {
        await this.copyUnreadableText(path);
      }
      await this.writeText(path, text);
    });
  }
}
