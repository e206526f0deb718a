import { StyleSheet } from 'react-native';
import { useServices } from '@/hooks/useApp';
import type { GameAnalysis } from '@/logic/analysis/analyzeRecording';
import { formatCount } from '@/logic/format/measurement';
import { radius } from '@/theme/tokens';
import { HeatLegend } from './HeatLegend';
import { getSatelliteLayers } from './layers';

export const SATELLITE_HEIGHT = 320;

export function SatelliteView({ analysis, showsSprints }: { analysis: GameAnalysis; showsSprints: boolean }) {
  const { MapView } = useServices();
  const { initialCoordinates, polygons, sprintOverlays } = getSatelliteLayers(analysis);
  const sprintText = showsSprints ? ` with ${formatCount(analysis.stats.sprintCount, 'sprint')}` : '';
  return (
    <>
      <MapView
        // A trim can change the extent of the track, and the camera is fitted only on mount.
        key={analysis.stats.inputKey}
        accessibilityLabel={`Satellite map of your heatmap${sprintText}.`}
        initialCoordinates={initialCoordinates}
        polygons={polygons}
        {...(showsSprints && sprintOverlays)}
        style={styles.map}
      />
      <HeatLegend />
    </>
  );
}

const styles = StyleSheet.create({ map: { height: SATELLITE_HEIGHT, borderRadius: radius.picture } });
