import { getSessionTitle } from '../sessionName';

const session = { title: null, placeName: 'Pitch near Leyton', venueId: 'venue-1' };

test('the title takes precedence over the venue name', () => {
  expect(getSessionTitle({ ...session, title: 'Final' }, { 'venue-1': { name: 'Our cage' } })).toBe('Final');
});

test("the player's venue name takes precedence over the place name", () => {
  expect(getSessionTitle(session, { 'venue-1': { name: 'Our cage' } })).toBe('Our cage');
});

test('the place name is the default', () => {
  expect(getSessionTitle(session, {})).toBe('Pitch near Leyton');
});
