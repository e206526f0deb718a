import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { EmptyState } from '@/components/ui/EmptyState';

/** Replaces a "no games" state until the first pull completes, since the server may have games. */
export function GamesNotDownloaded({ children }: { children?: ReactNode }) {
  return (
    <EmptyState
      icon={CloudOff}
      title="Your games aren't on this phone yet"
      message="They'll arrive once we can connect."
    >
      {children}
    </EmptyState>
  );
}
