import { router } from 'expo-router';
import { useEffect } from 'react';
import { useServices } from '@/hooks/useApp';

const PENDING_CODE_KEY = 'v1/device/pendingInviteCode';

/** Persists `code`, since the app may be closed while the player fetches a login code. */
export function useStorePendingInvite(code: string): void {
  const { storage } = useServices();
  useEffect(() => {
    // If the write fails, the player can still enter the code, which the screen shows.
    storage.setItem(PENDING_CODE_KEY, code).catch(() => undefined);
  }, [storage, code]);
}

/** The join screen calls this, so that a pending invite opens only once. */
export function useClearPendingInvite(): void {
  const { storage } = useServices();
  useEffect(() => {
    storage.multiRemove([PENDING_CODE_KEY]).catch(() => undefined);
  }, [storage]);
}

/** Opens the join screen for an invite that arrived before the player had signed in. */
export function usePendingInviteRouting(): void {
  const { storage } = useServices();
  useEffect(() => {
    storage.getItem(PENDING_CODE_KEY).then(
      (code) => code !== null && router.navigate(`/join/${code}`),
      () => undefined,
    );
  }, [storage]);
}
