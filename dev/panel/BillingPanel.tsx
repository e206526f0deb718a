import { useStore } from 'zustand';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { type Option, PillGroup } from '@/components/ui/Pill';
import type { BillingOutcome, FakeBilling } from '@dev/fakes/FakeBilling';

const OUTCOME_OPTIONS: Option<BillingOutcome>[] = [
  { value: 'grant', label: 'Grant' },
  { value: 'deny', label: 'Deny' },
  { value: 'cancel', label: 'Cancel' },
  { value: 'defer', label: 'Defer' },
  { value: 'error', label: 'Fail' },
];
const DELAY_OPTIONS = [
  { value: 0, label: 'Fast' },
  { value: 4000, label: 'Slow' },
];

export function BillingPanel({ billing }: { billing: FakeBilling }) {
  const { outcome, responseDelayMs } = useStore(billing.store);
  return (
    <Card title="App store">
      <PillGroup
        label="Purchase outcome"
        options={OUTCOME_OPTIONS}
        value={outcome}
        onChange={(value) => billing.configure({ outcome: value })}
      />
      <PillGroup
        label="Store response"
        options={DELAY_OPTIONS}
        value={responseDelayMs}
        onChange={(value) => billing.configure({ responseDelayMs: value })}
      />
      <ListRow label="Buy on another phone" onPress={() => billing.purchaseOnOtherPhone()} />
      <ListRow label="Renew or approve" onPress={() => billing.renewSubscription()} />
      <ListRow label="Let the subscription lapse" onPress={() => billing.expireSubscription()} />
      <ListRow label="Use a new store account" onPress={() => billing.clearPurchases()} />
    </Card>
  );
}
