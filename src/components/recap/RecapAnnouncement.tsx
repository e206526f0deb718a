import { useMonthSummaries } from '@/hooks/recap/useMonthSummaries';
import { useFeatureStore } from '@/hooks/useAccount';
import { getMonth, offsetMonth } from '@/logic/recap/month';
import { findMonthSummary } from '@/logic/recap/monthSummary';
import { createRecapStore } from '@/store/recap/createRecapStore';
import { RecapCard } from './RecapCard';

/** Shows last month's recap on Home until it is opened or dismissed. */
export function RecapAnnouncement({ now }: { now: Date }) {
  const { isLoaded, seenMonth, markSeen } = useFeatureStore(createRecapStore, (state) => state);
  const lastMonth = offsetMonth(getMonth(now), -1);
  const summary = findMonthSummary(useMonthSummaries() ?? [], lastMonth);
  if (!summary || !isLoaded || seenMonth === lastMonth) return null;
  return <RecapCard summary={summary} onDismiss={() => markSeen(lastMonth)} />;
}
