import { requireSetting } from '../requireSetting';

/** The operator's web pages, to which the app stores require links. */
export interface LegalUrls {
  termsOfUse: string;
  privacyPolicy: string;
}

export function readLegalUrls(): LegalUrls {
  return {
    termsOfUse: requireSetting('EXPO_PUBLIC_TERMS_OF_USE_URL', process.env.EXPO_PUBLIC_TERMS_OF_USE_URL),
    privacyPolicy: requireSetting(
      'EXPO_PUBLIC_PRIVACY_POLICY_URL',
      process.env.EXPO_PUBLIC_PRIVACY_POLICY_URL,
    ),
  };
}
