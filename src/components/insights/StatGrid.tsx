import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';
import { Stat } from '@/components/ui/Stat';
import { spacing } from '@/theme/tokens';

export type StatItem = ComponentProps<typeof Stat>;

/** Shows `stats` in two rows. Each column holds a pair, and wraps as one when the text is large. */
export function StatGrid({ stats }: { stats: StatItem[] }) {
  const columnCount = Math.ceil(stats.length / 2);
  return (
    <View style={styles.grid}>
      {stats.slice(0, columnCount).map((stat, index) => (
        <View key={stat.label} style={styles.column}>
          <Stat {...stat} />
          {index + columnCount < stats.length && <Stat size="small" {...stats[index + columnCount]} />}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    rowGap: 12,
  },
  column: { gap: 12 },
});
