import Trophy from 'lucide-react-native/icons/trophy';
import { View } from 'react-native';
import { createPosterStylesHook, useIsInShareCard, usePosterScale } from '@/components/share/posterScale';
import { PosterStatRow } from '@/components/share/PosterStat';
import { PosterText } from '@/components/share/PosterText';
import { createLeaderboardRows } from '@/components/squad/leaderboardRows';
import { Podium, PODIUM_SIZE } from '@/components/squad/Podium';
import { useAccount, useUnits } from '@/hooks/useAccount';
import type { OwnRank } from '@/logic/recap/ownRanks';
import { formatRank } from '@/logic/recap/recapStats';
import type { LeaderboardMember } from '@/logic/squad/leaderboard';
import { medalColors } from '@/theme/squadColors';
import { darkColors, radius } from '@/theme/tokens';
import { RecapPoster } from './RecapPoster';

interface SquadRankPosterProps {
  squadName: string;
  members: LeaderboardMember[];
  /** At least one. */
  ownRanks: OwnRank[];
}

function RankMedal({ rank, memberCount }: { rank: number; memberCount: number }) {
  const styles = useStyles();
  const scale = usePosterScale();
  const color = medalColors.dark[rank - 1] ?? darkColors.textPrimary;
  return (
    <View style={[styles.medal, { borderColor: color }]}>
      {rank === 1 && <Trophy size={28 * scale} color={color} />}
      <PosterText variant="figureLarge" size={64} style={{ color }}>
        {formatRank(rank)}
      </PosterText>
      <PosterText color="textSecondary">{`of ${memberCount}`}</PosterText>
    </View>
  );
}

/** Non-members see the share card, so it never shows the podium, which has other members' names and totals. */
export function SquadRankPoster({ squadName, members, ownRanks }: SquadRankPosterProps) {
  const [{ metric, label, rank }] = ownRanks;
  const rows = createLeaderboardRows(members, metric, useUnits(), useAccount().uid);
  const isInShareCard = useIsInShareCard();
  return (
    <RecapPoster
      title="Your squad"
      accentTitle="rank"
      subtitle={`${formatRank(rank)} for ${label.toLowerCase()} in ${squadName}`}
    >
      {isInShareCard || rank > PODIUM_SIZE ? (
        <RankMedal rank={rank} memberCount={members.length} />
      ) : (
        <Podium rows={rows} />
      )}
      <PosterStatRow
        stats={ownRanks.map((ownRank) => ({ label: ownRank.label, value: formatRank(ownRank.rank) }))}
        size={32}
      />
    </RecapPoster>
  );
}

const useStyles = createPosterStylesHook({
  medal: {
    width: 196,
    height: 196,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 3,
    backgroundColor: darkColors.accentSoft,
  },
});
