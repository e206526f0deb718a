import type { LegalUrls } from '@/services/legal/legalUrls';

/** The `.example` domain is reserved, so neither URL resolves. */
export const FAKE_LEGAL_URLS: LegalUrls = {
  termsOfUse: 'https://turfprint.example/terms',
  privacyPolicy: 'https://turfprint.example/privacy',
};
