import { router } from 'expo-router';
import { useEffect } from 'react';
import { useServices } from '@/hooks/useApp';
import { parseInviteCode } from '@/logic/squad/inviteCode';

const PENDING_CODE_KEY = 'v1/device/pendingInviteCode';

/** Keeps `code` on the phone, since the app may be closed while the player fetches a login code. */
export function useStorePendingInvite(code: string): void {
  const { storage } = useServices();
  useEffect(() => {
    // On a full disk the player can still enter the code, which the screen shows.
    storage.setItem(PENDING_CODE_KEY, code).catch(() => undefined);
  }, [storage, code]);
}

/** Opens the join screen, once, for an invite that arrived before the player had signed in. */
export function usePendingInviteRouting(): void {
  const { storage } = useServices();
  useEffect(() => {
    async function openPendingInvite(): Promise<void> {
      const code = parseInviteCode(await storage.getItem(PENDING_CODE_KEY));
      if (code === null) return;
      router.navigate(`/join/${code}`);
      await storage.multiRemove([PENDING_CODE_KEY]);
    }
    openPendingInvite().catch(() => undefined);
  }, [storage]);
}
