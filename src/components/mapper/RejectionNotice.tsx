import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { AppText } from '@/components/ui/AppText';
import { FieldError } from '@/components/ui/FieldError';
import { IconButton } from '@/components/ui/IconButton';
import { useUnits } from '@/hooks/useAccount';
import { describeRejection } from '@/logic/mapper/sizeText';
import { INVALID_CORNERS_MESSAGE, measurePitch } from '@/logic/pitch/pitchCorners';
import { createStylesHook } from '@/theme/theme';
import { radius, spacing } from '@/theme/tokens';
import { useMaxFontScale } from '@/theme/useMaxFontScale';
import type { DraftStore } from './draftStore';

/** Says why a save was refused. It overlays its parent, because resizing the map would move the handles. */
export function RejectionNotice({ draftStore }: { draftStore: DraftStore }) {
  const styles = useStyles();
  const units = useUnits();
  const maxFontScale = useMaxFontScale('label');
  const corners = useStore(draftStore, (state) => state.corners);
  return (
    <View testID="rejection-notice" style={styles.notice}>
      <View style={styles.titleRow}>
        <View style={styles.title}>
          <FieldError message={INVALID_CORNERS_MESSAGE} />
        </View>
        <IconButton
          icon={X}
          label="Dismiss"
          color="textSecondary"
          onPress={draftStore.getState().dismissRejection}
        />
      </View>
      <AppText variant="caption" maxFontSizeMultiplier={maxFontScale}>
        {describeRejection(measurePitch(corners), units)}
      </AppText>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  notice: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    minHeight: '100%',
    justifyContent: 'center',
    paddingHorizontal: 12,
    paddingBottom: spacing.sm,
    borderRadius: radius.button,
    borderWidth: 1,
    borderColor: colors.negative,
    backgroundColor: colors.surface,
  },
  titleRow: { flexDirection: 'row', alignItems: 'center', marginRight: -12 },
  title: { flex: 1, paddingVertical: spacing.xs },
}));
