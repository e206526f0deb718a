import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GameRoute } from '@/components/game/GameRoute';
import { MapPitchPrompt } from '@/components/game/map/MapPitchPrompt';
import type { ReplayPlayer } from '@/components/replay/ReplayMarkers';
import { AppText } from '@/components/ui/AppText';
import { getInitials } from '@/components/ui/Avatar';
import { ListCard } from '@/components/ui/ListCard';
import { type Option, PillGroup } from '@/components/ui/Pill';
import { Figure } from '@/components/ui/Stat';
import { Touchable } from '@/components/ui/Touchable';
import type { SharedGame } from '@/hooks/squad/useSharedGame';
import { useUnits } from '@/hooks/useAccount';
import { formatCount, formatDistance } from '@/logic/format/measurement';
import type { Session } from '@/logic/session/session';
import { getTeammateColor } from '@/theme/squadColors';
import { useTheme } from '@/theme/theme';
import { radius, spacing, turfColors } from '@/theme/tokens';
import { useMaxFontScale } from '@/theme/useMaxFontScale';
import { AveragePositions } from './AveragePositions';
import { SharedGameScreen } from './SharedGameScreen';
import { SharedReplay } from './SharedReplay';
import { useOwnName } from './useOwnName';

type ViewMode = 'replay' | 'averages';

const VIEW_OPTIONS: Option<ViewMode>[] = [
  { value: 'replay', label: 'Replay' },
  { value: 'averages', label: 'Average positions' },
];
const CHEVRON_SIZE = 18;

interface ListedPlayer extends ReplayPlayer {
  name: string;
  distanceM: number;
}

function PlayerSummary({ player }: { player: ListedPlayer }) {
  const maxFontScale = useMaxFontScale('label');
  return (
    <>
      <View aria-hidden style={[styles.marker, { backgroundColor: player.color }]}>
        <AppText variant="labelStrong" allowFontScaling={false} style={styles.initials}>
          {player.initials}
        </AppText>
      </View>
      <AppText numberOfLines={2} maxFontSizeMultiplier={maxFontScale} style={styles.name}>
        {player.name}
      </AppText>
      <Figure {...formatDistance(player.distanceM, useUnits())} size="small" />
    </>
  );
}

function SquadReplay({ game, session }: { game: SharedGame; session: Session }) {
  const { colors } = useTheme();
  const [viewMode, setViewMode] = useState<ViewMode>('replay');
  const ownName = useOwnName();
  const ownDistanceM = session.stats.distanceM;
  const players = useMemo(
    (): ListedPlayer[] => [
      ...game.teammates.map(({ uid, displayName, totals, view }, index) => ({
        id: uid,
        view,
        color: getTeammateColor(index),
        initials: getInitials(displayName),
        name: displayName,
        distanceM: totals.distanceM,
      })),
      {
        id: 'own',
        view: game.ownView,
        color: turfColors.player,
        initials: getInitials(ownName),
        name: 'You',
        distanceM: ownDistanceM,
      },
    ],
    [game, ownName, ownDistanceM],
  );
  const teammates = players.slice(0, -1);
  const ownPlayer = players[teammates.length];
  return (
    <>
      <PillGroup label="Show" options={VIEW_OPTIONS} value={viewMode} onChange={setViewMode} />
      {viewMode === 'replay' ? (
        <SharedReplay
          label={`Replay of ${formatCount(players.length, 'player')}`}
          ownPlayer={ownPlayer}
          teammates={teammates}
        />
      ) : (
        <AveragePositions players={players} />
      )}
      <ListCard>
        <View accessible style={[styles.row, styles.ownRow]}>
          <PlayerSummary player={ownPlayer} />
        </View>
        {teammates.map((player) => (
          <Touchable
            key={player.id}
            label={`Head-to-head with ${player.name}`}
            onPress={() => router.push(`/game/${session.id}/head-to-head/${player.id}`)}
            style={styles.row}
          >
            <PlayerSummary player={player} />
            <ChevronRight size={CHEVRON_SIZE} color={colors.textSecondary} />
          </Touchable>
        ))}
      </ListCard>
      {!game.ownView.pitch && <MapPitchPrompt sessionId={session.id} />}
    </>
  );
}

export function SquadReplayScreen() {
  return (
    <GameRoute>
      {(session) => (
        <SharedGameScreen title="Squad replay" session={session}>
          {(game) => <SquadReplay game={game} session={session} />}
        </SharedGameScreen>
      )}
    </GameRoute>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 48, flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: spacing.xs },
  ownRow: { paddingRight: CHEVRON_SIZE + 12 },
  marker: {
    width: 30,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  initials: { color: turfColors.turf, fontSize: 12 },
  name: { flex: 1 },
});
