import type { LatLon } from '@/logic/geo/latLon';
import type { TimeRange } from './timeRange';

export const MAX_RECORDING_DURATION_MS = 6 * 60 * 60 * 1000;
export const MAX_RECORDING_SIZE_BYTES = 25 * 1024 * 1024;

export type RecordingSource = 'watch' | 'health' | 'file';

export interface LocationSample extends LatLon {
  /** Milliseconds since `startedAt`. */
  t: number;
  speedMps?: number;
  accuracyM?: number;
  /** The device's cumulative distance. */
  distanceM?: number;
}

export interface HeartRateSample {
  /** Milliseconds since `startedAt`. */
  t: number;
  bpm: number;
}

/** The one format that the watch, Health import and file import produce. */
export interface Recording {
  version: 1;
  /** A lower-case UUID that becomes the session id. */
  id: string;
  startedAt: string;
  endedAt: string;
  timeZone: string;
  calories?: number;
  pauses: TimeRange[];
  locations: LocationSample[];
  heartRates: HeartRateSample[];
}
