import { type ReactNode, useEffect, useState } from 'react';
import { useColorScheme } from 'react-native';
import { useStore } from 'zustand';
import { AppContext } from '@/hooks/useApp';
import type { Services } from '@/services/services';
import { createAuthStore } from '@/store/createAuthStore';
import { createPreferencesStore } from '@/store/preferences/createPreferencesStore';
import { ThemeContext } from '@/theme/theme';

export function AppProvider({ services, children }: { services: Services; children: ReactNode }) {
  const [app] = useState(() => ({
    services,
    authStore: createAuthStore(services),
    preferencesStore: createPreferencesStore(services.storage),
  }));
  useEffect(() => () => void app.authStore.getState().dispose(), [app]);
  const theme = useStore(app.preferencesStore, (state) => state.theme);
  const systemScheme = useColorScheme() === 'light' ? 'light' : 'dark';
  return (
    <AppContext value={app}>
      <ThemeContext value={theme === 'system' ? systemScheme : theme}>{children}</ThemeContext>
    </AppContext>
  );
}
