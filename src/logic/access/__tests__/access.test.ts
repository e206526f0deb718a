import { hasSessionAccess } from '../access';

const NOW_MS = Date.parse('2026-09-06T10:00:00Z');
const FREE = { isPro: false, proExpiresAt: null };

test('the free session is unlocked without Pro', () => {
  expect(hasSessionAccess(FREE, { isFreeUnlocked: true }, NOW_MS)).toBe(true);
});

test('a later session is locked without Pro', () => {
  expect(hasSessionAccess(FREE, { isFreeUnlocked: false }, NOW_MS)).toBe(false);
});

test.each([
  ['2026-09-06T10:00:01Z', true],
  ['2026-09-06T10:00:00Z', false],
])('Pro that expires at %s gives access: %s', (proExpiresAt, expectedAccess) => {
  expect(hasSessionAccess({ isPro: true, proExpiresAt }, { isFreeUnlocked: false }, NOW_MS)).toBe(
    expectedAccess,
  );
});
