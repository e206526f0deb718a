import { z } from 'zod';
import { parseStoredText } from '@/storage/AccountStorage';

const fakePurchaseSchema = z.object({ purchaseId: z.string(), expiresAt: z.iso.datetime() });

export type FakePurchase = z.infer<typeof fakePurchaseSchema>;

/** An unsigned proof, which only the dev functions accept. */
export function createFakeProof(purchase: FakePurchase): string {
  return JSON.stringify(purchase);
}

export function parseFakeProof(proof: string): FakePurchase | null {
  return parseStoredText(proof, fakePurchaseSchema) ?? null;
}
