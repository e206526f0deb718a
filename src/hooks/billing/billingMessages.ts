import type { BillingResult } from '@/store/billing/billingStore';

const MESSAGES: Record<Exclude<BillingResult['status'], 'refused'>, string> = {
  unlocked: 'Pro is unlocked.',
  expired: 'Your Pro subscription has ended. Subscribe again to unlock it.',
  otherAccount: 'This purchase belongs to another Turfprint account. Sign in to that account to use it.',
  invalid: "We couldn't verify this purchase with the store, so Pro is still locked.",
  unconfirmed: "The store has your purchase. Pro will unlock as soon as we've confirmed it.",
  deferred: 'Your purchase is waiting for approval. Pro will unlock when it goes through.',
  cancelled: "Purchase cancelled. You haven't been charged.",
  notFound: "We didn't find a Pro purchase on this store account.",
  failed: "Couldn't reach the store. Please try again.",
};

export function getBillingMessage(result: BillingResult): string {
  return result.status === 'refused' ? result.userMessage : MESSAGES[result.status];
}
