import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { Figure } from '@/components/ui/Stat';
import { useUnits } from '@/hooks/useAccount';
import { formatDistance, formatLength, formatSpeed } from '@/logic/format/measurement';
import type { HalfComparison, RangeSummary } from '@/logic/movement/movement';
import type { Units } from '@/logic/profile/profile';
import { spacing } from '@/theme/tokens';
import { useMaxFontScale } from '@/theme/useMaxFontScale';
import { Note } from '../Note';
import { HALF_NAMES } from '../periodNames';

interface Metric {
  label: string;
  formatValue(half: RangeSummary, units: Units): { value: string | null; unit?: string };
}

const METRICS: Metric[] = [
  { label: 'Distance', formatValue: (half, units) => formatDistance(half.distanceM, units) },
  { label: 'Per minute', formatValue: (half, units) => formatLength(half.distancePerMinuteM, units) },
  { label: 'Top speed', formatValue: (half, units) => formatSpeed(half.peakSpeedMps, units) },
  { label: 'Sprints', formatValue: (half) => ({ value: String(half.sprints.length) }) },
  { label: 'Heart rate', formatValue: (half) => ({ value: half.avgHr?.toString() ?? null, unit: 'bpm' }) },
];

function MetricRow({ metric, halves }: { metric: Metric; halves: HalfComparison }) {
  const units = useUnits();
  const maxFontScale = useMaxFontScale('label');
  const figures = [halves.first, halves.second].map((half) => metric.formatValue(half, units));
  if (figures.every(({ value }) => value === null)) return null;
  const [{ unit }] = figures;
  const spokenValues = figures.map(({ value }, index) =>
    [HALF_NAMES[index], value ?? 'not recorded', value && unit].filter(Boolean).join(' '),
  );
  return (
    <View
      accessible
      role="group"
      aria-label={`${metric.label}: ${spokenValues.join(', ')}`}
      style={styles.row}
    >
      <View style={styles.label}>
        <AppText variant="label" maxFontSizeMultiplier={maxFontScale}>
          {metric.label}
        </AppText>
        {unit !== undefined && (
          <AppText variant="caption" color="textSecondary" maxFontSizeMultiplier={maxFontScale}>
            {unit}
          </AppText>
        )}
      </View>
      {figures.map(({ value }, index) => (
        <View key={index} style={styles.cell}>
          <Figure size="small" value={value} />
        </View>
      ))}
    </View>
  );
}

export function HalvesCard({ halves }: { halves: HalfComparison }) {
  const maxFontScale = useMaxFontScale('label');
  return (
    <Card>
      <View style={styles.row}>
        <SectionLabel style={styles.title}>Halves</SectionLabel>
        {HALF_NAMES.map((name) => (
          <View key={name} aria-hidden style={styles.cell}>
            <AppText variant="caption" color="textSecondary" maxFontSizeMultiplier={maxFontScale}>
              {name}
            </AppText>
          </View>
        ))}
      </View>
      {METRICS.map((metric) => (
        <MetricRow key={metric.label} metric={metric} halves={halves} />
      ))}
      <Note>
        {halves.hasBreak
          ? 'Half time counts in your totals, but in neither half.'
          : 'This game had no break, so it is split in the middle.'}
      </Note>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1 },
  label: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: spacing.xs },
  cell: { width: '26%', alignItems: 'flex-end' },
});
