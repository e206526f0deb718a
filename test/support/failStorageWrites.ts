import type { KeyValueStorage } from '@/services/keyValueStorage/keyValueStorage';

/** Rejects each write to a key that matches `keyPattern`, until the returned function is called. */
export function failStorageWrites(storage: KeyValueStorage, keyPattern: RegExp): () => void {
  const setItem = storage.setItem.bind(storage);
  storage.setItem = (key, value) =>
    keyPattern.test(key) ? Promise.reject(new Error(`setItem failed for key ${key}.`)) : setItem(key, value);
  return () => {
    storage.setItem = setItem;
  };
}
