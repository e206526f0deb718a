import { useWindowDimensions } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Stat, StatRow } from '@/components/ui/Stat';
import { useUnits } from '@/hooks/useAccount';
import { formatDistance, formatSpeed } from '@/logic/format/measurement';
import type { SessionStats } from '@/logic/session/sessionStats';

/** In a narrower window, "Avg heart rate" does not fit beside the other two figures with large text. */
const MIN_LONG_LABEL_WINDOW_WIDTH = 360;

/** The main figures of the game, or of the selected half. */
export function SummaryCard({
  summary,
}: {
  summary: Pick<SessionStats, 'distanceM' | 'peakSpeedMps' | 'avgHr'>;
}) {
  const units = useUnits();
  const heartRateLabel =
    useWindowDimensions().width < MIN_LONG_LABEL_WINDOW_WIDTH ? 'Avg HR' : 'Avg heart rate';
  return (
    <Card>
      <StatRow>
        <Stat label="Distance" {...formatDistance(summary.distanceM, units)} />
        <Stat label="Top speed" {...formatSpeed(summary.peakSpeedMps, units)} />
        <Stat label={heartRateLabel} value={summary.avgHr?.toString() ?? null} unit="bpm" />
      </StatRow>
    </Card>
  );
}
