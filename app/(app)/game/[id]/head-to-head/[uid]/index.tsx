export { HeadToHeadScreen as default } from '@/components/teammates/HeadToHeadScreen';
