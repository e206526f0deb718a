import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createPosterStylesHook } from '@/components/share/posterScale';
import { PosterText } from '@/components/share/PosterText';

interface RecapPosterProps {
  title: string;
  /** The second line of the title, in the accent colour. */
  accentTitle: string;
  subtitle: string;
  children: ReactNode;
}

/** The layout of one recap page, on the screen and in its share card. */
export function RecapPoster({ title, accentTitle, subtitle, children }: RecapPosterProps) {
  const styles = useStyles();
  return (
    <View style={styles.poster}>
      <View style={styles.titles}>
        <PosterText role="heading" aria-label={`${title} ${accentTitle}`} variant="display">
          {`${title}\n`}
          <PosterText variant="display" color="accent">
            {accentTitle}
          </PosterText>
        </PosterText>
        <PosterText size={14} color="textSecondary" numberOfLines={3}>
          {subtitle}
        </PosterText>
      </View>
      {children}
    </View>
  );
}

const useStyles = createPosterStylesHook({
  poster: { flexGrow: 1, justifyContent: 'center', gap: 24 },
  titles: { gap: 8 },
});
