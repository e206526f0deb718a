import { useProfileStore } from '@/hooks/useAccount';

export function useOwnName(): string {
  return useProfileStore((state) => state.profile.displayName) ?? 'You';
}
