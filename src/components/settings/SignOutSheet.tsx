import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { useSessionStore, useSyncStatusStore } from '@/hooks/useAccount';
import { useAuthStore } from '@/hooks/useApp';
import { formatCount } from '@/logic/format/measurement';

function describeUnsyncedData(unsyncedGameCount: number, hasPendingWrites: boolean): string | null {
  if (unsyncedGameCount > 0) {
    return `${formatCount(unsyncedGameCount, 'game')} ${unsyncedGameCount === 1 ? "hasn't" : "haven't"} synced yet.`;
  }
  return hasPendingWrites ? "Some changes haven't synced yet." : null;
}

export function SignOutSheet({ onClose }: { onClose(): void }) {
  const signOut = useAuthStore((state) => state.signOut);
  const warning = describeUnsyncedData(
    useSessionStore(({ sessions }) => sessions.filter(({ syncState }) => syncState !== 'synced').length),
    useSyncStatusStore((state) => state.pendingWriteCount > 0),
  );
  return (
    <ConfirmSheet
      title="Sign out?"
      message={
        warning
          ? `${warning} Everything stays on this phone and uploads when you sign in to this account here again. Don't remove the app before then.`
          : 'Your games are saved to your account. Sign in again any time to see them.'
      }
      confirmLabel={warning ? 'Sign out anyway' : 'Sign out'}
      isDestructive={warning !== null}
      onConfirm={signOut}
      onClose={onClose}
    />
  );
}
