import { View } from 'react-native';
import { HorizontalTouchArea } from '@/components/charts/HorizontalTouchArea';
import { clamp } from '@/logic/math/statistics';
import { createStylesHook } from '@/theme/theme';
import { MIN_TARGET_SIZE, radius } from '@/theme/tokens';

const THUMB_SIZE = 18;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface ScrubberProps {
  label: string;
  /** From 0 to 1. */
  fraction: number;
  /** What a screen reader says for `fraction`. */
  valueText: string;
  /** The change in `fraction` for one screen reader swipe. */
  stepFraction: number;
  onChange(fraction: number): void;
}

export function Scrubber({ label, fraction, valueText, stepFraction, onChange }: ScrubberProps) {
  const styles = useStyles();
  const position = `${fraction * 100}%` as const;
  return (
    <HorizontalTouchArea
      accessible
      role="slider"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(fraction * 100)}
      aria-valuetext={valueText}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={({ nativeEvent: { actionName } }) =>
        onChange(clamp(fraction + (actionName === 'increment' ? stepFraction : -stepFraction), 0, 1))
      }
      onTouchFraction={onChange}
      style={styles.target}
    >
      <View style={styles.track}>
        <View style={[styles.fill, { width: position }]} />
      </View>
      <View style={[styles.thumb, { left: position }]} />
    </HorizontalTouchArea>
  );
}

const useStyles = createStylesHook((colors) => ({
  target: { flex: 1, height: MIN_TARGET_SIZE, justifyContent: 'center', marginHorizontal: THUMB_SIZE / 2 },
  track: { height: 4, overflow: 'hidden', borderRadius: radius.pill, backgroundColor: colors.accentMuted },
  fill: { height: '100%', backgroundColor: colors.accent },
  thumb: {
    position: 'absolute',
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    marginLeft: -THUMB_SIZE / 2,
    borderRadius: radius.pill,
    backgroundColor: colors.accent,
  },
}));
