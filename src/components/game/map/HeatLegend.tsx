import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { heatRamp, radius, spacing } from '@/theme/tokens';
import { useMaxFontScale } from '@/theme/useMaxFontScale';

const [firstColor, secondColor, ...otherColors] = heatRamp;

function LegendText({ children }: { children: string }) {
  const maxFontScale = useMaxFontScale('label');
  return (
    <AppText variant="caption" color="textSecondary" maxFontSizeMultiplier={maxFontScale}>
      {children}
    </AppText>
  );
}

/** The colour scale, followed by `children`. Screen readers skip the scale, as the heatmap has its own description. */
export function HeatLegend({ children }: { children?: ReactNode }) {
  return (
    <View style={styles.legend}>
      <View aria-hidden style={styles.scale}>
        <LegendText>Less</LegendText>
        <LinearGradient
          colors={[firstColor, secondColor, ...otherColors]}
          start={{ x: 0, y: 0 }}
          end={{ x: 1, y: 0 }}
          style={styles.ramp}
        />
        <LegendText>More</LegendText>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', gap: spacing.md, marginTop: -spacing.xs },
  scale: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 5 },
  ramp: { flex: 1, maxWidth: 72, height: 6, borderRadius: radius.pill },
});
