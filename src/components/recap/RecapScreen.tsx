import { useIsFocused, useLocalSearchParams } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { type ComponentProps, type ReactNode, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { PosterBackdrop } from '@/components/share/PosterBackdrop';
import { PitchIllustration } from '@/components/turf/PitchIllustration';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { navigateBack } from '@/components/ui/navigateBack';
import { ScreenScroll } from '@/components/ui/Screen';
import { SkeletonList } from '@/components/ui/Skeleton';
import { useMonthSummaries } from '@/hooks/recap/useMonthSummaries';
import { useFeatureStore, useSyncStatusStore } from '@/hooks/useAccount';
import { useNow } from '@/hooks/useNow';
import { monthSchema } from '@/logic/ranking/ranking';
import {
  formatMonthName,
  formatMonthWithYear,
  formatRecapDay,
  getMonth,
  offsetMonth,
} from '@/logic/recap/month';
import { findMonthSummary } from '@/logic/recap/monthSummary';
import { createRecapStore } from '@/store/recap/createRecapStore';
import { ThemeContext } from '@/theme/theme';
import { darkColors } from '@/theme/tokens';
import { RecapHeader } from './RecapHeader';
import { RecapStory } from './RecapStory';

function StatusPage({ title, children }: { title: string; children: ReactNode }) {
  return (
    <>
      <RecapHeader title={title} />
      <ScreenScroll>{children}</ScreenScroll>
    </>
  );
}

function EmptyPage({
  headerTitle,
  ...emptyState
}: { headerTitle: string } & ComponentProps<typeof EmptyState>) {
  return (
    <StatusPage title={headerTitle}>
      <EmptyState {...emptyState}>
        <Button label="Done" onPress={navigateBack} />
      </EmptyState>
    </StatusPage>
  );
}

function MonthRecap({ month }: { month: string }) {
  const summaries = useMonthSummaries();
  const hasCompletedFirstPull = useSyncStatusStore((state) => state.hasCompletedFirstPull);
  const markSeen = useFeatureStore(createRecapStore, (state) => state.markSeen);
  const isMonthOver = month < getMonth(useNow());
  const summary = findMonthSummary(summaries ?? [], month);
  const isStoryShown = isMonthOver && summary !== null;
  const title = `${formatMonthWithYear(month)} recap`;

  useEffect(() => {
    if (isStoryShown) void markSeen(month);
  }, [isStoryShown, markSeen, month]);

  if (!isMonthOver) {
    return (
      <EmptyPage
        headerTitle={title}
        icon={CalendarClock}
        title={`${formatMonthName(month)} isn't over yet`}
        message={`Your recap arrives on ${formatRecapDay(month)}.`}
      />
    );
  }
  if (!summaries) {
    return (
      <StatusPage title={title}>
        <SkeletonList label="Loading your recap" heights={[104, 240, 64]} />
      </StatusPage>
    );
  }
  if (summary) {
    return (
      <RecapStory
        title={title}
        summary={summary}
        previousSummary={findMonthSummary(summaries, offsetMonth(month, -1))}
      />
    );
  }
  if (!hasCompletedFirstPull) {
    return (
      <EmptyPage
        headerTitle={title}
        icon={CloudOff}
        title="Your games aren't on this phone yet"
        message="They'll download as soon as we can connect."
      />
    );
  }
  return (
    <EmptyPage
      headerTitle={title}
      illustration={<PitchIllustration />}
      title="No games this month."
      message="Games of 5 minutes or more count towards your recap."
    />
  );
}

/** The story is dark in both themes, like the cards that it exports. */
export function RecapScreen() {
  const { data: month } = monthSchema.safeParse(useLocalSearchParams().month);
  const { top } = useSafeAreaInsets();
  const isFocused = useIsFocused();
  return (
    <ThemeContext value="poster">
      <View style={[styles.screen, { paddingTop: top }]}>
        {isFocused && <StatusBar style="light" />}
        <PosterBackdrop />
        {month === undefined ? (
          <EmptyPage
            headerTitle="Recap"
            icon={CalendarX}
            title="Recap not found"
            message="Your recaps are in the Squad tab."
          />
        ) : (
          <MonthRecap key={month} month={month} />
        )}
      </View>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1, backgroundColor: darkColors.background } });
