import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { IconCircle } from '@/components/ui/IconCircle';
import { Figure } from '@/components/ui/Stat';
import { Touchable } from '@/components/ui/Touchable';
import { useUnits } from '@/hooks/useAccount';
import { useSessionTitle } from '@/hooks/useSession';
import { joinDetails } from '@/logic/format/details';
import { formatGameDate } from '@/logic/format/time';
import { findPersonalBests, type PersonalBest } from '@/logic/insights/personalBests';
import type { Session } from '@/logic/session/session';
import { useTheme } from '@/theme/theme';
import { spacing } from '@/theme/tokens';
import { BEST_DISPLAYS } from './bestDisplays';

function PersonalBestRow({ metric, value, game }: PersonalBest) {
  const { colors } = useTheme();
  const { label, icon, formatValue } = BEST_DISPLAYS[metric];
  const figure = formatValue(value, useUnits());
  const title = useSessionTitle(game);
  const date = formatGameDate(game.startedAt);
  const spokenValue = [figure.value, figure.unit].filter(Boolean).join(' ');
  return (
    <Touchable
      label={`${label}: ${spokenValue}, ${title}, ${date}`}
      onPress={() => router.push(`/game/${game.id}`)}
      style={styles.row}
    >
      <IconCircle icon={icon} size={38} />
      <View style={styles.texts}>
        <View style={styles.titleRow}>
          <AppText variant="label">{label}</AppText>
          <Figure size="small" {...figure} />
        </View>
        <AppText variant="caption" color="textSecondary" numberOfLines={1}>
          {joinDetails([date, title])}
        </AppText>
      </View>
      <ChevronRight size={18} color={colors.textSecondary} />
    </Touchable>
  );
}

/** Renders nothing when no game has GPS. */
export function PersonalBestsCard({ games }: { games: Session[] }) {
  const bests = findPersonalBests(games);
  if (bests.length === 0) return null;
  return (
    <Card title="Personal bests">
      {bests.map((best) => (
        <PersonalBestRow key={best.metric} {...best} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  texts: { flex: 1 },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
