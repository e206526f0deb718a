import { TZDate } from '@date-fns/tz';
import { format, isValid } from 'date-fns';
import { computeTrackTotals } from '@/logic/analysis/trackTotals';
import type { RankedValues } from '@/logic/ranking/ranking';
import type { Recording } from '@/logic/recording/recording';
import type { TimeRange } from '@/logic/recording/timeRange';
import { getTrimmedRange } from '@/logic/recording/timeRanges';

/** Rules cannot check the name of a time zone, so an unknown one is read as UTC. */
function getMonthInTimeZone(epochMs: number, timeZone: string): string {
  const date = new TZDate(epochMs, timeZone);
  return format(isValid(date) ? date : new TZDate(epochMs, 'UTC'), 'yyyy-MM');
}

export function computeRankedValues(
  recording: Recording,
  trim: TimeRange | null,
  timeZone: string,
): RankedValues {
  const startedAtMs = Date.parse(recording.startedAt);
  const { startT, endT } = getTrimmedRange(recording, trim);
  return {
    month: getMonthInTimeZone(startedAtMs, timeZone),
    startMs: startedAtMs + startT,
    endMs: startedAtMs + endT,
    ...computeTrackTotals(recording, trim),
  };
}
