import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { useTheme } from '@/theme/theme';
import { RouteRecoveryScreen } from './StatusScreens';

export function ThemedStack({ children }: { children?: ReactNode }) {
  const { colors } = useTheme();
  const animation = useReducedMotion() ? 'fade' : 'default';
  return (
    <Stack
      unstable_screenErrorBoundary={RouteRecoveryScreen}
      screenOptions={{
        headerShown: false,
        animation,
        // On iOS 26 the default is a back swipe from anywhere, which competes with charts, scrubbers and maps.
        fullScreenGestureEnabled: false,
        contentStyle: { backgroundColor: colors.background },
      }}
    >
      {children}
    </Stack>
  );
}
