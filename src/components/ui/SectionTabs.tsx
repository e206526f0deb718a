import { View } from 'react-native';
import { createStylesHook } from '@/theme/theme';
import { spacing } from '@/theme/tokens';
import { useMaxFontScale } from '@/theme/useMaxFontScale';
import { AppText } from './AppText';
import type { OptionGroupProps } from './Pill';
import { Touchable } from './Touchable';

export function SectionTabs<Value>({ label, options, value, onChange }: OptionGroupProps<Value>) {
  const styles = useStyles();
  const maxFontScale = useMaxFontScale('tab');
  return (
    <View role="tablist" aria-label={label} style={styles.row}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="tab"
            label={option.label}
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.tab, isSelected && styles.selectedTab]}
          >
            <AppText
              variant={isSelected ? 'bodyStrong' : 'body'}
              color={isSelected ? 'accent' : 'textSecondary'}
              numberOfLines={1}
              maxFontSizeMultiplier={maxFontScale}
            >
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: { flexDirection: 'row', paddingHorizontal: spacing.md },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingBottom: 1,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  selectedTab: { paddingBottom: 0, borderBottomWidth: 2, borderColor: colors.accent },
}));
