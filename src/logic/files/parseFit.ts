import type { HeartRateSample } from '@/logic/recording/recording';
import { RecordingError } from '@/logic/recording/RecordingError';
import { mergeRanges } from '@/logic/recording/timeRanges';
import { findTimerPauses, type Activity, type TimerEvent } from './activity';
import { createPlannedRouteError } from './fileErrors';
import { readStrapHeartRates } from './fitHeartRates';
import {
  decodeFitMessages,
  decodeUnsigned,
  FIT_MESSAGE,
  readUnsigned,
  toDegrees,
  toEpochMs,
  type FitMessage,
} from './fitMessages';
import { getTimeRange, splitTrackPoints, type TrackPoint } from './trackPoints';

// Field numbers and scales of the FIT profile.
const FILE_ID_FIELD = { type: 0 };
const SESSION_FIELD = { startTime: 2, totalElapsedTime: 7, totalCalories: 11 };
const RECORD_KEYS_BY_FIELD_NUMBER: Record<number, string | undefined> = {
  0: 'lat',
  1: 'lon',
  3: 'heartRate',
  5: 'distance',
  6: 'speed',
  31: 'gpsAccuracy',
  73: 'enhancedSpeed',
};
const EVENT_FIELD = { event: 0, eventType: 1 };
const PLAN_FILE_TYPES = [5, 6];
const TIMER_EVENT = 0;
const START_EVENT_TYPE = 0;
const STOP_EVENT_TYPES = [1, 4, 8, 9];
const DISTANCE_SCALE = 100;
const SPEED_SCALE = 1000;
const MAX_STRAP_GAP_MS = 60_000;

/** Visits each field once: a game has thousands of records, and Hermes has no JIT. */
function readTrackPoint({ fields, littleEndian }: FitMessage, t: number): TrackPoint {
  let lat, lon, speedMps, distanceM, accuracyM, bpm;
  for (let index = 0; index < fields.length; index++) {
    const { fieldNumber, bytes } = fields[index];
    const key = RECORD_KEYS_BY_FIELD_NUMBER[fieldNumber];
    if (key === undefined) continue;
    const value = decodeUnsigned(bytes, littleEndian);
    if (value === undefined) continue;
    if (key === 'lat') lat = toDegrees(value);
    else if (key === 'lon') lon = toDegrees(value);
    else if (key === 'heartRate') bpm = value;
    else if (key === 'enhancedSpeed') speedMps = value / SPEED_SCALE;
    else if (key === 'speed') speedMps ??= value / SPEED_SCALE;
    else if (key === 'distance') distanceM = value / DISTANCE_SCALE;
    else accuracyM = value;
  }
  return { t, lat, lon, speedMps, distanceM, accuracyM, bpm };
}

function partitionMessages(messages: FitMessage[]): { points: TrackPoint[]; otherMessages: FitMessage[] } {
  const points: TrackPoint[] = [];
  const otherMessages: FitMessage[] = [];
  for (let index = 0; index < messages.length; index++) {
    const message = messages[index];
    if (message.globalMessageNumber === FIT_MESSAGE.record) {
      const t = toEpochMs(message.timestamp);
      if (t !== undefined) points.push(readTrackPoint(message, t));
    } else otherMessages.push(message);
  }
  return { points, otherMessages };
}

/** A chest strap is more accurate than the wrist, so its samples replace the watch's while it has any. */
function mergeHeartRates(
  watchSamples: HeartRateSample[],
  strapSamples: HeartRateSample[],
): HeartRateSample[] {
  if (strapSamples.length === 0) return watchSamples;
  const strapRanges = mergeRanges(
    strapSamples.map(({ t }) => ({ startT: t, endT: t })),
    MAX_STRAP_GAP_MS,
  );
  const isOutsideStrapRanges = ({ t }: HeartRateSample) =>
    strapRanges.every(({ startT, endT }) => t < startT || t > endT);
  return [...watchSamples.filter(isOutsideStrapRanges), ...strapSamples];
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
  const { points, otherMessages } = partitionMessages(decodeFitMessages(bytes));
  const selectMessages = (number: number) =>
    otherMessages.filter((message) => message.globalMessageNumber === number);

  const [fileId] = selectMessages(FIT_MESSAGE.fileId);
  const fileType = fileId && readUnsigned(fileId, FILE_ID_FIELD.type);
  if (fileType && PLAN_FILE_TYPES.includes(fileType)) {
    throw createPlannedRouteError(`file_id.type must be an activity, received ${fileType}`);
  }

  const sessions = selectMessages(FIT_MESSAGE.session);
  const sessionBounds = readSessionBounds(sessions);
  if (points.length === 0 && sessionBounds.length === 0) {
    throw new RecordingError(
      'FIT must contain a session or a record with an absolute timestamp',
      'This FIT file has no recorded activity in it.',
    );
  }

  const timerEvents = readTimerEvents(selectMessages(FIT_MESSAGE.event));
  const range = getTimeRange(sessionBounds.length > 0 ? sessionBounds : points);
  // Some watches leave pauses out of the elapsed time, and others include the time until the game is saved.
  const lastEvent = timerEvents[timerEvents.length - 1];
  const lastSampleT = getTimeRange(points).endT;
  const isStoppedAtEnd = lastEvent && !lastEvent.isRunning;
  const endT = isStoppedAtEnd ? lastEvent.t : Math.max(range.endT, lastSampleT);
  const { locations, heartRates } = splitTrackPoints(points);
  return {
    startT: range.startT,
    endT,
    calories: sessions.reduce(
      (total, session) => total + (readUnsigned(session, SESSION_FIELD.totalCalories) ?? 0),
      0,
    ),
    pauses: findTimerPauses(timerEvents, endT),
    locations,
    heartRates: mergeHeartRates(heartRates, readStrapHeartRates(selectMessages(FIT_MESSAGE.hr))),
  };
}
