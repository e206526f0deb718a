import { PERMISSION_TEXTS, type PermissionText } from '@/components/onboarding/permissionTexts';
import { ListRow } from '@/components/ui/ListRow';
import { useServices } from '@/hooks/useApp';
import { usePermissionStatus } from '@/hooks/usePermissionStatus';
import { useToast } from '@/hooks/useToast';
import type { PermissionStatus } from '@/services/permissions/permissions';
import { SettingsSection } from './SettingsSection';

const STATUS_TEXTS: Record<PermissionStatus, string> = {
  granted: 'On',
  denied: 'Off',
  undetermined: 'Set up',
  unavailable: 'Not available',
};

function PermissionRow({ kind, icon, name, consequence }: PermissionText) {
  const { permissions } = useServices();
  const { status, requestPermission } = usePermissionStatus(kind);
  const showToast = useToast();

  // The system lists a permission in its settings only after the app has requested it.
  function changePermission() {
    const change = status === 'undetermined' ? requestPermission() : permissions.openSystemSettings(kind);
    change.catch(() => showToast("Couldn't open your phone's settings.", 'error'));
  }

  return (
    <ListRow
      icon={icon}
      label={name}
      value={status === null ? undefined : STATUS_TEXTS[status]}
      description={status === 'denied' ? consequence : undefined}
      onPress={status === null || status === 'unavailable' ? undefined : changePermission}
    />
  );
}

export function PermissionsSection() {
  return (
    <SettingsSection title="Permissions">
      {PERMISSION_TEXTS.map((text) => (
        <PermissionRow key={text.kind} {...text} />
      ))}
    </SettingsSection>
  );
}
