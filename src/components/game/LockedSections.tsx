import { useState } from 'react';
import { BarChart } from '@/components/charts/BarChart';
import type { ChartPoint } from '@/components/charts/ChartFrame';
import { LineChart } from '@/components/charts/LineChart';
import { computeIllustrationContours, ILLUSTRATION_FRAME } from '@/components/turf/illustration';
import { TurfView } from '@/components/turf/TurfView';
import { StackedBar } from '@/components/ui/Bars';
import { LockedCard } from '@/components/ui/LockedCard';
import { intensityColors } from '@/theme/tokens';

// These components take no props, so no value of the player's can be rendered beneath the blur.

const SAMPLE_POINTS: ChartPoint[] = [5, 8, 7, 9, 6, 8, 10, 5, 2, 3, 8, 7, 9, 7, 8, 6, 7, 4].map((value) => ({
  value,
  valueText: '',
  label: '',
}));
const SAMPLE_SEGMENTS = [1, 2, 4, 5, 3].map((value, index) => ({ value, color: intensityColors[index] }));

export function LockedPitchView() {
  const [contours] = useState(computeIllustrationContours);
  return (
    <LockedCard
      title="See it on the pitch"
      message="Pro puts your heatmap and sprints on a top-down pitch, half by half, with a replay."
      placeholder={<TurfView frame={ILLUSTRATION_FRAME} contours={contours} />}
    />
  );
}

export function LockedMovement() {
  return (
    <LockedCard
      title="See how you moved"
      message="Pro breaks down your running by pace, by half and sprint by sprint."
      placeholder={
        <>
          <StackedBar segments={SAMPLE_SEGMENTS} />
          <BarChart label="Example chart" points={SAMPLE_POINTS} highlightedIndex={6} height={130} />
        </>
      }
    />
  );
}

export function LockedCardio() {
  return (
    <LockedCard
      title="See how hard you worked"
      message="Pro charts your heart rate, your time in each zone and how fast you recover."
      placeholder={
        <>
          <StackedBar segments={SAMPLE_SEGMENTS} />
          <LineChart label="Example chart" points={SAMPLE_POINTS} height={120} />
        </>
      }
    />
  );
}
