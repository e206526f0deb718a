import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState } from 'react';
import { Button } from '@/components/ui/Button';
import { type Option, PillGroup } from '@/components/ui/Pill';
import { useLeaderboard } from '@/hooks/squad/useSquads';
import { useNow } from '@/hooks/useNow';
import { formatMonthWithYear, getMonth, offsetMonth } from '@/logic/recap/month';
import type { LeaderboardMetric } from '@/logic/squad/leaderboard';
import type { Squad } from '@/logic/squad/squad';
import { PODIUM_SIZE } from './Podium';
import { Ranking } from './Ranking';
import { ServerValueFallback } from './ServerValueFallback';
import { SquadScroll } from './SquadScroll';
import { Stepper } from './Stepper';

const METRIC_OPTIONS: Option<LeaderboardMetric>[] = [
  { value: 'distanceM', label: 'Distance' },
  { value: 'peakSpeedMps', label: 'Top speed' },
  { value: 'sessions', label: 'Games' },
];

export function LeaderboardSection({ squad, onInvite }: { squad: Squad; onInvite(): void }) {
  const [monthOffset, setMonthOffset] = useState(0);
  const [metric, setMetric] = useState<LeaderboardMetric>('distanceM');
  const month = offsetMonth(getMonth(useNow()), monthOffset);
  const isCurrentMonth = monthOffset === 0;
  const leaderboard = useLeaderboard(squad, month);
  const members = leaderboard.value?.members;
  return (
    <SquadScroll onRefresh={leaderboard.refresh}>
      <Stepper
        label={formatMonthWithYear(month)}
        stepName="month"
        isLast={isCurrentMonth}
        onStep={(count) => setMonthOffset(monthOffset + count)}
      />
      <PillGroup label="Rank by" options={METRIC_OPTIONS} value={metric} onChange={setMetric} />
      <ServerValueFallback state={leaderboard} subject="the leaderboard" skeletonHeights={[230, 156]} />
      {members && <Ranking members={members} metric={metric} isCurrentMonth={isCurrentMonth} />}
      {members && members.length < PODIUM_SIZE && (
        <Button label="Invite your squad" icon={UserPlus} onPress={onInvite} />
      )}
    </SquadScroll>
  );
}
