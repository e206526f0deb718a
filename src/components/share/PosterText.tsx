import { AppText, type AppTextProps } from '@/components/ui/AppText';
import { typography } from '@/theme/typography';
import { scaleStyle, useIsInShareCard, usePosterScale } from './posterScale';

/** From this font size, the system's font scale is limited to `MAX_LARGE_FONT_SCALE`. */
const LARGE_FONT_SIZE = 28;
const MAX_LARGE_FONT_SCALE = 1.1;

interface PosterTextProps extends AppTextProps {
  /** The font size in poster units; the default is that of `variant`. */
  size?: number;
}

export function PosterText({ variant = 'body', size, style, ...textProps }: PosterTextProps) {
  const variantStyle = typography[variant];
  const fontSize = size ?? variantStyle.fontSize;
  const scaledStyle = scaleStyle(variantStyle, (usePosterScale() * fontSize) / variantStyle.fontSize);
  return (
    <AppText
      variant={variant}
      allowFontScaling={!useIsInShareCard()}
      {...(fontSize >= LARGE_FONT_SIZE && { maxFontSizeMultiplier: MAX_LARGE_FONT_SCALE })}
      style={[scaledStyle, style]}
      {...textProps}
    />
  );
}
