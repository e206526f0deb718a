import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ThemeContext } from '@/theme/theme';
import { darkColors } from '@/theme/tokens';
import { CARD_WIDTH_UNITS, type CardFormat, getCardAspectRatio } from './cardFormat';
import { LogoMark } from './LogoMark';
import { PosterBackdrop } from './PosterBackdrop';
import { CardScaleContext, createPosterStylesHook, usePosterScale } from './posterScale';
import { PosterText } from './PosterText';

const LOGO_WIDTH = 28;

export interface CardContent {
  format: CardFormat;
  /** Shown opposite the app's name, for example a date. */
  caption: string;
  children: ReactNode;
}

function CardLayout({ format, caption, children }: CardContent) {
  const styles = useStyles();
  return (
    <View style={styles[format]}>
      <View style={styles.header}>
        <LogoMark width={LOGO_WIDTH * usePosterScale()} />
        <View style={styles.appName}>
          <PosterText variant="heading" size={20}>
            Turfprint
          </PosterText>
        </View>
        <PosterText variant="overline" size={10} color="textSecondary">
          {caption}
        </PosterText>
      </View>
      {children}
    </View>
  );
}

/** Lays a card out at `width` points. It looks the same at every width, theme and system text size. */
export function ShareCard({ width, ...content }: CardContent & { width: number }) {
  const height = width / getCardAspectRatio(content.format);
  return (
    <ThemeContext value="poster">
      <CardScaleContext value={width / CARD_WIDTH_UNITS}>
        <View style={{ width, height, overflow: 'hidden', backgroundColor: darkColors.background }}>
          <PosterBackdrop />
          <CardLayout {...content} />
        </View>
      </CardScaleContext>
    </ThemeContext>
  );
}

const useStyles = createPosterStylesHook({
  square: { flex: 1, gap: 10, padding: 20 },
  // Story viewers draw their own controls over the top and the bottom.
  story: { flex: 1, gap: 16, paddingHorizontal: 24, paddingVertical: 48 },
  header: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  appName: { flex: 1 },
});
