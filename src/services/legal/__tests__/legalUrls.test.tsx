import { readLegalUrls } from '../legalUrls';

beforeEach(() => {
  process.env.EXPO_PUBLIC_TERMS_OF_USE_URL = 'https://turfprint.example/terms';
  process.env.EXPO_PUBLIC_PRIVACY_POLICY_URL = 'https://turfprint.example/privacy';
});

test('reads both URLs from the environment', () => {
  expect(readLegalUrls()).toEqual({
    termsOfUse: 'https://turfprint.example/terms',
    privacyPolicy: 'https://turfprint.example/privacy',
  });
});

test.each(['EXPO_PUBLIC_TERMS_OF_USE_URL', 'EXPO_PUBLIC_PRIVACY_POLICY_URL'])(
  'names %s when it is empty',
  (name) => {
    process.env[name] = '';
    expect(readLegalUrls).toThrow(`${name} is missing`);
  },
);
