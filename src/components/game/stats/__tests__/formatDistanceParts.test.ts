import fc from 'fast-check';
import { convertDistance, formatDistance } from '@/logic/format/measurement';
import { formatDistanceParts } from '../formatDistanceParts';

const partsArbitrary = fc.array(fc.nat(8000), { minLength: 3, maxLength: 4 });
const unitsArbitrary = fc.constantFrom('km' as const, 'mi' as const);
const sumValues = (values: number[]) => values.reduce((sum, value) => sum + value, 0);

test('the part with the smallest remainder is rounded down when the sum would exceed the total', () => {
  const parts = formatDistanceParts([2980, 4270, 160], 7410, 'km');
  expect(parts.map(({ value }) => value)).toEqual(['3.0', '4.3', '0.1']);
});

test('the formatted parts sum to the formatted total', () => {
  fc.assert(
    fc.property(partsArbitrary, unitsArbitrary, (partsM, units) => {
      const totalM = sumValues(partsM);
      const values = formatDistanceParts(partsM, totalM, units).map(({ value }) => Number(value));
      expect(sumValues(values).toFixed(1)).toBe(formatDistance(totalM, units).value);
    }),
  );
});

test('each formatted part is within 0.1 of its distance', () => {
  fc.assert(
    fc.property(partsArbitrary, unitsArbitrary, (partsM, units) => {
      formatDistanceParts(partsM, sumValues(partsM), units).forEach(({ value }, index) =>
        expect(Math.abs(Number(value) - convertDistance(partsM[index], units))).toBeLessThan(0.1),
      );
    }),
  );
});

test('a total of 0 gives parts of 0', () => {
  expect(formatDistanceParts([0, 0, 0], 0, 'mi')).toEqual(Array(3).fill({ value: '0.0', unit: 'mi' }));
});
