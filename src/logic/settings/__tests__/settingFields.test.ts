import { createSettingFields, parseSettingText } from '../settingFields';

const fields = createSettingFields(2027);

test.each([
  ['weightKg', '72,5', 72.5],
  ['weightKg', ' 72.54 ', 72.5],
  ['weightKg', '72,', 72],
  ['weightKg', '', null],
  ['birthYear', '1927', 1927],
  ['birthYear', '2022', 2022],
  ['birthYear', '  ', null],
  ['maxHrOverride', '185,0', 185],
  ['maxHrOverride', '', null],
  ['displayName', '  Player \n A ', 'Player A'],
])('%s accepts %j as %j', (name, text, expectedValue) => {
  expect(parseSettingText(fields[name], text)).toEqual({ success: true, data: expectedValue });
});

test.each([
  ['weightKg', '24,9'],
  ['weightKg', '251'],
  ['weightKg', '0'],
  ['weightKg', '-70'],
  ['weightKg', '1e2'],
  ['weightKg', '70,5,1'],
  ['birthYear', '95'],
  ['birthYear', '1926'],
  ['birthYear', '2023'],
  ['birthYear', '1990,5'],
  ['maxHrOverride', '119'],
  ['maxHrOverride', '231'],
  ['maxHrOverride', '185,5'],
  ['maxHrOverride', 'abc'],
  ['displayName', '   '],
  ['displayName', 'a'.repeat(31)],
])('%s rejects %j', (name, text) => {
  expect(parseSettingText(fields[name], text).success).toBe(false);
});
