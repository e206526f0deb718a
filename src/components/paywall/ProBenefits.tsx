import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { ListCard } from '@/components/ui/ListCard';
import { spacing } from '@/theme/tokens';
import {
  CardioPreview,
  InsightsPreview,
  MovementPreview,
  PitchPreview,
  ReadPreview,
} from './benefitPreviews';

const BENEFITS = [
  {
    Preview: ReadPreview,
    title: 'A read of every game',
    description: 'What stood out, and one thing to try next time.',
  },
  {
    Preview: MovementPreview,
    title: 'Movement analysis',
    description: 'Your pace every five minutes, and when you faded.',
  },
  {
    Preview: CardioPreview,
    title: 'The full cardio picture',
    description: 'Heart rate zones, chart and recovery.',
  },
  {
    Preview: InsightsPreview,
    title: 'Insights across all games',
    description: 'Trends, personal bests and favourite venues.',
  },
];

function BenefitText({ title, description }: { title: string; description: string }) {
  return (
    <>
      <AppText variant="bodyStrong">{title}</AppText>
      <AppText variant="label" color="textSecondary">
        {description}
      </AppText>
    </>
  );
}

export function ProBenefits() {
  return (
    <>
      <Card style={styles.pitchCard}>
        <PitchPreview />
        <View accessible style={styles.pitchText}>
          <BenefitText
            title="The full pitch view"
            description="Each half on its own, and a replay of every run."
          />
        </View>
      </Card>
      <ListCard>
        {BENEFITS.map(({ Preview, ...text }) => (
          <View key={text.title} accessible style={styles.row}>
            <Preview />
            <View style={styles.rowText}>
              <BenefitText {...text} />
            </View>
          </View>
        ))}
      </ListCard>
    </>
  );
}

const styles = StyleSheet.create({
  pitchCard: { gap: spacing.xs, padding: spacing.sm },
  pitchText: { padding: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 10 },
  rowText: { flex: 1 },
});
