import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AnalysisFallback } from '@/components/game/AnalysisFallback';
import { Button } from '@/components/ui/Button';
import { FieldError } from '@/components/ui/FieldError';
import { FormSheet } from '@/components/ui/FormSheet';
import { playCommitHaptic } from '@/components/ui/haptics';
import { SAVE_FAILED_MESSAGE } from '@/components/ui/messages';
import { useGameAnalysis } from '@/hooks/game/useGameAnalysis';
import { useHasSessionAccess } from '@/hooks/useAccess';
import { useSessionStore } from '@/hooks/useAccount';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useToast } from '@/hooks/useToast';
import type { Session } from '@/logic/session/session';
import { areEditsEqual, AUTOMATIC_EDITS, type TimelineEdits } from '@/logic/timeline/timeline';
import { TimelineEditor } from './TimelineEditor';

const SKELETON_HEIGHTS = [38, 116, 112, 50];

/** Edits the trim, the break and the ends of a game. Nothing is stored until Save. */
export function TimelineSheet({ session, onClose }: { session: Session; onClose(): void }) {
  const analysisState = useGameAnalysis(session);
  const editSession = useSessionStore((state) => state.editSession);
  const hasAccess = useHasSessionAccess(session);
  const showToast = useToast();
  const [draftEdits, setDraftEdits] = useState<TimelineEdits | null>(null);
  const edits = draftEdits ?? { trim: session.trim, periods: session.periods };
  const hasChanges = !areEditsEqual(edits, session);

  const save = useAsyncAction(async () => {
    await editSession(session.id, edits);
    playCommitHaptic();
    showToast('Saved. Your stats are up to date.');
    onClose();
  });

  const footer = analysisState.status === 'ready' && (
    <View style={styles.footer}>
      <FieldError message={save.error ? SAVE_FAILED_MESSAGE : null} />
      <Button label="Save" isDisabled={!hasChanges} isLoading={save.isPending} onPress={save.runAction} />
    </View>
  );
  return (
    <FormSheet
      title="Trim and halves"
      hasChanges={hasChanges}
      discardMessage="Your changes to this game haven't been saved."
      footer={footer}
      onClose={onClose}
    >
      <AnalysisFallback state={analysisState} skeletonHeights={SKELETON_HEIGHTS} />
      {analysisState.status === 'ready' && (
        <>
          <TimelineEditor
            recording={analysisState.recording}
            edits={edits}
            previewsEachHalf={hasAccess}
            onChange={(changes) => setDraftEdits({ ...edits, ...changes })}
          />
          <Button
            label="Reset to automatic"
            variant="plain"
            isDisabled={areEditsEqual(edits, AUTOMATIC_EDITS)}
            onPress={() => setDraftEdits(AUTOMATIC_EDITS)}
          />
        </>
      )}
    </FormSheet>
  );
}

const styles = StyleSheet.create({ footer: { gap: 12 } });
