import { StyleSheet, useWindowDimensions } from 'react-native';
import { useServices } from '@/hooks/useApp';
import type { GameAnalysis } from '@/logic/analysis/analyzeRecording';
import { radius } from '@/theme/tokens';
import { formatSprintCount } from '../formatSprint';
import { HeatLegend } from './HeatLegend';
import { getSatelliteLayers } from './layers';

const WINDOW_HEIGHT_RATIO = 0.38;

/** The map takes the drags that start on it, so it must leave part of the screen to scroll by. */
export function useSatelliteHeight(): number {
  return Math.round(useWindowDimensions().height * WINDOW_HEIGHT_RATIO);
}

export function SatelliteView({ analysis, showsSprints }: { analysis: GameAnalysis; showsSprints: boolean }) {
  const { MapView } = useServices();
  const height = useSatelliteHeight();
  const { initialCoordinates, polygons, sprintOverlays } = getSatelliteLayers(analysis);
  const sprintText = showsSprints
    ? ` with ${formatSprintCount(analysis, analysis.stats.sprintCount).toLowerCase()}`
    : '';
  return (
    <>
      <MapView
        // A trim can change the extent of the track, and the camera is fitted only on mount.
        key={analysis.stats.inputKey}
        accessibilityLabel={`Satellite map of your heatmap${sprintText}.`}
        initialCoordinates={initialCoordinates}
        polygons={polygons}
        {...(showsSprints && sprintOverlays)}
        style={[styles.map, { height }]}
      />
      <HeatLegend />
    </>
  );
}

const styles = StyleSheet.create({ map: { borderRadius: radius.picture } });
