import { signInWithCustomToken } from 'firebase/auth';
import { Timestamp } from 'firebase-admin/firestore';
import { getAdminClients } from '@dev/backend/admin';
import { authDependencies } from '@dev/functions/authDependencies';
import { createKeyedHasher } from '@functions/auth/keyedHasher';
import { getLoginCodeReference } from '@functions/auth/references';
import { createUniqueEmail, readLatestMail, requestLoginCode } from '@test/support/loginCodes';
import { createClient } from '@test/support/players';

const DENIED = { code: 'functions/permission-denied' };
const EXHAUSTED = { code: 'functions/resource-exhausted' };

const { auth, firestore } = getAdminClients();
const client = createClient();
let email: string;

beforeEach(() => {
  email = createUniqueEmail();
});

const requestCode = () => requestLoginCode(client, email);
const getWrongCode = (code: string) => (code === '000000' ? '000001' : '000000');

function verifyCode(code: string, typedEmail = email) {
  return client.callFunction('verifyCode', { email: typedEmail, code, timeZone: 'Europe/London' });
}

async function signIn(typedEmail = email): Promise<string> {
  const { token } = await verifyCode(await requestCode(), typedEmail);
  return (await signInWithCustomToken(client.auth, token)).user.uid;
}

async function failAttempts(code: string, attemptCount: number) {
  for (let index = 0; index < attemptCount; index++) {
    await expect(verifyCode(getWrongCode(code))).rejects.toMatchObject(DENIED);
  }
}

function getCodeReference() {
  return getLoginCodeReference(createKeyedHasher(authDependencies.getHashKey).hashAddress(email));
}

test('the first sign-in creates a default profile in the given time zone', async () => {
  const user = await firestore.doc(`users/${await signIn()}`).get();
  expect(user.data()).toMatchObject({ displayName: null, timeZone: 'Europe/London', isPro: false });
});

test('case and spaces in the address do not change the account', async () => {
  expect(await signIn(` ${email.toUpperCase()} `)).toBe(await signIn());
});

test('an Auth user with the same unverified address does not receive the account', async () => {
  const unverifiedUser = await auth.createUser({ email, password: 'password' });
  expect(await signIn()).not.toBe(unverifiedUser.uid);
});

test('the reply is the same with and without an account', async () => {
  const replyWithoutAccount = await client.callFunction('requestCode', { email });
  await signIn();
  expect(await client.callFunction('requestCode', { email })).toEqual(replyWithoutAccount);
});

test('the mail holds the code in its subject and states the lifetime', async () => {
  const code = await requestCode();
  expect(await readLatestMail(email)).toMatchObject({
    subject: `${code} is your Turfprint code`,
    text: expect.stringContaining('10 minutes'),
  });
});

test('only a hash of the code is stored, with an expiry of 10 minutes', async () => {
  await requestCode();
  const stored = await getCodeReference().get();
  expect(stored.data()).toEqual({
    codeHash: expect.stringMatching(/^[0-9a-f]{64}$/),
    expiresAt: expect.any(Timestamp),
    failedAttemptCount: 0,
  });
  expect((stored.get('expiresAt').toMillis() - stored.createTime.toMillis()) / 60_000).toBeCloseTo(10, 0);
});

test('an expired code is refused', async () => {
  const code = await requestCode();
  await getCodeReference().update({ expiresAt: Timestamp.now() });
  await expect(verifyCode(code)).rejects.toMatchObject(DENIED);
});

test('the code of another address is refused', async () => {
  await expect(verifyCode(await requestCode(), createUniqueEmail())).rejects.toMatchObject(DENIED);
});

test('a code works once, also when it arrives twice concurrently', async () => {
  const code = await requestCode();
  const results = await Promise.allSettled([verifyCode(code), verifyCode(code)]);
  expect(results.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
});

test('the fifth attempt can succeed', async () => {
  const code = await requestCode();
  await failAttempts(code, 4);
  await expect(verifyCode(code)).resolves.toEqual({ token: expect.any(String) });
});

test('concurrent attempts all count toward the limit of 5', async () => {
  const code = await requestCode();
  await Promise.all([1, 2, 3, 4, 5].map(() => failAttempts(code, 1)));
  await expect(verifyCode(code)).rejects.toMatchObject(DENIED);
});

test('an address gets 5 codes an hour', async () => {
  for (let index = 0; index < 5; index++) await requestCode();
  await expect(requestCode()).rejects.toMatchObject(EXHAUSTED);
});

test('after 20 failed attempts an address can neither request nor verify a code', async () => {
  for (const attemptCount of [5, 5, 5, 4]) await failAttempts(await requestCode(), attemptCount);
  const code = await requestCode();
  await failAttempts(code, 1);
  await expect(verifyCode(code)).rejects.toMatchObject(EXHAUSTED);
  await expect(requestCode()).rejects.toMatchObject({ message: expect.stringContaining('addressFailures') });
});

test('a sign-in during an interrupted deletion completes it and creates a new account', async () => {
  const deletedUid = await signIn();
  const deletedUser = firestore.doc(`users/${deletedUid}`);
  await deletedUser.update({ deletionStartedAt: new Date().toISOString() });
  expect(await signIn()).not.toBe(deletedUid);
  expect((await deletedUser.get()).exists).toBe(false);
});

test.each([
  ['requestCode', {}],
  ['requestCode', { email: 'a@turfprint.test, b@turfprint.test' }],
  ['verifyCode', { email: 'a@turfprint.test', code: '12345', timeZone: 'UTC' }],
  ['verifyCode', { email: 'a@turfprint.test', code: 123456, timeZone: 'UTC' }],
  ['verifyCode', null],
])('%s refuses %j', async (name, input) => {
  await expect(client.callFunction(name, input)).rejects.toMatchObject({
    code: 'functions/invalid-argument',
  });
});
