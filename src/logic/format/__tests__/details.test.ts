import { joinDetails, preventLineBreaks } from '../details';

test('preventLineBreaks replaces every space', () => {
  expect(preventLineBreaks('1 h 37 min')).toBe('1\u00A0h\u00A037\u00A0min');
});

test('joinDetails omits falsy details and binds the separator to the preceding one', () => {
  expect(joinDetails([false, 'Added', null, '9 km'])).toBe('Added\u00A0· 9 km');
});
