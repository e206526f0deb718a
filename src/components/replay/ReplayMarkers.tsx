import { Circle, G, Path, Text as SvgText } from 'react-native-svg';
import { useStore } from 'zustand';
import { createPathData } from '@/components/turf/turfScene';
import type { Point } from '@/logic/geo/projection';
import { getPeriodAt } from '@/logic/periods/periods';
import { getFramePath, getFramePositionAt } from '@/logic/pitch/paths';
import type { TrackView } from '@/logic/pitch/trackView';
import { turfColors } from '@/theme/tokens';
import { fonts } from '@/theme/typography';
import type { ReplayClock } from './replayClock';
import { TurfOverlay, type TurfOverlayProps } from './TurfOverlay';

const TRAIL_DURATION_MS = 12_000;

export interface ReplayPlayer {
  id: string;
  /** A `GameAnalysis`, or the result of `createTeammateView`. */
  view: TrackView;
  color: string;
  /** One or two characters, drawn inside the marker. */
  initials?: string;
}

/** A trail crosses neither a gap in the track nor the start of a period, where the frame may turn. */
function getTrailStartT({ track, periods }: TrackView, t: number): number {
  const segment = track.segments.findLast(({ startIndex }) => track.t[startIndex] <= t);
  const segmentStartT = segment ? track.t[segment.startIndex] : t;
  return Math.min(t, Math.max(t - TRAIL_DURATION_MS, segmentStartT, getPeriodAt(periods, t).startT));
}

interface PlayerDotProps {
  player: Pick<ReplayPlayer, 'color' | 'initials'>;
  position: Point;
  /** A hundredth of the frame's width, so that a dot has one size on every pitch. */
  unitM: number;
}

export function PlayerDot({ player: { color, initials }, position: [x, y], unitM }: PlayerDotProps) {
  return (
    <>
      <Circle
        cx={x}
        cy={y}
        r={(initials ? 3.8 : 2) * unitM}
        fill={color}
        stroke={turfColors.turf}
        strokeWidth={0.5 * unitM}
      />
      {initials !== undefined && (
        <SvgText
          x={x}
          y={y + 1.3 * unitM}
          fontFamily={fonts.textStrong}
          fontSize={3.6 * unitM}
          textAnchor="middle"
          fill={turfColors.turf}
        >
          {initials}
        </SvgText>
      )}
    </>
  );
}

function PlayerMarker({ player, t, unitM }: { player: ReplayPlayer; t: number; unitM: number }) {
  const { view, color } = player;
  const position = getFramePositionAt(view, t);
  if (!position) return null;
  return (
    <G testID="replay-marker">
      <Path
        d={createPathData(getFramePath(view, { startT: getTrailStartT(view, t), endT: t }))}
        fill="none"
        stroke={color}
        strokeOpacity={0.75}
        strokeWidth={0.8 * unitM}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <PlayerDot player={player} position={position} unitM={unitM} />
    </G>
  );
}

interface ReplayMarkersProps extends TurfOverlayProps {
  clock: ReplayClock;
  /** The last player is drawn on top. */
  players: readonly ReplayPlayer[];
}

/** A `TurfOverlay` with each player's position and trail. Only this component re-renders on each frame. */
export function ReplayMarkers({ clock, players, frame, aspectRatio }: ReplayMarkersProps) {
  const t = useStore(clock, (state) => state.t);
  return (
    <TurfOverlay frame={frame} aspectRatio={aspectRatio}>
      {players.map((player) => (
        <PlayerMarker key={player.id} player={player} t={t} unitM={frame.width / 100} />
      ))}
    </TurfOverlay>
  );
}
