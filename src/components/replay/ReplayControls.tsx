import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { AppText } from '@/components/ui/AppText';
import { Touchable } from '@/components/ui/Touchable';
import { formatClock } from '@/logic/format/time';
import { createStylesHook, useTheme } from '@/theme/theme';
import { radius, spacing } from '@/theme/tokens';
import type { ReplayClock } from './replayClock';
import { Scrubber } from './Scrubber';

const ACCESSIBILITY_STEP_MS = 60_000;

interface ReplayControlsProps {
  clock: ReplayClock;
  /** The `t` that is shown as 0:00. Defaults to the clock's start. */
  originT?: number;
}

function ReplayPosition({ clock, originT }: ReplayControlsProps) {
  const styles = useStyles();
  const { startT, endT, seekTo } = clock.getState();
  const durationMs = Math.max(1, endT - startT);
  const elapsedSec = useStore(clock, ({ t }) => Math.floor((t - startT) / 1000));
  const formatTime = (t: number) => formatClock((t - (originT ?? startT)) / 1000);
  const timeText = formatTime(startT + elapsedSec * 1000);
  return (
    <>
      <Scrubber
        label="Replay position"
        fraction={(elapsedSec * 1000) / durationMs}
        valueText={`${timeText} of ${formatTime(endT)}`}
        stepFraction={ACCESSIBILITY_STEP_MS / durationMs}
        onChange={(fraction) => seekTo(startT + Math.round(fraction * durationMs))}
      />
      <AppText aria-hidden variant="figureSmall" align="right" style={styles.time}>
        {timeText}
      </AppText>
    </>
  );
}

/** Play and pause, a scrubber, the game clock and the playback rate, in one row. */
export function ReplayControls({ clock, originT }: ReplayControlsProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const isPlaying = useStore(clock, (state) => state.isPlaying);
  const playbackRate = useStore(clock, (state) => state.playbackRate);
  const { play, pause, cyclePlaybackRate } = clock.getState();
  const PlaybackIcon = isPlaying ? Pause : Play;
  return (
    <View style={styles.row}>
      <Touchable
        label={isPlaying ? 'Pause replay' : 'Play replay'}
        onPress={() => (isPlaying ? pause() : play())}
        style={[styles.roundButton, styles.playButton]}
      >
        <PlaybackIcon size={18} color={colors.onAccent} fill={colors.onAccent} />
      </Touchable>
      <ReplayPosition clock={clock} originT={originT} />
      <Touchable
        label={`Replay speed: ${playbackRate} times`}
        onPress={cyclePlaybackRate}
        style={styles.roundButton}
      >
        <AppText variant="labelStrong" color="accent">{`${playbackRate}×`}</AppText>
      </Touchable>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  time: { minWidth: 46, fontSize: 14, fontVariant: ['tabular-nums'] },
  roundButton: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.surfaceRaised,
  },
  playButton: { backgroundColor: colors.accent },
}));
