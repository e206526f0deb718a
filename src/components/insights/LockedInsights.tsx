import { BarChart } from '@/components/charts/BarChart';
import { LineChart } from '@/components/charts/LineChart';
import { LockedCard } from '@/components/ui/LockedCard';

const SAMPLE_POINTS = [4, 6, 3, 5, 7, 5, 8, 6, 7, 6, 8, 10].map((value) => ({
  value,
  valueText: '',
  label: '',
}));

/** It takes no props, so no value of the player's can be rendered beneath the blur. */
export function LockedInsights() {
  return (
    <LockedCard
      title="See the whole season"
      message="Pro shows your career totals, trends, personal bests and favourite venues."
      placeholder={
        <>
          <BarChart
            label="Example chart"
            points={SAMPLE_POINTS}
            highlightedIndex={SAMPLE_POINTS.length - 1}
            height={80}
          />
          <LineChart variant="area" label="Example chart" points={SAMPLE_POINTS} height={100} />
        </>
      }
    />
  );
}
