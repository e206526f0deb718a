import { computeTrackTotals } from '@/logic/analysis/trackTotals';
import { getDistanceM } from '@/logic/geo/projection';
import { clamp } from '@/logic/math/statistics';
import { createRandom } from '@dev/generator/random';
import { buildRecording, DEFAULT_CENTER, offsetPosition } from '@test/support/recordings';

/** Returns the totals of a ten-minute run at 3 m/s whose samples `changeSample` has altered. */
function computeAlteredTotals(options, changeSample) {
  const recording = buildRecording(options);
  const locations = recording.locations.map((sample, index) => ({
    ...sample,
    ...changeSample(sample, index),
  }));
  return computeTrackTotals({ ...recording, locations }, null);
}

/** The same run, which stops after ten minutes. */
function getRunPosition(timeSec) {
  const angleRad = (3 * Math.min(timeSec, 600)) / 25;
  return [25 * Math.cos(angleRad), 25 * Math.sin(angleRad)];
}

function expectSteadyRun(totals, expectedDistanceM = 1800) {
  expect(Math.abs(totals.distanceM / expectedDistanceM - 1)).toBeLessThan(0.02);
  expect(Math.abs(totals.peakSpeedMps - 3)).toBeLessThan(0.2);
  expect(totals).toMatchObject({ sprintCount: 0, isPitchSized: true });
  expect(getDistanceM(totals.centroid, DEFAULT_CENTER)).toBeLessThan(10);
}

describe.each([true, false])('with hasDeviceSpeed %p', (hasDeviceSpeed) => {
  const options = { hasDeviceSpeed };

  test('a steady run has its true distance and speed', () => {
    expectSteadyRun(computeTrackTotals(buildRecording(options), null));
  });

  test('fixes with an accuracy over 20 m are dropped', () => {
    const isInaccurate = (index) => index % 50 >= 20 && index % 50 < 24;
    expectSteadyRun(
      computeAlteredTotals(
        options,
        (sample, index) =>
          isInaccurate(index) && { ...offsetPosition(sample, 8, 0), speedMps: 9, accuracyM: 21 },
      ),
    );
  });

  test.each([8, 40, 5000])('a lone fix %i m off the track is dropped', (offsetM) => {
    expectSteadyRun(
      computeAlteredTotals(
        options,
        (sample, index) => index % 100 === 50 && offsetPosition(sample, offsetM, 0),
      ),
    );
  });

  test('several consecutive fixes off the track are dropped', () => {
    expectSteadyRun(
      computeAlteredTotals(
        options,
        (sample, index) => index >= 300 && index < 307 && offsetPosition(sample, 60, 0),
      ),
    );
  });

  test('a lasting shift of the position adds no distance or sprint', () => {
    expectSteadyRun(
      computeAlteredTotals(options, (sample, index) => index >= 580 && offsetPosition(sample, 30, 0)),
    );
  });

  test.each([
    ['at (0, 0)', () => ({ lat: 0, lon: 0 })],
    ['at a stale position', () => offsetPosition(DEFAULT_CENTER, 900, 0)],
    ['scattered over the globe', (index) => ({ lat: (index * 7) % 80, lon: (index * 31) % 170 })],
  ])('200 first fixes %s do not anchor the filter', (_, getPosition) => {
    expectSteadyRun(
      computeAlteredTotals(options, (sample, index) => index < 200 && getPosition(index)),
      1200,
    );
  });

  test('a stale position before a gap in the fixes is dropped', () => {
    const staleSample = { ...offsetPosition(DEFAULT_CENTER, 900, 0), speedMps: 0 };
    expectSteadyRun(
      computeAlteredTotals(options, (_, index) =>
        index < 100 ? staleSample : index < 200 && { accuracyM: 99 },
      ),
      1200,
    );
  });

  test.each([
    { speedMps: 10, homeSec: 0 },
    { speedMps: 25, homeSec: 0 },
    { speedMps: 25, homeSec: 1500 },
  ])('a drive at $speedMps m/s and $homeSec s at home are left out', ({ speedMps, homeSec }) => {
    const getPosition = (timeSec) => {
      const [x, y] = getRunPosition(timeSec);
      return [x + speedMps * clamp(timeSec - 660, 0, 240), y];
    };
    expectSteadyRun(
      computeTrackTotals(buildRecording({ ...options, durationSec: 900 + homeSec, getPosition }), null),
    );
  });

  test('a walk away from the pitch keeps its distance', () => {
    const getPosition = (timeSec) => {
      const [x, y] = getRunPosition(timeSec);
      return [x + 1.5 * Math.max(0, timeSec - 600), y];
    };
    const totals = computeTrackTotals(buildRecording({ ...options, durationSec: 800, getPosition }), null);
    expect(Math.abs(totals.distanceM / 2100 - 1)).toBeLessThan(0.02);
  });

  test('nothing accumulates across a pause with travel', () => {
    const pauses = [{ startT: 300_000, endT: 500_000 }];
    const totals = computeAlteredTotals(
      { ...options, pauses },
      (sample, index) => index >= 400 && offsetPosition(sample, 900, 0),
    );
    expect(totals.durationSec).toBe(400);
    expect(Math.abs(totals.distanceM - 1200)).toBeLessThan(10);
  });

  test('standing still with receiver noise adds almost no distance', () => {
    const random = createRandom(3);
    const totals = computeAlteredTotals({ ...options, speedMps: 0 }, (sample) => ({
      ...offsetPosition(sample, random.getNormal() * 0.3, random.getNormal() * 0.3),
      ...(hasDeviceSpeed && { speedMps: Math.abs(random.getNormal() * 0.25) }),
    }));
    expect(totals.distanceM).toBeLessThan(10);
  });

  test('a fix every five seconds gives the same distance', () => {
    expectSteadyRun(computeTrackTotals(buildRecording({ ...options, intervalSec: 5 }), null));
  });
});

