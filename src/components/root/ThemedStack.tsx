import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { useTheme } from '@/theme/theme';

export function ThemedStack({ children }: { children?: ReactNode }) {
  const { colors } = useTheme();
  const animation = useReducedMotion() ? 'fade' : 'default';
  return (
    <Stack
      screenOptions={{ headerShown: false, animation, contentStyle: { backgroundColor: colors.background } }}
    >
      {children}
    </Stack>
  );
}
