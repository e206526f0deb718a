import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { createPosterStylesHook, useIsInShareCard } from '@/components/share/posterScale';
import { PosterText } from '@/components/share/PosterText';
import type { ColorName } from '@/theme/tokens';

/** In a shorter window, a page fits without scrolling only if its title is on one line. */
const MIN_REGULAR_WINDOW_HEIGHT = 740;
const COMPACT_TITLE_SIZE = 34;

interface RecapPosterProps {
  title: string;
  /** The end of the title, in `accentColor`. */
  accentTitle: string;
  accentColor?: ColorName;
  subtitle: string;
  children: ReactNode;
}

/** The layout of one recap page, on the screen and in its share card. */
export function RecapPoster({
  title,
  accentTitle,
  accentColor = 'accent',
  subtitle,
  children,
}: RecapPosterProps) {
  const styles = useStyles();
  const isInShareCard = useIsInShareCard();
  const isCompact = useWindowDimensions().height < MIN_REGULAR_WINDOW_HEIGHT && !isInShareCard;
  const titleSize = isCompact ? COMPACT_TITLE_SIZE : undefined;
  return (
    <View style={isCompact ? styles.compactPoster : styles.poster}>
      <View style={isCompact ? styles.compactTitles : styles.titles}>
        <PosterText role="heading" aria-label={`${title} ${accentTitle}`} variant="display" size={titleSize}>
          {`${title}${isCompact ? ' ' : '\n'}`}
          <PosterText variant="display" size={titleSize} color={accentColor}>
            {accentTitle}
          </PosterText>
        </PosterText>
        <PosterText size={14} color="textSecondary" numberOfLines={3}>
          {subtitle}
        </PosterText>
      </View>
      <View style={[styles.body, isCompact && styles.compactBody]}>{children}</View>
    </View>
  );
}

const useStyles = createPosterStylesHook({
  poster: { flexGrow: 1, gap: 16, paddingTop: 16 },
  compactPoster: { flexGrow: 1, gap: 12 },
  titles: { gap: 8 },
  compactTitles: { gap: 4 },
  body: { flexGrow: 1, justifyContent: 'center', gap: 24 },
  compactBody: { gap: 12 },
});
