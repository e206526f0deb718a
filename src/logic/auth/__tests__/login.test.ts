import { emailSchema } from '../login';

test.each([
  [' Player.A@Example.com\n', 'player.a@example.com'],
  ['player a @example.com', 'playera@example.com'],
  ["o'player+5s@mail.example.co.uk", "o'player+5s@mail.example.co.uk"],
])('emailSchema normalizes %j', (input, expected) => {
  expect(emailSchema.parse(input)).toBe(expected);
});

test.each([
  '',
  'player',
  'player@example',
  'a@example.com,b@example.com',
  'Player <a@example.com>',
  `${'a'.repeat(250)}@example.com`,
])('emailSchema refuses %j', (input) => {
  expect(emailSchema.safeParse(input).success).toBe(false);
});
