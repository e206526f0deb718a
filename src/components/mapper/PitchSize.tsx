import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Stat } from '@/components/ui/Stat';
import { useUnits } from '@/hooks/useAccount';
import { formatSide } from '@/logic/mapper/sizeText';
import { measurePitch, PITCH_LENGTH_RANGE_M, PITCH_WIDTH_RANGE_M } from '@/logic/pitch/pitchCorners';
import { spacing } from '@/theme/tokens';
import { type DraftStore, selectVisibleCorners } from './draftStore';

/** The length and width, which follow a drag. */
export function PitchSize({ draftStore }: { draftStore: DraftStore }) {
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

const styles = StyleSheet.create({
  sizes: { flexDirection: 'row', gap: spacing.sm },
  size: { minWidth: 64 },
});
