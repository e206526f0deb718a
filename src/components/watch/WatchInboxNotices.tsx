import { differenceInSeconds } from 'date-fns';
import FileWarning from 'lucide-react-native/icons/file-exclamation-point';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Watch from 'lucide-react-native/icons/watch';
import { Banner } from '@/components/ui/Banner';
import { useFeatureStore } from '@/hooks/useAccount';
import { useToast } from '@/hooks/useToast';
import { formatCount } from '@/logic/format/measurement';
import { formatDuration, formatRelativeGameDate } from '@/logic/format/time';
import { createWatchInboxStore } from '@/store/watch/watchInboxStore';
import { PendingGameCard } from './PendingGameCard';

/** Explains each file from the watch that has not become a game. Renders nothing when there is none. */
export function WatchInboxNotices() {
  const inbox = useFeatureStore(createWatchInboxStore, (state) => state);
  const showToast = useToast();
  const countFiles = (reason: 'storageError' | 'otherAccount') =>
    inbox.pendingFiles.filter((file) => file.reason === reason).length;
  const storageErrorCount = countFiles('storageError');
  const otherAccountCount = countFiles('otherAccount');
  const retryAction = { label: 'Retry', onPress: inbox.scanFiles };

  function dismissOtherAccountFiles(): void {
    inbox.dismissOtherAccountFiles().catch(() => showToast("That didn't work. Try again.", 'error'));
  }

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
      {otherAccountCount > 0 && (
        <Banner
          icon={Watch}
          message={`We're keeping ${formatCount(otherAccountCount, 'watch game')} for another account until it signs in here.`}
          action={{ label: 'OK', onPress: dismissOtherAccountFiles }}
        />
      )}
    </>
  );
}
