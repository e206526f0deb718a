import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import type { ServerValue } from '@/hooks/squad/useServerValue';
import { useIsOnline } from '@/hooks/useAccount';
import type { Squad } from '@/logic/squad/squad';
import { ServerValueFallback } from './ServerValueFallback';
import { SquadIllustration } from './SquadIllustration';
import { SquadScroll } from './SquadScroll';

interface NoSquadSectionProps {
  squads: ServerValue<Squad[]>;
  onCreate(): void;
  onJoin(): void;
}

/** Shown while the squad list is unknown or empty. */
export function NoSquadSection({ squads, onCreate, onJoin }: NoSquadSectionProps) {
  const isOnline = useIsOnline();
  return (
    <SquadScroll>
      <ServerValueFallback state={squads} subject="your squads" skeletonHeights={[44, 230, 156]} />
      {squads.status === 'ready' && (
        <EmptyState
          illustration={<SquadIllustration />}
          title="Bring your team in"
          message="See who covers the most ground, and go head-to-head after a game."
        >
          <Button label="Create a squad" isDisabled={!isOnline} onPress={onCreate} />
          <Button label="Join with code" variant="secondary" isDisabled={!isOnline} onPress={onJoin} />
        </EmptyState>
      )}
    </SquadScroll>
  );
}
