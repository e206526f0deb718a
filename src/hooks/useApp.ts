import { createContext, useContext } from 'react';
import { type StoreApi, useStore } from 'zustand';
import type { Services } from '@/services/services';
import type { AuthState } from '@/store/authState';
import type { PreferencesState } from '@/store/preferences/createPreferencesStore';

export interface App {
  services: Services;
  authStore: StoreApi<AuthState>;
  preferencesStore: StoreApi<PreferencesState>;
}

export const AppContext = createContext<App | null>(null);

function useApp(): App {
  const app = useContext(AppContext);
  if (!app) throw new Error('useApp requires an AppProvider ancestor.');
  return app;
}

export function useServices(): Services {
  return useApp().services;
}

export function useAuthStore<Selection>(selector: (state: AuthState) => Selection): Selection {
  return useStore(useApp().authStore, selector);
}

export function usePreferencesStore<Selection>(selector: (state: PreferencesState) => Selection): Selection {
  return useStore(useApp().preferencesStore, selector);
}
