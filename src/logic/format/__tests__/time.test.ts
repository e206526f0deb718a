import { formatClock, formatDuration, formatRelativeGameDate } from '../time';

test.each([
  [45, '45 s'],
  [59.7, '1 min'],
  [299, '4 min'],
  [300, '5 min'],
  [3590, '1 h'],
  [5820, '1 h 37 min'],
])('formatDuration(%d) is %s', (durationSec, expectedText) => {
  expect(formatDuration(durationSec)).toBe(expectedText);
});

test('formatClock counts minutes past 60', () => {
  expect(formatClock(5825)).toBe('97:05');
});

test.each([
  [new Date(2026, 8, 6, 10), 'Today, 10:00'],
  [new Date(2026, 8, 5, 19, 30), 'Yesterday, 19:30'],
  [new Date(2026, 7, 30, 10), 'Sun 30 Aug'],
  [new Date(2025, 7, 31, 10), 'Sun 31 Aug 2025'],
])('formatRelativeGameDate(%s) is %s', (startedAt, expectedText) => {
  expect(formatRelativeGameDate(startedAt.toISOString(), new Date(2026, 8, 6, 18))).toBe(expectedText);
});
