import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { getTurfFrame } from '@/components/replay/getTurfFrame';
import type { ReplayPlayer } from '@/components/replay/ReplayMarkers';
import { TurfView } from '@/components/turf/TurfView';
import { type Option, PillGroup } from '@/components/ui/Pill';
import { useServices } from '@/hooks/useApp';
import { getFrameCorners, isInsideFrame, projectToFrame } from '@/logic/pitch/frame';
import { getSimplifiedMapPaths } from '@/logic/pitch/paths';
import { radius } from '@/theme/tokens';
import { TrackPaths } from './TrackPaths';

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
  const { frame } = players[0].view;
  // The camera leaves out a walk to or from the pitch.
  const playCoordinates = useMemo(
    () =>
      polylines
        .flatMap(({ coordinates }) => coordinates)
        .filter((position) => isInsideFrame(frame, ...projectToFrame(frame, position), 0)),
    [polylines, frame],
  );
  return (
    <MapView
      accessibilityLabel={`${label} on the map`}
      initialCoordinates={playCoordinates.length > 0 ? playCoordinates : getFrameCorners(frame)}
      polylines={polylines}
      style={styles.map}
    />
  );
}

function PitchTracks({ label, players }: TracksProps) {
  return (
    <TurfView label={`${label} on the pitch`} frame={getTurfFrame(players[0].view)}>
      <TrackPaths players={players} opacity={0.7} />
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
