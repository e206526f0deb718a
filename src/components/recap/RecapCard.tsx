import { router } from 'expo-router';
import X from 'lucide-react-native/icons/x';
import { StyleSheet, View } from 'react-native';
import { PosterBackdrop } from '@/components/share/PosterBackdrop';
import { HeatmapThumbnail } from '@/components/turf/HeatmapThumbnail';
import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { Touchable } from '@/components/ui/Touchable';
import { useUnits } from '@/hooks/useAccount';
import { formatMonthName } from '@/logic/recap/month';
import type { MonthSummary } from '@/logic/recap/monthSummary';
import { describeMonth } from '@/logic/recap/recapStats';
import { ThemeContext } from '@/theme/theme';
import { darkColors, radius, spacing } from '@/theme/tokens';
import { useMaxFontScale } from '@/theme/useMaxFontScale';

/** Opens the recap of one month. */
export function RecapCard({ summary, onDismiss }: { summary: MonthSummary; onDismiss?(): void }) {
  const monthName = formatMonthName(summary.month);
  const description = describeMonth(summary, useUnits());
  const maxFontScale = useMaxFontScale('headline');
  const { thumbnail } = summary.bestGame.stats;
  return (
    <ThemeContext value="poster">
      <View style={styles.card}>
        <PosterBackdrop />
        <Touchable
          label={`Your ${monthName} recap, ${description}`}
          onPress={() => router.push(`/recap/${summary.month}`)}
          style={[styles.content, onDismiss && styles.dismissibleContent]}
        >
          {thumbnail && <HeatmapThumbnail thumbnail={thumbnail} size="small" style={styles.thumbnail} />}
          <View style={styles.texts}>
            <AppText variant="heading" maxFontSizeMultiplier={maxFontScale} style={styles.title}>
              {`Your ${monthName} `}
              <AppText
                variant="heading"
                color="accent"
                maxFontSizeMultiplier={maxFontScale}
                style={styles.title}
              >
                recap
              </AppText>
            </AppText>
            <AppText variant="caption" color="textSecondary">
              {description}
            </AppText>
          </View>
        </Touchable>
        {onDismiss && (
          <IconButton
            icon={X}
            color="textSecondary"
            label="Dismiss recap"
            onPress={onDismiss}
            style={styles.dismissButton}
          />
        )}
      </View>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  card: {
    overflow: 'hidden',
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: darkColors.accentMuted,
    backgroundColor: darkColors.background,
  },
  content: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  dismissibleContent: { paddingRight: 40 },
  thumbnail: { width: '30%', transform: [{ rotate: '-4deg' }] },
  texts: { flex: 1, gap: 2 },
  title: { fontSize: 22, lineHeight: 26 },
  dismissButton: { position: 'absolute', top: 0, right: 0 },
});
