import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { Badge } from '@/components/ui/Badge';
import type { SyncState } from '@/logic/session/session';

export const SYNC_STATE_BADGES = {
  local: { label: 'On this phone', icon: Smartphone, color: 'textSecondary' },
  uploading: { label: 'Uploading', icon: CloudUpload, color: 'textSecondary' },
  failed: { label: "Couldn't upload", icon: CloudAlert, color: 'negative' },
  synced: null,
} as const;

export function SyncStateBadge({ syncState }: { syncState: SyncState }) {
  const badge = SYNC_STATE_BADGES[syncState];
  return badge && <Badge {...badge} />;
}
