import { fitTimestampToUnixMilliseconds } from 'fit-file-parser/raw';
import { RecordingError } from '@/logic/recording/RecordingError';
import { findTimerPauses, type Activity, type TimerEvent } from './activity';
import { createPlannedRouteError } from './fileErrors';
import { decodeFitMessages, decodeUnsigned, readUnsigned, toDegrees, type FitMessage } from './fitMessages';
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

/** Visits each field once: a game has thousands of records, and Hermes has no JIT. */
function readTrackPoint({ fields, littleEndian }: FitMessage, t: number): TrackPoint {
  let lat, lon, speedMps, distanceM, accuracyM, bpm;
  for (let index = 0; index < fields.length; index++) {
    const { fieldNumber, bytes } = fields[index];
    const value = decodeUnsigned(bytes, littleEndian);
    if (value === undefined) continue;
    if (fieldNumber === RECORD_FIELD.lat) lat = toDegrees(value);
    else if (fieldNumber === RECORD_FIELD.lon) lon = toDegrees(value);
    else if (fieldNumber === RECORD_FIELD.heartRate) bpm = value;
    else if (fieldNumber === RECORD_FIELD.enhancedSpeed) speedMps = value / SPEED_SCALE;
    else if (fieldNumber === RECORD_FIELD.speed) speedMps ??= value / SPEED_SCALE;
    else if (fieldNumber === RECORD_FIELD.distance) distanceM = value / DISTANCE_SCALE;
    else if (fieldNumber === RECORD_FIELD.gpsAccuracy) accuracyM = value;
  }
  return { t, lat, lon, speedMps, distanceM, accuracyM, bpm };
}

function readTrackPoints(messages: FitMessage[]): TrackPoint[] {
  const points: TrackPoint[] = [];
  for (const message of messages) {
    if (message.globalMessageNumber !== MESSAGE.record) continue;
    const t = toEpochMs(message.timestamp);
    if (t !== undefined) points.push(readTrackPoint(message, t));
  }
  return points;
}

function readTimerEvents(events: FitMessage[]): TimerEvent[] {
  return events.flatMap((event) => {
    const t = toEpochMs(event.timestamp);
    const eventType = readUnsigned(event, EVENT_FIELD.eventType) ?? -1;
    if (t === undefined || readUnsigned(event, EVENT_FIELD.event) !== TIMER_EVENT) return [];
    const isRunning = eventType === START_EVENT_TYPE;
    return isRunning || STOP_EVENT_TYPES.includes(eventType) ? [{ t, isRunning }] : [];
  });
}

/** Returns the start and the end of each session. A session's own timestamp is one or the other, by vendor. */
function readSessionBounds(sessions: FitMessage[]): TrackPoint[] {
  return sessions.flatMap((session) => {
    const startT = toEpochMs(readUnsigned(session, SESSION_FIELD.startTime));
    const elapsedMs = readUnsigned(session, SESSION_FIELD.totalElapsedTime);
    return startT && elapsedMs ? [{ t: startT }, { t: startT + elapsedMs }] : [];
  });
}

export function parseFit(bytes: Uint8Array): Activity {
  const messages = decodeFitMessages(bytes, Object.values(MESSAGE));
  const summaryMessages = messages.filter((message) => message.globalMessageNumber !== MESSAGE.record);
  const selectMessages = (number: number) =>
    summaryMessages.filter((message) => message.globalMessageNumber === number);

  const [fileId] = selectMessages(MESSAGE.fileId);
  const fileType = fileId && readUnsigned(fileId, FILE_ID_FIELD.type);
  if (fileType && PLAN_FILE_TYPES.includes(fileType)) {
    throw createPlannedRouteError(`file_id.type must be an activity, received ${fileType}`);
  }

  const sessions = selectMessages(MESSAGE.session);
  const points = readTrackPoints(messages);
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
      (total, session) => total + (readUnsigned(session, SESSION_FIELD.totalCalories) ?? 0),
      0,
    ),
    pauses: findTimerPauses(timerEvents, endT),
    ...splitTrackPoints(points),
  };
}
