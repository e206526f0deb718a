import { AppText, type AppTextProps } from '@/components/ui/AppText';
import { typography } from '@/theme/typography';
import { useMaxFontScale } from '@/theme/useMaxFontScale';
import { scaleStyle, useIsInShareCard, usePosterScale } from './posterScale';

const MIN_HEADLINE_FONT_SIZE = 24;

interface PosterTextProps extends AppTextProps {
  /** The font size in poster units; the default is that of `variant`. */
  size?: number;
}

export function PosterText({ variant = 'body', size, style, ...textProps }: PosterTextProps) {
  const variantStyle = typography[variant];
  const fontSize = size ?? variantStyle.fontSize;
  const scaledStyle = scaleStyle(variantStyle, (usePosterScale() * fontSize) / variantStyle.fontSize);
  const maxFontScale = useMaxFontScale(fontSize >= MIN_HEADLINE_FONT_SIZE ? 'headline' : 'label');
  return (
    <AppText
      variant={variant}
      allowFontScaling={!useIsInShareCard()}
      maxFontSizeMultiplier={maxFontScale}
      style={[scaledStyle, style]}
      {...textProps}
    />
  );
}
