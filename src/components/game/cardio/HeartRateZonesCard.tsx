import { BarRow, StackedBar } from '@/components/ui/Bars';
import { Card } from '@/components/ui/Card';
import { formatClock } from '@/logic/format/time';
import { intensityColors } from '@/theme/tokens';
import { Note } from '../Note';

const ZONE_NAMES = ['Warm-up', 'Easy', 'Steady', 'Hard', 'All out'];
/** The header rounds the duration to minutes, so a shorter time outside the zones needs no explanation. */
const MIN_UNZONED_SEC = 30;

interface HeartRateZonesCardProps {
  hrZoneSec: number[];
  durationSec: number;
  maxHrSetting: number;
}

export function HeartRateZonesCard({ hrZoneSec, durationSec, maxHrSetting }: HeartRateZonesCardProps) {
  const zones = hrZoneSec.map((value, index) => ({
    value,
    color: intensityColors[index],
    label: `${index + 1}  ${ZONE_NAMES[index]}`,
  }));
  const longestSec = Math.max(...hrZoneSec);
  const unzonedSec = hrZoneSec.reduce((remainderSec, zoneSec) => remainderSec - zoneSec, durationSec);
  const unzonedText =
    unzonedSec < MIN_UNZONED_SEC
      ? ''
      : ` The other ${formatClock(unzonedSec)} was below zone 1 or not measured.`;
  return (
    <Card title="Time in zones">
      <StackedBar segments={zones} height={14} />
      {[...zones].reverse().map(({ value, color, label }) => (
        <BarRow
          key={label}
          label={label}
          color={color}
          fraction={value / longestSec}
          value={formatClock(value)}
        />
      ))}
      <Note>{`Based on a max heart rate of ${maxHrSetting} bpm.${unzonedText}`}</Note>
    </Card>
  );
}
