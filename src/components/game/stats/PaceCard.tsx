import { BarRow } from '@/components/ui/Bars';
import { Card } from '@/components/ui/Card';
import { useUnits } from '@/hooks/useAccount';
import { formatDistance, formatLength, joinMeasurement } from '@/logic/format/measurement';
import type { computeSpeedBandDistancesM } from '@/logic/movement/movement';
import { intensityColors } from '@/theme/tokens';

/** A shorter distance would round to 0.0 or 0.1, so it is shown in metres or yards. */
const MIN_LONG_DISTANCE_M = 250;

const BANDS = [
  { key: 'walking', label: 'Walking', color: intensityColors[0] },
  { key: 'jogging', label: 'Jogging', color: intensityColors[1] },
  { key: 'running', label: 'Running', color: intensityColors[2] },
  { key: 'sprinting', label: 'Sprinting', color: intensityColors[4] },
] as const;

export function PaceCard({ distancesM }: { distancesM: ReturnType<typeof computeSpeedBandDistancesM> }) {
  const units = useUnits();
  const maxDistanceM = Math.max(...Object.values(distancesM));
  return (
    <Card title="Pace">
      {BANDS.map(({ key, label, color }) => {
        const distanceM = distancesM[key];
        const formatValue = distanceM < MIN_LONG_DISTANCE_M ? formatLength : formatDistance;
        const value = joinMeasurement(formatValue(distanceM, units));
        return (
          <BarRow key={key} label={label} color={color} fraction={distanceM / maxDistanceM} value={value} />
        );
      })}
    </Card>
  );
}
