import { useMemo } from 'react';
import { Card } from '@/components/ui/Card';
import { useProfileStore } from '@/hooks/useAccount';
import { formatDistance, formatInteger, formatSpeed } from '@/logic/format/measurement';
import { getSprintCountLabel, hasEstimatedSprintCount } from '@/logic/format/sprintCountLabel';
import { computeCareerTotals } from '@/logic/insights/careerTotals';
import type { Session } from '@/logic/session/session';
import { formatNullable, formatTimePlayed, getCaloriesStat } from './insightFormats';
import { StatGrid } from './StatGrid';

export function CareerTotalsCard({ games }: { games: Session[] }) {
  const profile = useProfileStore((state) => state.profile);
  const totals = useMemo(() => computeCareerTotals(games, profile), [games, profile]);
  const { units } = profile;
  return (
    <Card>
      <StatGrid
        stats={[
          { label: 'Career', ...formatNullable(totals.distanceM, (value) => formatDistance(value, units)) },
          {
            label: 'Top speed',
            ...formatNullable(totals.peakSpeedMps, (value) => formatSpeed(value, units)),
          },
          { label: 'Played', ...formatTimePlayed(totals.durationSec) },
          { label: totals.gameCount === 1 ? 'Game' : 'Games', value: formatInteger(totals.gameCount) },
          {
            label: getSprintCountLabel(games.some(hasEstimatedSprintCount)),
            ...formatNullable(totals.sprintCount),
          },
          getCaloriesStat(totals.calories, totals.areCaloriesEstimated),
        ]}
      />
    </Card>
  );
}
