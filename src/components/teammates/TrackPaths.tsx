import { useMemo } from 'react';
import { Path } from 'react-native-svg';
import type { ReplayPlayer } from '@/components/replay/ReplayMarkers';
import { createPathData } from '@/components/turf/turfScene';
import { getSimplifiedFramePaths } from '@/logic/pitch/paths';

/** Each player's whole track, as children of a `TurfView`. */
export function TrackPaths({ players, opacity }: { players: readonly ReplayPlayer[]; opacity: number }) {
  const pathData = useMemo(
    () => players.map(({ view }) => getSimplifiedFramePaths(view).map(createPathData).join(' ')),
    [players],
  );
  return players.map(({ id, color, view }, index) => (
    <Path
      key={id}
      d={pathData[index]}
      fill="none"
      stroke={color}
      strokeOpacity={opacity}
      strokeWidth={view.frame.width / 360}
      strokeLinejoin="round"
    />
  ));
}
