import type { StoreApi } from 'zustand';
import type { Account } from './accountState';

export type FeatureStoreFactory<State> = (account: Account) => StoreApi<State>;

const storesByAccount = new WeakMap<Account, Map<FeatureStoreFactory<unknown>, unknown>>();

/** Returns the one store that `createFeatureStore` makes for `account`, creating it on first use. */
export function getFeatureStore<State>(
  account: Account,
  createFeatureStore: FeatureStoreFactory<State>,
): StoreApi<State> {
  const stores = storesByAccount.get(account) ?? new Map();
  storesByAccount.set(account, stores);
  if (!stores.has(createFeatureStore)) stores.set(createFeatureStore, createFeatureStore(account));
  return stores.get(createFeatureStore);
}
