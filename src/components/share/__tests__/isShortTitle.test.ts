import { isShortTitle } from '../isShortTitle';

test.each([
  ['Friday night football', true],
  ['FRIDAY NIGHT FOOTBALL', false],
  ['CUP FINAL', true],
  ['日曜日の朝のフットサル大会', false],
  ['Wednesday night veterans cup', false],
])('isShortTitle(%p) is %p', (title, expected) => {
  expect(isShortTitle(title)).toBe(expected);
});
