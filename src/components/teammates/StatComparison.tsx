import { StyleSheet, View } from 'react-native';
import { FULL_GAME_NAME } from '@/components/game/periodNames';
import { AppText } from '@/components/ui/AppText';
import { StackedBar } from '@/components/ui/Bars';
import { Card } from '@/components/ui/Card';
import { useUnits } from '@/hooks/useAccount';
import type { SessionStats } from '@/logic/session/sessionStats';
import type { GameTotals } from '@/logic/squad/teammates';
import { useTheme } from '@/theme/theme';
import { spacing } from '@/theme/tokens';
import { useMaxFontScale } from '@/theme/useMaxFontScale';
import { compareTotals } from './compareTotals';

interface StatComparisonProps {
  ownStats: SessionStats;
  teammateTotals: GameTotals;
  teammateName: string;
}

export function StatComparison({ ownStats, teammateTotals, teammateName }: StatComparisonProps) {
  const units = useUnits();
  const { colors } = useTheme();
  const maxFontScale = useMaxFontScale('label');
  return (
    <Card title={FULL_GAME_NAME}>
      {compareTotals(ownStats, teammateTotals, units).map(
        ({ caption, ownValue, teammateValue, ownFraction }) => (
          <View
            key={caption}
            accessible
            role="group"
            aria-label={`${caption}: you ${ownValue}, ${teammateName} ${teammateValue}`}
            style={styles.stat}
          >
            <View style={styles.row}>
              <AppText
                variant="figureSmall"
                color="accent"
                maxFontSizeMultiplier={maxFontScale}
                style={styles.value}
              >
                {ownValue}
              </AppText>
              <AppText variant="caption" color="textSecondary" maxFontSizeMultiplier={maxFontScale}>
                {caption}
              </AppText>
              <AppText
                variant="figureSmall"
                color="comparison"
                align="right"
                maxFontSizeMultiplier={maxFontScale}
                style={styles.value}
              >
                {teammateValue}
              </AppText>
            </View>
            <StackedBar
              height={6}
              segments={[
                { value: ownFraction, color: colors.accent },
                { value: 1 - ownFraction, color: colors.comparison },
              ]}
            />
          </View>
        ),
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  stat: { gap: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  value: { flex: 1, fontSize: 18, lineHeight: 24 },
});
