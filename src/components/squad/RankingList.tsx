import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Avatar } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { Figure } from '@/components/ui/Stat';
import { createStylesHook, useTheme } from '@/theme/theme';
import { spacing } from '@/theme/tokens';
import { useMaxFontScale } from '@/theme/useMaxFontScale';
import type { LeaderboardRow } from './leaderboardRows';

export function RankingList({ rows }: { rows: LeaderboardRow[] }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const maxFontScale = useMaxFontScale('label');
  return (
    <Card style={styles.card}>
      {rows.map(({ uid, displayName, isOwn, rank, measurement, spokenLabel }) => (
        <View
          key={uid}
          accessible
          role="group"
          aria-label={spokenLabel}
          style={[styles.row, isOwn && styles.ownRow]}
        >
          <AppText
            variant="figureSmall"
            color="textSecondary"
            maxFontSizeMultiplier={maxFontScale}
            style={styles.rank}
          >
            {rank ?? '–'}
          </AppText>
          <Avatar name={displayName} ringColor={isOwn ? colors.accent : undefined} />
          <AppText
            variant={isOwn ? 'bodyStrong' : 'body'}
            numberOfLines={2}
            maxFontSizeMultiplier={maxFontScale}
            style={styles.name}
          >
            {isOwn ? 'You' : displayName}
          </AppText>
          {measurement && <Figure {...measurement} size="small" />}
        </View>
      ))}
    </Card>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: { gap: 0, padding: 0, overflow: 'hidden' },
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
  },
  ownRow: { backgroundColor: colors.accentSoft },
  rank: { minWidth: 24 },
  name: { flex: 1 },
}));
