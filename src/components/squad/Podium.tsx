import Trophy from 'lucide-react-native/icons/trophy';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Avatar } from '@/components/ui/Avatar';
import { Figure } from '@/components/ui/Stat';
import { medalColors } from '@/theme/squadColors';
import { useTheme } from '@/theme/theme';
import { spacing } from '@/theme/tokens';
import { useMaxFontScale } from '@/theme/useMaxFontScale';
import type { LeaderboardRow } from './leaderboardRows';

export const PODIUM_SIZE = 3;

const STEP_HEIGHTS = [96, 68, 50];
/** The alpha channel appended to a medal's #RRGGBB colour for the fill of its step. */
const STEP_ALPHA_HEX = '1A';
const OWN_STEP_ALPHA_HEX = '33';

function PodiumColumn({ rows, rankIndex }: { rows: LeaderboardRow[]; rankIndex: number }) {
  const row = rows.find(({ rank }) => rank === rankIndex + 1);
  const color = medalColors[useTheme().scheme][rankIndex];
  const maxFontScale = useMaxFontScale('label');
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
        <AppText variant="labelStrong" align="center" numberOfLines={2} maxFontSizeMultiplier={maxFontScale}>
          {row.isOwn ? 'You' : row.displayName}
        </AppText>
        {row.measurement && <Figure {...row.measurement} size="small" color="accent" />}
      </View>
      {step}
    </View>
  );
}

/** `rows` is a whole leaderboard. A rank that no row has shows an empty step. */
export function Podium({ rows }: { rows: LeaderboardRow[] }) {
  return (
    <View style={styles.podium}>
      {/* The tree is in rank order for screen readers; `row-reverse` draws second place left of first. */}
      <View style={styles.firstTwoColumns}>
        <PodiumColumn rows={rows} rankIndex={0} />
        <PodiumColumn rows={rows} rankIndex={1} />
      </View>
      <View style={styles.lastColumn}>
        <PodiumColumn rows={rows} rankIndex={2} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  podium: { flexDirection: 'row', alignItems: 'flex-end', marginHorizontal: -2 },
  firstTwoColumns: { flex: 2, flexDirection: 'row-reverse', alignItems: 'flex-end' },
  lastColumn: { flex: 1, flexDirection: 'row' },
  column: { flex: 1, alignItems: 'center', gap: spacing.xs, paddingHorizontal: 2 },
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
