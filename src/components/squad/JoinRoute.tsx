import { router, useLocalSearchParams } from 'expo-router';
import { SignedInBoundary } from '@/components/root/SignedInBoundary';
import { NotFoundScreen } from '@/components/root/StatusScreens';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen, ScreenFooter, ScreenScroll } from '@/components/ui/Screen';
import { useStorePendingInvite } from '@/hooks/squad/usePendingInvite';
import { useAppStage, useStartPath } from '@/hooks/useAppStage';
import { parseInviteCode } from '@/logic/squad/inviteCode';
import { InviteCodeText } from './InviteCodeText';
import { JoinScreen } from './JoinScreen';
import { SquadIllustration } from './SquadIllustration';

function SignInFirstScreen({ code }: { code: string }) {
  useStorePendingInvite(code);
  const startPath = useStartPath();
  // During sign-in this screen is pushed onto the stack, so going back preserves the current step's input.
  const resumeOnboarding = () => (router.canGoBack() ? router.back() : router.replace(startPath));
  return (
    <Screen>
      <ScreenScroll>
        <EmptyState
          illustration={<SquadIllustration />}
          title="You're invited to a squad"
          message="Set up Turfprint first. We'll bring you back to this invite."
        >
          <InviteCodeText code={code} />
        </EmptyState>
      </ScreenScroll>
      <ScreenFooter>
        <Button label="Continue" onPress={resumeOnboarding} />
      </ScreenFooter>
    </Screen>
  );
}

/** The target of an invite link. It is outside the protected routes, so it opens at every stage. */
export function JoinRoute() {
  const code = parseInviteCode(useLocalSearchParams().code);
  const stage = useAppStage();
  if (code === null) return <NotFoundScreen />;
  if (stage !== 'ready') return <SignInFirstScreen code={code} />;
  return (
    <SignedInBoundary>
      <JoinScreen key={code} code={code} />
    </SignedInBoundary>
  );
}
