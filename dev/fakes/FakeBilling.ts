import { addMonths, subMinutes } from 'date-fns';
import { createStore } from 'zustand';
import type { Billing, Entitlement, Offer, PurchaseResult } from '@/services/billing/billing';
import type { KeyValueStorage } from '@/services/keyValueStorage/keyValueStorage';
import { createFakeProof, parseFakeProof } from './fakePurchase';

const STORE_PROOF_KEY = 'dev/billing/storeProof';
const PHONE_PROOF_KEY = 'dev/billing/phoneProof';

export type BillingOutcome = 'grant' | 'deny' | 'cancel' | 'defer' | 'error';

interface FakeBillingSettings {
  outcome: BillingOutcome;
  responseDelayMs: number;
  offer: Offer | null;
}

/** An app store with one subscription. The store account and the phone each hold their own copy of its proof. */
export class FakeBilling implements Billing {
  readonly store = createStore<FakeBillingSettings>(() => ({
    outcome: 'grant',
    responseDelayMs: 0,
    offer: { priceText: '£3.99', period: 'month' },
  }));
  private readonly listeners = new Set<() => void>();

  constructor(private readonly storage: KeyValueStorage) {}

  configure(settings: Partial<FakeBillingSettings>): void {
    this.store.setState(settings);
  }

  async getOffer(): Promise<Offer | null> {
    return (await this.simulateRequest()).offer;
  }

  async getEntitlement(): Promise<Entitlement | null> {
    const proof = await this.storage.getItem(PHONE_PROOF_KEY);
    return proof === null ? null : { proof };
  }

  async purchase(): Promise<PurchaseResult> {
    const { outcome } = await this.simulateRequest();
    if (outcome === 'cancel') return { status: 'cancelled' };
    if (outcome === 'defer') return { status: 'deferred' };
    if (outcome === 'deny') return { status: 'refused', userMessage: 'The store declined the payment.' };
    const proof = await this.purchaseOnOtherPhone();
    await this.storage.setItem(PHONE_PROOF_KEY, proof);
    return { status: 'purchased', entitlement: { proof } };
  }

  async restore(): Promise<Entitlement | null> {
    const { outcome } = await this.simulateRequest();
    const proof = await this.storage.getItem(STORE_PROOF_KEY);
    if (proof === null || outcome === 'deny') return null;
    await this.storage.setItem(PHONE_PROOF_KEY, proof);
    return { proof };
  }

  subscribe(listener: () => void) {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  }

  /** Gives the store account a month of Pro, which this phone learns of only through `restore`. */
  purchaseOnOtherPhone(): Promise<string> {
    return this.writeStoreProof(addMonths(new Date(), 1));
  }

  renewSubscription(): Promise<void> {
    return this.publishExpiry(addMonths(new Date(), 1));
  }

  expireSubscription(): Promise<void> {
    return this.publishExpiry(subMinutes(new Date(), 1));
  }

  /** Switches to a store account that has bought nothing. */
  clearPurchases(): Promise<void> {
    return this.storage.multiRemove([STORE_PROOF_KEY, PHONE_PROOF_KEY]);
  }

  private async publishExpiry(expiresAt: Date): Promise<void> {
    await this.storage.setItem(PHONE_PROOF_KEY, await this.writeStoreProof(expiresAt));
    this.listeners.forEach((listener) => listener());
  }

  private async writeStoreProof(expiresAt: Date): Promise<string> {
    const storedPurchase = parseFakeProof((await this.storage.getItem(STORE_PROOF_KEY)) ?? '');
    const purchaseId = storedPurchase?.purchaseId ?? Math.random().toString(36).slice(2);
    const proof = createFakeProof({ purchaseId, expiresAt: expiresAt.toISOString() });
    await this.storage.setItem(STORE_PROOF_KEY, proof);
    return proof;
  }

  private async simulateRequest(): Promise<FakeBillingSettings> {
    const settings = this.store.getState();
    await new Promise((resolve) => setTimeout(resolve, settings.responseDelayMs));
    if (settings.outcome === 'error') throw new Error("FakeBilling's outcome is 'error'.");
    return settings;
  }
}
