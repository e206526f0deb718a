import { differenceInSeconds } from 'date-fns';
import Watch from 'lucide-react-native/icons/watch';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Touchable } from '@/components/ui/Touchable';
import { useFeatureStore, useSessionStore } from '@/hooks/useAccount';
import { joinDetails, preventLineBreaks } from '@/logic/format/details';
import { formatDuration, formatRelativeGameDate } from '@/logic/format/time';
import { findOverlappingSession } from '@/logic/session/findOverlappingSession';
import type { HealthWorkout } from '@/services/health/healthSource';
import { createHealthListStore } from '@/store/imports/createHealthListStore';
import { createHealthScanStore } from '@/store/imports/createHealthScanStore';
import type { ImportResult } from '@/store/imports/importResult';
import { useMaxFontScale } from '@/theme/useMaxFontScale';
import { ImportRow } from './ImportRow';

export function HealthWorkoutRow({ workout, onImport }: { workout: HealthWorkout; onImport(): void }) {
  const session = useSessionStore((state) => findOverlappingSession(state.sessions, workout));
  const isAwaitingImport = useFeatureStore(createHealthScanStore, (state) =>
    state.pendingWorkoutIds.includes(workout.id),
  );
  const latestResult = useFeatureStore(
    createHealthListStore,
    (state) => state.resultsByWorkoutId[workout.id],
  );
  const importingWorkoutId = useFeatureStore(createHealthListStore, (state) => state.importingWorkoutId);
  const result: ImportResult | undefined = session
    ? { status: session.id === workout.id ? 'added' : 'overlapping', sessionId: session.id }
    : latestResult;
  const maxFontScale = useMaxFontScale('label');
  const title = formatRelativeGameDate(workout.startedAt);
  const duration = formatDuration(differenceInSeconds(workout.endedAt, workout.startedAt));
  // A workout that was skipped for an overlap can be added once the other game is deleted.
  const canImport = !result || result.status === 'failed' || result.status === 'overlapping';
  const actionLabel = result?.status === 'failed' ? 'Retry' : 'Add';

  return (
    <ImportRow
      title={title}
      result={result}
      pendingStatus={{
        icon: Watch,
        description: joinDetails([
          isAwaitingImport && 'Waiting',
          preventLineBreaks(duration),
          workout.sourceName,
        ]),
      }}
      isImporting={importingWorkoutId === workout.id}
      action={
        canImport && (
          <Touchable
            label={`${actionLabel} ${title}`}
            disabled={importingWorkoutId !== null}
            onPress={onImport}
            style={styles.action}
          >
            <AppText variant="bodyStrong" color="accent" maxFontSizeMultiplier={maxFontScale}>
              {actionLabel}
            </AppText>
          </Touchable>
        )
      }
    />
  );
}

const styles = StyleSheet.create({ action: { alignItems: 'flex-end', justifyContent: 'center' } });
