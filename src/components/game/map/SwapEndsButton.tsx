import ArrowRight from 'lucide-react-native/icons/arrow-right';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { playCommitHaptic } from '@/components/ui/haptics';
import { SAVE_FAILED_MESSAGE } from '@/components/ui/messages';
import { Touchable } from '@/components/ui/Touchable';
import { useSessionStore } from '@/hooks/useAccount';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useToast } from '@/hooks/useToast';
import { swapPeriodEnds } from '@/logic/periods/editPeriods';
import type { Session } from '@/logic/session/session';
import { useTheme } from '@/theme/theme';
import { useMaxFontScale } from '@/theme/useMaxFontScale';

interface SwapEndsButtonProps {
  session: Session;
  /** Null swaps the ends of the full game. */
  periodIndex: number | null;
}

/** The legend's direction of attack. A forward starts at the far end, so the detected ends can be reversed. */
export function SwapEndsButton({ session, periodIndex }: SwapEndsButtonProps) {
  const { colors } = useTheme();
  const maxFontScale = useMaxFontScale('label');
  const editSession = useSessionStore((state) => state.editSession);
  const showToast = useToast();
  const swapEnds = useAsyncAction(async () => {
    try {
      await editSession(session.id, { periods: swapPeriodEnds(session.stats.periods, periodIndex) });
      playCommitHaptic();
      showToast(periodIndex === null ? 'Ends swapped.' : 'Ends swapped for this half.');
    } catch {
      showToast(SAVE_FAILED_MESSAGE, 'error');
    }
  });
  return (
    <Touchable
      label="Attacking to the right. Swap ends"
      disabled={swapEnds.isPending}
      onPress={() => swapEnds.runAction()}
      style={styles.button}
    >
      <AppText variant="caption" color="textSecondary" maxFontSizeMultiplier={maxFontScale}>
        Attacking
      </AppText>
      <ArrowRight size={14} color={colors.textSecondary} />
      <AppText variant="labelStrong" color="accent" maxFontSizeMultiplier={maxFontScale}>
        Swap
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // The target extends into the gaps around the legend.
  button: { flexDirection: 'row', alignItems: 'center', gap: 5, marginVertical: -8 },
});
