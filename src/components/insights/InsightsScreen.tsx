import { format, isSameYear } from 'date-fns';
import { useMemo } from 'react';
import { FirstPullBoundary } from '@/components/home/FirstPullBoundary';
import { SyncBanners } from '@/components/home/SyncBanners';
import { PullToRefresh } from '@/components/ui/PullToRefresh';
import { Screen, ScreenScroll } from '@/components/ui/Screen';
import { TabHeader } from '@/components/ui/ScreenHeader';
import { SkeletonList } from '@/components/ui/Skeleton';
import { useIsPro } from '@/hooks/useAccess';
import { useIsFirstPullRunning, useSessionStore, useSyncStatusStore } from '@/hooks/useAccount';
import { formatCount } from '@/logic/format/measurement';
import { selectRankedSessions } from '@/logic/ranking/selectRankedSessions';
import type { Session } from '@/logic/session/session';
import { CareerInsights } from './CareerInsights';
import { InsightsEmptyState } from './InsightsEmptyState';
import { LatestGameCard } from './LatestGameCard';
import { LockedInsights } from './LockedInsights';

const DEFAULT_EYEBROW = 'Across your games';

function describeCareer(games: Session[]): string {
  const { startedAt } = games[games.length - 1];
  const monthText = format(startedAt, isSameYear(startedAt, new Date()) ? 'MMMM' : 'MMMM yyyy');
  return `${formatCount(games.length, 'game')} since ${monthText}`;
}

export function InsightsScreen() {
  const isPro = useIsPro();
  const sessions = useSessionStore((state) => state.sessions);
  const isPartial = useSessionStore((state) => state.loadStatus === 'partial');
  const isFirstPullRunning = useIsFirstPullRunning();
  const syncNow = useSyncStatusStore((state) => state.syncNow);
  const games = useMemo(() => selectRankedSessions(sessions), [sessions]);
  const isLoading = isPartial || isFirstPullRunning;
  const hasCareer = isPro && !isLoading && games.length > 0;

  function renderContent() {
    if (isLoading) return <SkeletonList label="Loading your insights" heights={[136, 170, 260, 140]} />;
    if (hasCareer) return <CareerInsights sessions={sessions} games={games} />;
    if (sessions.length === 0) {
      return (
        <FirstPullBoundary>
          <InsightsEmptyState hasSessions={false} />
        </FirstPullBoundary>
      );
    }
    if (isPro) return <InsightsEmptyState hasSessions />;
    return (
      <>
        <LatestGameCard session={games[0] ?? sessions[0]} />
        <LockedInsights />
      </>
    );
  }

  return (
    <Screen>
      <TabHeader eyebrow={hasCareer ? describeCareer(games) : DEFAULT_EYEBROW} title="Insights" />
      <ScreenScroll refreshControl={<PullToRefresh onRefresh={syncNow} />}>
        <SyncBanners />
        {renderContent()}
      </ScreenScroll>
    </Screen>
  );
}
