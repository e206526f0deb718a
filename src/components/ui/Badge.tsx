import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '@/theme/theme';
import { radius, spacing } from '@/theme/tokens';
import { useMaxFontScale } from '@/theme/useMaxFontScale';
import { AppText } from './AppText';

const BACKGROUNDS = {
  positive: 'positiveSoft',
  negative: 'negativeSoft',
  accent: 'accentSoft',
  textSecondary: 'surfaceRaised',
} as const;

interface BadgeProps {
  label: string;
  color?: keyof typeof BACKGROUNDS;
  icon?: LucideIcon;
}

export function Badge({ label, color = 'accent', icon: Icon }: BadgeProps) {
  const { colors } = useTheme();
  const maxFontScale = useMaxFontScale('label');
  return (
    <View style={[styles.badge, { backgroundColor: colors[BACKGROUNDS[color]] }]}>
      {Icon && <Icon size={12} color={colors[color]} />}
      <AppText
        variant="caption"
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={maxFontScale}
        style={styles.label}
      >
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: radius.pill,
  },
  label: { flexShrink: 1 },
});
