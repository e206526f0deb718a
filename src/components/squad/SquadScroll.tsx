import type { ReactNode } from 'react';
import { OfflineBanner } from '@/components/ui/Banner';
import { PullToRefresh } from '@/components/ui/PullToRefresh';
import { ScreenScroll } from '@/components/ui/Screen';
import { useSquadStore } from '@/hooks/squad/useSquads';

interface SquadScrollProps {
  /** Runs on pull to refresh, in parallel with the reload of the squad list. */
  onRefresh?(): Promise<void>;
  children: ReactNode;
}

/** The scrolling content of one section of the Squad tab. */
export function SquadScroll({ onRefresh, children }: SquadScrollProps) {
  const loadSquads = useSquadStore((state) => state.loadSquads);
  return (
    <ScreenScroll
      refreshControl={<PullToRefresh onRefresh={() => Promise.all([loadSquads(), onRefresh?.()])} />}
    >
      <OfflineBanner message="You're offline. Squads will update later." />
      {children}
    </ScreenScroll>
  );
}
