import { computeDistancePerMinuteM, computeSecondHalfChangeRatio } from '../gameMetrics';
import { computeUsualValue } from '../usual';

function createStats(...periods: [distanceM: number, durationSec: number][]): any {
  return {
    centroid: { lat: 0, lon: 0 },
    periods: periods.map(([distanceM, durationSec]) => ({ distanceM, durationSec })),
  };
}

const computeUsual = (values: (number | null)[]) => computeUsualValue(values, (value) => value);

test('distance per minute counts only the time in play', () => {
  const stats = { ...createStats([1200, 600], [800, 600]), durationSec: 1800 };
  expect(computeDistancePerMinuteM(stats)).toBe(100);
});

test('distance per minute is null without GPS', () => {
  expect(computeDistancePerMinuteM({ ...createStats([0, 600]), centroid: null })).toBeNull();
});

test('the second-half change compares rates, so a shorter half is not a fade', () => {
  expect(computeSecondHalfChangeRatio(createStats([2000, 1200], [900, 600]))).toBeCloseTo(-0.1);
});

test.each([
  ['one period', createStats([2000, 1200])],
  ['a period under five minutes', createStats([2000, 1200], [100, 120])],
  ['a period without distance', createStats([2000, 1200], [0, 1200])],
])('the second-half change is null with %s', (_, stats) => {
  expect(computeSecondHalfChangeRatio(stats)).toBeNull();
});

test('the usual value needs three games that have the value', () => {
  expect(computeUsual([1, null, 9])).toBeNull();
  expect(computeUsual([1, null, 9, 2])).toBe(2);
});

test('the usual value ignores games after the tenth', () => {
  expect(computeUsual([...Array(10).fill(5), ...Array(20).fill(100)])).toBe(5);
});
