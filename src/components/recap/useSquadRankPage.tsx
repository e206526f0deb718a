import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactNode } from 'react';
import { PosterFrame } from '@/components/share/PosterFrame';
import { openSquadTab } from '@/components/squad/openSquadTab';
import { ServerValueFallback } from '@/components/squad/ServerValueFallback';
import { SquadIllustration } from '@/components/squad/SquadIllustration';
import { OfflineBanner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { useLeaderboard, useSelectedSquad, useSquads } from '@/hooks/squad/useSquads';
import { useAccount } from '@/hooks/useAccount';
import { getOwnRanks } from '@/logic/recap/ownRanks';
import { SquadRankPoster } from './SquadRankPoster';

export interface RecapPage {
  /** What Share exports; null when the page has nothing to share. */
  poster: ReactNode;
  /** Shown on the screen only, above the poster. */
  notice?: ReactNode;
}

/** Returns the page for the squad that the Squad tab shows. It is the only page that needs the server. */
export function useSquadRankPage(month: string): RecapPage {
  const { uid } = useAccount();
  const squads = useSquads();
  const squad = useSelectedSquad();
  const leaderboard = useLeaderboard(squad, month);

  if (!squad && squads.status === 'ready') {
    const notice = (
      <EmptyState
        illustration={
          <PosterFrame>
            <SquadIllustration />
          </PosterFrame>
        }
        title="No squad yet"
        message="Join one to see your monthly rank."
      >
        <Button label="Find your squad" variant="secondary" onPress={openSquadTab} />
      </EmptyState>
    );
    return { poster: null, notice };
  }

  const fallback = (
    <ServerValueFallback
      state={squad ? leaderboard : squads}
      subject="your squad rank"
      skeletonHeights={[80, 224, 56]}
    />
  );
  if (!squad || !leaderboard.value) return { poster: null, notice: fallback };

  const { members } = leaderboard.value;
  const ownRanks = getOwnRanks(members, uid);
  if (ownRanks.length === 0) {
    const notice = (
      <EmptyState icon={CloudUpload} title="Not ranked yet" message="Your games need to upload first." />
    );
    return { poster: null, notice };
  }
  return {
    poster: <SquadRankPoster squadName={squad.name} members={members} ownRanks={ownRanks} />,
    notice: (
      <>
        <OfflineBanner message="You're offline. Ranks may have changed." />
        {fallback}
      </>
    ),
  };
}
