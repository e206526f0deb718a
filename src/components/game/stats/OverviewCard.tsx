import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Stat } from '@/components/ui/Stat';
import { useCardioStats } from '@/hooks/game/useCardioStats';
import { useUnits } from '@/hooks/useAccount';
import { formatDistance, formatInteger, formatSpeed } from '@/logic/format/measurement';
import { getSprintCountLabel, hasEstimatedSprintCount } from '@/logic/format/sprintCountLabel';
import type { Session } from '@/logic/session/session';
import { spacing } from '@/theme/tokens';
import { Note } from '../Note';
import { EffortRing } from './EffortRing';

const NOT_RECORDED = { value: null };

export function OverviewCard({ session }: { session: Session }) {
  const { stats } = session;
  const units = useUnits();
  const { effortScore, calories, areCaloriesEstimated } = useCardioStats(session);
  const hasGps = stats.centroid !== null;
  const isSprintCountEstimated = hasEstimatedSprintCount(session);
  return (
    <Card>
      <View style={styles.row}>
        <EffortRing score={effortScore} />
        <View style={styles.columns}>
          <View style={styles.column}>
            <Stat label="Distance" {...(hasGps ? formatDistance(stats.distanceM, units) : NOT_RECORDED)} />
            <Stat
              label={getSprintCountLabel(isSprintCountEstimated)}
              value={hasGps ? String(stats.sprintCount) : null}
            />
          </View>
          <View style={styles.column}>
            <Stat label="Top speed" {...(hasGps ? formatSpeed(stats.peakSpeedMps, units) : NOT_RECORDED)} />
            <Stat
              label={areCaloriesEstimated ? 'Est. calories' : 'Calories'}
              value={calories === null ? null : formatInteger(calories)}
            />
          </View>
        </View>
      </View>
      {isSprintCountEstimated && (
        <Note>The GPS in this game was too patchy or noisy to count sprints exactly.</Note>
      )}
      {!hasGps && <Note>No GPS for this session.</Note>}
      {effortScore === null && <Note>{"No heart rate for this game, so there's no effort score."}</Note>}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 12,
  },
  columns: { flexGrow: 1, flexDirection: 'row', justifyContent: 'space-evenly', gap: 12 },
  column: { gap: spacing.sm },
});
