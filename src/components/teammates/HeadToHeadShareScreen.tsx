import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { GameRoute } from '@/components/game/GameRoute';
import type { CardFormat } from '@/components/share/cardFormat';
import { CardPreview } from '@/components/share/CardPreview';
import { formatCardDate } from '@/components/share/formatCardDate';
import { FormatPicker } from '@/components/share/FormatPicker';
import { ShareCardButton } from '@/components/share/ShareCardButton';
import { getInitials } from '@/components/ui/Avatar';
import type { SharedGame } from '@/hooks/squad/useSharedGame';
import { useUnits } from '@/hooks/useAccount';
import type { Session } from '@/logic/session/session';
import { compareTotals } from './compareTotals';
import { HeadToHeadPoster } from './HeadToHeadPoster';
import { SharedGameScreen } from './SharedGameScreen';
import { useHeadToHeadPlayers } from './useHeadToHeadPlayers';
import { useOwnName } from './useOwnName';

function HeadToHeadShare({ game, session }: { game: SharedGame; session: Session }) {
  const [format, setFormat] = useState<CardFormat>('square');
  const ownName = useOwnName();
  const players = useHeadToHeadPlayers(game);
  const [{ displayName, totals }] = game.teammates;
  const poster = (
    <HeadToHeadPoster
      format={format}
      ownInitials={getInitials(ownName)}
      teammateInitials={getInitials(displayName)}
      players={players}
      comparisons={compareTotals(session.stats, totals, useUnits())}
    />
  );
  const card = { format, caption: formatCardDate(session.startedAt), children: poster };
  return (
    <>
      <CardPreview {...card} label={`Head-to-head card, ${format}: you against ${displayName}`} />
      <FormatPicker format={format} onChange={setFormat} />
      <ShareCardButton {...card} />
    </>
  );
}

export function HeadToHeadShareScreen() {
  const { uid } = useLocalSearchParams<{ uid: string }>();
  return (
    <GameRoute>
      {(session) => (
        <SharedGameScreen title="Share your card" session={session} teammateUid={uid}>
          {(game) => <HeadToHeadShare game={game} session={session} />}
        </SharedGameScreen>
      )}
    </GameRoute>
  );
}
