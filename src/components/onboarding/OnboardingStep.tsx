import { type ReactNode, useRef } from 'react';
import { type ScrollView, StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Screen, ScreenFooter, ScreenScroll } from '@/components/ui/Screen';
import { useKeyboardOverlap } from '@/hooks/useKeyboardOverlap';
import { spacing } from '@/theme/tokens';
import { useMaxFontScale } from '@/theme/useMaxFontScale';

interface OnboardingStepProps {
  header: ReactNode;
  title: string;
  /** The end of the title, in the accent colour. */
  accentTitle: string;
  message: string;
  footer: ReactNode;
  children: ReactNode;
}

export function OnboardingStep({
  header,
  title,
  accentTitle,
  message,
  footer,
  children,
}: OnboardingStepProps) {
  const scrollView = useRef<ScrollView>(null);
  const bodyOffsetY = useRef(0);
  const isKeyboardOpen = useKeyboardOverlap() > 0;
  const titleProps = {
    variant: 'title',
    maxFontSizeMultiplier: useMaxFontScale('headline'),
    style: styles.title,
  } as const;

  // On a small phone the keyboard leaves no room for both the introduction and the field.
  // The scroll view clamps the offset, so content that fits does not move.
  function scrollToBody() {
    if (isKeyboardOpen) scrollView.current?.scrollTo({ y: bodyOffsetY.current, animated: false });
  }

  return (
    <Screen>
      {header}
      <ScreenScroll
        ref={scrollView}
        onLayout={scrollToBody}
        onContentSizeChange={scrollToBody}
        contentContainerStyle={styles.content}
      >
        <View style={styles.introduction}>
          <AppText role="heading" {...titleProps}>
            {`${title} `}
            <AppText color="accent" {...titleProps}>
              {accentTitle}
            </AppText>
          </AppText>
          <AppText color="textSecondary">{message}</AppText>
        </View>
        <View
          testID="onboarding-body"
          onLayout={(event) => {
            bodyOffsetY.current = event.nativeEvent.layout.y;
            scrollToBody();
          }}
          style={styles.body}
        >
          {children}
        </View>
      </ScreenScroll>
      <ScreenFooter>{footer}</ScreenFooter>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, paddingBottom: spacing.sm },
  introduction: { gap: spacing.sm },
  title: { fontSize: 38, lineHeight: 43 },
  body: { flexGrow: 1, gap: 12 },
});
