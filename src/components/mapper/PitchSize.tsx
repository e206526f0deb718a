import { View } from 'react-native';
import { useStore } from 'zustand';
import { AppText } from '@/components/ui/AppText';
import { FieldError } from '@/components/ui/FieldError';
import { Stat } from '@/components/ui/Stat';
import { useUnits } from '@/hooks/useAccount';
import { describeRejection, formatSide } from '@/logic/mapper/sizeText';
import {
  INVALID_CORNERS_MESSAGE,
  measurePitch,
  PITCH_LENGTH_RANGE_M,
  PITCH_WIDTH_RANGE_M,
} from '@/logic/pitch/pitchCorners';
import { createStylesHook } from '@/theme/theme';
import { radius, spacing } from '@/theme/tokens';
import { type DraftStore, selectVisibleCorners } from './draftStore';

/** The length and width, which follow a drag. */
export function PitchSize({ draftStore }: { draftStore: DraftStore }) {
  const styles = useStyles();
  const units = useUnits();
  const { lengthM, widthM, isValid } = measurePitch(useStore(draftStore, selectVisibleCorners));
  const color = isValid ? 'textPrimary' : 'negative';
  return (
    <View aria-live="polite" style={styles.sizes}>
      <Stat
        label="Length"
        color={color}
        style={styles.size}
        {...formatSide(lengthM, PITCH_LENGTH_RANGE_M, units)}
      />
      <Stat
        label="Width"
        color={color}
        style={styles.size}
        {...formatSide(widthM, PITCH_WIDTH_RANGE_M, units)}
      />
    </View>
  );
}

/** Says why a save was refused. It lies over the map, because resizing the map would move the handles. */
export function RejectionNotice({ draftStore }: { draftStore: DraftStore }) {
  const styles = useStyles();
  const units = useUnits();
  const rejectedCorners = useStore(draftStore, (state) => (state.isRejected ? state.corners : null));
  if (!rejectedCorners) return null;
  return (
    <View style={styles.notice}>
      <FieldError message={INVALID_CORNERS_MESSAGE} />
      <AppText variant="caption">{describeRejection(measurePitch(rejectedCorners), units)}</AppText>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  sizes: { flexDirection: 'row', gap: spacing.sm },
  size: { minWidth: 64 },
  notice: {
    margin: spacing.sm,
    gap: 2,
    paddingHorizontal: 12,
    paddingVertical: spacing.sm,
    borderRadius: radius.picture,
    borderWidth: 1,
    borderColor: colors.negative,
    backgroundColor: colors.surface,
    pointerEvents: 'none',
  },
}));
