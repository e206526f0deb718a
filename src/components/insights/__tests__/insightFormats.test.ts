import { getCaloriesStat } from '../insightFormats';

test.each([
  [null, null],
  [99_999, '99,999'],
  [599_580, '600k'],
  [1_799_000, '1,799k'],
])('getCaloriesStat formats %p as %p', (calories, expectedValue) => {
  expect(getCaloriesStat(calories, false).value).toBe(expectedValue);
});
