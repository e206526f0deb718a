import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { Stat } from '@/components/ui/Stat';
import { formatClock } from '@/logic/format/time';
import { type Boundary, type BoundaryName, clampToBoundary } from '@/logic/timeline/timeline';
import { createStylesHook } from '@/theme/theme';
import { radius, spacing } from '@/theme/tokens';
import { getBoundaryColor } from './getBoundaryColor';

const STEP_MS = 60_000;
const BOUNDARY_LABELS: Record<BoundaryName, string> = {
  start: 'Kick-off',
  breakStart: 'Half time',
  breakEnd: 'Restart',
  end: 'Full time',
};

interface BoundarySteppersProps {
  boundaries: Boundary[];
  onChange(boundary: Boundary): void;
}

/** Shows the time of each boundary, and moves it without a drag. */
export function BoundarySteppers({ boundaries, onChange }: BoundarySteppersProps) {
  const styles = useStyles();
  return (
    <View style={styles.grid}>
      {boundaries.map((boundary) => {
        const { name, t, minT, maxT } = boundary;
        const label = BOUNDARY_LABELS[name];
        const stepBoundary = (offsetMs: number) =>
          onChange({ ...boundary, t: clampToBoundary(boundary, t + offsetMs) });
        return (
          <View key={name} style={styles.stepper}>
            <IconButton
              icon={ChevronLeft}
              label={`${label} a minute earlier`}
              color="accent"
              isDisabled={t <= minT}
              onPress={() => stepBoundary(-STEP_MS)}
            />
            <Stat
              label={label}
              value={formatClock(t / 1000)}
              size="small"
              color={getBoundaryColor(name)}
              style={styles.time}
            />
            <IconButton
              icon={ChevronRight}
              label={`${label} a minute later`}
              color="accent"
              isDisabled={t >= maxT}
              onPress={() => stepBoundary(STEP_MS)}
            />
          </View>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  stepper: {
    flexGrow: 1,
    flexBasis: '45%',
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.xs,
    borderRadius: radius.button,
    borderWidth: 1,
    borderColor: colors.border,
  },
  // The text extends over the blank part of each button, so that two steppers fit in 320 pt.
  time: { flex: 1, alignItems: 'center', marginHorizontal: -12, pointerEvents: 'none' },
}));
