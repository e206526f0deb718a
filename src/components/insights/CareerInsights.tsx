import { startOfDay } from 'date-fns';
import { useMemo } from 'react';
import { Note } from '@/components/game/Note';
import { useNow } from '@/hooks/useNow';
import { formatCount } from '@/logic/format/measurement';
import { computeWeeklyActivity } from '@/logic/insights/weeklyActivity';
import type { Session } from '@/logic/session/session';
import { CareerTotalsCard } from './CareerTotalsCard';
import { FavouriteVenuesCard } from './FavouriteVenuesCard';
import { PatternsCard } from './PatternsCard';
import { PersonalBestsCard } from './PersonalBestsCard';
import { TrendCard } from './TrendCard';
import { WeeklyActivityCard } from './WeeklyActivityCard';

interface CareerInsightsProps {
  sessions: Session[];
  /** The ranked `sessions`; at least one. */
  games: Session[];
}

export function CareerInsights({ sessions, games }: CareerInsightsProps) {
  const todayMs = startOfDay(useNow()).getTime();
  const activity = useMemo(() => computeWeeklyActivity(games, todayMs), [games, todayMs]);
  const excludedCount = sessions.length - games.length;
  return (
    <>
      <CareerTotalsCard games={games} />
      <WeeklyActivityCard activity={activity} />
      <TrendCard games={games} />
      <FavouriteVenuesCard games={games} />
      <PersonalBestsCard games={games} />
      <PatternsCard sessions={sessions} games={games} activity={activity} />
      {excludedCount > 0 && (
        <Note>
          {`${formatCount(excludedCount, 'recording')} left out: under five minutes, much bigger than a pitch, or the same game twice.`}
        </Note>
      )}
    </>
  );
}
