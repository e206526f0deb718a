import { randomUUID } from 'node:crypto';
import type { Pitch } from '@/logic/pitch/pitch';
import { buildPitchCorners, buildRecording, type RecordingOptions } from '@test/support/recordings';

const FIRST_GAME_START_MS = Date.parse('2026-01-01T10:00:00.000Z');
const DAY_MS = 24 * 60 * 60 * 1000;

export function getGameStart(dayIndex: number): string {
  return new Date(FIRST_GAME_START_MS + dayIndex * DAY_MS).toISOString();
}

/** Builds a ten-minute game with few samples. Games of different days do not overlap. */
export function buildGame(dayIndex = 0, options: RecordingOptions = {}) {
  return buildRecording({ startedAt: getGameStart(dayIndex), intervalSec: 5, ...options });
}

/** Builds a pitch that contains the track of `buildGame`. */
export function buildPitch(id: string = randomUUID()): Pitch {
  return { id, corners: buildPitchCorners(), lengthM: 100, widthM: 64, venueId: null, mappedSessionIds: [] };
}
