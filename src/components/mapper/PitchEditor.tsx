import CopyPlus from 'lucide-react-native/icons/copy-plus';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Scan from 'lucide-react-native/icons/scan';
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
import { MenuSheet } from '@/components/ui/MenuSheet';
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
import { createMappedPitch, findCoincidentPitch, removeMappedSession } from '@/logic/mapper/pitchDraft';
import { suggestPitchCorners } from '@/logic/pitch/fitFrame';
import type { Pitch } from '@/logic/pitch/pitch';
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
  const [openSheet, setOpenSheet] = useState<'removal' | 'scope' | null>(null);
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

  /** `changedPitch` gets the corners. Without it they are a pitch of their own, which replaces `savedPitch` for this game. */
  const save = useAsyncAction(async (changedPitch: Pitch | undefined) => {
    const { corners } = draftStore.getState();
    const existingPitch = changedPitch ?? findCoincidentPitch(pitches, corners);
    try {
      await savePitch(createMappedPitch(measurePitch(corners), session, existingPitch, createId));
      if (!changedPitch && savedPitch?.mappedSessionIds.includes(session.id)) {
        await savePitch(removeMappedSession(savedPitch, session.id));
      }
    } catch {
      return showToast(SAVE_FAILED_MESSAGE, 'error');
    }
    playCommitHaptic();
    leaveScreen('Pitch saved for all your games on it.');
  });

  function handleSave(): void {
    const { corners, rejectCorners } = draftStore.getState();
    if (!measurePitch(corners).isValid) rejectCorners();
    else if (savedPitch && sharedGamesText && !findCoincidentPitch([savedPitch], corners))
      setOpenSheet('scope');
    else void save.runAction(savedPitch);
  }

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
              <IconButton icon={Trash} label="Remove pitch" onPress={() => setOpenSheet('removal')} />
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
          <Button label="Save" isLoading={save.isPending} onPress={handleSave} style={styles.saveButton} />
        </View>
      </ScreenFooter>
      {openSheet === 'scope' && (
        <MenuSheet
          title="Is this a different pitch?"
          items={[
            { label: 'Save as a different pitch', icon: CopyPlus, onPress: () => save.runAction(undefined) },
            {
              label: `Change it for ${sharedGamesText}`,
              icon: Scan,
              onPress: () => save.runAction(savedPitch),
            },
          ]}
          onClose={() => setOpenSheet(null)}
        />
      )}
      {openSheet === 'removal' && savedPitch && (
        <ConfirmSheet
          title="Remove this pitch?"
          message={`${sharedGamesText ?? 'This game'} will lose the pitch lines and distance by zone. No game is deleted.`}
          confirmLabel="Remove"
          isDestructive
          onConfirm={() => removePitch(savedPitch.id).then(() => leaveScreen('Pitch removed.'))}
          onClose={() => setOpenSheet(null)}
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
