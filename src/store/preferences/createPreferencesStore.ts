import { z } from 'zod';
import { createStore } from 'zustand';
import type { KeyValueStorage } from '@/services/keyValueStorage/keyValueStorage';

const THEME_KEY = 'v1/device/theme';
const PERMISSION_SETUP_KEY = 'v1/device/hasCompletedPermissionSetup';

const themePreferenceSchema = z.enum(['dark', 'light', 'system']);

export type ThemePreference = z.infer<typeof themePreferenceSchema>;

/** Choices that belong to the phone and not to an account. */
export interface PreferencesState {
  isLoaded: boolean;
  theme: ThemePreference;
  hasCompletedPermissionSetup: boolean;
  setTheme(theme: ThemePreference): Promise<void>;
  completePermissionSetup(): Promise<void>;
}

export function createPreferencesStore(storage: KeyValueStorage) {
  const store = createStore<PreferencesState>((set) => ({
    isLoaded: false,
    theme: 'dark',
    hasCompletedPermissionSetup: false,
    async setTheme(theme) {
      await storage.setItem(THEME_KEY, theme);
      set({ theme });
    },
    async completePermissionSetup() {
      // The state changes first, so that a full disk does not keep the player in onboarding.
      set({ hasCompletedPermissionSetup: true });
      await storage.setItem(PERMISSION_SETUP_KEY, 'true');
    },
  }));

  Promise.all([storage.getItem(THEME_KEY), storage.getItem(PERMISSION_SETUP_KEY)]).then(
    ([theme, permissionSetup]) =>
      store.setState({
        isLoaded: true,
        theme: themePreferenceSchema.catch('dark').parse(theme),
        hasCompletedPermissionSetup: permissionSetup === 'true',
      }),
    () => store.setState({ isLoaded: true }),
  );
  return store;
}
