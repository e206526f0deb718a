export { SquadScreen as default } from '@/components/squad/SquadScreen';
