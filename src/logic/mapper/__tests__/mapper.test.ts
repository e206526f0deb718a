import { MAX_MAPPED_SESSION_COUNT } from '@/logic/pitch/pitch';
import { measurePitch } from '@/logic/pitch/pitchCorners';
import { buildPitch, buildPitchCorners } from '@test/support/recordings';
import { createMappedPitch, findCoincidentPitch, offsetCorners } from '../pitchDraft';
import { describeRejection } from '../sizeText';

const corners = buildPitchCorners();

describe('createMappedPitch', () => {
  const session = { id: 'game', venueId: null };
  const mapPitch = (existingPitch?: ReturnType<typeof buildPitch>) =>
    createMappedPitch(measurePitch(corners), session, existingPitch, () => 'new');

  test('a new pitch lists the session', () => {
    expect(mapPitch()).toMatchObject({ id: 'new', lengthM: 100, widthM: 64, mappedSessionIds: ['game'] });
  });

  test('an existing pitch keeps its id, venue and sessions, and lists the session once', () => {
    const existingPitch = buildPitch({ venueId: 'venue', mappedSessionIds: ['game', 'other'] });
    expect(mapPitch(existingPitch)).toMatchObject({
      id: 'pitch',
      venueId: 'venue',
      mappedSessionIds: ['other', 'game'],
    });
  });

  test('a full list drops its oldest session', () => {
    const mappedSessionIds = Array.from({ length: MAX_MAPPED_SESSION_COUNT }, (_, index) => `game-${index}`);
    expect(mapPitch(buildPitch({ mappedSessionIds })).mappedSessionIds).toEqual([
      ...mappedSessionIds.slice(1),
      'game',
    ]);
  });
});

test('findCoincidentPitch finds the same ground in any corner order', () => {
  const pitch = buildPitch();
  expect(findCoincidentPitch([pitch], offsetCorners(corners, 'all', [3, -4]).reverse())).toBe(pitch);
});

test('findCoincidentPitch does not find the adjacent pitch', () => {
  expect(findCoincidentPitch([buildPitch()], offsetCorners(corners, 'all', [0, 66]))).toBeUndefined();
});

describe('describeRejection', () => {
  test.each([
    [39.8, 30, 'km', 'They measure 39 × 30 m. A pitch is 40 to 130 m long and 25 to 100 m wide.'],
    [130.2, 70, 'km', 'They measure 131 × 70 m. A pitch is 40 to 130 m long and 25 to 100 m wide.'],
    [32, 20, 'mi', 'They measure 35 × 22 yd. A pitch is 44 to 142 yd long and 27 to 109 yd wide.'],
  ] as const)('%d × %d m in %s', (lengthM, widthM, units, expectedText) => {
    expect(describeRejection(measurePitch(buildPitchCorners({ lengthM, widthM })), units)).toBe(expectedText);
  });

  test('names a concave shape', () => {
    const measurement = measurePitch(offsetCorners(corners, 0, [65, -42]));
    expect(describeRejection(measurement, 'km')).toMatch(/One corner is inside the other three\.$/);
  });
});
