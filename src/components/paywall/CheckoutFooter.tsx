import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Info from 'lucide-react-native/icons/info';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ScreenFooter } from '@/components/ui/Screen';
import { getBillingMessage } from '@/hooks/billing/billingMessages';
import type { Checkout } from '@/hooks/billing/useCheckout';
import { type OfferState, useOffer } from '@/hooks/billing/useOffer';
import { useIsOnline } from '@/hooks/useAccount';
import type { BillingResult } from '@/store/billing/billingStore';
import { MIN_TARGET_SIZE, spacing } from '@/theme/tokens';
import { useMaxFontScale } from '@/theme/useMaxFontScale';

function ResultBanner({ result }: { result: BillingResult }) {
  const message = getBillingMessage(result);
  switch (result.status) {
    case 'deferred':
    case 'unconfirmed':
      return <Banner icon={Hourglass} message={message} />;
    case 'cancelled':
    case 'notFound':
    case 'expired':
      return <Banner icon={Info} message={message} />;
    default:
      return <Banner icon={CircleAlert} tone="negative" message={message} />;
  }
}

function getPurchaseLabel(offerState: OfferState, isPurchasing: boolean): string {
  if (isPurchasing) return 'Waiting for the store';
  if (offerState.status !== 'loaded') return 'Get Pro';
  return `Get Pro for ${offerState.offer.priceText} a ${offerState.offer.period}`;
}

export function CheckoutFooter({ checkout: { runAction, pendingAction, result } }: { checkout: Checkout }) {
  const isOnline = useIsOnline();
  const { offerState, reloadOffer } = useOffer();
  const maxFontScale = useMaxFontScale('label');
  const isPurchasing = pendingAction === 'purchasePro';
  const isAwaitingConfirmation = result?.status === 'unconfirmed';
  const isBlocked = !isOnline || pendingAction !== undefined;

  function renderNotice() {
    if (result !== null && (isOnline || isAwaitingConfirmation)) return <ResultBanner result={result} />;
    if (!isOnline) return <Banner icon={CloudOff} message="You're offline. Connect to buy or restore Pro." />;
    if (offerState.status === 'notOnSale') return <Banner icon={Info} message="Pro isn't on sale yet." />;
    if (offerState.status === 'failed') {
      return <Banner icon={CircleAlert} tone="negative" message="Couldn't load the price." />;
    }
    return (
      <AppText variant="caption" color="textSecondary" align="center" maxFontSizeMultiplier={maxFontScale}>
        {offerState.status === 'loaded'
          ? `Renews every ${offerState.offer.period}. Cancel any time.`
          : 'Checking the price…'}
      </AppText>
    );
  }

  return (
    <ScreenFooter>
      <View style={styles.notice}>{renderNotice()}</View>
      {offerState.status === 'failed' && isOnline ? (
        <Button label="Try again" onPress={reloadOffer} />
      ) : (
        <Button
          label={getPurchaseLabel(offerState, isPurchasing)}
          isLoading={isPurchasing || offerState.status === 'loading'}
          isDisabled={isBlocked || offerState.status !== 'loaded' || isAwaitingConfirmation}
          onPress={() => runAction('purchasePro')}
        />
      )}
      <Button
        variant="plain"
        label="Restore purchase"
        isLoading={pendingAction === 'restorePurchase'}
        isDisabled={isBlocked}
        onPress={() => runAction('restorePurchase')}
        style={styles.restore}
      />
    </ScreenFooter>
  );
}

const styles = StyleSheet.create({
  notice: { marginBottom: spacing.xs },
  restore: { minHeight: MIN_TARGET_SIZE },
});
