import type { Billing, Entitlement, PurchaseResult } from '@/services/billing/billing';
import type { KeyValueStorage } from '@/services/keyValueStorage/keyValueStorage';

export class FakeBilling implements Billing {
  constructor(readonly storage: KeyValueStorage) {}

  async getEntitlement(): Promise<Entitlement | null> {
    return null;
  }

  async purchase(): Promise<PurchaseResult> {
    return { status: 'cancelled' };
  }

  async restore(): Promise<Entitlement | null> {
    return null;
  }
}
