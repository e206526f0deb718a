import { z } from 'zod';
import { createStore } from 'zustand';
import { monthSchema } from '@/logic/ranking/ranking';
import type { Account } from '../accountState';

const RECORD_NAME = 'recap';
const recordSchema = z.object({ version: z.literal(1), seenMonth: monthSchema });

export interface RecapState {
  isLoaded: boolean;
  /** The latest month whose recap was opened or dismissed on this phone. */
  seenMonth: string | null;
  /** Never rejects: after a failed write, the card on Home returns at the next launch. */
  markSeen(month: string): Promise<void>;
}

export function createRecapStore({ records }: Account) {
  const store = createStore<RecapState>((set, get) => ({
    isLoaded: false,
    seenMonth: null,
    async markSeen(month) {
      await loaded;
      if (month <= (get().seenMonth ?? '')) return;
      set({ seenMonth: month });
      await records
        .writeRecord(RECORD_NAME, recordSchema, { version: 1, seenMonth: month })
        .catch(() => undefined);
    },
  }));
  const loaded: Promise<void> = records
    .readRecord(RECORD_NAME, recordSchema)
    .catch(() => null)
    .then((record) => store.setState({ isLoaded: true, seenMonth: record?.seenMonth ?? null }));
  return store;
}
