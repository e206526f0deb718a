import { StyleSheet } from 'react-native';
import { StackedBar } from '@/components/ui/Bars';
import { Card } from '@/components/ui/Card';
import { Stat, StatRow } from '@/components/ui/Stat';
import { useUnits } from '@/hooks/useAccount';
import type { SessionStats } from '@/logic/session/sessionStats';
import { darkColors, heatRamp } from '@/theme/tokens';
import { formatDistanceParts } from './formatDistanceParts';

const ZONES = [
  { key: 'def', label: 'Defence', color: heatRamp[1] },
  { key: 'mid', label: 'Midfield', color: darkColors.accent },
  { key: 'att', label: 'Attack', color: heatRamp[7] },
] as const;

interface ZoneDistanceCardProps {
  distancesM: NonNullable<SessionStats['zoneDistanceM']>;
  totalM: number;
}

export function ZoneDistanceCard({ distancesM, totalM }: ZoneDistanceCardProps) {
  const distances = formatDistanceParts(
    ZONES.map(({ key }) => distancesM[key]),
    totalM,
    useUnits(),
  );
  return (
    <Card title="Distance by zone">
      <StackedBar segments={ZONES.map(({ key, color }) => ({ value: distancesM[key], color }))} />
      <StatRow>
        {ZONES.map(({ key, label }, index) => (
          <Stat key={key} label={label} size="small" style={styles[key]} {...distances[index]} />
        ))}
      </StatRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  def: { alignItems: 'flex-start' },
  mid: { alignItems: 'center' },
  att: { alignItems: 'flex-end' },
});
