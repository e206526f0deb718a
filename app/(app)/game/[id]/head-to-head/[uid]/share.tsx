export { HeadToHeadShareScreen as default } from '@/components/teammates/HeadToHeadShareScreen';
