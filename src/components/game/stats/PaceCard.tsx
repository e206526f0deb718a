import { BarRow } from '@/components/ui/Bars';
import { Card } from '@/components/ui/Card';
import { useUnits } from '@/hooks/useAccount';
import { formatLength, joinMeasurement } from '@/logic/format/measurement';
import type { computeSpeedBandDistancesM } from '@/logic/movement/movement';
import { intensityColors } from '@/theme/tokens';
import { formatDistanceParts } from './formatDistanceParts';

/** A shorter distance would round to 0.0 or 0.1, so it is shown in metres or yards. */
const MIN_LONG_DISTANCE_M = 250;

const BANDS = [
  { key: 'walking', label: 'Walking', color: intensityColors[0] },
  { key: 'jogging', label: 'Jogging', color: intensityColors[1] },
  { key: 'running', label: 'Running', color: intensityColors[2] },
  { key: 'sprinting', label: 'Sprinting', color: intensityColors[4] },
] as const;

interface PaceCardProps {
  distancesM: ReturnType<typeof computeSpeedBandDistancesM>;
  totalM: number;
}

export function PaceCard({ distancesM, totalM }: PaceCardProps) {
  const units = useUnits();
  const bandDistancesM = BANDS.map(({ key }) => distancesM[key]);
  const longDistances = formatDistanceParts(bandDistancesM, totalM, units);
  const maxDistanceM = Math.max(...bandDistancesM);
  return (
    <Card title="Pace">
      {BANDS.map(({ key, label, color }, index) => {
        const distanceM = distancesM[key];
        const distance =
          distanceM < MIN_LONG_DISTANCE_M ? formatLength(distanceM, units) : longDistances[index];
        return (
          <BarRow
            key={key}
            label={label}
            color={color}
            fraction={distanceM / maxDistanceM}
            value={joinMeasurement(distance)}
          />
        );
      })}
    </Card>
  );
}
