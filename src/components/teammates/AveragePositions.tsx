import { useMemo, useState } from 'react';
import { getTurfFrame } from '@/components/replay/getTurfFrame';
import { PlayerDot, type ReplayPlayer } from '@/components/replay/ReplayMarkers';
import { TurfView } from '@/components/turf/TurfView';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { type Option, PillGroup } from '@/components/ui/Pill';
import { computeAveragePosition } from '@/logic/pitch/paths';

const HALF_OPTIONS: Option<number | null>[] = [
  { value: 0, label: '1st half' },
  { value: 1, label: '2nd half' },
];
const FULL_GAME_OPTION = { value: null, label: 'Full game' };

interface AveragePositionsProps {
  /** The last player is drawn on top. */
  players: readonly ReplayPlayer[];
  onMapPitch(): void;
}

export function AveragePositions({ players, onMapPitch }: AveragePositionsProps) {
  const { view: firstView } = players[0];
  const { pitch, periods } = firstView;
  // Without a pitch the second half is not rotated, so every full-game average would be near the centre.
  const options = pitch ? [FULL_GAME_OPTION, ...HALF_OPTIONS] : HALF_OPTIONS;
  const [periodIndex, setPeriodIndex] = useState(options[0].value);
  const frame = getTurfFrame(firstView);
  const positions = useMemo(
    () =>
      players.map(({ view }) =>
        computeAveragePosition(view, periodIndex === null ? undefined : view.periods[periodIndex]),
      ),
    [players, periodIndex],
  );
  return (
    <>
      <TurfView label="Each player's average position" frame={frame}>
        {players.map(
          (player, index) =>
            positions[index] && (
              <PlayerDot
                key={player.id}
                player={player}
                position={positions[index]}
                unitM={frame.width / 100}
              />
            ),
        )}
      </TurfView>
      {periods.length > 1 && (
        <PillGroup label="Part of the game" options={options} value={periodIndex} onChange={setPeriodIndex} />
      )}
      <AppText variant="caption" color="textSecondary">
        {pitch ? 'You attack to the right.' : 'Map the pitch to see these positions on its lines.'}
      </AppText>
      {!pitch && <Button label="Map pitch" variant="secondary" onPress={onMapPitch} />}
    </>
  );
}
