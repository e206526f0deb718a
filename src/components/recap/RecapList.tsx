import { router } from 'expo-router';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { PitchIllustration } from '@/components/turf/PitchIllustration';
import { Banner } from '@/components/ui/Banner';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { SkeletonList } from '@/components/ui/Skeleton';
import { useMonthSummaries } from '@/hooks/recap/useMonthSummaries';
import { useSyncStatusStore, useUnits } from '@/hooks/useAccount';
import { useNow } from '@/hooks/useNow';
import {
  formatMonthName,
  formatMonthWithYear,
  formatRecapDay,
  getMonth,
  offsetMonth,
} from '@/logic/recap/month';
import { findMonthSummary } from '@/logic/recap/monthSummary';
import { describeMonth } from '@/logic/recap/recapStats';
import { GamesNotDownloaded } from './GamesNotDownloaded';
import { RecapCard } from './RecapCard';

/** Last month, and every earlier month that has a game. It renders inside a scroll view. */
export function RecapList() {
  const summaries = useMonthSummaries();
  const hasCompletedFirstPull = useSyncStatusStore((state) => state.hasCompletedFirstPull);
  const units = useUnits();
  const currentMonth = getMonth(useNow());
  if (!summaries) return <SkeletonList label="Loading your recaps" heights={[44, 96, 160]} />;

  const nextRecapMessage = `Your ${formatMonthName(currentMonth)} recap arrives on ${formatRecapDay(currentMonth)}.`;
  const lastMonth = offsetMonth(currentMonth, -1);
  const lastSummary = findMonthSummary(summaries, lastMonth);
  const earlierSummaries = summaries.filter(({ month }) => month < lastMonth);
  if (!lastSummary && earlierSummaries.length === 0) {
    if (!hasCompletedFirstPull) return <GamesNotDownloaded />;
    return (
      <EmptyState illustration={<PitchIllustration />} title="No recaps yet" message={nextRecapMessage} />
    );
  }

  const rows = [
    ...(lastSummary || !hasCompletedFirstPull ? [] : [{ month: lastMonth, description: 'No games' }]),
    ...earlierSummaries.map((summary) => ({
      month: summary.month,
      description: describeMonth(summary, units),
    })),
  ];
  return (
    <>
      <Banner icon={CalendarClock} message={nextRecapMessage} />
      {lastSummary && <RecapCard summary={lastSummary} />}
      {rows.length > 0 && (
        <ListCard>
          {rows.map(({ month, description }) => (
            <ListRow
              key={month}
              label={formatMonthWithYear(month)}
              description={description}
              onPress={() => router.push(`/recap/${month}`)}
            />
          ))}
        </ListCard>
      )}
    </>
  );
}
