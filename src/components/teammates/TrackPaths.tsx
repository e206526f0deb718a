import { useMemo } from 'react';
import { Path } from 'react-native-svg';
import type { ReplayPlayer } from '@/components/replay/ReplayMarkers';
import { createPathData } from '@/components/turf/turfScene';
import { getSimplifiedFramePaths } from '@/logic/pitch/paths';
import type { TimeRange } from '@/logic/recording/timeRange';

interface TrackPathsProps {
  players: readonly ReplayPlayer[];
  /** Defaults to the whole game. */
  range?: TimeRange;
  opacity: number;
}

/** Each player's track, as children of a `TurfView`. */
export function TrackPaths({ players, range, opacity }: TrackPathsProps) {
  const pathData = useMemo(
    () => players.map(({ view }) => getSimplifiedFramePaths(view, range).map(createPathData).join(' ')),
    [players, range],
  );
  return players.map(({ id, color, view }, index) => (
    <Path
      key={id}
      d={pathData[index]}
      fill="none"
      stroke={color}
      strokeOpacity={opacity}
      strokeWidth={view.frame.width / (range ? 240 : 360)}
      strokeLinejoin="round"
    />
  ));
}
