import { format } from 'date-fns';
import { LineChart } from '@/components/charts/LineChart';
import { AppText } from '@/components/ui/AppText';
import { Stat } from '@/components/ui/Stat';
import { useUnits } from '@/hooks/useAccount';
import {
  formatCount,
  formatDistance,
  formatInteger,
  formatSpeed,
  joinMeasurement,
} from '@/logic/format/measurement';
import { formatGameDate } from '@/logic/format/time';
import {
  computeTrendChange,
  MIN_CHANGE_POINT_COUNT,
  type TrendMetric,
  type TrendPoint,
} from '@/logic/insights/trends';

const CHART_HEIGHT = 110;

const METRICS = {
  distance: { name: 'Distance', sensor: 'GPS', minValueSpan: 4000, formatValue: formatDistance },
  topSpeed: { name: 'Top speed', sensor: 'GPS', minValueSpan: 1.5, formatValue: formatSpeed },
  effort: {
    name: 'Effort',
    sensor: 'heart rate',
    minValueSpan: 25,
    formatValue: (score: number) => ({ value: formatInteger(score), unit: 'pts' }),
  },
};

interface TrendChartProps {
  metric: TrendMetric;
  points: TrendPoint[];
  isMonthly: boolean;
}

function TrendSummary({ metric, points, isMonthly }: TrendChartProps) {
  const units = useUnits();
  const change = computeTrendChange(points);
  const noun = isMonthly ? 'month' : 'game';
  if (change === null) {
    return (
      <AppText variant="label" color="textSecondary">
        {`Your trend shows after ${formatCount(MIN_CHANGE_POINT_COUNT - points.length, `more ${noun}`)}.`}
      </AppText>
    );
  }
  const magnitude = METRICS[metric].formatValue(Math.abs(change), units);
  const isSteady = Number(magnitude.value) === 0;
  // A higher effort is neither better nor worse.
  const isNeutral = isSteady || metric === 'effort';
  const directionColor = change > 0 ? 'positive' : 'negative';
  return (
    <AppText variant="label" color="textSecondary">
      <AppText variant="label" color={isNeutral ? 'textPrimary' : directionColor}>
        {isSteady ? 'Steady' : `${change > 0 ? 'Up' : 'Down'} ${joinMeasurement(magnitude)}`}
      </AppText>
      {isMonthly ? ` over your ${points.length} months of play` : ` over your last ${points.length} games`}
    </AppText>
  );
}

export function TrendChart(props: TrendChartProps) {
  const { metric, points, isMonthly } = props;
  const units = useUnits();
  const { name, sensor, minValueSpan, formatValue } = METRICS[metric];
  if (points.length === 0) {
    return (
      <AppText variant="label" color="textSecondary">
        {`${name} needs a game recorded with ${sensor}.`}
      </AppText>
    );
  }

  const chartPoints = points.map(({ timeMs, value }) => ({
    value,
    valueText: joinMeasurement(formatValue(value, units)),
    label: isMonthly ? format(timeMs, 'MMM yyyy') : formatGameDate(new Date(timeMs).toISOString()),
  }));
  const [first, last] = [chartPoints[0], chartPoints[chartPoints.length - 1]];
  const lastLabel = isMonthly ? `Typical game in ${last.label}` : `Latest, ${last.label}`;
  return (
    <>
      <Stat label={lastLabel} {...formatValue(last.value, units)} />
      {points.length > 1 && (
        <LineChart
          variant="area"
          label={`${name} from ${first.valueText}, ${first.label}, to ${last.valueText}, ${last.label}.`}
          points={chartPoints}
          height={CHART_HEIGHT}
          minValueSpan={minValueSpan}
          highlightedIndex={points.length - 1}
          axis={{ start: first.label, end: last.label }}
        />
      )}
      <TrendSummary {...props} />
    </>
  );
}
