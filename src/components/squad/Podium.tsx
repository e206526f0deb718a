import Trophy from 'lucide-react-native/icons/trophy';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Avatar } from '@/components/ui/Avatar';
import { Figure } from '@/components/ui/Stat';
import { medalColors } from '@/theme/squadColors';
import { useTheme } from '@/theme/theme';
import { spacing } from '@/theme/tokens';
import type { LeaderboardRow } from './leaderboardRows';

export const PODIUM_SIZE = 3;

const STEP_HEIGHTS = [96, 68, 50];
/** The alpha channel appended to a medal's #RRGGBB colour for the fill of its step. */
const STEP_ALPHA_HEX = '1A';
const OWN_STEP_ALPHA_HEX = '33';
/** The rank indexes from left to right. */
const COLUMN_ORDER = [1, 0, 2];

function PodiumColumn({ row, rankIndex }: { row: LeaderboardRow | undefined; rankIndex: number }) {
  const color = medalColors[useTheme().scheme][rankIndex];
  const backgroundColor = `${color}${row?.isOwn ? OWN_STEP_ALPHA_HEX : STEP_ALPHA_HEX}`;
  const step = (
    <View style={[styles.step, { height: STEP_HEIGHTS[rankIndex], borderColor: color, backgroundColor }]}>
      <AppText variant="figure" style={{ color }}>
        {rankIndex + 1}
      </AppText>
    </View>
  );
  if (!row) {
    return (
      <View aria-hidden style={styles.column}>
        {step}
      </View>
    );
  }
  return (
    <View accessible role="group" aria-label={row.spokenLabel} style={styles.column}>
      {rankIndex === 0 && <Trophy size={20} color={color} />}
      <Avatar name={row.displayName} size={rankIndex === 0 ? 60 : 48} ringColor={color} />
      <View style={styles.texts}>
        <AppText variant="labelStrong" align="center" numberOfLines={2}>
          {row.isOwn ? 'You' : row.displayName}
        </AppText>
        {row.measurement && <Figure {...row.measurement} size="small" color="accent" />}
      </View>
      {step}
    </View>
  );
}

/** `rows` holds the first ranks in order. A rank without a row shows an empty step. */
export function Podium({ rows }: { rows: LeaderboardRow[] }) {
  return (
    <View style={styles.podium}>
      {COLUMN_ORDER.map((rankIndex) => (
        <PodiumColumn key={rankIndex} row={rows[rankIndex]} rankIndex={rankIndex} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  podium: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.xs },
  column: { flex: 1, alignItems: 'center', gap: spacing.xs },
  texts: { alignSelf: 'stretch', alignItems: 'center' },
  step: {
    alignSelf: 'stretch',
    alignItems: 'center',
    paddingTop: 6,
    borderTopWidth: 3,
    borderTopLeftRadius: spacing.sm,
    borderTopRightRadius: spacing.sm,
  },
});
