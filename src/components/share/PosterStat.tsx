import { StyleSheet, View } from 'react-native';
import type { ColorName } from '@/theme/tokens';
import { formatStatValue, type PosterStatValue } from './posterStatValue';
import { PosterText } from './PosterText';

interface PosterFigureProps extends Omit<PosterStatValue, 'label'> {
  size: number;
  color?: ColorName;
}

export function PosterFigure({ value, unit, size, color }: PosterFigureProps) {
  return (
    <PosterText variant="figureLarge" size={size} color={color}>
      {value}
      {unit !== undefined && (
        <PosterText variant="caption" size={Math.max(12, size / 4)} color="textSecondary" style={styles.unit}>
          {`\u00A0${unit}`}
        </PosterText>
      )}
    </PosterText>
  );
}

export function PosterStat({ label, ...figure }: PosterFigureProps & PosterStatValue) {
  return (
    <View accessible role="group" aria-label={`${label}: ${formatStatValue(figure)}`}>
      <PosterFigure {...figure} />
      <PosterText variant="caption" color="textSecondary">
        {label}
      </PosterText>
    </View>
  );
}

/** Up to three figures across the full width. */
export function PosterStatRow({ stats, size }: { stats: PosterStatValue[]; size: number }) {
  return (
    <View style={styles.row}>
      {stats.map(({ label, value, unit }) => (
        <PosterStat key={label} label={label} value={value} unit={unit} size={size} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // Nested text with a line height of its own changes the line height of the whole figure on iOS.
  unit: { lineHeight: undefined },
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
});
