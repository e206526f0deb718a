import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Button } from '@/components/ui/Button';
import { ScreenFooter } from '@/components/ui/Screen';
import { spacing } from '@/theme/tokens';
import type { DraftStore } from './draftStore';
import { NudgeControls } from './NudgeControls';
import { PitchSize } from './PitchSize';
import { RejectionNotice } from './RejectionNotice';

interface MapperFooterProps {
  draftStore: DraftStore;
  isSaving: boolean;
  onSave(): void;
}

/** The controls below the map. After a refused save, a notice replaces them until it is dismissed or a corner moves. */
export function MapperFooter({ draftStore, isSaving, onSave }: MapperFooterProps) {
  const isRejected = useStore(draftStore, (state) => state.isRejected);
  return (
    <ScreenFooter>
      <View>
        <View aria-hidden={isRejected} style={[styles.controls, isRejected && styles.hidden]}>
          <NudgeControls draftStore={draftStore} />
          <View style={styles.saveRow}>
            <PitchSize draftStore={draftStore} />
            <Button label="Save" isLoading={isSaving} onPress={onSave} style={styles.saveButton} />
          </View>
        </View>
        {isRejected && <RejectionNotice draftStore={draftStore} />}
      </View>
    </ScreenFooter>
  );
}

const styles = StyleSheet.create({
  controls: { gap: 12 },
  hidden: { opacity: 0, pointerEvents: 'none' },
  saveRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  saveButton: { flex: 1 },
});
