import { createRandom, type Random } from './random';

const STEPS_PER_SECOND = 4;
const MAX_ACCELERATION_MPS2 = 3;

/** Each role's mean position, as a fraction of the half length (x, toward the attack) and half width (y, to the left). */
export const ROLE_POSITIONS = {
  leftBack: { x: -0.35, y: 0.62 },
  centreBack: { x: -0.45, y: -0.12 },
  rightBack: { x: -0.35, y: -0.62 },
  midfielder: { x: -0.02, y: 0.05 },
  leftWinger: { x: 0.25, y: 0.58 },
  rightWinger: { x: 0.25, y: -0.58 },
  striker: { x: 0.42, y: 0 },
  boxToBox: { x: -0.1, y: -0.22 },
};

/** The share of the ball's displacement that a player follows. */
const BALL_FOLLOW_RATIO = { x: 0.55, y: 0.35 };
const BOX_TO_BOX_BALL_FOLLOW_RATIO = { x: 1.05, y: 0.95 };

export type Role = keyof typeof ROLE_POSITIONS;

interface Vector {
  x: number;
  y: number;
}

/** Metres from the centre spot, along and across the pitch. */
export interface MovementSample extends Vector {
  speedMps: number;
}

export interface MovementOptions {
  seed: number;
  /** Players with the same `matchSeed` follow the same ball. */
  matchSeed: number;
  role: Role;
  /** Scales the time spent running and the sprint speed; 1 is a fit amateur. */
  fitness: number;
  lengthM: number;
  widthM: number;
  halfDurationSec: number;
  breakDurationSec: number;
}

interface Episode {
  endSec: number;
  speedMps: number;
  /** The offset from the role's position, or for a sprint from the player's position. */
  offset: Vector;
  isSprint: boolean;
}

const clampMagnitude = (value: number, limit: number) => Math.max(-limit, Math.min(limit, value));

/** Returns the ball's position for each second, in half lengths and half widths. */
function simulateBall(matchSeed: number, durationSec: number): Vector[] {
  const random = createRandom(matchSeed);
  const positions: Vector[] = [];
  let position = { x: 0, y: 0 };
  while (positions.length <= durationSec) {
    const target = { x: clampMagnitude(random.getNormal() * 0.55, 0.95), y: random.getUniform(-0.9, 0.9) };
    for (let remainingSec = Math.round(random.getUniform(12, 45)); remainingSec > 0; remainingSec -= 1) {
      position = {
        x: position.x + (target.x - position.x) * 0.15,
        y: position.y + (target.y - position.y) * 0.15,
      };
      positions.push(position);
    }
  }
  return positions;
}

function chooseEpisode(random: Random, timeSec: number, energy: number, position: Vector): Episode {
  const createEpisodeAtSpeed = (durationSec: number, speedMps: number): Episode => ({
    endSec: timeSec + durationSec,
    speedMps,
    offset: { x: random.getNormal() * 9, y: random.getNormal() * 7 },
    isSprint: false,
  });
  const draw = random.getUniform() / energy;
  if (draw < 0.035) {
    const direction = random.getUniform(-25, 40) > position.x ? 1 : -1;
    const speedMps = random.getUniform(5.9, 6.4 + 1.9 * energy);
    const offset = { x: direction * 30, y: random.getNormal() * 9 };
    return { ...createEpisodeAtSpeed(random.getUniform(3.2, 5.5), speedMps), offset, isSprint: true };
  }
  if (draw < 0.15) return createEpisodeAtSpeed(random.getUniform(3, 6), random.getUniform(4, 5.1));
  if (draw < 0.46) return createEpisodeAtSpeed(random.getUniform(4, 10), random.getUniform(2.2, 3.6));
  if (draw < 0.92) return createEpisodeAtSpeed(random.getUniform(5, 12), random.getUniform(0.9, 1.6));
  return createEpisodeAtSpeed(random.getUniform(3, 10), 0);
}

function getDesiredVelocity(position: Vector, target: Vector, speedMps: number): Vector {
  const distanceM = Math.hypot(target.x - position.x, target.y - position.y);
  const scale = Math.min(1.2, speedMps / distanceM) || 0;
  return { x: (target.x - position.x) * scale, y: (target.y - position.y) * scale };
}

function accelerateToward(velocity: Vector, desired: Vector): Vector {
  const changeMps = Math.hypot(desired.x - velocity.x, desired.y - velocity.y);
  const scale = Math.min(1, MAX_ACCELERATION_MPS2 / STEPS_PER_SECOND / changeMps);
  return {
    x: velocity.x + (desired.x - velocity.x) * scale,
    y: velocity.y + (desired.y - velocity.y) * scale,
  };
}

/** Returns one sample per second: a half attacking +x, a break at the touchline, and a half attacking -x. */
export function simulateMovement(options: MovementOptions): MovementSample[] {
  const { halfDurationSec, breakDurationSec } = options;
  const random = createRandom(options.seed);
  const durationSec = 2 * halfDurationSec + breakDurationSec;
  const ballPositions = simulateBall(options.matchSeed, durationSec);
  const half = { x: options.lengthM / 2, y: options.widthM / 2 };
  const role = ROLE_POSITIONS[options.role];
  const followRatio = options.role === 'boxToBox' ? BOX_TO_BOX_BALL_FOLLOW_RATIO : BALL_FOLLOW_RATIO;
  const bench = { x: random.getUniform(-6, 6), y: -half.y - 2 };

  let position = { x: role.x * half.x, y: role.y * half.y };
  let velocity = { x: 0, y: 0 };
  let episode: Episode | undefined;
  const samples: MovementSample[] = [];

  for (let timeSec = 0; timeSec <= durationSec; timeSec += 1) {
    samples.push({ ...position, speedMps: Math.hypot(velocity.x, velocity.y) });
    const isBreak = timeSec >= halfDurationSec && timeSec < halfDurationSec + breakDurationSec;
    const side = timeSec < halfDurationSec || breakDurationSec === 0 ? 1 : -1;
    if (!episode || timeSec >= episode.endSec) {
      const energy = options.fitness * (1 - (0.15 * timeSec) / durationSec);
      episode = chooseEpisode(random, timeSec, energy, { x: position.x * side, y: position.y * side });
    }
    const ball = ballPositions[timeSec];
    const origin = episode.isSprint
      ? position
      : {
          x: side * (role.x + ball.x * followRatio.x) * half.x,
          y: side * (role.y + ball.y * followRatio.y) * half.y,
        };
    const target = {
      x: clampMagnitude(origin.x + side * episode.offset.x, half.x - 3),
      y: clampMagnitude(origin.y + side * episode.offset.y, half.y - 1.5),
    };
    for (let stepIndex = 0; stepIndex < STEPS_PER_SECOND; stepIndex += 1) {
      const desired = getDesiredVelocity(
        position,
        isBreak ? bench : target,
        isBreak ? 1.3 : episode.speedMps,
      );
      velocity = accelerateToward(velocity, desired);
      position = {
        x: position.x + velocity.x / STEPS_PER_SECOND,
        y: position.y + velocity.y / STEPS_PER_SECOND,
      };
    }
  }
  return samples;
}
