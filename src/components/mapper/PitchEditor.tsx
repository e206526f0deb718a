import CloudOff from 'lucide-react-native/icons/cloud-off';
import CopyPlus from 'lucide-react-native/icons/copy-plus';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Scan from 'lucide-react-native/icons/scan';
import Trash from 'lucide-react-native/icons/trash';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Note } from '@/components/game/Note';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { DiscardChangesSheet } from '@/components/ui/DiscardChangesSheet';
import { playCommitHaptic } from '@/components/ui/haptics';
import { IconButton } from '@/components/ui/IconButton';
import { MenuSheet } from '@/components/ui/MenuSheet';
import { SAVE_FAILED_MESSAGE } from '@/components/ui/messages';
import { navigateBack } from '@/components/ui/navigateBack';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useLeaveGuard } from '@/hooks/mapper/useLeaveGuard';
import { type PitchSaveTarget, useSavePitch } from '@/hooks/mapper/useSavePitch';
import { useIsOnline, usePitchStore, useSessionStore } from '@/hooks/useAccount';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useToast } from '@/hooks/useToast';
import type { GameAnalysis } from '@/logic/analysis/analyzeRecording';
import { formatCount } from '@/logic/format/measurement';
import { findCoincidentPitch } from '@/logic/mapper/pitchDraft';
import { suggestPitchCorners } from '@/logic/pitch/fitFrame';
import { measurePitch } from '@/logic/pitch/pitchCorners';
import type { Session } from '@/logic/session/session';
import { radius, spacing, turfColors } from '@/theme/tokens';
import { createDraftStore, selectHasChanges } from './draftStore';
import { MapperFooter } from './MapperFooter';
import { MapperMap } from './MapperMap';

export function PitchEditor({ session, analysis }: { session: Session; analysis: GameAnalysis }) {
  const isOnline = useIsOnline();
  const showToast = useToast();
  const savedPitch = usePitchStore((state) => state.pitches.find(({ id }) => id === analysis.pitch?.id));
  const savePitch = useSavePitch(session, savedPitch);
  const removePitch = usePitchStore((state) => state.removePitch);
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

  const save = useAsyncAction(async (target: PitchSaveTarget) => {
    try {
      await savePitch(draftStore.getState().corners, target);
    } catch {
      return showToast(SAVE_FAILED_MESSAGE, 'error');
    }
    playCommitHaptic();
    leaveScreen('Pitch saved.');
  });

  function handleSave(): void {
    const { corners, rejectCorners } = draftStore.getState();
    if (!measurePitch(corners).isValid) rejectCorners();
    else if (savedPitch && sharedGamesText && !findCoincidentPitch([savedPitch], corners))
      setOpenSheet('scope');
    else void save.runAction('current');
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
        {!isOnline && <Note icon={CloudOff}>Offline: the map may be blank.</Note>}
        <View style={styles.map}>
          <MapperMap analysis={analysis} draftStore={draftStore} />
        </View>
      </View>
      <MapperFooter draftStore={draftStore} isSaving={save.isPending} onSave={handleSave} />
      {openSheet === 'scope' && (
        <MenuSheet
          title="Is this a different pitch?"
          items={[
            { label: 'Yes, save a new pitch', icon: CopyPlus, onPress: () => save.runAction('separate') },
            {
              label: `No, change it for ${sharedGamesText}`,
              icon: Scan,
              onPress: () => save.runAction('current'),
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
          getErrorMessage={() => SAVE_FAILED_MESSAGE}
          onConfirm={() => removePitch(savedPitch.id).then(() => leaveScreen('Pitch removed.'))}
          onClose={() => setOpenSheet(null)}
        />
      )}
      {leaveGuard.isLeaveBlocked && (
        <DiscardChangesSheet
          message="The new corners haven't been saved."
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
});
