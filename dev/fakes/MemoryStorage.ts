import type { KeyValueStorage } from '@/services/keyValueStorage/keyValueStorage';

export class MemoryStorage implements KeyValueStorage {
  readonly items: Map<string, string>;

  constructor(entries: Iterable<readonly [string, string]> = []) {
    this.items = new Map(entries);
  }

  async getItem(key: string) {
    return this.items.get(key) ?? null;
  }

  async setItem(key: string, value: string) {
    this.items.set(key, value);
  }

  async removeItem(key: string) {
    this.items.delete(key);
  }

  async getAllKeys() {
    return [...this.items.keys()];
  }

  async multiGet(keys: readonly string[]) {
    return keys.map((key) => [key, this.items.get(key) ?? null] as const);
  }

  async multiRemove(keys: readonly string[]) {
    for (const key of keys) await this.removeItem(key);
  }
}
