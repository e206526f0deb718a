import type { HeartRateSample, LocationSample } from '@/logic/recording/recording';
import type { TimeRange } from '@/logic/recording/timeRange';

/** A workout as a file or a health store holds it. Every time, including each `t`, is in epoch milliseconds. */
export interface Activity {
  startT: number;
  endT: number;
  timeZone?: string;
  calories?: number;
  pauses: TimeRange[];
  locations: LocationSample[];
  heartRates: HeartRateSample[];
}

export interface TimerEvent {
  t: number;
  isRunning: boolean;
}

/** Returns the intervals in which the timer was stopped. A stop with no later start lasts until `endT`. */
export function findTimerPauses(events: TimerEvent[], endT: number): TimeRange[] {
  const pauses: TimeRange[] = [];
  let stopT: number | undefined;
  for (const { t, isRunning } of [...events].sort((first, second) => first.t - second.t)) {
    if (!isRunning) stopT ??= t;
    else if (stopT !== undefined) {
      pauses.push({ startT: stopT, endT: t });
      stopT = undefined;
    }
  }
  if (stopT !== undefined) pauses.push({ startT: stopT, endT });
  return pauses.filter((pause) => pause.endT > pause.startT);
}
