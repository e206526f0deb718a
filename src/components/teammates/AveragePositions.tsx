import { useMemo, useState } from 'react';
import { FULL_GAME_NAME, HALF_NAMES } from '@/components/game/periodNames';
import { getTurfFrame } from '@/components/replay/getTurfFrame';
import { PlayerDot, type ReplayPlayer } from '@/components/replay/ReplayMarkers';
import { TurfView } from '@/components/turf/TurfView';
import { AppText } from '@/components/ui/AppText';
import { type Option, PillGroup } from '@/components/ui/Pill';
import { computeAveragePosition } from '@/logic/pitch/paths';

const HALF_OPTIONS: Option<number | null>[] = HALF_NAMES.map((label, value) => ({ value, label }));
const FULL_GAME_OPTION = { value: null, label: FULL_GAME_NAME };

/** The last player is drawn on top. */
export function AveragePositions({ players }: { players: readonly ReplayPlayer[] }) {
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
      {pitch && (
        <AppText variant="caption" color="textSecondary">
          You attack to the right.
        </AppText>
      )}
    </>
  );
}
