import Check from 'lucide-react-native/icons/check';
import Crown from 'lucide-react-native/icons/crown';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { playCommitHaptic } from '@/components/ui/haptics';
import { navigateBack } from '@/components/ui/navigateBack';
import { Screen, ScreenFooter, ScreenScroll } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useCheckout } from '@/hooks/billing/useCheckout';
import { useIsPro } from '@/hooks/useAccess';
import { spacing } from '@/theme/tokens';
import { useMaxFontScale } from '@/theme/useMaxFontScale';
import { CheckoutFooter } from './CheckoutFooter';
import { LegalLinks } from './LegalLinks';
import { ProBenefits } from './ProBenefits';

function Introduction({
  title,
  accentTitle,
  message,
}: {
  title: string;
  accentTitle: string;
  message: string;
}) {
  const maxFontScale = useMaxFontScale('headline');
  return (
    <View aria-live="polite" style={styles.introduction}>
      <AppText role="heading" variant="title" align="center" maxFontSizeMultiplier={maxFontScale}>
        {`${title} `}
        <AppText variant="title" color="accent" maxFontSizeMultiplier={maxFontScale}>
          {accentTitle}
        </AppText>
      </AppText>
      <AppText variant="label" color="textSecondary" align="center">
        {message}
      </AppText>
    </View>
  );
}

export function PaywallScreen() {
  const checkout = useCheckout();
  const hasJustUnlocked = checkout.result?.status === 'unlocked';
  const isPro = useIsPro() || hasJustUnlocked;
  useEffect(() => {
    if (hasJustUnlocked) playCommitHaptic();
  }, [hasJustUnlocked]);

  return (
    <Screen>
      <ScreenHeader
        actions={
          <View style={styles.badge}>
            <Badge label="Turfprint Pro" icon={Crown} />
          </View>
        }
      />
      {/* A new key resets the scroll offset, so that the confirmation is visible. */}
      <ScreenScroll key={String(isPro)} hasDivider contentContainerStyle={styles.content}>
        {isPro ? (
          <Introduction title="You're" accentTitle="Pro" message="All of this is unlocked, for every game." />
        ) : (
          <Introduction
            title="See the"
            accentTitle="whole game"
            message="For every game you play, past ones too."
          />
        )}
        <ProBenefits />
        <View>
          <AppText variant="caption" color="textSecondary" align="center">
            {!isPro && 'Your first game keeps all of its detail for free. '}
            Pro renews automatically. Your app store takes the payment, and you can cancel there before the
            next renewal.
          </AppText>
          <LegalLinks />
        </View>
      </ScreenScroll>
      {isPro ? (
        <ScreenFooter>
          <Button label="Continue" icon={Check} onPress={navigateBack} />
        </ScreenFooter>
      ) : (
        <CheckoutFooter checkout={checkout} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  badge: { marginRight: 12 },
  content: { paddingTop: 0, paddingBottom: spacing.sm },
  introduction: { gap: 2, marginBottom: spacing.xs },
});
