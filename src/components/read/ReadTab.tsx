import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { LockedCard } from '@/components/ui/LockedCard';
import { Skeleton } from '@/components/ui/Skeleton';
import { useGameRead } from '@/hooks/read/useGameRead';
import { useHasSessionAccess } from '@/hooks/useAccess';
import type { Session } from '@/logic/session/session';
import { spacing } from '@/theme/tokens';
import { useMaxFontScale } from '@/theme/useMaxFontScale';
import { ReadText } from './ReadText';

const OFFLINE_MESSAGE = 'Read will be generated when online.';

/** `title` and `message` replace a missing read; `updateMessage` is shown above an outdated one. */
const NOTICES = {
  offline: {
    icon: CloudOff,
    title: "You're offline",
    message: OFFLINE_MESSAGE,
    updateMessage: OFFLINE_MESSAGE,
  },
  awaitingUpload: {
    icon: CloudUpload,
    title: "Couldn't upload",
    message: "Your game is safe on this phone. We'll write its read once it has uploaded.",
    updateMessage: "Couldn't upload them.",
  },
  error: {
    icon: CircleAlert,
    title: 'Read failed',
    message: "We couldn't write your read this time. Your game is safe.",
    updateMessage: 'Updating it failed.',
  },
  rateLimit: {
    icon: Hourglass,
    title: 'Read failed',
    message: "You've asked for a lot of reads. Please try again later.",
    updateMessage: 'Try updating it later.',
  },
};

const SKELETON_LINE_WIDTHS = ['100%', '94%', '58%'] as const;

function LockedRead() {
  return (
    <LockedCard
      title="See how your game went"
      message="Pro explains where you were strongest, when you faded and what to try next time."
      placeholder={
        <>
          <AppText variant="title">The story of the game</AppText>
          <AppText>
            This is where your read goes: how the game compared with your usual, what changed after the break,
            the moments that stood out from the rest, and one thing to take into your next game.
          </AppText>
        </>
      }
    />
  );
}

function PendingRead() {
  const maxFontScale = useMaxFontScale('headline');
  return (
    <Card>
      <View accessible role="progressbar" aria-label="Reading your game" style={styles.pending}>
        <AppText variant="title" color="textSecondary" maxFontSizeMultiplier={maxFontScale}>
          Reading your game…
        </AppText>
        {[0, 1, 2].map((paragraphIndex) => (
          <View key={paragraphIndex} style={styles.pendingParagraph}>
            {SKELETON_LINE_WIDTHS.map((width) => (
              <Skeleton key={width} width={width} height={14} />
            ))}
          </View>
        ))}
      </View>
    </Card>
  );
}

function UnlockedRead({ session }: { session: Session }) {
  const { status, text, retry } = useGameRead(session);
  if (status === 'loading' || status === 'generating') return <PendingRead />;
  if (status === 'ready') return text !== null && <ReadText text={text} />;

  const { updateMessage, ...notice } = NOTICES[status];
  const canRetry = status !== 'offline';
  if (text === null) {
    return (
      <Card style={styles.notice}>
        <EmptyState {...notice}>{canRetry && <Button label="Retry" onPress={retry} />}</EmptyState>
      </Card>
    );
  }
  return (
    <>
      <Banner
        icon={notice.icon}
        tone={canRetry ? 'negative' : 'accent'}
        message={`This read is from before your latest changes. ${updateMessage}`}
        action={canRetry ? { label: 'Retry', onPress: retry } : undefined}
      />
      <ReadText text={text} />
    </>
  );
}

/** The cards of Game Detail's Read tab. The parent scrolls and spaces them. */
export function ReadTab({ session }: { session: Session }) {
  return useHasSessionAccess(session) ? <UnlockedRead session={session} /> : <LockedRead />;
}

const styles = StyleSheet.create({
  pending: { gap: spacing.lg, paddingVertical: spacing.xs },
  pendingParagraph: { gap: 10 },
  notice: { paddingHorizontal: 0, paddingVertical: spacing.lg },
});
