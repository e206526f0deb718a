import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Figure } from '@/components/ui/Stat';
import { Touchable } from '@/components/ui/Touchable';
import { useUnits } from '@/hooks/useAccount';
import type { GameAnalysis } from '@/logic/analysis/analyzeRecording';
import { joinMeasurement } from '@/logic/format/measurement';
import type { Sprint } from '@/logic/session/sessionStats';
import { createStylesHook, useTheme } from '@/theme/theme';
import { spacing } from '@/theme/tokens';
import { formatSprint } from '../formatSprint';

const COLLAPSED_SPRINT_COUNT = 5;

interface SprintListProps {
  analysis: GameAnalysis;
  onShowSprint(sprint: Sprint): void;
}

function SprintRow({ analysis, sprint, onShowSprint }: SprintListProps & { sprint: Sprint }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { time, length, speed } = formatSprint(analysis, sprint, useUnits());
  return (
    <Touchable
      label={`Sprint at ${time}: ${joinMeasurement(length)}, ${joinMeasurement(speed)}`}
      accessibilityHint="Shows it on the pitch"
      onPress={() => onShowSprint(sprint)}
      style={styles.row}
    >
      <AppText variant="label" style={styles.time}>
        {time}
      </AppText>
      <Figure size="small" {...length} />
      <View style={styles.speed}>
        <Figure size="small" {...speed} />
      </View>
      <ChevronRight size={16} color={colors.textSecondary} />
    </Touchable>
  );
}

/** Lists the sprints, fastest first. It renders nothing without a sprint. */
export function SprintListCard(props: SprintListProps) {
  const [isExpanded, setIsExpanded] = useState(false);
  const sprints = [...props.analysis.stats.sprints].sort((a, b) => b.peakSpeedMps - a.peakSpeedMps);
  if (sprints.length === 0) return null;
  return (
    <Card
      title="Sprints"
      accessory={
        <AppText variant="caption" color="textSecondary">
          Fastest first
        </AppText>
      }
    >
      <View>
        {sprints.slice(0, isExpanded ? undefined : COLLAPSED_SPRINT_COUNT).map((sprint) => (
          <SprintRow key={sprint.startT} sprint={sprint} {...props} />
        ))}
      </View>
      {sprints.length > COLLAPSED_SPRINT_COUNT && (
        <Button
          label={isExpanded ? 'Show fewer' : `Show all ${sprints.length}`}
          variant="secondary"
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </Card>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  time: { flex: 1 },
  speed: { minWidth: '36%', alignItems: 'flex-end' },
}));
