import UserMinus from 'lucide-react-native/icons/user-minus';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Avatar } from '@/components/ui/Avatar';
import { Badge } from '@/components/ui/Badge';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { IconButton } from '@/components/ui/IconButton';
import { ListCard } from '@/components/ui/ListCard';
import { useSquadStore } from '@/hooks/squad/useSquads';
import { useAccount, useIsOnline } from '@/hooks/useAccount';
import { formatCount } from '@/logic/format/measurement';
import type { LeaderboardMember } from '@/logic/squad/leaderboard';
import type { Squad } from '@/logic/squad/squad';
import { spacing } from '@/theme/tokens';
import { getSquadErrorMessage } from './squadMessages';

export const MEMBER_ROW_HEIGHT = 60;

export function MemberList({ squad, members }: { squad: Squad; members: LeaderboardMember[] }) {
  const ownUid = useAccount().uid;
  const isOnline = useIsOnline();
  const removeMember = useSquadStore((state) => state.removeMember);
  const [memberToRemove, setMemberToRemove] = useState<LeaderboardMember | null>(null);
  return (
    <>
      <ListCard>
        {members.map((member) => (
          <View key={member.uid} style={styles.row}>
            <Avatar name={member.displayName} />
            <View style={styles.texts}>
              <View style={styles.nameRow}>
                <AppText numberOfLines={2} style={styles.name}>
                  {member.uid === ownUid ? `${member.displayName} (you)` : member.displayName}
                </AppText>
                {member.uid === squad.ownerId && <Badge label="Owner" />}
              </View>
              <AppText variant="caption" color="textSecondary">
                {`${member.totals.sessions > 0 ? formatCount(member.totals.sessions, 'game') : 'No games'} this month`}
              </AppText>
            </View>
            {squad.ownerId === ownUid && member.uid !== ownUid && (
              <IconButton
                icon={UserMinus}
                label={`Remove ${member.displayName}`}
                color="textSecondary"
                isDisabled={!isOnline}
                onPress={() => setMemberToRemove(member)}
                style={styles.removeButton}
              />
            )}
          </View>
        ))}
      </ListCard>
      {memberToRemove && (
        <ConfirmSheet
          title={`Remove ${memberToRemove.displayName}?`}
          message="They lose access to this squad's leaderboard and games. The squad gets a new invite code, so they can't come back with the old one."
          confirmLabel="Remove from squad"
          isDestructive
          onConfirm={() => removeMember(squad.id, memberToRemove.uid)}
          getErrorMessage={getSquadErrorMessage}
          onClose={() => setMemberToRemove(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: MEMBER_ROW_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingVertical: spacing.sm,
  },
  texts: { flex: 1 },
  nameRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  name: { flexShrink: 1 },
  // Cancels the padding around the icon, which aligns it with the chevrons of the adjacent cards.
  removeButton: { marginHorizontal: -11 },
});
