import { computeOverlapRatio, hasSameGameOverlap } from '../overlap';

const GAME = { startMs: 0, endMs: 1000 };

test.each([
  ['a substitute inside the game', { startMs: 800, endMs: 900 }, 1],
  ['a game that starts halfway', { startMs: 500, endMs: 1500 }, 0.5],
  ['an adjacent game', { startMs: 1000, endMs: 2000 }, 0],
  ['an empty interval', { startMs: 500, endMs: 500 }, 0],
])('computeOverlapRatio of %s', (_name, interval, expectedRatio) => {
  expect(computeOverlapRatio(GAME, interval)).toBe(expectedRatio);
  expect(computeOverlapRatio(interval, GAME)).toBe(expectedRatio);
});

test('an overlap of exactly 70 % is the same game, and less is not', () => {
  expect(hasSameGameOverlap(GAME, { startMs: 300, endMs: 1300 })).toBe(true);
  expect(hasSameGameOverlap(GAME, { startMs: 301, endMs: 1301 })).toBe(false);
});
