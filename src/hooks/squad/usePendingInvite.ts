import { router } from 'expo-router';
import { useEffect } from 'react';
import { useServices } from '@/hooks/useApp';

const PENDING_CODE_KEY = 'v1/device/pendingInviteCode';

/** Keeps `code` on the phone, since the app may be closed while the player fetches a login code. */
export function useStorePendingInvite(code: string): void {
  const { storage } = useServices();
  useEffect(() => {
    // On a full disk the player can still enter the code, which the screen shows.
    storage.setItem(PENDING_CODE_KEY, code).catch(() => undefined);
  }, [storage, code]);
}

/** The join screen calls this, so that an invite opens once, by whichever link the player reached it. */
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
