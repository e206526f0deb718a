import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Trash from 'lucide-react-native/icons/trash';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { OfflineBanner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { DiscardChangesSheet } from '@/components/ui/DiscardChangesSheet';
import { playCommitHaptic } from '@/components/ui/haptics';
import { IconButton } from '@/components/ui/IconButton';
import { SAVE_FAILED_MESSAGE } from '@/components/ui/messages';
import { navigateBack } from '@/components/ui/navigateBack';
import { ScreenFooter } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useLeaveGuard } from '@/hooks/mapper/useLeaveGuard';
import { usePitchStore, useSessionStore } from '@/hooks/useAccount';
import { useServices } from '@/hooks/useApp';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useToast } from '@/hooks/useToast';
import type { GameAnalysis } from '@/logic/analysis/analyzeRecording';
import { formatCount } from '@/logic/format/measurement';
import { createMappedPitch, findCoincidentPitch } from '@/logic/mapper/pitchDraft';
import { suggestPitchCorners } from '@/logic/pitch/fitFrame';
import { measurePitch } from '@/logic/pitch/pitchCorners';
import type { Session } from '@/logic/session/session';
import { radius, spacing, turfColors } from '@/theme/tokens';
import { createDraftStore, selectHasChanges } from './draftStore';
import { MapperMap } from './MapperMap';
import { NudgeControls } from './NudgeControls';
import { PitchSize, RejectionNotice } from './PitchSize';

export function PitchEditor({ session, analysis }: { session: Session; analysis: GameAnalysis }) {
  const { createId } = useServices();
  const showToast = useToast();
  const { pitches, savePitch, removePitch } = usePitchStore((state) => state);
  const savedPitch = pitches.find(({ id }) => id === analysis.pitch?.id);
  const gameCount = useSessionStore(
    (state) => state.sessions.filter(({ stats }) => stats.pitchId === savedPitch?.id).length,
  );
  const [draftStore] = useState(() => createDraftStore(savedPitch?.corners ?? suggestPitchCorners(analysis)));
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);
  const hasChanges = useStore(draftStore, selectHasChanges);
  const leaveGuard = useLeaveGuard(hasChanges);
  const sharedGamesText = gameCount > 1 ? formatCount(gameCount, 'game') : null;

  // A pitch can arrive from another phone while the editor is open. Save must not replace it with the suggestion.
  useEffect(() => {
    if (savedPitch) draftStore.getState().setInitialCorners(savedPitch.corners);
  }, [draftStore, savedPitch]);

  function leaveScreen(message: string): void {
    showToast(message);
    leaveGuard.allowLeave();
    navigateBack();
  }

  const save = useAsyncAction(async () => {
    const { corners, rejectCorners } = draftStore.getState();
    const measurement = measurePitch(corners);
    if (!measurement.isValid) return rejectCorners();
    const existingPitch = savedPitch ?? findCoincidentPitch(pitches, corners);
    try {
      await savePitch(createMappedPitch(measurement, session, existingPitch, createId));
    } catch {
      return showToast(SAVE_FAILED_MESSAGE, 'error');
    }
    playCommitHaptic();
    leaveScreen('Pitch saved for all your games on it.');
  });

  return (
    <>
      <ScreenHeader
        title={savedPitch ? 'Edit pitch' : 'Map pitch'}
        subtitle={sharedGamesText ? `Used by ${sharedGamesText}` : 'Put a ring on each corner'}
        actions={
          <>
            <IconButton
              icon={RotateCcw}
              label="Undo changes"
              isDisabled={!hasChanges}
              onPress={draftStore.getState().resetCorners}
            />
            {savedPitch && (
              <IconButton icon={Trash} label="Remove pitch" onPress={() => setIsConfirmingRemoval(true)} />
            )}
          </>
        }
      />
      <View style={styles.content}>
        <OfflineBanner message="The satellite picture may not load offline. You can still save." />
        <View style={styles.map}>
          <MapperMap analysis={analysis} draftStore={draftStore} />
          <RejectionNotice draftStore={draftStore} />
        </View>
      </View>
      <ScreenFooter>
        <NudgeControls draftStore={draftStore} />
        <View style={styles.saveRow}>
          <PitchSize draftStore={draftStore} />
          <Button label="Save" isLoading={save.isPending} onPress={save.run} style={styles.saveButton} />
        </View>
      </ScreenFooter>
      {isConfirmingRemoval && savedPitch && (
        <ConfirmSheet
          title="Remove this pitch?"
          message={`${sharedGamesText ?? 'This game'} will lose the pitch lines and distance by zone. No game is deleted.`}
          confirmLabel="Remove"
          isDestructive
          onConfirm={() => removePitch(savedPitch.id).then(() => leaveScreen('Pitch removed.'))}
          onClose={() => setIsConfirmingRemoval(false)}
        />
      )}
      {leaveGuard.isLeaveBlocked && (
        <DiscardChangesSheet
          message="The corners that you moved haven't been saved."
          onDiscard={leaveGuard.confirmLeave}
          onKeepEditing={leaveGuard.cancelLeave}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, gap: spacing.sm, paddingHorizontal: spacing.md, paddingTop: spacing.sm },
  map: { flex: 1, overflow: 'hidden', borderRadius: radius.picture, backgroundColor: turfColors.turf },
  saveRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, marginTop: spacing.sm },
  saveButton: { flex: 1 },
});
