import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';
import { getHeadlineStats } from '@/components/home/headlineStats';
import { HeatmapThumbnail } from '@/components/turf/HeatmapThumbnail';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Touchable } from '@/components/ui/Touchable';
import { useCardioStats } from '@/hooks/game/useCardioStats';
import { useUnits } from '@/hooks/useAccount';
import { useSessionTitle } from '@/hooks/useSession';
import { formatLength } from '@/logic/format/measurement';
import { formatGameDate } from '@/logic/format/time';
import { computeDistancePerMinuteM } from '@/logic/history/gameMetrics';
import type { Session } from '@/logic/session/session';
import { useTheme } from '@/theme/theme';
import { useMaxFontScale } from '@/theme/useMaxFontScale';
import { formatNullable, getCaloriesStat } from './insightFormats';
import { StatGrid } from './StatGrid';

export function LatestGameCard({ session }: { session: Session }) {
  const { colors } = useTheme();
  const maxFontScale = useMaxFontScale('label');
  const units = useUnits();
  const title = useSessionTitle(session);
  const { effortScore, calories, areCaloriesEstimated } = useCardioStats(session);
  const date = formatGameDate(session.startedAt);
  const distancePerMinuteM = computeDistancePerMinuteM(session.stats);
  const stats = [
    ...getHeadlineStats(session.stats, units),
    { label: 'Per minute', ...formatNullable(distancePerMinuteM, (value) => formatLength(value, units)) },
    { label: 'Effort', ...formatNullable(effortScore) },
    getCaloriesStat(calories, areCaloriesEstimated),
  ];
  return (
    <Card title="Latest game">
      <Touchable
        label={`Open ${title}, ${date}`}
        onPress={() => router.push(`/game/${session.id}`)}
        style={styles.link}
      >
        <HeatmapThumbnail thumbnail={session.stats.thumbnail} size="small" style={styles.thumbnail} />
        <View style={styles.texts}>
          <AppText variant="bodyStrong" numberOfLines={2} maxFontSizeMultiplier={maxFontScale}>
            {title}
          </AppText>
          <AppText variant="caption" color="textSecondary" maxFontSizeMultiplier={maxFontScale}>
            {date}
          </AppText>
        </View>
        <ChevronRight size={18} color={colors.textSecondary} />
      </Touchable>
      <StatGrid stats={stats} />
    </Card>
  );
}

const styles = StyleSheet.create({
  link: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  thumbnail: { width: '36%' },
  texts: { flex: 1 },
});
