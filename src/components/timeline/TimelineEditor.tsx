import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { usePitchStore, useUnits } from '@/hooks/useAccount';
import { analyzeRecording } from '@/logic/analysis/analyzeRecording';
import { joinDetails } from '@/logic/format/details';
import { formatDistance, joinMeasurement } from '@/logic/format/measurement';
import { formatDuration } from '@/logic/format/time';
import { replaceBreak, swapPeriodEnds } from '@/logic/periods/editPeriods';
import type { Recording } from '@/logic/recording/recording';
import { getRecordingRange } from '@/logic/recording/timeRanges';
import { computeActivityLevels } from '@/logic/timeline/activityLevels';
import {
  type Boundary,
  createDefaultBreak,
  getBoundaries,
  moveBoundary,
  type TimelineEdits,
} from '@/logic/timeline/timeline';
import { MIN_TARGET_SIZE, spacing } from '@/theme/tokens';
import { useMaxFontScale } from '@/theme/useMaxFontScale';
import { ActivityGraph } from './ActivityGraph';
import { BoundarySteppers } from './BoundarySteppers';
import { InlineButton } from './InlineButton';
import { PeriodPreviews } from './PeriodPreviews';

interface TimelineEditorProps {
  recording: Recording;
  edits: TimelineEdits;
  previewsEachHalf: boolean;
  onChange(changes: Partial<TimelineEdits>): void;
}

/** The game is analysed again when a handle is released, not while it moves. */
export function TimelineEditor({
  recording,
  edits: { trim, periods },
  previewsEachHalf,
  onChange,
}: TimelineEditorProps) {
  const units = useUnits();
  const maxFontScale = useMaxFontScale('label');
  const pitches = usePitchStore((state) => state.pitches);
  const analysis = useMemo(
    () => analyzeRecording(recording, { trim, periods, pitches }),
    [recording, trim, periods, pitches],
  );
  const [activity] = useState(() => computeActivityLevels(trim ? analyzeRecording(recording) : analysis));
  const [draggedBoundary, setDraggedBoundary] = useState<Boundary | null>(null);

  const { stats } = analysis;
  const recordingEndT = getRecordingRange(recording).endT;
  const boundaries = getBoundaries(analysis, recordingEndT).map((boundary) =>
    boundary.name === draggedBoundary?.name ? draggedBoundary : boundary,
  );
  const hasBreak = analysis.periods.length > 1;
  const newBreak = hasBreak ? null : createDefaultBreak(analysis.range);
  const hasGps = stats.centroid !== null;
  const summary = joinDetails([
    formatDuration(stats.durationSec),
    hasGps && joinMeasurement(formatDistance(stats.distanceM, units)),
  ]);

  function commitBoundary({ name, t }: Boundary): void {
    onChange(moveBoundary(analysis, recordingEndT, name, t));
  }

  return (
    <>
      <AppText variant="label" color="textSecondary">
        Drag the handles to leave out the warm-up or the way home. You can always undo it.
      </AppText>
      <ActivityGraph
        activity={activity}
        recordingEndT={recordingEndT}
        boundaries={boundaries}
        onDrag={setDraggedBoundary}
        onDrop={commitBoundary}
      />
      <View style={styles.summaryRow}>
        <AppText variant="figureSmall" aria-live="polite" maxFontSizeMultiplier={maxFontScale}>
          {summary}
        </AppText>
        {(hasBreak || newBreak) && (
          <InlineButton
            text={hasBreak ? 'Remove break' : 'Add break'}
            onPress={() => onChange({ periods: replaceBreak(analysis, newBreak) })}
          />
        )}
      </View>
      <BoundarySteppers boundaries={boundaries} onChange={commitBoundary} />
      {analysis.pitch && (
        <PeriodPreviews
          analysis={analysis}
          previewsEachHalf={previewsEachHalf}
          onSwapEnds={(periodIndex) => onChange({ periods: swapPeriodEnds(analysis.periods, periodIndex) })}
        />
      )}
      {hasGps && !analysis.pitch && (
        <AppText variant="label" color="textSecondary">
          Map the pitch to choose which end you attacked.
        </AppText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  summaryRow: {
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    marginVertical: -spacing.sm,
  },
});
