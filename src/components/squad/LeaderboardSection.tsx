import Trophy from 'lucide-react-native/icons/trophy';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { type Option, PillGroup } from '@/components/ui/Pill';
import { useLeaderboard } from '@/hooks/squad/useSquads';
import { useAccount, useUnits } from '@/hooks/useAccount';
import { useNow } from '@/hooks/useNow';
import { formatMonthWithYear, getMonth, offsetMonth } from '@/logic/recap/month';
import type { Leaderboard, LeaderboardMetric } from '@/logic/squad/leaderboard';
import type { Squad } from '@/logic/squad/squad';
import { createLeaderboardRows } from './leaderboardRows';
import { Podium, PODIUM_SIZE } from './Podium';
import { RankingList } from './RankingList';
import { ServerValueFallback } from './ServerValueFallback';
import { SquadScroll } from './SquadScroll';
import { Stepper } from './Stepper';

const METRIC_OPTIONS: Option<LeaderboardMetric>[] = [
  { value: 'distanceM', label: 'Distance' },
  { value: 'peakSpeedMps', label: 'Top speed' },
  { value: 'sessions', label: 'Games' },
];

function Ranking({
  members,
  metric,
  isLatest,
}: Leaderboard & { metric: LeaderboardMetric; isLatest: boolean }) {
  const rows = createLeaderboardRows(members, metric, useUnits(), useAccount().uid);
  const podiumRows = rows.slice(0, PODIUM_SIZE).filter(({ rank }) => rank !== null);
  const listRows = rows.slice(podiumRows.length);
  return (
    <>
      {podiumRows.length > 0 ? (
        <Podium rows={podiumRows} />
      ) : (
        <EmptyState
          icon={Trophy}
          title={isLatest ? 'The podium is open' : 'Nobody on the podium'}
          message={isLatest ? 'Play a game to take first place.' : 'No games counted here that month.'}
        />
      )}
      {listRows.length > 0 && <RankingList rows={listRows} />}
      <AppText variant="caption" color="textSecondary" align="center">
        Games of 5 minutes or more count. A tie goes to whoever got there first.
      </AppText>
    </>
  );
}

export function LeaderboardSection({ squad, onInvite }: { squad: Squad; onInvite(): void }) {
  const [monthOffset, setMonthOffset] = useState(0);
  const [metric, setMetric] = useState<LeaderboardMetric>('distanceM');
  const month = offsetMonth(getMonth(useNow()), monthOffset);
  const isLatest = monthOffset === 0;
  const leaderboard = useLeaderboard(squad, month);
  return (
    <SquadScroll onRefresh={leaderboard.refresh}>
      <Stepper
        label={formatMonthWithYear(month)}
        stepName="month"
        isLast={isLatest}
        onStep={(count) => setMonthOffset(monthOffset + count)}
      />
      <PillGroup label="Rank by" options={METRIC_OPTIONS} value={metric} onChange={setMetric} />
      <ServerValueFallback state={leaderboard} subject="the leaderboard" skeletonHeights={[230, 156]} />
      {leaderboard.value && (
        <Ranking members={leaderboard.value.members} metric={metric} isLatest={isLatest} />
      )}
      {leaderboard.value?.members.length === 1 && (
        <Button label="Invite your squad" icon={UserPlus} onPress={onInvite} />
      )}
    </SquadScroll>
  );
}
