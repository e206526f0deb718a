import type { TurfFrame } from '@/components/turf/turfScene';
import type { TrackView } from '@/logic/pitch/trackView';

export function getTurfFrame({ frame, pitch }: TrackView): TurfFrame {
  return { width: frame.width, height: frame.height, isPitch: pitch !== null };
}
