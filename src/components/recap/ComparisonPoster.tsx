import { View } from 'react-native';
import { createPosterStylesHook } from '@/components/share/posterScale';
import { PosterFigure } from '@/components/share/PosterStat';
import { PosterStatBlock } from '@/components/share/PosterStatGrid';
import { formatStatValue } from '@/components/share/posterStatValue';
import { PosterText } from '@/components/share/PosterText';
import { useUnits } from '@/hooks/useAccount';
import { formatMonthName, offsetMonth } from '@/logic/recap/month';
import type { MonthSummary } from '@/logic/recap/monthSummary';
import { compareMonths, type StatComparison } from '@/logic/recap/recapStats';
import { darkColors, radius } from '@/theme/tokens';
import { describeChange } from './describeChange';
import { getMonthPosterStats } from './monthPosterStats';
import { RecapPoster } from './RecapPoster';

const MAX_ROW_COUNT = 4;

function ComparisonRow({ comparison }: { comparison: StatComparison }) {
  const styles = useStyles();
  const { current, previous } = comparison;
  const change = describeChange(comparison);
  const maxValue = Math.max(current.rawValue, previous.rawValue, 1);
  return (
    <View
      accessible
      role="group"
      aria-label={`${current.label}: ${formatStatValue(current)}. ${change.text}`}
      style={styles.row}
    >
      <View style={styles.texts}>
        <View style={styles.labels}>
          <PosterText variant="labelStrong">{current.label}</PosterText>
          <PosterText variant="caption" color={change.isIncrease ? 'positive' : 'textSecondary'}>
            {change.text}
          </PosterText>
        </View>
        <PosterFigure value={current.value} unit={current.unit} size={28} />
      </View>
      <View style={[styles.currentBar, { width: `${(100 * current.rawValue) / maxValue}%` }]} />
      <View style={[styles.previousBar, { width: `${(100 * previous.rawValue) / maxValue}%` }]} />
    </View>
  );
}

interface ComparisonPosterProps {
  summary: MonthSummary;
  /** Null when the month before has no game. */
  previousSummary: MonthSummary | null;
}

export function ComparisonPoster({ summary, previousSummary }: ComparisonPosterProps) {
  const styles = useStyles();
  const units = useUnits();
  const previousName = formatMonthName(offsetMonth(summary.month, -1));
  if (!previousSummary) {
    return (
      <RecapPoster
        title="The one"
        accentTitle="to beat"
        subtitle={`No games in ${previousName} to compare with, so ${formatMonthName(summary.month)} sets the mark.`}
      >
        <PosterStatBlock stats={getMonthPosterStats(summary, units).slice(0, 3)} />
      </RecapPoster>
    );
  }
  const comparisons = compareMonths(summary, previousSummary, units).slice(0, MAX_ROW_COUNT);
  return (
    <RecapPoster
      title="Against"
      accentTitle={previousName}
      accentColor="comparison"
      subtitle={`How ${formatMonthName(summary.month)} compares`}
    >
      <View style={styles.rows}>
        {comparisons.map((comparison) => (
          <ComparisonRow key={comparison.current.label} comparison={comparison} />
        ))}
      </View>
    </RecapPoster>
  );
}

const useStyles = createPosterStylesHook({
  rows: { gap: 16 },
  row: { gap: 4 },
  texts: { flexDirection: 'row', alignItems: 'center', gap: 8, marginBottom: 2 },
  labels: { flex: 1 },
  currentBar: { height: 8, minWidth: 8, borderRadius: radius.pill, backgroundColor: darkColors.accent },
  previousBar: { height: 4, minWidth: 4, borderRadius: radius.pill, backgroundColor: darkColors.comparison },
});
