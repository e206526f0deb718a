import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { StackedBar } from '@/components/ui/Bars';
import { Card } from '@/components/ui/Card';
import { useUnits } from '@/hooks/useAccount';
import { formatDistance, formatInteger, formatLength, formatSpeed } from '@/logic/format/measurement';
import type { Units } from '@/logic/profile/profile';
import type { GameTotals } from '@/logic/squad/teammates';
import { useTheme } from '@/theme/theme';
import { spacing } from '@/theme/tokens';

interface ComparedStat {
  label: string;
  getValue(totals: GameTotals): number;
  formatValue(value: number, units: Units): { value: string; unit?: string };
}

const formatPlainNumber = (value: number) => ({ value: formatInteger(value) });

const COMPARED_STATS: ComparedStat[] = [
  { label: 'Distance', getValue: (totals) => totals.distanceM, formatValue: formatDistance },
  { label: 'Top speed', getValue: (totals) => totals.peakSpeedMps, formatValue: formatSpeed },
  { label: 'Minutes', getValue: (totals) => totals.durationSec / 60, formatValue: formatPlainNumber },
  { label: 'Sprints', getValue: (totals) => totals.sprintCount, formatValue: formatPlainNumber },
  {
    label: 'Per minute',
    getValue: (totals) => totals.distanceM / (totals.durationSec / 60),
    formatValue: formatLength,
  },
];

interface StatComparisonProps {
  ownTotals: GameTotals;
  teammateTotals: GameTotals;
  teammateName: string;
}

export function StatComparison({ ownTotals, teammateTotals, teammateName }: StatComparisonProps) {
  const units = useUnits();
  const { colors } = useTheme();
  return (
    <Card>
      {COMPARED_STATS.map(({ label, getValue, formatValue }) => {
        const values = [ownTotals, teammateTotals].map(getValue);
        const [own, teammate] = values.map((value) => formatValue(value, units));
        const caption = own.unit === undefined ? label : `${label}, ${own.unit}`;
        // Two zeros are a draw, and not an empty bar.
        const [ownShare, teammateShare] = values.some((value) => value > 0) ? values : [1, 1];
        return (
          <View
            key={label}
            accessible
            role="group"
            aria-label={`${caption}: you ${own.value}, ${teammateName} ${teammate.value}`}
            style={styles.stat}
          >
            <View style={styles.row}>
              <AppText variant="figureSmall" color="accent" style={styles.value}>
                {own.value}
              </AppText>
              <AppText variant="caption" color="textSecondary">
                {caption}
              </AppText>
              <AppText variant="figureSmall" color="comparison" align="right" style={styles.value}>
                {teammate.value}
              </AppText>
            </View>
            <StackedBar
              height={6}
              segments={[
                { value: ownShare, color: colors.accent },
                { value: teammateShare, color: colors.comparison },
              ]}
            />
          </View>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  stat: { gap: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  value: { flex: 1, fontSize: 18, lineHeight: 24 },
});
