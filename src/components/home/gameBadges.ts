import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ComponentProps } from 'react';
import { BEST_DISPLAYS } from '@/components/insights/bestDisplays';
import type { Badge } from '@/components/ui/Badge';
import type { BestMetric } from '@/logic/insights/personalBests';
import type { Session, SyncState } from '@/logic/session/session';

export type GameBadge = ComponentProps<typeof Badge>;

const NO_GPS_BADGE: GameBadge = { label: 'No GPS', color: 'textSecondary' };

const SYNC_STATE_BADGES: Record<SyncState, GameBadge | null> = {
  local: { label: 'On this phone', icon: Smartphone, color: 'textSecondary' },
  uploading: { label: 'Uploading', icon: CloudUpload, color: 'textSecondary' },
  failed: { label: "Couldn't upload", icon: CloudAlert, color: 'negative' },
  synced: null,
};

function getBestBadge(metrics: BestMetric[]): GameBadge | null {
  if (metrics.length === 0) return null;
  const label = metrics.length === 1 ? BEST_DISPLAYS[metrics[0]].label : `${metrics.length} personal bests`;
  return { label, icon: Trophy };
}

/** Returns the badges in ascending order of priority. A compact card has room for the last one only. */
export function getGameBadges({ stats, syncState }: Session, bestMetrics: BestMetric[]): GameBadge[] {
  return [
    getBestBadge(bestMetrics),
    stats.centroid === null ? NO_GPS_BADGE : null,
    SYNC_STATE_BADGES[syncState],
  ].filter((badge) => badge !== null);
}
