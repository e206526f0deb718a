import type { Functions } from 'firebase/functions';
import { profileSchema } from '@/logic/profile/profile';
import { callFunction } from './callFunction';

const planSchema = profileSchema.pick({ isPro: true, proExpiresAt: true });

/** Resolves to the account's plan after the server has verified `proof`. */
export function setEntitlement(functions: Functions, proof: string) {
  return callFunction(functions, 'setEntitlement', { proof }, planSchema);
}
