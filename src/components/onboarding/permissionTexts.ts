import type { LucideIcon } from 'lucide-react-native';
import Bell from 'lucide-react-native/icons/bell';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import MapPin from 'lucide-react-native/icons/map-pin';
import { Platform } from 'react-native';
import type { PermissionKind } from '@/services/permissions/permissions';

export interface PermissionText {
  kind: PermissionKind;
  icon: LucideIcon;
  name: string;
  title: string;
  accentTitle: string;
  reason: string;
  /** The features that are unavailable without the permission. */
  consequence: string;
}

const isAndroid = Platform.OS === 'android';

export const PERMISSION_TEXTS: PermissionText[] = [
  {
    kind: 'health',
    icon: HeartPulse,
    name: isAndroid ? 'Health Connect' : 'Health',
    title: 'Heart rate and',
    accentTitle: 'workouts',
    reason: isAndroid
      ? 'Your games get here through Health Connect. Record a football workout on your Wear OS or other watch, and Turfprint reads it with its route and heart rate.'
      : 'Turfprint reads your heart rate for zones and effort, and brings in football workouts from Apple Health.',
    consequence: isAndroid
      ? "Games won't arrive from your watch by themselves. You can still import FIT, GPX and TCX files."
      : "Games will have no heart rate, zones or effort score, and workouts from Health won't come in.",
  },
  {
    kind: 'location',
    icon: MapPin,
    name: 'Location',
    title: 'Where you',
    accentTitle: 'played',
    reason: isAndroid
      ? 'Your position shows on the map while you mark out a pitch. Turfprint never follows you in the background.'
      : 'Your watch uses GPS during a game to draw your heatmap and measure distance and sprints. It stops when you tap End.',
    consequence: isAndroid
      ? "The map won't show where you're standing. Your games keep their heatmaps."
      : 'Games from your watch will have time and heart rate only, with no heatmap, distance or sprints.',
  },
  {
    kind: 'notifications',
    icon: Bell,
    name: 'Notifications',
    title: "Know when it's",
    accentTitle: 'ready',
    reason:
      "We'll tell you when a game has arrived from your watch and when your monthly recap is out. Nothing else.",
    consequence: "We won't tell you when a game or a recap is ready. You'll still find them on Home.",
  },
];
