import { createStore, type StoreApi } from 'zustand/vanilla';
import { hasCallErrorCode } from '@/firebase/callFunction';
import { setEntitlement } from '@/firebase/entitlement';
import { hasActivePro } from '@/logic/access/access';
import type { Entitlement } from '@/services/billing/billing';
import type { Account } from '../accountState';
import { BackgroundTask } from '../sync/BackgroundTask';

/** While Pro is active, an unchanged proof is verified again after this interval, which finds a refund. */
const REVERIFICATION_INTERVAL_MS = 60 * 60 * 1000;

/** 'unconfirmed': the server did not answer, and the proof is sent again in the background. */
type ProofStatus = 'unlocked' | 'expired' | 'otherAccount' | 'invalid' | 'unconfirmed';

export type BillingResult =
  | { status: ProofStatus | 'deferred' | 'cancelled' | 'notFound' | 'failed' }
  | { status: 'refused'; userMessage: string };

/** No action rejects. */
export interface BillingState {
  /** The status of the latest submitted proof. A background retry replaces 'unconfirmed'. */
  proofStatus: ProofStatus | null;
  purchasePro(): Promise<BillingResult>;
  restorePurchase(): Promise<BillingResult>;
  /** Sends the phone's latest proof, so that a renewal extends Pro and a lapse or a refund ends it. */
  refreshEntitlement(): void;
}

export function createBillingStore(account: Account): StoreApi<BillingState> {
  const { billing, firebase } = account.services;
  let lastVerification: { proof: string; timeMs: number } | null = null;

  async function verifyProof({ proof }: Entitlement): Promise<ProofStatus> {
    // After a sign-out, the call would carry the next account's token and bind the purchase to it.
    if (account.closeSignal.aborted) return 'unconfirmed';
    try {
      const { isPro } = await setEntitlement(firebase.functions, proof);
      lastVerification = { proof, timeMs: Date.now() };
      return isPro ? 'unlocked' : 'expired';
    } catch (error) {
      if (hasCallErrorCode(error, 'already-exists')) return 'otherAccount';
      return hasCallErrorCode(error, 'permission-denied') ? 'invalid' : 'unconfirmed';
    }
  }

  async function submitProof(entitlement: Entitlement): Promise<ProofStatus> {
    const proofStatus = await verifyProof(entitlement);
    store.setState({ proofStatus });
    return proofStatus;
  }

  function isRecentlyVerified({ proof }: Entitlement): boolean {
    return (
      lastVerification?.proof === proof &&
      Date.now() - lastVerification.timeMs < REVERIFICATION_INTERVAL_MS &&
      hasActivePro(account.profileStore.getState().profile, Date.now())
    );
  }

  const refreshTask = new BackgroundTask(async () => {
    if (!account.syncStatusStore.getState().isOnline) return;
    const entitlement = await billing.getEntitlement();
    if (entitlement === null || isRecentlyVerified(entitlement)) return;
    if ((await submitProof(entitlement)) === 'unconfirmed')
      throw new Error('setEntitlement failed: status is unconfirmed.');
  }, account.closeSignal);

  async function confirmEntitlement(entitlement: Entitlement): Promise<BillingResult> {
    const status = await submitProof(entitlement);
    if (status === 'unconfirmed') refreshTask.requestRun();
    return { status };
  }

  const store = createStore<BillingState>(() => ({
    proofStatus: null,
    async purchasePro() {
      const result = await billing.purchase().catch(() => ({ status: 'failed' }) as const);
      return result.status === 'purchased' ? confirmEntitlement(result.entitlement) : result;
    },
    restorePurchase: () =>
      billing.restore().then(
        (entitlement) => (entitlement ? confirmEntitlement(entitlement) : { status: 'notFound' }),
        () => ({ status: 'failed' }),
      ),
    refreshEntitlement: () => refreshTask.requestRun(),
  }));
  return store;
}
