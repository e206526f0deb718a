import { format, isSameMonth, isSameYear, startOfDay } from 'date-fns';
import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import Settings from 'lucide-react-native/icons/settings';
import { FlatList, type ListRenderItemInfo, StyleSheet, View } from 'react-native';
import { PendingWorkoutsBanner } from '@/components/imports/PendingWorkoutsBanner';
import { RecapAnnouncement } from '@/components/recap/RecapAnnouncement';
import { IconButton } from '@/components/ui/IconButton';
import { PullToRefresh } from '@/components/ui/PullToRefresh';
import { Screen, useScreenContentStyle } from '@/components/ui/Screen';
import { TabHeader } from '@/components/ui/ScreenHeader';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { SkeletonList } from '@/components/ui/Skeleton';
import { WatchInboxNotices } from '@/components/watch/WatchInboxNotices';
import { useScrollToTopRef } from '@/hooks/home/useScrollToTopRef';
import { useIsFirstPullRunning, useSessionStore, useSyncStatusStore } from '@/hooks/useAccount';
import { useNow } from '@/hooks/useNow';
import type { Session } from '@/logic/session/session';
import { spacing } from '@/theme/tokens';
import { FirstPullBoundary } from './FirstPullBoundary';
import { GameCard } from './GameCard';
import { HomeEmptyState } from './HomeEmptyState';
import { SyncBanners } from './SyncBanners';

/** The featured game has no month label, so the game after it always starts a section. */
function getMonthLabel(sessions: Session[], index: number, now: Date): string | null {
  const { startedAt } = sessions[index];
  if (index === 0 || (index > 1 && isSameMonth(startedAt, sessions[index - 1].startedAt))) return null;
  return format(startedAt, isSameYear(startedAt, now) ? 'MMMM' : 'MMMM yyyy');
}

export function HomeScreen() {
  const sessions = useSessionStore((state) => state.sessions);
  const isFirstPullRunning = useIsFirstPullRunning();
  const syncNow = useSyncStatusStore((state) => state.syncNow);
  const now = useNow();
  const contentStyle = useScreenContentStyle();
  const listRef = useScrollToTopRef<Session>();

  function renderGame({ item: session, index }: ListRenderItemInfo<Session>) {
    const monthLabel = getMonthLabel(sessions, index, now);
    return (
      <View style={styles.item}>
        {monthLabel !== null && <SectionLabel style={styles.monthLabel}>{monthLabel}</SectionLabel>}
        <GameCard session={session} isFeatured={index === 0} todayMs={startOfDay(now).getTime()} />
      </View>
    );
  }

  return (
    <Screen>
      <TabHeader
        eyebrow={format(now, 'EEEE d MMMM')}
        title="Your"
        accentTitle="games"
        actions={
          <>
            <IconButton icon={Plus} label="Import games" onPress={() => router.push('/import')} />
            <IconButton icon={Settings} label="Settings" onPress={() => router.push('/settings')} />
          </>
        }
      />
      <FlatList
        ref={listRef}
        data={sessions}
        renderItem={renderGame}
        initialNumToRender={5}
        maxToRenderPerBatch={4}
        windowSize={5}
        contentContainerStyle={[contentStyle, styles.list]}
        refreshControl={<PullToRefresh onRefresh={syncNow} />}
        ListHeaderComponent={
          <View style={styles.notices}>
            <SyncBanners />
            <WatchInboxNotices />
            <PendingWorkoutsBanner />
            <RecapAnnouncement now={now} />
            {/* The gap then follows the last notice, and is absent without one. */}
            <View />
          </View>
        }
        ListEmptyComponent={
          isFirstPullRunning ? (
            <SkeletonList label="Loading your games" heights={[340, 96, 96]} />
          ) : (
            <FirstPullBoundary>
              <HomeEmptyState />
            </FirstPullBoundary>
          )
        }
      />
    </Screen>
  );
}

// FlatList's own spacers would receive a gap, so the items carry the spacing.
const styles = StyleSheet.create({
  list: { gap: 0 },
  notices: { gap: 12 },
  item: { gap: 12, paddingBottom: 12 },
  monthLabel: { marginTop: spacing.xs },
});
