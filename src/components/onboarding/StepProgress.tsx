import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { useTheme } from '@/theme/theme';
import { radius, spacing } from '@/theme/tokens';

export function StepProgress({ stepIndex, stepCount }: { stepIndex: number; stepCount: number }) {
  const { colors } = useTheme();
  return (
    <View style={styles.row}>
      <AppText variant="overline" color="textSecondary" style={styles.label}>
        {`Step ${stepIndex + 1} of ${stepCount}`}
      </AppText>
      {Array.from({ length: stepCount }, (_, index) => (
        <View
          key={index}
          style={[styles.segment, { backgroundColor: index <= stepIndex ? colors.accent : colors.border }]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingTop: spacing.lg,
  },
  label: { flex: 1 },
  segment: { width: 32, height: 3, borderRadius: radius.pill },
});
