import { readFileSync } from 'node:fs';
import { latLonSchema } from '@/logic/geo/latLon';
import { pitchSchema } from '@/logic/pitch/pitch';
import { profileSettingsSchema } from '@/logic/profile/profile';
import { timeRangeSchema } from '@/logic/recording/timeRange';
import { pointsDocumentSchema, sessionClientFieldsSchema } from '@/logic/session/session';
import { periodSchema, sessionStatsSchema, thumbnailSchema } from '@/logic/session/sessionStats';

const rules = readFileSync('firestore.rules', 'utf8');

/** Returns the names in the first list of strings that follows `anchor` in the rules. */
function findFieldNames(anchor: string): string[] {
  const [, list] = rules.split(anchor)[1].match(/\['(.*?)'\]/);
  return list.split("', '");
}

// A field that the rules do not list makes the server refuse every upload, even when it is optional.
test.each([
  ['function isSessionStats', sessionStatsSchema],
  ['function isThumbnail', thumbnailSchema],
  ['function isHeartRateHistogram', sessionStatsSchema.shape.heartRateHistogram.unwrap()],
  ['stats.zoneDistanceM == null', sessionStatsSchema.shape.zoneDistanceM.unwrap()],
  ['function isLatLon', latLonSchema],
  ['function isTrim', timeRangeSchema],
  ['function isPeriod(', periodSchema],
  ['function isNewSession', sessionClientFieldsSchema],
  ['function isPoints', pointsDocumentSchema],
  ['function isPitch', pitchSchema.omit({ id: true })],
  ['match /users/{uid}', profileSettingsSchema],
])('the rules list the fields of the schema at "%s"', (anchor, schema) => {
  const fieldNames = findFieldNames(anchor).filter((name) => name !== 'updatedAt');

  expect(fieldNames.sort()).toEqual(Object.keys(schema.shape).sort());
});
