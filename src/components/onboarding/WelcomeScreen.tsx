import { router } from 'expo-router';
import { Platform, StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Screen, ScreenFooter, ScreenScroll } from '@/components/ui/Screen';
import { spacing } from '@/theme/tokens';
import { useMaxFontScale } from '@/theme/useMaxFontScale';
import { AppIcon } from './AppIcon';
import { WelcomeIllustration } from './WelcomeIllustration';

const SHORT_SCREEN_HEIGHT = 700;

export function WelcomeScreen() {
  const isShortScreen = useWindowDimensions().height < SHORT_SCREEN_HEIGHT;
  const maxTitleScale = useMaxFontScale('headline');
  const maxNoteScale = useMaxFontScale('label');
  const watchNote =
    Platform.OS === 'android'
      ? 'For Wear OS and other GPS watches.'
      : 'For Apple Watch and other GPS watches.';
  return (
    <Screen>
      <ScreenScroll contentContainerStyle={styles.content}>
        <View style={styles.brand}>
          <AppIcon />
          <AppText variant="overline" color="accent" style={styles.wordmark}>
            Turfprint
          </AppText>
        </View>
        <View style={[styles.illustration, isShortScreen && styles.smallIllustration]}>
          <WelcomeIllustration />
        </View>
        <AppText role="heading" variant="display" maxFontSizeMultiplier={maxTitleScale}>
          {'Every game\nleaves '}
          <AppText variant="display" color="accent" maxFontSizeMultiplier={maxTitleScale}>
            a print
          </AppText>
        </AppText>
        <AppText color="textSecondary">
          Wear your watch and play. Then see your heatmap, sprints and heart rate, and compare with your
          squad.
        </AppText>
      </ScreenScroll>
      <ScreenFooter>
        <Button label="Get started" onPress={() => router.push('/email')} />
        <AppText
          variant="caption"
          color="textSecondary"
          align="center"
          maxFontSizeMultiplier={maxNoteScale}
          style={styles.note}
        >
          {watchNote}
        </AppText>
      </ScreenFooter>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: spacing.md, paddingBottom: spacing.md },
  brand: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  wordmark: { fontSize: 14, letterSpacing: 3 },
  illustration: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingVertical: spacing.sm,
    transform: [{ rotate: '-3deg' }, { scale: 0.96 }],
  },
  smallIllustration: { width: '66%', alignSelf: 'center', paddingVertical: 0 },
  note: { marginTop: spacing.sm },
});
