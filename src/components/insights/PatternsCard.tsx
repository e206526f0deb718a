import { useMemo } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Figure } from '@/components/ui/Stat';
import { useUnits } from '@/hooks/useAccount';
import { joinMeasurement } from '@/logic/format/measurement';
import { computeDistancePerMinuteM, computeSecondHalfChangeRatio } from '@/logic/history/gameMetrics';
import { findPattern } from '@/logic/insights/patterns';
import type { WeeklyActivity } from '@/logic/insights/weeklyActivity';
import type { Session } from '@/logic/session/session';
import { createStylesHook } from '@/theme/theme';
import { spacing } from '@/theme/tokens';
import { describeCurrentWeek, describeSecondHalf, describeDistancePerMinute } from './patternTexts';

interface PatternsCardProps {
  sessions: Session[];
  games: Session[];
  activity: WeeklyActivity;
}

export function PatternsCard({ sessions, games, activity }: PatternsCardProps) {
  const styles = useStyles();
  const units = useUnits();
  const [distancePerMinute, secondHalf] = useMemo(
    () =>
      [computeDistancePerMinuteM, computeSecondHalfChangeRatio].map((getValue) =>
        findPattern(sessions, games, getValue),
      ),
    [sessions, games],
  );
  const patterns = [
    distancePerMinute && describeDistancePerMinute(distancePerMinute, units),
    secondHalf && describeSecondHalf(secondHalf),
    describeCurrentWeek(activity, units),
  ].filter((pattern) => pattern !== null);

  return (
    <Card title="Patterns">
      {patterns.map(({ title, figure, badge, description }, index) => (
        <View
          key={title}
          accessible
          role="group"
          aria-label={[`${title}: ${joinMeasurement(figure)}`, badge?.label, description]
            .filter(Boolean)
            .join('. ')}
          style={[styles.pattern, index > 0 && styles.divider]}
        >
          <AppText variant="label">{title}</AppText>
          <View style={styles.figureRow}>
            <Figure {...figure} />
            {badge && <Badge {...badge} />}
          </View>
          <AppText variant="caption" color="textSecondary">
            {description}
          </AppText>
        </View>
      ))}
    </Card>
  );
}

const useStyles = createStylesHook((colors) => ({
  pattern: { gap: 2 },
  divider: { paddingTop: 12, borderTopWidth: 1, borderColor: colors.border },
  figureRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
}));
