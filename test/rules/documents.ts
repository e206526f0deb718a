import { serverTimestamp } from 'firebase/firestore/lite';
import { createDefaultProfile } from '@/logic/profile/profile';
import type { SessionClientFields } from '@/logic/session/session';

const POSITION = { lat: 51.55, lon: -0.03 };

export const PERIOD = { startT: 0, endT: 1000, isRotated: false };

/** No nullable field is null, so that a write evaluates every condition of the rules. */
export const SESSION_FIELDS: SessionClientFields = {
  formatVersion: 1,
  startedAt: '2026-09-06T10:00:00.000Z',
  endedAt: '2026-09-06T11:45:00.000Z',
  timeZone: 'Europe/London',
  source: 'watch',
  title: 'Sunday 5s',
  trim: { startT: 0, endT: 2000 },
  periods: [PERIOD, PERIOD],
  stats: {
    analysisVersion: 1,
    inputKey: 'key',
    durationSec: 6300,
    distanceM: 7000.5,
    peakSpeedMps: 7.5,
    sprintCount: 1,
    sprints: [{ startT: 0, endT: 1000, distanceM: 6, peakSpeedMps: 6 }],
    isSprintCountReliable: true,
    centroid: POSITION,
    isPitchSized: true,
    avgHr: 150,
    maxHr: 151,
    heartRateHistogram: { minBpm: 150, seconds: [6000, 300] },
    deviceCalories: 800,
    pitchId: 'stored',
    zoneDistanceM: { def: 1000, mid: 4000, att: 2000.5 },
    periods: [{ ...PERIOD, distanceM: 7000.5, durationSec: 6300 }],
    thumbnail: { columnCount: 1, rowCount: 1, cells: 'AA==', pitchSize: { lengthM: 100, widthM: 60 } },
  },
};

export const TIMESTAMP_FIELDS = { updatedAt: serverTimestamp() };
export const SESSION = { ...SESSION_FIELDS, ...TIMESTAMP_FIELDS };
export const POINTS = { formatVersion: 1, track: 'AA==' };
export const REMOVED_PITCH = { isRemoved: true, ...TIMESTAMP_FIELDS };
export const PROFILE = createDefaultProfile('UTC', '2026-01-01T00:00:00.000Z');

export const PITCH = {
  corners: [POSITION, POSITION, POSITION, POSITION],
  lengthM: 100,
  widthM: 60,
  venueId: 'stored',
  mappedSessionIds: ['stored'],
  ...TIMESTAMP_FIELDS,
};

export const VENUE = {
  name: null,
  defaultName: 'Unnamed pitch',
  centroidLat: POSITION.lat,
  centroidLon: POSITION.lon,
  sessionCount: 1,
  ...TIMESTAMP_FIELDS,
};

export const SERVER_COLLECTION_NAMES = [
  'accountAddresses',
  'loginCodes',
  'rateLimits',
  'inviteCodes',
  'squadMemberships',
  'purchases',
  'unknownCollection',
];

function createAccountDocuments(uid: string) {
  return {
    [`users/${uid}/sessions/stored`]: { ...SESSION, placeName: 'Unnamed pitch', isFreeUnlocked: false },
    [`users/${uid}/points/stored`]: POINTS,
    [`users/${uid}/sessionTombstones/removed`]: TIMESTAMP_FIELDS,
    [`users/${uid}/pitches/stored`]: PITCH,
    [`users/${uid}/venues/stored`]: VENUE,
    [`users/${uid}/gameReads/stored`]: { status: 'ready' },
    [`users/${uid}/monthlyStats/stored`]: { sessions: 1 },
    [`users/${uid}/unknownCollection/stored`]: {},
    [`squads/stored/members/${uid}`]: { userId: uid },
  };
}

/** The database before each case, by path. The account "deleted" has everything but its user document. */
export const STORED_DOCUMENTS = {
  'users/owner': PROFILE,
  'users/member': PROFILE,
  'users/stranger': PROFILE,
  'users/deleting': { ...PROFILE, deletionStartedAt: PROFILE.createdAt },
  ...createAccountDocuments('owner'),
  ...createAccountDocuments('deleting'),
  ...createAccountDocuments('deleted'),
  // No client can create these halves of a batch. They isolate the owner check of the other half.
  'users/owner/points/points-only': POINTS,
  'users/owner/sessions/session-only': SESSION,
  'users/owner/sessionTombstones/session-only': TIMESTAMP_FIELDS,
  'squads/stored': { name: 'Squad A', ownerId: 'owner' },
  'squads/stored/members/member': { userId: 'member' },
  ...Object.fromEntries(SERVER_COLLECTION_NAMES.map((name) => [`${name}/stored`, { uid: 'owner' }])),
};
