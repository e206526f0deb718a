import { useRef } from 'react';
import { ScrollView } from 'react-native';
import { createStylesHook } from '@/theme/theme';
import { spacing } from '@/theme/tokens';
import { AppText } from './AppText';
import type { OptionGroupProps } from './Pill';
import { Touchable } from './Touchable';

export function SectionTabs<Value>({ label, options, value, onChange }: OptionGroupProps<Value>) {
  const styles = useStyles();
  const scrollView = useRef<ScrollView>(null);

  // With large text the row is wider than the screen, and the tab at one end is partly hidden.
  function handlePress(index: number) {
    if (index < options.length / 2) scrollView.current?.scrollTo({ x: 0 });
    else scrollView.current?.scrollToEnd();
    onChange(options[index].value);
  }

  return (
    <ScrollView
      ref={scrollView}
      horizontal
      role="tablist"
      aria-label={label}
      alwaysBounceHorizontal={false}
      showsHorizontalScrollIndicator={false}
      style={styles.scroll}
      contentContainerStyle={styles.row}
    >
      {options.map((option, index) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="tab"
            label={option.label}
            aria-selected={isSelected}
            onPress={() => handlePress(index)}
            style={[styles.tab, isSelected && styles.selectedTab]}
          >
            <AppText
              variant={isSelected ? 'bodyStrong' : 'body'}
              color={isSelected ? 'accent' : 'textSecondary'}
              numberOfLines={1}
              maxFontSizeMultiplier={1.3}
            >
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const useStyles = createStylesHook((colors) => ({
  scroll: { flexGrow: 0, flexShrink: 0 },
  row: { flexGrow: 1, paddingHorizontal: spacing.md },
  tab: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    paddingBottom: 1,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  selectedTab: { paddingBottom: 0, borderBottomWidth: 2, borderColor: colors.accent },
}));
