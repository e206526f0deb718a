import CheapRuler from 'cheap-ruler';
import type { LatLon } from '@/logic/geo/latLon';
import type { HeartRateSample, LocationSample, Recording } from '@/logic/recording/recording';
import { createRandom, type Random } from './random';
import { type MovementOptions, type MovementSample, simulateMovement } from './simulateMovement';

export interface MatchOptions extends MovementOptions {
  startedAt: string;
  timeZone: string;
  center: LatLon;
  /** The direction of the first half's attack, clockwise from north. */
  bearingDeg: number;
  hasGps: boolean;
  hasHeartRate: boolean;
}

const DEFAULT_OPTIONS: Omit<MatchOptions, 'seed' | 'matchSeed'> = {
  startedAt: '2026-09-06T10:00:00.000Z',
  timeZone: 'Europe/London',
  center: { lat: 51.5565, lon: -0.0305 },
  bearingDeg: 70,
  lengthM: 100,
  widthM: 64,
  role: 'rightWinger',
  fitness: 1,
  halfDurationSec: 2700,
  breakDurationSec: 480,
  hasGps: true,
  hasHeartRate: true,
};

const GPS_DRIFT_M = 1.6;
const GPS_DRIFT_CORRELATION = 0.98;
const HEART_RATE_INTERVAL_SEC = 5;

const roundTo = (value: number, digitCount: number) => Number(value.toFixed(digitCount));

function createProjection({ center, bearingDeg }: MatchOptions) {
  const ruler = new CheapRuler(center.lat, 'meters');
  const sin = Math.sin((bearingDeg * Math.PI) / 180);
  const cos = Math.cos((bearingDeg * Math.PI) / 180);
  return (x: number, y: number): LatLon => {
    const [lon, lat] = ruler.offset([center.lon, center.lat], x * sin - y * cos, x * cos + y * sin);
    return { lat: roundTo(lat, 7), lon: roundTo(lon, 7) };
  };
}

/** Adds autocorrelated drift and short dropouts, as a wrist GPS does. */
function sampleLocations(
  movement: MovementSample[],
  options: MatchOptions,
  random: Random,
): LocationSample[] {
  const project = createProjection(options);
  const driftStepM = GPS_DRIFT_M * Math.sqrt(1 - GPS_DRIFT_CORRELATION ** 2);
  const drift = { x: 0, y: 0 };
  return movement.flatMap(({ x, y, speedMps }, timeSec) => {
    drift.x = drift.x * GPS_DRIFT_CORRELATION + random.getNormal() * driftStepM;
    drift.y = drift.y * GPS_DRIFT_CORRELATION + random.getNormal() * driftStepM;
    if (random.getUniform() < 0.005) return [];
    return {
      t: timeSec * 1000,
      ...project(x + drift.x, y + drift.y),
      speedMps: roundTo(Math.abs(speedMps + random.getNormal() * 0.1), 2),
      accuracyM: roundTo(random.getUniform(3, 7), 1),
    };
  });
}

/** Heart rate follows the recent workload with a lag, and falls more slowly than it rises. */
function sampleHeartRates(movement: MovementSample[], random: Random): HeartRateSample[] {
  let workloadMps = 0;
  let bpm = 96;
  return movement.flatMap(({ speedMps }, timeSec) => {
    workloadMps += (speedMps - workloadMps) / 25;
    const targetBpm = 94 + 98 * Math.tanh(workloadMps / 2.3);
    bpm += (targetBpm - bpm) / (targetBpm > bpm ? 10 : 24);
    if (timeSec % HEART_RATE_INTERVAL_SEC !== 0) return [];
    return { t: timeSec * 1000, bpm: Math.round(bpm + random.getNormal()) };
  });
}

/** Generates one player's recording of a match, and the pitch's true corners. Equal options give equal output. */
export function generateMatch(overrides: Partial<MatchOptions> & { seed: number }) {
  const options: MatchOptions = { ...DEFAULT_OPTIONS, matchSeed: overrides.seed + 1, ...overrides };
  const random = createRandom(~options.seed);
  const movement = simulateMovement(options);
  const durationSec = movement.length - 1;
  const distanceM = movement.reduce((sum, { speedMps }) => sum + speedMps, 0);
  const recording: Recording = {
    version: 1,
    id: random.createUuid(),
    startedAt: options.startedAt,
    endedAt: new Date(Date.parse(options.startedAt) + durationSec * 1000).toISOString(),
    timeZone: options.timeZone,
    calories: Math.round(distanceM * 0.085 + durationSec * 0.03),
    pauses: [],
    locations: options.hasGps ? sampleLocations(movement, options, random) : [],
    heartRates: options.hasHeartRate ? sampleHeartRates(movement, random) : [],
  };
  const project = createProjection(options);
  const x = options.lengthM / 2;
  const y = options.widthM / 2;
  return { recording, corners: [project(-x, y), project(x, y), project(x, -y), project(-x, -y)] };
}
