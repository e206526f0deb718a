import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Path } from 'react-native-svg';
import { getTurfFrame } from '@/components/replay/getTurfFrame';
import type { ReplayPlayer } from '@/components/replay/ReplayMarkers';
import { createPathData } from '@/components/turf/turfScene';
import { TurfView } from '@/components/turf/TurfView';
import { type Option, PillGroup } from '@/components/ui/Pill';
import { useServices } from '@/hooks/useApp';
import { getFrameCorners } from '@/logic/pitch/frame';
import { getSimplifiedFramePaths, getSimplifiedMapPaths } from '@/logic/pitch/paths';
import { radius } from '@/theme/tokens';

const SURFACE_OPTIONS: Option<'map' | 'pitch'>[] = [
  { value: 'map', label: 'Map' },
  { value: 'pitch', label: 'Pitch' },
];
/** The alpha of a track's colour in hexadecimal: the lower track shows through the upper one. */
const TRACK_ALPHA = 'B3';

interface TracksProps {
  label: string;
  /** The last player is drawn on top. */
  players: readonly ReplayPlayer[];
}

function MapTracks({ label, players }: TracksProps) {
  const { MapView } = useServices();
  const polylines = useMemo(
    () =>
      players.flatMap(({ view, color }) =>
        getSimplifiedMapPaths(view).map((coordinates) => ({
          coordinates,
          color: color + TRACK_ALPHA,
          width: 1,
        })),
      ),
    [players],
  );
  return (
    <MapView
      accessibilityLabel={`${label} on the map`}
      initialCoordinates={getFrameCorners(players[0].view.frame)}
      polylines={polylines}
      style={styles.map}
    />
  );
}

function PitchTracks({ label, players }: TracksProps) {
  const frame = getTurfFrame(players[0].view);
  const pathData = useMemo(
    () => players.map(({ view }) => getSimplifiedFramePaths(view).map(createPathData).join(' ')),
    [players],
  );
  return (
    <TurfView label={`${label} on the pitch`} frame={frame}>
      {players.map(({ id, color }, index) => (
        <Path
          key={id}
          d={pathData[index]}
          fill="none"
          stroke={color + TRACK_ALPHA}
          strokeWidth={frame.width / 360}
          strokeLinejoin="round"
        />
      ))}
    </TurfView>
  );
}

export function TrackComparison(props: TracksProps) {
  const [surface, setSurface] = useState<'map' | 'pitch'>('map');
  if (props.players[0].view.pitch === null) return <MapTracks {...props} />;
  return (
    <>
      {surface === 'map' ? <MapTracks {...props} /> : <PitchTracks {...props} />}
      <PillGroup label="Show the tracks on" options={SURFACE_OPTIONS} value={surface} onChange={setSurface} />
    </>
  );
}

const styles = StyleSheet.create({
  map: { width: '100%', aspectRatio: 3 / 2, overflow: 'hidden', borderRadius: radius.picture },
});
