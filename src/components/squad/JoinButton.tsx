import { Button } from '@/components/ui/Button';
import { FieldError } from '@/components/ui/FieldError';
import { playCommitHaptic } from '@/components/ui/haptics';
import { useSquadStore } from '@/hooks/squad/useSquads';
import { useIsOnline } from '@/hooks/useAccount';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { getSquadErrorMessage } from './squadMessages';

interface JoinButtonProps {
  code: string;
  /** For a member, joining only selects the squad. */
  isMember: boolean;
  onJoin(): void;
}

export function JoinButton({ code, isMember, onJoin }: JoinButtonProps) {
  const joinSquad = useSquadStore((state) => state.joinSquad);
  const isOnline = useIsOnline();
  const join = useAsyncAction(async () => {
    await joinSquad(code);
    playCommitHaptic();
    onJoin();
  });
  return (
    <>
      <FieldError message={join.error ? getSquadErrorMessage(join.error) : null} />
      <Button
        label={isMember ? 'Open squad' : 'Join squad'}
        isLoading={join.isPending}
        isDisabled={!isOnline}
        onPress={join.runAction}
      />
    </>
  );
}
