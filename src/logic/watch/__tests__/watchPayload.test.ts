import { readFileSync } from 'node:fs';
import { parseWatchJson } from '@/logic/recording/parseRecording';
import { findAccountStamp } from '../accountStamp';

// The watch's XCTest suite asserts that the recorder writes this file.
const goldenText = readFileSync(require.resolve('@test/fixtures/watchRecording.json'), 'utf8');

describe('the golden watch payload', () => {
  test('parses without losing a field or a sample', () => {
    const { accountId, locations, ...expectedFields } = JSON.parse(goldenText);
    const expectedLocations = locations.map((location) => ({
      ...location,
      lon: expect.closeTo(location.lon, 5),
    }));

    expect(parseWatchJson(goldenText)).toEqual({
      ...expectedFields,
      locations: expectedLocations,
    });
  });

  test('carries the account stamp', () => {
    expect(findAccountStamp(goldenText)).toBe('account-a');
  });

  test('keeps its account stamp when it is truncated', () => {
    expect(findAccountStamp(goldenText.slice(0, 200))).toBe('account-a');
  });
});

test.each(['{}', '{"accountId":null}', '{"accountId":""}'])('%s has no account stamp', (fileText) => {
  expect(findAccountStamp(fileText)).toBeNull();
});
