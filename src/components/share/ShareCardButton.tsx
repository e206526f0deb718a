import Share from 'lucide-react-native/icons/share';
import { useRef } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { useServices } from '@/hooks/useApp';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useToast } from '@/hooks/useToast';
import { CARD_SIZES_PX } from './cardFormat';
import { type CardContent, ShareCard } from './ShareCard';

/**
 * Shares a card as a PNG. view-shot captures a view at its size on the device and then resamples it, so the
 * captured card is an off-screen one, laid out at exactly the pixel size of the image.
 */
export function ShareCardButton({ isDisabled, ...content }: CardContent & { isDisabled?: boolean }) {
  const { shareSheet } = useServices();
  const showToast = useToast();
  const cardView = useRef<View>(null);
  const sizePx = CARD_SIZES_PX[content.format];
  const share = useAsyncAction(() =>
    shareSheet
      .shareViewImage(cardView.current!, sizePx)
      .catch(() => showToast("Couldn't share the picture. Try again.", 'error')),
  );
  const width = sizePx.width / PixelRatio.get();
  return (
    <>
      <View aria-hidden style={[styles.offScreen, { left: -2 * width }]}>
        <View ref={cardView} testID="exported-card" collapsable={false} style={{ width }}>
          {!isDisabled && <ShareCard {...content} width={width} />}
        </View>
      </View>
      <Button
        label="Share"
        icon={Share}
        isDisabled={isDisabled}
        isLoading={share.isPending}
        onPress={share.runAction}
      />
    </>
  );
}

const styles = StyleSheet.create({ offScreen: { position: 'absolute', bottom: 0, pointerEvents: 'none' } });
