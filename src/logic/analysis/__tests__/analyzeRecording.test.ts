import fc from 'fast-check';
import { computeHeartRateRecovery, computeHeartRateSeries } from '@/logic/cardio/heartRateSeries';
import { computeFrameContours, computeMapContours } from '@/logic/heatmap/trackContours';
import { compareHalves, computeActivitySeries, computeSpeedBandDistancesM } from '@/logic/movement/movement';
import { suggestPitchCorners } from '@/logic/pitch/fitFrame';
import { createFrame, projectFromFrame, projectToFrame } from '@/logic/pitch/frame';
import { computeAveragePosition, getSimplifiedFramePaths } from '@/logic/pitch/paths';
import { parseRecording } from '@/logic/recording/parseRecording';
import { sessionStatsSchema } from '@/logic/session/sessionStats';
import { generateMatch } from '@dev/generator/generateMatch';
import { ROLE_POSITIONS } from '@dev/generator/simulateMovement';
import { damagedRecordingArbitrary } from '@test/support/recordingArbitraries';
import {
  buildPitch,
  buildPitchCorners,
  buildRecording,
  DEFAULT_CENTER,
  offsetPosition,
} from '@test/support/recordings';
import { getAnalysisInputKey } from '../analysisInputs';
import { analyzeRecording } from '../analyzeRecording';
import { computeTrackTotals } from '../trackTotals';

const SHORT_MATCH = { halfDurationSec: 600, breakDurationSec: 300, center: DEFAULT_CENTER };

test('a recording without GPS has duration and heart rate only', () => {
  expect(
    analyzeRecording(buildRecording({ hasGps: false }), { pitches: [buildPitch()] }).stats,
  ).toMatchObject({
    durationSec: 600,
    distanceM: 0,
    sprintCount: 0,
    avgHr: 150,
    centroid: null,
    thumbnail: null,
    pitchId: null,
  });
});

test("the server's totals equal the phone's", () => {
  const { recording } = generateMatch({ seed: 1, ...SHORT_MATCH });
  const trim = { startT: 60_000, endT: 1_400_000 };
  expect(analyzeRecording(recording, { trim }).stats).toMatchObject(computeTrackTotals(recording, trim));
});

describe('the input key', () => {
  const recording = buildRecording();
  const pitch = buildPitch();
  const session = {
    id: recording.id,
    trim: null,
    periods: null,
    stats: analyzeRecording(recording, { pitches: [pitch] }).stats,
  };

  test('matches current stats, whatever is mapped elsewhere or from other sessions', () => {
    const distantPitch = buildPitch({
      id: 'distant',
      corners: buildPitchCorners({ center: offsetPosition(DEFAULT_CENTER, 900, 0) }),
    });
    expect(getAnalysisInputKey(session, [distantPitch, { ...pitch, mappedSessionIds: ['other'] }])).toBe(
      session.stats.inputKey,
    );
  });

  test.each([
    ['a trim', { trim: { startT: 0, endT: 1000 } }, [pitch]],
    ['edited periods', { periods: [{ startT: 0, endT: 600_000, isRotated: true }] }, [pitch]],
    ['a removed pitch', {}, []],
    ['a moved corner', {}, [buildPitch({ corners: buildPitchCorners({ lengthM: 101 }) })]],
    ['a pitch mapped from the session', {}, [{ ...pitch, mappedSessionIds: [recording.id] }]],
  ])('changes with %s, and matches again after analysis', (_, edits, pitches) => {
    const inputKey = getAnalysisInputKey({ ...session, ...edits }, pitches);
    expect(inputKey).not.toBe(session.stats.inputKey);
    expect(analyzeRecording(recording, { ...edits, pitches }).stats.inputKey).toBe(inputKey);
  });
});

test('the thirds sum to the total', () => {
  fc.assert(
    fc.property(
      fc.nat(),
      fc.constantFrom(...Object.keys(ROLE_POSITIONS)),
      fc.nat(359),
      (seed, role, bearingDeg) => {
        const { recording, corners } = generateMatch({ seed, role, bearingDeg, ...SHORT_MATCH });
        const { zoneDistanceM, distanceM } = analyzeRecording(recording, {
          pitches: [buildPitch({ corners })],
        }).stats;
        expect(zoneDistanceM.def + zoneDistanceM.mid + zoneDistanceM.att).toBe(distanceM);
        expect(Math.min(...Object.values(zoneDistanceM))).toBeGreaterThanOrEqual(0);
      },
    ),
    { seed: 5, numRuns: 20 },
  );
});

test.each([true, false])(
  'rotating or moving a game changes no stat with hasDeviceSpeed %p',
  (hasDeviceSpeed) => {
    const { recording, corners } = generateMatch({ seed: 2, role: 'leftBack', ...SHORT_MATCH });
    const sourceFrame = createFrame(DEFAULT_CENTER, 0, 0, 0);
    const computeMovedStats = (center, angleRad) => {
      const translatePosition = (position) =>
        projectFromFrame(
          { ...createFrame(center, 0, 0, 0), angleRad },
          projectToFrame(sourceFrame, position),
        );
      const locations = recording.locations.map((sample) => ({
        ...(hasDeviceSpeed ? sample : { t: sample.t }),
        ...translatePosition(sample),
      }));
      const { stats } = analyzeRecording(
        { ...recording, locations },
        { pitches: [buildPitch({ corners: corners.map(translatePosition) })] },
      );
      const { distanceM, peakSpeedMps, sprintCount, zoneDistanceM, periods } = stats;
      return [
        distanceM,
        peakSpeedMps * 100,
        sprintCount * 100,
        ...Object.values(zoneDistanceM),
        periods[0].endT,
        periods[1].startT,
      ];
    };
    const expectedValues = computeMovedStats(DEFAULT_CENTER, 0);
    const lon = fc.oneof(fc.integer({ min: -179, max: 179 }), fc.constantFrom(180, -180));
    fc.assert(
      fc.property(
        fc.record({ lat: fc.integer({ min: -75, max: 75 }), lon }),
        fc.nat(628),
        (center, angleCentirad) => {
          const errors = computeMovedStats(center, angleCentirad / 100).map((value, index) =>
            Math.abs(value - expectedValues[index]),
          );
          // One unit of rounding.
          expect(Math.max(...errors)).toBeLessThan(1.01);
        },
      ),
      { seed: 6, numRuns: 25 },
    );
  },
);

test('damaged recordings give valid stats and finite views', () => {
  const collectNumbers = (value) =>
    typeof value === 'number'
      ? [value]
      : value && typeof value === 'object'
        ? Object.values(value).flatMap(collectNumbers)
        : [];
  const viewFunctions = [
    compareHalves,
    computeActivitySeries,
    computeSpeedBandDistancesM,
    computeHeartRateRecovery,
    computeHeartRateSeries,
    computeFrameContours,
    computeMapContours,
    computeAveragePosition,
    getSimplifiedFramePaths,
    suggestPitchCorners,
  ];
  fc.assert(
    fc.property(damagedRecordingArbitrary, fc.boolean(), (input, hasPitch) => {
      const pitches = hasPitch ? [buildPitch({ mappedSessionIds: [input.id] })] : [];
      const analysis = analyzeRecording(parseRecording(input, 'watch'), { pitches });
      expect(sessionStatsSchema.parse(analysis.stats)).toStrictEqual(analysis.stats);
      const numbers = collectNumbers(viewFunctions.map((computeView) => computeView(analysis)));
      expect(numbers.filter((value) => !Number.isFinite(value))).toEqual([]);
    }),
    { seed: 7, numRuns: 100 },
  );
});
