import { describeChange } from '../describeChange';

const buildStat = (rawValue) => ({ label: 'Top speed', rawValue, value: rawValue.toFixed(1), unit: 'km/h' });

test.each([
  [30, 25, 20, 'Up 20% from 25.0 km/h', true],
  [20, 25, -20, 'Down 20% from 25.0 km/h', false],
  [29.1, 29, 0, 'Up from 29.0 km/h', true],
  [28.9, 29, -0, 'Down from 29.0 km/h', false],
  [29.04, 29, 0, 'Level with 29.0 km/h', false],
  [29, 0, null, 'Up from 0.0 km/h', true],
])('%d after %d, with changePercent %p, is "%s"', (current, previous, changePercent, text, isIncrease) => {
  const comparison = { current: buildStat(current), previous: buildStat(previous), changePercent };
  expect(describeChange(comparison)).toEqual({ text, isIncrease });
});
