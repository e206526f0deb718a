import type { LucideIcon } from 'lucide-react-native';
import Footprints from 'lucide-react-native/icons/footprints';
import Gauge from 'lucide-react-native/icons/gauge';
import Zap from 'lucide-react-native/icons/zap';
import { formatDistance, formatInteger, formatSpeed } from '@/logic/format/measurement';
import type { BestMetric } from '@/logic/insights/personalBests';
import type { Units } from '@/logic/profile/profile';

interface BestDisplay {
  label: string;
  icon: LucideIcon;
  formatValue(value: number, units: Units): { value: string; unit?: string };
}

export const BEST_DISPLAYS: Record<BestMetric, BestDisplay> = {
  distance: { label: 'Best distance', icon: Footprints, formatValue: formatDistance },
  topSpeed: { label: 'Best speed', icon: Gauge, formatValue: formatSpeed },
  sprintCount: {
    label: 'Most sprints',
    icon: Zap,
    formatValue: (count) => ({ value: formatInteger(count) }),
  },
};
