import { Stack } from 'expo-router';
import { BackgroundTasks } from '@/components/root/BackgroundTasks';
import { SignedInBoundary } from '@/components/root/SignedInBoundary';
import { ThemedStack } from '@/components/root/ThemedStack';

export const unstable_settings = { anchor: '(tabs)' };

export default function SignedInLayout() {
  return (
    <SignedInBoundary>
      <ThemedStack>
        <Stack.Screen name="(tabs)" />
      </ThemedStack>
      <BackgroundTasks />
    </SignedInBoundary>
  );
}
