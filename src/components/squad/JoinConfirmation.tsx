import EyeOff from 'lucide-react-native/icons/eye-off';
import Route from 'lucide-react-native/icons/route';
import Trophy from 'lucide-react-native/icons/trophy';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { FieldError } from '@/components/ui/FieldError';
import { playCommitHaptic } from '@/components/ui/haptics';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { useSquadStore } from '@/hooks/squad/useSquads';
import { useIsOnline } from '@/hooks/useAccount';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import type { SquadPreview } from '@/logic/squad/squad';
import { getSquadErrorMessage } from './squadMessages';

function SharedDataList() {
  return (
    <>
      <SectionLabel>What the squad will see</SectionLabel>
      <ListCard>
        <ListRow
          icon={Trophy}
          label="Your name and totals"
          description="Distance, top speed and games in each month."
        />
        <ListRow
          icon={Route}
          label="Games you play together"
          description="Your distance, speed, sprints and time, and where you moved on the pitch. Past games too. They can post a head-to-head card, with your initials only."
        />
        <ListRow
          icon={EyeOff}
          label="Nothing else"
          description="Never your heart rate, or where you go away from the pitch. Leave at any time to stop sharing."
        />
      </ListCard>
    </>
  );
}

interface JoinConfirmationProps {
  code: string;
  preview: SquadPreview;
  onJoin(): void;
}

export function JoinConfirmation({ code, preview, onJoin }: JoinConfirmationProps) {
  const joinSquad = useSquadStore((state) => state.joinSquad);
  const isOnline = useIsOnline();
  const join = useAsyncAction(async () => {
    await joinSquad(code);
    playCommitHaptic();
    onJoin();
  });
  return (
    <>
      {preview.isMember ? (
        <AppText color="textSecondary" align="center">
          {"You're already in this squad."}
        </AppText>
      ) : (
        <SharedDataList />
      )}
      <FieldError message={join.error ? getSquadErrorMessage(join.error) : null} />
      <Button
        label={preview.isMember ? 'Open squad' : 'Join squad'}
        isLoading={join.isPending}
        isDisabled={!isOnline}
        onPress={join.runAction}
      />
    </>
  );
}
