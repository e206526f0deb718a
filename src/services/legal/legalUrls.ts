import { requireSetting } from '../requireSetting';

/** The operator's web pages, to which the app stores require links. */
export interface LegalUrls {
  termsOfUse: string;
  privacyPolicy: string;
}

function requireHttpsUrl(name: string, value: string | undefined): string {
  const url = requireSetting(name, value);
  if (!url.startsWith('https://')) throw new Error(`${name} must start with https://, received "${url}".`);
  return url;
}

export function readLegalUrls(): LegalUrls {
  return {
    termsOfUse: requireHttpsUrl('EXPO_PUBLIC_TERMS_OF_USE_URL', process.env.EXPO_PUBLIC_TERMS_OF_USE_URL),
    privacyPolicy: requireHttpsUrl(
      'EXPO_PUBLIC_PRIVACY_POLICY_URL',
      process.env.EXPO_PUBLIC_PRIVACY_POLICY_URL,
    ),
  };
}
