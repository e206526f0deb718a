import { spawnSync } from 'node:child_process';
import { readFileSync } from 'node:fs';

const SETTING_NAMES = readFileSync('.env.example', 'utf8').match(/^\w+(?==)/gm) ?? [];
const REQUIRED_SETTING_NAMES = SETTING_NAMES.filter((name) => name !== 'EAS_PROJECT_ID');
const SETTING_VALUE = 'https://turfprint.example';

/** Evaluates app.config.ts as a build does, with only the settings in `names` filled in. */
function runExpoConfig(names: string[], overrides = {}) {
  const settings = Object.fromEntries(
    SETTING_NAMES.map((name) => [name, names.includes(name) ? SETTING_VALUE : '']),
  );
  return spawnSync(process.execPath, [require.resolve('expo/bin/cli'), 'config', '--json'], {
    env: {
      ...process.env,
      ...settings,
      ...overrides,
      EXPO_NO_DOTENV: '1',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
    },
    encoding: 'utf8',
  });
}

test('a build without settings fails and names each required one of .env.example', () => {
  const { status, stderr } = runExpoConfig([]);
  expect(status).not.toBe(0);
  expect(stderr).toContain(`Missing environment variables: ${REQUIRED_SETTING_NAMES.join(', ')}.`);
});

test.each(['EXPO_PUBLIC_TERMS_OF_USE_URL', 'EXPO_PUBLIC_PRIVACY_POLICY_URL'])(
  'a build fails when %s lacks the https scheme',
  (name) => {
    const { status, stderr } = runExpoConfig(SETTING_NAMES, { [name]: 'turfprint.example' });
    expect(status).not.toBe(0);
    expect(stderr).toContain(`${name} must start with https://, received "turfprint.example".`);
  },
);

test('a build needs no EAS_PROJECT_ID', () => {
  expect(runExpoConfig(REQUIRED_SETTING_NAMES).status).toBe(0);
});

test('EAS_PROJECT_ID links the EAS project', () => {
  expect(JSON.parse(runExpoConfig(SETTING_NAMES).stdout).extra.eas.projectId).toBe(SETTING_VALUE);
});
