import { analyzeRecording } from '@/logic/analysis/analyzeRecording';
import { createRandom } from '@dev/generator/random';
import { buildRecording, createSprintProfile, offsetPosition } from '@test/support/recordings';

const buildPositionRecording = (speedMps) => buildRecording({ hasDeviceSpeed: false, speedMps });

/** Repeats the previous position in the last `repeatCount` fixes of every `intervalCount`. */
function repeatPositions(recording, repeatCount, intervalCount) {
  const locations = recording.locations.map((sample, index) => {
    const lagCount = Math.max(0, (index % intervalCount) - (intervalCount - 1 - repeatCount));
    const { lat, lon } = recording.locations[index - lagCount];
    return { ...sample, lat, lon };
  });
  return { ...recording, locations };
}

function addPositionNoise(recording, standardDeviationM) {
  const random = createRandom(1);
  const getErrorM = () => standardDeviationM * random.getNormal();
  const locations = recording.locations.map((sample) => ({
    ...sample,
    ...offsetPosition(sample, getErrorM(), getErrorM()),
  }));
  return { ...recording, locations };
}

describe('repeated positions', () => {
  test.each([1, 2])('%i in a row while running add no sprint', (repeatCount) => {
    const { stats } = analyzeRecording(repeatPositions(buildPositionRecording(3.8), repeatCount, 20));
    expect(stats).toMatchObject({ sprintCount: 0, isSprintCountReliable: true });
    expect(Math.abs(stats.peakSpeedMps - 3.8)).toBeLessThan(0.2);
    expect(Math.abs(stats.distanceM / 2280 - 1)).toBeLessThan(0.01);
  });

  test('are kept while the player stands still', () => {
    const recording = buildPositionRecording((timeSec) => (timeSec % 100 < 50 ? 3 : 0));
    expect(analyzeRecording(recording).track.t).toHaveLength(recording.locations.length);
  });

  test('are kept with device speed', () => {
    const recording = repeatPositions(buildRecording(), 1, 20);
    expect(analyzeRecording(recording).track.t).toHaveLength(recording.locations.length);
  });

  test('make the sprint count unreliable when frequent', () => {
    const { stats } = analyzeRecording(repeatPositions(buildPositionRecording(3), 1, 4));
    expect(stats.isSprintCountReliable).toBe(false);
  });
});

describe('independent position noise', () => {
  test.each([0.5, 0.75])('of %p m adds under 5 percent to the distance of a walk', (noiseM) => {
    const { stats } = analyzeRecording(addPositionNoise(buildPositionRecording(1.5), noiseM));
    expect(Math.abs(stats.distanceM / 900 - 1)).toBeLessThan(0.05);
  });

  test('is smoothed without losing sprints', () => {
    const speedMps = createSprintProfile([100, 200, 300], { speedMps: 7 });
    const { stats } = analyzeRecording(addPositionNoise(buildPositionRecording(speedMps), 0.5));
    expect(stats.sprintCount).toBe(3);
  });

  test.each([
    [0.3, true],
    [0.75, false],
  ])('of %p m sets isSprintCountReliable to %p', (noiseM, expected) => {
    const { stats } = analyzeRecording(addPositionNoise(buildPositionRecording(3), noiseM));
    expect(stats.isSprintCountReliable).toBe(expected);
  });
});
