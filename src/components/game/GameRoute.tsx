import { router, useLocalSearchParams } from 'expo-router';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { Fragment, type ReactNode, useState } from 'react';
import { FirstPullBoundary } from '@/components/home/FirstPullBoundary';
import { PitchIllustration } from '@/components/turf/PitchIllustration';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen, ScreenScroll } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SkeletonList } from '@/components/ui/Skeleton';
import { useIsFirstPullRunning, useIsOnline, useSessionStore, useSyncStatusStore } from '@/hooks/useAccount';
import { useSession } from '@/hooks/useSession';
import type { Session } from '@/logic/session/session';

function MissingGame({ wasDeleted }: { wasDeleted: boolean }) {
  const areSessionsLoaded = useSessionStore((state) => state.loadStatus === 'complete');
  const hasCompletedFirstPull = useSyncStatusStore((state) => state.hasCompletedFirstPull);
  const isFirstPullRunning = useIsFirstPullRunning();
  const isOnline = useIsOnline();
  const homeButton = <Button label="See your games" onPress={() => router.dismissTo('/')} />;

  if (wasDeleted)
    return (
      <EmptyState illustration={<PitchIllustration />} title="Game deleted">
        {homeButton}
      </EmptyState>
    );
  if (!areSessionsLoaded || isFirstPullRunning) {
    return <SkeletonList label="Loading game" heights={[44, 240, 80]} />;
  }
  if (!hasCompletedFirstPull && !isOnline) {
    return (
      <EmptyState
        icon={CloudOff}
        title="This game isn't on your phone yet"
        message="Your games will download when you're back online."
      >
        {homeButton}
      </EmptyState>
    );
  }
  return (
    <FirstPullBoundary>
      <EmptyState
        illustration={<PitchIllustration />}
        title="Game not found"
        message="It may have been deleted."
      >
        {homeButton}
      </EmptyState>
    </FirstPullBoundary>
  );
}

/** The root of a route under /game/[id]. `children` renders the screen while the session exists. */
export function GameRoute({ children }: { children(session: Session): ReactNode }) {
  const { id } = useLocalSearchParams<{ id: string }>();
  const session = useSession(id);
  const [shownSessionId, setShownSessionId] = useState(session?.id);
  if (session && session.id !== shownSessionId) setShownSessionId(session.id);
  if (session) return <Fragment key={session.id}>{children(session)}</Fragment>;
  return (
    <Screen>
      <ScreenHeader />
      <ScreenScroll>
        <MissingGame wasDeleted={shownSessionId === id} />
      </ScreenScroll>
    </Screen>
  );
}
