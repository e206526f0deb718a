import { useMemo } from 'react';
import { getTurfFrame } from '@/components/replay/getTurfFrame';
import { TurfView } from '@/components/turf/TurfView';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { computeFrameContours } from '@/logic/heatmap/trackContours';
import type { TrackView } from '@/logic/pitch/trackView';

export function PlayerHeatmap({ name, view }: { name: string; view: TrackView }) {
  const contours = useMemo(() => computeFrameContours(view), [view]);
  return (
    <>
      <SectionLabel>{name}</SectionLabel>
      <TurfView label={`Heatmap: ${name}`} frame={getTurfFrame(view)} contours={contours} />
    </>
  );
}
