import type { ReactNode, Ref } from 'react';
import { ScrollView, type ScrollViewProps, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useKeyboardOverlap } from '@/hooks/useKeyboardOverlap';
import { createStylesHook } from '@/theme/theme';
import { spacing } from '@/theme/tokens';
import { Backdrop } from './Backdrop';

/** The root of every route: the background and the top inset. A screen with a text field needs a `ScreenFooter`. */
export function Screen({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { paddingTop: top }]}>
      <Backdrop />
      {children}
    </View>
  );
}

/** Returns the padding and gap of a screen's content. Inside the tabs, the tab bar takes the bottom inset. */
export function useScreenContentStyle() {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  return [styles.content, { paddingBottom: bottom + spacing.lg }];
}

interface ScreenScrollProps extends ScrollViewProps {
  ref?: Ref<ScrollView>;
  /** Draws a line at the bottom edge, for cards that scroll behind a `ScreenFooter`. */
  hasDivider?: boolean;
}

export function ScreenScroll({
  hasDivider,
  style,
  contentContainerStyle,
  ...scrollViewProps
}: ScreenScrollProps) {
  const styles = useStyles();
  const contentStyle = useScreenContentStyle();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      style={[hasDivider && styles.divider, style]}
      contentContainerStyle={[contentStyle, contentContainerStyle]}
      {...scrollViewProps}
    />
  );
}

/** Holds a screen's main actions below its scrolling content, above the keyboard and the home bar. */
export function ScreenFooter({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const paddingBottom = Math.max(bottom, useKeyboardOverlap() + spacing.md);
  return <View style={[styles.footer, { paddingBottom }]}>{children}</View>;
}

const useStyles = createStylesHook((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flexGrow: 1, gap: 12, paddingHorizontal: spacing.md, paddingTop: 12 },
  divider: { borderBottomWidth: 1, borderColor: colors.border },
  footer: { gap: spacing.xs, paddingHorizontal: spacing.md, paddingTop: spacing.sm },
}));
