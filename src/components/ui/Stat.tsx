import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { type ColorName, spacing } from '@/theme/tokens';
import { useMaxFontScale } from '@/theme/useMaxFontScale';
import { AppText } from './AppText';

const FIGURE_VARIANTS = { small: 'figureSmall', medium: 'figure', large: 'figureLarge' } as const;
/** A longer label is wider than its figure, so it can wrap in a full row without truncating the figure. */
const MAX_UNWRAPPED_LABEL_LENGTH = 11;

interface FigureProps {
  /** Null when there is no measurement; a dash is shown. */
  value: string | null;
  unit?: string;
  size?: keyof typeof FIGURE_VARIANTS;
  color?: ColorName;
}

/** A number with its unit. */
export function Figure({ value, unit, size = 'medium', color }: FigureProps) {
  const maxFontScale = useMaxFontScale(size === 'small' ? 'label' : 'headline');
  return (
    <AppText
      variant={FIGURE_VARIANTS[size]}
      color={value === null ? 'textSecondary' : color}
      numberOfLines={1}
      maxFontSizeMultiplier={maxFontScale}
    >
      {value ?? '–'}
      {value !== null && unit !== undefined && (
        <AppText
          variant="caption"
          color="textSecondary"
          maxFontSizeMultiplier={maxFontScale}
          style={styles.unit}
        >{` ${unit}`}</AppText>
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
  const maxFontScale = useMaxFontScale('label');
  const spokenValue = figure.value === null ? 'not recorded' : `${figure.value} ${figure.unit ?? ''}`.trim();
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}: ${spokenValue}`}
      style={[label.length > MAX_UNWRAPPED_LABEL_LENGTH && styles.shrinkable, style]}
    >
      <Figure {...figure} />
      <AppText variant="caption" color="textSecondary" maxFontSizeMultiplier={maxFontScale}>
        {label}
      </AppText>
    </View>
  );
}

/** Up to three columns in one row. */
export function StatRow({ children }: { children: ReactNode }) {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  // Nested text with a line height of its own changes the line height of the whole figure on iOS.
  unit: { lineHeight: undefined },
  row: { flexDirection: 'row', justifyContent: 'space-between', gap: spacing.sm },
  shrinkable: { flexShrink: 1 },
});
