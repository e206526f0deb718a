import { getHeadlineStats } from '@/components/home/headlineStats';
import { PosterHeatmap } from '@/components/share/PosterHeatmap';
import { PosterStatRow } from '@/components/share/PosterStat';
import { PosterStatBlock } from '@/components/share/PosterStatGrid';
import { useGameAnalysis } from '@/hooks/game/useGameAnalysis';
import { useUnits } from '@/hooks/useAccount';
import { useSessionTitle } from '@/hooks/useSession';
import { formatGameDate } from '@/logic/format/time';
import type { Session } from '@/logic/session/session';
import { RecapPoster } from './RecapPoster';

export function BestGamePoster({ session }: { session: Session }) {
  const title = useSessionTitle(session);
  const stats = getHeadlineStats(session.stats, useUnits());
  const game = useGameAnalysis(session);
  const { thumbnail } = session.stats;
  // The recap's header shows the year, so the date omits it.
  const date = formatGameDate(session.startedAt, new Date(session.startedAt));
  return (
    <RecapPoster title="Your best" accentTitle="game" subtitle={`${date} · ${title}`}>
      {thumbnail ? (
        <>
          <PosterHeatmap
            thumbnail={thumbnail}
            analysis={game.status === 'ready' ? game.analysis : null}
            isRotated
          />
          <PosterStatRow stats={stats} size={32} />
        </>
      ) : (
        <PosterStatBlock stats={stats} />
      )}
    </RecapPoster>
  );
}
