import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { type ColorName, spacing } from '@/theme/tokens';
import { AppText } from './AppText';

const FIGURE_VARIANTS = { small: 'figureSmall', medium: 'figure', large: 'figureLarge' } as const;

interface FigureProps {
  /** Null when there is no measurement; a dash is shown. */
  value: string | null;
  unit?: string;
  size?: keyof typeof FIGURE_VARIANTS;
  color?: ColorName;
}

/** A number with its unit. */
export function Figure({ value, unit, size = 'medium', color }: FigureProps) {
  return (
    <AppText
      variant={FIGURE_VARIANTS[size]}
      color={value === null ? 'textSecondary' : color}
      numberOfLines={1}
    >
      {value ?? '–'}
      {value !== null && unit !== undefined && (
        <AppText variant="caption" color="textSecondary" style={styles.unit}>{` ${unit}`}</AppText>
      )}
    </AppText>
  );
}

interface StatProps extends FigureProps {
  label: string;
  style?: StyleProp<ViewStyle>;
}

/** A figure above its label. A screen reader says, for example, "Distance: 11.2 km". */
export function Stat({ label, style, ...figure }: StatProps) {
  const spokenValue = figure.value === null ? 'not recorded' : `${figure.value} ${figure.unit ?? ''}`.trim();
  return (
    <View accessible role="group" aria-label={`${label}: ${spokenValue}`} style={style}>
      <Figure {...figure} />
      <AppText variant="caption" color="textSecondary">
        {label}
      </AppText>
    </View>
  );
}

export function StatRow({ children }: { children: ReactNode }) {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  // Nested text with a line height of its own changes the line height of the whole figure on iOS.
  unit: { lineHeight: undefined },
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', gap: spacing.sm },
});
