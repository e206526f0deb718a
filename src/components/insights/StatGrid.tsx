import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';
import { Stat, StatRow } from '@/components/ui/Stat';

const COLUMN_COUNT = 3;

/** Shows up to six `stats` in aligned columns, the first three large. One without a value is omitted. */
export function StatGrid({ stats }: { stats: ComponentProps<typeof Stat>[] }) {
  const recordedStats = stats.filter(({ value }) => value !== null);
  return (
    <StatRow>
      {recordedStats.slice(0, COLUMN_COUNT).map((stat, index) => (
        <View key={stat.label} style={styles.column}>
          <Stat {...stat} />
          {index + COLUMN_COUNT < recordedStats.length && (
            <Stat size="small" {...recordedStats[index + COLUMN_COUNT]} />
          )}
        </View>
      ))}
    </StatRow>
  );
}

const styles = StyleSheet.create({ column: { gap: 12 } });
