import { LinearGradient } from 'expo-linear-gradient';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { useTheme } from '@/theme/theme';
import { heatRamp, radius, spacing, turfColors } from '@/theme/tokens';

const [firstColor, secondColor, ...otherColors] = heatRamp;

interface HeatLegendProps {
  showsAveragePosition?: boolean;
  showsAttackDirection?: boolean;
}

function LegendText({ children }: { children: string }) {
  return (
    <AppText variant="caption" color="textSecondary">
      {children}
    </AppText>
  );
}

/** It is hidden from screen readers, for which the heatmap has a description of its own. */
export function HeatLegend({ showsAveragePosition, showsAttackDirection }: HeatLegendProps) {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.legend}>
      <View style={styles.entry}>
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
        <View style={styles.entry}>
          <View style={styles.markerRing}>
            <View style={styles.markerDot} />
          </View>
          <LegendText>Average</LegendText>
        </View>
      )}
      {showsAttackDirection && (
        <View style={styles.entry}>
          <LegendText>Attacking</LegendText>
          <ArrowRight size={14} color={colors.textSecondary} />
        </View>
      )}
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
