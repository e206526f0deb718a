import { analyzeRecording } from '@/logic/analysis/analyzeRecording';
import { getDistanceM } from '@/logic/geo/projection';
import {
  buildPitch,
  buildRecording,
  buildTwoHalves,
  createOrbit,
  DEFAULT_CENTER,
  offsetPosition,
} from '@test/support/recordings';
import { computeThumbnailContours } from '../thumbnailContours';
import { computeFrameContours, computeMapContours } from '../trackContours';

const pitches = [buildPitch()];
const getPeakVertices = (levels) => levels.at(-1).polygons.flat(2);

function expectPeakNear({ levels }, [expectedX, expectedY]) {
  const offsetsM = getPeakVertices(levels).map(([x, y]) => Math.hypot(x - expectedX, y - expectedY));
  expect(Math.max(...offsetsM)).toBeLessThan(8);
}

describe('a left back who swaps ends', () => {
  const analysis = analyzeRecording(buildTwoHalves([-30, 20], [30, -20]), { pitches });

  test('has a thumbnail of about 1 KB', () => {
    expect(analysis.stats.thumbnail.cells.length).toBeLessThan(1400);
  });

  test.each([
    ['thumbnail', computeThumbnailContours(analysis.stats.thumbnail)],
    ['full-size heatmap', computeFrameContours(analysis)],
  ])('is on one wing of the %s, in 20 or more ascending levels', (_, contours) => {
    const levels = contours.levels.map(({ level }) => level);
    expect(contours).toMatchObject({ width: 100, height: 64 });
    expect(levels.length).toBeGreaterThanOrEqual(20);
    expect(levels).toEqual([...levels].sort());
    expectPeakNear(contours, [20, 12]);
  });

  test('is where the half was played on the map', () => {
    const expectedPosition = offsetPosition(DEFAULT_CENTER, 30, -20);
    const vertices = getPeakVertices(computeMapContours(analysis, analysis.periods[1]));
    expect(Math.max(...vertices.map((vertex) => getDistanceM(vertex, expectedPosition)))).toBeLessThan(8);
  });

  test('has no contours during the break', () => {
    expect(computeFrameContours(analysis, { startT: 650_000, endT: 850_000 }).levels).toEqual([]);
  });
});

test('standing on the touchline for most of the game is not the peak', () => {
  const getPosition = (timeSec) => (timeSec < 400 ? createOrbit(-20, 0)(timeSec) : [0, -32]);
  expectPeakNear(
    computeFrameContours(analyzeRecording(buildRecording({ durationSec: 1500, getPosition }), { pitches })),
    [30, 32],
  );
});

test('density is weighted by time, not by sample count', () => {
  const recording = buildTwoHalves([-30, 0], [-10, 20]);
  const locations = recording.locations.filter(({ t }) => (t < 600_000 ? t % 4000 === 0 : t > 1_200_000));
  expectPeakNear(computeFrameContours(analyzeRecording({ ...recording, locations }, { pitches })), [20, 32]);
});

test('without a pitch, a north-south track lies horizontally in a 3:2 frame', () => {
  const getPosition = (timeSec) => [5 * Math.cos(timeSec / 7), 30 * Math.sin(timeSec / 10)];
  const { width, height, levels } = computeThumbnailContours(
    analyzeRecording(buildRecording({ getPosition })).stats.thumbnail,
  );
  const [spanX, spanY] = [0, 1].map((axis) => {
    const values = levels[0].polygons.flat(2).map((point) => point[axis]);
    return Math.max(...values) - Math.min(...values);
  });
  expect(width / height).toBe(1.5);
  expect(spanX).toBeGreaterThan(2 * spanY);
});
