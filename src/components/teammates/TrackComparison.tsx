import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { getTurfFrame } from '@/components/replay/getTurfFrame';
import type { ReplayPlayer } from '@/components/replay/ReplayMarkers';
import { Stepper } from '@/components/squad/Stepper';
import { TurfView } from '@/components/turf/TurfView';
import { useServices } from '@/hooks/useApp';
import { getFrameCorners, isInsideFrame, projectToFrame } from '@/logic/pitch/frame';
import { getSimplifiedMapPaths } from '@/logic/pitch/paths';
import type { TimeRange } from '@/logic/recording/timeRange';
import { divideIntoTrackWindows, getSharedReplayRanges } from '@/logic/squad/replayRanges';
import { radius } from '@/theme/tokens';
import { TrackPaths } from './TrackPaths';

/** The alpha of the whole game's lines on the map, in hexadecimal. */
const MAP_BACKGROUND_ALPHA = '26';
const PITCH_BACKGROUND_OPACITY = 0.1;

interface TracksProps {
  label: string;
  /** The last player is drawn on top. */
  players: readonly ReplayPlayer[];
  /** Drawn opaque over the translucent track of the whole game. When undefined, the whole game is opaque. */
  range?: TimeRange;
}

function createPolylines(
  players: TracksProps['players'],
  range: TimeRange | undefined,
  alpha: string,
  width: number,
) {
  return players.flatMap(({ view, color }) =>
    getSimplifiedMapPaths(view, range).map((coordinates) => ({ coordinates, color: color + alpha, width })),
  );
}

function MapTracks({ label, players, range }: TracksProps) {
  const { MapView } = useServices();
  const gamePolylines = useMemo(
    () => createPolylines(players, undefined, MAP_BACKGROUND_ALPHA, 1),
    [players],
  );
  const polylines = useMemo(
    () => [...(range ? gamePolylines : []), ...createPolylines(players, range, 'FF', 1.5)],
    [players, range, gamePolylines],
  );
  const { frame } = players[0].view;
  // The initial camera excludes positions outside the frame, such as the walk to the pitch.
  const playCoordinates = useMemo(
    () =>
      gamePolylines
        .flatMap(({ coordinates }) => coordinates)
        .filter((position) => isInsideFrame(frame, ...projectToFrame(frame, position), 0)),
    [gamePolylines, frame],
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

function PitchTracks({ label, players, range }: TracksProps) {
  return (
    <TurfView label={`${label} on the pitch`} frame={getTurfFrame(players[0].view)}>
      {range && <TrackPaths players={players} opacity={PITCH_BACKGROUND_OPACITY} />}
      <TrackPaths players={players} range={range} opacity={1} />
    </TurfView>
  );
}

/** Returns, for example, "Minutes 10 to 20", on the replay's clock. */
function formatWindow({ startT, endT }: TimeRange, originT: number): string {
  const getMinute = (t: number) => Math.round((t - originT) / 60_000);
  return `Minutes ${getMinute(startT)} to ${getMinute(endT)}`;
}

/** `players` is the teammate and then the player. */
export function TrackComparison({
  label,
  players,
  isOnMap,
}: Omit<TracksProps, 'range'> & { isOnMap: boolean }) {
  const [{ view: teammateView }, { view: ownView }] = players;
  const windows = useMemo(
    () => divideIntoTrackWindows(getSharedReplayRanges(ownView, [teammateView])),
    [ownView, teammateView],
  );
  const [selectedIndex, setSelectedIndex] = useState(0);
  const windowIndex = Math.min(selectedIndex, windows.length - 1);
  const range = windows.length > 1 ? windows[windowIndex] : undefined;
  const Tracks = isOnMap ? MapTracks : PitchTracks;
  return (
    <>
      <Tracks label={label} players={players} range={range} />
      {range && (
        <Stepper
          label={formatWindow(range, ownView.periods[0].startT)}
          stepName="minutes"
          isFirst={windowIndex === 0}
          isLast={windowIndex === windows.length - 1}
          onStep={(stepCount) => setSelectedIndex(windowIndex + stepCount)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  map: { width: '100%', aspectRatio: 3 / 2, overflow: 'hidden', borderRadius: radius.picture },
});
