import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import type { Connectivity } from './connectivity';

export function createNetInfoConnectivity(): Connectivity {
  // The default reachability check sends requests to a third-party host.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  let isOnline = true;
  const listeners = new Set<(isOnline: boolean) => void>();
  NetInfo.addEventListener((state) => {
    // `isConnected` is null while the state is unknown.
    const isConnected = state.isConnected ?? true;
    if (isConnected === isOnline) return;
    isOnline = isConnected;
    listeners.forEach((listener) => listener(isOnline));
  });
  // iOS sends no event for a change that happens in the background.
  AppState.addEventListener('change', (appState) => {
    if (appState === 'active') NetInfo.refresh().catch(() => undefined);
  });
  return {
    isOnline: () => isOnline,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
