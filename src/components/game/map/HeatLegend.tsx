import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { heatRamp, radius, spacing, turfColors } from '@/theme/tokens';

const [firstColor, secondColor, ...otherColors] = heatRamp;

interface HeatLegendProps {
  showsAveragePosition?: boolean;
  children?: ReactNode;
}

function LegendText({ children }: { children: string }) {
  return (
    <AppText variant="caption" color="textSecondary">
      {children}
    </AppText>
  );
}

/** Its entries are hidden from screen readers, for which the heatmap has a description of its own. */
export function HeatLegend({ showsAveragePosition, children }: HeatLegendProps) {
  return (
    <View style={styles.legend}>
      <View aria-hidden style={styles.entry}>
        <LegendText>Less</LegendText>
        <LinearGradient
          colors={[firstColor, secondColor, ...otherColors]}
          start={{ x: 0, y: 0 }}
          end={{ x: 1, y: 0 }}
          style={styles.ramp}
        />
        <LegendText>More</LegendText>
      </View>
      {showsAveragePosition && (
        <View aria-hidden style={styles.entry}>
          <View style={styles.markerRing}>
            <View style={styles.markerDot} />
          </View>
          <LegendText>Average</LegendText>
        </View>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    marginTop: -spacing.xs,
  },
  entry: { flexDirection: 'row', alignItems: 'center', gap: 5 },
  ramp: { width: 48, height: 6, borderRadius: radius.pill },
  markerRing: {
    padding: 2.5,
    borderRadius: radius.pill,
    borderWidth: 1.5,
    borderColor: turfColors.line,
    backgroundColor: turfColors.turf,
  },
  markerDot: { width: 5, height: 5, borderRadius: radius.pill, backgroundColor: turfColors.player },
});
