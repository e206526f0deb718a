import { useServices } from './useApp';

export function useLegalLinks(): { label: string; url: string }[] {
  const { legalUrls } = useServices();
  return [
    { label: 'Terms of use', url: legalUrls.termsOfUse },
    { label: 'Privacy policy', url: legalUrls.privacyPolicy },
  ];
}
