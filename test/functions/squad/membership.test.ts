import { MAX_MEMBER_COUNT, MAX_SQUAD_COUNT } from '@/logic/squad/squad';
import { createSeedSquad } from '@dev/seed/createSeedSquad';
import { getUserReference } from '@functions/platform/references';
import { createSquad, joinSquad, leaveSquad, removeMember } from '@functions/squad/membership';
import { removePlayerFromAllSquads } from '@functions/squad/removePlayerFromAllSquads';
import {
  getInviteCodeReference,
  getSquadCollection,
  readSquad,
  readSquadsOfPlayer,
} from '@functions/squad/squadDocuments';
import { renameSquad, replaceInviteCode } from '@functions/squad/squadSettings';
import { createAccount } from '@test/support/accounts';
import { openIsolatedProject, readAllDocuments } from '@test/support/isolatedProject';

beforeAll(openIsolatedProject);

const createAccounts = (count: number) => Promise.all(Array.from({ length: count }, () => createAccount()));

async function createSquadOf(memberCount: number) {
  const uids = await createAccounts(memberCount);
  return { ...(await createSeedSquad('Rovers', uids[0], uids.slice(1))), uids };
}

async function readMemberDocumentIds(squadId: string) {
  return (await getSquadCollection().doc(squadId).collection('members').get()).docs.map(({ id }) => id);
}

const getRefusalDetails = (results) => results.flatMap((result) => result.reason?.details ?? []);

test('a repeated join adds the player once', async () => {
  const { id, inviteCode, uids } = await createSquadOf(2);
  await joinSquad(uids[1], inviteCode);
  expect((await readSquad(id)).memberIds).toEqual(uids);
  expect(await readMemberDocumentIds(id)).toEqual([...uids].sort());
});

test('a replaced code stops working, and the new one works', async () => {
  const { id, inviteCode, uids } = await createSquadOf(1);
  const uid = await createAccount();
  await replaceInviteCode(uids[0], id);
  await expect(joinSquad(uid, inviteCode)).rejects.toMatchObject({ code: 'not-found' });
  expect(await joinSquad(uid, (await readSquad(id)).inviteCode)).toBe(id);
});

test('a removed member cannot return with the old code', async () => {
  const { id, inviteCode, uids } = await createSquadOf(2);
  await removeMember(uids[0], id, uids[1]);
  await expect(joinSquad(uids[1], inviteCode)).rejects.toMatchObject({ code: 'not-found' });
  expect(await readMemberDocumentIds(id)).toEqual([uids[0]]);
  expect(await readSquadsOfPlayer(uids[1])).toEqual([]);
});

test('only the owner can rename, replace the code and remove a member', async () => {
  const { id, uids } = await createSquadOf(3);
  const expectedSquad = await readSquad(id);
  for (const uid of [uids[1], await createAccount()]) {
    for (const changeSquad of [
      () => renameSquad(uid, id, 'Taken'),
      () => replaceInviteCode(uid, id),
      () => removeMember(uid, id, uids[2]),
    ]) {
      await expect(changeSquad()).rejects.toMatchObject({ code: 'permission-denied' });
    }
  }
  expect(await readSquad(id)).toEqual(expectedSquad);
});

test('when the owner leaves, the earliest remaining member owns the squad', async () => {
  const { id, uids } = await createSquadOf(3);
  await leaveSquad(uids[0], id);
  expect(await readSquad(id)).toMatchObject({ ownerId: uids[1], memberIds: uids.slice(1) });
});

test('when the last member leaves, the squad and its code are deleted', async () => {
  const { id, inviteCode, uids } = await createSquadOf(1);
  await leaveSquad(uids[0], id);
  expect(await readSquad(id)).toBeNull();
  expect(await readMemberDocumentIds(id)).toEqual([]);
  expect((await getInviteCodeReference(inviteCode).get()).exists).toBe(false);
});

test('removePlayerFromAllSquads can be repeated, and leaves the uid in no squad record', async () => {
  const [uid, otherUid] = await createAccounts(2);
  await createSeedSquad('Alone', uid);
  await createSeedSquad('Owned', uid, [otherUid]);
  await createSeedSquad('Joined', otherUid, [uid]);
  await removePlayerFromAllSquads(uid);
  await removePlayerFromAllSquads(uid);
  await getUserReference(uid).delete();
  expect(JSON.stringify(await readAllDocuments())).not.toContain(uid);
  expect((await readSquadsOfPlayer(otherUid)).map(({ ownerId }) => ownerId)).toEqual([otherUid, otherUid]);
});

test('an account whose deletion has started cannot join', async () => {
  const { inviteCode, uids } = await createSquadOf(1);
  const uid = await createAccount();
  await getUserReference(uid).update({ deletionStartedAt: new Date().toISOString() });
  await expect(joinSquad(uid, inviteCode)).rejects.toMatchObject({ code: 'unauthenticated' });
  expect((await readSquadsOfPlayer(uids[0]))[0].memberIds).toEqual(uids);
});

test('concurrent joins do not exceed the member limit', async () => {
  const { id, inviteCode } = await createSquadOf(MAX_MEMBER_COUNT - 1);
  const uids = await createAccounts(3);
  const results = await Promise.allSettled(uids.map((uid) => joinSquad(uid, inviteCode)));
  expect(getRefusalDetails(results)).toEqual(['memberCount', 'memberCount']);
  expect(await readMemberDocumentIds(id)).toHaveLength(MAX_MEMBER_COUNT);
});

test('a concurrent join and creations do not exceed the squad limit', async () => {
  const uid = await createAccount();
  const { inviteCode } = await createSquadOf(1);
  for (let count = 1; count < MAX_SQUAD_COUNT; count++) await createSquad(uid, 'Rovers');
  const results = await Promise.allSettled([
    joinSquad(uid, inviteCode),
    createSquad(uid, 'A'),
    createSquad(uid, 'B'),
  ]);
  expect(getRefusalDetails(results)).toEqual(['squadCount', 'squadCount']);
  expect(await readSquadsOfPlayer(uid)).toHaveLength(MAX_SQUAD_COUNT);
});
