import { authDependencies } from '../productionDependencies';

const SETTINGS = {
  SMTP_HOST: '127.0.0.1',
  SMTP_PORT: '587',
  SMTP_USER: 'user',
  SMTP_PASSWORD: 'password',
  SMTP_SENDER: 'login@example.com',
  AUTH_HASH_KEY: 'key',
};

afterEach(() => jest.restoreAllMocks());

function readSettings(environment: object) {
  jest.replaceProperty(process, 'env', { ...process.env, ...environment });
  return { ...authDependencies.getSmtpSettings(), hashKey: authDependencies.getHashKey() };
}

test('the settings come from params and secrets', () => {
  expect(readSettings(SETTINGS)).toEqual({
    host: '127.0.0.1',
    port: 587,
    sender: 'login@example.com',
    credentials: { user: 'user', pass: 'password' },
    hashKey: 'key',
  });
});

test.each(Object.keys(SETTINGS))('an empty %s names itself', (name) => {
  expect(() => readSettings({ ...SETTINGS, [name]: '' })).toThrow(`${name} is not set`);
});
