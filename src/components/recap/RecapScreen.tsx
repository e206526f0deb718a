import { useIsFocused, useLocalSearchParams } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import { type ReactNode, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { PosterBackdrop } from '@/components/share/PosterBackdrop';
import { PosterFrame } from '@/components/share/PosterFrame';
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
import { GamesNotDownloaded } from './GamesNotDownloaded';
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

function DoneButton() {
  return <Button label="Done" onPress={navigateBack} />;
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

  function renderStatus() {
    if (!isMonthOver) {
      return (
        <EmptyState
          icon={CalendarClock}
          title={`${formatMonthName(month)} isn't over yet`}
          message={`Your recap arrives on ${formatRecapDay(month)}.`}
        >
          <DoneButton />
        </EmptyState>
      );
    }
    if (!summaries) return <SkeletonList label="Loading your recap" heights={[104, 240, 64]} />;
    if (!hasCompletedFirstPull)
      return (
        <GamesNotDownloaded>
          <DoneButton />
        </GamesNotDownloaded>
      );
    return (
      <EmptyState
        illustration={
          <PosterFrame>
            <PitchIllustration />
          </PosterFrame>
        }
        title="No games this month."
        message="Games of 5 minutes or more count towards your recap."
      >
        <DoneButton />
      </EmptyState>
    );
  }

  if (!isStoryShown) return <StatusPage title={title}>{renderStatus()}</StatusPage>;
  const previousSummary = findMonthSummary(summaries ?? [], offsetMonth(month, -1));
  return <RecapStory title={title} summary={summary} previousSummary={previousSummary} />;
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
          <StatusPage title="Recap">
            <EmptyState icon={CalendarX} title="Recap not found" message="Your recaps are in the Squad tab.">
              <DoneButton />
            </EmptyState>
          </StatusPage>
        ) : (
          <MonthRecap key={month} month={month} />
        )}
      </View>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1, backgroundColor: darkColors.background } });
