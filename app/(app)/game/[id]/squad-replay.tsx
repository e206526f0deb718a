export { SquadReplayScreen as default } from '@/components/teammates/SquadReplayScreen';
