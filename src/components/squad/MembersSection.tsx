import Ticket from 'lucide-react-native/icons/ticket';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { useLeaderboard } from '@/hooks/squad/useSquads';
import { useIsOnline } from '@/hooks/useAccount';
import { useNow } from '@/hooks/useNow';
import { formatCount } from '@/logic/format/measurement';
import { getMonth } from '@/logic/recap/month';
import type { Squad } from '@/logic/squad/squad';
import { MEMBER_ROW_HEIGHT, MemberList } from './MemberList';
import { ServerValueFallback } from './ServerValueFallback';
import { SquadScroll } from './SquadScroll';
import { SquadSettings } from './SquadSettings';

interface MembersSectionProps {
  squad: Squad;
  onInvite(): void;
  onJoin(): void;
}

export function MembersSection({ squad, onInvite, onJoin }: MembersSectionProps) {
  const leaderboard = useLeaderboard(squad, getMonth(useNow()));
  const isOnline = useIsOnline();
  const members = leaderboard.value?.members;
  return (
    <SquadScroll onRefresh={leaderboard.refresh}>
      <ListCard>
        <ListRow label="Invite code" value={squad.inviteCode} icon={UserPlus} onPress={onInvite} />
        <ListRow
          label="Join with code"
          description="For another squad"
          icon={Ticket}
          isDisabled={!isOnline}
          onPress={onJoin}
        />
      </ListCard>
      <SectionLabel>{formatCount(members?.length ?? squad.memberCount, 'member')}</SectionLabel>
      <ServerValueFallback
        state={leaderboard}
        subject="the members"
        skeletonHeights={[MEMBER_ROW_HEIGHT * squad.memberCount]}
      />
      {members && <MemberList squad={squad} members={members} />}
      <SquadSettings squad={squad} />
    </SquadScroll>
  );
}
