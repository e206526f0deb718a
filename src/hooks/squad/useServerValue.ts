import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';
import { useIsOnline } from '@/hooks/useAccount';
import { useOnForeground } from '@/hooks/useOnForeground';

export interface ServerValue<Value> {
  /** The latest known value, which stays available offline and after a failed load. */
  value: Value | null;
  /** 'ready' whenever there is a value. */
  status: 'ready' | 'loading' | 'offline' | 'failed';
  /** True when the latest load failed, with or without a value. */
  hasFailed: boolean;
  /** Never rejects. */
  refresh(): Promise<void>;
}

/**
 * Calls `load`, which updates `value`, when `requestKey` changes, the screen gains focus, the app returns to
 * the foreground or the connection returns. A null `requestKey` loads nothing.
 */
export function useServerValue<Value>(
  requestKey: string | null,
  value: Value | null,
  load: () => Promise<void>,
): ServerValue<Value> {
  const isOnline = useIsOnline();
  const canLoad = useIsFocused() && isOnline && requestKey !== null;
  const [failedRequestKey, setFailedRequestKey] = useState<string | null>(null);

  async function loadValue(): Promise<void> {
    if (!canLoad) return;
    await load().then(
      () => setFailedRequestKey((key) => (key === requestKey ? null : key)),
      () => setFailedRequestKey(requestKey),
    );
  }

  const handleChange = useEffectEvent(loadValue);
  useEffect(() => void handleChange(), [requestKey, canLoad]);
  useOnForeground(() => void loadValue());

  function refresh(): Promise<void> {
    setFailedRequestKey(null);
    return loadValue();
  }

  const hasFailed = isOnline && requestKey !== null && failedRequestKey === requestKey;
  if (value !== null) return { value, status: 'ready', hasFailed, refresh };
  if (!isOnline) return { value, status: 'offline', hasFailed, refresh };
  return { value, status: hasFailed ? 'failed' : 'loading', hasFailed, refresh };
}
