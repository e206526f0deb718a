import { PITCH, POINTS, PROFILE, SERVER_COLLECTION_NAMES, TIMESTAMP_FIELDS, VENUE } from './documents';
import {
  createDeleteBatch,
  createOwnerCase,
  createUploadBatch,
  deleteDocument,
  type RulesCase,
  type RulesRequest,
  setDocument,
  updateDocument,
} from './requests';

type Operation = 'get' | 'list' | 'create' | 'update' | 'delete';

/** `accountUid` is the account whose documents the caller requests. */
const CALLERS = [
  { role: 'signed out', uid: null, accountUid: 'owner' },
  { role: 'stranger', uid: 'stranger', accountUid: 'owner' },
  { role: 'squad member', uid: 'member', accountUid: 'owner' },
  { role: 'owner', uid: 'owner', accountUid: 'owner' },
  { role: 'owner during deletion', uid: 'deleting', accountUid: 'deleting' },
  { role: 'deleted owner', uid: 'deleted', accountUid: 'deleted' },
];

function createRequests(collectionPath: string, id: string, data: object, changes: object = data) {
  return {
    get: { operation: 'get', path: `${collectionPath}/${id}` },
    list: { operation: 'list', path: collectionPath },
    create: [setDocument(`${collectionPath}/new`, data)],
    update: [updateDocument(`${collectionPath}/${id}`, changes)],
    delete: [deleteDocument(`${collectionPath}/${id}`)],
  } satisfies Record<Operation, RulesRequest>;
}

/** Each request is well formed, so that only the caller's role decides the result. */
function getCollections(uid: string) {
  const createUserRequests = (name: string, data: object, changes?: object) =>
    createRequests(`users/${uid}/${name}`, 'stored', data, changes);
  const sessionBatches = { create: createUploadBatch(uid, 'new'), delete: createDeleteBatch(uid, 'stored') };
  const readOperations = ['get', 'list'];

  return [
    {
      name: 'users',
      requests: {
        ...createRequests('users', uid, PROFILE, { units: 'mi' }),
        create: [setDocument(`users/${uid === 'deleted' ? uid : 'new'}`, PROFILE)],
      },
      ownerOperations: ['get', 'update'],
      inactiveOwnerOperations: ['get'],
    },
    {
      name: 'sessions',
      requests: {
        ...createUserRequests('sessions', { title: null, ...TIMESTAMP_FIELDS }),
        ...sessionBatches,
      },
      ownerOperations: [...readOperations, 'create', 'update', 'delete'],
    },
    {
      name: 'points',
      requests: {
        ...createUserRequests('points', POINTS),
        create: sessionBatches.create,
        delete: [deleteDocument(`users/${uid}/points/removed`)],
      },
      ownerOperations: [...readOperations, 'create', 'delete'],
    },
    {
      name: 'sessionTombstones',
      requests: createRequests(`users/${uid}/sessionTombstones`, 'removed', TIMESTAMP_FIELDS),
      ownerOperations: [...readOperations, 'create', 'update'],
    },
    {
      name: 'pitches',
      requests: createUserRequests('pitches', PITCH),
      ownerOperations: [...readOperations, 'create', 'update'],
    },
    {
      name: 'venues',
      requests: createUserRequests('venues', VENUE, { name: 'The cage', ...TIMESTAMP_FIELDS }),
      ownerOperations: [...readOperations, 'update'],
    },
    {
      name: 'gameReads',
      requests: createUserRequests('gameReads', { status: 'pending' }),
      ownerOperations: readOperations,
    },
    {
      name: 'monthlyStats',
      requests: createUserRequests('monthlyStats', { sessions: 9 }),
      ownerOperations: readOperations,
    },
    { name: 'an unknown user collection', requests: createUserRequests('unknownCollection', { value: 1 }) },
    {
      name: 'squads',
      requests: createRequests('squads', 'stored', { ownerId: uid }),
      ownerOperations: ['get'],
      memberOperations: ['get'],
    },
    {
      name: 'squad members',
      requests: createRequests('squads/stored/members', uid, { userId: uid }),
      ownerOperations: readOperations,
      memberOperations: readOperations,
    },
    ...SERVER_COLLECTION_NAMES.map((name) => ({ name, requests: createRequests(name, 'stored', { uid }) })),
  ] as {
    name: string;
    requests: Record<Operation, RulesRequest>;
    ownerOperations?: string[];
    memberOperations?: string[];
    inactiveOwnerOperations?: string[];
  }[];
}

const roleCases = CALLERS.flatMap(({ role, uid, accountUid }) =>
  getCollections(accountUid).flatMap(({ name, requests, ...collection }) => {
    const allowedOperations =
      {
        owner: collection.ownerOperations,
        'squad member': collection.memberOperations,
        'owner during deletion': collection.inactiveOwnerOperations,
        'deleted owner': collection.inactiveOwnerOperations,
      }[role] ?? [];
    return Object.entries(requests).map(([operation, request]) => ({
      name: `${role}: ${operation} ${name}`,
      uid,
      request,
      isAllowed: allowedOperations.includes(operation),
    }));
  }),
);

const [setSession, setPoints] = createUploadBatch('owner', 'new');
const [deleteSession, deletePoints, setTombstone] = createDeleteBatch('owner', 'stored');

const batchCases = [
  createOwnerCase('a repeated delete batch', createDeleteBatch('owner', 'removed'), true),
  createOwnerCase('a delete batch for a session never uploaded', createDeleteBatch('owner', 'new'), true),
  createOwnerCase('a get of a missing session', { operation: 'get', path: 'users/owner/sessions/new' }, true),
  createOwnerCase('a session without points', [setSession], false),
  createOwnerCase('points without a session', [setPoints], false),
  createOwnerCase('an upload of an id with a tombstone', createUploadBatch('owner', 'removed'), false),
  createOwnerCase('an upload over a stored session', createUploadBatch('owner', 'stored'), false),
  createOwnerCase('an upload with an invalid id', createUploadBatch('owner', 'two words'), false),
  createOwnerCase('a delete that keeps the points', [deleteSession, setTombstone], false),
  createOwnerCase('a delete without a tombstone', [deleteSession, deletePoints], false),
  createOwnerCase('a delete of the points alone', [deletePoints], false),
  createOwnerCase('a tombstone for a session that stays', [setTombstone], false),
  ...['sessions', 'points', 'members'].map((path) =>
    createOwnerCase(`a collection group query of ${path}`, { operation: 'listGroup', path }, false),
  ),
  {
    name: 'a stranger who adds their own membership',
    uid: 'stranger',
    request: [setDocument('squads/stored/members/stranger', { userId: 'stranger' })],
    isAllowed: false,
  },
];

const halfBatchCases = Object.entries({
  'create the session of stored points': createUploadBatch('owner', 'points-only')[0],
  'create the points of a stored session': createUploadBatch('owner', 'session-only')[1],
  'delete a session that has a tombstone': createDeleteBatch('owner', 'session-only')[0],
}).map(([name, write]) => ({
  name: `stranger: ${name}`,
  uid: 'stranger',
  request: [write],
  isAllowed: false,
}));

export const accessCases: RulesCase[] = [...roleCases, ...batchCases, ...halfBatchCases];
