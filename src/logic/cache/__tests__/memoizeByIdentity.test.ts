import { memoizeByIdentity } from '../memoizeByIdentity';

test('returns the first result for the same key', () => {
  const copyValues = memoizeByIdentity((values: number[]) => [...values]);
  const key = [1, 2];
  expect(copyValues(key)).toBe(copyValues(key));
});

test('computes again for an equal key with another identity', () => {
  const copyValues = memoizeByIdentity((values: number[]) => [...values]);
  expect(copyValues([1, 2])).not.toBe(copyValues([1, 2]));
});
