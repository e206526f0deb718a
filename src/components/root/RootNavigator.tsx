import { Stack } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { OverlayHost } from '@/components/ui/Overlay';
import { ToastHost } from '@/components/ui/ToastHost';
import { type AppStage, useAppStage } from '@/hooks/useAppStage';
import { useTheme } from '@/theme/theme';
import { AccountFailedScreen, LoadingScreen } from './StatusScreens';
import { ThemedStack } from './ThemedStack';

function StageRoutes({ stage }: { stage: AppStage }) {
  if (stage === 'loading') return <LoadingScreen />;
  if (stage === 'failed') return <AccountFailedScreen />;
  return (
    <ThemedStack>
      <Stack.Protected guard={stage === 'ready'}>
        <Stack.Screen name="(app)" />
      </Stack.Protected>
      <Stack.Protected guard={stage === 'signIn'}>
        <Stack.Screen name="(auth)" />
      </Stack.Protected>
      <Stack.Protected guard={stage === 'name'}>
        <Stack.Screen name="setup/name" />
      </Stack.Protected>
      <Stack.Protected guard={stage === 'permissions'}>
        <Stack.Screen name="setup/permissions" />
      </Stack.Protected>
    </ThemedStack>
  );
}

export function RootNavigator() {
  const stage = useAppStage();
  const { scheme } = useTheme();
  useEffect(() => {
    if (stage !== 'loading') hideSplashScreen();
  }, [stage]);
  return (
    <GestureHandlerRootView style={styles.root}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <ToastHost>
        <OverlayHost>
          <StageRoutes stage={stage} />
        </OverlayHost>
      </ToastHost>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
