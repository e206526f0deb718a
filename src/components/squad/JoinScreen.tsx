import { router } from 'expo-router';
import TicketX from 'lucide-react-native/icons/ticket-x';
import { useState } from 'react';
import { OfflineBanner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen, ScreenScroll } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { hasCallErrorCode } from '@/firebase/callFunction';
import { useClearPendingInvite } from '@/hooks/squad/usePendingInvite';
import { useServerValue } from '@/hooks/squad/useServerValue';
import { useSquadStore } from '@/hooks/squad/useSquads';
import { formatCount } from '@/logic/format/measurement';
import type { SquadPreview } from '@/logic/squad/squad';
import { JoinConfirmation } from './JoinConfirmation';
import { ServerValueFallback } from './ServerValueFallback';
import { SquadIllustration } from './SquadIllustration';
import { getSquadErrorMessage } from './squadMessages';

const REFUSAL_CODES = ['not-found', 'resource-exhausted'];

const openSquadTab = () => router.dismissTo('/squad');

export function JoinScreen({ code }: { code: string }) {
  useClearPendingInvite();
  const previewSquad = useSquadStore((state) => state.previewSquad);
  const [reply, setReply] = useState<SquadPreview | { refusalMessage: string } | null>(null);

  async function loadPreview(): Promise<void> {
    try {
      setReply(await previewSquad(code));
    } catch (error) {
      if (!REFUSAL_CODES.some((errorCode) => hasCallErrorCode(error, errorCode))) throw error;
      setReply({ refusalMessage: getSquadErrorMessage(error) });
    }
  }

  // Each request counts against the join attempt limit, so none follows the first reply.
  const invite = useServerValue(reply === null ? code : null, reply, loadPreview);

  return (
    <Screen>
      <ScreenHeader title="Squad invite" />
      <ScreenScroll>
        <OfflineBanner message="You're offline. Connect to join this squad." />
        <ServerValueFallback state={invite} subject="the invite" skeletonHeights={[280, 220, 50]} />
        {reply && 'refusalMessage' in reply && (
          <EmptyState icon={TicketX} title="Couldn't open this invite" message={reply.refusalMessage}>
            <Button label="Go to Squad" variant="secondary" onPress={openSquadTab} />
          </EmptyState>
        )}
        {reply && 'name' in reply && (
          <>
            <EmptyState
              illustration={<SquadIllustration />}
              title={reply.name}
              message={formatCount(reply.memberCount, 'member')}
            />
            <JoinConfirmation code={code} preview={reply} onJoin={openSquadTab} />
          </>
        )}
      </ScreenScroll>
    </Screen>
  );
}
