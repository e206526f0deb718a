import type { StoreApi } from 'zustand';
import { memoizeByIdentity } from '@/logic/cache/memoizeByIdentity';
import type { Account } from './accountState';

export type FeatureStoreFactory<State> = (account: Account) => StoreApi<State>;

const getStoreLookup = memoizeByIdentity((account: Account) =>
  memoizeByIdentity((createFeatureStore: FeatureStoreFactory<unknown>) => createFeatureStore(account)),
);

/** Returns the one store that `createFeatureStore` makes for `account`, creating it on first use. */
export function getFeatureStore<State>(
  account: Account,
  createFeatureStore: FeatureStoreFactory<State>,
): StoreApi<State> {
  return getStoreLookup(account)(createFeatureStore) as StoreApi<State>;
}
