import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { createStylesHook, useTheme } from '@/theme/theme';
import { radius, spacing } from '@/theme/tokens';
import { useMaxFontScale } from '@/theme/useMaxFontScale';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface PillProps {
  label: string;
  isSelected: boolean;
  onPress(): void;
  icon?: LucideIcon;
  role?: 'radio' | 'switch';
}

export function Pill({ label, isSelected, onPress, icon: Icon, role = 'switch' }: PillProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const maxFontScale = useMaxFontScale('label');
  const color = isSelected ? 'accent' : 'textSecondary';
  return (
    <Touchable
      label={label}
      role={role}
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={styles.target}
    >
      <View style={[styles.pill, isSelected && styles.selectedPill]}>
        <View style={styles.spacer} />
        <View style={styles.content}>
          {Icon && <Icon size={14} color={colors[color]} />}
          <AppText variant="label" color={color} numberOfLines={1} maxFontSizeMultiplier={maxFontScale}>
            {label}
          </AppText>
        </View>
        <View style={styles.spacer} />
      </View>
    </Touchable>
  );
}

export interface Option<Value> {
  value: Value;
  label: string;
  icon?: LucideIcon;
}

export interface OptionGroupProps<Value> {
  /** What a screen reader calls the group. */
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange(value: Value): void;
}

/** One row of pills. Where it is too wide, the pills' padding shrinks. */
export function PillGroup<Value>({ label, options, value, onChange }: OptionGroupProps<Value>) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option) => (
        <Pill
          key={option.label}
          role="radio"
          label={option.label}
          icon={option.icon}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  group: { flexDirection: 'row', flexShrink: 1, gap: spacing.sm },
  target: { flexShrink: 1, justifyContent: 'center' },
  pill: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.border,
  },
  spacer: { width: 12, flexShrink: 1 },
  content: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  selectedPill: { borderColor: colors.accent, backgroundColor: colors.accentSoft },
}));
