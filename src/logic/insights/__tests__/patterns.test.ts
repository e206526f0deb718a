import { addMinutes } from 'date-fns';
import { computeDistancePerMinuteM, computeSecondHalfChangeRatio } from '@/logic/history/gameMetrics';
import { selectRankedSessions } from '@/logic/ranking/selectRankedSessions';
import { selectReadFacts } from '@/logic/read/selectReadFacts';
import { compareNewestFirst } from '@/logic/session/sessionOrder';
import { buildCareer, buildSession } from '@test/support/careerSessions';
import { READ_PROFILE } from '@test/support/readScenarios';
import { findPattern } from '../patterns';
import { getBestMetrics } from '../personalBests';

const findSessionPattern = (sessions, getValue) =>
  findPattern(sessions, selectRankedSessions(sessions), getValue);
const buildPacedCareer = (pacesM: number[]) =>
  buildCareer(pacesM.map((paceM) => ({ pacesM: [paceM, paceM] })));
const selectHighlights = (sessions) => selectReadFacts(sessions[0], sessions, READ_PROFILE).highlights;

/** Adds a shorter recording, at the same pace, of `sessions[index]`. */
function addDuplicate(sessions, index: number, options = {}) {
  const { startedAt, stats } = sessions[index];
  const paceM = computeDistancePerMinuteM(stats);
  const duplicate = buildSession(addMinutes(startedAt, 1), {
    pacesM: [paceM],
    periodMinutes: 80,
    ...options,
  });
  return [...sessions, duplicate].sort(compareNewestFirst);
}

test('a pattern uses the latest game that has the value', () => {
  const sessions = buildCareer([{ pacesM: [100] }, { pacesM: [100, 90] }]);
  const pattern = findSessionPattern(sessions, computeSecondHalfChangeRatio);
  expect(pattern).toMatchObject({ game: sessions[1], value: expect.closeTo(-0.1), usualValue: null });
});

test('there is no pattern when no game has the value', () => {
  expect(findSessionPattern(buildCareer([{ hasGps: false }]), computeDistancePerMinuteM)).toBeNull();
});

describe('agreement with the read', () => {
  test('the usual value is the same, and counts a game recorded twice once', () => {
    const sessions = addDuplicate(buildPacedCareer([70, 120, 100, 90]), 1);
    expect(findSessionPattern(sessions, computeDistancePerMinuteM)).toMatchObject({
      value: 70,
      usualValue: 100,
    });
    expect(selectHighlights(sessions)).toContainEqual(
      expect.objectContaining({ kind: 'distancePerMinute', value: '70 m', baselineValue: '100 m' }),
    );
  });

  test("the read's personal best has the badge", () => {
    const sessions = buildPacedCareer([120, 100, 100, 100]);
    expect(selectHighlights(sessions)).toContainEqual(
      expect.objectContaining({ kind: 'personalBest', metric: 'distance' }),
    );
    expect(getBestMetrics(sessions, sessions[0].id)).toEqual(['distance']);
  });

  test('the second recording of a game sets a best in neither', () => {
    const sessions = addDuplicate(buildPacedCareer([100, 100, 100, 100]), 0, { peakSpeedMps: 9 });
    expect(selectHighlights(sessions)).not.toContainEqual(expect.objectContaining({ kind: 'personalBest' }));
    expect(getBestMetrics(sessions, sessions[0].id)).toEqual([]);
  });
});
