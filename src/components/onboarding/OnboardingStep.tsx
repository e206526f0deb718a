import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Screen, ScreenFooter, ScreenScroll } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { spacing } from '@/theme/tokens';

interface OnboardingStepProps {
  title: string;
  accentTitle: string;
  message: string;
  canGoBack?: boolean;
  eyebrow?: string;
  footer: ReactNode;
  children?: ReactNode;
}

export function OnboardingStep({
  title,
  accentTitle,
  message,
  canGoBack,
  eyebrow,
  footer,
  children,
}: OnboardingStepProps) {
  return (
    <Screen>
      {canGoBack ? <ScreenHeader /> : <View style={styles.headerSpace} />}
      <ScreenScroll contentContainerStyle={styles.content}>
        <View style={styles.introduction}>
          {eyebrow !== undefined && <SectionLabel>{eyebrow}</SectionLabel>}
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
