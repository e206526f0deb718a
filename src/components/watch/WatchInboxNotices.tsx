import { differenceInSeconds } from 'date-fns';
import FileWarning from 'lucide-react-native/icons/file-exclamation-point';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Watch from 'lucide-react-native/icons/watch';
import { Banner } from '@/components/ui/Banner';
import { useFeatureStore } from '@/hooks/useAccount';
import { formatCount } from '@/logic/format/measurement';
import { formatDuration, formatRelativeGameDate } from '@/logic/format/time';
import { createWatchInboxStore } from '@/store/watch/watchInboxStore';
import { PendingGameCard } from './PendingGameCard';

/** Explains each file from the watch that has not become a game. Renders nothing when there is none. */
export function WatchInboxNotices() {
  const inbox = useFeatureStore(createWatchInboxStore, (state) => state);
  const storageErrorCount = inbox.pendingFiles.filter((file) => file.reason === 'storageError').length;
  const retryAction = { label: 'Retry', onPress: inbox.scanFiles };

  return (
    <>
      {inbox.hasScanError && (
        <Banner
          icon={TriangleAlert}
          tone="negative"
          message="Couldn't check for games from your watch."
          action={retryAction}
        />
      )}
      {storageErrorCount > 0 && (
        <Banner
          icon={TriangleAlert}
          tone="negative"
          message={`Couldn't save ${formatCount(storageErrorCount, 'game')} from your watch. Nothing is lost. Free up space on your phone.`}
          action={retryAction}
        />
      )}
      {inbox.pendingFiles
        .filter((file) => file.reason === 'unstamped')
        .map(({ fileName, startedAt, endedAt }) => (
          <PendingGameCard
            key={fileName}
            icon={Watch}
            tone="accent"
            title="Is this your game?"
            message={`${formatRelativeGameDate(startedAt)} · ${formatDuration(differenceInSeconds(endedAt, startedAt))}. The watch recorded it without knowing who was signed in.`}
            action={{ label: 'Add game', onPress: () => inbox.claimFile(fileName) }}
            onDelete={() => inbox.discardFile(fileName)}
          />
        ))}
      {inbox.pendingFiles
        .filter((file) => file.reason === 'unreadable')
        .map(({ fileName, userMessage }) => (
          <PendingGameCard
            key={fileName}
            icon={FileWarning}
            tone="negative"
            title="Couldn't open a watch game"
            message={`${userMessage} We've kept the file.`}
            action={{ label: 'Export file', onPress: () => inbox.exportFile(fileName) }}
            onDelete={() => inbox.discardFile(fileName)}
          />
        ))}
      {inbox.pendingFiles
        .filter((file) => file.reason === 'otherAccount')
        .map(({ fileName }) => (
          <PendingGameCard
            key={fileName}
            icon={Watch}
            tone="accent"
            title="A game for another account"
            message="We'll keep it until that account signs in here. If that account was deleted, you can delete its game too."
            action={{ label: 'Got it', onPress: () => inbox.dismissFile(fileName) }}
            onDelete={() => inbox.discardFile(fileName)}
          />
        ))}
    </>
  );
}
