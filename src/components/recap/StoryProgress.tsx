import { StyleSheet, View } from 'react-native';
import { Touchable } from '@/components/ui/Touchable';
import { darkColors, radius, spacing } from '@/theme/tokens';

interface StoryProgressProps {
  pageNames: string[];
  pageIndex: number;
  onSelect(pageIndex: number): void;
}

/** One segment per page. Each segment is also a tab that opens its page. */
export function StoryProgress({ pageNames, pageIndex, onSelect }: StoryProgressProps) {
  return (
    <View role="tablist" aria-label="Recap pages" style={styles.row}>
      {pageNames.map((name, index) => (
        <Touchable
          key={name}
          role="tab"
          label={name}
          aria-selected={index === pageIndex}
          onPress={() => onSelect(index)}
          style={styles.target}
        >
          <View style={[styles.segment, index > pageIndex && styles.laterSegment]} />
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.xs, paddingHorizontal: spacing.md },
  target: { flex: 1, justifyContent: 'flex-end', paddingBottom: spacing.sm },
  segment: { height: 3, borderRadius: radius.pill, backgroundColor: darkColors.textPrimary },
  laterSegment: { opacity: 0.25 },
});
