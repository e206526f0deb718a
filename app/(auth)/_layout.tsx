import { Stack } from 'expo-router';
import { ThemedStack } from '@/components/root/ThemedStack';

export const unstable_settings = { anchor: 'welcome' };

export default function AuthLayout() {
  return (
    <ThemedStack>
      <Stack.Screen name="welcome" />
    </ThemedStack>
  );
}
