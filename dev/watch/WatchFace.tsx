import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { convertDistance, formatCount } from '@/logic/format/measurement';
import { formatClock } from '@/logic/format/time';
import type { Units } from '@/logic/profile/profile';
import { type ColorName, darkColors, spacing } from '@/theme/tokens';
import {
  endPlayback,
  getLiveMetrics,
  type MatchPlayback,
  pausePlayback,
  resumePlayback,
} from './matchPlayback';

interface WatchFaceProps {
  playback: MatchPlayback | null;
  units: Units;
  isLocationDenied: boolean;
  /** The number of games that have not reached the phone. */
  waitingCount: number;
  onStart(): void;
  onChange(playback: MatchPlayback | null): void;
}

function Status({ text, color = 'textSecondary' }: { text: string; color?: ColorName }) {
  return (
    <AppText variant="label" color={color}>
      {text}
    </AppText>
  );
}

function GpsStatus({ isDenied }: { isDenied: boolean }) {
  return isDenied ? (
    <Status text="Location is off" color="negative" />
  ) : (
    <Status text="GPS ready" color="positive" />
  );
}

function Metric({ value, unit, color }: { value?: string; unit: string; color?: ColorName }) {
  return (
    <View style={styles.metric}>
      <AppText variant="figureLarge" color={color}>
        {value ?? '--'}
      </AppText>
      <Status text={unit} />
    </View>
  );
}

function Metrics({ playback, units }: { playback: MatchPlayback; units: Units }) {
  const { elapsedSec, bpm, distanceM } = getLiveMetrics(playback);
  return (
    <View>
      <Metric
        value={formatClock(elapsedSec)}
        unit={playback.phase === 'paused' ? 'Paused' : ''}
        color="accent"
      />
      {playback.phase !== 'ended' && <Metric value={bpm?.toString()} unit="bpm" />}
      <Metric
        value={distanceM === null ? undefined : convertDistance(distanceM, units).toFixed(2)}
        unit={units}
      />
    </View>
  );
}

/** The screens of targets/watch/Views. The controls, a second page on the watch, are below the figures. */
export function WatchFace({
  playback,
  units,
  isLocationDenied,
  waitingCount,
  onStart,
  onChange,
}: WatchFaceProps) {
  if (playback === null) {
    return (
      <View style={[styles.face, styles.centered]}>
        <AppText variant="title">Turfprint</AppText>
        <GpsStatus isDenied={isLocationDenied} />
        <Button label="Start" onPress={onStart} style={styles.wideButton} />
        {waitingCount > 0 && <Status text={`${formatCount(waitingCount, 'game')} waiting for your phone`} />}
      </View>
    );
  }
  if (playback.phase === 'ended') {
    return (
      <View style={styles.face}>
        <AppText variant="heading">Full time</AppText>
        {waitingCount > 0 ? (
          <Status text="Saved. Waiting for your phone" />
        ) : (
          <Status text="Sent to your phone" color="positive" />
        )}
        <Metrics playback={playback} units={units} />
        <Button label="Done" onPress={() => onChange(null)} />
      </View>
    );
  }
  const isPaused = playback.phase === 'paused';
  return (
    <View style={styles.face}>
      <Metrics playback={playback} units={units} />
      <GpsStatus isDenied={playback.match.locations.length === 0} />
      <View style={styles.controls}>
        <Button
          label={isPaused ? 'Resume' : 'Pause'}
          onPress={() => onChange(isPaused ? resumePlayback(playback) : pausePlayback(playback))}
          style={styles.mainControl}
        />
        <Button label="End" variant="danger" onPress={() => onChange(endPlayback(playback))} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  face: {
    width: 260,
    minHeight: 270,
    alignSelf: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: 20,
    borderRadius: 56,
    borderWidth: 6,
    borderColor: darkColors.surfaceRaised,
    backgroundColor: '#000000',
  },
  centered: { alignItems: 'center' },
  wideButton: { alignSelf: 'stretch' },
  metric: { flexDirection: 'row', alignItems: 'baseline', gap: 6 },
  controls: { flexDirection: 'row', gap: spacing.sm },
  mainControl: { flex: 1 },
});
