import Trophy from 'lucide-react-native/icons/trophy';
import { AppText } from '@/components/ui/AppText';
import { EmptyState } from '@/components/ui/EmptyState';
import { useAccount, useUnits } from '@/hooks/useAccount';
import type { LeaderboardMember, LeaderboardMetric } from '@/logic/squad/leaderboard';
import { createLeaderboardRows } from './leaderboardRows';
import { Podium, PODIUM_SIZE } from './Podium';
import { RankingList } from './RankingList';

/** A row at this index or later is below the viewport, so the player's own row is repeated above the list. */
const FIRST_OFF_SCREEN_ROW_INDEX = 4;

interface RankingProps {
  members: LeaderboardMember[];
  metric: LeaderboardMetric;
  isCurrentMonth: boolean;
}

function getEmptyMessage(members: LeaderboardMember[], isCurrentMonth: boolean): string {
  if (members.some(({ totals }) => totals.sessions > 0)) return 'Only games with GPS count on this list.';
  return isCurrentMonth
    ? 'Play a game of 5 minutes or more to take first place.'
    : 'No games counted here that month.';
}

/** One list of a leaderboard: the podium, then the other members. */
export function Ranking({ members, metric, isCurrentMonth }: RankingProps) {
  const rows = createLeaderboardRows(members, metric, useUnits(), useAccount().uid);
  if (rows.every(({ rank }) => rank === null)) {
    return (
      <>
        <EmptyState
          icon={Trophy}
          title={isCurrentMonth ? 'The podium is open' : 'Nobody on the podium'}
          message={getEmptyMessage(members, isCurrentMonth)}
        />
        {rows.length > 1 && <RankingList rows={rows} />}
      </>
    );
  }

  const listRows = rows.filter(({ rank }) => rank === null || rank > PODIUM_SIZE);
  const offScreenOwnRow = listRows.slice(FIRST_OFF_SCREEN_ROW_INDEX).find(({ isOwn }) => isOwn);
  return (
    <>
      <Podium rows={rows} />
      {offScreenOwnRow && <RankingList rows={[offScreenOwnRow]} />}
      {listRows.length > 0 && <RankingList rows={listRows} />}
      <AppText variant="caption" color="textSecondary" align="center">
        {'Games of 5 minutes or more count.\nA tie goes to whoever got there first.'}
      </AppText>
    </>
  );
}
