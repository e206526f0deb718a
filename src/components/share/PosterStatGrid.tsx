import { View } from 'react-native';
import { darkColors } from '@/theme/tokens';
import { createPosterStylesHook } from './posterScale';
import { PosterStat } from './PosterStat';
import type { PosterStatValue } from './posterStatValue';

interface PosterStatGridProps {
  stats: PosterStatValue[];
  columnCount: number;
  size: number;
}

/** Rows of figures, each with a top border. */
export function PosterStatGrid({ stats, columnCount, size }: PosterStatGridProps) {
  const styles = useStyles();
  const rows = Array.from({ length: Math.ceil(stats.length / columnCount) }, (_, rowIndex) =>
    stats.slice(rowIndex * columnCount, (rowIndex + 1) * columnCount),
  );
  return (
    <View style={styles.grid}>
      {rows.map((row) => (
        <View key={row[0].label} style={styles.row}>
          {row.map(({ label, value, unit }) => (
            <View key={label} style={{ width: `${100 / columnCount}%` }}>
              <PosterStat label={label} value={value} unit={unit} size={size} />
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

/** The first figure at full size, above the others in two columns. */
export function PosterStatBlock({ stats: [mainStat, ...otherStats] }: { stats: PosterStatValue[] }) {
  return (
    <>
      <PosterStat {...mainStat} size={84} />
      <PosterStatGrid stats={otherStats} columnCount={2} size={34} />
    </>
  );
}

const useStyles = createPosterStylesHook({
  grid: { gap: 10 },
  row: { flexDirection: 'row', paddingTop: 10, borderTopWidth: 1, borderColor: darkColors.border },
});
