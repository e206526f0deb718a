import { once } from 'node:events';
import { logger } from 'firebase-functions';
import { SMTPServer } from 'smtp-server';
import { LOOPBACK_HOST } from '@dev/backend/addresses';
import { authDependencies } from '@dev/functions/authDependencies';
import {
  CLIENT_ATTEMPT_LIMIT,
  CLIENT_CODE_LIMIT,
  CLIENT_STATUS_LIMIT,
  createAuthFunctions,
} from '@functions/auth/createAuthFunctions';
import { authDependencies as productionDependencies } from '@functions/auth/productionDependencies';
import { openIsolatedProject, readAllDocuments } from '@test/support/isolatedProject';
import { createUniqueEmail } from '@test/support/loginCodes';

const { identifyClient } = productionDependencies;

openIsolatedProject();
afterEach(() => jest.restoreAllMocks());

function createRequest(data: object, forwardedFor: string): any {
  const defaults = { code: '123456', timeZone: 'UTC', uid: 'player' };
  return { data: { ...defaults, ...data }, rawRequest: { get: () => forwardedFor } };
}

test.each([
  ['requestCode', CLIENT_CODE_LIMIT, undefined],
  ['verifyCode', CLIENT_ATTEMPT_LIMIT, 'permission-denied'],
  ['getAccountStatus', CLIENT_STATUS_LIMIT, undefined],
])(
  '%s limits a client that forges X-Forwarded-For, and no other client',
  async (name, limit, usualErrorCode) => {
    const callable = createAuthFunctions({ ...authDependencies, identifyClient })[name];
    const getErrorCode = (forwardedFor: string) =>
      callable.run(createRequest({ email: createUniqueEmail() }, forwardedFor)).then(
        () => undefined,
        (error) => error.code,
      );

    for (let index = 0; index < limit.maxCount; index++) {
      expect(await getErrorCode(`198.51.100.${index}, 203.0.113.7`)).toBe(usualErrorCode);
    }
    expect(await getErrorCode('198.51.100.255, 203.0.113.7')).toBe('resource-exhausted');
    expect(await getErrorCode('203.0.113.7, 203.0.113.8')).toBe(usualErrorCode);
  },
);

test('no stored document holds an e-mail address or a client address', async () => {
  const email = createUniqueEmail();
  await createAuthFunctions(authDependencies).requestCode.run(createRequest({ email }, '203.0.113.9'));
  const database = JSON.stringify(await readAllDocuments());
  expect(database).toContain('loginCodes/');
  expect(database).not.toContain(email);
  expect(database).not.toContain('203.0.113.9');
});

describe('with an SMTP server that has no TLS and refuses each recipient', () => {
  const onAuth = jest.fn((_auth, _session, callback) => callback(null, { user: 'user' }));
  const smtpServer = new SMTPServer({
    authOptional: true,
    allowInsecureAuth: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    onAuth,
    onRcptTo: ({ address }, _session, callback) => callback(new Error(`${address} is unknown`)),
  });
  let logError: jest.SpyInstance;

  beforeAll(() => once(smtpServer.listen(0, LOOPBACK_HOST), 'listening'));
  afterAll((done) => void smtpServer.close(done));
  beforeEach(() => {
    logError = jest.spyOn(logger, 'error').mockImplementation();
  });

  function requestCode(credentials?: { user: string; pass: string }) {
    const { port } = smtpServer.server.address() as any;
    const getSmtpSettings = () => ({
      host: LOOPBACK_HOST,
      port,
      sender: 'login@turfprint.test',
      credentials,
    });
    const functions = createAuthFunctions({ ...authDependencies, getSmtpSettings });
    return functions.requestCode.run(createRequest({ email: createUniqueEmail() }, ''));
  }

  test('requestCode is unavailable and logs no address', async () => {
    await expect(requestCode()).rejects.toMatchObject({ code: 'unavailable' });
    expect(logError.mock.calls).toEqual([
      ['sendMail failed.', { errorCode: 'EENVELOPE', responseCode: 550 }],
    ]);
  });

  test('the credentials are not sent', async () => {
    await expect(requestCode({ user: 'user', pass: 'password' })).rejects.toMatchObject({
      code: 'unavailable',
    });
    expect(onAuth).not.toHaveBeenCalled();
  });
});
