import { router, useLocalSearchParams } from 'expo-router';
import RouteOff from 'lucide-react-native/icons/route-off';
import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GameRoute } from '@/components/game/GameRoute';
import { AppText } from '@/components/ui/AppText';
import { Avatar } from '@/components/ui/Avatar';
import { Banner } from '@/components/ui/Banner';
import { IconButton } from '@/components/ui/IconButton';
import { type Option, PillGroup } from '@/components/ui/Pill';
import type { SharedGame } from '@/hooks/squad/useSharedGame';
import type { SessionStats } from '@/logic/session/sessionStats';
import { useTheme } from '@/theme/theme';
import { spacing } from '@/theme/tokens';
import { useMaxFontScale } from '@/theme/useMaxFontScale';
import { PlayerHeatmap } from './PlayerHeatmap';
import { SharedGameScreen } from './SharedGameScreen';
import { SharedReplay } from './SharedReplay';
import { StatComparison } from './StatComparison';
import { TrackComparison } from './TrackComparison';
import { TrackPaths } from './TrackPaths';
import { useHeadToHeadPlayers } from './useHeadToHeadPlayers';
import { useOwnName } from './useOwnName';

type ViewMode = 'tracks' | 'replay' | 'heatmaps' | 'map';

const VIEW_OPTIONS: Option<ViewMode>[] = [
  { value: 'tracks', label: 'Tracks' },
  { value: 'replay', label: 'Replay' },
  { value: 'heatmaps', label: 'Heatmaps' },
];
/** Offered only with a mapped pitch. Without one, 'tracks' already uses the map. */
const MAP_OPTION: Option<ViewMode> = { value: 'map', label: 'Map' };

function PlayerNames({ teammateName }: { teammateName: string }) {
  const { colors } = useTheme();
  const ownName = useOwnName();
  const maxFontScale = useMaxFontScale('label');
  return (
    <View accessible role="group" aria-label={`You against ${teammateName}`} style={styles.names}>
      <View style={styles.player}>
        <Avatar name={ownName} size={44} ringColor={colors.accent} />
        <AppText variant="bodyStrong" maxFontSizeMultiplier={maxFontScale}>
          You
        </AppText>
      </View>
      <AppText variant="caption" color="textSecondary">
        vs
      </AppText>
      <View style={[styles.player, styles.teammate]}>
        <AppText
          variant="bodyStrong"
          align="right"
          numberOfLines={3}
          maxFontSizeMultiplier={maxFontScale}
          style={styles.teammateName}
        >
          {teammateName}
        </AppText>
        <Avatar name={teammateName} size={44} ringColor={colors.comparison} />
      </View>
    </View>
  );
}

function HeadToHead({ game, ownStats }: { game: SharedGame; ownStats: SessionStats }) {
  const [viewMode, setViewMode] = useState<ViewMode>('tracks');
  const { ownView } = game;
  const [{ displayName, totals, view }] = game.teammates;
  const players = useHeadToHeadPlayers(game);
  const hasTeammateTrack = view.track.t.length > 0;
  return (
    <>
      <PlayerNames teammateName={displayName} />
      {!hasTeammateTrack && (
        <Banner icon={RouteOff} message={`${displayName} has no track on this pitch during your game.`} />
      )}
      <PillGroup
        label="Compare"
        options={ownView.pitch ? [...VIEW_OPTIONS, MAP_OPTION] : VIEW_OPTIONS}
        value={viewMode}
        onChange={setViewMode}
      />
      {(viewMode === 'tracks' || viewMode === 'map') && (
        <TrackComparison
          label={`Your track and ${displayName}'s`}
          players={players}
          isOnMap={viewMode === 'map' || !ownView.pitch}
        />
      )}
      {viewMode === 'replay' && (
        <SharedReplay
          label={`Replay of you and ${displayName}`}
          ownPlayer={players[1]}
          teammates={[players[0]]}
        >
          <TrackPaths players={players} opacity={0.16} />
        </SharedReplay>
      )}
      {viewMode === 'heatmaps' && (
        <>
          <PlayerHeatmap name="You" view={ownView} />
          {hasTeammateTrack && <PlayerHeatmap name={displayName} view={view} />}
        </>
      )}
      <StatComparison ownStats={ownStats} teammateTotals={totals} teammateName={displayName} />
      {hasTeammateTrack && (
        <AppText variant="caption" color="textSecondary" align="center">
          {"You see a teammate's track only for the time that you were both on the pitch."}
        </AppText>
      )}
    </>
  );
}

export function HeadToHeadScreen() {
  const { uid } = useLocalSearchParams<{ uid: string }>();
  return (
    <GameRoute>
      {(session) => (
        <SharedGameScreen
          title="Head-to-head"
          session={session}
          teammateUid={uid}
          actions={
            <IconButton
              icon={Share}
              label="Share head-to-head"
              onPress={() => router.push(`/game/${session.id}/head-to-head/${uid}/share`)}
            />
          }
        >
          {(game) => <HeadToHead game={game} ownStats={session.stats} />}
        </SharedGameScreen>
      )}
    </GameRoute>
  );
}

const styles = StyleSheet.create({
  names: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  player: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  teammate: { flexShrink: 1, justifyContent: 'flex-end' },
  teammateName: { flexShrink: 1 },
});
