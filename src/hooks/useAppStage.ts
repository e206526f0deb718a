import { useSyncExternalStore } from 'react';
import { useAuthStore, usePreferencesStore } from './useApp';

export type AppStage = 'loading' | 'failed' | 'signIn' | 'name' | 'permissions' | 'ready';

const subscribeToNothing = () => () => undefined;

/** Returns which group of routes the player may see. */
export function useAppStage(): AppStage {
  const authStatus = useAuthStore((state) => state.status);
  const profileStore = useAuthStore((state) => state.account?.profileStore);
  const arePreferencesLoaded = usePreferencesStore((state) => state.isLoaded);
  const hasCompletedPermissionSetup = usePreferencesStore((state) => state.hasCompletedPermissionSetup);
  const hasDisplayName = useSyncExternalStore(profileStore?.subscribe ?? subscribeToNothing, () =>
    Boolean(profileStore?.getState().profile.displayName),
  );

  if (authStatus === 'loading' || !arePreferencesLoaded) return 'loading';
  if (authStatus === 'failed') return 'failed';
  if (authStatus === 'signedOut') return 'signIn';
  if (!hasDisplayName) return 'name';
  return hasCompletedPermissionSetup ? 'ready' : 'permissions';
}

const START_PATHS: Partial<Record<AppStage, string>> = {
  signIn: '/welcome',
  name: '/setup/name',
  permissions: '/setup/permissions',
};

/** Returns the first route of the current stage. Navigation to another stage's route is ignored. */
export function useStartPath(): string {
  return START_PATHS[useAppStage()] ?? '/';
}
