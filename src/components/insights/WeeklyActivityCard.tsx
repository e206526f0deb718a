import { format } from 'date-fns';
import { BarChart } from '@/components/charts/BarChart';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Figure } from '@/components/ui/Stat';
import { useUnits } from '@/hooks/useAccount';
import { formatCount, joinMeasurement } from '@/logic/format/measurement';
import { WEEK_COUNT, type WeeklyActivity } from '@/logic/insights/weeklyActivity';
import { formatWeekValue } from './insightFormats';

const CHART_HEIGHT = 76;
const CURRENT_INDEX = WEEK_COUNT - 1;
const MIDDLE_INDEX = WEEK_COUNT / 2 - 1;

export function WeeklyActivityCard({ activity }: { activity: WeeklyActivity }) {
  const units = useUnits();
  const { weeks } = activity;
  if (weeks.every(({ gameCount }) => gameCount === 0)) {
    return (
      <Card title="Weekly activity">
        <AppText variant="label" color="textSecondary">
          {`No games in the last ${WEEK_COUNT} weeks. Your next one starts the chart again.`}
        </AppText>
      </Card>
    );
  }

  const dates = weeks.map(({ startMs }) => format(startMs, 'd MMM'));
  const currentWeek = formatWeekValue(activity, weeks[CURRENT_INDEX].value, units);
  const points = weeks.map(({ value, gameCount }, index) => ({
    value,
    valueText: joinMeasurement(formatWeekValue(activity, value, units)),
    label: `${formatCount(gameCount, 'game')}, ${index === CURRENT_INDEX ? 'this week' : `week of ${dates[index]}`}`,
  }));
  return (
    <Card
      title="Weekly activity"
      accessory={<Figure size="small" value={currentWeek.value} unit={`${currentWeek.unit} this week`} />}
    >
      <BarChart
        label={`Your last ${WEEK_COUNT} weeks, oldest first: ${points.map(({ valueText }) => valueText).join(', ')}.`}
        points={points}
        height={CHART_HEIGHT}
        highlightedIndex={CURRENT_INDEX}
        axis={{
          start: dates[0],
          middle: { text: dates[MIDDLE_INDEX], fraction: (MIDDLE_INDEX + 0.5) / WEEK_COUNT },
          end: dates[CURRENT_INDEX],
        }}
      />
    </Card>
  );
}
