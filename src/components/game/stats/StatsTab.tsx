import { useHasSessionAccess } from '@/hooks/useAccess';
import type { Sprint } from '@/logic/session/sessionStats';
import { AnalysisFallback } from '../AnalysisFallback';
import type { GameTabProps } from '../gameTab';
import { LockedMovement } from '../LockedSections';
import { MovementSection } from './MovementSection';
import { OverviewCard } from './OverviewCard';
import { ZoneDistanceCard } from './ZoneDistanceCard';

interface StatsTabProps extends GameTabProps {
  onShowSprint(sprint: Sprint): void;
}

function GatedMovement({ session, analysisState, onShowSprint }: StatsTabProps) {
  if (!useHasSessionAccess(session)) return <LockedMovement />;
  if (analysisState.status !== 'ready')
    return <AnalysisFallback state={analysisState} skeletonHeights={[150, 180]} />;
  return <MovementSection analysis={analysisState.analysis} onShowSprint={onShowSprint} />;
}

export function StatsTab(props: StatsTabProps) {
  const { centroid, distanceM, zoneDistanceM } = props.session.stats;
  return (
    <>
      <OverviewCard session={props.session} />
      {zoneDistanceM && <ZoneDistanceCard distancesM={zoneDistanceM} totalM={distanceM} />}
      {centroid && <GatedMovement {...props} />}
    </>
  );
}
