export { JoinRoute as default } from '@/components/squad/JoinRoute';
