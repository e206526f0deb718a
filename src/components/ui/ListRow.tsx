import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '@/theme/theme';
import { spacing } from '@/theme/tokens';
import { useMaxFontScale } from '@/theme/useMaxFontScale';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

export interface ListRowProps {
  label: string;
  description?: string;
  /** The current value, shown at the end of the row. */
  value?: string;
  icon?: LucideIcon;
  /** Replaces the chevron. */
  accessory?: ReactNode;
  isDestructive?: boolean;
  isDisabled?: boolean;
  onPress?(): void;
}

export function ListRow({
  label,
  description,
  value,
  icon: Icon,
  accessory,
  isDestructive,
  isDisabled,
  onPress,
}: ListRowProps) {
  const { colors } = useTheme();
  const maxValueScale = useMaxFontScale('label');
  const chevron = onPress && <ChevronRight size={18} color={colors.textSecondary} />;
  const content = (
    <>
      {Icon && <Icon size={20} color={isDestructive ? colors.negative : colors.accent} />}
      <View style={styles.texts}>
        <AppText color={isDestructive ? 'negative' : 'textPrimary'}>{label}</AppText>
        {description !== undefined && (
          <AppText variant="caption" color="textSecondary">
            {description}
          </AppText>
        )}
      </View>
      {value !== undefined && (
        <AppText
          variant="label"
          color="textSecondary"
          numberOfLines={1}
          maxFontSizeMultiplier={maxValueScale}
          style={styles.value}
        >
          {value}
        </AppText>
      )}
      {accessory === undefined ? chevron : accessory}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      label={[label, value, description].filter(Boolean).join(', ')}
      onPress={() => onPress()}
      disabled={isDisabled}
      style={styles.row}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 52, flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: spacing.sm },
  texts: { flex: 1 },
  value: { maxWidth: '45%' },
});
