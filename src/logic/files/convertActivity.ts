import { parseRecording } from '@/logic/recording/parseRecording';
import type { LocationSample, Recording } from '@/logic/recording/recording';
import type { Activity } from './activity';

/** A cumulative distance decreases only when it restarts at a lap. */
const MAX_DISTANCE_DECREASE_RATIO = 0.1;

/** False when the distance is 0 throughout, or is the length of each step, as some exporters write it. */
function hasCumulativeDistance(locations: LocationSample[]): boolean {
  let increaseCount = 0;
  let decreaseCount = 0;
  let previousM = 0;
  for (let index = 0; index < locations.length; index++) {
    const distanceM = locations[index].distanceM ?? previousM;
    if (distanceM > previousM) increaseCount++;
    else if (distanceM < previousM) decreaseCount++;
    previousM = distanceM;
  }
  return decreaseCount < increaseCount * MAX_DISTANCE_DECREASE_RATIO;
}

/** `timeZone` applies when the activity names none. Throws a `RecordingError` for an activity past a limit. */
export function convertActivity(
  activity: Activity,
  { id, timeZone, source }: { id: string; timeZone: string; source: 'file' | 'health' },
): Recording {
  const { startT, endT } = activity;
  // Some exporters write 0 throughout for a value that they do not measure.
  const hasSpeed = activity.locations.some((location) => location.speedMps);
  const hasDistance = hasCumulativeDistance(activity.locations);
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
