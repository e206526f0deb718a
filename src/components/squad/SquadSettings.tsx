import LogOut from 'lucide-react-native/icons/log-out';
import Pencil from 'lucide-react-native/icons/pencil';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useState } from 'react';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { useSquadStore } from '@/hooks/squad/useSquads';
import { useAccount, useIsOnline } from '@/hooks/useAccount';
import { useToast } from '@/hooks/useToast';
import type { Squad } from '@/logic/squad/squad';
import { getSquadErrorMessage } from './squadMessages';
import { SquadNameSheet } from './SquadNameSheet';

function getLeaveMessage({ memberCount }: Squad, isOwner: boolean): string {
  if (memberCount === 1) return "You're its only member, so the squad will be deleted. Your games stay.";
  const message = "You and this squad will no longer see each other's stats and games.";
  return isOwner ? `${message} Its longest-standing member becomes the owner.` : message;
}

export function SquadSettings({ squad }: { squad: Squad }) {
  const isOwner = useAccount().uid === squad.ownerId;
  const isDisabled = !useIsOnline();
  const showToast = useToast();
  const renameSquad = useSquadStore((state) => state.renameSquad);
  const replaceInviteCode = useSquadStore((state) => state.replaceInviteCode);
  const leaveSquad = useSquadStore((state) => state.leaveSquad);
  const [openSheet, setOpenSheet] = useState<'rename' | 'replaceCode' | 'leave' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  return (
    <>
      <ListCard>
        {isOwner && (
          <ListRow
            label="Rename squad"
            icon={Pencil}
            isDisabled={isDisabled}
            onPress={() => setOpenSheet('rename')}
          />
        )}
        {isOwner && (
          <ListRow
            label="Replace invite code"
            icon={RefreshCw}
            isDisabled={isDisabled}
            onPress={() => setOpenSheet('replaceCode')}
          />
        )}
        <ListRow
          label="Leave squad"
          icon={LogOut}
          isDestructive
          isDisabled={isDisabled}
          onPress={() => setOpenSheet('leave')}
        />
      </ListCard>
      {openSheet === 'rename' && (
        <SquadNameSheet
          title="Rename squad"
          initialText={squad.name}
          onSubmit={(name) => renameSquad(squad.id, name)}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'replaceCode' && (
        <ConfirmSheet
          title="Replace the invite code?"
          message="The old code, link and QR code stop working. Everyone in the squad stays."
          confirmLabel="Replace code"
          onConfirm={() => replaceInviteCode(squad.id).then(() => showToast('Invite code replaced'))}
          getErrorMessage={getSquadErrorMessage}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'leave' && (
        <ConfirmSheet
          title={`Leave ${squad.name}?`}
          message={getLeaveMessage(squad, isOwner)}
          confirmLabel="Leave"
          isDestructive
          onConfirm={() => leaveSquad(squad.id).then(() => showToast(`You left ${squad.name}`))}
          getErrorMessage={getSquadErrorMessage}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