test('the first speeds after signal acquisition are not a sprint', () => {
  expectSteadyRun(computeAlteredTotals({}, (_, index) => index < 4 && { speedMps: 9.5 }));
});

test('a lone speed sample is not the peak', () => {
  expectSteadyRun(computeAlteredTotals({}, (_, index) => index === 300 && { speedMps: 10 }));
});

test('missing and impossible speeds are derived from positions', () => {
  expectSteadyRun(
    computeAlteredTotals({}, (_, index) => index % 10 < 3 && { speedMps: index < 300 ? undefined : 40 }),
  );
});

test('a speed that is always 0 is derived from positions', () => {
  expectSteadyRun(computeAlteredTotals({}, () => ({ speedMps: 0 })));
});

test.each([0, 7])('a speed that stays at %i m/s against the positions is derived from them', (speedMps) => {
  expectSteadyRun(computeAlteredTotals({}, (_, index) => index > 200 && index < 400 && { speedMps }));
});

test("sparse fixes keep the length of turns when they have the device's speed", () => {
  expectSteadyRun(computeTrackTotals(buildRecording({ intervalSec: 5, radiusM: 8 }), null));
});

test.each([
  ['stops', (index) => 3 * Math.min(index, 100)],
  ['goes missing', (index) => (index < 400 ? 3 * index : undefined)],
  ['stalls and then catches up', (index) => (index > 100 && index < 300 ? 300 : 3 * index)],
])("the distance is complete when the device's distance %s", (_, getOdometerM) => {
  expectSteadyRun(computeAlteredTotals({}, (_, index) => ({ distanceM: getOdometerM(index) })));
});

test("the device's distance is used, also when it updates every ten fixes", () => {
  expect(computeAlteredTotals({}, (_, index) => ({ distanceM: 25 * Math.floor(index / 10) })).distanceM).toBe(
    1500,
  );
});

test('a trim limits the totals', () => {
  expect(computeTrackTotals(buildRecording(), { startT: 100_000, endT: 400_000 })).toMatchObject({
    durationSec: 300,
    distanceM: 900,
  });
});

test('a trim outside the recording is ignored', () => {
  expectSteadyRun(computeTrackTotals(buildRecording(), { startT: 700_000, endT: 800_000 }));
});

test.each([3, 20])('a straight journey at %i m/s has a centroid and is not pitch-sized', (speedMps) => {
  const totals = computeTrackTotals(
    buildRecording({ getPosition: (timeSec) => [timeSec * speedMps, 0] }),
    null,
  );
  expect(totals).toMatchObject({ centroid: expect.any(Object), isPitchSized: false });
});

test('slow, tight turns keep their length when the positions are clean', () => {
  const recording = buildRecording({ hasDeviceSpeed: false, intervalSec: 0.5, speedMps: 1.5, radiusM: 3 });
  expect(Math.abs(computeTrackTotals(recording, null).distanceM / 900 - 1)).toBeLessThan(0.04);
});
