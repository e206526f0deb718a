import { useCallback, useEffect, useState } from 'react';
import type { PermissionKind, PermissionStatus } from '@/services/permissions/permissions';
import { useServices } from './useApp';
import { useOnForeground } from './useOnForeground';

/** `status` is null until it is known, and is read again when the player returns from the system settings. */
export function usePermissionStatus(kind: PermissionKind) {
  const { permissions } = useServices();
  const [status, setStatus] = useState<PermissionStatus | null>(null);

  const refreshStatus = useCallback(() => {
    permissions.getStatus(kind).then(setStatus, () => setStatus('unavailable'));
  }, [permissions, kind]);
  useEffect(refreshStatus, [refreshStatus]);
  useOnForeground(refreshStatus);

  async function requestPermission(): Promise<PermissionStatus> {
    const newStatus = await permissions.requestPermission(kind);
    setStatus(newStatus);
    return newStatus;
  }

  return { status, requestPermission };
}
