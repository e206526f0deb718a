import { Card } from '@/components/ui/Card';
import { Stat, StatRow } from '@/components/ui/Stat';
import { useUnits } from '@/hooks/useAccount';
import { formatDistance, formatSpeed } from '@/logic/format/measurement';
import type { SessionStats } from '@/logic/session/sessionStats';

/** The main figures of the game, or of the selected half. */
export function SummaryCard({
  summary,
}: {
  summary: Pick<SessionStats, 'distanceM' | 'peakSpeedMps' | 'avgHr'>;
}) {
  const units = useUnits();
  return (
    <Card>
      <StatRow>
        <Stat label="Distance" {...formatDistance(summary.distanceM, units)} />
        <Stat label="Top speed" {...formatSpeed(summary.peakSpeedMps, units)} />
        <Stat label="Avg heart rate" value={summary.avgHr?.toString() ?? null} unit="bpm" />
      </StatRow>
    </Card>
  );
}
