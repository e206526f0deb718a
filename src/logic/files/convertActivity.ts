import { parseRecording } from '@/logic/recording/parseRecording';
import type { Recording } from '@/logic/recording/recording';
import type { Activity } from './activity';

/** `timeZone` applies when the activity names none. Throws a `RecordingError` for an activity past a limit. */
export function convertActivity(
  activity: Activity,
  { id, timeZone, source }: { id: string; timeZone: string; source: 'file' | 'health' },
): Recording {
  const { startT, endT } = activity;
  // Some exporters write 0 throughout for a value that they do not measure.
  const hasSpeed = activity.locations.some((location) => location.speedMps);
  const hasDistance = activity.locations.some((location) => location.distanceM);
  return parseRecording(
    {
      version: 1,
      id,
      startedAt: new Date(startT).toISOString(),
      endedAt: new Date(endT).toISOString(),
      timeZone: activity.timeZone ?? timeZone,
      calories: activity.calories,
      pauses: activity.pauses.map((pause) => ({
        startT: pause.startT - startT,
        endT: pause.endT - startT,
      })),
      locations: activity.locations.map(({ t, lat, lon, speedMps, accuracyM, distanceM }) => ({
        t: t - startT,
        lat,
        lon,
        speedMps: hasSpeed ? speedMps : undefined,
        accuracyM,
        distanceM: hasDistance ? distanceM : undefined,
      })),
      heartRates: activity.heartRates.map(({ t, bpm }) => ({ t: t - startT, bpm })),
    },
    source,
  );
}
