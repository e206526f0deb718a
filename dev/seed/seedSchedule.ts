import { previousSunday, set, subDays, subWeeks } from 'date-fns';
import type { MatchOptions } from '@dev/generator/generateMatch';
import { createRandom } from '@dev/generator/random';
import type { Role } from '@dev/generator/simulateMovement';

const SQUAD_WEEK_COUNT = 14;
const CAREER_WEEK_COUNT = 22;
const ATTENDANCE_PROBABILITY = 0.65;

/** The first player has the long career and owns the squad. */
export const SEED_PLAYERS: { letter: string; role: Role; fitness: number }[] = [
  { letter: 'A', role: 'boxToBox', fitness: 1.1 },
  { letter: 'B', role: 'leftWinger', fitness: 1.1 },
  { letter: 'C', role: 'midfielder', fitness: 1.25 },
  { letter: 'D', role: 'leftBack', fitness: 1.05 },
  { letter: 'E', role: 'striker', fitness: 0.95 },
  { letter: 'F', role: 'centreBack', fitness: 0.8 },
  { letter: 'G', role: 'rightWinger', fitness: 1 },
  { letter: 'H', role: 'rightBack', fitness: 0.9 },
];

export const HOME_GROUND = {
  center: { lat: 51.5565, lon: -0.0305 },
  bearingDeg: 70,
  lengthM: 100,
  widthM: 64,
};
const AWAY_GROUND = { center: { lat: 51.5214, lon: -0.2389 }, bearingDeg: 100, lengthM: 96, widthM: 60 };
const CAGE = {
  center: { lat: 51.5605, lon: -0.0105 },
  bearingDeg: 20,
  lengthM: 37,
  widthM: 24,
  halfDurationSec: 1500,
  breakDurationSec: 0,
};

export interface SeedGame {
  title: string | null;
  match: Partial<MatchOptions> & { seed: number };
}

/** Returns one player's games up to `now`, oldest first. Players who share a Sunday share its ball and ground. */
export function createSeedSchedule(playerIndex: number, now: Date): SeedGame[] {
  const { role, fitness } = SEED_PLAYERS[playerIndex];
  const random = createRandom(playerIndex);
  const lastSunday = set(previousSunday(now), { hours: 10, minutes: 0, seconds: 0, milliseconds: 0 });
  const games: SeedGame[] = [];
  for (
    let weeksAgo = (playerIndex === 0 ? CAREER_WEEK_COUNT : SQUAD_WEEK_COUNT) - 1;
    weeksAgo >= 0;
    weeksAgo -= 1
  ) {
    const sunday = subWeeks(lastSunday, weeksAgo);
    const seed = playerIndex * 1000 + weeksAgo * 2;
    const player = { role, fitness: fitness * (1 - weeksAgo * 0.008) * random.getUniform(0.9, 1.1) };
    if (playerIndex === 0 && weeksAgo % 4 === 1) {
      const startedAt = set(subDays(sunday, 4), { hours: 19 }).toISOString();
      games.push({
        title: 'Wednesday fives',
        match: { ...CAGE, ...player, role: 'midfielder', seed: seed + 1, startedAt },
      });
    }
    if (playerIndex === 0 || weeksAgo === 0 || random.getUniform() < ATTENDANCE_PROBABILITY) {
      const ground = weeksAgo % 4 === 3 ? AWAY_GROUND : HOME_GROUND;
      games.push({
        title: weeksAgo === 0 ? 'Sunday league' : null,
        match: { ...ground, ...player, seed, matchSeed: -1 - weeksAgo, startedAt: sunday.toISOString() },
      });
    }
  }
  return games;
}
