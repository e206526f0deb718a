import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { type Option, PillGroup } from '@/components/ui/Pill';
import { Touchable } from '@/components/ui/Touchable';
import { useProfileStore } from '@/hooks/useAccount';
import {
  computeMonthlyMedians,
  RECENT_TREND_GAME_COUNT,
  selectTrendPoints,
  type TrendMetric,
} from '@/logic/insights/trends';
import type { Session } from '@/logic/session/session';
import { TrendChart } from './TrendChart';

const METRIC_OPTIONS: Option<TrendMetric>[] = [
  { value: 'distance', label: 'Distance' },
  { value: 'topSpeed', label: 'Top speed' },
  { value: 'effort', label: 'Effort' },
];

export function TrendCard({ games }: { games: Session[] }) {
  const profile = useProfileStore((state) => state.profile);
  const [metric, setMetric] = useState<TrendMetric>(() =>
    games.some(({ stats }) => stats.centroid !== null) ? 'distance' : 'effort',
  );
  const [isMonthlySelected, setIsMonthlySelected] = useState(false);
  const hasOlderGames = games.length > RECENT_TREND_GAME_COUNT;
  const isMonthly = isMonthlySelected && hasOlderGames;
  const points = useMemo(
    () =>
      isMonthly
        ? computeMonthlyMedians(selectTrendPoints(games, metric, profile))
        : selectTrendPoints(games, metric, profile, RECENT_TREND_GAME_COUNT),
    [games, metric, profile, isMonthly],
  );
  const rangeLabel = isMonthly ? 'Show recent games' : 'Show all time';

  return (
    <Card
      title="Trends"
      accessory={
        hasOlderGames && (
          <Touchable
            label={rangeLabel}
            onPress={() => setIsMonthlySelected(!isMonthly)}
            style={styles.rangeButton}
          >
            <AppText variant="labelStrong" color="accent">
              {rangeLabel}
            </AppText>
          </Touchable>
        )
      }
    >
      <PillGroup label="Trend" options={METRIC_OPTIONS} value={metric} onChange={setMetric} />
      <TrendChart key={`${metric}-${isMonthly}`} metric={metric} points={points} isMonthly={isMonthly} />
    </Card>
  );
}

const styles = StyleSheet.create({
  // The negative margin keeps the 44 pt target from increasing the height of the title row.
  rangeButton: { justifyContent: 'center', marginVertical: -12 },
});
