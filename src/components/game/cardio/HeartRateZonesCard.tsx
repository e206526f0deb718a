import { AppText } from '@/components/ui/AppText';
import { BarRow, StackedBar } from '@/components/ui/Bars';
import { Card } from '@/components/ui/Card';
import { formatClock } from '@/logic/format/time';
import { intensityColors } from '@/theme/tokens';

const ZONE_NAMES = ['Warm-up', 'Easy', 'Steady', 'Hard', 'All out'];

export function HeartRateZonesCard({
  hrZoneSec,
  maxHrSetting,
}: {
  hrZoneSec: number[];
  maxHrSetting: number;
}) {
  const zones = hrZoneSec.map((value, index) => ({
    value,
    color: intensityColors[index],
    label: `${index + 1}  ${ZONE_NAMES[index]}`,
  }));
  const longestSec = Math.max(...hrZoneSec);
  return (
    <Card
      title="Time in zones"
      accessory={<AppText variant="caption" color="textSecondary">{`Your max: ${maxHrSetting} bpm`}</AppText>}
    >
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
    </Card>
  );
}
