import { inspect } from 'node:util';
import { deleteField, Timestamp } from 'firebase/firestore/lite';
import { MAX_MAPPED_SESSION_COUNT } from '@/logic/pitch/pitch';
import {
  BIRTH_YEAR_RANGE,
  MAX_DISPLAY_NAME_LENGTH,
  MAX_HR_RANGE,
  WEIGHT_KG_RANGE,
} from '@/logic/profile/profile';
import { MAX_TITLE_LENGTH } from '@/logic/session/session';
import { MAX_VENUE_NAME_LENGTH } from '@/logic/venue/venue';
import { PERIOD, PITCH, POINTS, REMOVED_PITCH, SESSION, TIMESTAMP_FIELDS } from './documents';
import {
  createDeleteBatch,
  createOwnerCase,
  createUploadBatch,
  type RulesCase,
  setDocument,
  updateDocument,
  type Write,
} from './requests';

/** The values to try for each field, by its dotted path. `undefined` omits the field. */
type FieldValues = Record<string, { allowed?: unknown[]; denied?: unknown[] }>;

const createText = (length: number) => 'a'.repeat(length);
const createList = (length: number, element: unknown = 0) => Array(length).fill(element);

function createNameValues(maxLength: number) {
  return {
    allowed: [null, createText(maxLength), 'é'.repeat(maxLength), '🏆'.repeat(maxLength)],
    denied: ['', createText(maxLength + 1), 7, ['a']],
  };
}

function createRangeValues({ min, max }, ...otherDeniedValues: unknown[]) {
  return { allowed: [min, max], denied: [min - 1, max + 1, NaN, String(min), ...otherDeniedValues] };
}

const EXTRA_FIELD = { denied: [true] };
const MEASUREMENT = { allowed: [0], denied: [-1, NaN, Infinity, '1', null, undefined] };
const NULLABLE_INTEGER = { allowed: [null], denied: [1.5, '1', undefined] };
const BOOLEAN = { denied: ['true', null] };
const ISO_DATE = { denied: ['yesterday', '2026-13-06T10:00:00.000Z', Timestamp.fromMillis(0), undefined] };
const UPDATED_AT = { denied: [Timestamp.fromMillis(0), undefined] };
const TIME_ZONE = { denied: ['', createText(65), null] };

const SESSION_EDIT_VALUES: FieldValues = {
  updatedAt: UPDATED_AT,
  title: createNameValues(MAX_TITLE_LENGTH),
  trim: { allowed: [null], denied: ['all'] },
  'trim.extra': EXTRA_FIELD,
  'trim.startT': MEASUREMENT,
  'trim.endT': MEASUREMENT,
  periods: { allowed: [null, [PERIOD]], denied: [[], createList(3, PERIOD)] },
  'periods.0.extra': EXTRA_FIELD,
  'periods.0.startT': MEASUREMENT,
  'periods.1.isRotated': { allowed: [null], denied: ['true', undefined] },
  stats: { denied: [null, {}] },
  'stats.extra': EXTRA_FIELD,
  'stats.analysisVersion': { denied: ['1'] },
  'stats.inputKey': { denied: [1] },
  'stats.durationSec': MEASUREMENT,
  'stats.distanceM': MEASUREMENT,
  'stats.peakSpeedMps': MEASUREMENT,
  'stats.sprintCount': { denied: [1.5] },
  'stats.sprints': { allowed: [[]], denied: [createList(3001), 'none'] },
  'stats.isSprintCountReliable': BOOLEAN,
  'stats.centroid': { allowed: [null] },
  'stats.centroid.extra': EXTRA_FIELD,
  'stats.centroid.lat': createRangeValues({ min: -90, max: 90 }),
  'stats.centroid.lon': createRangeValues({ min: -180, max: 180 }),
  'stats.isPitchSized': BOOLEAN,
  'stats.avgHr': NULLABLE_INTEGER,
  'stats.maxHr': NULLABLE_INTEGER,
  'stats.heartRateHistogram': { allowed: [null] },
  'stats.heartRateHistogram.extra': EXTRA_FIELD,
  'stats.heartRateHistogram.seconds': { denied: [createList(257)] },
  'stats.deviceCalories': NULLABLE_INTEGER,
  'stats.pitchId': { allowed: [null], denied: [createText(129)] },
  'stats.zoneDistanceM': { allowed: [null] },
  'stats.zoneDistanceM.extra': EXTRA_FIELD,
  'stats.periods': { denied: [createList(3)] },
  'stats.thumbnail': { allowed: [null] },
  'stats.thumbnail.extra': EXTRA_FIELD,
  'stats.thumbnail.cells': { denied: [createText(32769)] },
  extra: EXTRA_FIELD,
  gameKey: { denied: ['key'] },
  isFreeUnlocked: { denied: [true] },
  venueId: { denied: ['stored'] },
  placeName: { denied: ['Wembley'] },
  ranked: { denied: [{ distanceM: 99_000 }] },
  rankedInputKey: { denied: ['key'] },
};

const SESSION_CREATE_VALUES: FieldValues = {
  ...SESSION_EDIT_VALUES,
  formatVersion: { denied: [2, undefined] },
  startedAt: ISO_DATE,
  endedAt: ISO_DATE,
  timeZone: TIME_ZONE,
  source: { allowed: ['health', 'file'], denied: ['phone'] },
};

