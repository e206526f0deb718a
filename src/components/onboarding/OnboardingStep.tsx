import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Screen, ScreenFooter, ScreenScroll } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { spacing } from '@/theme/tokens';

interface OnboardingStepProps {
  title: string;
  accentTitle: string;
  message: string;
  canGoBack?: boolean;
  illustration?: ReactNode;
  footer: ReactNode;
  children?: ReactNode;
}

export function OnboardingStep({
  title,
  accentTitle,
  message,
  canGoBack,
  illustration,
  footer,
  children,
}: OnboardingStepProps) {
  return (
    <Screen>
      {canGoBack ? <ScreenHeader /> : <View style={styles.headerSpace} />}
      <ScreenScroll contentContainerStyle={styles.content}>
        {illustration}
        <View style={styles.introduction}>
          <AppText role="heading" variant="title" style={styles.title}>
            {`${title} `}
            <AppText variant="title" color="accent" style={styles.title}>
              {accentTitle}
            </AppText>
          </AppText>
          <AppText color="textSecondary">{message}</AppText>
        </View>
        {children}
      </ScreenScroll>
      <ScreenFooter>{footer}</ScreenFooter>
    </Screen>
  );
}

const styles = StyleSheet.create({
  headerSpace: { height: spacing.xl },
  content: { gap: spacing.lg },
  introduction: { gap: spacing.sm },
  title: { fontSize: 38, lineHeight: 43 },
});
