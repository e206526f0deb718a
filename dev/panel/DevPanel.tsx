import { format } from 'date-fns';
import { useStore } from 'zustand';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { PillGroup } from '@/components/ui/Pill';
import type { BackendAddress } from '@dev/backend/addresses';
import type { FakeServices } from '@dev/fakes/createFakeServices';
import { WatchPanel } from '@dev/watch/WatchPanel';
import { BillingPanel } from './BillingPanel';
import { HealthPanel } from './HealthPanel';
import { InboxPanel } from './InboxPanel';

const NETWORK_OPTIONS = [
  { value: true, label: 'Online' },
  { value: false, label: 'Offline' },
];
const PERMISSION_OPTIONS = [
  { value: 'granted', label: 'Allow prompts' },
  { value: 'denied', label: 'Deny prompts' },
] as const;

function PhonePanel({ fakes: { connectivity, permissions } }: { fakes: FakeServices }) {
  const isOnline = useStore(connectivity.store, (state) => state.isOnline);
  const answer = useStore(permissions.store, (state) => state.answer);
  return (
    <Card title="Phone">
      <PillGroup
        label="Network"
        options={NETWORK_OPTIONS}
        value={isOnline}
        onChange={(value) => connectivity.setOnline(value)}
      />
      <PillGroup
        label="Permissions"
        options={PERMISSION_OPTIONS}
        value={answer}
        onChange={(value) => permissions.setAnswer(value)}
      />
    </Card>
  );
}

function NotificationsPanel({ fakes: { notifications } }: { fakes: FakeServices }) {
  const scheduledNotifications = useStore(notifications.store, (state) => state.notifications);
  if (scheduledNotifications.length === 0) return null;
  return (
    <Card title="Notifications">
      {scheduledNotifications.map((notification) => (
        <ListRow
          key={notification.id}
          label={notification.title}
          description={notification.body}
          value={notification.deliverAt && format(notification.deliverAt, 'd MMM')}
          onPress={() => notifications.tapNotification(notification)}
        />
      ))}
    </Card>
  );
}

export function DevPanel({ fakes, address }: { fakes: FakeServices; address: BackendAddress }) {
  return (
    <>
      <InboxPanel address={address} />
      <PhonePanel fakes={fakes} />
      <WatchPanel watch={fakes.watch} />
      <HealthPanel health={fakes.health} />
      <BillingPanel billing={fakes.billing} />
      <NotificationsPanel fakes={fakes} />
    </>
  );
}