const SESSION_UPDATE_VALUES: FieldValues = {
  ...SESSION_EDIT_VALUES,
  placeName: { denied: ['Wembley', deleteField()] },
  formatVersion: { denied: [2] },
  startedAt: { denied: ['2026-09-05T10:00:00.000Z'] },
  endedAt: { denied: ['2026-09-07T10:00:00.000Z'] },
  timeZone: { denied: ['UTC'] },
  source: { denied: ['file'] },
};

const POINTS_VALUES: FieldValues = {
  extra: EXTRA_FIELD,
  formatVersion: { denied: [2] },
  track: { allowed: [createText(1_000_000)], denied: ['', createText(1_000_001), [1], undefined] },
};

const PITCH_VALUES: FieldValues = {
  extra: EXTRA_FIELD,
  updatedAt: UPDATED_AT,
  corners: { denied: [PITCH.corners.slice(1), createList(5, PITCH.corners[0])] },
  ...Object.fromEntries([0, 1, 2, 3].map((index) => [`corners.${index}.lat`, { denied: [91] }])),
  lengthM: createRangeValues({ min: 40, max: 130 }),
  widthM: createRangeValues({ min: 25, max: 100 }),
  venueId: { allowed: [null], denied: [7, createText(129)] },
  mappedSessionIds: {
    allowed: [createList(MAX_MAPPED_SESSION_COUNT, 'id')],
    denied: [createList(MAX_MAPPED_SESSION_COUNT + 1, 'id')],
  },
};

const REMOVED_PITCH_VALUES: FieldValues = {
  extra: EXTRA_FIELD,
  updatedAt: UPDATED_AT,
  isRemoved: { allowed: [true], denied: [false] },
};

const USER_VALUES: FieldValues = {
  displayName: createNameValues(MAX_DISPLAY_NAME_LENGTH),
  birthYear: createRangeValues(BIRTH_YEAR_RANGE, 1990.5),
  weightKg: createRangeValues(WEIGHT_KG_RANGE),
  maxHrOverride: createRangeValues(MAX_HR_RANGE, 180.5),
  units: { allowed: ['mi'], denied: ['yd', deleteField()] },
  timeZone: TIME_ZONE,
  extra: EXTRA_FIELD,
  isPro: { denied: [true] },
  proExpiresAt: { denied: ['2100-01-01T00:00:00.000Z', deleteField()] },
  freeSessionUsed: { denied: [true, deleteField()] },
  createdAt: { denied: ['2020-01-01T00:00:00.000Z'] },
  deletionStartedAt: { denied: ['2026-01-01T00:00:00.000Z'] },
};

const VENUE_VALUES: FieldValues = {
  name: createNameValues(MAX_VENUE_NAME_LENGTH),
  updatedAt: UPDATED_AT,
  extra: EXTRA_FIELD,
  defaultName: { denied: ['Wembley'] },
  centroidLat: { denied: [0] },
  centroidLon: { denied: [0] },
  sessionCount: { denied: [99] },
};

function replaceField(container, [key, ...nestedKeys]: string[], value: unknown) {
  const copy = Array.isArray(container) ? [...container] : { ...container };
  copy[key] = nestedKeys.length === 0 ? value : replaceField(container[key], nestedKeys, value);
  if (copy[key] === undefined) delete copy[key];
  return copy;
}

function describeValue(value: unknown): string {
  if (typeof value === 'string' && value.length > 30) return `${value.length} code units of ${[...value][0]}`;
  if (Array.isArray(value)) return `a list of ${value.length}`;
  return inspect(value, { depth: 0, breakLength: Infinity });
}

function createCases(
  name: string,
  data: object,
  values: FieldValues,
  createBatch: (data: object) => Write[],
) {
  return Object.entries(values).flatMap(([fieldPath, { allowed = [], denied = [] }]) =>
    [...allowed, ...denied].map((value, index) =>
      createOwnerCase(
        `${name} with ${fieldPath} = ${describeValue(value)}`,
        createBatch(replaceField(data, fieldPath.split('.'), value)),
        index < allowed.length,
      ),
    ),
  );
}

const updateAt = (path: string) => (data: object) => [updateDocument(`users/owner${path}`, data)];
const setPitch = (id: string) => (data: object) => [setDocument(`users/owner/pitches/${id}`, data)];

export const valueCases: RulesCase[] = [
  ...createCases('create a session', SESSION, SESSION_CREATE_VALUES, (session) =>
    createUploadBatch('owner', 'new', session),
  ),
  ...createCases('update a session', SESSION, SESSION_UPDATE_VALUES, updateAt('/sessions/stored')),
  ...createCases('create points', POINTS, POINTS_VALUES, (points) =>
    createUploadBatch('owner', 'new', SESSION, points),
  ),
  ...createCases('create a pitch', PITCH, PITCH_VALUES, setPitch('new')),
  ...createCases('update a pitch', PITCH, PITCH_VALUES, setPitch('stored')),
  ...createCases('remove a pitch', REMOVED_PITCH, REMOVED_PITCH_VALUES, setPitch('stored')),
  ...createCases('update the user', {}, USER_VALUES, updateAt('')),
  ...createCases(
    'update a venue',
    { name: 'A', ...TIMESTAMP_FIELDS },
    VENUE_VALUES,
    updateAt('/venues/stored'),
  ),
  ...createCases(
    'write a tombstone',
    TIMESTAMP_FIELDS,
    { extra: EXTRA_FIELD, updatedAt: UPDATED_AT },
    (data) => createDeleteBatch('owner', 'stored', data),
  ),
];
