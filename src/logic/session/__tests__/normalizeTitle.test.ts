import { normalizeTitle } from '../normalizeTitle';

test.each([
  ['trims the text', '  Sunday 5s ', 'Sunday 5s'],
  ['joins pasted lines', 'Sunday\n5s', 'Sunday 5s'],
  ['returns null for an empty text', '', null],
  ['returns null for a blank text', ' \t\n', null],
  ['cuts at 60 characters', 'a'.repeat(61), 'a'.repeat(60)],
  ['counts an emoji as one character', '🥅'.repeat(61), '🥅'.repeat(60)],
])('normalizeTitle %s', (_description, text, expectedTitle) => {
  expect(normalizeTitle(text)).toBe(expectedTitle);
});
