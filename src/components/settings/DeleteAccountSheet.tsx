import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { useIsPro } from '@/hooks/useAccess';
import { useIsOnline } from '@/hooks/useAccount';
import { useAuthStore } from '@/hooks/useApp';
import { useToast } from '@/hooks/useToast';

const MESSAGE =
  "This deletes your games, pitches and profile from our servers and this phone, and takes you out of your squads. It can't be undone.";
const SUBSCRIPTION_MESSAGE = 'Pro keeps renewing until you cancel it in your app store.';

class OfflineError extends Error {}

function getErrorMessage(error: unknown): string {
  return error instanceof OfflineError
    ? "You're offline. Try again when online."
    : "Couldn't finish deleting your account. Check your connection and try again.";
}

export function DeleteAccountSheet({ onClose }: { onClose(): void }) {
  const deleteAccount = useAuthStore((state) => state.deleteAccount);
  const isOnline = useIsOnline();
  const isPro = useIsPro();
  const showToast = useToast();

  async function confirmDeletion() {
    if (!isOnline) throw new OfflineError('deleteAccount requires isOnline to be true.');
    await deleteAccount();
    showToast('Your account has been deleted.');
  }

  return (
    <ConfirmSheet
      title="Delete your account?"
      message={isPro ? `${MESSAGE}\n\n${SUBSCRIPTION_MESSAGE}` : MESSAGE}
      confirmLabel="Delete everything"
      isDestructive
      onConfirm={confirmDeletion}
      getErrorMessage={getErrorMessage}
      onClose={onClose}
    />
  );
}
