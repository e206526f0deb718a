import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, type ScrollViewProps, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStylesHook } from '@/theme/theme';
import { spacing } from '@/theme/tokens';
import { Backdrop } from './Backdrop';

/** The root of every route: the background, the top inset and keyboard avoidance. */
export function Screen({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.screen, { paddingTop: top }]}>
      <Backdrop />
      {children}
    </KeyboardAvoidingView>
  );
}

/** Returns the padding and gap of a screen's content. Inside the tabs, the tab bar takes the bottom inset. */
export function useScreenContentStyle() {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  return [styles.content, { paddingBottom: bottom + spacing.lg }];
}

export function ScreenScroll({ contentContainerStyle, ...scrollViewProps }: ScrollViewProps) {
  const contentStyle = useScreenContentStyle();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[contentStyle, contentContainerStyle]}
      {...scrollViewProps}
    />
  );
}

/** Holds a screen's main actions below its scrolling content, above the keyboard and the home bar. */
export function ScreenFooter({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  return <View style={[styles.footer, { paddingBottom: Math.max(bottom, spacing.md) }]}>{children}</View>;
}

const useStyles = createStylesHook((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flexGrow: 1, gap: 12, paddingHorizontal: spacing.md, paddingTop: 12 },
  footer: { gap: spacing.xs, paddingHorizontal: spacing.md, paddingTop: spacing.sm },
}));
