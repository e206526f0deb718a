import { useDeferredValue, useState } from 'react';
import { ReadTab } from '@/components/read/ReadTab';
import { PullToRefresh } from '@/components/ui/PullToRefresh';
import { Screen, ScreenScroll } from '@/components/ui/Screen';
import { SectionTabs } from '@/components/ui/SectionTabs';
import { useGameAnalysis } from '@/hooks/game/useGameAnalysis';
import { useMapOptions } from '@/hooks/game/useMapOptions';
import { useSyncStatusStore } from '@/hooks/useAccount';
import type { Session } from '@/logic/session/session';
import type { Sprint } from '@/logic/session/sessionStats';
import { CardioTab } from './cardio/CardioTab';
import { GameHeader } from './GameHeader';
import { MapTab } from './map/MapTab';
import { StatsTab } from './stats/StatsTab';

const TABS = [
  { value: 'map', label: 'Map' },
  { value: 'stats', label: 'Stats' },
  { value: 'cardio', label: 'Cardio' },
  { value: 'read', label: 'Read' },
] as const;

export function GameDetailScreen({ session }: { session: Session }) {
  const [tab, setTab] = useState<(typeof TABS)[number]['value']>('map');
  // The route and header render first, so that opening the screen is two short tasks and not one long one.
  const isContentShown = useDeferredValue(true, false);
  const analysisState = useGameAnalysis(session);
  const mapOptions = useMapOptions(session);
  const syncNow = useSyncStatusStore((state) => state.syncNow);
  const tabProps = { session, analysisState };
  // Android's refresh control intercepts a downward drag even when the map has claimed it.
  const isRefreshEnabled =
    tab !== 'map' || mapOptions.mode !== 'satellite' || session.stats.centroid === null;

  function showSprint(sprint: Sprint): void {
    mapOptions.updateOptions({
      mode: 'pitch',
      showsSprints: true,
      periodIndex: null,
      sprintStartT: sprint.startT,
    });
    setTab('map');
  }

  return (
    <Screen>
      <GameHeader session={session} />
      <SectionTabs label="Game sections" options={TABS} value={tab} onChange={setTab} />
      <ScreenScroll
        key={tab}
        refreshControl={<PullToRefresh enabled={isRefreshEnabled} onRefresh={syncNow} />}
      >
        {tab === 'map' && isContentShown && <MapTab {...tabProps} options={mapOptions} />}
        {tab === 'stats' && <StatsTab {...tabProps} onShowSprint={showSprint} />}
        {tab === 'cardio' && <CardioTab {...tabProps} />}
        {tab === 'read' && <ReadTab session={session} />}
      </ScreenScroll>
    </Screen>
  );
}
