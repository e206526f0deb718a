import { FieldValue, type Transaction } from 'firebase-admin/firestore';
import type { LatLon } from '@/logic/geo/latLon';
import { findNearest, getLatitudeBounds } from '@/logic/venue/findNearest';
import { type Venue, VENUE_RADIUS_M, venueSchema } from '@/logic/venue/venue';
import { getUserCollection } from '../platform/references';
import { getDefaultVenueName } from './getDefaultVenueName';

/** Returns the account's nearest venue. This may write, so `transaction` must have made its other reads. */
export async function findOrCreateVenue(
  transaction: Transaction,
  uid: string,
  centroid: LatLon,
): Promise<Venue> {
  const venues = getUserCollection(uid, 'venues');
  const { minLat, maxLat } = getLatitudeBounds(centroid, VENUE_RADIUS_M);
  const { docs } = await transaction.get(
    venues.where('centroidLat', '>=', minLat).where('centroidLat', '<=', maxLat),
  );
  const candidates = docs.map((document) => {
    const venue = venueSchema.parse({ ...document.data(), id: document.id });
    return { venue, lat: venue.centroidLat, lon: venue.centroidLon };
  });
  const nearest = findNearest(candidates, centroid, VENUE_RADIUS_M);
  if (nearest) return nearest.venue;

  const reference = venues.doc();
  const fields = {
    name: null,
    defaultName: getDefaultVenueName(centroid),
    centroidLat: centroid.lat,
    centroidLon: centroid.lon,
    sessionCount: 1,
  };
  transaction.create(reference, { ...fields, updatedAt: FieldValue.serverTimestamp() });
  return { ...fields, id: reference.id };
}
