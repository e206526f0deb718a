import { createLinePath } from '../linePath';

test('the line breaks at a null, and a lone point stays visible', () => {
  expect(createLinePath([[0, 10], [4, 20], null, [12, 5]])).toBe(
    'M0.0,10.0h0C2.0,10.0 2.0,20.0 4.0,20.0M12.0,5.0h0',
  );
});
