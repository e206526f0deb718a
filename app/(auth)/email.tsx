export { EmailScreen as default } from '@/components/onboarding/EmailScreen';
