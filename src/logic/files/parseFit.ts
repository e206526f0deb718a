import { fitTimestampToUnixMilliseconds } from 'fit-file-parser/raw';
import { RecordingError } from '@/logic/recording/RecordingError';
import { findTimerPauses, type Activity, type TimerEvent } from './activity';
import { createPlannedRouteError } from './fileErrors';
import { decodeFitMessages, readFitValues, toDegrees, type FitMessage } from './fitMessages';
import { getTimeRange, splitTrackPoints, type TrackPoint } from './trackPoints';

// Message numbers, field numbers and scales of the FIT profile.
const MESSAGE = { fileId: 0, session: 18, record: 20, event: 21 };
const FILE_ID_FIELD = { type: 0 };
const SESSION_FIELD = { startTime: 2, totalElapsedTime: 7, totalCalories: 11 };
const RECORD_FIELD = {
  lat: 0,
  lon: 1,
  heartRate: 3,
  distance: 5,
  speed: 6,
  gpsAccuracy: 31,
  enhancedSpeed: 73,
};
const EVENT_FIELD = { event: 0, eventType: 1 };
const PLAN_FILE_TYPES = [5, 6];
const TIMER_EVENT = 0;
const START_EVENT_TYPE = 0;
const STOP_EVENT_TYPES = [1, 4, 8, 9];
const DISTANCE_SCALE = 100;
const SPEED_SCALE = 1000;
/** A lower timestamp counts seconds since the device was switched on. */
const MIN_ABSOLUTE_TIMESTAMP = 0x10000000;

function toEpochMs(timestamp: number | undefined): number | undefined {
  return timestamp && timestamp >= MIN_ABSOLUTE_TIMESTAMP
    ? fitTimestampToUnixMilliseconds(timestamp)
    : undefined;
}

function readTrackPoints(records: FitMessage[]): TrackPoint[] {
  const points: TrackPoint[] = [];
  for (const record of records) {
    const { timestamp, byFieldNumber: values } = readFitValues(record);
    const t = toEpochMs(timestamp);
    if (t === undefined) continue;
    const speed = values[RECORD_FIELD.enhancedSpeed] ?? values[RECORD_FIELD.speed];
    const distance = values[RECORD_FIELD.distance];
    points.push({
      t,
      lat: toDegrees(values[RECORD_FIELD.lat]),
      lon: toDegrees(values[RECORD_FIELD.lon]),
      speedMps: speed && speed / SPEED_SCALE,
      distanceM: distance && distance / DISTANCE_SCALE,
      accuracyM: values[RECORD_FIELD.gpsAccuracy],
      bpm: values[RECORD_FIELD.heartRate],
    });
  }
  return points;
}

function readTimerEvents(events: FitMessage[]): TimerEvent[] {
  return events.flatMap((event) => {
    const { timestamp, byFieldNumber: values } = readFitValues(event);
    const t = toEpochMs(timestamp);
    const eventType = values[EVENT_FIELD.eventType] ?? -1;
    if (t === undefined || values[EVENT_FIELD.event] !== TIMER_EVENT) return [];
    const isRunning = eventType === START_EVENT_TYPE;
    return isRunning || STOP_EVENT_TYPES.includes(eventType) ? [{ t, isRunning }] : [];
  });
}

/** Returns the start and the end of each session. A session's own timestamp is one or the other, by vendor. */
function readSessionBounds(sessions: FitMessage[]): TrackPoint[] {
  return sessions.flatMap((session) => {
    const startT = toEpochMs(readFitValues(session).byFieldNumber[SESSION_FIELD.startTime]);
    const elapsedMs = readFitValues(session).byFieldNumber[SESSION_FIELD.totalElapsedTime];
    return startT && elapsedMs ? [{ t: startT }, { t: startT + elapsedMs }] : [];
  });
}

export function parseFit(bytes: Uint8Array): Activity {
  const messages = decodeFitMessages(bytes, Object.values(MESSAGE));
  const selectMessages = (number: number) =>
    messages.filter((message) => message.globalMessageNumber === number);

  const [fileId] = selectMessages(MESSAGE.fileId);
  const fileType = fileId && readFitValues(fileId).byFieldNumber[FILE_ID_FIELD.type];
  if (fileType && PLAN_FILE_TYPES.includes(fileType)) {
    throw createPlannedRouteError(`file_id.type must be an activity, received ${fileType}`);
  }

  const sessions = selectMessages(MESSAGE.session);
  const points = readTrackPoints(selectMessages(MESSAGE.record));
  const sessionBounds = readSessionBounds(sessions);
  if (points.length === 0 && sessionBounds.length === 0) {
    throw new RecordingError(
      'FIT must contain a session or a record with an absolute timestamp',
      'This FIT file has no recorded activity in it.',
    );
  }

  const timerEvents = readTimerEvents(selectMessages(MESSAGE.event));
  const range = getTimeRange(sessionBounds.length > 0 ? sessionBounds : points);
  // Some watches leave pauses out of the elapsed time, and others include the time until the game is saved.
  const lastEvent = timerEvents[timerEvents.length - 1];
  const lastSampleT = getTimeRange(points).endT;
  const isStoppedAtEnd = lastEvent && !lastEvent.isRunning;
  const endT = isStoppedAtEnd ? lastEvent.t : Math.max(range.endT, lastSampleT);
  return {
    startT: range.startT,
    endT,
    calories: sessions.reduce(
      (total, session) => total + (readFitValues(session).byFieldNumber[SESSION_FIELD.totalCalories] ?? 0),
      0,
    ),
    pauses: findTimerPauses(timerEvents, endT),
    ...splitTrackPoints(points),
  };
}
