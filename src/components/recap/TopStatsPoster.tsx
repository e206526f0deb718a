import { PosterStatBlock } from '@/components/share/PosterStatGrid';
import { useUnits } from '@/hooks/useAccount';
import { formatMonthName } from '@/logic/recap/month';
import type { MonthSummary } from '@/logic/recap/monthSummary';
import { getMonthPosterStats } from './monthPosterStats';
import { RecapPoster } from './RecapPoster';

export function TopStatsPoster({ summary }: { summary: MonthSummary }) {
  const stats = getMonthPosterStats(summary, useUnits());
  return (
    <RecapPoster
      title="Your top"
      accentTitle="stats"
      subtitle={`${formatMonthName(summary.month)} in numbers`}
    >
      <PosterStatBlock stats={stats} />
    </RecapPoster>
  );
}
