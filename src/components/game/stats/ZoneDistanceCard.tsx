import { StyleSheet } from 'react-native';
import { StackedBar } from '@/components/ui/Bars';
import { Card } from '@/components/ui/Card';
import { Stat, StatRow } from '@/components/ui/Stat';
import { useUnits } from '@/hooks/useAccount';
import { formatDistance } from '@/logic/format/measurement';
import type { SessionStats } from '@/logic/session/sessionStats';
import { darkColors, heatRamp } from '@/theme/tokens';

const ZONES = [
  { key: 'def', label: 'Defence', color: heatRamp[1] },
  { key: 'mid', label: 'Midfield', color: darkColors.accent },
  { key: 'att', label: 'Attack', color: heatRamp[7] },
] as const;

export function ZoneDistanceCard({ distancesM }: { distancesM: NonNullable<SessionStats['zoneDistanceM']> }) {
  const units = useUnits();
  return (
    <Card title="Distance by zone">
      <StackedBar segments={ZONES.map(({ key, color }) => ({ value: distancesM[key], color }))} />
      <StatRow>
        {ZONES.map(({ key, label }) => (
          <Stat
            key={key}
            label={label}
            size="small"
            style={styles[key]}
            {...formatDistance(distancesM[key], units)}
          />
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
