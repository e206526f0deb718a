import { z } from 'zod';
import type { NamedPosition } from '../src/venues/getDefaultVenueName';

const SITE_TYPES = ['common', 'park', 'recreation_ground', 'sports_centre', 'stadium'];
const COORDINATE_DECIMAL_COUNT = 5;

const positionSchema = z.tuple([z.number().min(-180).max(180), z.number().min(-90).max(90)], z.number());
const ringSchema = z.array(positionSchema).min(1);

/** Outputs all rings of the geometry, holes included. A point is a ring of one position. */
const ringsSchema = z.union([
  z
    .object({ type: z.literal('Point'), coordinates: positionSchema })
    .transform((point) => [[point.coordinates]]),
  z
    .object({ type: z.literal('Polygon'), coordinates: z.array(ringSchema) })
    .transform((area) => area.coordinates),
  z
    .object({ type: z.literal('MultiPolygon'), coordinates: z.array(z.array(ringSchema)) })
    .transform((area) => area.coordinates.flat()),
  // osmium exports a closed way both as a line and as an area.
  z
    .object({ type: z.enum(['LineString', 'MultiLineString', 'MultiPoint', 'GeometryCollection']) })
    .transform(() => []),
  z.null().transform(() => []),
]);

const tagSchema = z.string().trim().catch('');
const tagsSchema = z.object({ name: tagSchema, leisure: tagSchema, landuse: tagSchema, sport: tagSchema });

const exportSchema = z.object({
  type: z.literal('FeatureCollection'),
  features: z.array(z.object({ properties: tagsSchema.nullable(), geometry: ringsSchema })),
});

type Ring = z.infer<typeof ringSchema>;
type Feature = ReturnType<typeof createFeature>;

function createFeature(tags: z.infer<typeof tagsSchema>, rings: Ring[]) {
  let [west, south, east, north] = [Infinity, Infinity, -Infinity, -Infinity];
  for (const [lon, lat] of rings.flat()) {
    [west, east] = [Math.min(west, lon), Math.max(east, lon)];
    [south, north] = [Math.min(south, lat), Math.max(north, lat)];
  }
  const [lat, lon] = [(south + north) / 2, (west + east) / 2];
  return { ...tags, rings, lat, lon, south, north, boundsArea: (east - west) * (north - south) };
}

/** The even-odd rule: a ray from a position inside crosses an odd number of edges. */
function containsCenter({ rings, south, north }: Feature, { lat, lon }: Feature): boolean {
  if (lat < south || lat > north) return false;
  let isInside = false;
  for (const ring of rings) {
    for (let index = 1; index < ring.length; index++) {
      const [[fromLon, fromLat], [toLon, toLat]] = [ring[index - 1], ring[index]];
      if (fromLat > lat === toLat > lat) continue;
      if (lon < fromLon + ((lat - fromLat) / (toLat - fromLat)) * (toLon - fromLon)) isInside = !isInside;
    }
  }
  return isInside;
}

function isNamedSite({ name, leisure, landuse }: Feature): boolean {
  return name !== '' && (SITE_TYPES.includes(leisure) || SITE_TYPES.includes(landuse));
}

function isFootballGround(feature: Feature): boolean {
  const hasSoccer = feature.sport.split(/\s*;\s*/).includes('soccer');
  return hasSoccer && (feature.leisure === 'pitch' || isNamedSite(feature));
}

/**
 * Returns one entry for each football ground of an OpenStreetMap GeoJSON export. Most pitches have no name,
 * or one such as "Pitch 3", so a pitch takes the name of the smallest named site around it.
 */
export function buildGroundList(geoJson: unknown): NamedPosition[] {
  const result = exportSchema.safeParse(geoJson);
  if (!result.success)
    throw new Error(`geoJson is not a FeatureCollection:\n${z.prettifyError(result.error)}`);
  const features = result.data.features.flatMap(({ properties, geometry }) =>
    properties && geometry.length > 0 ? [createFeature(properties, geometry)] : [],
  );
  const sites = features.filter(isNamedSite).sort((first, second) => first.boundsArea - second.boundsArea);

  return features
    .filter(isFootballGround)
    .map((ground) => {
      const site = isNamedSite(ground)
        ? ground
        : sites.find((candidate) => containsCenter(candidate, ground));
      return {
        name: (site ?? ground).name,
        lat: Number(ground.lat.toFixed(COORDINATE_DECIMAL_COUNT)),
        lon: Number(ground.lon.toFixed(COORDINATE_DECIMAL_COUNT)),
      };
    })
    .filter(({ name }) => name !== '')
    .sort((first, second) => first.lat - second.lat || first.lon - second.lon);
}
