import { router } from 'expo-router';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import UserX from 'lucide-react-native/icons/user-x';
import { type ReactNode, useMemo } from 'react';
import { AnalysisFallback } from '@/components/game/AnalysisFallback';
import { ServerValueFallback } from '@/components/squad/ServerValueFallback';
import { OfflineBanner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen, ScreenScroll } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SkeletonList } from '@/components/ui/Skeleton';
import { useGameAnalysis } from '@/hooks/game/useGameAnalysis';
import { type SharedGame, useSharedGame } from '@/hooks/squad/useSharedGame';
import { useTeammates } from '@/hooks/squad/useTeammates';
import { useSessionTitle } from '@/hooks/useSession';
import type { GameAnalysis } from '@/logic/analysis/analyzeRecording';
import { joinDetails } from '@/logic/format/details';
import { formatGameDate } from '@/logic/format/time';
import type { Session } from '@/logic/session/session';
import type { Teammate } from '@/logic/squad/teammates';

const SKELETON_HEIGHTS = [44, 240, 44, 240];

type RenderGame = (game: SharedGame) => ReactNode;

function SharedGameContent(props: { analysis: GameAnalysis; teammates: Teammate[]; renderGame: RenderGame }) {
  const game = useSharedGame(props.analysis, props.teammates);
  return game ? (
    props.renderGame(game)
  ) : (
    <SkeletonList label="Loading your teammates" heights={SKELETON_HEIGHTS} />
  );
}

interface SharedGameScreenProps {
  title: string;
  session: Session;
  /** Limits the game to one teammate. */
  teammateUid?: string;
  /** The header shows these once there is a teammate. */
  actions?: ReactNode;
  /** Receives a game with at least one teammate. */
  children: RenderGame;
}

/** The header and the loading, offline, error and empty states of a screen that shows teammates' tracks. */
export function SharedGameScreen({ title, session, teammateUid, actions, children }: SharedGameScreenProps) {
  const subtitle = joinDetails([formatGameDate(session.startedAt), useSessionTitle(session)]);
  const analysisState = useGameAnalysis(session);
  const teammateState = useTeammates(session, { includeTracks: true });
  const teammates = useMemo(
    () => teammateState.value?.filter(({ uid }) => teammateUid === undefined || uid === teammateUid),
    [teammateState.value, teammateUid],
  );

  function renderContent() {
    if (!teammates) return null;
    if (teammates.length === 0) {
      return (
        <EmptyState
          icon={UserX}
          title="No teammates here"
          message="You can compare with anyone in your squad who has added this game."
        >
          <Button
            label="Back to your game"
            variant="secondary"
            onPress={() => router.dismissTo(`/game/${session.id}`)}
          />
        </EmptyState>
      );
    }
    if (analysisState.status !== 'ready') {
      return <AnalysisFallback state={analysisState} skeletonHeights={SKELETON_HEIGHTS} />;
    }
    return (
      <SharedGameContent analysis={analysisState.analysis} teammates={teammates} renderGame={children} />
    );
  }

  return (
    <Screen>
      <ScreenHeader title={title} subtitle={subtitle} actions={teammates?.length ? actions : null} />
      <ScreenScroll>
        <OfflineBanner message="You're offline. Teammates will update later." />
        {teammateState.isWaitingForUpload ? (
          <EmptyState
            icon={CloudUpload}
            title="Not uploaded yet"
            message="Teammates will show once this game has uploaded."
          />
        ) : (
          <ServerValueFallback
            state={teammateState}
            subject="your teammates"
            skeletonHeights={SKELETON_HEIGHTS}
          />
        )}
        {renderContent()}
      </ScreenScroll>
    </Screen>
  );
}
