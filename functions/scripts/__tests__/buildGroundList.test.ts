import { buildGroundList } from '../buildGroundList';

const PITCH_TAGS = { leisure: 'pitch', sport: 'soccer' };

const createRing = (lon: number, lat: number, size: number) => [
  [lon, lat],
  [lon + size, lat],
  [lon + size, lat + size],
  [lon, lat + size],
  [lon, lat],
];
const createFeature = (properties, type: string, coordinates) => ({
  properties,
  geometry: { type, coordinates },
});
const createArea = (properties, ...rings) => createFeature(properties, 'Polygon', rings);
const buildFromFeatures = (...features) => buildGroundList({ type: 'FeatureCollection', features });

test('a named pitch is listed at its centre, as a point, a polygon or a multipolygon', () => {
  expect(
    buildFromFeatures(
      createFeature({ ...PITCH_TAGS, name: ' Ground A ' }, 'Point', [10.1234567, 50, 12]),
      createArea({ ...PITCH_TAGS, name: 'Ground B' }, createRing(10, 51, 0.002)),
      createFeature({ ...PITCH_TAGS, name: 'Ground C' }, 'MultiPolygon', [[createRing(10, 52, 0.002)]]),
    ),
  ).toEqual([
    { name: 'Ground A', lat: 50, lon: 10.12346 },
    { name: 'Ground B', lat: 51.001, lon: 10.001 },
    { name: 'Ground C', lat: 52.001, lon: 10.001 },
  ]);
});

test('each pitch takes the name of the smallest site around it', () => {
  const grounds = buildFromFeatures(
    createArea({ leisure: 'park', name: 'Large Park' }, createRing(10, 50, 0.1)),
    createArea({ landuse: 'recreation_ground', name: 'Small Ground' }, createRing(10, 50, 0.01)),
    createArea({ ...PITCH_TAGS, name: 'Pitch 3' }, createRing(10.001, 50.001, 0.001)),
    createArea(PITCH_TAGS, createRing(10.05, 50.05, 0.001)),
  );
  expect(grounds.map(({ name }) => name)).toEqual(['Small Ground', 'Large Park']);
});

test('an unnamed pitch beside a site, or in a hole of it, is left out', () => {
  expect(
    buildFromFeatures(
      createArea({ leisure: 'park', name: 'Park' }, createRing(10, 50, 0.1), createRing(10.04, 50.04, 0.02)),
      createArea(PITCH_TAGS, createRing(10.05, 50.05, 0.001)),
      createArea(PITCH_TAGS, createRing(9.9, 50.05, 0.001)),
    ),
  ).toEqual([]);
});

test.each([
  [{ leisure: 'pitch', sport: 'hockey; soccer' }, 1],
  [{ leisure: 'stadium', sport: 'soccer' }, 1],
  [{ leisure: 'pitch', sport: 'table_soccer' }, 0],
  [{ shop: 'sports', sport: 'soccer' }, 0],
])('the tags %j give %i grounds', (tags, expectedCount) => {
  expect(buildFromFeatures(createFeature({ ...tags, name: 'A' }, 'Point', [10, 50]))).toHaveLength(
    expectedCount,
  );
});

test('lines and features without geometry or properties are skipped', () => {
  const tags = { ...PITCH_TAGS, name: 'A' };
  expect(
    buildFromFeatures(
      createFeature(tags, 'LineString', createRing(10, 50, 0.001)),
      createFeature(null, 'Point', [10, 50]),
      { properties: tags, geometry: null },
    ),
  ).toEqual([]);
});

test('raw Overpass JSON and projected coordinates are refused', () => {
  expect(() => buildGroundList({ elements: [] })).toThrow('not a FeatureCollection');
  expect(() => buildFromFeatures(createFeature(PITCH_TAGS, 'Point', [536_000, 186_000]))).toThrow(
    'features[0]',
  );
});
