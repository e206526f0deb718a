import type { CardFormat } from './cardFormat';
import { isShortTitle } from './isShortTitle';
import { usePosterScale } from './posterScale';
import { PosterText } from './PosterText';

/** `numberOfLines` clips at the line box, and the title font's descenders extend below it. */
const DESCENDER_PADDING = 2;
const TITLE_SIZES = { square: { short: 28, long: 19 }, story: { short: 32, long: 21 } };

/** A game's title, in a font size at which the longest one fits on two lines. */
export function PosterTitle({ format, title }: { format: CardFormat; title: string }) {
  const size = TITLE_SIZES[format][isShortTitle(title) ? 'short' : 'long'];
  return (
    <PosterText
      variant="title"
      size={size}
      numberOfLines={2}
      style={{ paddingBottom: DESCENDER_PADDING * usePosterScale() }}
    >
      {title}
    </PosterText>
  );
}
