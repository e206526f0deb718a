import { del, delMany, get, getMany, keys, set } from 'idb-keyval';
import type { KeyValueStorage } from '@/services/keyValueStorage/keyValueStorage';

/** In a browser, AsyncStorage holds only about 5 MB. */
export function createIndexedDbStorage(): KeyValueStorage {
  return {
    getItem: async (key) => (await get<string>(key)) ?? null,
    setItem: (key, value) => set(key, value),
    removeItem: (key) => del(key),
    getAllKeys: () => keys<string>(),
    async multiGet(requestedKeys) {
      const values = await getMany<string | undefined>([...requestedKeys]);
      return requestedKeys.map((key, index) => [key, values[index] ?? null]);
    },
    multiRemove: (removedKeys) => delMany([...removedKeys]),
  };
}
