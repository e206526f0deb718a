import { type ErrorBoundaryProps, router, usePathname } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactNode, useEffect } from 'react';
import { PitchIllustration } from '@/components/turf/PitchIllustration';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen, ScreenScroll } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SkeletonList } from '@/components/ui/Skeleton';
import { useAuthStore } from '@/hooks/useApp';
import { useStartPath } from '@/hooks/useAppStage';
import { useAsyncAction } from '@/hooks/useAsyncAction';

export function LoadingScreen() {
  return (
    <Screen>
      <ScreenScroll>
        <SkeletonList label="Opening Turfprint" heights={[56, 340, 96, 96]} />
      </ScreenScroll>
    </Screen>
  );
}

export function AccountFailedScreen() {
  const retry = useAsyncAction(useAuthStore((state) => state.retryOpenAccount));
  const signOut = useAsyncAction(useAuthStore((state) => state.signOut));
  return (
    <Screen>
      <ScreenScroll>
        <EmptyState
          icon={CloudOff}
          title="Couldn't open your account"
          message="Your games are safe. Check your connection and try again."
        >
          <Button label="Try again" isLoading={retry.isPending} onPress={retry.runAction} />
          <Button
            label="Sign out"
            variant="plain"
            isLoading={signOut.isPending}
            onPress={signOut.runAction}
          />
        </EmptyState>
      </ScreenScroll>
    </Screen>
  );
}

export function RecoveryScreen({ retry, header }: ErrorBoundaryProps & { header?: ReactNode }) {
  useEffect(hideSplashScreen, []);
  return (
    <Screen>
      {header}
      <ScreenScroll>
        <EmptyState
          icon={TriangleAlert}
          title="Something went wrong"
          message="Your games are safe on this phone."
        >
          <Button label="Try again" onPress={retry} />
        </EmptyState>
      </ScreenScroll>
    </Screen>
  );
}

/** Replaces only the route that threw, so navigation and the background tasks keep working. */
export function RouteRecoveryScreen(props: ErrorBoundaryProps) {
  const isHome = usePathname() === '/';
  return <RecoveryScreen {...props} header={!isHome && <ScreenHeader />} />;
}

export function NotFoundScreen() {
  const startPath = useStartPath();
  return (
    <Screen>
      <ScreenScroll>
        <EmptyState
          illustration={<PitchIllustration />}
          title="That link goes nowhere"
          message="It may be old or mistyped."
        >
          <Button label="Open Turfprint" onPress={() => router.replace(startPath)} />
        </EmptyState>
      </ScreenScroll>
    </Screen>
  );
}
