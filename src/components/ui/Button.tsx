import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { useTheme } from '@/theme/theme';
import { type ColorName, radius, spacing } from '@/theme/tokens';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { background: 'accent', foreground: 'onAccent' },
  secondary: { background: 'surfaceRaised', foreground: 'accent' },
  danger: { background: 'negativeSoft', foreground: 'negative' },
  plain: { background: null, foreground: 'textSecondary' },
} satisfies Record<string, { background: ColorName | null; foreground: ColorName }>;

/** A translucent accent fill looks like another colour, so a disabled primary button has colours of its own. */
const DISABLED_PRIMARY_COLORS = { background: 'surfaceRaised', foreground: 'textSecondary' } as const;

interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANTS;
  icon?: LucideIcon;
  isLoading?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon: Icon,
  isLoading,
  isDisabled,
  style,
}: ButtonProps) {
  const { colors } = useTheme();
  const isDisabledPrimary = variant === 'primary' && isDisabled && !isLoading;
  const { background, foreground } = isDisabledPrimary ? DISABLED_PRIMARY_COLORS : VARIANTS[variant];
  return (
    <Touchable
      label={label}
      onPress={() => onPress()}
      disabled={isDisabled || isLoading}
      aria-busy={isLoading}
      style={[
        styles.button,
        background && { backgroundColor: colors[background] },
        (isLoading || isDisabledPrimary) && styles.opaque,
        style,
      ]}
    >
      {isLoading ? (
        <ActivityIndicator aria-hidden color={colors[foreground]} />
      ) : (
        Icon && <Icon size={18} color={colors[foreground]} />
      )}
      <AppText variant="bodyStrong" color={foreground} align="center" style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.button,
  },
  opaque: { opacity: 1 },
  label: { flexShrink: 1 },
});
