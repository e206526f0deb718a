import TicketX from 'lucide-react-native/icons/ticket-x';
import { useState } from 'react';
import { OfflineBanner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen, ScreenFooter, ScreenScroll } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { hasCallErrorCode } from '@/firebase/callFunction';
import { useClearPendingInvite } from '@/hooks/squad/usePendingInvite';
import { useServerValue } from '@/hooks/squad/useServerValue';
import { useSquadStore } from '@/hooks/squad/useSquads';
import { formatCount } from '@/logic/format/measurement';
import type { SquadPreview } from '@/logic/squad/squad';
import { JoinButton } from './JoinButton';
import { openSquadTab } from './openSquadTab';
import { ServerValueFallback } from './ServerValueFallback';
import { SharedDataList } from './SharedDataList';
import { SquadIllustration } from './SquadIllustration';
import { ALREADY_MEMBER_MESSAGE, getSquadErrorMessage } from './squadMessages';

/** The error codes that an immediate retry cannot resolve. */
const NON_RETRYABLE_ERROR_CODES = ['not-found', 'resource-exhausted'];

export function JoinScreen({ code }: { code: string }) {
  useClearPendingInvite();
  const previewSquad = useSquadStore((state) => state.previewSquad);
  const [reply, setReply] = useState<SquadPreview | { errorMessage: string } | null>(null);

  async function loadPreview(): Promise<void> {
    try {
      setReply(await previewSquad(code));
    } catch (error) {
      if (!NON_RETRYABLE_ERROR_CODES.some((errorCode) => hasCallErrorCode(error, errorCode))) throw error;
      setReply({ errorMessage: getSquadErrorMessage(error) });
    }
  }

  // Each request counts against the join attempt limit, so none follows the first reply.
  const invite = useServerValue(reply === null ? code : null, reply, loadPreview);
  const preview = reply && 'name' in reply ? reply : null;

  return (
    <Screen>
      <ScreenHeader title="Squad invite" />
      <ScreenScroll>
        <OfflineBanner message="You're offline. Connect to join this squad." />
        <ServerValueFallback state={invite} subject="the invite" skeletonHeights={[280, 220, 50]} />
        {reply && 'errorMessage' in reply && (
          <EmptyState icon={TicketX} title="Couldn't open this invite" message={reply.errorMessage}>
            <Button label="Go to Squad" variant="secondary" onPress={openSquadTab} />
          </EmptyState>
        )}
        {preview && (
          <EmptyState
            illustration={<SquadIllustration />}
            title={preview.name}
            message={preview.isMember ? ALREADY_MEMBER_MESSAGE : formatCount(preview.memberCount, 'member')}
          />
        )}
        {preview && !preview.isMember && <SharedDataList />}
      </ScreenScroll>
      {preview && (
        <ScreenFooter>
          <JoinButton code={code} isMember={preview.isMember} onJoin={openSquadTab} />
        </ScreenFooter>
      )}
    </Screen>
  );
}
